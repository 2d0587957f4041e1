import {
  expect,
  getButton,
  getDialogButton,
  getField,
  openAccountTab,
  startAnonymously,
  test,
} from './support';

test.beforeEach(async ({page}) => {
  await startAnonymously(page);
  await openAccountTab(page);
});

test('the Tab key stays inside a dialog', async ({page}) => {
  await getButton(page, /^Clear image cache/).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  for (const expectedLabel of ['Cancel', 'Clear', 'Cancel']) {
    if (expectedLabel === 'Cancel') {
      // The scrolling content is the first stop.
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Tab');
    await expect(getDialogButton(page, expectedLabel)).toBeFocused();
  }
});

test('cancelling a dialog asks before it discards typed text', async ({
  page,
}) => {
  await getButton(page, /^Link an e-mail/).click();
  await getField(page, 'E-mail').fill('sam@example.com');
  await getButton(page, 'Close dialog').click({position: {x: 5, y: 5}});
  await getDialogButton(page, 'Keep editing').click();
  await expect(getField(page, 'E-mail')).toHaveValue('sam@example.com');

  await getDialogButton(page, 'Cancel').click();
  await getDialogButton(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});
