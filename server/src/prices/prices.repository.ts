import type {CardRow} from '../cards/cards.mapper';
import type {Queryable} from '../database/pool';
import {insertRow, updateRow} from '../database/rows';
import {
  deleteComparables,
  deleteExclusions,
  insertComparables,
} from './comparables.repository';
import type {Listing} from './MarketSource';
import type {SnapshotRow} from './prices.mapper';

/** Ranks a card with no price of any kind above bulk commons, so that they cannot postpone its first price forever. */
const UNSEARCHED_CARD_RANK_CENTS = 500;

/** Stores a snapshot. Its listings replace those of earlier snapshots, which nothing displays. */
export async function insertSnapshot(
  database: Queryable,
  columns: Omit<SnapshotRow, 'id' | 'is_superseded' | 'is_withdrawn'>,
  listings: Listing[],
): Promise<SnapshotRow> {
  await deleteComparables(database, columns.card_id);
  const snapshot = await insertRow<SnapshotRow>(
    database,
    'price_snapshots',
    columns,
  );
  await insertComparables(database, snapshot.id, listings);
  return snapshot;
}

export function updateSnapshot(
  database: Queryable,
  snapshotId: string,
  columns: Partial<SnapshotRow>,
): Promise<SnapshotRow> {
  return updateRow<SnapshotRow>(
    database,
    'price_snapshots',
    snapshotId,
    columns,
  );
}

/** Returns the snapshot that gives the card its value. */
export async function findLatestSnapshot(
  database: Queryable,
  cardId: string,
): Promise<SnapshotRow | null> {
  const {rows} = await database.query<SnapshotRow>(
    `SELECT * FROM price_snapshots WHERE card_id = $1 AND NOT is_superseded AND NOT is_withdrawn
     ORDER BY taken_at DESC, sequence_number DESC LIMIT 1`,
    [cardId],
  );
  return rows[0] ?? null;
}

/** Also removes the listings and exclusions, which describe the card's previous identity. */
export async function supersedeSnapshots(
  database: Queryable,
  cardId: string,
): Promise<void> {
  await deleteComparables(database, cardId);
  await deleteExclusions(database, cardId);
  await database.query(
    'UPDATE price_snapshots SET is_superseded = true WHERE card_id = $1 AND NOT is_superseded',
    [cardId],
  );
}

/** Returns saved cards that were never searched for or last before `checkedBefore`, most valuable first. */
export async function listStaleCards(
  database: Queryable,
  checkedBefore: Date,
  maxCount: number,
): Promise<CardRow[]> {
  const {rows} = await database.query<CardRow>(
    `SELECT * FROM cards
     WHERE saved_at IS NOT NULL AND coalesce(price_checked_at, valued_at, '-infinity') < $1
     ORDER BY quantity * coalesce(
       estimated_value_cents,
       greatest(purchase_price_cents, CASE WHEN price_checked_at IS NULL THEN $2::bigint ELSE 0 END)
     ) DESC, saved_at, id
     LIMIT $3`,
    [checkedBefore, UNSEARCHED_CARD_RANK_CENTS, maxCount],
  );
  return rows;
}
