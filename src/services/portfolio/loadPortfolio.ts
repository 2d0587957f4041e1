import {
  computePortfolioTrend,
  computePurchaseTotals,
  convertFromCents,
  type HoldingHistory,
  type PortfolioTrend,
  type PurchaseTotals,
} from '@mintgauge/core';
import {endOfDay} from 'date-fns/endOfDay';
import {subDays} from 'date-fns/subDays';
import {rangeRight} from 'es-toolkit';
import type {SqliteDatabase} from '../../platform';

export const PERIOD_DAY_COUNTS = [7, 30] as const;
export type PeriodDayCount = (typeof PERIOD_DAY_COUNTS)[number];
export const DEFAULT_PERIOD_DAY_COUNT: PeriodDayCount = 30;

/** The replica runs one statement at a time, so the Collection list waits for at most this many cards. */
const PAGE_SIZE = 250;

export interface Portfolio {
  trends: Record<PeriodDayCount, PortfolioTrend>;
  purchases: PurchaseTotals;
}

interface HoldingRow {
  id: string;
  quantity: number;
  saved_at_ms: number;
  value_cents: number;
  purchase_price_cents: number | null;
  /** Comma-separated "[taken_at_ms,median_cents]" pairs. One row for each card is far cheaper to pass to JavaScript. */
  prices: string | null;
}

/** The index supplies each card's snapshots from the last one before the period, however long its history is. */
const SELECT_HOLDINGS_SQL = `
  SELECT id, quantity, saved_at_ms, value_cents, purchase_price_cents, (
    SELECT group_concat('[' || taken_at_ms || ',' || median_cents || ']') FROM price_snapshots
    WHERE card_id = cards.id AND taken_at_ms >= COALESCE(
      (SELECT MAX(taken_at_ms) FROM price_snapshots WHERE card_id = cards.id AND taken_at_ms <= ?), 0
    )
  ) AS prices
  FROM cards WHERE id > COALESCE(?, '') AND saved_at_ms IS NOT NULL AND value_cents IS NOT NULL
  ORDER BY id LIMIT ${PAGE_SIZE}`;

function parseHoldingRow(row: HoldingRow): HoldingHistory {
  const prices: [number, number][] = JSON.parse(`[${row.prices ?? ''}]`);
  return {
    cardId: row.id,
    quantity: row.quantity,
    savedAtMs: row.saved_at_ms,
    estimatedValue: convertFromCents(row.value_cents),
    purchasePrice:
      row.purchase_price_cents && convertFromCents(row.purchase_price_cents),
    prices: prices
      .map(([timeMs, valueCents]) => ({timeMs, valueCents}))
      .sort((left, right) => left.timeMs - right.timeMs),
  };
}

/** Returns the trends of the saved cards over the local calendar days that end with `today`. */
export async function loadPortfolio(
  database: SqliteDatabase,
  today: Date,
  signal?: AbortSignal,
): Promise<Portfolio> {
  const dayEndsMs = rangeRight(Math.max(...PERIOD_DAY_COUNTS) + 1).map(
    dayCount => endOfDay(subDays(today, dayCount)).getTime(),
  );
  const holdings: HoldingHistory[] = [];
  let rows: HoldingRow[];
  do {
    if (signal?.aborted) {
      throw new Error(
        `loadPortfolio was aborted after holdingCount=${holdings.length}`,
      );
    }
    rows = await database.queryRows<HoldingRow>(SELECT_HOLDINGS_SQL, [
      dayEndsMs[0],
      holdings[holdings.length - 1]?.cardId ?? null,
    ]);
    holdings.push(...rows.map(parseHoldingRow));
  } while (rows.length === PAGE_SIZE);

  const computeTrend = (dayCount: PeriodDayCount): PortfolioTrend =>
    computePortfolioTrend(holdings, dayEndsMs.slice(-dayCount - 1));
  return {
    trends: {7: computeTrend(7), 30: computeTrend(30)},
    purchases: computePurchaseTotals(holdings),
  };
}
