import {afterAll, expect, test} from 'vitest';
import {createTestAccount} from '../../../test/support/accountRequests';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser} from '../../../test/support/TestClient';
import {MERGED_TABLE_NAMES} from './mergeUser.repository';

/** The tables that a sign-in handles in another way. */
const OTHER_TABLE_NAMES = [
  // transferSubscriptions moves these.
  'entitlements',
  'subscriptions',
  // These end with the anonymous user.
  'password_resets',
  'sessions',
  'sync_changes',
];

const server = await startTestServer();
afterAll(() => server.close());

test('every table that references a user is merged at sign-in, or follows a table that is', async () => {
  const {rows} = await server.pool.query(
    `SELECT DISTINCT relname FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
     WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p')
     AND (attname = 'user_id' OR EXISTS (
       SELECT FROM pg_constraint WHERE conrelid = attrelid AND attnum = ANY(conkey) AND confrelid = 'users'::regclass))
     AND NOT EXISTS (
       SELECT FROM pg_constraint WHERE conrelid = attrelid AND attnum = ANY(conkey)
       AND confupdtype = 'c' AND confrelid <> 'users'::regclass)`,
  );
  expect(
    rows.map(row => row.relname).sort(),
    'a new table belongs in MERGED_TABLE_NAMES',
  ).toEqual([...MERGED_TABLE_NAMES, ...OTHER_TABLE_NAMES].sort());
});

test('folders of the same name become one, which keeps the cards of both', async () => {
  const account = await createTestAccount(server);
  const anonymous = await createTestUser(server);
  const {body: folder} = await account.user.sendRequest('POST', '/folders', {
    name: 'Rookies',
  });
  const {body: duplicate} = await anonymous.sendRequest('POST', '/folders', {
    name: 'rookies',
  });
  const {card} = await anonymous.scanCard();
  await anonymous.sendRequest('PATCH', `/cards/${card.id}`, {
    folderId: duplicate.id,
  });

  const responses = await Promise.all(
    [1, 2].map(() =>
      anonymous.sendRequest('POST', '/auth/login', account.credentials),
    ),
  );

  expect(responses.map(({status}) => status)).toEqual([200, 200]);
  const {body} = await account.user.sendRequest('GET', '/sync');
  expect(body).toMatchObject({
    folders: [folder],
    cards: [{id: card.id, folderId: folder.id}],
  });
});
