import {planSchema} from '@mintgauge/core';
import type {Billing} from './Billing';

/** The billing of a build that links no store library: it lists the plans and sells none. */
export const unavailableBilling: Billing = {
  getPlans: async () =>
    planSchema.options.map(plan => ({plan, priceLabel: null})),
  purchase: async () => ({status: 'unavailable'}),
  restore: async () => ({status: 'unavailable'}),
  currentEntitlement: async () => null,
};
