import {computeCenteringScore, formatCenteringRatio} from './centering';
import type {
  CenteringPercentages,
  GradeSummary,
  WearScores,
} from './report.schema';

const WEIGHT_PERCENTAGES = {
  corners: 30,
  edges: 20,
  surface: 25,
  centering: 25,
} as const;
/** The overall grade exceeds the lowest sub-score by at most one grade. */
const CAP_HALF_STEPS = 2;

export function getLowestCornerScore(scores: WearScores): number {
  return Math.min(
    scores.cornerTL,
    scores.cornerTR,
    scores.cornerBL,
    scores.cornerBR,
  );
}

/**
 * Returns the weighted grade in half steps, capped at the lowest sub-score plus 1.
 * A null `centeringScore` scales the other weights to 1. The sum is in integers, so a tie always rounds up.
 */
export function computeOverallGrade(
  scores: WearScores,
  centeringScore: number | null,
): number {
  const terms: {score: number; weight: number}[] = [
    {score: getLowestCornerScore(scores), weight: WEIGHT_PERCENTAGES.corners},
    {score: scores.edges, weight: WEIGHT_PERCENTAGES.edges},
    {score: scores.surface, weight: WEIGHT_PERCENTAGES.surface},
  ];
  if (centeringScore !== null) {
    terms.push({score: centeringScore, weight: WEIGHT_PERCENTAGES.centering});
  }
  const weightSum = terms.reduce((sum, term) => sum + term.weight, 0);
  const weightedHalfSteps = terms.reduce(
    (sum, term) => sum + term.weight * term.score * 2,
    0,
  );
  const roundedHalfSteps = Math.floor(
    (2 * weightedHalfSteps + weightSum) / (2 * weightSum),
  );
  const lowestHalfSteps = Math.min(...terms.map(term => term.score * 2));
  return Math.min(roundedHalfSteps, lowestHalfSteps + CAP_HALF_STEPS) / 2;
}

/** Derives the overall grade, centering score and displayed ratios from the measurements. */
export function summarizeGrade(
  measurements: WearScores & {centeringPercentages: CenteringPercentages},
): GradeSummary {
  const percentages = measurements.centeringPercentages;
  const centeringScore = computeCenteringScore(percentages);
  return {
    overall: computeOverallGrade(measurements, centeringScore),
    centeringScore,
    centeringFrontLR: formatCenteringRatio(percentages.frontLeft),
    centeringFrontTB: formatCenteringRatio(percentages.frontTop),
    centeringBackLR: formatCenteringRatio(percentages.backLeft),
    centeringBackTB: formatCenteringRatio(percentages.backTop),
  };
}
