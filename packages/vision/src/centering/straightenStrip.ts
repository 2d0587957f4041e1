import {findMaximumIndex} from '../math';
import {
  getLineDepthMm,
  getSegmentPosition,
  SEGMENT_COUNT,
  type BorderStrip,
} from './borderStrip';
import {findColorSteps, type ColorStep} from './findColorSteps';
import type {CutEdge} from './locateCutEdges';

/** Displacement at the ends of an edge. 0.6 mm is a print rotated by about one degree. */
const MAX_SKEW_MM = 0.6;
/** Sagitta of an edge from a warped card or lens distortion. */
const MAX_BOW_MM = 0.36;
const SEARCH_STEP_MM = 0.04;
/** Shallower steps belong to the card's cut edge, which a rotated print is not parallel to. */
const MIN_PRINT_DEPTH_MM = 0.6;
/** Weaker steps are mostly texture; they are many and add little to a sum of squared weights. */
const MIN_ALIGNMENT_WEIGHT = 0.25;
const HISTOGRAM_BIN_MM = 0.04;
const HISTOGRAM_BIN_COUNT = 360;
/** Share of the score given up per millimetre of displacement, so that a strip without lines stays as it is. */
const DISPLACEMENT_PENALTY = 0.12;

export interface StraightenedStrip extends BorderStrip {
  cutEdge: CutEdge;
  /** Per segment, the depth of a curve that follows `cutEdge` on average and is parallel to the printed lines. */
  offsetsMm: Float32Array;
  /** Growth of the print's distance from `cutEdge`, from the middle to the end of the edge. */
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
  // Starting above 0 lets the displacement penalty decide when there are no steps.
  let energy = 1;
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

function subtractOffsets(
  steps: readonly ColorStep[],
  offsetsMm: Float32Array,
): ColorStep[] {
  return steps.map(({segment, depthMm, weight}) => ({
    segment,
    depthMm: depthMm - offsetsMm[segment],
    weight,
  }));
}

/** Estimates the skew and bow of a strip's printed lines relative to `cutEdge`, which becomes depth 0. */
export function straightenStrip(
  strip: BorderStrip,
  cutEdge: CutEdge,
): StraightenedStrip {
  const cutDepthsMm = new Float32Array(SEGMENT_COUNT).map((_, segment) =>
    getLineDepthMm(cutEdge, getSegmentPosition(segment)),
  );
  const steps = findColorSteps(strip);
  const strongSteps = steps.filter(step => step.weight > MIN_ALIGNMENT_WEIGHT);
  const printSteps = subtractOffsets(strongSteps, cutDepthsMm).filter(
    step => step.depthMm > MIN_PRINT_DEPTH_MM,
  );
  const skewMm = searchDisplacement(printSteps, MAX_SKEW_MM, value =>
    computeOffsets(value, 0),
  );
  const bowMm = searchDisplacement(printSteps, MAX_BOW_MM, value =>
    computeOffsets(skewMm, value),
  );
  const offsetsMm = computeOffsets(skewMm, bowMm).map(
    (offsetMm, segment) => offsetMm + cutDepthsMm[segment],
  );
  return {
    ...strip,
    cutEdge,
    offsetsMm,
    skewMm,
    steps: subtractOffsets(steps, offsetsMm),
  };
}
