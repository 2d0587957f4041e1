import {
  type Entitlement,
  entitlementSchema,
  type VerifyReceiptRequest,
} from '@mintgauge/core';
import type {ApiClient} from './ApiClient';

export function fetchEntitlement(api: ApiClient): Promise<Entitlement> {
  return api.request({path: '/entitlements', schema: entitlementSchema});
}

export function verifyReceipt(
  api: ApiClient,
  request: VerifyReceiptRequest,
): Promise<Entitlement> {
  return api.request({
    method: 'POST',
    path: '/entitlements/verify',
    body: request,
    schema: entitlementSchema,
  });
}
