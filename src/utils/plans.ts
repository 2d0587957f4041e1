import {countCreditsLeft, type Entitlement, type Plan} from '@mintgauge/core';

export const PLAN_LABELS: Record<Plan, string> = {
  free: 'Free',
  basic: 'Basic',
  pro: 'Pro',
};

/** Formats the credit balance, such as "1 of 2 left". */
export function formatRemainingCredits(entitlement: Entitlement): string {
  return `${countCreditsLeft(entitlement)} of ${entitlement.gradesAllowed} left`;
}
