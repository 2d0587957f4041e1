import {MAX_JSON_BODY_BYTES} from '@mintgauge/core';
import {afterAll, expect, test, vi} from 'vitest';
import {startTestServer} from '../../test/support/startTestServer';
import {createTestUser, TestClient} from '../../test/support/TestClient';
import {createServer} from './createServer';
import {createLogger} from './http/createLogger';

const logLines = [];
const logger = createLogger('info', {write: line => logLines.push(line)});
const server = await startTestServer({logger});
const guest = new TestClient(server.url);
afterAll(() => server.close());

test('health reflects the analyzer', async () => {
  vi.spyOn(server.analyzer, 'waitUntilReady').mockRejectedValueOnce(
    new Error('model missing'),
  );
  expect((await guest.sendRequest('GET', '/health')).status).toBe(503);
  const {status, headers} = await guest.sendRequest('GET', '/health');
  expect([status, headers.get('x-content-type-options')]).toEqual([
    200,
    'nosniff',
  ]);
});

test('a route with no auth policy cannot be registered', async () => {
  const app = await createServer(server.dependencies);
  expect(() => app.get('/undeclared', () => ({}))).toThrow(
    'GET /undeclared must declare config.auth',
  );
  await app.close();
});

test.each([
  [404, 'page_not_found', '/missing', '{}'],
  [400, 'invalid_request', '/cards/%E0', '{}'],
  [400, 'invalid_request', '/auth/login', '{"email":'],
  [413, 'body_too_large', '/auth/login', ' '.repeat(MAX_JSON_BODY_BYTES + 1)],
])(
  'answers %i %s for %s in the error format',
  async (status, code, url, payload) => {
    const response = await server.app.inject({
      method: 'POST',
      url,
      payload,
      headers: {'content-type': 'application/json'},
    });
    expect([response.statusCode, response.json()]).toEqual([
      status,
      {error: {code, message: expect.any(String)}},
    ]);
  },
);

test("routes refuse a missing token with 401 and another user's ids with 404", async () => {
  const owner = await createTestUser(server);
  const other = await createTestUser(server);
  const imageIds = await owner.uploadPhotoPair();
  const {card, report} = await owner.scanCard('grade');
  const folder = (
    await owner.sendRequest('POST', '/folders', {name: 'Rookies'})
  ).body;
  const otherImageIds = await other.uploadPhotoPair();
  const otherCard = (await other.scanCard()).card;

  for (const request of [
    ['GET', `/images/${card.frontImageId}`],
    ['POST', '/analyze', {kind: 'identify', imageIds}],
    [
      'POST',
      '/analyze',
      {kind: 'grade', imageIds: [otherImageIds[0], imageIds[1]]},
    ],
    [
      'POST',
      '/analyze',
      {kind: 'grade', imageIds: otherImageIds, cardId: card.id},
    ],
    ['GET', `/cards/${card.id}`],
    ['PATCH', `/cards/${card.id}`, {notes: 'changed'}],
    ['PATCH', `/cards/${otherCard.id}`, {folderId: folder.id}],
    ['DELETE', `/cards/${card.id}`],
    ['GET', `/cards/${card.id}/price`],
    ['POST', `/cards/${card.id}/price`],
    ['DELETE', `/reports/${report.id}`],
    ['PATCH', `/folders/${folder.id}`, {name: 'Changed'}],
    ['DELETE', `/folders/${folder.id}`],
  ]) {
    const statuses = [
      (await guest.sendRequest(...request)).status,
      (await other.sendRequest(...request)).status,
    ];
    expect({request, statuses}).toEqual({request, statuses: [401, 404]});
  }
  expect((await owner.sendRequest('GET', `/cards/${card.id}`)).body).toEqual(
    card,
  );
});

test('logs hold request ids but no token, signature, password or e-mail address', async () => {
  const user = await createTestUser(server);
  const credentials = {
    email: 'collector@example.com',
    password: 'correct horse',
  };
  await user.sendRequest('POST', '/auth/link-email', credentials);
  server.analyzer.enqueueOutcomes(
    Object.assign(new Error(`Refused ${credentials.email}`), {
      detail: user.token,
    }),
  );
  const {card} = await user.scanCard();
  const {headers} = await fetch(card.frontImageUrl);
  logger.error(`Failed to reach <${credentials.email}>`);

  const log = logLines.join('');
  expect(log).toContain(headers.get('x-request-id'));
  expect(log).toContain('Refused [e-mail]');
  for (const secret of [
    user.token,
    card.frontImageUrl.split('signature=')[1],
    ...Object.values(credentials),
  ]) {
    expect(log).not.toContain(secret);
  }
});
