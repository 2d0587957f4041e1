import {NativeModules} from 'react-native';
import type {SqliteDatabase, SqlValue} from '../../../src/platform';
import type {MemorySqlite} from '../../app/MemorySqlite';

interface NativeStatement {
  qid: number;
  sql: string;
  params: SqlValue[];
}

/** As SQLitePlugin.java does: only INSERT, UPDATE and DELETE keep their parameters' types. */
function bindParameters({sql, params}: NativeStatement) {
  return /^\s*(insert|update|delete)\s/i.test(sql)
    ? params
    : params.map(value => String(value ?? ''));
}

function createNativeMethod<Options>(
  run: (options: Options) => Promise<unknown>,
) {
  return (options: Options, onSuccess: () => void, onError: () => void) => {
    run(options).then(onSuccess, onError);
  };
}

/** Puts real SQLite behind react-native-sqlite-storage's own JavaScript, in place of its Android module. */
export async function installSqliteModule(): Promise<MemorySqlite> {
  const sqliteModule = await globalThis.importOutsideJest(
    '../../app/MemorySqlite.ts',
  );
  const sqlite: MemorySqlite = new sqliteModule.MemorySqlite();
  const connections = new Map<string, SqliteDatabase>();
  NativeModules.SQLite = {
    open: createNativeMethod(async ({name}: {name: string}) => {
      connections.set(name, await sqlite.openDatabase(name));
    }),
    close: createNativeMethod(({path}: {path: string}) =>
      connections.get(path)!.close(),
    ),
    delete: createNativeMethod(async ({path}: {path: string}) => {
      if (!sqlite.databases.has(path)) {
        throw new Error(`No database at path=${path}`);
      }
      await sqlite.deleteDatabase(path);
    }),
    backgroundExecuteSqlBatch: createNativeMethod(
      ({
        dbargs,
        executes,
      }: {
        dbargs: {dbname: string};
        executes: NativeStatement[];
      }) =>
        Promise.all(
          executes.map(statement =>
            connections
              .get(dbargs.dbname)!
              .queryRows(statement.sql, bindParameters(statement))
              .then(
                rows => ({
                  qid: statement.qid,
                  type: 'success',
                  result: {rows: [...rows]},
                }),
                ({message}) => ({
                  qid: statement.qid,
                  type: 'error',
                  result: {message},
                }),
              ),
          ),
        ),
    ),
  };
  return sqlite;
}
