import fc from 'fast-check';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {
  deleteCard,
  deleteReport,
  updateCard,
} from '../../src/services/api/cardApi';
import {createFolder, deleteFolder} from '../../src/services/api/folderApi';
import {loadPrice} from '../../src/services/loadPrice';
import {DEFAULT_SORT} from '../../src/services/replica/collectionQuery';
import {startDevice, type TestDevice, waitUntil} from '../app/TestDevice';
import {TestTimerClock} from '../app/TestTimerClock';
import {buildMeasurements} from '../support/factories';
import {insertCards} from '../support/insertCards';
import {startTestServer, type TestServer} from '../support/startTestServer';

const clock = new TestTimerClock();
let server: TestServer;
let device: TestDevice;

beforeAll(async () => {
  server = await startTestServer({clock});
});
afterAll(() => server.close());
beforeEach(async () => {
  device = await startDevice(server, clock);
});

async function addCards(cardCount: number) {
  const cardIds = await insertCards(
    server.pool,
    device.directClient.userId,
    cardCount,
  );
  await device.runSync();
  return cardIds;
}

function patchCard({services}: TestDevice, cardId: string, patch) {
  return services.syncService.runMutation(
    () => updateCard(services.api, {cardId, patch}),
    card => ({cards: [card]}),
  );
}

async function listCardNumbers(filter, sort = DEFAULT_SORT, page?) {
  const cards = await device.services.repository.listCards(filter, sort, page);
  return cards.map(card => Number(card.cardNumber));
}

test('a first sync takes one request for each page', async () => {
  const requestCount = device.proxy.countRequests('GET /sync');

  await addCards(2500);

  expect((await device.services.repository.getTotals({})).cardCount).toBe(2500);
  expect(device.proxy.countRequests('GET /sync') - requestCount).toBe(3);
});

test('the total is value × quantity over saved cards, with the count of unpriced ones', async () => {
  const cardIds = await addCards(10);
  await patchCard(device, cardIds[1], {quantity: 3});
  const {card} = await device.directClient.scanCard();
  await loadPrice(device.services, card, true);
  await device.runSync();

  expect(await device.services.repository.getTotals({})).toEqual({
    cardCount: 10,
    copyCount: 12,
    unpricedCount: 1,
    totalValue: 49,
  });
});

test('sorts and pages, with missing values and grades last', async () => {
  const cardIds = await addCards(11);

  expect(
    await listCardNumbers({}, DEFAULT_SORT, {offset: 2, limit: 3}),
  ).toEqual([9, 8, 7]);
  expect(await listCardNumbers({}, {key: 'value', isDescending: true})).toEqual(
    [11, 9, 8, 7, 6, 5, 4, 3, 2, 1, 10],
  );
  expect(
    await listCardNumbers({}, {key: 'value', isDescending: false}),
  ).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 11, 10]);

  for (const [index, grade] of [
    [2, 9],
    [4, 7],
  ]) {
    await patchCard(device, cardIds[index], {
      slab: {company: 'PSA', grade, certificateNumber: null},
    });
  }
  expect(
    await listCardNumbers(
      {},
      {key: 'grade', isDescending: false},
      {offset: 0, limit: 3},
    ),
  ).toEqual([5, 3, 1]);
  expect(await listCardNumbers({isGraded: true})).toEqual([5, 3]);
  expect(await listCardNumbers({isGraded: false, category: 'hockey'})).toEqual([
    9, 6,
  ]);
});

test('filters by folder and searches every term without case, accents or punctuation', async () => {
  const cardIds = await addCards(4);
  const folder = await createFolder(device.services.api, {name: 'Rookies'});
  await patchCard(device, cardIds[0], {
    subjectName: 'Luka Dončić',
    folderId: folder.id,
  });
  await patchCard(device, cardIds[2], {
    subjectName: "Shaquille O'Neal",
    notes: '100% mint',
  });
  await patchCard(device, cardIds[3], {
    subjectName: 'ピカチュウ',
    slab: {company: 'BGS', grade: 9.5, certificateNumber: null},
  });

  expect(await listCardNumbers({folderId: folder.id})).toEqual([1]);
  expect(await listCardNumbers({folderId: null})).toEqual([4, 3, 2]);
  for (const [searchText, expectedNumbers] of [
    [' 1981 DONCIC ', [1]],
    ['o’neal', [3]],
    ['pokemon', [2]],
    ['ピカ', [4]],
    ['bgs 9.5', [4]],
    ['%', [3]],
    ["' OR 1=1", []],
  ]) {
    expect(await listCardNumbers({searchText})).toEqual(expectedNumbers);
  }
});

test("a card's grade follows its newest report through a regrade and its discard", async () => {
  const {repository, api} = device.services;
  const first = await device.directClient.scanCard('grade');
  clock.advanceTime(1000);
  server.analyzer.enqueueOutcomes(reply => ({
    ...reply,
    measurements: buildMeasurements({surface: 4}),
  }));
  const second = await device.directClient.scanCard('grade', {
    cardId: first.card.id,
  });
  await device.runSync();
  expect(await repository.listReports(first.card.id)).toMatchObject([
    {overall: 5},
    {overall: 8.5},
  ]);
  expect((await repository.findCard(first.card.id)).latestGrade).toBe(5);

  await deleteReport(api, second.report.id);
  await device.runSync();

  expect((await repository.findCard(first.card.id)).latestGrade).toBe(8.5);
});

test('a late mutation reply does not overwrite a newer synced version', async () => {
  const [cardId] = await addCards(1);
  device.proxy.injectFault(`PATCH /cards/${cardId}`, {
    type: 'delayReply',
    async release() {
      await device.directClient.sendRequest('PATCH', `/cards/${cardId}`, {
        notes: 'newer',
      });
      await device.runSync();
    },
  });

  await patchCard(device, cardId, {notes: 'older'});
  await device.runSync();

  expect((await device.services.repository.findCard(cardId)).notes).toBe(
    'newer',
  );
});

test('two devices on one account converge after concurrent edits', async () => {
  const secondDevice = await startDevice(server, clock);
  await secondDevice.signIn(async () => device.sessionState.session);
  const operationArbitrary = fc.record({
    deviceIndex: fc.nat(1),
    cardIndex: fc.nat(2),
    action: fc.constantFrom(
      'edit',
      'edit',
      'move',
      'deleteCard',
      'deleteFolder',
      'sync',
    ),
  });

  const property = fc.asyncProperty(
    fc.array(operationArbitrary, {minLength: 6}),
    async operations => {
      const cardIds = await addCards(3);
      const folder = await createFolder(device.services.api, {
        name: cardIds[0],
      });
      await Promise.allSettled(
        operations.map(({deviceIndex, cardIndex, action}, index) => {
          const actingDevice = [device, secondDevice][deviceIndex];
          const {api, syncService} = actingDevice.services;
          const runDeletion = (sendRequest, id) =>
            syncService.runMutation(
              () => sendRequest(api, id),
              () => ({deletedIds: [id]}),
            );
          return {
            edit: () =>
              patchCard(actingDevice, cardIds[cardIndex], {
                notes: `edit ${index}`,
              }),
            move: () =>
              patchCard(actingDevice, cardIds[cardIndex], {
                folderId: folder.id,
              }),
            deleteCard: () => runDeletion(deleteCard, cardIds[cardIndex]),
            deleteFolder: () => runDeletion(deleteFolder, folder.id),
            sync: () => actingDevice.runSync(),
          }[action]();
        }),
      );

      const {body} = await device.directClient.sendRequest('GET', '/sync');
      for (const syncedDevice of [device, secondDevice]) {
        await syncedDevice.runSync();
        expect(new Set(await syncedDevice.listSavedCards())).toEqual(
          new Set(
            body.cards.map(card => ({
              ...card,
              latestGrade: null,
              isLatestGradeOwnerAdjusted: false,
            })),
          ),
        );
        expect(
          new Set(await syncedDevice.services.repository.listFolders()),
        ).toEqual(new Set(body.folders));
      }
    },
  );
  await fc.assert(property, {seed: 6, numRuns: 15});
});

test('images requested together share one URL request and stay available offline', async () => {
  const {card} = await device.directClient.scanCard('grade');
  const loadImages = () =>
    Promise.all(
      [card.frontImageId, card.backImageId].map(id =>
        device.services.imageCache.readBase64(id),
      ),
    );
  const images = await loadImages();
  expect(device.proxy.countRequests('POST /images/urls')).toBe(1);
  expect(images[0]).not.toBe(images[1]);

  device.setConnected(false);
  await device.restartApp();

  expect(await loadImages()).toEqual(images);
});

test('offline, a price has its comparables once opened, and otherwise comes from the synced snapshot', async () => {
  const {
    card: {id},
  } = await device.directClient.scanCard();
  await device.directClient.sendRequest('GET', `/cards/${id}/price`);
  await device.runSync();
  const card = await device.services.repository.findCard(id);
  device.setConnected(false);
  expect(await loadPrice(device.services, card, true)).toMatchObject({
    median: card.estimatedValue,
    comparables: [],
  });

  device.setConnected(true);
  const price = await loadPrice(device.services, card, true);
  device.setConnected(false);

  expect(price.comparables).toHaveLength(10);
  expect(await loadPrice(device.services, card, false)).toEqual(price);
});

test("thumbnails are cached without being shown, and a deleted card's files are removed", async () => {
  const client = device.directClient;
  const {card: keptCard} = await client.scanCard();
  const {card, report} = await client.scanCard('grade');
  const {files} = device.fileSystem;
  await device.runSync();
  await waitUntil(() => files.size === 2);
  expect(device.proxy.countRequests('POST /images/urls')).toBe(1);
  await device.services.imageCache.getUri(report.backImageId);

  await client.sendRequest('DELETE', `/cards/${card.id}`);
  await device.runSync();

  await waitUntil(() => files.size === 1);
  expect([...files.keys()][0]).toContain(keptCard.thumbnailImageId);
});
