import {MESSAGES} from '@mintgauge/core';
import {
  blockApi,
  expect,
  expectOneGradedCard,
  getButton,
  getDialogButton,
  getHeading,
  getVisibleText,
  goBack,
  pickSamplePair,
  startAnonymously,
  submitSampleCard,
  test,
  waitForResult,
} from './support';

test.beforeEach(async ({page, expectedConsoleErrors}) => {
  expectedConsoleErrors.push(/net::ERR_(INTERNET_DISCONNECTED|FAILED)/);
  await startAnonymously(page);
});

test('a queued job survives a reload while the API is blocked', async ({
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

test('a dropped /analyze reply is replayed without a second card or credit', async ({
  page,
  server,
}) => {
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
  await pickSamplePair(page, 'Mateo Calloway');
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
