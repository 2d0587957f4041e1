import {MINUTE_MS} from '@mintgauge/core';
import {afterAll, beforeEach, expect, test} from 'vitest';
import {startSmtpSink} from '../../../dev/server/startSmtpSink';
import {createTestAccount} from '../../../test/support/accountRequests';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser, TestClient} from '../../../test/support/TestClient';
import {createSmtpMailer} from '../mail/createSmtpMailer';

const NEW_PASSWORD = 'a new password';
const messages: string[] = [];
const smtpSink = await startSmtpSink(message => messages.push(message));
const server = await startTestServer({
  mailer: createSmtpMailer(smtpSink.url, 'support@example.com'),
});
const guest = new TestClient(server.url);
afterAll(() => Promise.all([server.close(), smtpSink.close()]));

let user, credentials;
beforeEach(async () => {
  ({user, credentials} = await createTestAccount(server));
});

async function requestCode(email = credentials.email) {
  const {status} = await guest.sendRequest('POST', '/auth/password-reset', {
    email,
  });
  expect(status).toBe(204);
  await server.runPendingJobs();
  const message = messages.find(text =>
    text.includes(email.trim().toLowerCase()),
  );
  messages.length = 0;
  return message?.match(/code is (\d{8})/)[1];
}

const confirmCode = (code, client = guest) =>
  client.sendRequest('POST', '/auth/password-reset/confirm', {
    email: credentials.email,
    code,
    password: NEW_PASSWORD,
  });

test('a code replaces the password once, revokes the other sessions and signs in', async () => {
  const code = await requestCode(` ${credentials.email.toUpperCase()} `);
  const responses = await Promise.all([confirmCode(code), confirmCode(code)]);
  expect(responses.map(({status}) => status).sort()).toEqual([200, 400]);

  const {token} = responses.find(({status}) => status === 200).body;
  const statuses = await Promise.all([
    new TestClient(server.url, token).sendRequest('GET', '/entitlements'),
    user.sendRequest('GET', '/entitlements'),
    guest.sendRequest('POST', '/auth/login', {
      ...credentials,
      password: NEW_PASSWORD,
    }),
    guest.sendRequest('POST', '/auth/login', credentials),
  ]);
  expect(statuses.map(({status}) => status)).toEqual([200, 401, 200, 401]);
});

test("refuses an expired code, a replaced code and another account's code", async () => {
  const expiredCode = await requestCode();
  server.clock.advanceTime(15 * MINUTE_MS);
  expect((await confirmCode(expiredCode)).body.error.code).toBe('invalid_code');

  const replacedCode = await requestCode();
  const code = await requestCode();
  const otherCode = await requestCode(
    (await createTestAccount(server)).credentials.email,
  );
  expect((await confirmCode(replacedCode)).status).toBe(400);
  expect((await confirmCode(otherCode)).status).toBe(400);
  expect(
    (await confirmCode(` ${code.slice(0, 4)} ${code.slice(4)}`)).status,
  ).toBe(200);
});

test('an address with no account gets the same reply and no mail', async () => {
  expect(await requestCode('nobody@example.com')).toBeUndefined();
});

test('ten wrong codes block the right one', async () => {
  const code = await requestCode();
  await Promise.all(Array.from({length: 10}, () => confirmCode('abcdefgh')));
  expect((await confirmCode(code)).status).toBe(429);
});

test('the sixth code in an hour is refused', async () => {
  const responses = await Promise.all(
    Array.from({length: 6}, () =>
      guest.sendRequest('POST', '/auth/password-reset', credentials),
    ),
  );
  expect(responses.map(({status}) => status).sort()).toEqual([
    204, 204, 204, 204, 204, 429,
  ]);
});

test("a reset from an anonymous session moves that user's cards", async () => {
  const anonymous = await createTestUser(server);
  const {card} = await anonymous.scanCard();
  const {body} = await confirmCode(await requestCode(), anonymous);
  const response = await new TestClient(server.url, body.token).sendRequest(
    'GET',
    `/cards/${card.id}`,
  );
  expect(response.body.userId).toBe(user.userId);
});
