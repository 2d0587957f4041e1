import {
  amountSchema,
  convertFromCents,
  HOUR_MS,
  MAX_DISPLAYED_COMPARABLES,
  MESSAGES,
  type PriceResponse,
  summarizePrices,
} from '@mintgauge/core';
import {runInUserTransaction} from '../auth/runInUserTransaction';
import {type CardRow, mapMarketQuery} from '../cards/cards.mapper';
import {updateCardRow} from '../cards/cards.repository';
import {haveSameMarketQuery, requireCard} from '../cards/cards.service';
import type {Queryable} from '../database/pool';
import type {Transaction} from '../database/transaction';
import {LOOKUP_LIMIT, runRateLimited} from '../rateLimits/rateLimits.service';
import type {Dependencies} from '../ServerDependencies';
import type {Listing} from './MarketSource';
import {mapSnapshotRow, type SnapshotRow} from './prices.mapper';
import {
  findLatestSnapshot,
  insertSnapshot,
  listComparables,
} from './prices.repository';

/** How long reading a price repeats "insufficient_data" without another search. */
const EMPTY_RESULT_LIFETIME_MS = HOUR_MS;

type PriceDependencies = Dependencies<
  'pool' | 'clock' | 'logger' | 'marketSource'
>;

async function buildPriceResponse(
  database: Queryable,
  snapshot: SnapshotRow | null,
): Promise<PriceResponse> {
  if (snapshot === null) {
    return {status: 'insufficient_data'};
  }
  const listings = await listComparables(
    database,
    snapshot,
    MAX_DISPLAYED_COMPARABLES,
  );
  return {
    status: 'ok',
    ...mapSnapshotRow(snapshot),
    comparables: listings.map(({priceCents, ...listing}) => ({
      ...listing,
      price: convertFromCents(priceCents),
    })),
  };
}

/** Returns the listings in the card's currency, or null when the market is unavailable. */
async function searchMarket(
  {marketSource, logger}: PriceDependencies,
  card: CardRow,
): Promise<Listing[] | null> {
  if (marketSource === null) {
    return null;
  }
  if (card.subject_name === MESSAGES.unknownCard) {
    return [];
  }
  try {
    const listings = await marketSource.searchListings(mapMarketQuery(card));
    return listings.filter(
      ({currency, priceCents}) =>
        currency === card.currency &&
        amountSchema.safeParse(convertFromCents(priceCents)).success,
    );
  } catch (error) {
    logger.warn({err: error}, 'Market search failed');
    return null;
  }
}

/** Stores a search's snapshot and value. With too few listings it returns null, and an earlier value stays. */
async function recordSearch(
  transaction: Transaction,
  card: CardRow,
  source: string,
  listings: Listing[],
  now: Date,
): Promise<SnapshotRow | null> {
  const summary = summarizePrices(listings.map(listing => listing.priceCents));
  await updateCardRow(
    transaction,
    card.id,
    {
      price_checked_at: now,
      has_free_price_lookup: false,
      ...(summary && {
        estimated_value_cents: summary.medianCents,
        valued_at: now,
      }),
    },
    now,
  );
  if (summary === null) {
    return null;
  }
  const columns = {
    user_id: card.user_id,
    card_id: card.id,
    taken_at: now,
    median_cents: summary.medianCents,
    low_cents: summary.lowCents,
    high_cents: summary.highCents,
    sample_count: summary.sampleCount,
    currency: card.currency,
    source,
  };
  return insertSnapshot(transaction, columns, listings);
}

/**
 * Searches the market and stores the result, with no rate limit and no connection held during the search.
 * Unless `isRefresh` is set, a snapshot that another request stored meanwhile is returned instead.
 */
export async function priceCard(
  dependencies: PriceDependencies,
  card: CardRow,
  isRefresh: boolean,
): Promise<PriceResponse> {
  const {pool, clock, marketSource} = dependencies;
  const listings = await searchMarket(dependencies, card);
  if (marketSource === null || listings === null) {
    return {status: 'unavailable'};
  }
  const response = await runInUserTransaction(
    pool,
    card.user_id,
    async transaction => {
      if (
        !haveSameMarketQuery(
          card,
          await requireCard(transaction, card.user_id, card.id),
        )
      ) {
        return null;
      }
      const concurrentSnapshot = isRefresh
        ? null
        : await findLatestSnapshot(transaction, card.id);
      const snapshot =
        concurrentSnapshot ??
        (await recordSearch(
          transaction,
          card,
          marketSource.name,
          listings,
          clock.getNow(),
        ));
      return buildPriceResponse(transaction, snapshot);
    },
  );
  // A null response means that the identity was corrected during the search, so the listings are another card's.
  return (
    response ??
    priceCard(
      dependencies,
      await requireCard(pool, card.user_id, card.id),
      isRefresh,
    )
  );
}

function priceCardWithinLimit(
  dependencies: PriceDependencies,
  card: CardRow,
  isRefresh: boolean,
): Promise<PriceResponse> {
  return runRateLimited(
    dependencies,
    {
      limit: LOOKUP_LIMIT,
      subject: card.user_id,
      isCounted: response => response.status !== 'unavailable',
    },
    () => priceCard(dependencies, card, isRefresh),
  );
}

/** Returns the latest snapshot, and takes one if the card has none. */
export async function getPrice(
  dependencies: PriceDependencies,
  userId: string,
  cardId: string,
): Promise<PriceResponse> {
  const {pool, clock} = dependencies;
  const card = await requireCard(pool, userId, cardId);
  const snapshot = await findLatestSnapshot(pool, cardId);
  const searchAgeMs =
    clock.getNow().getTime() - (card.price_checked_at?.getTime() ?? -Infinity);
  if (snapshot !== null || searchAgeMs < EMPTY_RESULT_LIFETIME_MS) {
    return buildPriceResponse(pool, snapshot);
  }
  return card.has_free_price_lookup
    ? priceCard(dependencies, card, false)
    : priceCardWithinLimit(dependencies, card, false);
}

export async function refreshPrice(
  dependencies: PriceDependencies,
  userId: string,
  cardId: string,
): Promise<PriceResponse> {
  return priceCardWithinLimit(
    dependencies,
    await requireCard(dependencies.pool, userId, cardId),
    true,
  );
}
