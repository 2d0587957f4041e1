import {entitlementSchema, verifyReceiptRequestSchema} from '@mintgauge/core';
import type {ApiInstance} from '../http/ApiInstance';
import type {ServerDependencies} from '../ServerDependencies';
import {getEntitlement} from './entitlements.service';
import {redeemReceipt} from './subscriptions.service';

export function registerEntitlementRoutes(
  app: ApiInstance,
  dependencies: ServerDependencies,
): void {
  const {pool, clock} = dependencies;
  const response = {200: entitlementSchema};

  app.get(
    '/entitlements',
    {config: {auth: 'user'}, schema: {response}},
    request => getEntitlement(pool, request.userId, clock.getNow()),
  );

  app.post(
    '/entitlements/verify',
    {
      config: {auth: 'user'},
      schema: {body: verifyReceiptRequestSchema, response},
    },
    request => redeemReceipt(dependencies, request.userId, request.body),
  );
}
