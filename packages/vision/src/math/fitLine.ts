/** One observation of `y` at `x`. `weight` defaults to 1. */
export interface LineSample {
  x: number;
  y: number;
  weight?: number;
}

/** The line `y = intercept + slope * x`. */
export interface LineFit {
  intercept: number;
  slope: number;
}

export interface RobustLineFit extends LineFit {
  /** Share of the total sample weight within `tolerance` of the line. */
  inlierFraction: number;
}

export interface RobustLineOptions {
  /** Largest residual of an inlier, in units of `y`. */
  tolerance: number;
}

/** 12 evenly spaced samples give 66 hypotheses, several of them outlier-free when a third of the samples are inliers. */
const HYPOTHESIS_SAMPLE_COUNT = 12;
const REWEIGHTING_ITERATION_COUNT = 4;

/** Fits a line by weighted least squares. The slope is 0 when all samples share one `x`. */
export function fitLine(samples: readonly LineSample[]): LineFit {
  let weightSum = 0;
  let xSum = 0;
  let ySum = 0;
  for (const {x, y, weight = 1} of samples) {
    weightSum += weight;
    xSum += weight * x;
    ySum += weight * y;
  }
  const xMean = xSum / weightSum;
  const yMean = ySum / weightSum;
  let variance = 0;
  let covariance = 0;
  for (const {x, y, weight = 1} of samples) {
    variance += weight * (x - xMean) ** 2;
    covariance += weight * (x - xMean) * (y - yMean);
  }
  const slope = variance > Number.EPSILON ? covariance / variance : 0;
  return {intercept: yMean - slope * xMean, slope};
}

/** Returns the sample's weight multiplied by Tukey's biweight of its residual. */
function computeBiweight(
  {x, y, weight = 1}: LineSample,
  line: LineFit,
  tolerance: number,
): number {
  const residual = (y - line.intercept - line.slope * x) / tolerance;
  return weight * Math.max(0, 1 - residual * residual) ** 2;
}

/**
 * Fits a line that ignores outliers: a deterministic consensus search over sample pairs, then iteratively reweighted
 * least squares. Returns null when fewer than two samples have a positive weight.
 */
export function fitRobustLine(
  allSamples: readonly LineSample[],
  {tolerance}: RobustLineOptions,
): RobustLineFit | null {
  const samples = allSamples.filter(({weight = 1}) => weight > 0);
  if (samples.length < 2) {
    return null;
  }
  const stride = Math.max(
    1,
    Math.floor(samples.length / HYPOTHESIS_SAMPLE_COUNT),
  );
  let line = fitLine(samples);
  let bestSupport = 0;
  for (let first = 0; first < samples.length; first += stride) {
    for (
      let second = first + stride;
      second < samples.length;
      second += stride
    ) {
      const hypothesis = fitLine([samples[first], samples[second]]);
      let support = 0;
      for (const sample of samples) {
        support += computeBiweight(sample, hypothesis, tolerance);
      }
      if (support > bestSupport) {
        bestSupport = support;
        line = hypothesis;
      }
    }
  }
  for (
    let iteration = 0;
    bestSupport > 0 && iteration < REWEIGHTING_ITERATION_COUNT;
    iteration++
  ) {
    line = fitLine(
      samples.map(sample => ({
        x: sample.x,
        y: sample.y,
        weight: computeBiweight(sample, line, tolerance),
      })),
    );
  }
  let totalWeight = 0;
  let inlierWeight = 0;
  for (const sample of samples) {
    const {weight = 1} = sample;
    totalWeight += weight;
    inlierWeight += computeBiweight(sample, line, tolerance) > 0 ? weight : 0;
  }
  return {...line, inlierFraction: inlierWeight / totalWeight};
}
