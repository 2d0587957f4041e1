import {MESSAGES} from '@mintgauge/core';
import {
  blockApi,
  confirmNewFolder,
  expect,
  expectCardNames,
  getButton,
  getDialogButton,
  getHeading,
  getVisibleText,
  goBack,
  openCollection,
  openSeededCollection,
  startAnonymously,
  test,
} from './support';

test('the empty state opens Scan', async ({page}) => {
  await startAnonymously(page);
  await openCollection(page);
  await expect(getHeading(page, MESSAGES.emptyCollection)).toBeVisible();

  await getButton(page, 'Scan a card').click();

  await expect(getButton(page, 'Full grade')).toBeVisible();
});

test('filters, sorts and searches, with the total of what matches', async ({
  page,
  server,
}) => {
  await openSeededCollection(page, server, 4);

  await page.getByRole('radio', {name: 'Value'}).click();
  await getButton(page, 'Show lowest first').click();
  await page.getByRole('checkbox', {name: 'Ungraded'}).click();
  await expectCardNames(page, ['Player 1', 'Player 2', 'Player 3', 'Player 4']);

  await getButton(page, 'Category').click();
  await page.getByRole('radio', {name: 'Baseball 2 cards · $5.00'}).click();
  await expectCardNames(page, ['Player 1', 'Player 4']);
  await expect(getVisibleText(page, '$5.00')).toBeVisible();

  await page.getByRole('searchbox').pressSequentially('jordan');
  await expect(getHeading(page, 'No cards match')).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('jordan');
  await getButton(page, 'Clear filters').click();
  await page.getByRole('searchbox').fill('fleer JORDAN');
  await expectCardNames(page, ['Michael Jordan']);
});

test('moves selected cards to a folder, which can be renamed and deleted', async ({
  page,
  server,
}) => {
  await openSeededCollection(page, server, 2);

  await getButton(page, /Michael Jordan/).hover();
  await page.mouse.down();
  await expect(getHeading(page, '1 selected')).toBeVisible();
  await page.mouse.up();
  await page.getByRole('checkbox', {name: 'Player 2'}).click();
  await getButton(page, 'Move selected cards').click();
  await confirmNewFolder(page, 'Rookies', 'Move');
  await getButton(page, 'Folders').click();
  await page.getByRole('radio', {name: 'Rookies 2 cards · $147.00'}).click();
  await expectCardNames(page, ['Michael Jordan', 'Player 2']);

  await getButton(page, 'Rookies').click();
  await getDialogButton(page, 'New folder').click();
  await getDialogButton(page, 'Create').click();
  await expect(getVisibleText(page, 'Enter a folder name.')).toBeVisible();
  await page.getByRole('textbox', {name: 'Folder name'}).fill('For sale');
  await page.keyboard.press('Enter');
  await expect(
    page.getByRole('radio', {name: 'For sale 0 cards'}),
  ).toBeVisible();
  await getDialogButton(page, 'Rename Rookies').click();
  await page.getByRole('textbox', {name: 'Folder name'}).fill('Stars');
  await getDialogButton(page, 'Save').click();
  await getDialogButton(page, 'Delete Stars').click();
  await getDialogButton(page, 'Delete folder').click();
  await getDialogButton(page, 'Close').click();

  await expectCardNames(page, ['Michael Jordan', 'Player 2', 'Player 1']);
});

test('the grid is remembered, pages to its end, and Select all covers every match', async ({
  page,
  server,
}) => {
  await openSeededCollection(page, server, 100);
  await getButton(page, 'Show as a grid').click();
  await getButton(page, /Michael Jordan/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await getButton(page, 'Player 1 $1.00').isVisible()).toBe(true);
  }).toPass();
  await page.reload();
  await openCollection(page);
  await expect(getButton(page, 'Show as a list')).toBeVisible();

  await page.getByRole('checkbox', {name: 'Ungraded'}).click();
  await getButton(page, 'Select cards').click();
  await getButton(page, 'Select all').click();
  await expect(getHeading(page, '100 selected')).toBeVisible();
  await page.getByRole('checkbox', {name: 'Player 99'}).click();
  await getButton(page, 'Delete selected cards').click();
  await expect(getHeading(page, 'Delete 99 cards?')).toBeVisible();
  await getDialogButton(page, 'Delete').click();

  await expectCardNames(page, ['Player 99']);
  expect((await server.pool.query('SELECT FROM cards')).rowCount).toBe(2);
});

test('offline, cards stay browsable and an edit keeps its text until it can be saved', async ({
  page,
  server,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/net::ERR_FAILED/);
  await openSeededCollection(page, server, 1);
  const thumbnail = getButton(page, /Michael Jordan/).locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 345);
  const unblockApi = await blockApi(page);
  await page.reload();
  await openCollection(page);
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 345);
  await getButton(page, /Michael Jordan/).click();
  await expect(
    page.getByRole('img', {name: 'Overall grade 8.5 out of 10'}),
  ).toBeVisible();

  await getButton(page, /^Notes/).click();
  await page.getByRole('textbox', {name: 'Notes'}).fill("Dad's card");
  await getDialogButton(page, 'Save').click();
  await expect(
    page.getByRole('dialog').getByText('This needs a connection.'),
  ).toBeVisible();
  await getDialogButton(page, 'Cancel').click();
  await getDialogButton(page, 'Keep editing').click();
  await unblockApi();
  await getDialogButton(page, 'Save').click();
  await expect(getButton(page, "Notes Dad's card")).toBeVisible();

  await getButton(page, /^Quantity/).click();
  await page.getByRole('textbox', {name: 'Quantity'}).fill('0');
  await getDialogButton(page, 'Save').click();
  await expect(
    getVisibleText(page, 'Enter a quantity from 1 to 9,999.'),
  ).toBeVisible();
  await page.getByRole('textbox', {name: 'Quantity'}).fill('3');
  await page.keyboard.press('Enter');
  await expect(getButton(page, 'Quantity 3 copies')).toBeVisible();
  await goBack(page);
  await expect(getVisibleText(page, '$436.00')).toBeVisible();
});
