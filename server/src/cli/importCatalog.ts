import {parseArgs} from 'node:util';
import {importCatalog} from '../catalog/import/importCatalog';
import {explainDatabaseError} from '../database/explainDatabaseError';
import {createPool} from '../database/pool';
import {runMigrations} from '../database/runMigrations';
import {resolveArgumentPath} from './resolveArgumentPath';

async function runCommand(): Promise<void> {
  const paths = parseArgs({allowPositionals: true}).positionals.map(
    resolveArgumentPath,
  );
  const databaseUrl = process.env.DATABASE_URL;
  if (paths.length === 0) {
    throw new Error('Usage: npm run catalog:import -- PATH...');
  }
  if (!databaseUrl) {
    throw new Error(
      "Set DATABASE_URL to the server's database. For npm run dev, set CATALOG_DIRECTORY instead.",
    );
  }
  const pool = createPool(databaseUrl);
  try {
    await pool.query('SELECT 1').catch((error: unknown) => {
      throw explainDatabaseError(error, databaseUrl);
    });
    await runMigrations(pool);
    const {fileCount, addedCount} = await importCatalog(
      pool,
      paths,
      console.error,
    );
    console.log(`Files read: ${fileCount}. Rows added: ${addedCount}.`);
  } finally {
    await pool.end();
  }
}

await runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
