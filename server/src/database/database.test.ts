import {runner} from 'node-pg-migrate';
import {expect, onTestFinished, test} from 'vitest';
import {createDatabase, dropDatabase} from '../../../dev/server/databases';
import {
  createTestDatabase,
  createTestDatabaseUrl,
} from '../../../test/support/testDatabase';
import {cleanUpImagesJob} from '../images/cleanUpImages.job';
import {enqueueJob} from '../jobs/Job';
import {createPool} from './pool';
import {MIGRATION_OPTIONS, runMigrations} from './runMigrations';
import {runInTransaction} from './transaction';

test('instances can migrate an empty database at once, and every migration is reversible', async () => {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabase(databaseUrl);
  const pool = createPool(databaseUrl);
  onTestFinished(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });
  const listTables = async () =>
    (
      await pool.query(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
      )
    ).rows.map(row => row.tablename);

  await Promise.all([1, 2, 3].map(() => runMigrations(pool)));
  expect(await listTables()).toContain('cards');
  await runner({
    ...MIGRATION_OPTIONS,
    databaseUrl,
    direction: 'down',
    count: Infinity,
  });
  expect(await listTables()).toEqual(['migrations']);
});

test.each([
  ['a failed statement', 'SELECT 1 / 0'],
  ['a cut connection', 'SELECT pg_terminate_backend(pg_backend_pid())'],
])(
  '%s rolls back the transaction with its job, and the pool stays usable',
  async (_description, statement) => {
    const {pool, close} = await createTestDatabase();
    onTestFinished(close);
    const result = runInTransaction(pool, async transaction => {
      await enqueueJob(transaction, cleanUpImagesJob, {});
      await transaction.query(statement);
    });
    await expect(result).rejects.toThrow();
    expect(
      (await pool.query('SELECT FROM graphile_worker.jobs')).rowCount,
    ).toBe(0);
  },
);
