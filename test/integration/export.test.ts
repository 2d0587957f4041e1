import {categorySchema, gradingCompanySchema} from '@mintgauge/core';
import {omit, sortBy} from 'es-toolkit';
import fc from 'fast-check';
import Papa from 'papaparse';
import {afterAll, beforeEach, expect, test} from 'vitest';
import {renderReportHtml} from '../../src/components/export/pdf/renderReportHtml';
import {createTestExporter} from '../app/createTestExporter';
import {startDevice, type TestDevice} from '../app/TestDevice';
import {TestTimerClock} from '../app/TestTimerClock';
import {buildMeasurements} from '../support/factories';
import {insertCards} from '../support/insertCards';
import {startTestServer} from '../support/startTestServer';
import {uploadImportFile} from '../support/uploadImportFile';

const clock = new TestTimerClock();
const server = await startTestServer({clock});
let device: TestDevice;
let exporter: ReturnType<typeof createTestExporter>['exporter'];
let sharedFiles: ReturnType<typeof createTestExporter>['sharedFiles'];

afterAll(() => server.close());
beforeEach(async () => {
  device = await startDevice(server, clock);
  ({exporter, sharedFiles} = createTestExporter(device));
});

function parseCsv(text: string) {
  return Papa.parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: true,
    comments: '#INFO',
  }).data;
}

async function patchCard(cardId: string, patch: object) {
  const {status} = await device.directClient.sendRequest(
    'PATCH',
    `/cards/${cardId}`,
    patch,
  );
  expect(status).toBe(200);
}

async function addGradedCard(patch: object = {}) {
  const {card, report} = await device.directClient.scanCard('grade');
  await patchCard(card.id, {
    notes: 'Private note',
    purchasePrice: 77.77,
    ...patch,
  });
  await device.directClient.sendRequest('GET', `/cards/${card.id}/price`);
  await device.runSync();
  return {cardId: card.id, reportId: report!.id};
}

async function listPortableFields(source: TestDevice) {
  await source.runSync();
  const folders = await source.services.repository.listFolders();
  return sortBy(await source.listSavedCards(), ['createdAt']).map(card => ({
    ...omit(card, [
      'id',
      'userId',
      'folderId',
      'updatedAt',
      'estimatedValue',
      'valuedAt',
    ]),
    folderName: folders.find(({id}) => id === card.folderId)?.name,
  }));
}

const textArbitrary = fc.string({
  unit: fc.constantFrom(
    ...'=+-@\'",;#\t\n\r é🃏\u00A0',
    '\r\n',
    ', "',
    '001',
    '4/10',
    '10-Apr',
    'N/A',
    'Total',
    'Normal',
    'de',
    'true',
  ),
  maxLength: 4,
});
const nameArbitrary = textArbitrary.filter(text => text.trim() !== '');
const optionalTextArbitrary = fc.option(nameArbitrary);
const patchArbitrary = fc.record({
  category: fc.constantFrom(...categorySchema.options),
  subjectName: nameArbitrary,
  year: fc.option(fc.integer({min: 1860, max: 2100})),
  setName: optionalTextArbitrary,
  manufacturer: optionalTextArbitrary,
  cardNumber: optionalTextArbitrary,
  variant: optionalTextArbitrary,
  language: optionalTextArbitrary,
  serialNumber: optionalTextArbitrary,
  slab: fc.option(
    fc.record({
      company: fc.constantFrom(...gradingCompanySchema.options),
      grade: fc.constantFrom(null, 1, 9.5, 10),
      certificateNumber: optionalTextArbitrary,
    }),
  ),
  quantity: fc.integer({min: 1, max: 9999}),
  notes: textArbitrary,
  purchasePrice: fc.option(fc.nat().map(cents => cents / 100)),
});

test('the collection CSV round-trips exactly, and adds nothing to its own account', async () => {
  const client = device.directClient;
  const folderIds = [null];
  for (const name of ['=Binder, "A"', '007', '-']) {
    folderIds.push(
      (await client.sendRequest('POST', '/folders', {name})).body.id,
    );
  }
  const patches = fc.sample(patchArbitrary, {seed: 6, numRuns: 150});
  const cardIds = await insertCards(server.pool, client.userId, patches.length);
  for (const [index, patch] of patches.entries()) {
    await patchCard(cardIds[index], {
      ...patch,
      folderId: folderIds[index % folderIds.length],
    });
  }
  const expectedCards = await listPortableFields(device);
  await exporter.shareCollectionCsv();
  const [{text}] = sharedFiles;

  expect(text).toMatch(/^\uFEFFName,Category,.*\r\n/);
  expect(
    parseCsv(text)
      .flatMap(Object.values)
      .filter(cell => /^\s*[=+\-@]|^[\t\r\n]|^0\d+$|^\d+\/\d+$/.test(cell)),
  ).toEqual([]);
  expect((await uploadImportFile(client, text)).body).toMatchObject({
    importedCount: 0,
    duplicateCount: 150,
    rejectedRows: [],
  });

  const otherDevice = await startDevice(server, clock);
  await uploadImportFile(otherDevice.directClient, text);
  await uploadImportFile(otherDevice.directClient, text);
  expect(await listPortableFields(otherDevice)).toEqual(expectedCards);
});

test('an exported row that was copied and renamed imports as a new card', async () => {
  await insertCards(server.pool, device.directClient.userId, 1);
  await device.runSync();
  await exporter.shareCollectionCsv();
  const [header, row] = sharedFiles[0].text.split('\r\n');
  const {body} = await uploadImportFile(
    device.directClient,
    [header, row.replace('Player 1', 'Player 2'), row].join('\n'),
  );
  expect(body).toMatchObject({
    duplicateCount: 1,
    previewCards: [{subjectName: 'Player 2'}],
  });
});

test('a report CSV has the chosen report and the value, works offline and leaves no file', async () => {
  const reference = await addGradedCard();
  server.analyzer.enqueueOutcomes(reply => ({
    ...reply,
    measurements: buildMeasurements({edges: 4}),
  }));
  await device.directClient.scanCard('grade', {cardId: reference.cardId});
  await device.runSync();
  device.setConnected(false);
  await exporter.shareReportCsv(reference);
  await exporter.shareReportCsv({cardId: reference.cardId});

  expect(sharedFiles[0]).toMatchObject({
    name: 'Mintgauge-report-1986-Michael-Jordan.csv',
    mimeType: 'text/csv',
  });
  expect(sharedFiles.flatMap(({text}) => parseCsv(text))).toMatchObject([
    {
      'Card number': '#57',
      Edges: '8.5',
      Defects: 'Corner whitening (light, front)',
      'Estimated value': '145',
      'Value source': 'eBay asking prices',
    },
    {Edges: '4'},
  ]);
  expect(sharedFiles[0].text).not.toMatch(/Private note|77\.77/);
  expect(await device.fileSystem.listFiles('exports')).toEqual([]);
});

test("the PDF's HTML escapes text, marks adjustments and sample prices, and omits private fields", async () => {
  const reference = await addGradedCard({serialNumber: '<b>"1" & 2</b>'});
  await server.pool.query(
    "UPDATE price_snapshots SET source = 'sample' WHERE card_id = $1",
    [reference.cardId],
  );
  await device.runSync();
  await exporter.shareReportPdf(reference, document =>
    renderReportHtml({
      ...document,
      report: {...document.report!, isOwnerAdjusted: true},
    }),
  );
  const [{text}] = sharedFiles;

  for (const expectedText of [
    '&lt;b&gt;&quot;1&quot; &amp; 2&lt;/b&gt;',
    'Adjusted by owner',
    'Sample data',
    'not a professional grade',
  ]) {
    expect(text).toContain(expectedText);
  }
  expect(text).not.toMatch(/Private note|\$77\.77|eBay listing/);
});

test('offline, an ungraded card uses its thumbnail, and a report without its images is not shared', async () => {
  const reference = await addGradedCard();
  const {card} = await device.directClient.scanCard('identify');
  await device.runSync();
  const thumbnail = await device.services.imageCache.readBase64(
    card.thumbnailImageId!,
  );
  device.setConnected(false);

  await expect(
    exporter.shareReportPdf(reference, renderReportHtml),
  ).rejects.toThrow('No reply');
  await exporter.shareReportPdf({cardId: card.id}, renderReportHtml);
  expect(sharedFiles).toMatchObject([
    {text: expect.stringContaining(thumbnail)},
  ]);
});

test('an eBay draft is Graded only for a slab, and never shows the estimated grade', async () => {
  const rawCard = await addGradedCard({
    manufacturer: 'Fleer',
    setName: 'Fleer',
  });
  const slabbedCard = await addGradedCard({
    category: 'pokemon',
    subjectName: `=<Voltmouse> ${'long '.repeat(20)}`,
    year: null,
    cardNumber: '4/10',
    slab: {company: 'BGS', grade: 9.5, certificateNumber: '0012345'},
  });
  await exporter.shareEbayDrafts([rawCard.cardId, slabbedCard.cardId]);
  const [{text}] = sharedFiles;
  const [slabbedRow, rawRow] = sortBy(parseCsv(text), ['Condition ID']);

  expect(text).toMatch(
    /^\uFEFF#INFO,Version=0.0.2,Template= eBay-draft-listings-template_US\r\n/,
  );
  expect(rawRow).toMatchObject({
    'Action(SiteID=US|Country=US|Currency=USD|Version=1193|CC=UTF-8)': 'Draft',
    'Category ID': '261328',
    Title: '1986 Fleer Michael Jordan #57',
    Price: '145',
    'Condition ID': '4000',
    'CD:Card Condition - (ID: 40001)': 'Near mint or better - (ID: 400010)',
    'CD:Grade - (ID: 27502)': '',
  });
  expect(slabbedRow).toMatchObject({
    'Category ID': '183454',
    Title: expect.stringMatching(/^'=<Voltmouse>.* BGS 9\.5$/),
    Description: expect.stringContaining('&lt;Voltmouse&gt;'),
    'Condition ID': '2750',
    'CD:Card Condition - (ID: 40001)': '',
    'CD:Grade - (ID: 27502)': '9.5 - (ID: 275021)',
    'CDA:Certification Number - (ID: 27503)': '0012345',
    'C:Card Number': '#4/10',
  });
  expect(slabbedRow.Title.length).toBeLessThanOrEqual(80);
  expect(text).not.toContain('Private note');
});
