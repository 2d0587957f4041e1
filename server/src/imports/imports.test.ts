import {MAX_IMPORT_BYTES} from '@mintgauge/core';
import {afterAll, beforeEach, expect, onTestFinished, test} from 'vitest';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser, TestClient} from '../../../test/support/TestClient';
import {uploadImportFile} from '../../../test/support/uploadImportFile';

const CSV =
  'Name,Folder,Date,Value\nAsh Drake,Reds,3/4/2024,1\nAsh Drake,Reds,3/4/2024,1\nReef Knight,Blues,,2\n';

const server = await startTestServer();
let user;
beforeEach(async () => {
  user = await createTestUser(server);
});
afterAll(() => server.close());

const importFile = async (content, query) =>
  (await uploadImportFile(user, content, query)).body;
const fetchRecords = async () => (await user.sendRequest('GET', '/sync')).body;

test('stores saved cards without images, and reuses a folder of the same name', async () => {
  const {body: folder} = await user.sendRequest('POST', '/folders', {
    name: 'REDS',
  });
  expect(await importFile(`${CSV},Reds,,`, '?category=mtg')).toMatchObject({
    importedCount: 3,
    newFolderCount: 1,
    uncategorizedCount: 3,
    rejectedRows: [{line: 5}],
    columns: expect.arrayContaining([{header: 'Value', target: null}]),
  });
  const {cards, folders} = await fetchRecords();
  expect(folders.map(({name, sortIndex}) => [sortIndex, name]).sort()).toEqual([
    [0, 'REDS'],
    [1, 'Blues'],
  ]);
  expect(cards.filter(card => card.folderId === folder.id)).toHaveLength(2);
  expect(cards[0]).toMatchObject({
    category: 'mtg',
    savedAt: server.clock.getNow().toISOString(),
    frontImageId: null,
    estimatedValue: null,
  });
});

test('a dry run gives the same reply and stores nothing', async () => {
  const preview = await importFile(CSV, '?dryRun=true');
  expect(await fetchRecords()).toMatchObject({cards: [], folders: []});
  expect(await importFile(CSV, '?dryRun=false')).toEqual(preview);
});

test('a repeated import adds only new rows, whatever its options, market values and later edits', async () => {
  await importFile(CSV);
  const {cards} = await fetchRecords();
  await user.sendRequest('PATCH', `/cards/${cards[0].id}`, {
    subjectName: 'Renamed',
    folderId: null,
  });
  const grownCsv = `${CSV.replaceAll(',1\n', ',7\n')}Ash Drake,Reds,2024-04-03,7\nMoss Giant,,,\n`;
  expect(
    await importFile(grownCsv, '?category=mtg&dateOrder=day_first'),
  ).toMatchObject({importedCount: 2, duplicateCount: 3});
  expect((await fetchRecords()).cards).toHaveLength(5);
});

test('a deleted card can be imported again', async () => {
  await importFile(CSV);
  await user.sendRequest(
    'DELETE',
    `/cards/${(await fetchRecords()).cards[0].id}`,
  );
  expect(await importFile(CSV)).toMatchObject({
    importedCount: 1,
    duplicateCount: 2,
  });
});

test('overlapping imports of one file store it once, and another user has their own copy', async () => {
  const results = await Promise.all([
    importFile(CSV),
    importFile(CSV),
    importFile(CSV),
  ]);
  expect(results.map(result => result.importedCount).sort()).toEqual([0, 0, 3]);
  user = await createTestUser(server);
  expect((await importFile(CSV)).importedCount).toBe(3);
});

test('imported rows are still recognised after signing in to an account', async () => {
  const credentials = {
    email: 'importer@example.com',
    password: 'correct horse battery',
  };
  await new TestClient(server.url).sendRequest(
    'POST',
    '/auth/register',
    credentials,
  );
  await importFile(CSV);
  const {body: session} = await user.sendRequest(
    'POST',
    '/auth/login',
    credentials,
  );
  user = new TestClient(server.url, session.token);
  expect(await importFile(CSV)).toMatchObject({
    importedCount: 0,
    duplicateCount: 3,
  });
});

test('a failure in a later batch stores no card and no folder', async () => {
  await server.pool.query(
    "ALTER TABLE cards ADD CONSTRAINT injected_fault CHECK (subject_name <> 'Fault')",
  );
  onTestFinished(() =>
    server.pool.query('ALTER TABLE cards DROP CONSTRAINT injected_fault'),
  );
  const response = await uploadImportFile(
    user,
    `Name,Folder\n${'Ash Drake,Reds\n'.repeat(2500)}Fault,Reds`,
  );
  expect(response.status).toBe(500);
  expect(await fetchRecords()).toMatchObject({cards: [], folders: []});
});

test('refuses a missing session, a missing or oversized file and an unknown category', async () => {
  expect((await uploadImportFile(new TestClient(server.url), CSV)).status).toBe(
    401,
  );
  expect((await user.sendRequest('POST', '/imports', {})).status).toBe(400);
  expect((await uploadImportFile(user, CSV, '?category=stamps')).status).toBe(
    400,
  );
  expect(
    await uploadImportFile(user, Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a')),
  ).toMatchObject({
    status: 413,
    body: {error: {message: expect.stringContaining('20 MB')}},
  });
});
