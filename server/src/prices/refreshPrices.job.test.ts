import {DAY_MS} from '@mintgauge/core';
import {range} from 'es-toolkit';
import {afterAll, beforeEach, expect, test} from 'vitest';
import {DEFAULT_LISTINGS} from '../../../test/fakes/FakeMarketSource';
import {connectEbayMock} from '../../../test/mocks/connectEbayMock';
import {countUserRows} from '../../../test/support/databaseAssertions';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser} from '../../../test/support/TestClient';
import {insertCardRow} from '../cards/cards.repository';
import {enqueueJob} from '../jobs/Job';
import {refreshPricesJob} from './refreshPrices.job';

const server = await startTestServer();
const {marketSource, pool, clock} = server;
let user;
beforeEach(async () => {
  marketSource.resetState();
  server.dependencies.marketSource = marketSource;
  await pool.query('DELETE FROM cards');
  user = await createTestUser(server);
});
afterAll(() => server.close());

function insertCard(name, {ageDays = null, ...columns} = {}) {
  const now = clock.getNow();
  const checkedAt = ageDays && new Date(now.getTime() - ageDays * DAY_MS);
  return insertCardRow(
    pool,
    {
      user_id: user.userId,
      category: 'hockey',
      subject_name: name,
      set_name: 'Topps',
      saved_at: now,
      price_checked_at: checkedAt,
      ...columns,
    },
    now,
  );
}

async function runRefresh() {
  await enqueueJob(pool, refreshPricesJob, {});
  await server.runPendingJobs();
}

const listSearchedNames = () =>
  marketSource.queries.map(query => query.subjectName);
const countSnapshots = () =>
  countUserRows(server, 'price_snapshots', user.userId);

test('prices saved cards that are over 7 days old or were never priced, most valuable first, once', async () => {
  await insertCard('common', {ageDays: 30, estimated_value_cents: 99});
  await insertCard('imported');
  await insertCard('single', {ageDays: 8, estimated_value_cents: 5000});
  await insertCard('playset', {
    ageDays: 8,
    estimated_value_cents: 2000,
    quantity: 4,
  });
  await insertCard('recent', {ageDays: 7, estimated_value_cents: 90000});
  await insertCard('unsaved', {saved_at: null});
  marketSource.enqueueOutcomes([]);
  await runRefresh();
  await runRefresh();
  expect(listSearchedNames()).toEqual([
    'playset',
    'single',
    'imported',
    'common',
  ]);
  expect(await countSnapshots()).toBe(3);
});

test("continues past one batch and past the owner's hourly limit", async () => {
  await Promise.all(range(65).map(index => insertCard(`Player ${index}`)));
  await runRefresh();
  expect(await countSnapshots()).toBe(65);
});

test('skips a card that is deleted meanwhile, and stops when the market fails', async () => {
  const {id} = await insertCard('deleted', {quantity: 3});
  await insertCard('failing', {quantity: 2});
  await insertCard('postponed');
  marketSource.enqueueOutcomes(async () => {
    await user.sendRequest('DELETE', `/cards/${id}`);
    return DEFAULT_LISTINGS;
  }, new Error('timeout'));
  await runRefresh();
  expect(listSearchedNames()).toEqual(['deleted', 'failing']);
});

test('uses half of the call budget and leaves the rest to users', async () => {
  const {ebay} = await connectEbayMock(server, {dailyCallBudget: 7});
  const cards = await Promise.all(
    range(8).map(index =>
      insertCard(`Player ${index}`, {quantity: 10 - index}),
    ),
  );
  await runRefresh();
  await runRefresh();
  expect(ebay.searches.map(search => search.q)).toEqual([
    'player 0 topps',
    'player 1 topps',
    'player 2 topps',
  ]);
  const statuses = [];
  for (const card of cards.slice(3)) {
    statuses.push(
      (await user.sendRequest('POST', `/cards/${card.id}/price`)).body.status,
    );
  }
  expect(statuses).toEqual([
    ...Array(4).fill('insufficient_data'),
    'unavailable',
  ]);
});
