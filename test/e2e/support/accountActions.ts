import {expect, type Page} from '@playwright/test';
import {TestClient} from '../../support/TestClient';
import {startAnonymously} from './appActions';
import {getButton, getHeading, getVisibleText} from './locators';

/** Opens the app as a new anonymous user who has graded `gradeCount` cards. Returns that user's API client. */
export async function startWithUsedGrades(
  page: Page,
  server: {url: string},
  gradeCount: number,
) {
  const {token, user} = await startAnonymously(page);
  const client = new TestClient(server.url, token, user.id);
  await Promise.all(
    Array.from({length: gradeCount}, () => client.scanCard('grade')),
  );
  await page.reload();
  await expect(
    getVisibleText(page, `${2 - gradeCount} of 2 left`),
  ).toBeVisible();
  return client;
}

export async function openAccountTab(page: Page) {
  await page.getByRole('tab', {name: 'Account'}).click();
  await expect(getHeading(page, 'Account')).toBeVisible();
}

export async function completePurchase(page: Page, buttonName: string) {
  await getButton(page, buttonName).click();
  await getButton(page, 'Complete purchase').click();
}
