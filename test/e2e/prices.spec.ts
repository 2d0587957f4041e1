import {DAY_MS} from '@mintgauge/core';
import type {Locator, Page} from '@playwright/test';
import {buildListings} from '../support/factories';
import {TestClient} from '../support/TestClient';
import {
  expect,
  getButton,
  getHeading,
  getVisibleText,
  goBack,
  saveScreenshots,
  startAnonymously,
  submitSampleCard,
  test,
} from './support';

/** Returns three listings whose median is `dollars`. */
function buildMarket(dollars: number) {
  return buildListings([90, 100, 110].map(percentage => dollars * percentage));
}

function getChart(page: Page, title: string) {
  return page.getByRole('img', {name: title});
}

async function saveSectionScreenshots(locator: Locator, name: string) {
  await locator.evaluate(element => element.scrollIntoView());
  await saveScreenshots(locator.page(), name);
}

async function saveAmount(page: Page, label: string, text: string) {
  await getButton(page, new RegExp(`^${label}`)).click();
  await page.getByRole('dialog').getByRole('textbox').fill(text);
  await getButton(page, 'Save').click();
}

/** Presses the middle of a chart and moves to its left end, without releasing. */
async function dragToFirstPoint(chart: Locator) {
  await chart.hover();
  const {mouse} = chart.page();
  const box = (await chart.boundingBox())!;
  await mouse.down();
  await mouse.move(box.x + 2, box.y + box.height / 2, {steps: 5});
}

test('check 9: save and refresh price', async ({page, server}) => {
  server.clock.advanceTime(-2 * DAY_MS);
  await startAnonymously(page);
  await submitSampleCard(page, 'identify');
  await expect(getVisibleText(page, '12 listings')).toBeVisible();
  await getButton(page, 'Save to collection').click();
  await page.getByRole('radio', {name: 'New folder'}).click();
  await page.getByRole('textbox', {name: 'Folder name'}).fill('Rookies');
  await getButton(page, 'Save').click();
  await expect(getHeading(page, 'Card Detail')).toBeVisible();

  const chart = getChart(page, 'Value over time');
  server.marketSource.enqueueOutcomes(buildMarket(150), buildMarket(180));
  await getButton(page, 'Refresh price').click();
  await expect(chart).toHaveAccessibleName(/1 point: \$150\.00/);
  await saveSectionScreenshots(
    getHeading(page, 'Michael Jordan'),
    'value-one-point',
  );

  await goBack(page);
  await page.getByRole('tab', {name: 'Collection'}).click();
  await getButton(page, 'Folders').click();
  await page.getByRole('radio', {name: 'Rookies'}).click();
  await expect(getButton(page, 'Rookies')).toBeVisible();
  await expect(getButton(page, /Michael Jordan/)).toContainText('$150.00');
  await getButton(page, /Michael Jordan/).click();

  server.clock.advanceTime(2 * DAY_MS);
  await getButton(page, 'Refresh price').click();
  await expect(chart).toHaveAccessibleName(
    /2 points: from \$150\.00 .* to \$180\.00/,
  );
  await expect(chart.getByTestId('chart-point')).toHaveCount(2);

  await dragToFirstPoint(chart);
  await expect(getVisibleText(page, /^\$150\.00$/)).toBeVisible();
  await page.mouse.up();
  await expect(getVisibleText(page, '+$30.00 (20.0%)')).toBeVisible();
});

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
  await saveScreenshots(page, 'price-unavailable');
  await getButton(page, 'Refresh price').click();

  const value = getVisibleText(page, 'Estimated value').locator('..');
  await expect(value).toContainText('$25.00');
  await getButton(page, /^Exclude .*listing 4/).click();
  await expect(value).toContainText('$20.00');
  await saveSectionScreenshots(
    getHeading(page, 'Comparables'),
    'price-excluded',
  );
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
  await saveSectionScreenshots(
    getHeading(page, 'Worth grading?'),
    'worth-grading',
  );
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
  await page.getByRole('tab', {name: 'Collection'}).click();
  await expect(getVisibleText(page, '+$80.00 (6.3%)')).toBeVisible();
  await expect(getChart(page, 'Collection value')).toHaveAccessibleName(
    /from \$1,280\.00 .* to \$1,360\.00/,
  );
  await saveScreenshots(page, 'collection-chart');

  await getButton(page, 'Top movers').click();
  await expect(
    getButton(page, 'Anders Thornby, −$20.00 (25.0%)'),
  ).toBeVisible();
  await expect(getButton(page, /New Arrival/)).toHaveCount(0);
  await saveScreenshots(page, 'portfolio');
  await getButton(page, 'Mateo Calloway, +$100.00 (50.0%)').click();
  await saveAmount(page, 'Purchase price', 'abc');
  await expect(
    getVisibleText(page, 'Enter an amount such as 12.50.'),
  ).toBeVisible();
  await page.getByRole('textbox', {name: 'Paid for one copy'}).fill('200');
  await page.keyboard.press('Enter');
  await expect(getVisibleText(page, '−$100.00 (25.0%)')).toBeVisible();
  await saveSectionScreenshots(
    getHeading(page, 'Value over time'),
    'value-history',
  );
  await getButton(page, 'List daily values').click();
  await expect(page.getByRole('dialog')).toContainText('$114.00');
  await saveScreenshots(page, 'value-list');
  await getButton(page, 'Close').click();

  await goBack(page);
  await expect(getVisibleText(page, '$400.00')).toBeVisible();
  await page.getByRole('radio', {name: '7 days'}).click();
  await expect(getChart(page, 'Collection value')).toHaveAccessibleName(
    /8 points/,
  );
  await expect(getButton(page, /Anders Thornby/)).toHaveCount(0);
  await page.setViewportSize({width: 320, height: 844});
  await saveScreenshots(page, 'portfolio-narrow');
});
