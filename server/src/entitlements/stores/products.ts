import type {Plan} from '@mintgauge/core';

/** The subscription product ids, which are the same in both stores. */
export const PRODUCT_PLANS: ReadonlyMap<string, Plan> = new Map([
  ['mintgauge.basic.monthly', 'basic'],
  ['mintgauge.pro.monthly', 'pro'],
]);
