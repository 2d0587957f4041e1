import type {Sqlite, SqliteDatabase} from '../../platform';

export interface Migration {
  /** Ascending from 1. A released migration never changes. */
  version: number;
  statements: readonly string[];
}

/** Opens a database and applies each pending migration in its own transaction. */
export async function openMigratedDatabase(
  sqlite: Sqlite,
  name: string,
  migrations: readonly Migration[],
): Promise<SqliteDatabase> {
  const database = await sqlite.openDatabase(name);
  const [{user_version: currentVersion}] = await database.queryRows<{
    user_version: number;
  }>('PRAGMA user_version');
  for (const {version, statements} of migrations) {
    if (version > currentVersion) {
      await database.executeBatch(
        [...statements, `PRAGMA user_version = ${version}`].map(sql => ({sql})),
      );
    }
  }
  return database;
}
