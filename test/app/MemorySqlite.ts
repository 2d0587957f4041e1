import initializeSqlite, {type Database} from '@sqlite.org/sqlite-wasm';
import {
  MAX_SQL_PARAMETERS,
  type Sqlite,
  type SqliteDatabase,
  type SqlValue,
} from '../../src/platform';

const sqliteModule = initializeSqlite();

/** Real SQLite in memory, with old Android's parameter limit. A database outlives `close`, as a file would. */
export class MemorySqlite implements Sqlite {
  readonly databases = new Map<string, Database>();

  async openDatabase(name: string): Promise<SqliteDatabase> {
    const {oo1, capi} = await sqliteModule;
    const database = this.databases.get(name) ?? new oo1.DB(':memory:');
    this.databases.set(name, database);
    capi.sqlite3_limit(
      database,
      capi.SQLITE_LIMIT_VARIABLE_NUMBER,
      MAX_SQL_PARAMETERS,
    );
    let isOpen = true;
    function runStatement(sql: string, parameters: readonly SqlValue[] = []) {
      if (!isOpen) {
        throw new Error(`Database name=${name} is closed`);
      }
      return database.selectObjects(
        sql,
        parameters.length > 0 ? [...parameters] : undefined,
      );
    }
    return {
      queryRows: async (sql, parameters) =>
        runStatement(sql, parameters) as never[],
      executeBatch: async statements =>
        database.transaction(() =>
          statements.forEach(({sql, parameters}) =>
            runStatement(sql, parameters),
          ),
        ),
      async close() {
        isOpen = false;
      },
    };
  }

  /** Returns the bytes of the database's file. */
  async exportDatabase(name: string): Promise<Uint8Array> {
    const {capi} = await sqliteModule;
    return capi.sqlite3_js_db_export(this.databases.get(name)!);
  }

  async importDatabase(name: string, bytes: Uint8Array): Promise<void> {
    const {oo1, capi, wasm} = await sqliteModule;
    const database = new oo1.DB(':memory:');
    database.checkRc(
      capi.sqlite3_deserialize(
        database,
        'main',
        wasm.allocFromTypedArray(new Uint8Array(bytes)),
        bytes.length,
        bytes.length,
        capi.SQLITE_DESERIALIZE_FREEONCLOSE +
          capi.SQLITE_DESERIALIZE_RESIZEABLE,
      ),
    );
    this.databases.set(name, database);
  }

  async deleteDatabase(name: string): Promise<void> {
    this.databases.get(name)?.close();
    this.databases.delete(name);
  }
}
