import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@mintgauge/core';
import {afterAll, beforeEach, expect, test} from 'vitest';
import {unavailableBilling} from '../../src/platform/unavailableBilling';
import {deleteAccount, signIn} from '../../src/services/api/authApi';
import {UnreachableError} from '../../src/services/api/errors';
import {PurchaseService} from '../../src/services/purchases/PurchaseService';
import {startDevice, type TestDevice, waitUntil} from '../app/TestDevice';
import {TestTimerClock} from '../app/TestTimerClock';
import {
  createDevReceipt,
  createTestAccount,
  readEntitlement,
} from '../support/accountRequests';
import {startTestServer} from '../support/startTestServer';

const VERIFY_ROUTE = 'POST /entitlements/verify';
const clock = new TestTimerClock();
const server = await startTestServer({clock});
afterAll(() => server.close());

let device: TestDevice;
let billing;
beforeEach(async () => {
  device = await startDevice(server, clock);
  const subscriptionId = randomUUID();
  let subscription = null;
  billing = {
    ...unavailableBilling,
    async purchase(plan) {
      subscription = {plan, receipt: createDevReceipt(plan, subscriptionId)};
      return {status: 'purchased', ...subscription};
    },
    restore: async () => ({status: 'restored', ...subscription}),
    currentEntitlement: async () => subscription,
  };
});

const getService = () =>
  new PurchaseService({
    ...device.services,
    billing,
    receiptStore: device.app.sessionService.receiptStore,
    userId: device.directClient.userId,
  });
const listReceipts = () =>
  device.app.sessionService.receiptStore.listReceipts();
const readPlan = async () => (await readEntitlement(device.directClient)).plan;

async function buyWithoutConfirmation(faultType = 'dropRequest') {
  device.proxy.injectFault(VERIFY_ROUTE, {type: faultType});
  await expect(getService().purchasePlan('pro')).rejects.toThrow(
    UnreachableError,
  );
}

async function waitForExpiry() {
  await device.services?.syncService.requestSync();
  await waitUntil(() => device.sessionState.hasExpired);
}

test.each(['dropRequest', 'dropReply'])(
  'a receipt survives %s and a restart, and goes once it is confirmed',
  async faultType => {
    billing.currentEntitlement = async () => null;
    await buyWithoutConfirmation(faultType);
    await device.restartApp();
    expect(await getService().hasUnconfirmedPurchase()).toBe(true);

    await getService().refreshSubscription();

    await device.runSync();
    expect(await device.services.repository.getEntitlement()).toMatchObject({
      plan: 'pro',
    });
    expect(await listReceipts()).toEqual([]);
  },
);

test('a refused receipt blocks no other purchase, and is still retried at launch', async () => {
  billing.currentEntitlement = async () => null;
  const body = JSON.stringify({
    error: {code: 'invalid_receipt', message: 'Refused'},
  });
  device.proxy.injectFault(VERIFY_ROUTE, {type: 'respond', status: 400, body});
  await expect(getService().purchasePlan('pro')).rejects.toThrow('Refused');
  expect(await getService().hasUnconfirmedPurchase()).toBe(false);

  await getService().refreshSubscription();
  expect(await readPlan()).toBe('pro');
});

test('the check at launch reports a renewal that the store made', async () => {
  await getService().purchasePlan('basic');
  clock.advanceTime(29 * DAY_MS);
  await billing.purchase('basic');
  await getService().refreshSubscription();
  clock.advanceTime(2 * DAY_MS);
  expect(await readPlan()).toBe('basic');
});

test("the next user of a device gets the previous user's plan only by restoring it", async () => {
  await getService().purchasePlan('pro');
  await device.app.sessionService.endSession(async () => {});
  await device.signIn();
  await getService().refreshSubscription();
  expect(await readPlan()).toBe('free');
  await getService().restorePurchases();
  expect(await readPlan()).toBe('pro');
});

test('a 401 keeps an unconfirmed receipt for its own user', async () => {
  const {credentials} = await createTestAccount(server);
  await device.signIn(api => signIn(api, credentials));
  await buyWithoutConfirmation();
  await device.directClient.sendRequest('POST', '/auth/logout');
  await waitForExpiry();

  await device.signIn();
  await getService().refreshSubscription();
  expect(await readPlan()).toBe('free');

  await device.signIn(api => signIn(api, credentials));
  await getService().retryConfirmation();
  expect(await readPlan()).toBe('pro');
});

test("an anonymous user's receipt and jobs follow a sign-in whose first reply was lost", async () => {
  const {credentials} = await createTestAccount(server);
  server.analyzer.enqueueOutcomes(new Error('First'), new Error('Second'));
  const jobId = await device.captureCard('identify');
  await device.waitForJob(jobId, 'failed');
  await buyWithoutConfirmation();
  device.proxy.injectFault('POST /auth/login', {type: 'dropReply'});
  await expect(device.signIn(api => signIn(api, credentials))).rejects.toThrow(
    UnreachableError,
  );
  await waitForExpiry();

  await device.signIn(api => signIn(api, credentials));

  expect(device.jobs.map(({id}) => id)).toEqual([jobId]);
  expect(await getService().hasUnconfirmedPurchase()).toBe(true);
});

test('a failed deletion keeps the session, and a successful one removes the stored session and receipt', async () => {
  await buyWithoutConfirmation();
  const requestDeletion = () =>
    device.app.sessionService.endSession(() => deleteAccount(device.app.api));
  device.proxy.injectFault('DELETE /account', {type: 'dropRequest'});
  await expect(requestDeletion()).rejects.toThrow(UnreachableError);
  expect(await readPlan()).toBe('free');

  await requestDeletion();
  expect([...device.storedItems.keys()]).toEqual([]);
});
