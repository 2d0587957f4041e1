import type {Queryable} from '../database/pool';
import type {Listing} from './MarketSource';

export interface StoredListing extends Listing {
  snapshotId: string;
  isExcluded: boolean;
}

const LISTING_FIELDS = [
  'id',
  'title',
  'priceCents',
  'currency',
  'listingUrl',
  'imageUrl',
] as const;

export async function insertComparables(
  database: Queryable,
  snapshotId: string,
  listings: Listing[],
): Promise<void> {
  await database.query(
    `INSERT INTO comparables (snapshot_id, listing_id, title, price_cents, currency, listing_url, image_url, sort_index)
     SELECT $1, * FROM unnest($2::text[], $3::text[], $4::bigint[], $5::text[], $6::text[], $7::text[]) WITH ORDINALITY`,
    [
      snapshotId,
      ...LISTING_FIELDS.map(field => listings.map(listing => listing[field])),
    ],
  );
}

/** Returns the listings of the card's newest snapshot, best match first. */
export async function listComparables(
  database: Queryable,
  cardId: string,
): Promise<StoredListing[]> {
  const {rows} = await database.query<StoredListing>(
    `SELECT listing_id AS id, title, price_cents AS "priceCents", comparables.currency, listing_url AS "listingUrl",
       image_url AS "imageUrl", snapshot_id AS "snapshotId", excluded_listings.card_id IS NOT NULL AS "isExcluded"
     FROM comparables JOIN price_snapshots ON price_snapshots.id = snapshot_id
     LEFT JOIN excluded_listings USING (card_id, listing_id)
     WHERE card_id = $1 ORDER BY sort_index`,
    [cardId],
  );
  return rows;
}

export async function deleteComparables(
  database: Queryable,
  cardId: string,
): Promise<void> {
  await database.query(
    'DELETE FROM comparables WHERE snapshot_id IN (SELECT id FROM price_snapshots WHERE card_id = $1)',
    [cardId],
  );
}

export async function findExcludedIds(
  database: Queryable,
  cardId: string,
): Promise<Set<string>> {
  const {rows} = await database.query<{listing_id: string}>(
    'SELECT listing_id FROM excluded_listings WHERE card_id = $1',
    [cardId],
  );
  return new Set(rows.map(row => row.listing_id));
}

export async function storeExclusion(
  database: Queryable,
  cardId: string,
  listingId: string,
  isExcluded: boolean,
): Promise<void> {
  await database.query(
    isExcluded
      ? 'INSERT INTO excluded_listings (card_id, listing_id) VALUES ($1, $2) ON CONFLICT DO NOTHING'
      : 'DELETE FROM excluded_listings WHERE card_id = $1 AND listing_id = $2',
    [cardId, listingId],
  );
}

export async function deleteExclusions(
  database: Queryable,
  cardId: string,
): Promise<void> {
  await database.query('DELETE FROM excluded_listings WHERE card_id = $1', [
    cardId,
  ]);
}
