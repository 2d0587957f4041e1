import SQLite from 'react-native-sqlite-storage';
import type {Sqlite, SqliteDatabase, SqlValue} from '../Sqlite';

declare module 'react-native-sqlite-storage' {
  interface SQLiteDatabase {
    sqlBatch(statements: [string, SqlValue[]][]): Promise<unknown>;
  }
}

SQLite.enablePromise(true);

/** On iOS this is Library/LocalDatabase, which is excluded from backups. */
const LOCATION = 'default';

function wrapDatabase(database: SQLite.SQLiteDatabase): SqliteDatabase {
  return {
    async queryRows(sql, parameters = []) {
      const [resultSet] = await database.executeSql(sql, [...parameters]);
      return resultSet.rows.raw();
    },
    async executeBatch(statements) {
      await database.sqlBatch(
        statements.map(({sql, parameters = []}) => [sql, [...parameters]]),
      );
    },
    async close() {
      // The driver queues statements but not close, which fails during a transaction.
      await database.executeSql('SELECT 1');
      await database.close();
    },
  };
}

export const nativeSqlite: Sqlite = {
  openDatabase: async name =>
    wrapDatabase(await SQLite.openDatabase({name, location: LOCATION})),
  async deleteDatabase(name) {
    // The driver rejects the deletion of a missing database, and opening creates it.
    await (await nativeSqlite.openDatabase(name)).close();
    await SQLite.deleteDatabase({name, location: LOCATION});
  },
};
