import {buildListings} from '../support/factories';
import {
  acceptCrop,
  confirmNewFolder,
  enqueueIdentification,
  expect,
  getButton,
  getDialogButton,
  getHeading,
  getVisibleText,
  goBack,
  pickSample,
  startAnonymously,
  startBatch,
  takePhoto,
  test,
} from './support';

test('shoots card after card, reviews them after a restart and saves all to a folder', async ({
  page,
  camera,
  server,
}) => {
  await startAnonymously(page);
  await startBatch(page, 'Identify from fronts');
  const cards = [
    {
      sampleId: 'baseball',
      confidence: 0.95,
      priceCents: 1200,
      expectedTotal: '$12.00',
    },
    {
      sampleId: 'hockey',
      confidence: 0.95,
      priceCents: 30000,
      expectedTotal: '$312.00',
    },
    {
      sampleId: 'soccer',
      confidence: 0.4,
      priceCents: 500,
      expectedTotal: '$317.00',
    },
  ] as const;
  for (const {sampleId, confidence, priceCents, expectedTotal} of cards) {
    await enqueueIdentification(server, sampleId, {confidence});
    server.marketSource.enqueueOutcomes(
      buildListings([priceCents, priceCents, priceCents]),
    );
    await takePhoto(page, camera, `${sampleId}-front`);
    await expect(getVisibleText(page, expectedTotal).first()).toBeVisible();
  }
  server.analyzer.enqueueOutcomes({status: 'no_card'});
  await takePhoto(page, camera, 'empty-table');
  await expect(getVisibleText(page, 'Retake')).toBeVisible();
  await expect(getHeading(page, 'Front of card 5')).toBeVisible();

  await page.reload();
  await expect(getButton(page, /Batch of 4 cards.*\$317\.00/)).toBeVisible();
  await getButton(page, /Batch of 4 cards/).click();
  await expect(getHeading(page, 'Check these first (2)')).toBeVisible();
  await expect(getButton(page, /\$5\.00.*Check the name/)).toBeVisible();
  await expect(getButton(page, /\$300\.00.*Most valuable/)).toBeVisible();
  await getButton(page, /Couldn't recognise a card/).click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Save 3 cards').click();
  await confirmNewFolder(page, 'Shoebox', 'Save');

  await getButton(page, 'Folders').click();
  await expect(
    page.getByRole('radio', {name: 'Shoebox 3 cards · $317.00'}),
  ).toBeVisible();
});

test('shows the credits that picked pairs need, and identifies those left without one', async ({
  page,
  server,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/status of 402/);
  await startAnonymously(page);
  await startBatch(page, 'Grade every card');
  await pickSample(page, 'All samples, both sides');
  await expect(
    getVisibleText(
      page,
      'This needs 5 credits and you have 2. Until you have more, 3 cards will wait',
    ),
  ).toBeVisible();
  expect(server.analyzer.requests).toEqual([]);

  await getDialogButton(page, 'Grade').click();
  await getButton(page, 'Review').click();
  await expect(
    getVisibleText(page, 'No grade credits left for 3 cards.'),
  ).toBeVisible();
  await getButton(page, 'Identify instead').click();
  await expect(getVisibleText(page, '$725.00')).toBeVisible();
  await goBack(page);
  await expect(getVisibleText(page, '0 of 2 left')).toBeVisible();

  await getButton(page, /Batch of 5 cards/).click();
  await getButton(page, 'Discard batch').click();
  await getDialogButton(page, 'Discard').click();
  await expect(getHeading(page, 'Ready to scan')).toBeVisible();
  expect((await server.pool.query('SELECT FROM cards')).rowCount).toBe(0);
});

test("adding a card's back reuses its stored front and completes its identity", async ({
  page,
  server,
}) => {
  await startAnonymously(page);
  await startBatch(page, 'Identify from fronts');
  await enqueueIdentification(server, 'baseball', {year: null});
  await pickSample(page, 'Mateo Calloway, front');
  await getButton(page, 'Review').click();
  await getButton(page, /Michael Jordan/).click();

  await getButton(page, 'Add the back').click();
  await expect(getHeading(page, 'Back of card')).toBeVisible();
  await pickSample(page, 'Mateo Calloway, back');
  await acceptCrop(page, 'back');

  await expect(getVisibleText(page, /^1986$/)).toBeVisible();
  expect(server.analyzer.requests[1].back).not.toBeNull();
  expect((await server.pool.query('SELECT FROM cards')).rowCount).toBe(1);
});
