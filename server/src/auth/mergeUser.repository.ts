import type {Transaction} from '../database/transaction';

/**
 * The tables whose rows move to an account at sign-in. Reports and snapshots follow their cards.
 * mergeUser.test.ts fails for a table that references a user and would lose its rows.
 */
export const MERGED_TABLE_NAMES = [
  'folders',
  'images',
  'cards',
  'analyses',
  'support_tickets',
];

/** Moves one user's records to another. `transaction` holds both users' locks. */
export async function moveUserRecords(
  transaction: Transaction,
  sourceUserId: string,
  targetUserId: string,
): Promise<void> {
  const statements = [
    `DELETE FROM analyses WHERE user_id = $1
     AND idempotency_key IN (SELECT idempotency_key FROM analyses WHERE user_id = $2)`,
    // A user's folder names are unique, so two folders of one name become one.
    `UPDATE cards SET folder_id = target.id FROM folders source, folders target
     WHERE cards.folder_id = source.id AND source.user_id = $1 AND target.user_id = $2
     AND lower(source.name) = lower(target.name)`,
    `DELETE FROM folders WHERE user_id = $1
     AND lower(name) IN (SELECT lower(name) FROM folders WHERE user_id = $2)`,
    ...MERGED_TABLE_NAMES.map(
      tableName => `UPDATE ${tableName} SET user_id = $2 WHERE user_id = $1`,
    ),
    'UPDATE users SET merged_user_ids = array_append(merged_user_ids, $1) WHERE id = $2',
  ];
  for (const statement of statements) {
    await transaction.query(statement, [sourceUserId, targetUserId]);
  }
}
