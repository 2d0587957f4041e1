import {DAY_MS} from '@mintgauge/core';
import {afterEach, beforeEach, expect, test} from 'vitest';
import {seedSampleCollection} from '../../dev/server/seed/seedSampleCollection';
import {seedTestLogins} from '../../dev/server/seed/seedTestLogins';
import {readEntitlement} from '../support/accountRequests';
import {countUserRows} from '../support/databaseAssertions';
import {startTestServer, type TestServer} from '../support/startTestServer';
import {TestClient} from '../support/TestClient';

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

async function openSession(path, credentials) {
  const {body} = await new TestClient(server.url).sendRequest(
    'POST',
    path,
    credentials,
  );
  return new TestClient(server.url, body.token, body.user.id);
}

test('each login signs in on its plan, also when seeded again after the plan lapsed', async () => {
  const logins = await seedTestLogins(server.dependencies);
  server.clock.advanceTime(40 * DAY_MS);
  expect(await seedTestLogins(server.dependencies)).toEqual(logins);

  const entitlements = await Promise.all(
    logins.map(async login =>
      readEntitlement(await openSession('/auth/login', login)),
    ),
  );
  expect(entitlements.map(({plan}) => plan)).toEqual(['free', 'basic', 'pro']);
});

test("an account that has a login's address and another password is left alone", async () => {
  const user = await openSession('/auth/register', {
    email: 'pro@mintgauge.example',
    password: 'my own password',
  });
  const logins = await seedTestLogins(server.dependencies);
  expect(logins.map(({plan}) => plan)).toEqual(['free', 'basic']);
  expect((await readEntitlement(user)).plan).toBe('free');
});

test('the sample collection resumes after a failure, and a repeat grades and restores nothing', async () => {
  const [, , login] = await seedTestLogins(server.dependencies);
  const seedCollection = () =>
    seedSampleCollection(server.dependencies, login.userId);
  server.analyzer.enqueueOutcomes(reply => reply, {status: 'no_card'});
  await expect(seedCollection()).rejects.toThrow('no_card');
  expect(await seedCollection()).toBe(4);
  expect(await countUserRows(server, 'price_snapshots', login.userId)).toBe(
    5 * 45,
  );

  const user = await openSession('/auth/login', login);
  const {cards} = (await user.sendRequest('GET', '/sync')).body;
  expect(
    cards.filter(card => card.savedAt && card.estimatedValue),
  ).toHaveLength(5);
  await user.sendRequest('DELETE', `/cards/${cards[0].id}`);
  server.analyzer.resetState();
  expect(await seedCollection()).toBe(0);
  expect(server.analyzer.requests).toEqual([]);
});
