import {DAY_MS} from '@mintgauge/core';
import type {Page} from '@playwright/test';
import {TestClient} from '../support/TestClient';
import {
  blockApi,
  chooseFile,
  expect,
  getButton,
  getHeading,
  getVisibleText,
  openAccountTab,
  openCollection,
  parsePdf,
  shareFile,
  startAnonymously,
  submitSampleCard,
  test,
  TYPED_CSV,
  waitForResult,
} from './support';

async function openImport(page: Page) {
  await openAccountTab(page);
  await getButton(page, /^Import cards From/).click();
}

test('an unsaved, ungraded card is shared from Result without the server', async ({
  page,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/ERR_FAILED/);
  await startAnonymously(page);
  await submitSampleCard(page, 'identify');
  await waitForResult(page);
  await expect(getVisibleText(page, '$145.00').first()).toBeVisible();
  await expect(
    getButton(page, 'Zoom in on the card').locator('img'),
  ).toBeAttached();
  await blockApi(page);

  await getButton(page, 'Share').click();
  const {pageCount, text} = parsePdf(
    (await shareFile(page, /^PDF report/)).text,
  );
  expect(pageCount).toBe(1);
  expect(text).toContain('Michael Jordan');
  expect(text).toContain('has not graded this card');
});

test('Card Detail exports the report that the user chooses', async ({
  page,
  server,
}) => {
  const {token} = await startAnonymously(page);
  const client = new TestClient(server.url, token);
  const {card, report} = await client.scanCard('grade');
  server.clock.advanceTime(DAY_MS);
  await client.scanCard('grade', {cardId: card.id});
  await client.sendRequest('PATCH', `/cards/${card.id}`, {
    savedAt: card.createdAt,
  });
  await page.reload();
  await openCollection(page);
  await getButton(page, /^Michael Jordan/).click();

  await getButton(page, 'Export').click();
  await page.getByRole('dialog').getByRole('radio').last().click();
  expect((await shareFile(page, /^CSV spreadsheet/)).text).toContain(
    `"No","${report!.createdAt}"`,
  );
});

test('a typed spreadsheet is previewed, imported once and exported', async ({
  page,
}) => {
  await startAnonymously(page);
  await openImport(page);
  await chooseFile(page, 'Choose a file', TYPED_CSV);
  await expect(getHeading(page, '3 new cards')).toBeVisible();
  await expect(getVisibleText(page, 'Line 6')).toBeVisible();

  await getButton(page, /^Other trading card/).click();
  await page.getByRole('radio', {name: 'Basketball'}).click();
  await page.getByRole('radio', {name: 'Day, then month'}).click();
  await expect(getVisibleText(page, 'Apr 3, 2024')).toBeVisible();
  await expect(getVisibleText(page, 'Paid $1,250.50')).toBeVisible();
  await getVisibleText(page, 'Not imported: Value').scrollIntoViewIfNeeded();

  await getButton(page, 'Import 3 cards').click();
  await expect(getHeading(page, '3 cards added')).toBeVisible();
  await getButton(page, 'View collection').click();
  await getButton(page, /^Darius Whitlock.*Basketball/).click({delay: 1000});
  await getButton(page, 'Export selected cards').click();
  const drafts = await shareFile(page, /^eBay draft/);
  expect(drafts.text).toContain('1986 Apex Darius Whitlock #57 PSA 8');
  expect(drafts.text).not.toContain('Álvarez');

  await page.reload();
  await openAccountTab(page);
  const collection = await shareFile(page, /^Export collection/);
  expect(collection.text).toContain(
    '"José Álvarez","Basketball",1989,"Upper Crest",,"#001"',
  );
  expect(collection.text).toContain(`"'=Renata Valcourt"`);

  await openImport(page);
  await chooseFile(page, 'Choose a file', collection.text);
  await expect(getHeading(page, 'No new cards')).toBeVisible();
  await expect(
    getVisibleText(page, '3 cards already in your collection'),
  ).toBeVisible();
});

test('Import explains an unreadable file and recovers from a lost connection', async ({
  page,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/(status of 400|ERR_FAILED).*\/imports/);
  await startAnonymously(page);
  await openImport(page);
  await chooseFile(page, 'Choose a file', Buffer.from(TYPED_CSV, 'latin1'));
  await expect(
    getVisibleText(page, /choose Save As, then CSV UTF-8/),
  ).toBeVisible();

  await page.route(/\/imports\?/, route => route.abort(), {times: 1});
  await chooseFile(page, 'Choose another file', TYPED_CSV);
  await getButton(page, 'Try again').click();
  await expect(getHeading(page, '3 new cards')).toBeVisible();
});
