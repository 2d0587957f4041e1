import {DAY_MS, HOURLY_LOOKUP_LIMIT, MESSAGES} from '@mintgauge/core';
import {afterAll, beforeEach, expect, onTestFinished, test} from 'vitest';
import {countUserRows} from '../../../test/support/databaseAssertions';
import {buildListings} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser} from '../../../test/support/TestClient';

const server = await startTestServer();
const {marketSource} = server;
let user;
let cardPath;
let gradedPricesPath;
beforeEach(async () => {
  marketSource.resetState();
  user = await createTestUser(server);
  const {card, report} = await user.scanCard('grade');
  cardPath = `/cards/${card.id}`;
  gradedPricesPath = `/reports/${report.id}/graded-prices`;
});
afterAll(() => server.close());

const requestPrice = async method =>
  (await user.sendRequest(method, `${cardPath}/price`)).body;
const requestExclusion = (method, listingNumber, client = user) =>
  client.sendRequest(
    method,
    `${cardPath}/price/exclusions/listing-${listingNumber}`,
  );
const getCard = async () => (await user.sendRequest('GET', cardPath)).body;
const countSnapshots = () =>
  countUserRows(server, 'price_snapshots', user.userId);

test('the first read takes a snapshot of ungraded listings, and later reads reuse it', async () => {
  const price = await requestPrice('GET');
  expect(price).toMatchObject({
    status: 'ok',
    median: 145,
    low: 100,
    high: 190,
    sampleCount: 12,
    currency: 'USD',
    source: 'ebay',
  });
  expect(price.comparables.map(comparable => comparable.price)).toEqual([
    140, 150, 100, 190, 110, 180, 120, 170, 130, 160,
  ]);
  expect(await requestPrice('GET')).toEqual(price);
  expect(marketSource.queries).toMatchObject([
    {subjectName: 'Michael Jordan', slab: null},
  ]);
  expect(await getCard()).toMatchObject({
    estimatedValue: 145,
    valuedAt: price.takenAt,
  });
});

test('concurrent first reads store one snapshot', async () => {
  const prices = await Promise.all([1, 2, 3, 4].map(() => requestPrice('GET')));
  expect(prices.map(({median}) => median)).toEqual([145, 145, 145, 145]);
  expect(await countSnapshots()).toBe(1);
});

test("a refresh adds a snapshot from the listings in the card's currency", async () => {
  await requestPrice('GET');
  marketSource.enqueueOutcomes([
    ...buildListings([1010, 2020, 3030]),
    {...buildListings([900000])[0], currency: 'JPY'},
  ]);
  await requestPrice('POST');
  expect(await requestPrice('GET')).toMatchObject({
    median: 20.2,
    sampleCount: 3,
  });
  expect((await getCard()).estimatedValue).toBe(20.2);
  expect(await countSnapshots()).toBe(2);
});

test.each([
  ['insufficient_data', buildListings([100, 200])],
  ['unavailable', new Error('timeout')],
])(
  'a refresh that ends in %s keeps the earlier value and its date',
  async (status, outcome) => {
    const {takenAt} = await requestPrice('GET');
    server.clock.advanceTime(DAY_MS);
    marketSource.enqueueOutcomes(outcome);
    expect(await requestPrice('POST')).toEqual({status});
    expect(await getCard()).toMatchObject({
      estimatedValue: 145,
      valuedAt: takenAt,
    });
    expect(await countSnapshots()).toBe(1);
  },
);

test('reading searches again at once after a failure, but only later after too few listings', async () => {
  marketSource.enqueueOutcomes(new Error('timeout'), []);
  for (const status of [
    'unavailable',
    'insufficient_data',
    'insufficient_data',
  ]) {
    expect(await requestPrice('GET')).toEqual({status});
  }
  server.clock.advanceTime(DAY_MS);
  expect((await requestPrice('GET')).status).toBe('ok');
});

test.each([
  {subjectName: 'Larry Bird'},
  {slab: {company: 'PSA', grade: 9, certificateNumber: null}},
])('the correction %o supersedes earlier snapshots', async patch => {
  await requestPrice('GET');
  expect((await user.sendRequest('PATCH', cardPath, patch)).body).toMatchObject(
    {estimatedValue: null, valuedAt: null},
  );
  marketSource.enqueueOutcomes(buildListings([100, 200, 300]));
  expect((await requestPrice('GET')).median).toBe(2);
  expect(await countSnapshots()).toBe(2);
});

test('a correction during the search discards the listings of the old identity', async () => {
  marketSource.enqueueOutcomes(async () => {
    await user.sendRequest('PATCH', cardPath, {subjectName: 'Larry Bird'});
    return buildListings([100, 200, 300]);
  });
  expect((await requestPrice('GET')).median).toBe(145);
  expect(marketSource.queries[1].subjectName).toBe('Larry Bird');
});

test('an unknown card is not searched for', async () => {
  await user.sendRequest('PATCH', cardPath, {
    subjectName: MESSAGES.unknownCard,
  });
  expect(await requestPrice('GET')).toEqual({status: 'insufficient_data'});
  expect(marketSource.queries).toEqual([]);
});

test('prices are unavailable without a market source', async () => {
  const bareServer = await startTestServer({marketSource: null});
  onTestFinished(() => bareServer.close());
  user = await createTestUser(bareServer);
  cardPath = `/cards/${(await user.scanCard()).card.id}`;
  expect(await requestPrice('GET')).toEqual({status: 'unavailable'});
});

test('an exclusion changes the value in place, outlasts a refresh and can be undone', async () => {
  const {takenAt} = await requestPrice('GET');
  server.clock.advanceTime(DAY_MS);
  await requestExclusion('PUT', 1);
  const {body} = await requestExclusion('PUT', 1);
  const expectedPrice = {
    median: 150,
    sampleCount: 11,
    excludedComparables: [{id: 'listing-1', price: 140}],
  };
  expect(body).toMatchObject({...expectedPrice, takenAt});
  expect(body.comparables.map(({price}) => price)).not.toContain(140);
  expect(await getCard()).toMatchObject({
    estimatedValue: 150,
    valuedAt: takenAt,
  });
  expect(await countSnapshots()).toBe(1);

  expect(await requestPrice('POST')).toMatchObject(expectedPrice);
  const restoredPrice = (await requestExclusion('DELETE', 1)).body;
  expect(restoredPrice).toMatchObject({median: 145, sampleCount: 12});
  expect(restoredPrice.excludedComparables).toBeUndefined();
  expect(marketSource.queries).toHaveLength(2);
});

test.each([
  [false, {status: 'insufficient_data'}, null],
  [true, {status: 'ok', median: 145, comparables: []}, 145],
])(
  'an exclusion that leaves two listings withdraws the snapshot (hasEarlierSnapshot=%s)',
  async (hasEarlierSnapshot, expectedPrice, expectedValue) => {
    if (hasEarlierSnapshot) {
      await requestPrice('GET');
    }
    marketSource.enqueueOutcomes(buildListings([100, 200, 300]));
    await requestPrice('POST');
    expect((await requestExclusion('PUT', 3)).body).toMatchObject({
      ...expectedPrice,
      excludedComparables: [{price: 3}],
    });
    expect((await getCard()).estimatedValue).toBe(expectedValue);
    const {priceSnapshots} = (await user.sendRequest('GET', '/sync')).body;
    expect(priceSnapshots.find(({median}) => median === 2).isSuperseded).toBe(
      true,
    );
    expect((await requestExclusion('DELETE', 3)).body.median).toBe(2);
  },
);

test('exclusions follow a card into an account, and go when the account is deleted', async () => {
  await requestPrice('GET');
  await requestExclusion('PUT', 1);
  const {id: cardId} = await getCard();
  const credentials = {
    email: 'collector@example.com',
    password: 'a long test password',
  };
  const account = await createTestUser(server);
  await account.sendRequest('POST', '/auth/link-email', credentials);
  await user.sendRequest('POST', '/auth/login', credentials);
  user = account;
  expect((await requestPrice('POST')).sampleCount).toBe(11);
  await account.sendRequest('DELETE', '/account');
  await server.runPendingJobs();
  const {rows} = await server.pool.query(
    'SELECT FROM excluded_listings WHERE card_id = $1',
    [cardId],
  );
  expect(rows).toEqual([]);
});

test('a corrected identification clears the exclusions', async () => {
  await requestPrice('GET');
  await requestExclusion('PUT', 1);
  await user.sendRequest('PATCH', cardPath, {variant: 'Glossy'});
  expect((await requestPrice('GET')).sampleCount).toBe(12);
});

test("an unknown listing and another user's card or report answer 404", async () => {
  await requestPrice('GET');
  const otherUser = await createTestUser(server);
  const replies = await Promise.all([
    requestExclusion('PUT', 99),
    requestExclusion('PUT', 1, otherUser),
    otherUser.sendRequest('GET', gradedPricesPath),
  ]);
  expect(replies.map(({body}) => body.error.code)).toEqual([
    'listing_not_found',
    'card_not_found',
    'report_not_found',
  ]);
});

test('graded prices have no median under three listings, store nothing and are unavailable after any failure', async () => {
  marketSource.enqueueOutcomes(buildListings([100, 200]));
  expect(
    (await user.sendRequest('GET', gradedPricesPath)).body.prices.slice(0, 2),
  ).toEqual([
    {grade: 7, median: null, sampleCount: 2},
    {grade: 8, median: 145, sampleCount: 12},
  ]);
  expect(await countSnapshots()).toBe(0);
  marketSource.enqueueOutcomes(new Error('timeout'));
  expect((await user.sendRequest('GET', gradedPricesPath)).body).toEqual({
    status: 'unavailable',
  });
});

test('refreshes and graded prices share the hourly limit, and exclusions are exempt', async () => {
  await requestPrice('POST');
  for (let lookupCount = 1; lookupCount < HOURLY_LOOKUP_LIMIT; lookupCount++) {
    expect((await user.sendRequest('GET', gradedPricesPath)).status).toBe(200);
  }
  expect((await user.sendRequest('GET', gradedPricesPath)).status).toBe(429);
  expect((await requestPrice('POST')).error.message).toBe(
    'Slow down — try again in a few minutes.',
  );
  expect((await requestExclusion('PUT', 1)).status).toBe(200);
});
