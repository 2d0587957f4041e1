import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {DAY_MS} from '@mintgauge/core';
import type {Page} from '@playwright/test';
import {TestClient} from '../support/TestClient';
import {
  expect,
  getButton,
  getHeading,
  getVisibleText,
  saveScreenshots,
  startAnonymously,
  submitSampleCard,
  test,
  waitForResult,
} from './support';
import {openAccountTab} from './support/accountActions';
import {
  blockApi,
  getDialogButton,
  openCollection,
} from './support/collectionActions';

const TYPED_CSV = `Shoebox cards;;;;;;;;

Player;Year;Set;Card #;Qty;Paid;Bought;Grade;Value
Darius Whitlock;1986-87;Apex;57;1;$1.250,50;03/04/2024;PSA 8;4000
José Álvarez;1989;Upper Crest;001;2;12,00;05/06/2023;;15
Mateo Calloway;1992;Apex;10-Apr;1;;;;
=Renata Valcourt;2001;Pitch Kings;4/10;1;;;;
`;

/** Taps a button and returns the file that it shares. The preview's share sheet is a download. */
async function shareFile(page: Page, buttonName: RegExp) {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  const download = await downloadPromise;
  const name = download.suggestedFilename();
  if (process.env.SCREENSHOT_DIRECTORY) {
    await download.saveAs(path.join(process.env.SCREENSHOT_DIRECTORY, name));
  }
  await expect(page.getByRole('dialog')).toBeHidden();
  return {name, text: await readFile(await download.path(), 'utf8')};
}

/** The preview's renderer leaves text uncompressed, as `(text) Tj`. */
function parsePdf(content: string) {
  expect(content.slice(0, 5)).toBe('%PDF-');
  return {
    pageCount: content.match(/\/Type \/Page\b/g)?.length,
    text: [...content.matchAll(/^(?:T\* )?\((.*)\) Tj$/gm)]
      .map(match => match[1])
      .join(' '),
  };
}

async function chooseFile(
  page: Page,
  buttonName: string,
  content: string | Buffer,
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'shoebox.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

async function openImport(page: Page) {
  await openAccountTab(page);
  await getButton(page, /^Import cards From/).click();
}

test.describe('with the real analyzer', () => {
  test.use({usesRealAnalyzer: true});

  test('check 10: a report is exported as PDF from Card Detail', async ({
    page,
  }) => {
    await startAnonymously(page);
    await submitSampleCard(page, 'grade', 'Anders Thornby');
    await waitForResult(page);
    await getButton(page, 'Save to collection').click();
    await getDialogButton(page, 'Save').click();
    await expect(getHeading(page, 'Card Detail')).toBeVisible();
    await expect(getVisibleText(page, '$145.00').first()).toBeVisible();

    await getButton(page, 'Export').click();
    await saveScreenshots(page, 'export-report');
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
  await saveScreenshots(page, 'export-report-choice');
  expect((await shareFile(page, /^CSV spreadsheet/)).text).toContain(
    `"No","${report!.createdAt}"`,
  );
});

test('a typed spreadsheet is previewed, imported once and exported', async ({
  page,
}) => {
  await startAnonymously(page);
  await openImport(page);
  await saveScreenshots(page, 'import-introduction');
  await chooseFile(page, 'Choose a file', TYPED_CSV);
  await expect(getHeading(page, '3 new cards')).toBeVisible();
  await expect(getVisibleText(page, 'Line 6')).toBeVisible();
  await saveScreenshots(page, 'import-questions');

  await getButton(page, /^Other trading card/).click();
  await page.getByRole('radio', {name: 'Basketball'}).click();
  await page.getByRole('radio', {name: 'Day, then month'}).click();
  await expect(getVisibleText(page, 'Apr 3, 2024')).toBeVisible();
  await expect(getVisibleText(page, 'Paid $1,250.50')).toBeVisible();
  await getVisibleText(page, 'Not imported: Value').scrollIntoViewIfNeeded();
  await saveScreenshots(page, 'import-preview');

  await getButton(page, 'Import 3 cards').click();
  await expect(getHeading(page, '3 cards added')).toBeVisible();
  await saveScreenshots(page, 'import-result');
  await getButton(page, 'View collection').click();
  await getButton(page, /^Darius Whitlock.*Basketball/).click({delay: 1000});
  await getButton(page, 'Export selected cards').click();
  await saveScreenshots(page, 'export-selection');
  const drafts = await shareFile(page, /^eBay draft/);
  expect(drafts.text).toContain('1986 Apex Darius Whitlock #57 PSA 8');
  expect(drafts.text).not.toContain('Álvarez');

  await page.reload();
  await openAccountTab(page);
  const collection = await shareFile(page, /^Export collection/);
  await saveScreenshots(page, 'export-account');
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
  await saveScreenshots(page, 'import-error');

  await page.route(/\/imports\?/, route => route.abort(), {times: 1});
  await chooseFile(page, 'Choose another file', TYPED_CSV);
  await getButton(page, 'Try again').click();
  await expect(getHeading(page, '3 new cards')).toBeVisible();
});
