import {EventEmitter, once} from 'node:events';
import {afterAll, expect, onTestFinished, test, vi} from 'vitest';
import {
  createDevReceipt,
  createTestAccount,
  postReceipt,
} from '../../../test/support/accountRequests';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser, TestClient} from '../../../test/support/TestClient';

const server = await startTestServer({
  environment: {SUPPORT_EMAIL: 'support@example.com'},
  mailer: {sendMail: async () => {}},
});
afterAll(() => server.close());

/** Returns the tables, in every schema, that have a row whose text contains one of `texts`. */
async function findTablesContaining(texts) {
  const {rows: tables} = await server.pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const tableNames = [];
  for (const {name} of tables) {
    const {rowCount} = await server.pool.query(
      `SELECT FROM ${name} AS record WHERE record::text LIKE ANY($1)`,
      [texts.map(text => `%${text}%`)],
    );
    if (rowCount > 0) {
      tableNames.push(name.replace('public.', ''));
    }
  }
  return tableNames;
}

test('deletion leaves nothing of the user in any table or in the image store, and spares other users', async () => {
  const otherUser = await createTestUser(server);
  const otherScan = await otherUser.scanCard('grade');
  const otherImageFiles = await server.listImageFiles();

  const {user, credentials} = await createTestAccount(server);
  const mergedUser = await createTestUser(server);
  await mergedUser.scanCard();
  const secondSession = await mergedUser.sendRequest(
    'POST',
    '/auth/login',
    credentials,
  );
  await postReceipt(user, createDevReceipt('pro'));
  const {card, report} = await user.scanCard('grade');
  await user.scanCard('grade', {cardId: card.id});
  const unusedImageIds = await user.uploadPhotoPair();
  const {body: folder} = await user.sendRequest('POST', '/folders', {
    name: 'Personal text',
  });
  await user.sendRequest('PATCH', `/cards/${card.id}`, {
    folderId: folder.id,
    notes: 'Personal text',
  });
  await user.sendRequest('GET', `/cards/${card.id}/price`);
  await user.sendRequest('POST', '/support', {
    subject: 'Personal text',
    message: 'Personal text',
  });
  await user.sendRequest('POST', '/auth/password-reset', credentials);
  const {priceSnapshots} = (await user.sendRequest('GET', '/sync')).body;
  const texts = [
    user.userId,
    mergedUser.userId,
    credentials.email,
    'Personal text',
    ...[card, report, folder, ...priceSnapshots].map(({id}) => id),
    ...unusedImageIds,
  ];
  expect(await findTablesContaining(texts)).toEqual(
    expect.arrayContaining([
      'cards',
      'images',
      'password_resets',
      'price_snapshots',
      'subscriptions',
      'support_tickets',
    ]),
  );

  expect((await user.sendRequest('DELETE', '/account')).status).toBe(204);

  const secondDevice = new TestClient(server.url, secondSession.body.token);
  expect((await secondDevice.sendRequest('GET', '/sync')).status).toBe(401);
  expect((await fetch(card.frontImageUrl)).status).toBe(404);
  expect(await findTablesContaining(texts)).toEqual(['images']);
  await server.runPendingJobs();
  expect(await findTablesContaining(texts)).toEqual([]);
  expect(await server.listImageFiles()).toEqual(otherImageFiles);
  expect(
    (await otherUser.sendRequest('GET', `/cards/${otherScan.card.id}`)).status,
  ).toBe(200);
  expect(
    (await secondDevice.sendRequest('POST', '/auth/register', credentials))
      .status,
  ).toBe(200);
});

test.each([
  ['an upload writes its files', 'imageStore', 'writeImage', false],
  ['an analysis runs', 'analyzer', 'analyzeCard', true],
  ['an analysis writes its files', 'imageStore', 'writeImage', true],
])(
  'deletion while %s leaves no image',
  async (_description, dependencyName, methodName, isAnalysis) => {
    const expectedFiles = await server.listImageFiles();
    const user = await createTestUser(server);
    const imageIds = await user.uploadPhotoPair();
    const dependency = server.dependencies[dependencyName];
    const callOriginal = dependency[methodName].bind(dependency);
    const events = new EventEmitter();
    const [callStart, deletionEnd] = [
      once(events, 'called'),
      once(events, 'deleted'),
    ];
    const spy = vi
      .spyOn(dependency, methodName)
      .mockImplementation(async (...parameters) => {
        events.emit('called');
        await deletionEnd;
        return callOriginal(...parameters);
      });
    onTestFinished(() => spy.mockRestore());

    const request = isAnalysis
      ? user.requestAnalysis('grade', {imageIds})
      : user.uploadPhotoPair();
    await callStart;
    expect((await user.sendRequest('DELETE', '/account')).status).toBe(204);
    await server.runPendingJobs();
    events.emit('deleted');
    await request;
    await server.runPendingJobs();

    expect(await server.listImageFiles()).toEqual(expectedFiles);
    expect(await findTablesContaining([user.userId])).toEqual([]);
  },
);
