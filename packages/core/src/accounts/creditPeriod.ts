import {DAY_MS} from '../common';
import type {Entitlement, Plan} from './entitlement.schema';

/** Full grades per credit period. */
export const PLAN_QUOTAS: Record<Plan, number> = {free: 2, basic: 25, pro: 125};
export const CREDIT_PERIOD_DAYS = 30;
export const CREDIT_PERIOD_MS = CREDIT_PERIOD_DAYS * DAY_MS;

/** The interval from `periodStart` up to but excluding `periodEnd`. */
export interface CreditPeriod {
  plan: Plan;
  periodStart: Date;
  periodEnd: Date;
  gradesUsed: number;
}

/** A paid plan, which applies to each period that starts before `expiresAt`. */
export interface PaidTerm {
  plan: Plan;
  expiresAt: Date;
}

export function isHigherPlan(plan: Plan, otherPlan: Plan): boolean {
  return PLAN_QUOTAS[plan] > PLAN_QUOTAS[otherPlan];
}

export function openCreditPeriod(plan: Plan, periodStart: Date): CreditPeriod {
  const periodEnd = new Date(periodStart.getTime() + CREDIT_PERIOD_MS);
  return {plan, periodStart, periodEnd, gradesUsed: 0};
}

function getPeriodPlan(periodStart: Date, paidTerm: PaidTerm | null): Plan {
  return paidTerm && periodStart < paidTerm.expiresAt ? paidTerm.plan : 'free';
}

/** Returns the period that contains `now`, reached in whole 30-day steps from `periodEnd`. */
export function advanceCreditPeriod(
  period: CreditPeriod,
  now: Date,
  paidTerm: PaidTerm | null = null,
): CreditPeriod {
  const overdueMs = now.getTime() - period.periodEnd.getTime();
  if (overdueMs < 0) {
    return period;
  }
  const periodStart = new Date(now.getTime() - (overdueMs % CREDIT_PERIOD_MS));
  return openCreditPeriod(getPeriodPlan(periodStart, paidTerm), periodStart);
}

/** Returns the lower plan that takes effect at `periodEnd`, or null. */
export function getPendingPlan(
  period: CreditPeriod,
  paidTerm: PaidTerm | null = null,
): Plan | null {
  const nextPlan = getPeriodPlan(period.periodEnd, paidTerm);
  return isHigherPlan(period.plan, nextPlan) ? nextPlan : null;
}

export function countCreditsLeft(
  entitlement: Pick<Entitlement, 'gradesUsed' | 'gradesAllowed'>,
): number {
  return Math.max(0, entitlement.gradesAllowed - entitlement.gradesUsed);
}
