import type {Pool} from '../database/pool';
import {runInTransaction, type Transaction} from '../database/transaction';
import {createUnauthorizedError} from '../http/ApiError';
import {lockUsers, type UserRow} from './auth.repository';

/**
 * Runs a transaction that first locks the user's row. Every write to a user's records takes this lock, so
 * such writes run one at a time, cannot deadlock, and answer 401 once the account is gone.
 */
export function runInUserTransaction<Result>(
  pool: Pool,
  userId: string,
  operation: (transaction: Transaction, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async transaction => {
    const [user] = await lockUsers(transaction, [userId]);
    if (user === undefined) {
      throw createUnauthorizedError();
    }
    return operation(transaction, user);
  });
}
