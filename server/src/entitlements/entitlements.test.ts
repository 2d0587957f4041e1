import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@mintgauge/core';
import {afterAll, beforeEach, expect, test} from 'vitest';
import {
  createDevReceipt,
  createTestAccount,
  postReceipt,
  readEntitlement,
} from '../../../test/support/accountRequests';
import {countUserRows} from '../../../test/support/databaseAssertions';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser} from '../../../test/support/TestClient';

const server = await startTestServer();
afterAll(() => server.close());

let user, subscriptionId, startMs;
beforeEach(async () => {
  user = await createTestUser(server);
  subscriptionId = randomUUID();
  startMs = server.clock.getNow().getTime();
});

const getTimestamp = day => new Date(startMs + day * DAY_MS).toISOString();
const setDay = day => server.clock.setNow(new Date(getTimestamp(day)));

async function buyPlan(plan) {
  const receipt = createDevReceipt(plan, subscriptionId);
  expect((await postReceipt(user, receipt)).status).toBe(200);
  return receipt;
}

async function expectEntitlement(fields, client = user) {
  expect(await readEntitlement(client)).toMatchObject(fields);
}

test('several missed periods roll forward in 30-day steps', async () => {
  await user.scanCard('grade');
  setDay(100);
  await expectEntitlement({
    gradesUsed: 0,
    periodStart: getTimestamp(90),
    periodEnd: getTimestamp(120),
  });
});

test('each upgrade keeps gradesUsed and opens a new period', async () => {
  await user.scanCard('grade');
  setDay(5);
  await buyPlan('basic');
  await expectEntitlement({
    gradesAllowed: 25,
    gradesUsed: 1,
    periodEnd: getTimestamp(35),
  });
  await user.scanCard('grade');
  setDay(9);
  await buyPlan('pro');
  await expectEntitlement({
    gradesAllowed: 125,
    gradesUsed: 2,
    periodEnd: getTimestamp(39),
  });
});

test('a renewal keeps the period and pays for the next one, after which the plan lapses', async () => {
  await buyPlan('basic');
  await user.scanCard('grade');
  await expectEntitlement({pendingPlan: 'free'});
  setDay(29);
  await buyPlan('basic');
  await expectEntitlement({
    gradesUsed: 1,
    periodEnd: getTimestamp(30),
    pendingPlan: null,
  });
  setDay(59.5);
  await expectEntitlement({plan: 'basic', gradesUsed: 0, pendingPlan: 'free'});
  setDay(60);
  await expectEntitlement({plan: 'free', gradesAllowed: 2, pendingPlan: null});
});

test('a downgrade takes effect at periodEnd', async () => {
  await buyPlan('pro');
  setDay(10);
  await buyPlan('basic');
  await expectEntitlement({
    plan: 'pro',
    pendingPlan: 'basic',
    periodEnd: getTimestamp(30),
  });
  setDay(30);
  await expectEntitlement({plan: 'basic', gradesAllowed: 25});
});

test('a repeated or older receipt changes nothing, for any account and after a lapse', async () => {
  const otherUser = await createTestUser(server);
  const olderReceipt = await buyPlan('pro');
  setDay(10);
  const receipt = await buyPlan('basic');
  for (const day of [11, 35, 70]) {
    setDay(day);
    await user.scanCard('grade');
    const expected = await readEntitlement(user);
    expect((await postReceipt(otherUser, olderReceipt)).body.plan).toBe('free');
    expect((await postReceipt(user, olderReceipt)).body).toEqual(expected);
    expect((await postReceipt(user, receipt)).body).toEqual(expected);
  }
});

test('a restore moves the subscription with its period and gradesUsed, but an automatic check does not', async () => {
  const receipt = await buyPlan('basic');
  await user.scanCard('grade');
  setDay(7);
  const otherUser = await createTestUser(server);
  await postReceipt(otherUser, {...receipt, isAutomatic: true});
  await expectEntitlement({plan: 'free'}, otherUser);
  await expectEntitlement({plan: 'basic'});

  await postReceipt(otherUser, receipt);
  await expectEntitlement(
    {plan: 'basic', gradesUsed: 1, periodEnd: getTimestamp(30)},
    otherUser,
  );
  await expectEntitlement({plan: 'free'});
});

test('one receipt that eight accounts send at once, twice each, serves exactly one', async () => {
  const users = await Promise.all(
    Array.from({length: 8}, () => createTestUser(server)),
  );
  const receipt = createDevReceipt('pro');
  const responses = await Promise.all(
    [...users, ...users].map(client => postReceipt(client, receipt)),
  );
  expect(responses.filter(({status}) => status !== 200)).toEqual([]);
  const entitlements = await Promise.all(users.map(readEntitlement));
  expect(entitlements.filter(({plan}) => plan === 'pro')).toHaveLength(1);
});

test("two accounts that restore each other's subscription at once do not deadlock", async () => {
  const users = [user, await createTestUser(server)];
  const receipts = [createDevReceipt('basic'), createDevReceipt('pro')];
  for (let round = 0; round < 10; round += 1) {
    receipts.reverse();
    const responses = await Promise.all(
      users.map((client, index) => postReceipt(client, receipts[index])),
    );
    expect(responses.map(({status}) => status)).toEqual([200, 200]);
  }
  await expectEntitlement({plan: 'basic'});
  await expectEntitlement({plan: 'pro'}, users[1]);
});

test('an account that loses its higher subscription resumes the lower one where it stood', async () => {
  await buyPlan('basic');
  await user.scanCard('grade');
  const expected = await readEntitlement(user);
  setDay(3);
  const otherUser = await createTestUser(server);
  const proReceipt = createDevReceipt('pro');
  for (const client of [otherUser, user, otherUser]) {
    expect((await postReceipt(client, proReceipt)).body.plan).toBe('pro');
  }
  await expectEntitlement(expected);
});

test('a subscription outlives its deleted account, with its used grades', async () => {
  const receipt = await buyPlan('basic');
  await user.scanCard('grade');
  await user.sendRequest('DELETE', '/account');
  setDay(2);
  const {body} = await postReceipt(await createTestUser(server), receipt);
  expect(body).toMatchObject({
    plan: 'basic',
    gradesUsed: 1,
    periodEnd: getTimestamp(30),
  });
});

test.each([
  ['basic', null, {plan: 'basic', gradesUsed: 1}],
  ['pro', 'basic', {plan: 'pro', gradesUsed: 1}],
  ['basic', 'pro', {plan: 'pro', gradesUsed: 0}],
])(
  'signing in with %s to an account with plan %s gives %o',
  async (anonymousPlan, accountPlan, expected) => {
    const account = await createTestAccount(server);
    if (accountPlan) {
      await postReceipt(account.user, createDevReceipt(accountPlan));
    }
    await buyPlan(anonymousPlan);
    await user.scanCard('grade');
    await user.sendRequest('POST', '/auth/login', account.credentials);
    await expectEntitlement(expected, account.user);
    expect(
      await countUserRows(server, 'subscriptions', account.user.userId),
    ).toBe(accountPlan ? 2 : 1);
  },
);

test.each([
  {},
  {store: 'dev', receipt: 'free:1'},
  {store: 'dev', receipt: 'pro:\0'},
  {store: 'app_store', receipt: 'pro:1'},
])('answers 400 to %j', async body => {
  expect((await postReceipt(user, body)).status).toBe(400);
  await expectEntitlement({plan: 'free'});
});
