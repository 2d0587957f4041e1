import type {Plan} from '@mintgauge/core';

export type PurchasablePlan = Exclude<Plan, 'free'>;

export interface PlanOffer {
  plan: Plan;
  /** The store's localized price per period, such as "$4.99". Null for the free plan and without a store. */
  priceLabel: string | null;
}

/** The body of `POST /entitlements/verify`. */
export interface StoreReceipt {
  store: string;
  receipt: string;
}

export type PurchaseResult =
  | {status: 'purchased'; receipt: StoreReceipt}
  | {status: 'cancelled'}
  | {status: 'refused'}
  | {status: 'unavailable'};

export type RestoreResult =
  | {status: 'restored'; receipt: StoreReceipt}
  | {status: 'not_found'}
  | {status: 'unavailable'};

export interface StoreEntitlement {
  plan: PurchasablePlan;
  receipt: StoreReceipt;
}

export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  purchase(plan: PurchasablePlan): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  /** Returns the store account's active subscription without a prompt, or null. */
  currentEntitlement(): Promise<StoreEntitlement | null>;
}
