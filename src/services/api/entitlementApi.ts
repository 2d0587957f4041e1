import {type Entitlement, entitlementSchema} from '@mintgauge/core';
import type {ApiClient} from './ApiClient';

export function fetchEntitlement(api: ApiClient): Promise<Entitlement> {
  return api.request({path: '/entitlements', schema: entitlementSchema});
}
