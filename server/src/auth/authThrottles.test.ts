import {HOUR_MS, MINUTE_MS} from '@mintgauge/core';
import {countBy} from 'es-toolkit';
import {afterAll, beforeEach, expect, test} from 'vitest';
import {
  createCredentials,
  createTestAccount,
} from '../../../test/support/accountRequests';
import {startTestServer} from '../../../test/support/startTestServer';
import {TestClient} from '../../../test/support/TestClient';

const server = await startTestServer({
  environment: {AUTH_HOURLY_ADDRESS_LIMIT: '12'},
});
const guest = new TestClient(server.url);
afterAll(() => server.close());
beforeEach(() => server.clock.advanceTime(HOUR_MS));

/** Sends 14 requests at once. */
async function countStatuses(path, createBody) {
  const responses = await Promise.all(
    Array.from({length: 14}, () =>
      guest.sendRequest('POST', path, createBody()),
    ),
  );
  return countBy(responses, ({status}) => status);
}

test('anonymous sign-ups and registrations share a limit for each network address', async () => {
  expect(await countStatuses('/auth/anonymous', () => ({}))).toEqual({
    200: 12,
    429: 2,
  });
  const response = await guest.sendRequest(
    'POST',
    '/auth/register',
    createCredentials(),
  );
  expect([response.status, response.headers.get('retry-after')]).toEqual([
    429,
    '3600',
  ]);
});

test('ten wrong passwords block an e-mail address for 15 minutes, and no other', async () => {
  const {credentials} = await createTestAccount(server);
  const otherAccount = await createTestAccount(server);
  const signIn = async body =>
    (await guest.sendRequest('POST', '/auth/login', body)).status;

  expect(
    await countStatuses('/auth/login', () => ({
      ...credentials,
      password: 'wrong',
    })),
  ).toEqual({401: 10, 429: 4});
  expect(await signIn(credentials)).toBe(429);
  expect(await signIn(otherAccount.credentials)).toBe(200);
  server.clock.advanceTime(15 * MINUTE_MS);
  expect(await signIn(credentials)).toBe(200);
});

test('failed sign-ins to different accounts count for their network address', async () => {
  expect(await countStatuses('/auth/login', createCredentials)).toEqual({
    401: 12,
    429: 2,
  });
});

test('successful sign-ins are not counted', async () => {
  const {credentials} = await createTestAccount(server);
  for (let index = 0; index < 14; index += 1) {
    expect(
      (await guest.sendRequest('POST', '/auth/login', credentials)).status,
    ).toBe(200);
  }
});

test('reset requests count for their network address, and answer 503 without a mail server', async () => {
  expect(
    await countStatuses('/auth/password-reset', createCredentials),
  ).toEqual({503: 12, 429: 2});
});
