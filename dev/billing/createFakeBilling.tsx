import {type Plan, planSchema} from '@mintgauge/core';
import uuid from 'react-native-uuid';
import type {
  Billing,
  KeyValueStorage,
  PlanOffer,
  StoreEntitlement,
} from '../../src/platform';
import type {OverlayHost} from '../overlay/createOverlayHost';
import {
  type SandboxDecision,
  SandboxPurchaseSheet,
} from './SandboxPurchaseSheet';

const SUBSCRIPTION_KEY = 'sandboxStore.subscription';
const PRICE_LABELS = {free: null, basic: '$4.99', pro: '$14.99'};

function getOffer(plan: Plan): PlanOffer {
  return {plan, priceLabel: PRICE_LABELS[plan]};
}

/** A sandbox store whose receipts only the development server accepts. Like a real store account, it has one subscription. */
export function createFakeBilling(
  storage: KeyValueStorage,
  overlayHost: OverlayHost,
): Billing {
  async function readSubscription(): Promise<
    (StoreEntitlement & {id: string}) | null
  > {
    return JSON.parse((await storage.getItem(SUBSCRIPTION_KEY)) ?? 'null');
  }

  return {
    getPlans: async () => planSchema.options.map(getOffer),
    async purchase(plan) {
      const decision = await overlayHost.showOverlay<SandboxDecision>(close => (
        <SandboxPurchaseSheet offer={getOffer(plan)} onClose={close} />
      ));
      if (decision !== 'purchased') {
        return {status: decision ?? 'cancelled'};
      }
      const id = (await readSubscription())?.id ?? uuid.v4();
      const receipt = {store: 'dev', receipt: `${plan}:${id}/${uuid.v4()}`};
      await storage.setItem(
        SUBSCRIPTION_KEY,
        JSON.stringify({id, plan, receipt}),
      );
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
