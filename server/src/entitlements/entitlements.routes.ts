import {entitlementSchema} from '@mintgauge/core';
import type {ApiInstance} from '../http/ApiInstance';
import type {ServerDependencies} from '../ServerDependencies';
import {getEntitlement} from './entitlements.service';

export function registerEntitlementRoutes(
  app: ApiInstance,
  {pool, clock}: ServerDependencies,
): void {
  app.get(
    '/entitlements',
    {config: {auth: 'user'}, schema: {response: {200: entitlementSchema}}},
    request => getEntitlement(pool, request.userId, clock.getNow()),
  );
}
