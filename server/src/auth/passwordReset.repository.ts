import type {Queryable} from '../database/pool';

/** Replaces the account's earlier reset, if any. Does nothing for an address with no account. */
export async function savePasswordReset(
  database: Queryable,
  resetId: string,
  email: string,
  expiresAt: Date,
): Promise<void> {
  await database.query(
    `INSERT INTO password_resets (id, user_id, expires_at) SELECT $1, id, $3 FROM users WHERE email = $2
     ON CONFLICT (user_id) DO UPDATE SET id = $1, code_hash = NULL, expires_at = $3`,
    [resetId, email, expiresAt],
  );
}

/** Returns the account's address, or null when the reset has expired, or was used or replaced. */
export async function assignResetCode(
  database: Queryable,
  resetId: string,
  codeHash: Buffer,
  now: Date,
): Promise<string | null> {
  const {rows} = await database.query<{email: string}>(
    `UPDATE password_resets SET code_hash = $2 FROM users
     WHERE password_resets.id = $1 AND expires_at > $3 AND users.id = user_id RETURNING email`,
    [resetId, codeHash, now],
  );
  return rows[0]?.email ?? null;
}

/** Returns false when the user has no unexpired reset with this code. */
export async function consumeResetCode(
  database: Queryable,
  userId: string,
  codeHash: Buffer,
  now: Date,
): Promise<boolean> {
  const {rowCount} = await database.query(
    'DELETE FROM password_resets WHERE user_id = $1 AND code_hash = $2 AND expires_at > $3',
    [userId, codeHash, now],
  );
  return rowCount === 1;
}
