import {wrap} from 'comlink';
import type {Sqlite} from '../../../src/platform';
import type {CreateSqlite} from './sqlite.worker';

/** Starts SQLite in a worker, the only context with synchronous OPFS access. */
export function createBrowserSqlite(): Promise<Sqlite> {
  const worker = new Worker(new URL('./sqlite.worker.ts', import.meta.url), {
    type: 'module',
  });
  return wrap<CreateSqlite>(worker)();
}
