import {randomBytes} from 'node:crypto';
import {
  createDatabase,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/server/databases';
import {readDevEnvironment} from '../../dev/server/environment';
import {createPool, type Pool} from '../../server/src/database/pool';
import {runMigrations} from '../../server/src/database/runMigrations';

export interface TestDatabase {
  url: string;
  pool: Pool;
  /** Ends the pool and drops the database. */
  close(): Promise<void>;
}

/** Returns the URL of a uniquely named database that does not exist yet. */
export function createTestDatabaseUrl(): string {
  return replaceDatabaseName(
    readDevEnvironment().DATABASE_URL,
    `mintgauge_test_${randomBytes(8).toString('hex')}`,
  );
}

/** Creates an empty database, or a clone of `templateUrl`. */
export async function openNewDatabase(
  templateUrl?: string,
): Promise<TestDatabase> {
  const url = createTestDatabaseUrl();
  await createDatabase(url, templateUrl);
  const pool = createPool(url);
  async function close() {
    await pool.end();
    await dropDatabase(url);
  }
  return {url, pool, close};
}

/** Creates a migrated database: under Vitest, a clone of the run's template. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const templateUrl = process.env.TEST_TEMPLATE_DATABASE_URL;
  const database = await openNewDatabase(templateUrl);
  if (templateUrl === undefined) {
    await runMigrations(database.pool).catch(async error => {
      await database.close();
      throw error;
    });
  }
  return database;
}
