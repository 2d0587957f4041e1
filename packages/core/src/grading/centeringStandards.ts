export const CENTERING_GRADERS = ['PSA', 'BGS', 'CGC', 'SGC'] as const;
export type CenteringGrader = (typeof CENTERING_GRADERS)[number];

/** The largest shares that a grade tolerates. An absent `maxBackShare` is not published. */
export interface CenteringTolerance {
  grade: number;
  maxFrontShare: number;
  maxBackShare?: number;
  isPristine?: boolean;
}

/** The month (YYYY-MM) of the newest copy of the graders' published standards behind `CENTERING_TOLERANCES`. */
export const CENTERING_STANDARDS_DATE = '2026-11';

/** No grader publishes a tolerance below grade 3, so centering beyond every row allows this grade. */
export const GRADE_BEYOND_TOLERANCES = 2;

/** Each grader's rows, best grade first. CGC publishes its rows below 10 for sports and non-sports cards only. */
export const CENTERING_TOLERANCES: Record<
  CenteringGrader,
  readonly CenteringTolerance[]
> = {
  PSA: [
    {grade: 10, maxFrontShare: 55, maxBackShare: 75},
    {grade: 9, maxFrontShare: 60, maxBackShare: 90},
    {grade: 8, maxFrontShare: 65, maxBackShare: 90},
    {grade: 7, maxFrontShare: 70, maxBackShare: 90},
    {grade: 6, maxFrontShare: 80, maxBackShare: 90},
    {grade: 5, maxFrontShare: 85, maxBackShare: 90},
    {grade: 3, maxFrontShare: 90, maxBackShare: 90},
  ],
  BGS: [
    {grade: 10, maxFrontShare: 50, maxBackShare: 55, isPristine: true},
    {grade: 9.5, maxFrontShare: 55, maxBackShare: 60},
    {grade: 9, maxFrontShare: 55, maxBackShare: 70},
    {grade: 8, maxFrontShare: 60, maxBackShare: 80},
    {grade: 7, maxFrontShare: 65, maxBackShare: 90},
    {grade: 6, maxFrontShare: 70, maxBackShare: 95},
    {grade: 5, maxFrontShare: 75, maxBackShare: 95},
    {grade: 4, maxFrontShare: 80, maxBackShare: 100},
    {grade: 3, maxFrontShare: 85, maxBackShare: 100},
  ],
  CGC: [
    {grade: 10, maxFrontShare: 50, isPristine: true},
    {grade: 10, maxFrontShare: 55, maxBackShare: 75},
    {grade: 9, maxFrontShare: 60, maxBackShare: 90},
    {grade: 8, maxFrontShare: 65},
    {grade: 7, maxFrontShare: 70},
    {grade: 6, maxFrontShare: 75},
    {grade: 4, maxFrontShare: 85},
    {grade: 3, maxFrontShare: 90},
  ],
  SGC: [
    {grade: 10, maxFrontShare: 50, isPristine: true},
    {grade: 10, maxFrontShare: 55},
    {grade: 9, maxFrontShare: 60},
    {grade: 8, maxFrontShare: 65},
    {grade: 7, maxFrontShare: 70},
    {grade: 6, maxFrontShare: 75},
    {grade: 5, maxFrontShare: 80},
    {grade: 4, maxFrontShare: 85},
    {grade: 3, maxFrontShare: 90},
  ],
};
