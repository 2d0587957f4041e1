import {MINUTE_MS} from '@mintgauge/core';
import {
  completePurchase,
  expect,
  getButton,
  getDialogButton,
  getVisibleText,
  goBack,
  openAccountTab,
  openCapture,
  startWithUsedGrades,
  test,
} from './support';

test('a refused payment and a failed confirmation leave the plan unchanged, and a retry needs no second payment', async ({
  page,
  server,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/status of 502.*\/entitlements\/verify$/);
  const user = await startWithUsedGrades(page, server, 2);
  await openCapture(page, 'grade');
  await getButton(page, 'Restore').click();
  await expect(
    getVisibleText(page, 'no active Mintgauge subscription'),
  ).toBeVisible();
  await getButton(page, 'Upgrade to Basic').click();
  await getButton(page, 'Refuse payment').click();
  await expect(page.getByRole('alert')).toContainText("you weren't charged");

  await page.route('/entitlements/verify', route =>
    route.fulfill({
      status: 502,
      json: {error: {code: 'store_unavailable', message: 'No store'}},
    }),
  );
  await goBack(page);
  await openAccountTab(page);
  await getButton(page, 'Upgrade').click();
  await completePurchase(page, 'Upgrade to Basic');
  await expect(
    getVisibleText(page, "couldn't confirm your purchase yet"),
  ).toBeVisible();
  expect((await user.sendRequest('GET', '/entitlements')).body.plan).toBe(
    'free',
  );

  await page.unroute('/entitlements/verify');
  await getButton(page, 'Try again').click();
  await expect(page.getByRole('group', {name: 'Grade credits'})).toContainText(
    '23 of 25 left',
  );
});

test('a downgrade is shown as pending, and a new account gets the plan only through Restore', async ({
  page,
  server,
}) => {
  await startWithUsedGrades(page, server, 1);
  await openAccountTab(page);
  await getButton(page, 'Upgrade').click();
  await page.getByRole('radio', {name: /^Pro/}).click();
  await completePurchase(page, 'Upgrade to Pro');
  await getButton(page, 'Change plan').click();
  server.clock.advanceTime(MINUTE_MS);
  await page.getByRole('radio', {name: /^Basic/}).click();
  await completePurchase(page, 'Switch to Basic');
  await expect(
    page.getByRole('status').filter({hasText: 'Your plan changes to Basic on'}),
  ).toBeVisible();

  await getButton(page, 'Sign out').click();
  await getDialogButton(page, 'Sign out').click();
  const automaticCheck = page.waitForResponse('/entitlements/verify');
  await getButton(page, 'Start without an account').click();
  expect(await (await automaticCheck).json()).toMatchObject({plan: 'free'});
  await openAccountTab(page);
  await getButton(page, 'Restore purchases').click();
  await expect(page.getByRole('group', {name: 'Grade credits'})).toContainText(
    '124 of 125 left',
  );
});
