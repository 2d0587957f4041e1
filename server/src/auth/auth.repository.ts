import type {User} from '@mintgauge/core';
import type {Queryable} from '../database/pool';
import type {Transaction} from '../database/transaction';

export interface UserRow {
  id: string;
  email: string | null;
  password_hash: string | null;
  merged_user_ids: string[] | null;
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

/**
 * Locks in id order, so two transactions that each lock two users cannot deadlock.
 * The lock mode leaves foreign key checks against the rows unblocked.
 */
export async function lockUsers(
  transaction: Transaction,
  userIds: (string | null)[],
): Promise<UserRow[]> {
  const {rows} = await transaction.query<UserRow>(
    'SELECT * FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
    [userIds],
  );
  return rows;
}

/** Cascades to the user's sessions and records, and releases the images and subscriptions. */
export async function deleteUser(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  await transaction.query('DELETE FROM users WHERE id = $1', [userId]);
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

export async function deleteUserSessions(
  database: Queryable,
  userId: string,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
}
