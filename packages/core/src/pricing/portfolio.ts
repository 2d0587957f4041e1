import {
  computeChange,
  type Holding,
  type ValueChange,
  computeHoldingValue,
  type ValuePoint,
} from './valuation';

const MAX_MOVER_COUNT = 5;

export interface HoldingHistory extends Holding {
  cardId: string;
  savedAtMs: number;
  /** The medians of one copy, oldest first. */
  prices: readonly ValuePoint[];
}

export interface Mover {
  cardId: string;
  /** The change of all copies together. */
  change: ValueChange;
}

export interface PortfolioTrend {
  /** One point for each day since the first on which a saved card had a price. The last is the collection's total. */
  points: ValuePoint[];
  gainers: Mover[];
  losers: Mover[];
}

/** The totals of the cards that have both a purchase price and a value. */
export interface PurchaseTotals {
  cardCount: number;
  costCents: number;
  gain: ValueChange;
}

/** Returns the holding's value on each day from the first on which it was both saved and priced. */
function listDailyValues(
  holding: HoldingHistory,
  dayEndsMs: readonly number[],
): number[] {
  const {valueCents} = computeHoldingValue(holding);
  if (valueCents === null) {
    return [];
  }
  const {prices, savedAtMs, quantity} = holding;
  const valuesCents: number[] = [];
  let priceCount = 0;
  for (let dayIndex = 0; dayIndex < dayEndsMs.length - 1; dayIndex++) {
    const dayEndMs = dayEndsMs[dayIndex];
    while (
      priceCount < prices.length &&
      prices[priceCount].timeMs <= dayEndMs
    ) {
      priceCount++;
    }
    if (priceCount > 0 && savedAtMs <= dayEndMs) {
      valuesCents.push(prices[priceCount - 1].valueCents * quantity);
    }
  }
  valuesCents.push(valueCents);
  return valuesCents;
}

/**
 * Values today's holdings on each of `dayEndsMs`, which ascend and end with today. Before the day on which a card was
 * added or first priced, it counts at that day's value, so only a price change moves the series.
 */
export function computePortfolioTrend(
  holdings: readonly HoldingHistory[],
  dayEndsMs: readonly number[],
): PortfolioTrend {
  const points = dayEndsMs.map(timeMs => ({timeMs, valueCents: 0}));
  const movers: Mover[] = [];
  let firstDayIndex = points.length;
  for (const holding of holdings) {
    const valuesCents = listDailyValues(holding, dayEndsMs);
    if (valuesCents.length === 0) {
      continue;
    }
    const entryDayIndex = points.length - valuesCents.length;
    firstDayIndex = Math.min(firstDayIndex, entryDayIndex);
    for (let dayIndex = 0; dayIndex < points.length; dayIndex++) {
      points[dayIndex].valueCents +=
        valuesCents[Math.max(0, dayIndex - entryDayIndex)];
    }
    movers.push({
      cardId: holding.cardId,
      change: computeChange(
        valuesCents[0],
        valuesCents[valuesCents.length - 1],
      ),
    });
  }
  const rankMovers = (sign: number): Mover[] =>
    movers
      .filter(({change}) => Math.sign(change.amountCents) === sign)
      .sort(
        (left, right) =>
          sign * (right.change.amountCents - left.change.amountCents),
      )
      .slice(0, MAX_MOVER_COUNT);
  return {
    points: points.slice(firstDayIndex),
    gainers: rankMovers(1),
    losers: rankMovers(-1),
  };
}

export function computePurchaseTotals(
  holdings: readonly Holding[],
): PurchaseTotals {
  const totals = {cardCount: 0, costCents: 0};
  let totalValueCents = 0;
  for (const {valueCents, costCents} of holdings.map(computeHoldingValue)) {
    if (valueCents !== null && costCents !== null) {
      totals.cardCount++;
      totals.costCents += costCents;
      totalValueCents += valueCents;
    }
  }
  return {...totals, gain: computeChange(totals.costCents, totalValueCents)};
}
