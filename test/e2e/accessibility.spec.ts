import {cardIdentitySchema, DAY_MS, MESSAGES} from '@mintgauge/core';
import type {Page, Route} from '@playwright/test';
import {buildIdentification} from '../support/factories';
import {insertCards} from '../support/insertCards';
import {TestClient} from '../support/TestClient';
import {
  acceptCrop,
  blockApi,
  buildMarket,
  chooseFile,
  confirmNewFolder,
  enqueueIdentification,
  expect,
  getButton,
  getDialogButton,
  getField,
  getHeading,
  getVisibleText,
  goBack,
  openAccountTab,
  openCapture,
  openCollection,
  pickSample,
  startAnonymously,
  startBatch,
  submitSampleCard,
  takePhoto,
  test,
  TYPED_CSV,
} from './support';
import {auditScreen} from './support/auditScreen';

const LONG_IDENTITY = {
  subjectName:
    'Maximiliano Featherstonehaugh-Okonkwo & Bartholomew Vandersteen',
  setName: 'Larkspur Collegiate Treasures Dual Rookie Patch Autographs',
  variant: 'Gold Shimmer Refractor, Autograph',
};
const LONG_FOLDER_NAME = 'Rookies to send for grading this spring';
const LARGE_PRICE_DOLLARS = 123_456;

test.use({
  viewport: {width: 320, height: 568},
  serverOverrides: {
    environment: {SUPPORT_EMAIL: 'support@example.com'},
    mailer: {async sendMail() {}},
  },
});
test.describe.configure({timeout: 600_000});

/** Opens a dialog with one button, audits it, and closes it with another. */
async function auditDialog(
  page: Page,
  name: string,
  openLabel: string | RegExp,
  closeLabel = 'Cancel',
) {
  await getButton(page, openLabel).click();
  await auditScreen(name, getDialogButton(page, closeLabel));
  await getDialogButton(page, closeLabel).click();
}

/** Opens a screen with a button, audits it once `heading` shows, and goes back. */
async function auditChildScreen(
  page: Page,
  name: string,
  openLabel: string | RegExp,
  heading: string,
) {
  await getButton(page, openLabel).click();
  await auditScreen(name, getHeading(page, heading));
  await goBack(page);
}

test('sign-in, empty tabs and the crash screen', async ({
  page,
  expectedConsoleErrors,
}) => {
  await page.goto('/');
  await auditScreen('sign-in', getHeading(page, 'Know your cards'));
  await getButton(page, 'Sign in').click();
  await auditScreen('sign-in-errors', page.getByRole('alert').first());
  await getButton(page, 'Forgot password?').click();
  await getField(page, 'Account e-mail').fill('sam@example.com');
  await auditScreen('reset-request', getButton(page, 'Send code'));
  await getButton(page, 'Send code').click();
  await auditScreen('reset-password', getHeading(page, 'Check your e-mail'));

  await startAnonymously(page);
  await auditScreen('scan-empty', getHeading(page, 'Ready to scan'));
  await openCollection(page);
  await auditScreen('collection-empty', getButton(page, 'Scan a card'));

  expectedConsoleErrors.push(/Injected render failure/);
  await page.evaluate(() => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        throw new Error('Injected render failure');
      },
    });
  });
  await page.getByRole('tab', {name: 'Account'}).click();
  await auditScreen('crash', getButton(page, 'Try again'));
});

test('account', async ({page}) => {
  await startAnonymously(page);
  await openAccountTab(page);
  await auditScreen('account', getButton(page, 'Upgrade'));
  await auditChildScreen(page, 'paywall', 'Upgrade', 'Choose your plan');
  await auditDialog(page, 'link-email', /^Link an e-mail/);
  await auditChildScreen(page, 'account-sign-in', /^Sign in to/, 'Sign in');
  await auditDialog(page, 'sign-out', 'Sign out');
  await auditDialog(page, 'clear-cache', /^Clear image cache/);
  await auditChildScreen(page, 'privacy', 'Privacy', 'Your photos');

  await getButton(page, /^Contact support/).click();
  await getField(page, 'Subject').fill('Wrong year');
  await getField(page, 'Message').fill('My card is from 1987.');
  await auditScreen('support', getButton(page, 'Send message'));
  await auditDialog(page, 'unsaved-changes', 'Back', 'Keep editing');
  await getButton(page, 'Send message').click();
  await auditScreen('support-sent', getHeading(page, 'Message sent'));
  await getButton(page, 'Done').click();

  await getButton(page, 'Delete account').click();
  await auditScreen('delete-account', getHeading(page, 'What is deleted'));
  await auditDialog(page, 'delete-account-question', 'Delete my account');
});

test('a grade, from Capture to Card Detail', async ({page, camera, server}) => {
  await enqueueIdentification(server, 'baseball', LONG_IDENTITY);
  server.marketSource.enqueueOutcomes(
    ...[1, 1, 2, 4, 8].map(factor => buildMarket(factor * LARGE_PRICE_DOLLARS)),
  );
  await startAnonymously(page);
  await openCapture(page, 'grade');
  await auditScreen(
    'capture-front',
    getVisibleText(page, 'fit it to the guide'),
  );
  await takePhoto(page, camera, 'baseball-front');
  await auditScreen('capture-crop', getButton(page, 'Use photo'));
  await acceptCrop(page, 'front');
  await auditScreen('capture-back', getHeading(page, 'Back of card'));
  await auditDialog(page, 'capture-discard', 'Close camera', 'Keep scanning');
  await getButton(page, 'Library').click();
  await auditScreen('capture-library', getButton(page, 'Mateo Calloway, back'));
  await getButton(page, 'Mateo Calloway, back').click();
  const heldRoutes: Route[] = [];
  await page.route('/analyze', route => heldRoutes.push(route));
  await acceptCrop(page, 'back');
  await auditScreen('analyzing', getHeading(page, 'Grading your card'));
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await heldRoutes.at(-1)!.continue();

  await auditScreen('result', getVisibleText(page, '3 listings'));
  await auditDialog(page, 'share', 'Share', 'Close');
  await auditDialog(page, 'result-discard', 'Discard');
  await auditChildScreen(
    page,
    'edit-identification',
    'Edit identification',
    'Card',
  );
  await auditChildScreen(
    page,
    'viewer',
    'Zoom in on the front with its defects',
    'Front of card',
  );
  await getButton(page, 'Compare PSA prices').click();
  await getButton(page, /^Selling fee/).scrollIntoViewIfNeeded();
  await auditScreen('worth-grading', getButton(page, /^Selling fee/));
  await getButton(page, 'Adjust the lines').click();
  await getButton(page, 'Move line left').click();
  await auditScreen('adjust-centering', getButton(page, /^Save new report/));
  await getButton(page, /^Save new report/).click();
  await getButton(page, 'Save to collection').click();
  await page.getByRole('radio', {name: 'New folder'}).click();
  await auditScreen('save', getField(page, 'Folder name'));
  await confirmNewFolder(page, LONG_FOLDER_NAME, 'Save');

  await auditScreen('card-detail', getHeading(page, 'Reports (2)'));
  await auditDialog(page, 'export', 'Export', 'Close');
  await auditDialog(page, 'notes', /^Notes/);
  await auditDialog(page, 'delete-card', 'Delete card');
  await goBack(page);
  await openCollection(page);
  await auditScreen(
    'collection-adjusted',
    getButton(page, /Adjusted by owner/),
  );
  await getButton(page, 'Show as a grid').click();
  await auditScreen('grid-adjusted', getButton(page, /Adjusted by owner/));
});

test('incomplete and interrupted scans', async ({
  page,
  context,
  server,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/^Failed to load resource.*(502|429|ERR_FAILED)/);
  await context.clearPermissions();
  await enqueueIdentification(server, 'hockey', {
    confidence: 0.4,
    year: null,
    setName: null,
    manufacturer: null,
    cardNumber: null,
    candidates: [{}, LONG_IDENTITY].map(fields =>
      cardIdentitySchema.parse(buildIdentification(fields)),
    ),
  });
  server.marketSource.enqueueOutcomes([]);
  const failure = new Error('Analyzer failure');
  server.analyzer.enqueueOutcomes({status: 'no_card'}, failure, failure);
  await startAnonymously(page);
  await openCapture(page, 'identify');
  await auditScreen('capture-denied', getButton(page, 'Open Settings'));
  await pickSample(page, 'Anders Thornby, front');
  await acceptCrop(page, 'front');
  await getButton(page, 'Identify now').click();
  await getButton(page, 'Add the back').scrollIntoViewIfNeeded();
  await auditScreen('result-uncertain', getButton(page, 'Add the back'));
  const priceHint = getVisibleText(page, 'Many cards share this name');
  await priceHint.scrollIntoViewIfNeeded();
  await auditScreen('result-no-price', priceHint);
  await goBack(page);

  await submitSampleCard(page, 'grade');
  await auditScreen('no-card', getHeading(page, MESSAGES.noCard));
  await goBack(page);
  await submitSampleCard(page, 'grade');
  await auditScreen('analysis-failed', getButton(page, 'Try again'));
  await auditDialog(page, 'job-discard', 'Discard');
  await page.route('/analyze', route =>
    route.fulfill({
      status: 429,
      headers: {'retry-after': '1800'},
      json: {error: {code: 'rate_limited', message: MESSAGES.rateLimited}},
    }),
  );
  await getButton(page, 'Try again').click();
  await auditScreen('rate-limited', getHeading(page, MESSAGES.rateLimited));
  await goBack(page);
  await auditScreen('scan-recent', getHeading(page, 'Recent scans'));
  await blockApi(page);
  await page.reload();
  await submitSampleCard(page, 'identify');
  await auditScreen('queued', getHeading(page, 'Queued'));
});

test('a batch', async ({page, server, expectedConsoleErrors}) => {
  expectedConsoleErrors.push(/^Failed to load resource.*402/);
  await enqueueIdentification(server, 'baseball', LONG_IDENTITY);
  await startAnonymously(page);
  await auditDialog(page, 'batch-setup', 'Scan many cards');
  await startBatch(page, 'Grade every card');
  await auditScreen('batch-empty', getHeading(page, 'Front of card 1'));
  await pickSample(page, 'All samples, both sides');
  await auditScreen('batch-pairs', getDialogButton(page, 'Grade'));
  await getDialogButton(page, 'Grade').click();
  await auditScreen('batch-capture', getVisibleText(page, '$290.00'));
  await getButton(page, 'Review').click();
  await auditScreen('batch-review', getButton(page, 'Identify instead'));
  await auditDialog(page, 'batch-discard', 'Discard batch');
  await getButton(page, 'Identify instead').hover();
  await page.mouse.wheel(0, 2000);
  await getButton(page, /^No grade credits left/)
    .last()
    .click();
  await auditScreen('no-credit', getHeading(page, 'No grade credits left'));
});

test('collection, portfolio and import', async ({
  page,
  server,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/^Failed to load resource.*400.*\/imports/);
  server.clock.advanceTime(-7 * DAY_MS);
  const {token, user} = await startAnonymously(page);
  const client = new TestClient(server.url, token);
  await insertCards(server.pool, user.id, 3);
  await enqueueIdentification(server, 'soccer', LONG_IDENTITY);
  const {card} = await client.scanCard('grade');
  const {body: folder} = await client.sendRequest('POST', '/folders', {
    name: LONG_FOLDER_NAME,
  });
  await client.sendRequest('POST', '/cards/save', {
    cardIds: [card.id],
    folderId: folder.id,
  });
  server.marketSource.enqueueOutcomes(
    buildMarket(100_000),
    buildMarket(LARGE_PRICE_DOLLARS),
  );
  await client.sendRequest('POST', `/cards/${card.id}/price`);
  server.clock.advanceTime(7 * DAY_MS);
  await client.sendRequest('POST', `/cards/${card.id}/price`);
  await page.reload();
  await openCollection(page);

  await page.getByRole('radio', {name: 'Value'}).click();
  const firstRow = getButton(page, /Maximiliano/);
  await auditScreen('collection', firstRow);
  await expect(firstRow).toBeInViewport({ratio: 0.5});
  await auditDialog(page, 'folders', 'Folders', 'Close');
  await auditDialog(page, 'categories', 'Category', 'Close');
  await getButton(page, 'Top movers').click();
  await auditScreen('portfolio', getHeading(page, 'Top gains'));
  await auditDialog(page, 'daily-values', 'List daily values', 'Close');
  await goBack(page);
  await getButton(page, 'Show as a grid').click();
  await getButton(page, 'Select cards').click();
  await getButton(page, 'Select all').click();
  await auditScreen('selection', getHeading(page, '4 selected'));
  await auditDialog(page, 'selection-move', 'Move selected cards');
  await auditDialog(page, 'selection-export', 'Export selected cards', 'Close');
  await goBack(page);
  await page.getByRole('searchbox').fill('no such card');
  await auditScreen('no-match', getHeading(page, 'No cards match'));

  await getButton(page, 'Import cards').click();
  await auditScreen('import', getButton(page, 'Choose a file'));
  await chooseFile(page, 'Choose a file', Buffer.from(TYPED_CSV, 'latin1'));
  await auditScreen('import-error', getHeading(page, "Can't import this file"));
  await chooseFile(page, 'Choose another file', TYPED_CSV);
  await auditScreen('import-preview', getHeading(page, '3 new cards'));
  await getButton(page, 'Import 3 cards').click();
  await auditScreen('import-result', getHeading(page, '3 cards added'));

  await getButton(page, 'View collection').click();
  await page.getByRole('searchbox').fill('Whitlock');
  server.marketSource.enqueueOutcomes([]);
  await getButton(page, /Darius Whitlock/).click();
  await getButton(page, /^Purchase price/).scrollIntoViewIfNeeded();
  await auditScreen(
    'card-without-photos',
    getVisibleText(page, 'No prices yet'),
  );
});
