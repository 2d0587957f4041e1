import {fileURLToPath} from 'node:url';
import {Logger, runMigrations as migrateJobSchema} from 'graphile-worker';
import {runner} from 'node-pg-migrate';
import type {Pool} from './pool';

export const MIGRATION_OPTIONS = {
  dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
  migrationsTable: 'migrations',
  singleTransaction: true,
  advisoryLockMode: 'wait',
  log: (): void => {},
} as const;

/** Applies pending migrations. Instances that start together wait for one another. */
export async function runMigrations(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await runner({...MIGRATION_OPTIONS, dbClient: client, direction: 'up'});
  } finally {
    // Closing the session frees the advisory lock even after a failure.
    client.release(true);
  }
  await migrateJobSchema({pgPool: pool, logger: new Logger(() => () => {})});
}
