import type {Queryable} from '../database/pool';
import type {Transaction} from '../database/transaction';

export async function lockKey(
  transaction: Transaction,
  keyHash: Buffer,
): Promise<void> {
  await transaction.query('SELECT pg_advisory_xact_lock($1)', [
    keyHash.readBigInt64BE(),
  ]);
}

/** Returns when the key will have fewer than `limit` unexpired events, or null if it has now. */
export async function findLimitEnd(
  database: Queryable,
  keyHash: Buffer,
  limit: number,
  now: Date,
): Promise<Date | null> {
  const {rows} = await database.query<{expires_at: Date}>(
    `SELECT expires_at FROM rate_limit_events WHERE key_hash = $1 AND expires_at > $2
     ORDER BY expires_at DESC OFFSET $3 LIMIT 1`,
    [keyHash, now, limit - 1],
  );
  return rows[0]?.expires_at ?? null;
}

export async function insertEvent(
  database: Queryable,
  keyHash: Buffer,
  expiresAt: Date,
): Promise<number> {
  const {rows} = await database.query<{id: number}>(
    'INSERT INTO rate_limit_events (key_hash, expires_at) VALUES ($1, $2) RETURNING id',
    [keyHash, expiresAt],
  );
  return rows[0].id;
}

export async function deleteEvent(
  database: Queryable,
  eventId: number,
): Promise<void> {
  await database.query('DELETE FROM rate_limit_events WHERE id = $1', [
    eventId,
  ]);
}

export async function deleteExpiredEvents(
  database: Queryable,
  now: Date,
): Promise<void> {
  await database.query('DELETE FROM rate_limit_events WHERE expires_at <= $1', [
    now,
  ]);
}
