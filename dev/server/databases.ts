import pg from 'pg';
import {getErrorCode} from '../../server/src/database/errorCodes';
import {
  explainDatabaseError,
  UNKNOWN_DATABASE,
} from '../../server/src/database/explainDatabaseError';

/** Returns the URL of another database on the same server. */
export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  // The URL class refuses the valid socket form postgres://user@/database.
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(new pg.Client(databaseUrl).database ?? '');
}

async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw explainDatabaseError(error, databaseUrl);
  } finally {
    await client.end();
  }
}

export function createDatabase(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
  return runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${template} ENCODING 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (getErrorCode((error as Error).cause) !== UNKNOWN_DATABASE) {
      throw error;
    }
    await createDatabase(databaseUrl);
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}
