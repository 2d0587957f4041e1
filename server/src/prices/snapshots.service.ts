import {
  MAX_DISPLAYED_COMPARABLES,
  type PriceResponse,
  type PriceSummary,
  summarizePrices,
} from '@mintgauge/core';
import {partition} from 'es-toolkit';
import {runInUserTransaction} from '../auth/runInUserTransaction';
import type {CardRow} from '../cards/cards.mapper';
import {updateCardRow} from '../cards/cards.repository';
import {requireCard} from '../cards/cards.service';
import type {Queryable} from '../database/pool';
import type {Transaction} from '../database/transaction';
import {requireFound} from '../http/ApiError';
import type {Dependencies} from '../ServerDependencies';
import {
  findExcludedIds,
  listComparables,
  storeExclusion,
} from './comparables.repository';
import type {Listing} from './MarketSource';
import {
  mapComparable,
  mapSnapshotRow,
  mapSummaryColumns,
  type SnapshotRow,
} from './prices.mapper';
import {
  findLatestSnapshot,
  insertSnapshot,
  updateSnapshot,
} from './prices.repository';
import type {MarketResult} from './searchMarket';

async function summarizeIncludedListings(
  database: Queryable,
  cardId: string,
  listings: Listing[],
): Promise<PriceSummary | null> {
  const excludedIds = await findExcludedIds(database, cardId);
  return summarizePrices(
    listings
      .filter(({id}) => !excludedIds.has(id))
      .map(listing => listing.priceCents),
  );
}

function mapValueColumns(snapshot: SnapshotRow | null): Partial<CardRow> {
  return {
    estimated_value_cents: snapshot?.median_cents ?? null,
    valued_at: snapshot?.taken_at ?? null,
  };
}

/** Returns `snapshot` with the best matches among the listings that trimming kept. */
export async function buildPriceResponse(
  database: Queryable,
  cardId: string,
  snapshot: SnapshotRow | null,
): Promise<PriceResponse> {
  const [excludedListings, includedListings] = partition(
    await listComparables(database, cardId),
    listing => listing.isExcluded,
  );
  const excludedComparables =
    excludedListings.length > 0
      ? excludedListings.map(mapComparable)
      : undefined;
  if (snapshot === null) {
    return {status: 'insufficient_data', excludedComparables};
  }
  const comparables = includedListings
    .filter(
      ({snapshotId, priceCents}) =>
        snapshotId === snapshot.id &&
        priceCents >= snapshot.low_cents &&
        priceCents <= snapshot.high_cents,
    )
    .slice(0, MAX_DISPLAYED_COMPARABLES)
    .map(mapComparable);
  return {
    status: 'ok',
    ...mapSnapshotRow(snapshot),
    comparables,
    excludedComparables,
  };
}

/** Stores a search's snapshot and value. With too few listings it returns null, and an earlier value stays. */
export async function recordSearch(
  transaction: Transaction,
  card: CardRow,
  {source, listings}: MarketResult,
  now: Date,
): Promise<SnapshotRow | null> {
  const summary = await summarizeIncludedListings(
    transaction,
    card.id,
    listings,
  );
  const snapshot =
    summary &&
    (await insertSnapshot(
      transaction,
      {
        user_id: card.user_id,
        card_id: card.id,
        taken_at: now,
        currency: card.currency,
        source,
        ...mapSummaryColumns(summary),
      },
      listings,
    ));
  await updateCardRow(
    transaction,
    card.id,
    {
      price_checked_at: now,
      has_free_price_lookup: false,
      ...(snapshot && mapValueColumns(snapshot)),
    },
    now,
  );
  return snapshot;
}

/**
 * Excludes or restores a listing and recomputes its snapshot, which keeps its date. While too few listings remain,
 * the snapshot is withdrawn and the card has its earlier value, if any.
 */
export function setExclusion(
  {pool, clock}: Dependencies<'pool' | 'clock'>,
  userId: string,
  {
    cardId,
    listingId,
    isExcluded,
  }: {cardId: string; listingId: string; isExcluded: boolean},
): Promise<PriceResponse> {
  return runInUserTransaction(pool, userId, async transaction => {
    await requireCard(transaction, userId, cardId);
    const listings = await listComparables(transaction, cardId);
    const {snapshotId} = requireFound(
      listings.find(({id}) => id === listingId) ?? null,
      'listing',
    );
    await storeExclusion(transaction, cardId, listingId, isExcluded);
    const summary = await summarizeIncludedListings(
      transaction,
      cardId,
      listings,
    );
    await updateSnapshot(transaction, snapshotId, {
      is_withdrawn: summary === null,
      ...(summary && mapSummaryColumns(summary)),
    });
    const snapshot = await findLatestSnapshot(transaction, cardId);
    await updateCardRow(
      transaction,
      cardId,
      mapValueColumns(snapshot),
      clock.getNow(),
    );
    return buildPriceResponse(transaction, cardId, snapshot);
  });
}
