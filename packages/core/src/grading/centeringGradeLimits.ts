import {findWorstShare} from './centering';
import {
  CENTERING_GRADERS,
  CENTERING_TOLERANCES,
  GRADE_BEYOND_TOLERANCES,
  type CenteringGrader,
} from './centeringStandards';
import type {CenteringPercentages, GradeRange} from './report.schema';

/** The best grade that one grader gives to a card with the measured centering. */
export interface CenteringGradeLimit {
  grader: CenteringGrader;
  maxGrade: number;
  /** `maxGrade` as the grader writes it, such as "9.5" or "Pristine 10". */
  label: string;
}

/** A side with no measurable axis sets no limit. */
const PERFECT_SHARE = 50;

function getGraderLimit(
  grader: CenteringGrader,
  percentages: CenteringPercentages,
): CenteringGradeLimit {
  const {frontLeft, frontTop, backLeft, backTop} = percentages;
  const frontShare = findWorstShare([frontLeft, frontTop]) ?? PERFECT_SHARE;
  const backShare = findWorstShare([backLeft, backTop]) ?? PERFECT_SHARE;
  const tolerance = CENTERING_TOLERANCES[grader].find(
    ({maxFrontShare}, index, tolerances) =>
      frontShare <= maxFrontShare &&
      // A grade with no published back tolerance must still meet those of the grades below it.
      tolerances
        .slice(index)
        .every(({maxBackShare = 100}) => backShare <= maxBackShare),
  );
  const maxGrade = tolerance?.grade ?? GRADE_BEYOND_TOLERANCES;
  return {
    grader,
    maxGrade,
    label: `${tolerance?.isPristine ? 'Pristine ' : ''}${maxGrade}`,
  };
}

/** Returns the best grade that the centering allows at PSA, BGS, CGC and SGC; empty when no axis is measurable. */
export function getCenteringGradeLimits(
  percentages: CenteringPercentages,
): CenteringGradeLimit[] {
  return findWorstShare(Object.values(percentages)) === null
    ? []
    : CENTERING_GRADERS.map(grader => getGraderLimit(grader, percentages));
}

/** Lowers both ends of a range to the best grade that PSA's front and back tolerances allow. */
export function limitGradeRange(
  wearGradeRange: GradeRange,
  percentages: CenteringPercentages,
): GradeRange {
  const limit = getGraderLimit('PSA', percentages).maxGrade;
  return {
    minGrade: Math.min(wearGradeRange.minGrade, limit),
    maxGrade: Math.min(wearGradeRange.maxGrade, limit),
  };
}
