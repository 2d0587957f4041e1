import {fitLine} from '../math';
import {
  getSegmentPosition,
  MEASURING_POSITION,
  SEGMENT_COUNT,
} from './borderStrip';
import {computeGaussian} from './computeGaussian';
import type {StraightenedStrip} from './straightenStrip';

/** About the error of the network's estimate. */
const DEPTH_SIGMA_MM = 0.06;
const ITERATION_COUNT = 3;
/** Weight of the initial estimate at each end of the edge; it prevails where few colour steps line up. */
const ESTIMATE_WEIGHT = 0.25;
const MEASURING_SEGMENT = Math.floor(
  (SEGMENT_COUNT * (MEASURING_POSITION + 1)) / 2,
);

/** Snaps a line of a straightened strip to the sub-pixel colour steps beside it. Returns its depth at `MEASURING_POSITION`. */
export function refineLineDepth(
  {steps, offsetsMm}: StraightenedStrip,
  estimateMm: number,
  isSharp: boolean,
): number {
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
      return {
        x,
        y: depthMm,
        weight:
          weight *
          weight *
          computeGaussian(
            depthMm - line.intercept - line.slope * x,
            DEPTH_SIGMA_MM,
          ),
      };
    });
    line = fitLine([...estimateSamples, ...stepSamples]);
  }
  return (
    line.intercept +
    line.slope * MEASURING_POSITION +
    offsetsMm[MEASURING_SEGMENT]
  );
}
