import {writeFile} from 'node:fs/promises';
import {cardIdentitySchema} from '@mintgauge/core';
import {importCatalog} from '../../server/src/catalog/import/importCatalog';
import {buildIdentification} from '../support/factories';
import {
  enqueueIdentification,
  expect,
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

test('dragging a centering line stores a free report marked as adjusted', async ({
  page,
}) => {
  await startAnonymously(page);
  await submitSampleCard(page, 'grade');
  await getButton(page, 'Adjust the lines').click();

  const handle = page.getByRole('slider', {name: 'Left frame'});
  await handle.hover();
  const {x, y, width, height} = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 30, y + height / 2, {steps: 10});
  await page.mouse.up();
  await expect(getVisibleText(page, /^Left-right: 7\d\/2\d$/)).toBeVisible();

  await goBack(page);
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save new report (grade 7)').click();
  await waitForResult(page);
  await expect(
    page.getByRole('img', {name: 'Overall grade 7 out of 10'}),
  ).toBeVisible();
  await expect(getVisibleText(page, 'Adjusted by owner').first()).toBeVisible();
  await goBack(page);
  await expect(getVisibleText(page, '1 of 2 left')).toBeVisible();
});

test('choosing a candidate and editing the identification re-price the card without a credit', async ({
  page,
  server,
}) => {
  const candidates = [{}, {setName: 'Fleer Stickers', cardNumber: '8'}].map(
    fields => cardIdentitySchema.parse(buildIdentification(fields)),
  );
  server.analyzer.enqueueOutcomes(reply => ({
    ...reply,
    identification: buildIdentification({candidates}),
  }));
  const readPricedCard = async () =>
    (
      await server.pool.query(
        'SELECT set_name, year, variant, language FROM cards WHERE price_checked_at IS NOT NULL',
      )
    ).rows[0];
  await startAnonymously(page);
  await submitSampleCard(page, 'identify');

  await expect(getHeading(page, 'Is it one of these?')).toBeVisible();
  await getButton(page, /Fleer Stickers/).click();
  await expect(getHeading(page, 'Is it one of these?')).toBeHidden();
  await expect.poll(readPricedCard).toMatchObject({set_name: 'Fleer Stickers'});

  await getButton(page, 'Edit identification').click();
  const yearInput = page.getByRole('textbox', {name: 'Year'});
  await yearInput.fill('87');
  await getButton(page, 'Save changes').click();
  await expect(
    getVisibleText(page, 'Enter a year such as 1999.'),
  ).toBeVisible();
  await yearInput.fill('1987');
  await page.getByRole('checkbox', {name: 'Autograph'}).click();
  await page.getByRole('radio', {name: 'Spanish'}).click();
  // The button ignores a second tap within the double-tap interval.
  await expect(async () => {
    if (await getButton(page, 'Save changes').isVisible()) {
      await getButton(page, 'Save changes').click({timeout: 1000});
    }
    await expect(getHeading(page, 'Result')).toBeVisible({timeout: 1000});
  }).toPass();
  await expect.poll(readPricedCard).toEqual({
    set_name: 'Fleer Stickers',
    year: 1987,
    variant: 'Autograph',
    language: 'Spanish',
  });
  await goBack(page);
  await expect(getVisibleText(page, '2 of 2 left')).toBeVisible();
});

test('a catalog search result fills the identification form', async ({
  page,
  server,
}, testInfo) => {
  const catalogPath = testInfo.outputPath('hockey.csv');
  await writeFile(
    catalogPath,
    [
      'category,subjectName,year,setName,setCode,manufacturer,cardNumber,setSize,rarity',
      'hockey,Anders Thornby,2021,Larkspur Ice,,Larkspur,14,200,',
      'hockey,Anders Thornby,2022,Larkspur Rookies,,Larkspur,3,50,',
    ].join('\n'),
  );
  await importCatalog(server.pool, [catalogPath]);
  await startAnonymously(page);
  await submitSampleCard(page, 'identify');
  await getButton(page, 'Edit identification').click();

  await page
    .getByRole('searchbox', {name: 'Search the catalog'})
    .pressSequentially('thornb');
  await expect(getButton(page, /Anders Thornby/)).toHaveCount(2);
  await getButton(page, /Larkspur Rookies/).click();
  await getButton(page, 'Save changes').click();
  await expect(getHeading(page, 'Anders Thornby')).toBeVisible();
  await expect(getVisibleText(page, /^Larkspur Rookies$/)).toBeVisible();
});

test("a regrade with another card's photos warns, and discarding it keeps the card", async ({
  page,
  server,
}) => {
  await startAnonymously(page);
  await submitSampleCard(page, 'identify');
  await getButton(page, 'Save to collection').click();
  await getDialogButton(page, 'Save').click();
  await enqueueIdentification(server, 'soccer', {
    subjectName: 'Renata Valcourt',
    cardNumber: '83',
  });
  await getButton(page, /^Grade this card/).click();
  await pickSamplePair(page, 'Renata Valcourt');

  await expect(
    getVisibleText(
      page,
      'These photos look like Renata Valcourt, not Michael Jordan',
    ),
  ).toBeVisible();
  await getButton(page, 'Discard').click();
  await getDialogButton(page, 'Discard').click();
  await expect(getButton(page, /^Grade this card/)).toBeVisible();
});

test('confirming an uncertain name removes its warning', async ({
  page,
  server,
}) => {
  await enqueueIdentification(server, 'soccer', {confidence: 0.4});
  await startAnonymously(page);
  await submitSampleCard(page, 'identify');

  await getButton(page, 'The name is right').click();

  await expect(getVisibleText(page, 'The name was hard to read')).toBeHidden();
  await expect(getHeading(page, 'Michael Jordan')).toBeVisible();
});
