import {randomUUID} from 'node:crypto';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {linkEmail, revokeSession, signIn} from '../../src/services/api/authApi';
import {fetchEntitlement} from '../../src/services/api/entitlementApi';
import {UnreachableError} from '../../src/services/api/errors';
import {startDevice, type TestDevice, waitUntil} from '../app/TestDevice';
import {TestTimerClock} from '../app/TestTimerClock';
import {insertCards} from '../support/insertCards';
import {startTestServer, type TestServer} from '../support/startTestServer';

const clock = new TestTimerClock();
let server: TestServer;
let device: TestDevice;

beforeAll(async () => {
  server = await startTestServer({clock});
});
afterAll(() => server.close());
beforeEach(async () => {
  device = await startDevice(server, clock);
});

async function linkNewEmail(linkedDevice: TestDevice) {
  const credentials = {
    email: `${randomUUID()}@example.com`,
    password: 'long enough',
  };
  await linkedDevice.signIn(api => linkEmail(api, credentials));
  return credentials;
}

test('opens the stored session, collection and entitlement while the server is unreachable', async () => {
  await insertCards(server.pool, device.directClient.userId, 3);
  await device.runSync();
  device.proxy.isServerReachable = false;

  await device.restartApp();
  await device.runSync();

  expect(device.app.connection.isOnline).toBe(false);
  expect(await device.listSavedCards()).toHaveLength(3);
  expect(await device.services.repository.getEntitlement()).toMatchObject({
    gradesAllowed: 2,
  });
});

test('a wrong password keeps the anonymous session', async () => {
  const {session} = device.sessionState;

  await expect(
    device.signIn(api =>
      signIn(api, {email: 'nobody@example.com', password: 'wrong'}),
    ),
  ).rejects.toMatchObject({status: 401});

  await device.restartApp();
  expect(device.sessionState.session).toEqual(session);
});

test.each([401, 502])(
  "a proxy's %i page counts as unreachable and keeps the session",
  async status => {
    device.proxy.injectFault('GET /entitlements', {
      type: 'respond',
      status,
      body: '<html></html>',
    });

    await expect(fetchEntitlement(device.services.api)).rejects.toThrow(
      UnreachableError,
    );

    await device.restartApp();
    expect(device.sessionState.session).not.toBeNull();
  },
);

test('a request that exceeds timeoutMs counts as unreachable', async () => {
  device.proxy.injectFault('GET /health', {
    type: 'delayReply',
    release: () => new Promise(() => {}),
  });

  await expect(
    device.app.api.request({path: '/health', timeoutMs: 20}),
  ).rejects.toThrow(UnreachableError);

  expect(device.app.connection.isOnline).toBe(false);
});

test("a 401 ends the session and keeps the jobs for that user's next sign-in only", async () => {
  const credentials = await linkNewEmail(device);
  await device.directClient.sendRequest('POST', '/auth/logout');
  const jobId = await device.captureCard('identify');
  await waitUntil(() => device.sessionState.hasExpired);
  expect(device.storedItems.size).toBe(0);

  const otherCredentials = await linkNewEmail(await startDevice(server, clock));
  await device.signIn(api => signIn(api, otherCredentials));
  expect(device.jobs).toEqual([]);

  clock.advanceTime(1000);
  await device.signIn(api => signIn(api, credentials));
  expect((await device.waitForJob(jobId, 'done')).outcome.status).toBe('ok');
});

test("an anonymous user's pending jobs follow them into an account", async () => {
  const accountDevice = await startDevice(server, clock);
  const credentials = await linkNewEmail(accountDevice);
  const anonymousUserId = device.directClient.userId;
  device.proxy.injectFault('POST /images', {type: 'dropRequest'});
  const jobId = await device.captureCard('identify');
  await device.waitForJob(jobId, 'failed');

  await device.signIn(api => signIn(api, credentials));
  clock.advanceTime(1000);
  await device.waitForJob(jobId, 'done');

  await accountDevice.runSync();
  expect(
    await accountDevice.services.repository.listRecentScans(),
  ).toHaveLength(1);
  expect([...device.sqlite.databases.keys()].join()).not.toContain(
    anonymousUserId,
  );
});

test("sign-out revokes the token and removes the user's local data", async () => {
  const client = device.directClient;
  const {card} = await client.scanCard();
  await device.services.imageCache.getUri(card.frontImageId);
  device.proxy.injectFault('POST /images', {type: 'dropRequest'});
  await device.waitForJob(await device.captureCard('grade'), 'failed');

  await device.app.sessionService.endSession(() =>
    revokeSession(device.app.api),
  );

  expect((await client.sendRequest('GET', '/sync')).status).toBe(401);
  expect(device.sessionState).toMatchObject({session: null, hasExpired: false});
  expect([device.storedItems.size, device.fileSystem.files.size]).toEqual([
    0, 0,
  ]);
  expect([...device.sqlite.databases.keys()]).toEqual(['jobs.db']);
  expect(
    device.sqlite.databases.get('jobs.db').selectObjects('SELECT * FROM jobs'),
  ).toEqual([]);
});
