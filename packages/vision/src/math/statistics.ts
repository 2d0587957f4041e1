/** Returns the arithmetic mean, or NaN when `values` is empty. */
export function computeMean(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) {
    sum += values[index];
  }
  return sum / values.length;
}

/** Returns the population standard deviation, or NaN when `values` is empty. */
export function computeStandardDeviation(values: ArrayLike<number>): number {
  const mean = computeMean(values);
  let squaredSum = 0;
  for (let index = 0; index < values.length; index++) {
    squaredSum += (values[index] - mean) ** 2;
  }
  return Math.sqrt(squaredSum / values.length);
}

/** Returns the linearly interpolated quantile at `fraction` (0 to 1), or NaN when `values` is empty. */
export function computeQuantile(
  values: ArrayLike<number>,
  fraction: number,
): number {
  const sorted = new Float64Array(values).sort();
  const position = fraction * (sorted.length - 1);
  const lower = sorted[Math.floor(position)];
  return lower + (sorted[Math.ceil(position)] - lower) * (position % 1);
}

/** Returns the median, or NaN when `values` is empty. */
export function computeMedian(values: ArrayLike<number>): number {
  return computeQuantile(values, 0.5);
}
