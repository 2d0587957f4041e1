import type {TestServer} from '../support/startTestServer';
import {
  acceptCrop,
  expect,
  getButton,
  getHeading,
  getVisibleText,
  goBack,
  openCapture,
  pickSample,
  saveScreenshots,
  startAnonymously,
  submitSampleCard,
  takePhoto,
  test,
  waitForResult,
} from './support';

const SCORE_PATTERN = '(10|[1-9](\\.5)?)';

async function readGradesUsed({pool}: TestServer) {
  const {rows} = await pool.query('SELECT grades_used FROM entitlements');
  return rows[0].grades_used;
}

test.describe('with the real analyzer', () => {
  test.use({usesRealAnalyzer: true});

  test('check 1: new user grades a card', async ({page, camera}) => {
    await startAnonymously(page);
    await openCapture(page, 'grade');
    await takePhoto(page, camera, 'baseball-front');
    await acceptCrop(page, 'front');
    await takePhoto(page, camera, 'baseball-back');
    await acceptCrop(page, 'back');

    await waitForResult(page);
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
    await saveScreenshots(page, 'result-grade');

    await goBack(page);
    await expect(getVisibleText(page, '1 of 2 left')).toBeVisible();
  });

  test('check 6: blank photo', async ({page, camera, server}) => {
    await startAnonymously(page);
    await openCapture(page, 'grade');
    for (const side of ['front', 'back'] as const) {
      await takePhoto(page, camera, 'empty-table');
      await acceptCrop(page, side);
    }

    await expect(
      getVisibleText(page, "Couldn't recognise a card"),
    ).toBeVisible();
    await goBack(page);
    await expect(getVisibleText(page, '2 of 2 left')).toBeVisible();
    expect(await readGradesUsed(server)).toBe(0);
  });
});

test('check 5: failed grade keeps the credit', async ({
  page,
  server,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/status of 502.*\/analyze$/);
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

test.describe('without the camera permission', () => {
  test.use({permissions: []});

  test('check 12: camera permission', async ({page}) => {
    await startAnonymously(page);
    await openCapture(page, 'identify');

    await expect(getHeading(page, 'Camera access is off')).toBeVisible();
    await expect(
      getVisibleText(page, 'needs the camera to photograph your cards'),
    ).toBeVisible();
    await saveScreenshots(page, 'capture-denied');
    await getButton(page, 'Open Settings').click();
    await expect(getHeading(page, 'Camera settings')).toBeVisible();
    await getButton(page, 'Close').click();

    await pickSample(page, 'Mateo Calloway, front');
    await acceptCrop(page, 'front');
    await getButton(page, 'Identify now').click();
    await waitForResult(page);
  });
});
