import {fitLine} from '../math';
import {
  getLineDepthMm,
  getSegmentPosition,
  type StripLine,
} from './borderStrip';
import {computeGaussian} from './computeGaussian';
import type {StraightenedStrip} from './straightenStrip';

/** About the error of the network's estimate. */
const DEPTH_SIGMA_MM = 0.06;
const ITERATION_COUNT = 3;
/** Weight of the initial estimate at each end of the edge; it prevails where few colour steps line up. */
const ESTIMATE_WEIGHT = 0.25;

/** Converts a depth in a straightened strip to a line. A sharp line snaps to the sub-pixel colour steps beside it. */
export function refineLine(
  {steps, skewMm}: StraightenedStrip,
  estimateMm: number,
  isSharp: boolean,
): StripLine {
  const nearbySteps = steps.filter(
    step => isSharp && Math.abs(step.depthMm - estimateMm) < 5 * DEPTH_SIGMA_MM,
  );
  const estimateSamples = [-1, 1].map(x => ({
    x,
    y: estimateMm,
    weight: ESTIMATE_WEIGHT,
  }));
  let line = {intercept: estimateMm, slope: 0};
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const stepSamples = nearbySteps.map(({segment, depthMm, weight}) => {
      const x = getSegmentPosition(segment);
      const proximity = computeGaussian(
        depthMm - getLineDepthMm(line, x),
        DEPTH_SIGMA_MM,
      );
      return {x, y: depthMm, weight: weight * weight * proximity};
    });
    line = fitLine([...estimateSamples, ...stepSamples]);
  }
  return {intercept: line.intercept, slope: line.slope + skewMm};
}
