import {importCatalog} from '../../../server/src/catalog/import/importCatalog';
import {createPool} from '../../../server/src/database/pool';
import type {ServerDependencies} from '../../../server/src/ServerDependencies';
import {readDevEnvironment} from '../environment';
import {seedSampleCollection} from './seedSampleCollection';
import {seedTestLogins} from './seedTestLogins';

async function seedAccounts(
  dependencies: ServerDependencies,
  signal: AbortSignal,
): Promise<void> {
  const logins = await seedTestLogins(dependencies);
  for (const {email, password} of logins) {
    console.log(`Test login:        ${email}, password ${password}`);
  }
  const proLogin = logins.find(({plan}) => plan === 'pro');
  if (proLogin) {
    const addedCount = await seedSampleCollection(
      dependencies,
      proLogin.userId,
      signal,
    );
    if (addedCount > 0) {
      console.log(`Sample cards added to ${proLogin.email}: ${addedCount}`);
    }
  }
}

/** Uses its own pool, so that closing the server does not wait for the import's transaction. */
async function seedCatalog(
  databaseUrl: string,
  directory: string,
): Promise<void> {
  const pool = createPool(databaseUrl);
  try {
    const {addedCount} = await importCatalog(pool, [directory], console.log);
    console.log(`Catalog rows added: ${addedCount}`);
  } finally {
    await pool.end();
  }
}

/**
 * Seeds and prints the test logins, and imports `CATALOG_DIRECTORY`, while the server runs.
 * Await the returned function before closing the server.
 */
export function startSeeding(
  dependencies: ServerDependencies,
): () => Promise<void> {
  const printError = (error: Error): void =>
    console.error(`Seeding failed: ${error.message}`);
  const {CATALOG_DIRECTORY} = readDevEnvironment();
  if (CATALOG_DIRECTORY) {
    seedCatalog(dependencies.settings.DATABASE_URL, CATALOG_DIRECTORY).catch(
      printError,
    );
  }
  const controller = new AbortController();
  const seeding = seedAccounts(dependencies, controller.signal).catch(
    printError,
  );
  return () => {
    controller.abort();
    return seeding;
  };
}
