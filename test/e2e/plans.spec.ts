import {DAY_MS} from '@mintgauge/core';
import type {Page} from '@playwright/test';
import {formatDate} from '../../src/utils/formatters';
import {
  expect,
  getButton,
  getHeading,
  getVisibleText,
  goBack,
  openCapture,
  saveScreenshots,
  submitSampleCard,
  test,
  waitForResult,
} from './support';
import {openAccountTab, startWithUsedGrades} from './support/accountActions';

async function completePurchase(page: Page, buttonName: string) {
  await getButton(page, buttonName).click();
  await getButton(page, 'Complete purchase').click();
}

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
  await saveScreenshots(page, 'paywall');

  await goBack(page);
  await submitSampleCard(page, 'identify');
  await waitForResult(page);
});

test('check 3: basic quota after upgrade', async ({page, server}) => {
  server.clock.advanceTime(-10 * DAY_MS);
  await startWithUsedGrades(page, server, 1);
  server.clock.advanceTime(10 * DAY_MS);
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
  await saveScreenshots(page, 'account-basic');
});

test('check 4: period reset', async ({page, server}) => {
  await startWithUsedGrades(page, server, 2);
  server.clock.advanceTime(31 * DAY_MS);
  await page.reload();

  await expect(getVisibleText(page, '2 of 2 left')).toBeVisible();
  await openAccountTab(page);
  await expect(getVisibleText(page, '0 used')).toBeVisible();
});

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
  await saveScreenshots(page, 'sandbox-sheet');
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
  await saveScreenshots(page, 'paywall-retry');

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
  server.clock.advanceTime(DAY_MS);
  await page.getByRole('radio', {name: /^Basic/}).click();
  await completePurchase(page, 'Switch to Basic');
  await expect(
    page.getByRole('status').filter({hasText: 'Your plan changes to Basic on'}),
  ).toBeVisible();

  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  const automaticCheck = page.waitForResponse('/entitlements/verify');
  await getButton(page, 'Start without an account').click();
  expect(await (await automaticCheck).json()).toMatchObject({plan: 'free'});
  await openAccountTab(page);
  await getButton(page, 'Restore purchases').click();
  await expect(page.getByRole('group', {name: 'Grade credits'})).toContainText(
    '124 of 125 left',
  );
});
