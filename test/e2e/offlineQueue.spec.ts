import {MESSAGES} from '@mintgauge/core';
import type {Page} from '@playwright/test';
import type {TestServer} from '../support/startTestServer';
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
  waitForResult,
  openCapture,
  takePhoto,
  pickSample,
  acceptCrop,
} from './support';
import {blockApi, getDialogButton} from './support/collectionActions';

test.beforeEach(async ({page, expectedConsoleErrors}) => {
  expectedConsoleErrors.push(/net::ERR_(INTERNET_DISCONNECTED|FAILED)/);
  await startAnonymously(page);
});

async function expectOneGradedCard(page: Page, {pool}: TestServer) {
  await waitForResult(page);
  await expect(getVisibleText(page, MESSAGES.offline)).toBeHidden();
  await goBack(page);
  await expect(getVisibleText(page, '1 of 2 left')).toBeVisible();
  await expect(getButton(page, /Michael Jordan/)).toHaveCount(1);
  expect((await pool.query('SELECT FROM cards')).rowCount).toBe(1);
}

test('check 8: offline queue', async ({page, context, camera, server}) => {
  await context.setOffline(true);
  await openCapture(page, 'grade');
  for (const side of ['front', 'back'] as const) {
    await takePhoto(page, camera, `baseball-${side}`);
    await acceptCrop(page, side);
  }
  await expect(getHeading(page, 'Queued')).toBeVisible();
  await expect(getVisibleText(page, MESSAGES.offline)).toBeVisible();
  await saveScreenshots(page, 'queue-offline');

  await context.setOffline(false);

  await expectOneGradedCard(page, server);
});

test('check 8 with a reload while the API is blocked', async ({
  page,
  server,
}) => {
  const unblockApi = await blockApi(page);
  await submitSampleCard(page, 'grade');
  await expect(getHeading(page, 'Queued')).toBeVisible();

  await page.reload();
  await expect(getHeading(page, 'Queued')).toBeVisible();
  await expect(getVisibleText(page, MESSAGES.offline)).toBeVisible();
  await unblockApi();

  await expectOneGradedCard(page, server);
});

test('check 8 with a dropped /analyze reply', async ({page, server}) => {
  let requestCount = 0;
  await page.route('/analyze', async route => {
    const response = await route.fetch();
    requestCount += 1;
    await (requestCount === 1 ? route.abort() : route.fulfill({response}));
  });

  await submitSampleCard(page, 'grade');

  await expectOneGradedCard(page, server);
  expect(requestCount).toBe(2);
});

test('a job that nobody waits for appears, priced, under Recent scans', async ({
  page,
}) => {
  const unblockApi = await blockApi(page);
  await submitSampleCard(page, 'identify');
  await expect(getHeading(page, 'Queued')).toBeVisible();
  await getButton(page, 'Continue in the background').click();
  await expect(getButton(page, /Queued/)).toBeVisible();

  await unblockApi();

  await expect(getButton(page, /Michael Jordan.*\$145\.00/)).toBeVisible();
  await expect(getHeading(page, 'Recent scans')).toBeVisible();
});

test('a queued grade that finds no credit offers an upgrade or Identify', async ({
  page,
  server,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/status of 402/);
  const unblockApi = await blockApi(page);
  await submitSampleCard(page, 'grade');
  await server.pool.query('UPDATE entitlements SET grades_used = 2');
  await unblockApi();

  await expect(getButton(page, 'Upgrade')).toBeVisible();
  await saveScreenshots(page, 'queue-no-credit');
  await getButton(page, 'Identify & price instead').click();

  await waitForResult(page);
});

test('a regrade that finishes in the background is listed until its Result is opened', async ({
  page,
}) => {
  await submitSampleCard(page, 'grade');
  await getButton(page, 'Save to collection').click();
  await getDialogButton(page, 'Save').click();
  await getButton(page, /^Regrade/).click();
  const unblockApi = await blockApi(page);
  await pickSample(page, 'Mateo Calloway, both sides');
  await acceptCrop(page, 'front');
  await acceptCrop(page, 'back');
  await getButton(page, 'Continue in the background').click();
  await goBack(page);
  await unblockApi();

  await getButton(page, /Michael Jordan.*New result/).click();
  await waitForResult(page);
  await getButton(page, 'Done').click();

  await expect(getHeading(page, 'Reports (2)')).toBeVisible();
  await goBack(page);
  await expect(getHeading(page, 'Ready to scan')).toBeVisible();
});
