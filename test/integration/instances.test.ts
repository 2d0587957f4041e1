import {once} from 'node:events';
import http from 'node:http';
import {HOURLY_LOOKUP_LIMIT, PLAN_QUOTAS} from '@mintgauge/core';
import {countBy, range} from 'es-toolkit';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {readEntitlement} from '../support/accountRequests';
import {startServerProcess} from '../support/startServerProcess';
import {createTestUser} from '../support/TestClient';
import {openNewDatabase} from '../support/testDatabase';
import {createTestStorage} from '../support/testStorage';

// The database is empty, so both instances also migrate it at once.
const storage = await createTestStorage(await openNewDatabase());
const startInstance = () =>
  startServerProcess('fakeAnalyzer', storage.environment);
const instances = await Promise.all([startInstance(), startInstance()]);
afterAll(async () => {
  await Promise.all(instances.map(instance => instance.stop()));
  await storage.close();
});

/** Uploads to the first instance, then sends concurrent analyses to both alternately. */
async function analyzeOnBothInstances(user, kind, requestCount, options) {
  const imageIds = await user.uploadPhotoPair();
  return Promise.all(
    range(requestCount).map(index =>
      user
        .connectTo(instances[index % 2])
        .requestAnalysis(kind, {imageIds, ...options}),
    ),
  );
}

test('two instances enforce one quota', async () => {
  const user = await createTestUser(instances[0]);
  const responses = await analyzeOnBothInstances(
    user,
    'grade',
    PLAN_QUOTAS.free + 10,
  );
  expect(countBy(responses, ({status}) => status)).toEqual({
    200: PLAN_QUOTAS.free,
    402: 10,
  });
  expect((await user.sendRequest('GET', '/sync')).body.reports).toHaveLength(
    PLAN_QUOTAS.free,
  );
});

test('two instances enforce one rate limit', async () => {
  const user = await createTestUser(instances[0]);
  const responses = await analyzeOnBothInstances(
    user,
    'identify',
    HOURLY_LOOKUP_LIMIT + 10,
  );
  expect(countBy(responses, ({status}) => status)).toEqual({
    200: HOURLY_LOOKUP_LIMIT,
    429: 10,
  });
});

test("two instances store one report for one key, and serve each other's signed URLs", async () => {
  const user = await createTestUser(instances[0]);
  const responses = await analyzeOnBothInstances(user, 'grade', 6, {
    idempotencyKey: 'job',
  });
  expect(new Set(responses.map(({body}) => body.report.id)).size).toBe(1);
  expect((await readEntitlement(user)).gradesUsed).toBe(1);
  const {pathname, search} = new URL(responses[0].body.report.frontImageUrl);
  expect((await fetch(instances[1].url + pathname + search)).status).toBe(200);
});

test.each(['SIGINT', 'SIGTERM'])(
  'a repeated %s, as npm forwards it, lets a request finish and exits with 0',
  async signal => {
    const instance = await startInstance();
    onTestFinished(() => instance.stop('SIGKILL'));
    const request = http.request(`${instance.url}/auth/anonymous`, {
      method: 'POST',
      headers: {'content-type': 'application/json', expect: '100-continue'},
    });
    await once(request, 'continue');

    instance.stop(signal);
    const isServing = () =>
      fetch(`${instance.url}/health`).then(
        ({ok}) => ok,
        () => false,
      );
    await expect.poll(isServing, {timeout: 20_000}).toBe(false);
    const exit = instance.stop(signal);
    const [response] = await once(request.end('{}'), 'response');
    expect([response.resume().statusCode, await exit]).toEqual([200, 0]);
  },
);
