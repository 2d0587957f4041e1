import {
  expect,
  getHeading,
  getVisibleText,
  startAnonymously,
  submitSampleCard,
  test,
  waitForResult,
} from './support';

test('keeps scans across a reload while the API is unreachable', async ({
  page,
  expectedConsoleErrors,
}) => {
  await startAnonymously(page);
  await submitSampleCard(page, 'identify');
  await waitForResult(page);

  expectedConsoleErrors.push(/ERR_FAILED/);
  await page.route(/:\d+\/(?!assets\/)\w/, route => route.abort());
  await page.reload();
  await expect(getVisibleText(page, 'Michael Jordan')).toBeVisible();
});

test('a second tab waits with a message, and starts when the first closes', async ({
  page,
  context,
}) => {
  await startAnonymously(page);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(
    getHeading(secondPage, 'Mintgauge is open in another tab'),
  ).toBeVisible();

  await page.close();
  await expect(getVisibleText(secondPage, '2 of 2 left')).toBeVisible();
});
