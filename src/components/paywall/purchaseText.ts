import type {PurchaseOutcome} from '../../services/purchases/PurchaseService';
import {describePendingPlan, PLAN_LABELS} from '../../utils/plans';
import {STORE} from './storeSubscriptions';

export const RENEWAL_TERMS = `Paid plans renew automatically every month until you cancel in ${STORE.name}, at least 24 hours before renewal. Mintgauge also works without a subscription.`;

export function describeOutcome(outcome: PurchaseOutcome): string {
  switch (outcome.status) {
    case 'confirmed': {
      const {entitlement} = outcome;
      const pendingChange =
        entitlement.pendingPlan !== 'free' && describePendingPlan(entitlement);
      return pendingChange || `You're on ${PLAN_LABELS[entitlement.plan]}.`;
    }
    case 'cancelled':
      return 'Your plan is unchanged.';
    case 'refused':
      return "The store declined the payment, so you weren't charged. Check your payment method and try again.";
    case 'not_found':
      return 'This store account has no active Mintgauge subscription.';
    case 'unavailable':
      return "Purchases aren't available in this version of Mintgauge.";
  }
}
