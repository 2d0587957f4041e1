import type {GradeRange} from '@mintgauge/core';
import {clamp} from '../math';
import type {SideCapture} from './SideWear';
import type {WearCalibration} from './WearCalibration';

/** Below this resolution, whitening 0.1 mm wide covers less than a pixel. */
const FULL_DETAIL_PIXELS_PER_MM = 10;
/** Grades by which each limit of the photos extends the range downwards. The graded sets vary too little to fit these. */
const HIDDEN_WEAR_GRADES = {
  perResolutionHalving: 0.5,
  missingBack: 0.5,
};

function interpolateKnots(knots: readonly number[], score: number): number {
  const position = ((score - 1) / 9) * (knots.length - 1);
  const index = Math.min(Math.floor(position), knots.length - 2);
  return knots[index] + (position - index) * (knots[index + 1] - knots[index]);
}

function estimateHiddenWear(captures: readonly SideCapture[]): number {
  const pixelsPerMm = Math.min(
    ...captures.map(capture => capture.sourcePixelsPerMm),
  );
  return (
    HIDDEN_WEAR_GRADES.perResolutionHalving *
      Math.max(0, Math.log2(FULL_DETAIL_PIXELS_PER_MM / pixelsPerMm)) +
    (captures.length === 1 ? HIDDEN_WEAR_GRADES.missingBack : 0)
  );
}

/** Returns the unrounded ends of the likely range on PSA's scale, for the lowest wear score from 1 to 10. */
export function estimateGradeRange(
  lowestScore: number,
  captures: readonly SideCapture[],
  calibration: WearCalibration,
): GradeRange {
  const maxGrade = clamp(
    interpolateKnots(calibration.maxGradeKnots, lowestScore),
    1,
    10,
  );
  const minGrade =
    interpolateKnots(calibration.minGradeKnots, lowestScore) -
    estimateHiddenWear(captures);
  return {minGrade: clamp(minGrade, 1, maxGrade), maxGrade};
}
