import {
  advanceCreditAccount,
  countCreditsLeft,
  type CreditAccount,
  type Entitlement,
  findBestSubscription,
  getPendingPlan,
  PLAN_QUOTAS,
} from '@mintgauge/core';
import type {Queryable} from '../database/pool';
import type {Transaction} from '../database/transaction';
import {ApiError, createUnauthorizedError} from '../http/ApiError';
import {findCreditAccount, saveCreditAccount} from './entitlements.repository';

/** Returns the user's credit account in the period that contains `now`. */
export async function getCreditAccount(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<CreditAccount> {
  const storedAccount = await findCreditAccount(database, userId);
  if (storedAccount === null) {
    throw createUnauthorizedError();
  }
  return advanceCreditAccount(storedAccount, now);
}

export function mapEntitlement(
  userId: string,
  account: CreditAccount,
): Entitlement {
  const {period} = account;
  return {
    userId,
    plan: period.plan,
    periodStart: period.periodStart.toISOString(),
    periodEnd: period.periodEnd.toISOString(),
    gradesUsed: period.gradesUsed,
    gradesAllowed: PLAN_QUOTAS[period.plan],
    pendingPlan: getPendingPlan(
      period,
      findBestSubscription(account, period.periodEnd),
    ),
  };
}

/** Returns the entitlement for the period that contains `now`. */
export async function getEntitlement(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<Entitlement> {
  return mapEntitlement(userId, await getCreditAccount(database, userId, now));
}

/** Returns the credit account, or throws the 402 error when it has no credit left. */
export async function requireCredit(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<CreditAccount> {
  const account = await getCreditAccount(database, userId, now);
  if (countCreditsLeft(mapEntitlement(userId, account)) === 0) {
    throw new ApiError(
      402,
      'no_credit',
      "You've used all your grade credits for this period.",
    );
  }
  return account;
}

/** Counts one grade. `transaction` must hold the user's lock, or two grades could both take the last credit. */
export async function consumeCredit(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const account = await requireCredit(transaction, userId, now);
  await saveCreditAccount(transaction, userId, {
    ...account,
    period: {...account.period, gradesUsed: account.period.gradesUsed + 1},
  });
}
