import {afterAll, beforeEach, expect, test} from 'vitest';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser} from '../../../test/support/TestClient';

const server = await startTestServer();
let user;
beforeEach(async () => {
  user = await createTestUser(server);
});
afterAll(() => server.close());

const createFolder = name => user.sendRequest('POST', '/folders', {name});

test('folders keep their creation order through a rename', async () => {
  const {body} = await createFolder(' rookies ');
  await createFolder('Pokémon');
  await user.sendRequest('PATCH', `/folders/${body.id}`, {name: 'Rookies'});
  expect(
    (await user.sendRequest('GET', '/folders')).body.folders,
  ).toMatchObject([
    {name: 'Rookies', sortIndex: 0},
    {name: 'Pokémon', sortIndex: 1},
  ]);
});

test('a name has 1 to 40 characters and is unique without case, also under concurrency', async () => {
  const responses = await Promise.all(
    [' ', 'x'.repeat(41), 'x'.repeat(40), 'X'.repeat(40)].map(createFolder),
  );
  expect(responses.map(({status}) => status).sort()).toEqual([
    200, 400, 400, 409,
  ]);
});

test('deleting a folder keeps its cards', async () => {
  const folderId = (await createFolder('Rookies')).body.id;
  const {card} = await user.scanCard();
  await user.sendRequest('PATCH', `/cards/${card.id}`, {
    folderId,
    savedAt: card.createdAt,
  });
  expect(
    (await user.sendRequest('DELETE', `/folders/${folderId}`)).status,
  ).toBe(204);
  expect(
    (await user.sendRequest('GET', `/cards/${card.id}`)).body,
  ).toMatchObject({folderId: null, savedAt: card.createdAt});
});
