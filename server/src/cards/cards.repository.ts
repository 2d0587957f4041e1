import type {Queryable} from '../database/pool';
import {findOwnedRow, insertRow, updateRow} from '../database/rows';
import type {CardRow} from './cards.mapper';

export function findCardRow(
  database: Queryable,
  userId: string,
  cardId: string,
): Promise<CardRow | null> {
  return findOwnedRow<CardRow>(database, 'cards', userId, cardId);
}

export function insertCardRow(
  database: Queryable,
  columns: Partial<CardRow>,
  now: Date,
): Promise<CardRow> {
  return insertRow<CardRow>(database, 'cards', {
    ...columns,
    created_at: now,
    updated_at: now,
  });
}

export function updateCardRow(
  database: Queryable,
  cardId: string,
  columns: Partial<CardRow>,
  now: Date,
): Promise<CardRow> {
  return updateRow<CardRow>(database, 'cards', cardId, {
    ...columns,
    updated_at: now,
  });
}

/** Also deletes the cards' reports and snapshots. */
export async function deleteCardRows(
  database: Queryable,
  cardIds: string[],
): Promise<void> {
  await database.query('DELETE FROM cards WHERE id = ANY($1)', [cardIds]);
}

export async function ownsAllCards(
  database: Queryable,
  userId: string,
  cardIds: string[],
): Promise<boolean> {
  const {rowCount} = await database.query(
    `SELECT FROM unnest($2::uuid[]) AS requested (id) LEFT JOIN cards USING (id)
     WHERE user_id IS DISTINCT FROM $1 LIMIT 1`,
    [userId, cardIds],
  );
  return rowCount === 0;
}

export async function saveCardRows(
  database: Queryable,
  cardIds: string[],
  folderId: string | null,
  now: Date,
): Promise<void> {
  await database.query(
    'UPDATE cards SET folder_id = $2, saved_at = coalesce(saved_at, $3), updated_at = $3 WHERE id = ANY($1)',
    [cardIds, folderId, now],
  );
}
