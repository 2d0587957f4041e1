import {
  advanceCreditPeriod,
  countCreditsLeft,
  type Entitlement,
  getPendingPlan,
  PLAN_QUOTAS,
} from '@mintgauge/core';
import type {Queryable} from '../database/pool';
import type {Transaction} from '../database/transaction';
import {ApiError, createUnauthorizedError} from '../http/ApiError';
import {findCreditPeriod, saveCreditPeriod} from './entitlements.repository';

/** Returns the entitlement for the period that contains `now`. */
export async function getEntitlement(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<Entitlement> {
  const storedPeriod = await findCreditPeriod(database, userId);
  if (storedPeriod === null) {
    throw createUnauthorizedError();
  }
  const period = advanceCreditPeriod(storedPeriod, now);
  return {
    userId,
    plan: period.plan,
    periodStart: period.periodStart.toISOString(),
    periodEnd: period.periodEnd.toISOString(),
    gradesUsed: period.gradesUsed,
    gradesAllowed: PLAN_QUOTAS[period.plan],
    pendingPlan: getPendingPlan(period),
  };
}

/** Returns the entitlement, or throws the 402 error when it has no credit left. */
export async function requireCredit(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<Entitlement> {
  const entitlement = await getEntitlement(database, userId, now);
  if (countCreditsLeft(entitlement) === 0) {
    throw new ApiError(
      402,
      'no_credit',
      "You've used all your grade credits for this period.",
    );
  }
  return entitlement;
}

/** Counts one grade. `transaction` must hold the user's lock, or two grades could both take the last credit. */
export async function consumeCredit(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const entitlement = await requireCredit(transaction, userId, now);
  await saveCreditPeriod(transaction, userId, {
    plan: entitlement.plan,
    periodStart: new Date(entitlement.periodStart),
    periodEnd: new Date(entitlement.periodEnd),
    gradesUsed: entitlement.gradesUsed + 1,
  });
}
