import {clamp} from './clamp';

/** Returns the index of the first largest value from `startIndex` up to, but excluding, `endIndex`. */
export function findMaximumIndex(
  values: ArrayLike<number>,
  startIndex = 0,
  endIndex: number = values.length,
): number {
  let maximumIndex = startIndex;
  for (let index = startIndex + 1; index < endIndex; index++) {
    if (values[index] > values[maximumIndex]) {
      maximumIndex = index;
    }
  }
  return maximumIndex;
}

/** Returns the fractional index of the vertex of the parabola through a local maximum and its two neighbours. */
export function interpolatePeakPosition(
  values: ArrayLike<number>,
  peakIndex: number,
): number {
  if (peakIndex <= 0 || peakIndex >= values.length - 1) {
    return peakIndex;
  }
  const previous = values[peakIndex - 1];
  const next = values[peakIndex + 1];
  const curvature = previous - 2 * values[peakIndex] + next;
  return curvature < 0
    ? peakIndex + clamp((previous - next) / (2 * curvature), -0.5, 0.5)
    : peakIndex;
}
