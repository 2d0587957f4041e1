import {cardIdentitySchema, DAY_MS} from '@mintgauge/core';
import {afterAll, beforeEach, expect, test, vi} from 'vitest';
import {
  countUserRows,
  expectConsistentImages,
} from '../../../test/support/databaseAssertions';
import {buildIdentification} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser} from '../../../test/support/TestClient';

const server = await startTestServer();
const identity = cardIdentitySchema.parse(buildIdentification());
let user;
let card;
beforeEach(async () => {
  user = await createTestUser(server);
  const candidates = [identity, {...identity, year: 1987}];
  server.analyzer.enqueueOutcomes(reply => ({
    ...reply,
    identification: buildIdentification({candidates}),
  }));
  ({card} = await user.scanCard('grade'));
  await user.sendRequest('GET', `/cards/${card.id}/price`);
});
afterAll(() => server.close());

const requestCard = (method, body) =>
  user.sendRequest(method, `/cards/${card.id}`, body);

test('a patch changes only the editable fields that it names', async () => {
  server.clock.advanceTime(DAY_MS);
  const original = (await requestCard('GET')).body;
  const patch = {
    notes: "Dad's card; -- 100% mint ⚾",
    quantity: 3,
    purchasePrice: 19.99,
  };
  await requestCard('PATCH', {...patch, estimatedValue: 1, frontImageId: null});
  expect((await requestCard('GET')).body).toEqual({
    ...original,
    ...patch,
    updatedAt: server.clock.getNow().toISOString(),
  });
  expect(
    (await requestCard('PATCH', {purchasePrice: 0})).body.purchasePrice,
  ).toBe(0);
  expect(
    (await requestCard('PATCH', {purchasePrice: null})).body,
  ).toMatchObject({purchasePrice: null, quantity: 3});
});

test("saving records the server's time, once", async () => {
  const patch = {savedAt: '2001-01-01T00:00:00.000Z'};
  const savedAt = server.clock.getNow().toISOString();
  await requestCard('PATCH', patch);
  server.clock.advanceTime(DAY_MS);
  expect((await requestCard('PATCH', patch)).body.savedAt).toBe(savedAt);
});

test('confirming the identity clears the candidates and keeps the value', async () => {
  expect(card.candidates).toHaveLength(2);
  const {body} = await requestCard('PATCH', {...identity, variant: ' '});
  expect(body).toMatchObject({
    candidates: [],
    confidence: 1,
    variant: null,
    estimatedValue: 145,
  });
});

test.each([
  [{quantity: 0}, 'Enter a quantity from 1 to 9,999.'],
  [{notes: 'x'.repeat(5001)}, 'Use at most 5000 characters.'],
  [{notes: 'a\0b'}, "This text has a character that can't be saved."],
  [{category: 'stamps'}, "The request's category is missing or not valid."],
])('an invalid patch (%#) names its cause', async (patch, message) => {
  expect(await requestCard('PATCH', patch)).toMatchObject({
    status: 400,
    body: {error: {message}},
  });
});

test('deletion removes reports, snapshots and files, even if the image store fails at first', async () => {
  expect((await requestCard('DELETE')).status).toBe(204);
  expect((await requestCard('GET')).status).toBe(404);
  expect((await fetch(card.frontImageUrl)).status).toBe(404);

  vi.spyOn(server.dependencies.imageStore, 'deleteImage').mockRejectedValueOnce(
    new Error('EIO'),
  );
  await server.runPendingJobs();
  expect(await countUserRows(server, 'images', user.userId)).toBe(0);
  await server.pool.query(
    'SELECT graphile_worker.reschedule_jobs(array_agg(id), now()) FROM graphile_worker.jobs',
  );
  await expectConsistentImages(server);
  expect(await countUserRows(server, 'grade_reports', user.userId)).toBe(0);
  expect(await countUserRows(server, 'price_snapshots', user.userId)).toBe(0);
});

test("deleting a card that was scanned from another card's image keeps that image", async () => {
  const copy = await user.scanCard('identify', {imageIds: [card.frontImageId]});
  await user.sendRequest('DELETE', `/cards/${copy.card.id}`);
  await expectConsistentImages(server);
  expect((await fetch(card.frontImageUrl)).status).toBe(200);
});

test('a bulk save saves unsaved cards and keeps the date of saved ones', async () => {
  const {savedAt} = (await requestCard('PATCH', {savedAt: card.createdAt}))
    .body;
  const {card: unsavedCard} = await user.scanCard();
  const folderId = (await user.sendRequest('POST', '/folders', {name: 'Box'}))
    .body.id;
  server.clock.advanceTime(DAY_MS);

  await user.sendRequest('POST', '/cards/save', {
    cardIds: [card.id, unsavedCard.id],
    folderId,
  });

  expect((await requestCard('GET')).body).toMatchObject({folderId, savedAt});
  expect(
    (await user.sendRequest('GET', `/cards/${unsavedCard.id}`)).body,
  ).toMatchObject({
    folderId,
    savedAt: server.clock.getNow().toISOString(),
  });
});

test('a bulk delete removes the cards with their records and images', async () => {
  const {card: secondCard} = await user.scanCard();

  await user.sendRequest('POST', '/cards/delete', {
    cardIds: [card.id, secondCard.id, card.id],
  });

  expect((await user.sendRequest('GET', '/sync')).body).toMatchObject({
    cards: [],
    reports: [],
    priceSnapshots: [],
  });
  expect(
    (await user.sendRequest('GET', `/images/${secondCard.frontImageId}`))
      .status,
  ).toBe(404);
});

test("a bulk request with another user's card or folder answers 404 and changes nothing", async () => {
  const otherUser = await createTestUser(server);
  const {card: otherCard} = await otherUser.scanCard();
  const otherFolder = await otherUser.sendRequest('POST', '/folders', {
    name: 'Box',
  });

  for (const [path, body] of [
    ['/cards/delete', {cardIds: [card.id, otherCard.id]}],
    ['/cards/save', {cardIds: [card.id, otherCard.id], folderId: null}],
    ['/cards/save', {cardIds: [card.id], folderId: otherFolder.body.id}],
  ]) {
    expect((await user.sendRequest('POST', path, body)).status).toBe(404);
  }

  expect((await requestCard('GET')).body.savedAt).toBeNull();
  expect(
    (await otherUser.sendRequest('GET', `/cards/${otherCard.id}`)).body.savedAt,
  ).toBeNull();
});
