import {HOUR_MS, MESSAGES, MINUTE_MS} from '@mintgauge/core';
import {afterAll, beforeEach, expect, test} from 'vitest';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser} from '../../../test/support/TestClient';
import {REFUSED_GRADE_LIMIT} from '../analysis/analysis.service';
import {runInTransaction} from '../database/transaction';
import {pruneRateLimitsJob} from './pruneRateLimits.job';
import {consumeRateLimit, LOOKUP_LIMIT} from './rateLimits.service';

const server = await startTestServer();
let user;
beforeEach(async () => {
  user = await createTestUser(server);
});
afterAll(() => server.close());

/** Counts events concurrently, and returns how many were accepted. */
async function consumeEvents(limit, eventCount) {
  const results = await Promise.allSettled(
    Array.from({length: eventCount}, () =>
      runInTransaction(server.pool, transaction =>
        consumeRateLimit(
          transaction,
          limit,
          user.userId,
          server.clock.getNow(),
        ),
      ),
    ),
  );
  return results.filter(({status}) => status === 'fulfilled').length;
}

test('accepts exactly 60 of 100 concurrent events', async () => {
  expect(await consumeEvents(LOOKUP_LIMIT, 100)).toBe(60);
});

test('the window slides, and Retry-After names the next free moment', async () => {
  await consumeEvents(LOOKUP_LIMIT, 1);
  server.clock.advanceTime(20 * MINUTE_MS);
  await consumeEvents(LOOKUP_LIMIT, 57);
  const responses = await Promise.all(
    [1, 2, 3, 4].map(() => user.requestAnalysis('identify')),
  );
  expect(responses.map(({status}) => status).sort()).toEqual([
    200, 200, 429, 429,
  ]);
  const refusal = responses.find(({status}) => status === 429);
  expect(refusal.body.error.message).toBe(MESSAGES.rateLimited);
  expect(refusal.headers.get('retry-after')).toBe('2400');
  await user.scanCard('grade');
  await (await createTestUser(server)).scanCard();

  server.clock.advanceTime(40 * MINUTE_MS);
  expect(await consumeEvents(LOOKUP_LIMIT, 5)).toBe(1);
});

test('counts an identification with its first price as one and each refresh as one, but no repeat or error', async () => {
  const {card} = await user.scanCard('identify', {idempotencyKey: 'job'});
  await user.scanCard('identify', {idempotencyKey: 'job'});
  for (const method of ['GET', 'GET', 'POST', 'POST']) {
    await user.sendRequest(method, `/cards/${card.id}/price`);
  }
  const failure = new Error('unavailable');
  server.marketSource.enqueueOutcomes(failure);
  await user.sendRequest('POST', `/cards/${card.id}/price`);
  server.analyzer.enqueueOutcomes(failure, failure);
  await user.requestAnalysis('identify');
  expect(await consumeEvents(LOOKUP_LIMIT, 60)).toBe(57);
  expect(
    (await user.sendRequest('POST', `/cards/${card.id}/price`)).status,
  ).toBe(429);
  expect(
    (await user.sendRequest('GET', `/cards/${card.id}/price`)).status,
  ).toBe(200);
});

test('refused grades have their own counter', async () => {
  await consumeEvents(REFUSED_GRADE_LIMIT, 59);
  server.analyzer.enqueueOutcomes({status: 'no_card'});
  expect((await user.requestAnalysis('grade')).body).toEqual({
    status: 'no_card',
  });
  expect((await user.requestAnalysis('grade')).status).toBe(429);
  expect(await consumeEvents(LOOKUP_LIMIT, 60)).toBe(60);
});

test('pruning keeps only unexpired events', async () => {
  await consumeEvents(LOOKUP_LIMIT, 3);
  server.clock.advanceTime(HOUR_MS);
  await consumeEvents(LOOKUP_LIMIT, 2);
  await pruneRateLimitsJob.run(server.dependencies, {});
  expect(
    (await server.pool.query('SELECT FROM rate_limit_events')).rowCount,
  ).toBe(2);
});
