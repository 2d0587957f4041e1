import type {User} from '@mintgauge/core';
import type {Queryable} from '../database/pool';
import type {Transaction} from '../database/transaction';

/** The tables whose rows move to an account at sign-in. Reports and snapshots follow their cards. */
const MERGED_TABLE_NAMES = ['folders', 'images', 'cards', 'analyses'];

export interface UserRow {
  id: string;
  email: string | null;
  password_hash: string | null;
  created_at: Date;
}

export function mapUserRow(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    isAnonymous: row.email === null,
    createdAt: row.created_at.toISOString(),
  };
}

export async function insertAnonymousUser(
  database: Queryable,
  now: Date,
): Promise<UserRow> {
  const {rows} = await database.query<UserRow>(
    'INSERT INTO users (created_at) VALUES ($1) RETURNING *',
    [now],
  );
  return rows[0];
}

export async function findUserByEmail(
  database: Queryable,
  email: string,
): Promise<UserRow | null> {
  const {rows} = await database.query<UserRow>(
    'SELECT * FROM users WHERE email = $1',
    [email],
  );
  return rows[0] ?? null;
}

/** The lock mode leaves foreign key checks against the row unblocked. */
export async function findUserForUpdate(
  transaction: Transaction,
  userId: string,
): Promise<UserRow | null> {
  const {rows} = await transaction.query<UserRow>(
    'SELECT * FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [userId],
  );
  return rows[0] ?? null;
}

export async function updateCredentials(
  database: Queryable,
  userId: string,
  email: string,
  passwordHash: string,
): Promise<UserRow> {
  const {rows} = await database.query<UserRow>(
    'UPDATE users SET email = $2, password_hash = $3 WHERE id = $1 RETURNING *',
    [userId, email, passwordHash],
  );
  return rows[0];
}

export async function insertSession(
  database: Queryable,
  userId: string,
  tokenHash: Buffer,
  now: Date,
): Promise<void> {
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, created_at) VALUES ($1, $2, $3)',
    [tokenHash, userId, now],
  );
}

export async function findSessionUserId(
  database: Queryable,
  tokenHash: Buffer,
): Promise<string | null> {
  const {rows} = await database.query<{user_id: string}>(
    'SELECT user_id FROM sessions WHERE token_hash = $1',
    [tokenHash],
  );
  return rows[0]?.user_id ?? null;
}

export async function deleteSession(
  database: Queryable,
  tokenHash: Buffer,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [
    tokenHash,
  ]);
}

export async function findAnonymousUserIdForUpdate(
  transaction: Transaction,
  tokenHash: Buffer,
): Promise<string | null> {
  const {rows} = await transaction.query<{id: string}>(
    `SELECT id FROM users JOIN sessions ON user_id = id
     WHERE token_hash = $1 AND email IS NULL FOR UPDATE OF users`,
    [tokenHash],
  );
  return rows[0]?.id ?? null;
}

/** Moves one user's records to another, and deletes the first user. `transaction` holds both users' locks. */
export async function mergeUser(
  transaction: Transaction,
  sourceUserId: string,
  targetUserId: string,
): Promise<void> {
  const userIds = [sourceUserId, targetUserId];
  await transaction.query(
    `DELETE FROM analyses WHERE user_id = $1
     AND idempotency_key IN (SELECT idempotency_key FROM analyses WHERE user_id = $2)`,
    userIds,
  );
  for (const tableName of MERGED_TABLE_NAMES) {
    await transaction.query(
      `UPDATE ${tableName} SET user_id = $2 WHERE user_id = $1`,
      userIds,
    );
  }
  await transaction.query('DELETE FROM users WHERE id = $1', [sourceUserId]);
}
