import {clamp, findMaximumIndex} from '../math';
import {computeGaussian} from './computeGaussian';
import type {FrameCandidate} from './FrameCandidate';

/** Typical shift of the print against the cut; 0.45 mm is 58/42 on a 3 mm border. */
const PRINT_SHIFT_SIGMA_MM = 0.45;
/** Narrow margins are also held to this spread of their share. */
const SHARE_SIGMA_POINTS = 7;
/** Relative likelihood of any larger shift, for two real borders. */
const MISCUT_LIKELIHOOD = 0.05;
/** Relative likelihood that two other elements were never meant to be symmetric. */
const ASYMMETRY_LIKELIHOOD = 0.08;
/** Most designs have one margin all round, so the two axes' border sums agree to within this. */
const MARGIN_SUM_SIGMA_MM = 0.35;
const UNEQUAL_MARGIN_LIKELIHOOD = 0.25;
/** A border opposite a caption is a matched pair only when the other axis confirms their sum. */
const UNEQUAL_MIXED_MARGIN_LIKELIHOOD = 0.03;
const UNKNOWN_MARGIN_LIKELIHOOD = 0.4;
/** Concentric lines of one frame give nearly the same share, so they support each other. */
const AGREEMENT_SIGMA_POINTS = 2;
/** The posterior needed to report an axis grows with its share, because a wrong extreme ratio caps the grade. */
const REQUIRED_CONFIDENCE = {
  base: 0.25,
  perPointOver55: 0.025,
  maximum: 0.6,
} as const;

/** The lines that measure one axis: left and right, or top and bottom. */
export type FramePair = readonly [start: FrameCandidate, end: FrameCandidate];

/** One explanation of an axis. A null `pair` means that there is nothing to measure. */
interface AxisHypothesis {
  pair: FramePair | null;
  weight: number;
}

function sumWeights(
  hypotheses: readonly AxisHypothesis[],
  getFactor: (pair: FramePair | null) => number,
): number {
  return hypotheses.reduce(
    (sum, {pair, weight}) => sum + weight * getFactor(pair),
    0,
  );
}

function getMarginSumMm([start, end]: FramePair): number {
  return start.depthMm + end.depthMm;
}

function getStartPercentage(pair: FramePair): number {
  return (100 * pair[0].depthMm) / getMarginSumMm(pair);
}

function computeShiftLikelihood(pair: FramePair): number {
  return Math.min(
    computeGaussian(
      (pair[0].depthMm - pair[1].depthMm) / 2,
      PRINT_SHIFT_SIGMA_MM,
    ),
    computeGaussian(getStartPercentage(pair) - 50, SHARE_SIGMA_POINTS),
  );
}

/** Returns the probability that a candidate is a border whose inner and outer lines are both right. */
function getBorderConfidence({
  borderProbability,
  cutEdge,
}: FrameCandidate): number {
  return borderProbability * cutEdge.confidence;
}

function listHypotheses(
  startCandidates: readonly FrameCandidate[],
  endCandidates: readonly FrameCandidate[],
): AxisHypothesis[] {
  const hypotheses: AxisHypothesis[] = [];
  let borderlessProbability = 1;
  for (const start of startCandidates) {
    for (const end of endCandidates) {
      const probability = start.probability * end.probability;
      const borderProbability =
        getBorderConfidence(start) * getBorderConfidence(end);
      const shiftLikelihood =
        computeShiftLikelihood([start, end]) +
        MISCUT_LIKELIHOOD * borderProbability;
      hypotheses.push({
        pair: [start, end],
        weight: probability * shiftLikelihood,
      });
      borderlessProbability -= probability * borderProbability;
    }
  }
  return [
    ...hypotheses,
    {pair: null, weight: ASYMMETRY_LIKELIHOOD * borderlessProbability},
  ];
}

function computeMarginLikelihood(
  pair: FramePair | null,
  crossPair: FramePair | null,
): number {
  if (pair === null || crossPair === null) {
    return UNKNOWN_MARGIN_LIKELIHOOD;
  }
  const mixedShare = Math.abs(
    pair[0].borderProbability - pair[1].borderProbability,
  );
  return (
    UNEQUAL_MARGIN_LIKELIHOOD * (1 - mixedShare) +
    UNEQUAL_MIXED_MARGIN_LIKELIHOOD * mixedShare +
    computeGaussian(
      getMarginSumMm(pair) - getMarginSumMm(crossPair),
      MARGIN_SUM_SIGMA_MM,
    )
  );
}

function computeAgreement(
  pair: FramePair | null,
  otherPair: FramePair | null,
): number {
  return pair === null || otherPair === null
    ? 0
    : computeGaussian(
        getStartPercentage(pair) - getStartPercentage(otherPair),
        AGREEMENT_SIGMA_POINTS,
      );
}

function selectPair(
  hypotheses: readonly AxisHypothesis[],
  crossHypotheses: readonly AxisHypothesis[],
): FramePair | null {
  const posterior = hypotheses.map(({pair, weight}) => ({
    pair,
    weight:
      weight *
      sumWeights(crossHypotheses, crossPair =>
        computeMarginLikelihood(pair, crossPair),
      ),
  }));
  const totalWeight = sumWeights(posterior, () => 1);
  const confidences = posterior.map(
    ({pair}) =>
      sumWeights(posterior, otherPair => computeAgreement(pair, otherPair)) /
      totalWeight,
  );
  const bestIndex = findMaximumIndex(
    posterior.map(({weight}, index) => weight * confidences[index] ** 2),
  );
  const {pair} = posterior[bestIndex];
  if (pair === null) {
    return null;
  }
  const {base, perPointOver55, maximum} = REQUIRED_CONFIDENCE;
  const pointsOver55 = Math.abs(getStartPercentage(pair) - 50) - 5;
  return confidences[bestIndex] >=
    clamp(base + perPointOver55 * pointsOver55, base, maximum)
    ? pair
    : null;
}

/** Chooses opposite lines as pairs, each axis in the light of the other. Candidates are in `BORDER_EDGES` order. */
export function selectFrame([
  left,
  right,
  top,
  bottom,
]: readonly (readonly FrameCandidate[])[]): {
  leftRight: FramePair | null;
  topBottom: FramePair | null;
} {
  const horizontal = listHypotheses(left, right);
  const vertical = listHypotheses(top, bottom);
  return {
    leftRight: selectPair(horizontal, vertical),
    topBottom: selectPair(vertical, horizontal),
  };
}
