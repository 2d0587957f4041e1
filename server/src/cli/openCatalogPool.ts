import {explainDatabaseError} from '../database/explainDatabaseError';
import {createPool, type Pool} from '../database/pool';
import {MIGRATION_OPTIONS} from '../database/runMigrations';

/** Connects to the catalog's database. Returns null when `databaseUrl` is unset or that database was never migrated. */
export async function openCatalogPool(
  databaseUrl: string | undefined,
): Promise<Pool | null> {
  if (!databaseUrl) {
    return null;
  }
  const pool = createPool(databaseUrl);
  const {rows} = await pool
    .query<{isMigrated: boolean}>(
      'SELECT to_regclass($1) IS NOT NULL AS "isMigrated"',
      [MIGRATION_OPTIONS.migrationsTable],
    )
    .catch((error: unknown) => {
      throw explainDatabaseError(error, databaseUrl);
    });
  if (rows[0].isMigrated) {
    return pool;
  }
  await pool.end();
  return null;
}
