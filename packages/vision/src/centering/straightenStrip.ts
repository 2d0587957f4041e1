import {findMaximumIndex} from '../math';
import {
  getSegmentPosition,
  SEGMENT_COUNT,
  type BorderStrip,
} from './borderStrip';
import {findColorSteps, type ColorStep} from './findColorSteps';

/** Displacement at the ends of an edge. 0.6 mm is a print rotated by about one degree. */
const MAX_SKEW_MM = 0.6;
/** Sagitta of an edge from a warped card or lens distortion. */
const MAX_BOW_MM = 0.36;
const SEARCH_STEP_MM = 0.04;
/** Shallower steps belong to the card's cut edge, which a rotated print is not parallel to. */
const MIN_PRINT_DEPTH_MM = 0.6;
const HISTOGRAM_BIN_MM = 0.04;
const HISTOGRAM_BIN_COUNT = 320;
/** Share of the score given up per millimetre of displacement, so that a strip without lines stays as it is. */
const DISPLACEMENT_PENALTY = 0.12;

export interface StraightenedStrip extends BorderStrip {
  /** Per segment, how much deeper than their mean the printed lines lie. */
  offsetsMm: Float32Array;
  /** The linear part of `offsetsMm`, at the end of the edge. */
  skewMm: number;
  /** Colour steps with their segment's offset subtracted. */
  steps: ColorStep[];
}

function computeOffsets(skewMm: number, bowMm: number): Float32Array {
  return new Float32Array(SEGMENT_COUNT).map((_, segment) => {
    const position = getSegmentPosition(segment);
    return skewMm * position + bowMm * (position * position - 1 / 3);
  });
}

/** Returns the energy of the steps' depth histogram, which peaks when the offsets align them into lines. */
function scoreAlignment(
  steps: readonly ColorStep[],
  offsetsMm: Float32Array,
): number {
  const histogram = new Float32Array(HISTOGRAM_BIN_COUNT);
  for (const {segment, depthMm, weight} of steps) {
    histogram[
      Math.max(0, (depthMm - offsetsMm[segment]) / HISTOGRAM_BIN_MM) | 0
    ] += weight * weight;
  }
  let energy = 0;
  for (let bin = 1; bin < HISTOGRAM_BIN_COUNT - 1; bin++) {
    const smoothed =
      histogram[bin - 1] + 2 * histogram[bin] + histogram[bin + 1];
    energy += smoothed * smoothed;
  }
  return energy;
}

function searchDisplacement(
  steps: readonly ColorStep[],
  limitMm: number,
  getOffsets: (displacementMm: number) => Float32Array,
): number {
  const stepCount = Math.round(limitMm / SEARCH_STEP_MM);
  const displacements = Array.from(
    {length: 2 * stepCount + 1},
    (_, index) => (index - stepCount) * SEARCH_STEP_MM,
  );
  const scores = displacements.map(
    displacementMm =>
      scoreAlignment(steps, getOffsets(displacementMm)) *
      (1 - DISPLACEMENT_PENALTY * Math.abs(displacementMm)),
  );
  return displacements[findMaximumIndex(scores)];
}

/** Estimates the skew and bow of a strip's printed lines relative to the card's edge. Mean depths are unchanged. */
export function straightenStrip(strip: BorderStrip): StraightenedStrip {
  const steps = findColorSteps(strip);
  const printSteps = steps.filter(step => step.depthMm > MIN_PRINT_DEPTH_MM);
  const skewMm = searchDisplacement(printSteps, MAX_SKEW_MM, value =>
    computeOffsets(value, 0),
  );
  const bowMm = searchDisplacement(printSteps, MAX_BOW_MM, value =>
    computeOffsets(skewMm, value),
  );
  const offsetsMm = computeOffsets(skewMm, bowMm);
  return {
    ...strip,
    offsetsMm,
    skewMm,
    steps: steps.map(({segment, depthMm, weight}) => ({
      segment,
      depthMm: depthMm - offsetsMm[segment],
      weight,
    })),
  };
}
