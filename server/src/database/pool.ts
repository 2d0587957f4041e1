import pg from 'pg';

const DEFAULT_POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 30_000;

export type Pool = pg.Pool;
/** The pool or an open transaction. */
export type Queryable = Pick<pg.ClientBase, 'query'>;

export interface PoolOptions {
  size?: number;
  /** PostgreSQL ends a transaction that sends no statement for this long. Default: no limit. */
  idleTransactionTimeoutMs?: number;
  /** Receives the error of each lost connection. A query on that connection rejects separately. */
  onConnectionError?: (error: Error) => void;
}

/** Returns a pool that replaces lost connections and reads `bigint` columns as numbers. */
export function createPool(
  databaseUrl: string,
  {
    size = DEFAULT_POOL_SIZE,
    idleTransactionTimeoutMs,
    onConnectionError,
  }: PoolOptions = {},
): Pool {
  const types = new pg.TypeOverrides();
  // Cents, counts and sequence values all stay below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: idleTransactionTimeoutMs,
    keepAlive: true,
    types,
  });
  // An "error" event with no listener ends the process. The pool only repeats its idle clients' events.
  pool.on('connect', client =>
    client.on('error', error => onConnectionError?.(error)),
  );
  pool.on('error', () => {});
  return pool;
}
