import {randomUUID} from 'node:crypto';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {DAY_MS} from '@mintgauge/core';
import {afterAll, describe, expect, test} from 'vitest';
import {TestClock} from '../../../../test/fakes/TestClock';
import {createAppStoreSigner} from '../../../../test/mocks/createAppStoreSigner';
import {startGooglePlayMock} from '../../../../test/mocks/startGooglePlayMock';
import {
  createDevReceipt,
  postReceipt,
  readEntitlement,
} from '../../../../test/support/accountRequests';
import {startTestServer} from '../../../../test/support/startTestServer';
import {createTestUser} from '../../../../test/support/TestClient';
import {parseSettings} from '../../settings/settings';
import {createReceiptVerifier} from './createReceiptVerifier';

const clock = new TestClock();
const appStore = await createAppStoreSigner();
const googlePlay = await startGooglePlayMock(clock);
const directory = await mkdtemp(path.join(tmpdir(), 'mintgauge-stores-'));
const certificatePath = path.join(directory, 'root.cer');
const keyPath = path.join(directory, 'key.json');
await writeFile(certificatePath, appStore.rootCertificate);
await writeFile(keyPath, JSON.stringify(googlePlay.serviceAccountKey));

const STORE_SETTINGS = {
  APP_STORE_APP_ID: '1234',
  APP_STORE_ROOT_CERTIFICATE_PATH: certificatePath,
  GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: keyPath,
};
const createVerifier = environment =>
  createReceiptVerifier(
    parseSettings({
      DATABASE_URL: 'postgres://127.0.0.1/unused',
      IMAGE_DIRECTORY: directory,
      URL_SIGNING_SECRET: 'signing-secret-for-tests',
      GOOGLE_PLAY_API_URL: googlePlay.url,
      ...environment,
    }),
    clock,
  );
const server = await startTestServer({
  clock,
  receiptVerifier: createVerifier(STORE_SETTINGS),
});
afterAll(async () => {
  await server.close();
  googlePlay.close();
  await rm(directory, {recursive: true});
});

const getTimeMs = (dayCount = 0) =>
  clock.getNow().getTime() + dayCount * DAY_MS;

async function createAppleReceipt(
  fields = {},
  signer = appStore,
  chain = signer.chain,
) {
  const payload = {
    bundleId: 'com.mintgauge.app',
    environment: 'Production',
    type: 'Auto-Renewable Subscription',
    productId: 'mintgauge.basic.monthly',
    originalTransactionId: randomUUID(),
    transactionId: randomUUID(),
    purchaseDate: getTimeMs(),
    signedDate: getTimeMs(),
    expiresDate: getTimeMs(30),
    ...fields,
  };
  return {
    store: 'app_store',
    receipt: await signer.signTransaction(payload, chain),
  };
}

function createGoogleReceipt({
  token = randomUUID(),
  packageName = 'com.mintgauge.app',
  item = {},
  ...fields
} = {}) {
  const body = {
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    startTime: clock.getNow(),
    lineItems: [
      {
        productId: 'mintgauge.basic.monthly',
        expiryTime: new Date(getTimeMs(30)),
        latestSuccessfulOrderId: randomUUID(),
        ...item,
      },
    ],
    ...fields,
  };
  googlePlay.state.purchases.set(token, {packageName, body});
  return {store: 'google_play', receipt: token};
}

const isAcknowledged = ({receipt}) =>
  googlePlay.state.purchases.get(receipt).body.acknowledgementState ===
  'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

async function expectRefusal(receipt) {
  const user = await createTestUser(server);
  expect(await postReceipt(user, receipt)).toMatchObject({
    status: 400,
    body: {error: {code: 'invalid_receipt'}},
  });
  expect((await readEntitlement(user)).plan).toBe('free');
}

describe('App Store', () => {
  test('a purchase grants its plan, and its renewal pays for the next period', async () => {
    const user = await createTestUser(server);
    const fields = {
      originalTransactionId: randomUUID(),
      productId: 'mintgauge.pro.monthly',
    };
    const {body} = await postReceipt(user, await createAppleReceipt(fields));
    expect(body.gradesAllowed).toBe(125);
    clock.advanceTime(30 * DAY_MS);
    const renewal = await createAppleReceipt(fields);
    clock.advanceTime(DAY_MS);
    expect((await postReceipt(user, renewal)).body).toMatchObject({
      plan: 'pro',
      periodStart: body.periodEnd,
    });
  });

  test.each([
    {bundleId: 'com.example.other'},
    {environment: 'Sandbox'},
    {environment: 'Xcode'},
    {productId: 'constructor'},
    {type: 'Consumable'},
    {revocationDate: 1},
    {isUpgraded: true},
    {signedDate: Date.parse('2019-01-01')},
  ])('refuses a transaction with %o', async fields => {
    await expectRefusal(await createAppleReceipt(fields));
  });

  test('refuses another chain, another key, an altered payload and text that is no JWS', async () => {
    const otherSigner = await createAppStoreSigner();
    await expectRefusal(await createAppleReceipt({}, otherSigner));
    await expectRefusal(
      await createAppleReceipt({}, otherSigner, appStore.chain),
    );
    const [header, , signature] = (await createAppleReceipt()).receipt.split(
      '.',
    );
    const [, payload] = (await createAppleReceipt()).receipt.split('.');
    await expectRefusal({
      store: 'app_store',
      receipt: `${header}.${payload}.${signature}`,
    });
    await expectRefusal({store: 'app_store', receipt: 'pro:1'});
  });
});

describe('Google Play', () => {
  test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
    'grants and acknowledges a subscription in state %s',
    async state => {
      const receipt = createGoogleReceipt({
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      });
      const {body} = await postReceipt(await createTestUser(server), receipt);
      expect(body.plan).toBe('basic');
      expect(isAcknowledged(receipt)).toBe(true);
    },
  );

  test.each([
    {packageName: 'com.example.other'},
    {testPurchase: {}},
    {item: {productId: 'other'}},
    {item: {latestSuccessfulOrderId: undefined}},
    ...['PENDING', 'ON_HOLD', 'PAUSED', 'EXPIRED'].map(state => ({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    })),
  ])('neither grants nor acknowledges a subscription with %o', async fields => {
    const receipt = createGoogleReceipt(fields);
    await expectRefusal(receipt);
    expect(isAcknowledged(receipt)).toBe(false);
  });

  test('refuses an unknown token, and other spellings of a valid one', async () => {
    const {store, receipt: token} = createGoogleReceipt();
    for (const receipt of ['unknown', `./${token}`, `${token}#`]) {
      await expectRefusal({store, receipt});
    }
  });

  test('a renewal under the same token and start time extends the term', async () => {
    const user = await createTestUser(server);
    const fields = {token: randomUUID(), startTime: clock.getNow()};
    const {body} = await postReceipt(user, createGoogleReceipt(fields));
    clock.advanceTime(31 * DAY_MS);
    expect(
      (await postReceipt(user, createGoogleReceipt(fields))).body,
    ).toMatchObject({plan: 'basic', periodStart: body.periodEnd});
  });

  test('the token that an upgrade replaced serves no second account', async () => {
    const user = await createTestUser(server);
    const replaced = createGoogleReceipt();
    await postReceipt(user, replaced);
    clock.advanceTime(DAY_MS);
    await postReceipt(
      user,
      createGoogleReceipt({
        linkedPurchaseToken: replaced.receipt,
        item: {productId: 'mintgauge.pro.monthly'},
      }),
    );
    const {body} = await postReceipt(await createTestUser(server), replaced);
    expect([body.plan, (await readEntitlement(user)).plan]).toEqual([
      'free',
      'pro',
    ]);
  });

  test.each([403, 503])(
    'status %i answers 502, and the same receipt succeeds later',
    async status => {
      const user = await createTestUser(server);
      const receipt = createGoogleReceipt();
      googlePlay.state.failureStatus = status;
      const failure = await postReceipt(user, receipt);
      googlePlay.state.failureStatus = null;
      expect(failure).toMatchObject({
        status: 502,
        body: {error: {code: 'store_unavailable'}},
      });
      expect((await postReceipt(user, receipt)).body.plan).toBe('basic');
    },
  );

  test('replaces a rejected access token once, and reuses the new one', async () => {
    const user = await createTestUser(server);
    await postReceipt(user, createGoogleReceipt());
    googlePlay.state.accessTokens.clear();
    expect((await postReceipt(user, createGoogleReceipt())).status).toBe(200);
    expect(googlePlay.state.accessTokens.size).toBe(1);
  });
});

test('refuses a development receipt', () =>
  expectRefusal(createDevReceipt('pro')));

test('refuses the valid receipts of stores that are not configured', async () => {
  for (const receipt of [await createAppleReceipt(), createGoogleReceipt()]) {
    expect(await createVerifier({}).verifyReceipt(receipt)).toBeNull();
  }
});

test('STORE_ACCEPTS_SANDBOX accepts test purchases, but never an Xcode transaction', async () => {
  const {verifyReceipt} = createVerifier({
    ...STORE_SETTINGS,
    STORE_ACCEPTS_SANDBOX: 'true',
  });
  expect(
    await verifyReceipt(await createAppleReceipt({environment: 'Sandbox'})),
  ).toMatchObject({plan: 'basic'});
  expect(
    await verifyReceipt(createGoogleReceipt({testPurchase: {}})),
  ).toMatchObject({plan: 'basic'});
  expect(
    await verifyReceipt(await createAppleReceipt({environment: 'Xcode'})),
  ).toBeNull();
});

test.each([
  ['APP_STORE_APP_ID', ''],
  ['APP_STORE_ROOT_CERTIFICATE_PATH', keyPath],
  ['GOOGLE_PLAY_SERVICE_ACCOUNT_PATH', certificatePath],
])('a bad %s stops the start and is named', (name, value) => {
  expect(() => createVerifier({...STORE_SETTINGS, [name]: value})).toThrow(
    name,
  );
});
