import {HOUR_MS, MINUTE_MS} from '@mintgauge/core';
import {range} from 'es-toolkit';
import {afterAll, expect, test, vi} from 'vitest';
import {connectEbayMock} from '../../../../test/mocks/connectEbayMock';
import {buildItem} from '../../../../test/mocks/EbayMock';
import {buildIdentification} from '../../../../test/support/factories';
import {startTestServer} from '../../../../test/support/startTestServer';
import {createTestUser} from '../../../../test/support/TestClient';
import {mapIdentityColumns} from '../../cards/cards.mapper';
import {insertCardRow} from '../../cards/cards.repository';

const TITLE = '1986 Fleer Michael Jordan #57';
const QUERY = buildIdentification();
const WAIT_OPTIONS = {timeout: 60_000};

const server = await startTestServer();
afterAll(() => server.close());

async function startMarket(options?) {
  const market = await connectEbayMock(server, options);
  market.ebay.items = [10, 20, 30, 40, 50].map(price =>
    buildItem(TITLE, price),
  );
  return market;
}

/** Holds the reply of the next search until the returned function is called. */
function holdNextSearch(ebay) {
  let releaseSearch;
  const release = new Promise(resolve => (releaseSearch = resolve));
  ebay.outcomes.push(() => release);
  return releaseSearch;
}

test('100 users pricing one card at once cause one eBay search', async () => {
  const {ebay} = await startMarket();
  const owners = await Promise.all(
    range(100).map(async () => {
      const user = await createTestUser(server);
      const card = await insertCardRow(
        server.pool,
        {...mapIdentityColumns(QUERY), user_id: user.userId},
        server.clock.getNow(),
      );
      return {user, card};
    }),
  );
  const replies = await Promise.all(
    owners.map(({user, card}) =>
      user.sendRequest('POST', `/cards/${card.id}/price`),
    ),
  );
  expect(replies.map(reply => reply.body.median)).toEqual(Array(100).fill(30));
  expect(ebay.searches).toHaveLength(1);
  expect(ebay.tokenRequestCount).toBe(1);
});

test('more instances than pool connections share one search, and the pool stays usable meanwhile', async () => {
  const {ebay, createSource} = await startMarket();
  const releaseSearch = holdNextSearch(ebay);
  const instanceCount = 2 * server.pool.options.max;
  const results = Promise.all(
    range(instanceCount).map(() => createSource().searchListings(QUERY)),
  );
  await vi.waitUntil(() => ebay.searches.length > 0, WAIT_OPTIONS);
  expect((await fetch(`${server.url}/health`)).status).toBe(200);
  releaseSearch();
  expect((await results).map(listings => listings.length)).toEqual(
    Array(instanceCount).fill(5),
  );
  expect(ebay.searches).toHaveLength(1);
});

test('another instance takes over a search whose lease has expired', async () => {
  const {ebay, source, createSource} = await startMarket();
  const releaseSearch = holdNextSearch(ebay);
  const stalledSearch = source.searchListings(QUERY);
  await vi.waitUntil(() => ebay.searches.length > 0, WAIT_OPTIONS);
  server.clock.advanceTime(MINUTE_MS);
  expect(await createSource().searchListings(QUERY)).toHaveLength(5);
  releaseSearch();
  await stalledSearch;
});

test('a result is shared for one hour', async () => {
  const {ebay, createSource} = await startMarket();
  for (const [elapsedMs, expectedCount] of [
    [0, 1],
    [HOUR_MS - 1, 1],
    [1, 2],
  ]) {
    server.clock.advanceTime(elapsedMs);
    await createSource().searchListings(QUERY);
    expect(ebay.searches).toHaveLength(expectedCount);
  }
});

test('concurrent searches stop at the budget, which starts again at midnight Pacific time', async () => {
  const {ebay, source} = await startMarket({dailyCallBudget: 3});
  server.clock.setNow(new Date('2027-07-01T06:59:00Z'));
  await source.searchListings(QUERY);
  const searchYear = year =>
    source.searchListings({...QUERY, year, cardNumber: null});
  const results = await Promise.allSettled(range(1990, 2000).map(searchYear));
  expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(
    2,
  );
  expect(ebay.searches).toHaveLength(3);
  expect(await source.searchListings(QUERY)).toHaveLength(5);
  await expect(searchYear(2001)).rejects.toThrow('budget is spent');
  server.clock.advanceTime(MINUTE_MS);
  expect(await searchYear(2001)).toEqual([]);
});

test('with eBay down a grade still completes, and its price arrives on a retry', async () => {
  const {ebay} = await startMarket();
  ebay.isDown = true;
  const user = await createTestUser(server);
  const {card, report, entitlement} = await user.scanCard('grade');
  expect(report.overall).toBeGreaterThan(0);
  expect(entitlement.gradesUsed).toBe(1);
  expect(
    (await user.sendRequest('GET', `/cards/${card.id}/price`)).body,
  ).toEqual({status: 'unavailable'});
  ebay.isDown = false;
  expect(
    (await user.sendRequest('POST', `/cards/${card.id}/price`)).body.median,
  ).toBe(30);
});

test('the prices of all PSA grades come from one search', async () => {
  const {ebay} = await startMarket();
  ebay.items = range(6, 11).flatMap(grade =>
    range(5).map(() => buildItem(`${TITLE} PSA ${grade}`, 100 * grade)),
  );
  const user = await createTestUser(server);
  const {report} = await user.scanCard('grade');
  const {body} = await user.sendRequest(
    'GET',
    `/reports/${report.id}/graded-prices`,
  );
  expect(body.prices).toEqual(
    range(7, 11).map(grade => ({grade, median: 100 * grade, sampleCount: 5})),
  );
  expect(ebay.searches).toHaveLength(1);
});
