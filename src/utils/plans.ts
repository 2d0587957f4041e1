import {countCreditsLeft, type Entitlement, type Plan} from '@mintgauge/core';
import {formatDate} from './formatters';

export const PLAN_LABELS: Record<Plan, string> = {
  free: 'Free',
  basic: 'Basic',
  pro: 'Pro',
};

export const SUPPORT_TIER_LABELS: Record<Plan, string> = {
  free: 'Standard support',
  basic: 'Priority support',
  pro: 'VIP support, answered first',
};

/** Formats the credit balance, such as "1 of 2 left". */
export function formatRemainingCredits(entitlement: Entitlement): string {
  return `${countCreditsLeft(entitlement)} of ${entitlement.gradesAllowed} left`;
}

/** Returns null when the next period has the same plan. The server cannot tell a lapse from a renewal that is not due yet. */
export function describePendingPlan({
  pendingPlan,
  periodEnd,
}: Entitlement): string | null {
  if (pendingPlan === null) {
    return null;
  }
  const change = `changes to ${PLAN_LABELS[pendingPlan]} on ${formatDate(periodEnd)}.`;
  return pendingPlan === 'free'
    ? `Unless it renews, your plan ${change}`
    : `Your plan ${change}`;
}
