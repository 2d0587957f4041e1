import {DAY_MS} from '@mintgauge/core';
import type {Page} from '@playwright/test';
import {buildListings} from '../support/factories';
import {TestClient} from '../support/TestClient';
import {
  buildMarket,
  expect,
  getButton,
  getChart,
  getVisibleText,
  goBack,
  openCollection,
  startAnonymously,
  submitSampleCard,
  test,
} from './support';

async function saveAmount(page: Page, label: string, text: string) {
  await getButton(page, new RegExp(`^${label}`)).click();
  await page.getByRole('dialog').getByRole('textbox').fill(text);
  await getButton(page, 'Save').click();
}

test('a failed price is retried, and the value follows an exclusion and its undoing', async ({
  page,
  server,
}) => {
  const listings = buildListings([1000, 2000, 3000, 90000]).map(listing => ({
    ...listing,
    id: `v1|${listing.id}|0`,
  }));
  server.marketSource.enqueueOutcomes(new Error('timeout'), listings);
  await startAnonymously(page);
  await submitSampleCard(page, 'identify');
  await expect(
    getVisibleText(page, "We couldn't get listings from eBay"),
  ).toBeVisible();
  await getButton(page, 'Refresh price').click();

  const value = getVisibleText(page, 'Estimated value').locator('..');
  await expect(value).toContainText('$25.00');
  await getButton(page, /^Exclude .*listing 4/).click();
  await expect(value).toContainText('$20.00');
  await getButton(page, /^Exclude .*listing 1/).click();
  await expect(value).toContainText('Not enough market data');
  await getButton(page, /^Restore .*listing 4/).click();
  await expect(value).toContainText('$30.00');
});

test('"Worth grading?" follows the fees and concludes nothing without prices', async ({
  page,
  server,
}) => {
  server.marketSource.enqueueOutcomes(
    ...[100, 120, 200, 450, 2000].map(buildMarket),
  );
  await startAnonymously(page);
  await submitSampleCard(page, 'grade');
  await expect(getVisibleText(page, '3 listings')).toBeVisible();
  expect(server.marketSource.queries).toHaveLength(1);

  await getButton(page, 'Compare PSA prices').click();
  for (const text of [
    'It needs PSA 8 to break even',
    '−$62.63',
    '+$6.77',
    '+$223.64',
    'PSA 7–9 is an estimate',
  ]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
  await saveAmount(page, 'Grading fee', '150');
  await expect(
    getVisibleText(page, 'It needs PSA 9 to break even'),
  ).toBeVisible();

  await getButton(page, /^Exclude .*listing 1/).click();
  await expect(
    getVisibleText(page, "we can't say whether grading pays"),
  ).toBeVisible();
  await expect(getVisibleText(page, 'break even')).toHaveCount(0);
});

test('the portfolio shows price moves and purchase gains, but not added cards', async ({
  page,
  server,
}) => {
  server.clock.advanceTime(-28 * DAY_MS);
  const {token} = await startAnonymously(page);
  const client = new TestClient(server.url, token);
  async function saveCard(patch: object) {
    const {card} = await client.scanCard();
    await client.sendRequest('PATCH', `/cards/${card.id}`, {
      ...patch,
      savedAt: card.createdAt,
    });
    return card.id;
  }
  async function setPrice(cardId: string, dollars: number) {
    server.marketSource.enqueueOutcomes(buildMarket(dollars));
    await client.sendRequest('POST', `/cards/${cardId}/price`);
  }
  const risingId = await saveCard({subjectName: 'Mateo Calloway', quantity: 2});
  const fallingId = await saveCard({subjectName: 'Anders Thornby'});
  for (const [weekIndex, dollars] of [100, 122, 114, 135, 150].entries()) {
    server.clock.advanceTime(weekIndex === 0 ? 0 : 7 * DAY_MS);
    await setPrice(risingId, dollars);
    await setPrice(fallingId, weekIndex < 2 ? 80 : 60);
  }
  await setPrice(await saveCard({subjectName: 'New Arrival'}), 1000);

  await page.reload();
  await openCollection(page);
  await expect(getVisibleText(page, '+$80.00 (6.3%)')).toBeVisible();
  await expect(getChart(page, 'Collection value')).toHaveAccessibleName(
    /from \$1,280\.00 .* to \$1,360\.00/,
  );

  await getButton(page, 'Top movers').click();
  await expect(
    getButton(page, 'Anders Thornby, −$20.00 (25.0%)'),
  ).toBeVisible();
  await expect(getButton(page, /New Arrival/)).toHaveCount(0);
  await getButton(page, 'Mateo Calloway, +$100.00 (50.0%)').click();
  await saveAmount(page, 'Purchase price', 'abc');
  await expect(
    getVisibleText(page, 'Enter an amount such as 12.50.'),
  ).toBeVisible();
  await page.getByRole('textbox', {name: 'Paid for one copy'}).fill('200');
  await page.keyboard.press('Enter');
  await expect(getVisibleText(page, '−$100.00 (25.0%)')).toBeVisible();
  await getButton(page, 'List daily values').click();
  await expect(page.getByRole('dialog')).toContainText('$114.00');
  await getButton(page, 'Close').click();

  await goBack(page);
  await expect(getVisibleText(page, '$400.00')).toBeVisible();
  await page.getByRole('radio', {name: '7 days'}).click();
  await expect(getChart(page, 'Collection value')).toHaveAccessibleName(
    /8 points/,
  );
  await expect(getButton(page, /Anders Thornby/)).toHaveCount(0);
  await page.setViewportSize({width: 320, height: 844});
});
