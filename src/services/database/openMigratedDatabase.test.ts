import {expect, test} from 'vitest';
import {MemorySqlite} from '../../../test/app/MemorySqlite';
import {openMigratedDatabase} from './openMigratedDatabase';

const FIRST_MIGRATION = {
  version: 1,
  statements: [
    'CREATE TABLE items (name TEXT)',
    "INSERT INTO items VALUES ('first')",
  ],
};
const ADD_COLUMN_SQL = 'ALTER TABLE items ADD COLUMN size INTEGER DEFAULT 2';

test('applies only pending migrations, and rolls a failed one back whole', async () => {
  const sqlite = new MemorySqlite();
  await expect(
    openMigratedDatabase(sqlite, 'test.db', [
      FIRST_MIGRATION,
      {version: 2, statements: [ADD_COLUMN_SQL, 'INVALID']},
    ]),
  ).rejects.toThrow('syntax error');

  const database = await openMigratedDatabase(sqlite, 'test.db', [
    FIRST_MIGRATION,
    {version: 2, statements: [ADD_COLUMN_SQL]},
  ]);

  expect(await database.queryRows('SELECT * FROM items')).toEqual([
    {name: 'first', size: 2},
  ]);
});
