import {randomUUID} from 'node:crypto';
import {afterAll, expect, test} from 'vitest';
import {SIDE_GEOMETRY} from '../../../test/support/factories';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser, TestClient} from '../../../test/support/TestClient';

const PUBLIC_ROUTES = [
  'GET /ebay/account-deletions',
  'GET /health',
  'GET /images/{id}/content',
  'GET /openapi.json',
  'POST /auth/anonymous',
  'POST /auth/login',
  'POST /auth/password-reset',
  'POST /auth/password-reset/confirm',
  'POST /auth/register',
  'POST /ebay/account-deletions',
];
/** Routes that omit unknown ids from their reply instead of answering 404. */
const FILTERING_ROUTES = ['POST /images/urls'];

/** For each route that takes an id, requests that name one of `target`'s records, and `own` records for any other id. */
const REQUEST_BUILDERS = {
  'POST /analyze': (target, own) => [
    {body: {kind: 'identify', imageIds: [target.imageIds[0]]}},
    {body: {kind: 'identify', imageIds: [own.imageIds[0], target.imageIds[1]]}},
    {body: {kind: 'grade', imageIds: own.imageIds, cardId: target.cardId}},
  ],
  'GET /cards/{id}': ({cardId}) => [{id: cardId}],
  'PATCH /cards/{id}': (target, own) => [
    {id: target.cardId, body: {notes: 'changed'}},
    {id: own.cardId, body: {folderId: target.folderId}},
  ],
  'DELETE /cards/{id}': ({cardId}) => [{id: cardId}],
  'POST /cards/delete': (target, own) => [
    {body: {cardIds: [own.cardId, target.cardId]}},
  ],
  'POST /cards/save': (target, own) => [
    {body: {cardIds: [own.cardId, target.cardId], folderId: null}},
    {body: {cardIds: [own.cardId], folderId: target.folderId}},
  ],
  'GET /cards/{id}/price': ({cardId}) => [{id: cardId}],
  'POST /cards/{id}/price': ({cardId}) => [{id: cardId}],
  'PUT /cards/{id}/price/exclusions/{listingId}': ({cardId}) => [{id: cardId}],
  'DELETE /cards/{id}/price/exclusions/{listingId}': ({cardId}) => [
    {id: cardId},
  ],
  'PATCH /folders/{id}': ({folderId}) => [
    {id: folderId, body: {name: 'Changed'}},
  ],
  'DELETE /folders/{id}': ({folderId}) => [{id: folderId}],
  'GET /images/{id}': ({imageIds}) => [{id: imageIds[0]}],
  'DELETE /reports/{id}': ({reportId}) => [{id: reportId}],
  'GET /reports/{id}/graded-prices': ({reportId}) => [{id: reportId}],
  'POST /reports/{id}/adjustments': ({reportId}) => [
    {
      id: reportId,
      body: {
        front: SIDE_GEOMETRY.centeringLines,
        back: SIDE_GEOMETRY.centeringLines,
      },
    },
  ],
};

const server = await startTestServer({
  environment: {EBAY_VERIFICATION_TOKEN: 'x'.repeat(32)},
});
afterAll(() => server.close());

const routes = Object.entries(server.app.swagger().paths).flatMap(
  ([path, operations]) =>
    Object.entries(operations).map(
      ([method, {parameters, requestBody, security}]) => ({
        name: `${method.toUpperCase()} ${path}`,
        isPublic: security.length === 0,
        takesId:
          JSON.stringify([parameters, requestBody]).includes('"uuid"') ||
          path.includes('{'),
      }),
    ),
);
const privateRoutes = routes.filter(({name}) => !PUBLIC_ROUTES.includes(name));
const listNames = selectedRoutes => selectedRoutes.map(({name}) => name).sort();

async function getStatus(client, routeName, {id = randomUUID(), body} = {}) {
  const [method, path] = routeName.split(' ');
  const url = path.replace('{id}', id).replace('{listingId}', 'listing-1');
  return (await client.sendRequest(method, url, body)).status;
}

async function createUserWithRecords() {
  const user = await createTestUser(server);
  const {card, report} = await user.scanCard('grade');
  await user.sendRequest('GET', `/cards/${card.id}/price`);
  const folder = (await user.sendRequest('POST', '/folders', {name: 'Rookies'}))
    .body;
  return {
    user,
    cardId: card.id,
    reportId: report.id,
    folderId: folder.id,
    imageIds: await user.uploadPhotoPair(),
    readRecords: async () => (await user.sendRequest('GET', '/sync')).body,
  };
}

test('only the listed routes are public', () => {
  expect(listNames(routes.filter(route => route.isPublic))).toEqual(
    PUBLIC_ROUTES,
  );
});

test.each(listNames(privateRoutes))(
  '%s answers 401 to a missing, unknown or revoked token',
  async routeName => {
    const signedOutUser = await createTestUser(server);
    await signedOutUser.sendRequest('POST', '/auth/logout');
    for (const token of ['', 'unknown', signedOutUser.token]) {
      expect(
        await getStatus(new TestClient(server.url, token), routeName),
      ).toBe(401);
    }
  },
);

test('every private route that takes an id has an ownership test', () => {
  expect(listNames(privateRoutes.filter(route => route.takesId))).toEqual(
    [...Object.keys(REQUEST_BUILDERS), ...FILTERING_ROUTES].sort(),
  );
});

test.each(Object.entries(REQUEST_BUILDERS))(
  "%s answers 404 to another user's ids, changes nothing, and serves their owner",
  async (routeName, buildRequests) => {
    const owner = await createUserWithRecords();
    const other = await createUserWithRecords();
    const readAllRecords = () =>
      Promise.all([owner.readRecords(), other.readRecords()]);
    const expectedRecords = await readAllRecords();
    for (const request of buildRequests(owner, other)) {
      expect(await getStatus(other.user, routeName, request)).toBe(404);
    }
    expect(await readAllRecords()).toEqual(expectedRecords);
    for (const request of buildRequests(owner, owner)) {
      expect(await getStatus(owner.user, routeName, request)).toBeLessThan(300);
    }
  },
);

test("routes that return lists omit another user's records", async () => {
  const {imageIds} = await createUserWithRecords();
  const user = await createTestUser(server);
  const replies = await Promise.all([
    user.sendRequest('POST', '/images/urls', {imageIds}),
    user.sendRequest('GET', '/folders'),
    user.sendRequest('GET', '/sync'),
  ]);
  expect(replies.map(({body}) => body)).toMatchObject([
    {images: []},
    {folders: []},
    {cards: [], folders: [], reports: [], priceSnapshots: [], deletedIds: []},
  ]);
});
