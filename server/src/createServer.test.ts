import {MAX_JSON_BODY_BYTES} from '@mintgauge/core';
import {afterAll, expect, test, vi} from 'vitest';
import {startTestServer} from '../../test/support/startTestServer';
import {createTestUser, TestClient} from '../../test/support/TestClient';
import {createServer} from './createServer';

const server = await startTestServer();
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
  [400, 'invalid_request', '/auth/login', ''],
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

test('accepts a JSON content type on a request with no body', async () => {
  const user = await createTestUser(server);
  const {status} = await user.sendRequest('DELETE', '/account', undefined, {
    'content-type': 'application/json',
  });
  expect(status).toBe(204);
});

test('stores an unpaired surrogate as U+FFFD in text and jsonb columns alike', async () => {
  const user = await createTestUser(server);
  const {card} = await user.scanCard();
  const {body} = await user.sendRequest('PATCH', `/cards/${card.id}`, {
    notes: '1\ud83d',
    slab: {company: 'PSA', grade: 9, certificateNumber: '1\ud83d'},
  });
  expect(body).toMatchObject({
    notes: '1\ufffd',
    slab: {certificateNumber: '1\ufffd'},
  });
});
