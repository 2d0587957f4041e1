import type {CreditAccount, CreditPeriod} from '@mintgauge/core';
import type {Queryable} from '../database/pool';
import type {Transaction} from '../database/transaction';
import {listSubscriptions, saveSubscriptions} from './subscriptions.repository';

/** Returns the account as last stored, whose period may have ended. */
export async function findCreditAccount(
  database: Queryable,
  userId: string,
): Promise<CreditAccount | null> {
  const {rows} = await database.query<
    CreditPeriod & Pick<CreditAccount, 'activeSubscriptionId'>
  >(
    `SELECT plan, period_start AS "periodStart", period_end AS "periodEnd", grades_used AS "gradesUsed",
       subscription_id AS "activeSubscriptionId"
     FROM entitlements WHERE user_id = $1`,
    [userId],
  );
  if (rows.length === 0) {
    return null;
  }
  const {activeSubscriptionId, ...period} = rows[0];
  return {
    period,
    activeSubscriptionId,
    subscriptions: await listSubscriptions(database, userId),
  };
}

export async function saveCreditPeriod(
  database: Queryable,
  userId: string,
  {period, activeSubscriptionId}: Omit<CreditAccount, 'subscriptions'>,
): Promise<void> {
  await database.query(
    `INSERT INTO entitlements (user_id, plan, period_start, period_end, grades_used, subscription_id)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id) DO UPDATE
     SET plan = $2, period_start = $3, period_end = $4, grades_used = $5, subscription_id = $6`,
    [
      userId,
      period.plan,
      period.periodStart,
      period.periodEnd,
      period.gradesUsed,
      activeSubscriptionId,
    ],
  );
}

/** `transaction` holds the user's lock. */
export async function saveCreditAccount(
  transaction: Transaction,
  userId: string,
  account: CreditAccount,
): Promise<void> {
  await saveSubscriptions(transaction, userId, account.subscriptions);
  await saveCreditPeriod(transaction, userId, account);
}

export async function deleteCreditPeriod(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction.query('DELETE FROM entitlements WHERE user_id = $1', [
    userId,
  ]);
}
