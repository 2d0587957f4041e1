import {
  convertFromCents,
  type GradedPricesResponse,
  HOUR_MS,
  type PriceResponse,
  summarizePrices,
} from '@mintgauge/core';
import {isEqual, isNotNil, range} from 'es-toolkit';
import {runInUserTransaction} from '../auth/runInUserTransaction';
import type {CardRow} from '../cards/cards.mapper';
import {haveSameMarketQuery, requireCard} from '../cards/cards.service';
import {requireFound} from '../http/ApiError';
import {LOOKUP_LIMIT, runRateLimited} from '../rateLimits/rateLimits.service';
import {findReportRow} from '../reports/reports.repository';
import type {SearchOptions} from './MarketSource';
import {findLatestSnapshot} from './prices.repository';
import {type PriceDependencies, searchMarket} from './searchMarket';
import {buildPriceResponse, recordSearch} from './snapshots.service';

/** How long reading a price repeats "insufficient_data" without another search. */
const EMPTY_RESULT_LIFETIME_MS = HOUR_MS;
const MAX_PSA_GRADE = 10;

/**
 * Searches the market and stores the result, with no rate limit and no connection held during the search.
 * Unless `isRefresh` is set, a result that another request stored meanwhile is returned instead.
 */
export async function priceCard(
  dependencies: PriceDependencies,
  card: CardRow,
  isRefresh: boolean,
  options?: SearchOptions,
): Promise<PriceResponse> {
  const {pool, clock} = dependencies;
  const result = await searchMarket(dependencies, card, options);
  if (result === null) {
    return {status: 'unavailable'};
  }
  const response = await runInUserTransaction(
    pool,
    card.user_id,
    async transaction => {
      const currentCard = await requireCard(transaction, card.user_id, card.id);
      if (!haveSameMarketQuery(card, currentCard)) {
        return null;
      }
      const snapshot =
        isRefresh ||
        isEqual(card.price_checked_at, currentCard.price_checked_at)
          ? await recordSearch(transaction, card, result, clock.getNow())
          : await findLatestSnapshot(transaction, card.id);
      return buildPriceResponse(transaction, card.id, snapshot);
    },
  );
  // A null response means that the identity was corrected during the search, so the listings are another card's.
  return (
    response ??
    priceCard(
      dependencies,
      await requireCard(pool, card.user_id, card.id),
      isRefresh,
      options,
    )
  );
}

/** Counts `lookUpPrices` against the user's hourly limit, unless the market is unavailable. */
function runLookup<Response extends PriceResponse | GradedPricesResponse>(
  dependencies: PriceDependencies,
  userId: string,
  lookUpPrices: () => Promise<Response>,
): Promise<Response> {
  return runRateLimited(
    dependencies,
    {
      limit: LOOKUP_LIMIT,
      subject: userId,
      isCounted: response => response.status !== 'unavailable',
    },
    lookUpPrices,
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
    return buildPriceResponse(pool, cardId, snapshot);
  }
  const takeSnapshot = (): Promise<PriceResponse> =>
    priceCard(dependencies, card, false);
  return card.has_free_price_lookup
    ? takeSnapshot()
    : runLookup(dependencies, userId, takeSnapshot);
}

export async function refreshPrice(
  dependencies: PriceDependencies,
  userId: string,
  cardId: string,
): Promise<PriceResponse> {
  const card = await requireCard(dependencies.pool, userId, cardId);
  return runLookup(dependencies, userId, () =>
    priceCard(dependencies, card, true),
  );
}

async function searchGradedPrices(
  dependencies: PriceDependencies,
  card: CardRow,
  grades: number[],
): Promise<GradedPricesResponse> {
  const results = await Promise.all(
    grades.map(grade =>
      searchMarket(dependencies, {
        ...card,
        slab: {company: 'PSA', grade, certificateNumber: null},
      }),
    ),
  );
  if (!results.every(isNotNil)) {
    return {status: 'unavailable'};
  }
  return {
    status: 'ok',
    currency: card.currency,
    takenAt: dependencies.clock.getNow().toISOString(),
    source: results[0].source,
    prices: results.map(({listings}, index) => {
      const summary = summarizePrices(
        listings.map(listing => listing.priceCents),
      );
      return {
        grade: grades[index],
        median: summary && convertFromCents(summary.medianCents),
        sampleCount: listings.length,
      };
    }),
  };
}

/** Prices the report's card in PSA slabs. Grades above its range are included, since one may be the break-even grade. */
export async function getGradedPrices(
  dependencies: PriceDependencies,
  userId: string,
  reportId: string,
): Promise<GradedPricesResponse> {
  const {pool} = dependencies;
  const report = requireFound(
    await findReportRow(pool, userId, reportId),
    'report',
  );
  const card = await requireCard(pool, userId, report.card_id);
  const grades = range(
    Math.floor(report.measurements.psaGradeRange.minGrade),
    MAX_PSA_GRADE + 1,
  );
  return runLookup(dependencies, userId, () =>
    searchGradedPrices(dependencies, card, grades),
  );
}
