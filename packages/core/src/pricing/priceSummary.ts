const MIN_PRICE_SAMPLE_COUNT = 3;
/** One price in this many is dropped from each end. */
const TRIM_DIVISOR = 10;

export interface PriceSummary {
  medianCents: number;
  lowCents: number;
  highCents: number;
  /** The number of prices before trimming. */
  sampleCount: number;
}

/**
 * Returns the median and range without the top and bottom 10%, or null for fewer than 3 prices.
 * A median that falls on half a cent rounds up.
 */
export function summarizePrices(
  pricesCents: readonly number[],
): PriceSummary | null {
  const sampleCount = pricesCents.length;
  if (sampleCount < MIN_PRICE_SAMPLE_COUNT) {
    return null;
  }
  const trimCount = Math.floor(sampleCount / TRIM_DIVISOR);
  const trimmed = [...pricesCents]
    .sort((left, right) => left - right)
    .slice(trimCount, sampleCount - trimCount);
  const middleIndex = (trimmed.length - 1) / 2;
  const middleSum =
    trimmed[Math.floor(middleIndex)] + trimmed[Math.ceil(middleIndex)];
  return {
    medianCents: Math.round(middleSum / 2),
    lowCents: trimmed[0],
    highCents: trimmed[trimmed.length - 1],
    sampleCount,
  };
}
