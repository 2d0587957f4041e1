import type {Card} from '../cards';
import {convertToCents} from '../common';

export interface ValueChange {
  amountCents: number;
  /** The change relative to the starting value; null when that value is zero. */
  fraction: number | null;
}

export interface ValuePoint {
  timeMs: number;
  valueCents: number;
}

/** All the copies of one card. */
export type Holding = Pick<
  Card,
  'estimatedValue' | 'purchasePrice' | 'quantity'
>;

export interface HoldingValue {
  valueCents: number | null;
  costCents: number | null;
  /** Null unless both the value and the cost are known. */
  gain: ValueChange | null;
}

export function computeChange(
  startCents: number,
  endCents: number,
): ValueChange {
  const amountCents = endCents - startCents;
  return {
    amountCents,
    fraction: startCents === 0 ? null : amountCents / startCents,
  };
}

/** Returns the change from the first to the last of `points`, which must not be empty. */
export function computeSeriesChange(
  points: readonly ValuePoint[],
): ValueChange {
  return computeChange(
    points[0].valueCents,
    points[points.length - 1].valueCents,
  );
}

/** Values a holding at its latest median. A missing price stays null and never counts as zero. */
export function computeHoldingValue({
  estimatedValue,
  purchasePrice,
  quantity,
}: Holding): HoldingValue {
  const [valueCents, costCents] = [estimatedValue, purchasePrice].map(amount =>
    amount === null ? null : convertToCents(amount) * quantity,
  );
  return {
    valueCents,
    costCents,
    gain:
      valueCents === null || costCents === null
        ? null
        : computeChange(costCents, valueCents),
  };
}
