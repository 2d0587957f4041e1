import {computeSeriesChange} from '@mintgauge/core';
import {expect, test} from 'vitest';
import {createPricedReplica} from '../../../test/app/createPricedReplica';
import {CollectionRepository} from '../replica/CollectionRepository';
import {loadPortfolio} from './loadPortfolio';

const NOW = new Date(2027, 2, 20, 12);
const CARD_COUNT = 1200;
const WEEKLY_RISE_CENTS = (CARD_COUNT * (CARD_COUNT + 1)) / 2;

test("covers every page of cards and ends on the collection's total", async () => {
  const database = await createPricedReplica(CARD_COUNT, 10, NOW);
  const {trends, purchases} = await loadPortfolio(database, NOW);
  const {totalValue} = await new CollectionRepository(database).getTotals({});
  expect(trends[30].points).toHaveLength(31);
  expect(trends[30].points.at(-1).valueCents).toBe(100 * totalValue);
  expect(computeSeriesChange(trends[30].points).amountCents).toBe(
    5 * WEEKLY_RISE_CENTS,
  );
  expect(computeSeriesChange(trends[7].points).amountCents).toBe(
    WEEKLY_RISE_CENTS,
  );
  expect(trends[7].gainers.map(({change}) => change.amountCents)).toEqual([
    1200, 1199, 1198, 1197, 1196,
  ]);
  expect(purchases).toMatchObject({
    cardCount: CARD_COUNT,
    costCents: WEEKLY_RISE_CENTS,
    gain: {fraction: 9},
  });
});

test('leaves out unsaved cards, and counts a value whose snapshot has not arrived', async () => {
  const database = await createPricedReplica(2, 1, NOW);
  await database.executeBatch([
    {sql: 'UPDATE cards SET saved_at_ms = NULL WHERE value_cents = 1'},
    {sql: 'DELETE FROM price_snapshots'},
  ]);
  expect((await loadPortfolio(database, NOW)).trends[7].points).toMatchObject([
    {valueCents: 2},
  ]);
});

test('stops between pages once aborted', async () => {
  const controller = new AbortController();
  const portfolio = loadPortfolio(
    await createPricedReplica(CARD_COUNT, 1, NOW),
    NOW,
    controller.signal,
  );
  controller.abort();
  await expect(portfolio).rejects.toThrow('holdingCount=250');
});
