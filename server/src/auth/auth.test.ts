import {DAY_MS} from '@mintgauge/core';
import {afterAll, expect, test} from 'vitest';
import {createCredentials} from '../../../test/support/accountRequests';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser, TestClient} from '../../../test/support/TestClient';

const server = await startTestServer();
const guest = new TestClient(server.url);
afterAll(() => server.close());

const linkEmail = (user, credentials) =>
  user.sendRequest('POST', '/auth/link-email', credentials);
const getSessionStatus = async user =>
  (await user.sendRequest('GET', '/entitlements')).status;

test('an anonymous session never expires', async () => {
  const {body} = await guest.sendRequest('POST', '/auth/anonymous');
  expect(body.user).toMatchObject({email: null, isAnonymous: true});
  server.clock.advanceTime(3650 * DAY_MS);
  expect(await getSessionStatus(new TestClient(server.url, body.token))).toBe(
    200,
  );
});

test('a linked address signs in to the same user, whatever its case and surrounding spaces', async () => {
  const user = await createTestUser(server);
  const credentials = createCredentials();
  const linked = await linkEmail(user, credentials);
  expect(linked.body).toMatchObject({
    token: user.token,
    user: {id: user.userId, email: credentials.email, isAnonymous: false},
  });

  const {body} = await guest.sendRequest('POST', '/auth/login', {
    ...credentials,
    email: ` ${credentials.email.toUpperCase()} `,
  });
  expect(body.user).toEqual(linked.body.user);
  expect(body.token).not.toBe(user.token);
});

test('a wrong password and an unknown address get one reply, and the current session survives', async () => {
  const credentials = createCredentials();
  await linkEmail(await createTestUser(server), credentials);
  const user = await createTestUser(server);
  const wrongPassword = await user.sendRequest('POST', '/auth/login', {
    ...credentials,
    password: 'wrong',
  });
  const unknownAddress = await user.sendRequest(
    'POST',
    '/auth/login',
    createCredentials(),
  );
  expect(wrongPassword).toMatchObject({
    status: 401,
    body: {error: {code: 'invalid_credentials'}},
  });
  expect(unknownAddress.body).toEqual(wrongPassword.body);
  expect(await getSessionStatus(user)).toBe(200);
});

test('only one of several users who link an address at once gets it', async () => {
  const credentials = createCredentials();
  const responses = await Promise.all(
    [1, 2, 3].map(async () =>
      linkEmail(await createTestUser(server), credentials),
    ),
  );
  expect(responses.map(({status}) => status).sort()).toEqual([200, 409, 409]);
});

test('linking can be repeated but cannot replace the address or password', async () => {
  const user = await createTestUser(server);
  const credentials = createCredentials();
  await linkEmail(user, credentials);
  expect((await linkEmail(user, credentials)).status).toBe(200);
  expect((await linkEmail(user, createCredentials())).status).toBe(409);
  expect(
    (await linkEmail(user, {...credentials, password: 'another password'}))
      .status,
  ).toBe(409);
});

test("a short password is refused in the form's words", async () => {
  const response = await linkEmail(await createTestUser(server), {
    ...createCredentials(),
    password: 'short',
  });
  expect(response).toMatchObject({
    status: 400,
    body: {
      error: {code: 'invalid_request', message: 'Use at least 8 characters.'},
    },
  });
});

test('stores an argon2id password hash and a SHA-256 token hash', async () => {
  const user = await createTestUser(server);
  await linkEmail(user, createCredentials());
  const {rows} = await server.pool.query(
    'SELECT password_hash FROM users JOIN sessions ON user_id = id WHERE token_hash = sha256($1)',
    [Buffer.from(user.token)],
  );
  expect(rows[0].password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
});

test('signing out revokes only that session', async () => {
  const user = await createTestUser(server);
  const credentials = createCredentials();
  await linkEmail(user, credentials);
  const {body} = await guest.sendRequest('POST', '/auth/login', credentials);
  await user.sendRequest('POST', '/auth/logout');
  expect(await getSessionStatus(user)).toBe(401);
  expect(await getSessionStatus(new TestClient(server.url, body.token))).toBe(
    200,
  );
});

test('registering creates a free account, once per address', async () => {
  const credentials = createCredentials();
  const {body} = await guest.sendRequest('POST', '/auth/register', credentials);
  expect(body.user).toMatchObject({
    email: credentials.email,
    isAnonymous: false,
  });
  expect(await getSessionStatus(new TestClient(server.url, body.token))).toBe(
    200,
  );
  expect(
    (await guest.sendRequest('POST', '/auth/register', credentials)).body.error
      .code,
  ).toBe('email_taken');
});

test("signing in moves an anonymous user's records, but not another account's", async () => {
  const [account, otherAccount, anonymous] = await Promise.all(
    [1, 2, 3].map(() => createTestUser(server)),
  );
  const credentials = createCredentials();
  await linkEmail(account, credentials);
  await linkEmail(otherAccount, createCredentials());
  const otherScan = await otherAccount.scanCard();
  const {card, report} = await anonymous.scanCard('grade', {
    idempotencyKey: 'job',
  });
  await anonymous.sendRequest('POST', '/folders', {name: 'Rookies'});
  await anonymous.sendRequest('GET', `/cards/${card.id}/price`);

  await anonymous.sendRequest('POST', '/auth/login', credentials);
  await otherAccount.sendRequest('POST', '/auth/login', credentials);
  await server.runPendingJobs();

  const repeat = await account.scanCard('grade', {idempotencyKey: 'job'});
  expect(repeat).toMatchObject({
    card: {id: card.id, userId: account.userId, estimatedValue: 145},
    report: {id: report.id},
  });
  expect(
    (await account.sendRequest('GET', `/images/${card.frontImageId}`)).status,
  ).toBe(200);
  expect(
    (await account.sendRequest('GET', '/folders')).body.folders,
  ).toHaveLength(1);
  expect(await getSessionStatus(anonymous)).toBe(401);
  expect(
    (await otherAccount.sendRequest('GET', `/cards/${otherScan.card.id}`))
      .status,
  ).toBe(200);
});
