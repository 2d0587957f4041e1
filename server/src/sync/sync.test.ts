import type {SyncPage} from '@mintgauge/core';
import {afterAll, beforeAll, expect, test, vi} from 'vitest';
import {
  startTestServer,
  type TestServer,
} from '../../../test/support/startTestServer';
import {createTestUser, TestClient} from '../../../test/support/TestClient';
import {insertCards} from '../../../test/support/insertCards';
import {SYNC_PAGE_SIZE} from './sync.service';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** A client that keeps every synced record by id. */
class SyncClient {
  readonly records = new Map<string, any>();
  private cursor = '';

  constructor(private readonly user: TestClient) {}

  async pullPage(): Promise<SyncPage> {
    const {body} = await this.user.sendRequest(
      'GET',
      `/sync?cursor=${this.cursor}`,
    );
    const {cards, folders, reports, priceSnapshots, deletedIds} = body;
    for (const record of [
      ...cards,
      ...folders,
      ...reports,
      ...priceSnapshots,
    ]) {
      this.records.set(record.id, record);
    }
    deletedIds.forEach(id => this.records.delete(id));
    this.cursor = body.cursor;
    return body;
  }

  async pullAll() {
    while ((await this.pullPage()).hasMore) {}
  }
}

async function createRecords(user: TestClient) {
  const {card, report} = await user.scanCard('grade');
  const folder = await user.sendRequest('POST', '/folders', {name: 'Rookies'});
  await user.sendRequest('PATCH', `/cards/${card.id}`, {
    folderId: folder.body.id,
  });
  await user.sendRequest('GET', `/cards/${card.id}/price`);
  return {cardId: card.id, reportId: report!.id, folderId: folder.body.id};
}

test("returns only the user's records, then only what changed", async () => {
  const user = await createTestUser(server);
  const {cardId, reportId, folderId} = await createRecords(user);
  await createRecords(await createTestUser(server));
  const client = new SyncClient(user);

  const firstPage = await client.pullPage();
  expect(firstPage).toMatchObject({
    cards: [{id: cardId, estimatedValue: 145}],
    folders: [{id: folderId}],
    reports: [{id: reportId}],
    priceSnapshots: [{cardId, median: 145}],
    deletedIds: [],
    hasMore: false,
  });
  expect(firstPage.priceSnapshots[0]).not.toHaveProperty('comparables');
  expect(await client.pullPage()).toMatchObject({
    cards: [],
    cursor: firstPage.cursor,
  });

  await user.sendRequest('PATCH', `/cards/${cardId}`, {notes: 'Sharp'});
  expect(await client.pullPage()).toMatchObject({
    cards: [{notes: 'Sharp'}],
    folders: [],
    reports: [],
    priceSnapshots: [],
  });
});

test('carries deletions and the changes that foreign keys cascade', async () => {
  const user = await createTestUser(server);
  const {cardId, folderId} = await createRecords(user);
  const client = new SyncClient(user);
  await client.pullAll();

  await user.sendRequest('DELETE', `/folders/${folderId}`);
  expect(await client.pullPage()).toMatchObject({
    cards: [{id: cardId, folderId: null}],
    deletedIds: [folderId],
  });

  await user.sendRequest('DELETE', `/cards/${cardId}`);
  expect((await client.pullPage()).deletedIds).toHaveLength(3);
  expect(client.records.size).toBe(0);
});

test('pages through one large statement and sees the changes made between pages', async () => {
  const user = await createTestUser(server);
  const cardIds = await insertCards(
    server.pool,
    user.userId,
    2.5 * SYNC_PAGE_SIZE,
  );
  const client = new SyncClient(user);

  const {cards, hasMore} = await client.pullPage();
  expect([cards.length, hasMore]).toEqual([SYNC_PAGE_SIZE, true]);
  const unsyncedId = cardIds.find(id => !client.records.has(id));
  await user.sendRequest('DELETE', `/cards/${cards[0].id}`);
  await user.sendRequest('PATCH', `/cards/${cards[1].id}`, {quantity: 7});
  await user.sendRequest('PATCH', `/cards/${unsyncedId}`, {quantity: 8});
  await client.pullAll();

  expect(client.records.size).toBe(cardIds.length - 1);
  expect(client.records.get(cards[1].id).quantity).toBe(7);
  expect(client.records.get(unsyncedId).quantity).toBe(8);
});

test('delivers a change whose transaction stays open across a sync and a later write', async () => {
  const user = await createTestUser(server);
  const [firstId, secondId] = await insertCards(server.pool, user.userId, 2);
  const client = new SyncClient(user);
  const updateSql = "UPDATE cards SET notes = 'changed' WHERE id = $1";
  const transaction = await server.pool.connect();
  await transaction.query('BEGIN');
  await transaction.query(updateSql, [firstId]);

  const laterWrite = server.pool.query(updateSql, [secondId]);
  await vi.waitUntil(async () => {
    const {rowCount} = await server.pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rowCount;
  }, 60_000);
  await client.pullAll();
  await transaction.query('COMMIT');
  transaction.release();
  await laterWrite;
  await client.pullAll();

  expect([...client.records.values()].map(card => card.notes)).toEqual([
    'changed',
    'changed',
  ]);
});

test('converges while several writers run during the syncs', async () => {
  const user = await createTestUser(server);
  const cardIds = await insertCards(server.pool, user.userId, 60);
  const client = new SyncClient(user);

  let isWriting = true;
  const writes = Promise.all(
    cardIds.map((id, index) =>
      index % 3 === 0
        ? user.sendRequest('DELETE', `/cards/${id}`)
        : user.sendRequest('PATCH', `/cards/${id}`, {notes: id}),
    ),
  ).finally(() => (isWriting = false));
  while (isWriting) {
    await client.pullAll();
  }
  await writes;
  await client.pullAll();

  expect([...client.records.values()].map(card => card.notes).sort()).toEqual(
    cardIds.filter((_id, index) => index % 3 !== 0).sort(),
  );
});

test('a record that moves to another user is new for that user and deleted for the first', async () => {
  const [source, target] = [
    await createTestUser(server),
    await createTestUser(server),
  ];
  await createRecords(source);
  await target.scanCard();
  const [sourceClient, targetClient] = [
    new SyncClient(source),
    new SyncClient(target),
  ];
  await Promise.all([sourceClient.pullAll(), targetClient.pullAll()]);
  const expectedIds = [
    ...sourceClient.records.keys(),
    ...targetClient.records.keys(),
  ];

  for (const table of ['folders', 'cards']) {
    await server.pool.query(
      `UPDATE ${table} SET user_id = $2 WHERE user_id = $1`,
      [source.userId, target.userId],
    );
  }
  await Promise.all([sourceClient.pullAll(), targetClient.pullAll()]);

  expect(sourceClient.records.size).toBe(0);
  expect([...targetClient.records.keys()].sort()).toEqual(expectedIds.sort());
});

test('deleting a user leaves no change rows', async () => {
  const user = await createTestUser(server);
  await createRecords(user);

  await server.pool.query('DELETE FROM users WHERE id = $1', [user.userId]);

  const {rowCount} = await server.pool.query(
    'SELECT FROM sync_changes WHERE user_id = $1',
    [user.userId],
  );
  expect(rowCount).toBe(0);
});

test('answers 400 for a malformed cursor and 401 without a token', async () => {
  const user = await createTestUser(server);
  expect((await user.sendRequest('GET', '/sync?cursor=12.x')).status).toBe(400);
  expect(
    (await new TestClient(server.url).sendRequest('GET', '/sync')).status,
  ).toBe(401);
});
