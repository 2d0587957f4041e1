import {useSubscriptionRefresh} from '../../hooks/usePurchases';

/** Keeps the signed-in user's subscription verified for as long as it is mounted. */
export function SubscriptionMonitor(): null {
  useSubscriptionRefresh();
  return null;
}
