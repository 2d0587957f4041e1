import uuid from 'react-native-uuid';
import type {
  Billing,
  KeyValueStorage,
  PlanOffer,
  StoreEntitlement,
} from '../../src/platform';

const SUBSCRIPTION_KEY = 'sandboxStore.subscription';

const PLAN_OFFERS: PlanOffer[] = [
  {plan: 'free', priceLabel: null},
  {plan: 'basic', priceLabel: '$4.99'},
  {plan: 'pro', priceLabel: '$14.99'},
];

/** A sandbox store whose receipts only the development server accepts. */
export function createFakeBilling(storage: KeyValueStorage): Billing {
  async function readSubscription(): Promise<StoreEntitlement | null> {
    return JSON.parse((await storage.getItem(SUBSCRIPTION_KEY)) ?? 'null');
  }

  return {
    getPlans: async () => PLAN_OFFERS,
    async purchase(plan) {
      const receipt = {store: 'dev', receipt: `${plan}:${uuid.v4()}`};
      await storage.setItem(SUBSCRIPTION_KEY, JSON.stringify({plan, receipt}));
      return {status: 'purchased', receipt};
    },
    async restore() {
      const subscription = await readSubscription();
      return subscription
        ? {status: 'restored', receipt: subscription.receipt}
        : {status: 'not_found'};
    },
    currentEntitlement: readSubscription,
  };
}
