import type {Queryable} from '../database/pool';
import {insertRow} from '../database/rows';
import type {Listing} from './MarketSource';
import type {SnapshotRow} from './prices.mapper';

export async function insertSnapshot(
  database: Queryable,
  columns: Omit<SnapshotRow, 'id' | 'is_superseded'>,
  listings: Listing[],
): Promise<SnapshotRow> {
  const snapshot = await insertRow<SnapshotRow>(
    database,
    'price_snapshots',
    columns,
  );
  const fields = [
    'title',
    'priceCents',
    'currency',
    'listingUrl',
    'imageUrl',
  ] as const;
  await database.query(
    `INSERT INTO comparables (snapshot_id, title, price_cents, currency, listing_url, image_url, sort_index)
     SELECT $1, * FROM unnest($2::text[], $3::bigint[], $4::text[], $5::text[], $6::text[]) WITH ORDINALITY`,
    [
      snapshot.id,
      ...fields.map(field => listings.map(listing => listing[field])),
    ],
  );
  return snapshot;
}

/** Returns the latest snapshot of the card's current identity. */
export async function findLatestSnapshot(
  database: Queryable,
  cardId: string,
): Promise<SnapshotRow | null> {
  const {rows} = await database.query<SnapshotRow>(
    `SELECT * FROM price_snapshots WHERE card_id = $1 AND NOT is_superseded
     ORDER BY taken_at DESC, sequence_number DESC LIMIT 1`,
    [cardId],
  );
  return rows[0] ?? null;
}

/** Returns the best matches among the listings that trimming kept. */
export async function listComparables(
  database: Queryable,
  snapshot: SnapshotRow,
  maxCount: number,
): Promise<Listing[]> {
  const {rows} = await database.query<Listing>(
    `SELECT title, price_cents AS "priceCents", currency, listing_url AS "listingUrl", image_url AS "imageUrl"
     FROM comparables WHERE snapshot_id = $1 AND price_cents BETWEEN $2 AND $3 ORDER BY sort_index LIMIT $4`,
    [snapshot.id, snapshot.low_cents, snapshot.high_cents, maxCount],
  );
  return rows;
}

export async function supersedeSnapshots(
  database: Queryable,
  cardId: string,
): Promise<void> {
  await database.query(
    'UPDATE price_snapshots SET is_superseded = true WHERE card_id = $1 AND NOT is_superseded',
    [cardId],
  );
}
