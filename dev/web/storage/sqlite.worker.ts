import initializeSqlite, {
  type Database,
  type PreparedStatement,
} from '@sqlite.org/sqlite-wasm';
import {expose, proxy} from 'comlink';
import type {Sqlite, SqliteDatabase, SqlValue} from '../../../src/platform';
import {acquireStorageLock} from './storageLock';

/** A database, its rollback journal and two temporary files. */
const FILES_PER_DATABASE = 4;

function wrapDatabase(database: Database): SqliteDatabase {
  return {
    queryRows: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      database.selectObjects(sql, [...parameters]) as Row[],
    async executeBatch(statements) {
      const preparedBySql = new Map<string, PreparedStatement>();
      try {
        database.transaction(() => {
          for (const {sql, parameters = []} of statements) {
            const prepared = preparedBySql.get(sql) ?? database.prepare(sql);
            preparedBySql.set(sql, prepared);
            if (parameters.length > 0) {
              prepared.bind([...parameters]);
            }
            prepared.stepReset();
          }
        });
      } finally {
        preparedBySql.forEach(prepared => prepared.finalize());
      }
    },
    close: async () => database.close(),
  };
}

async function createSqlite(): Promise<Sqlite> {
  const [sqlite] = await Promise.all([
    initializeSqlite(),
    acquireStorageLock(),
  ]);
  const pool = await sqlite.installOpfsSAHPoolVfs({directory: '/databases'});
  return proxy<Sqlite>({
    async openDatabase(name) {
      await pool.reserveMinimumCapacity(
        pool.getFileCount() + FILES_PER_DATABASE,
      );
      return proxy(wrapDatabase(new pool.OpfsSAHPoolDb(`/${name}`)));
    },
    async deleteDatabase(name) {
      pool.unlink(`/${name}`);
    },
  });
}

export type CreateSqlite = typeof createSqlite;

expose(createSqlite);
