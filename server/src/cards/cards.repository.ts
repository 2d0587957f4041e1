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
