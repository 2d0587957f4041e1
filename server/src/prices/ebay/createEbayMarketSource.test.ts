import {createHash} from 'node:crypto';
import {HOUR_MS, MINUTE_MS} from '@mintgauge/core';
import {range} from 'es-toolkit';
import {afterAll, expect, test} from 'vitest';
import {connectEbayMock} from '../../../../test/mocks/connectEbayMock';
import {buildErrorOutcome, buildItem} from '../../../../test/mocks/EbayMock';
import {buildIdentification} from '../../../../test/support/factories';
import {startTestServer} from '../../../../test/support/startTestServer';
import {TestClient} from '../../../../test/support/TestClient';
import {createMarketSource} from '../createMarketSource';

const TITLE = '1986 Fleer Michael Jordan #57';
const QUERY = buildIdentification();
const VERIFICATION_TOKEN = 'v'.repeat(32);

const server = await startTestServer({
  environment: {
    EBAY_VERIFICATION_TOKEN: VERIFICATION_TOKEN,
    PUBLIC_URL: 'https://api.example.com/',
  },
});
afterAll(() => server.close());

const buildItems = (title, itemCount = 5) =>
  range(itemCount).map(index => buildItem(title, 100 + index));

async function startMarket(options?) {
  const market = await connectEbayMock(server, options);
  market.ebay.items = buildItems(TITLE);
  return market;
}

test('searches the category and condition, and keeps only single fixed-price copies of the card', async () => {
  const {ebay, source} = await startMarket();
  const image = {imageUrl: 'https://listings.example/1.jpg'};
  const item = buildItem(`${TITLE} PSA 10? \ud83d`, 1234.56, {image});
  ebay.items.push(
    item,
    buildItem(`${TITLE} reprint`, 5),
    buildItem(`${TITLE} PSA 8`, 7000, {conditionId: '4000'}),
    buildItem(TITLE, 1, {itemGroupType: 'SELLER_DEFINED_VARIATIONS'}),
    buildItem(TITLE, 1, {price: undefined}),
    buildItem(TITLE, 1, {price: {value: 'n/a', currency: 'USD'}}),
    buildItem(TITLE, 1, {itemWebUrl: 'tel:5550100'}),
  );
  const listings = await source.searchListings(QUERY);
  expect(ebay.searches).toEqual([
    {
      q: 'michael jordan 57 1986 fleer',
      category_ids: '261328',
      filter: 'buyingOptions:{FIXED_PRICE},conditionIds:{4000}',
      limit: '200',
    },
  ]);
  expect(listings.slice(5)).toEqual([
    {
      id: item.itemId,
      title: `${TITLE} PSA 10? `,
      priceCents: 123456,
      currency: 'USD',
      listingUrl: item.itemWebUrl,
      ...image,
    },
  ]);
  const {rows} = await server.pool.query(
    'SELECT result::text FROM market_searches',
  );
  expect(rows[0].result).toContain(TITLE);
  expect(rows[0].result).not.toContain('private-');
});

test('is configured by the settings, and searches game cards in their own category', async () => {
  const {ebay, ebayOptions} = await startMarket();
  expect(createMarketSource(server.dependencies)).toBeNull();
  const settings = {
    ...server.dependencies.settings,
    EBAY_API_URL: `${ebayOptions.apiUrl}/`,
    EBAY_CLIENT_ID: ebayOptions.clientId,
    EBAY_CLIENT_SECRET: ebayOptions.clientSecret,
  };
  await createMarketSource({...server.dependencies, settings}).searchListings({
    ...QUERY,
    category: 'pokemon',
    subjectName: 'Squirtle',
    setName: 'Scarlet & Violet 151',
    cardNumber: '007/165',
    variant: 'Reverse holo',
  });
  expect(ebay.searches[0]).toMatchObject({
    q: 'squirtle reverse 007/165 151',
    category_ids: '183454',
  });
});

test('prices a slab from its own company and grade, which it names once other grades fill the page', async () => {
  const {ebay, source} = await startMarket();
  ebay.items.push(
    ...buildItems(`${TITLE} PSA 8`, 200),
    ...buildItems(`${TITLE} BGS 9`),
    ...buildItems(`${TITLE} PSA 9`, 3),
  );
  const listings = await source.searchListings({
    ...QUERY,
    slab: {company: 'PSA', grade: 9},
  });
  expect(listings.map(listing => listing.title)).toEqual(
    Array(3).fill(`${TITLE} PSA 9`),
  );
  expect(ebay.searches.map(search => search.q)).toEqual([
    'michael jordan 57 1986 fleer PSA',
    'michael jordan 57 1986 fleer PSA 9',
  ]);
});

test('broadens the keywords while too few listings match, and counts each listing once', async () => {
  const {ebay, source} = await startMarket();
  ebay.items = [
    TITLE,
    '1986 Michael Jordan #57',
    '1986 Fleer Michael Jordan RC',
    '1986 Fleer Michael Jordan #8',
  ].map(title => buildItem(title, 10));
  expect(await source.searchListings(QUERY)).toHaveLength(3);
  expect(ebay.searches.map(search => search.q)).toEqual([
    'michael jordan 57 1986 fleer',
    'michael jordan 57 1986',
    'michael jordan 1986 fleer',
  ]);
});

test('sends at most 100 characters and no operator, and reads a reply without itemSummaries as empty', async () => {
  const {ebay, source} = await startMarket();
  const query = {
    ...QUERY,
    subjectName: 'Ho-Oh - "Star*" (a, b) -c',
    setName: range(40)
      .map(index => `w${index}`)
      .join(' '),
    slab: {company: 'BGS', grade: 9.5},
  };
  expect(await source.searchListings(query)).toEqual([]);
  expect(ebay.searches[0].q).toMatch(
    /^ho-oh star a b c 57 1986 w0 [w\d ]+ BGS$/,
  );
  expect(`${ebay.searches[0].q} 9.5`.length).toBeLessThanOrEqual(100);
});

test.each([
  {setName: null, cardNumber: null, year: null},
  {slab: {company: 'PSA', grade: null}},
  {subjectName: '***'},
])('makes no call for the incomplete identity %o', async fields => {
  const {ebay, source} = await startMarket();
  expect(await source.searchListings({...QUERY, ...fields})).toEqual([]);
  expect(ebay.searches).toEqual([]);
});

test('applies the filters itself when eBay answers 200 with a warning', async () => {
  const {ebay, source} = await startMarket();
  const unfilteredItems = [
    {conditionId: '2750'},
    {buyingOptions: ['AUCTION']},
    {leafCategoryIds: ['1']},
  ].map(fields => buildItem(TITLE, 9, fields));
  ebay.outcomes.push({
    status: 200,
    body: {
      warnings: [{errorId: 12002}],
      itemSummaries: [...unfilteredItems, ...ebay.items],
    },
  });
  expect(await source.searchListings(QUERY)).toHaveLength(5);
});

test('shares one token, and renews it at expiry and after a 401', async () => {
  const {ebay, source} = await startMarket();
  const searchConcurrently = () =>
    Promise.all(
      [QUERY, {...QUERY, year: null}].map(query =>
        source.searchListings(query),
      ),
    );
  await searchConcurrently();
  server.clock.advanceTime(HOUR_MS);
  await searchConcurrently();
  expect(ebay.tokenRequestCount).toBe(1);
  server.clock.advanceTime(HOUR_MS);
  await searchConcurrently();
  expect(ebay.tokenRequestCount).toBe(2);
  server.clock.advanceTime(HOUR_MS);
  ebay.validTokens.clear();
  expect((await searchConcurrently()).flat()).toHaveLength(10);
  expect(ebay.tokenRequestCount).toBe(3);
});

test('reports refused keys without their value', async () => {
  const {source} = await startMarket({clientSecret: 'wrong-secret'});
  await expect(source.searchListings(QUERY)).rejects.toThrow(
    /^eBay token request failed: status=401$/,
  );
});

test('repeats a search once after a 5xx, and does not cache a failure', async () => {
  const {ebay, source} = await startMarket();
  ebay.outcomes.push(
    buildErrorOutcome(500, 12000),
    {status: 502, body: '<html>'},
    buildErrorOutcome(500, 12000),
  );
  await expect(source.searchListings(QUERY)).rejects.toThrow('status=502');
  expect(await source.searchListings(QUERY)).toHaveLength(5);
  expect(ebay.searches).toHaveLength(4);
});

test('continues with the next keywords when eBay refuses the first', async () => {
  const {ebay, source} = await startMarket();
  ebay.outcomes.push(buildErrorOutcome(400, 12023));
  expect(await source.searchListings(QUERY)).toHaveLength(5);
});

test('makes no call after a 429 until its Retry-After has passed', async () => {
  const {ebay, source} = await startMarket();
  ebay.outcomes.push({
    ...buildErrorOutcome(429, 2001),
    headers: {'retry-after': '60'},
  });
  await expect(source.searchListings(QUERY)).rejects.toThrow(
    'status=429, errorIds=[2001]',
  );
  await expect(source.searchListings(QUERY)).rejects.toThrow('Retry-After');
  expect(ebay.searches).toHaveLength(1);
  server.clock.advanceTime(MINUTE_MS);
  expect(await source.searchListings(QUERY)).toHaveLength(5);
});

test('times out when eBay does not answer', async () => {
  const {ebay, source} = await startMarket({requestTimeoutMs: 100});
  ebay.outcomes.push(() => new Promise(() => {}));
  await expect(source.searchListings(QUERY)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

test("answers eBay's account deletion challenge and acknowledges its notifications", async () => {
  const client = new TestClient(server.url);
  expect(
    (
      await client.sendRequest(
        'GET',
        '/ebay/account-deletions?challenge_code=123',
      )
    ).body,
  ).toEqual({
    challengeResponse: createHash('sha256')
      .update(
        `123${VERIFICATION_TOKEN}https://api.example.com/ebay/account-deletions`,
      )
      .digest('hex'),
  });
  const notification = {metadata: {topic: 'MARKETPLACE_ACCOUNT_DELETION'}};
  expect(
    (await client.sendRequest('POST', '/ebay/account-deletions', notification))
      .status,
  ).toBe(204);
});
