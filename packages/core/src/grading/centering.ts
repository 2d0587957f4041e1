import type {
  AxisLines,
  CenteringLines,
  CenteringPercentages,
} from './report.schema';

/** The product's centering table: the largest share that earns each score. */
const CENTERING_SCORE_TABLE = [
  {maxShare: 55, score: 10},
  {maxShare: 60, score: 9},
  {maxShare: 65, score: 8},
  {maxShare: 70, score: 7},
  {maxShare: 80, score: 6},
] as const;
const LOWEST_CENTERING_SCORE = 5;

/** Returns the left or top border's share of an axis, or null when the axis has no border. */
export function computeAxisPercentage(lines: AxisLines | null): number | null {
  if (lines === null) {
    return null;
  }
  const startBorder = lines.innerStart - lines.outerStart;
  const borderSum = startBorder + (lines.outerEnd - lines.innerEnd);
  return borderSum > 0 ? 100 * (startBorder / borderSum) : null;
}

export function computeCenteringPercentages(
  front: CenteringLines,
  back: CenteringLines | null,
): CenteringPercentages {
  return {
    frontLeft: computeAxisPercentage(front.leftRight),
    frontTop: computeAxisPercentage(front.topBottom),
    backLeft: computeAxisPercentage(back?.leftRight ?? null),
    backTop: computeAxisPercentage(back?.topBottom ?? null),
  };
}

/** Returns the larger side's share as displayed. Mirrored percentages give the same share. */
export function getLargerShare(percentage: number): number {
  return Math.round(Math.max(percentage, 100 - percentage));
}

/** Returns the largest displayed share of the measurable axes, or null when there is none. */
export function findWorstShare(
  percentages: readonly (number | null)[],
): number | null {
  const shares = percentages
    .filter(percentage => percentage !== null)
    .map(getLargerShare);
  return shares.length > 0 ? Math.max(...shares) : null;
}

/** Formats a left or top percentage as a whole-number ratio, such as "55/45". */
export function formatCenteringRatio(percentage: number | null): string | null {
  if (percentage === null) {
    return null;
  }
  const largerShare = getLargerShare(percentage);
  const startShare = percentage >= 50 ? largerShare : 100 - largerShare;
  return `${startShare}/${100 - startShare}`;
}

/** Scores the worst displayed ratio; null when no axis is measurable. */
export function computeCenteringScore(
  percentages: CenteringPercentages,
): number | null {
  const worstShare = findWorstShare(Object.values(percentages));
  if (worstShare === null) {
    return null;
  }
  const row = CENTERING_SCORE_TABLE.find(
    ({maxShare}) => worstShare <= maxShare,
  );
  return row?.score ?? LOWEST_CENTERING_SCORE;
}
