import {
  computeOverallGrade,
  type Defect,
  type GradeRange,
  type WearScores,
} from '@mintgauge/core';
import {clamp} from '../math';
import type {SideWear, WearMark} from './SideWear';

export interface WearAssessment {
  scores: WearScores;
  defects: Defect[];
  wearGradeRange: GradeRange;
}

const MAX_DEFECT_COUNT = 12;

function scoreMarks(marks: WearMark[], referenceAreaMm2: number): number {
  const areaMm2 = marks.reduce((sum, mark) => sum + mark.areaMm2, 0);
  return clamp(
    Math.round(20 - 4 * Math.log1p(areaMm2 / referenceAreaMm2)) / 2,
    1,
    10,
  );
}

/** Combines both sides' wear into sub-scores, defects and a likely range on PSA's scale. */
export function scoreWear(
  front: SideWear,
  back: SideWear | null,
): WearAssessment {
  const marks = (back === null ? [front] : [front, back]).flatMap(wear =>
    wear.marks.map(mark => ({...mark, side: wear.side})),
  );
  const scoreCorner = (index: number): number =>
    scoreMarks(
      marks.filter(
        mark =>
          mark.cornerIndex === (mark.side === 'front' ? index : index ^ 1),
      ),
      0.4,
    );
  const scores = {
    cornerTL: scoreCorner(0),
    cornerTR: scoreCorner(1),
    cornerBR: scoreCorner(2),
    cornerBL: scoreCorner(3),
    edges: scoreMarks(
      marks.filter(mark => mark.kind === 'edge_whitening'),
      2,
    ),
    surface: scoreMarks(
      marks.filter(mark => mark.kind === 'scratch'),
      6,
    ),
  };
  const grade = Math.round(computeOverallGrade(scores, null));
  return {
    scores,
    defects: marks
      .sort((first, second) => second.areaMm2 - first.areaMm2)
      .slice(0, MAX_DEFECT_COUNT)
      .map(({side, kind, areaMm2, boundingBox}) => ({
        side,
        kind,
        severity: areaMm2 > 1 ? 'moderate' : 'minor',
        boundingBox,
      })),
    wearGradeRange: {
      minGrade: Math.max(1, grade - 2),
      maxGrade: Math.min(10, grade + 1),
    },
  };
}
