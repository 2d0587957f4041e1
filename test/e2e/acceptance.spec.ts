import {DAY_MS, MESSAGES} from '@mintgauge/core';
import type {Locator} from '@playwright/test';
import {formatDate} from '../../src/utils/formatters';
import type {TestServer} from '../support/startTestServer';
import {
  acceptCrop,
  buildMarket,
  completePurchase,
  confirmNewFolder,
  countTaps,
  expect,
  expectCardNames,
  expectOneGradedCard,
  getButton,
  getChart,
  getDialogButton,
  getHeading,
  getVisibleText,
  goBack,
  openAccountTab,
  openCapture,
  openCollection,
  openSeededCollection,
  parsePdf,
  pickSample,
  shareFile,
  startAnonymously,
  startBatch,
  startWithUsedGrades,
  submitSampleCard,
  takePhoto,
  takePhotoPair,
  test,
  waitForResult,
} from './support';

const SCORE_PATTERN = '(10|[1-9](\\.5)?)';

/** The app is closed first, because a jump of the clock would expire the image URLs that it is downloading. */
async function reopenAppAfterDays(
  page: Page,
  server: TestServer,
  dayCount: number,
) {
  await page.goto('about:blank');
  server.clock.advanceTime(dayCount * DAY_MS);
  await page.goto('/');
}

async function readGradesUsed({pool}: TestServer) {
  const {rows} = await pool.query('SELECT grades_used FROM entitlements');
  return rows[0].grades_used;
}

/** Presses the middle of a chart and moves to its left end, without releasing. */
async function dragToFirstPoint(chart: Locator) {
  await chart.hover();
  const {mouse} = chart.page();
  const box = (await chart.boundingBox())!;
  await mouse.down();
  await mouse.move(box.x + 2, box.y + box.height / 2, {steps: 5});
}

test.describe(() => {
  test.use({usesRealAnalyzer: true});

  test('check 1: new user grades a card', async ({page, camera}) => {
    await startAnonymously(page);
    const tapCount = await countTaps(page, async () => {
      await openCapture(page, 'grade');
      await takePhotoPair(page, camera, 'baseball-front', 'baseball-back');
      await waitForResult(page);
    });

    expect(tapCount).toBe(5);
    await expect(getHeading(page, 'Mateo Calloway')).toBeVisible();
    await expect(
      page.getByRole('group', {name: new RegExp(` corner: ${SCORE_PATTERN}$`)}),
    ).toHaveCount(4);
    for (const label of ['Edges', 'Surface', 'Centering']) {
      await expect(
        page.getByRole('group', {
          name: new RegExp(`^${label}: ${SCORE_PATTERN}$`),
        }),
      ).toBeVisible();
    }
    await expect(
      page.getByRole('img', {
        name: new RegExp(`^Overall grade ${SCORE_PATTERN} out of 10$`),
      }),
    ).toBeVisible();

    await goBack(page);
    await expect(getVisibleText(page, '1 of 2 left')).toBeVisible();
  });
});

test('check 2: free user out of credits', async ({page, server}) => {
  await startWithUsedGrades(page, server, 2);
  await openCapture(page, 'grade');

  await expect(getHeading(page, "You're out of grades")).toBeVisible();
  await expect(page.getByRole('radio')).toContainText([
    /Free.*Current.*2 full grades.*Standard support/,
    /Basic.*\$4\.99.*25 full grades.*Priority support/,
    /Pro.*\$14\.99.*125 full grades.*VIP support/,
  ]);
  await expect(getVisibleText(page, 'renew automatically')).toBeVisible();

  await goBack(page);
  await submitSampleCard(page, 'identify');
  await waitForResult(page);
});

test('check 3: basic quota after upgrade', async ({page, server}) => {
  server.clock.advanceTime(-10 * DAY_MS);
  await startWithUsedGrades(page, server, 1);
  await reopenAppAfterDays(page, server, 10);
  await openAccountTab(page);
  await getButton(page, 'Upgrade').click();
  await completePurchase(page, 'Upgrade to Basic');

  await expect(getHeading(page, 'Account')).toBeVisible();
  await expect(
    getVisibleText(page, /^25 full grades every 30 days/),
  ).toBeVisible();
  const refreshTime = new Date(server.clock.getNow().getTime() + 30 * DAY_MS);
  await expect(page.getByRole('group', {name: 'Grade credits'})).toHaveText(
    new RegExp(
      `24 of 25 left.*1 used.*Refreshes ${formatDate(refreshTime.toISOString())}`,
    ),
  );
});

test('check 4: period reset', async ({page, server}) => {
  await startWithUsedGrades(page, server, 2);
  await reopenAppAfterDays(page, server, 31);

  await expect(getVisibleText(page, '2 of 2 left')).toBeVisible();
  await openAccountTab(page);
  await expect(getVisibleText(page, '0 used')).toBeVisible();
});

test('check 5: failed grade keeps the credit', async ({
  page,
  server,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(
    /^Failed to load resource.*status of 502.*\/analyze$/,
  );
  const failure = new Error('Analyzer failure');
  server.analyzer.enqueueOutcomes(failure, failure);
  await startAnonymously(page);
  await submitSampleCard(page, 'grade');

  await expect(getHeading(page, 'Analyzing')).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeVisible();
  expect(server.analyzer.requests).toHaveLength(2);
  expect(await readGradesUsed(server)).toBe(0);

  await getButton(page, 'Try again').click();
  await waitForResult(page);
  await goBack(page);
  await expect(getVisibleText(page, '1 of 2 left')).toBeVisible();
});

test.describe(() => {
  test.use({usesRealAnalyzer: true});

  test('check 6: blank photo', async ({page, camera, server}) => {
    await startAnonymously(page);
    await openCapture(page, 'grade');
    await takePhotoPair(page, camera, 'empty-table', 'empty-table');

    await expect(
      getVisibleText(page, "Couldn't recognise a card"),
    ).toBeVisible();
    await goBack(page);
    await expect(getVisibleText(page, '2 of 2 left')).toBeVisible();
    expect(await readGradesUsed(server)).toBe(0);
  });
});

test('check 7: price summary', async ({page, context}) => {
  await context.route('https://listings.example/**', route =>
    route.fulfill({body: 'Listing'}),
  );
  await startAnonymously(page);
  await submitSampleCard(page, 'identify');

  await expect(getVisibleText(page, 'Median').locator('..')).toContainText(
    '$145',
  );
  await expect(getVisibleText(page, '12 listings')).toBeVisible();
  const listings = page.getByRole('link', {name: /\(listing \d+\)/});
  await expect(listings).toHaveCount(10);

  const listingPage = context.waitForEvent('page');
  await listings.filter({hasText: '(listing 3)'}).click();
  await expect(await listingPage).toHaveURL('https://listings.example/item/3');
});

test('check 8: offline queue', async ({
  page,
  context,
  camera,
  server,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(
    /^Failed to load resource: net::ERR_INTERNET_DISCONNECTED/,
  );
  await startAnonymously(page);
  await context.setOffline(true);
  await openCapture(page, 'grade');
  await takePhotoPair(page, camera, 'baseball-front', 'baseball-back');
  await expect(getHeading(page, 'Queued')).toBeVisible();
  await expect(getVisibleText(page, MESSAGES.offline)).toBeVisible();

  await context.setOffline(false);

  await expectOneGradedCard(page, server);
});

test('check 9: save and refresh price', async ({page, server}) => {
  server.clock.advanceTime(-2 * DAY_MS);
  await startAnonymously(page);
  await submitSampleCard(page, 'identify');
  await expect(getVisibleText(page, '12 listings')).toBeVisible();
  await getButton(page, 'Save to collection').click();
  await confirmNewFolder(page, 'Rookies', 'Save');
  await expect(getHeading(page, 'Card Detail')).toBeVisible();

  const chart = getChart(page, 'Value over time');
  server.marketSource.enqueueOutcomes(buildMarket(150), buildMarket(180));
  await getButton(page, 'Refresh price').click();
  await expect(chart).toHaveAccessibleName(/1 point: \$150\.00/);

  await goBack(page);
  await openCollection(page);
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

test.describe(() => {
  test.use({usesRealAnalyzer: true});

  test('check 10: export', async ({page}) => {
    await startAnonymously(page);
    await submitSampleCard(page, 'grade', 'Anders Thornby');
    await waitForResult(page);
    await getButton(page, 'Save to collection').click();
    await getDialogButton(page, 'Save').click();
    await expect(getHeading(page, 'Card Detail')).toBeVisible();
    await expect(getVisibleText(page, '$145.00').first()).toBeVisible();

    await getButton(page, 'Export').click();
    const file = await shareFile(page, /^PDF report/);
    const {pageCount, text} = parsePdf(file.text);

    expect(file.name).toMatch(/^Mintgauge-report-.*Anders-Thornby\.pdf$/);
    expect(text).toContain(`Page ${pageCount} of ${pageCount}`);
    for (const expectedText of [
      'Anders Thornby',
      'Likely PSA',
      'Front left-right',
      'Top left',
      '$145.00',
      'asking price',
      'not a professional grade',
    ]) {
      expect(text).toContain(expectedText);
    }
  });
});

test('check 11: delete a card', async ({page, server}) => {
  await openSeededCollection(page, server, 2);
  await expect(getVisibleText(page, '$148.00')).toBeVisible();

  await getButton(page, /Michael Jordan/).click();
  await getButton(page, 'Delete card').click();
  await getDialogButton(page, 'Delete').click();

  await expectCardNames(page, ['Player 2', 'Player 1']);
  await expect(getVisibleText(page, '$3.00')).toBeVisible();
  await server.runPendingJobs();
  expect(await server.listImageFiles()).toEqual([]);
});

test.describe(() => {
  test.use({permissions: []});

  test('check 12: camera permission', async ({page}) => {
    await startAnonymously(page);
    await openCapture(page, 'identify');

    await expect(getHeading(page, 'Camera access is off')).toBeVisible();
    await expect(
      getVisibleText(page, 'needs the camera to photograph your cards'),
    ).toBeVisible();
    await getButton(page, 'Open Settings').click();
    await expect(getHeading(page, 'Camera settings')).toBeVisible();
    await getButton(page, 'Close').click();

    await pickSample(page, 'Mateo Calloway, front');
    await acceptCrop(page, 'front');
    await getButton(page, 'Identify now').click();
    await waitForResult(page);
  });
});

test('a batch identification takes one tap for each card', async ({
  page,
  camera,
}) => {
  const photoNames = [
    'baseball-front',
    'hockey-front',
    'soccer-front',
  ] as const;
  await startAnonymously(page);
  await startBatch(page, 'Identify from fronts');

  const tapCount = await countTaps(page, async () => {
    for (const photoName of photoNames) {
      await takePhoto(page, camera, photoName);
    }
    await expect(getVisibleText(page, '$435.00')).toBeVisible();
  });

  expect(tapCount).toBe(photoNames.length);
});
