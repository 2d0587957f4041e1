import {
  computeCenteringScore,
  computeOverallGrade,
  type CenteringPercentages,
  type WearScores,
} from '@mintgauge/core';
import {groupBy, mapValues, meanBy, sumBy} from 'es-toolkit';
import {computeSigmoid} from '../../packages/vision/src/math';
import {
  collectEvidence,
  type SideMark,
  type WearEvidence,
} from '../../packages/vision/src/wear/collectEvidence';
import {
  computeDamages,
  convertDamageToScore,
} from '../../packages/vision/src/wear/computeDamages';
import {estimateGradeRange} from '../../packages/vision/src/wear/estimateGradeRange';
import type {SideWear} from '../../packages/vision/src/wear/SideWear';
import type {WearCalibration} from '../../packages/vision/src/wear/WearCalibration';

export interface MeasuredCard {
  grade: number;
  /** The front, then the back if photographed. */
  sides: SideWear[];
  centeringPercentages: CenteringPercentages;
}

/** The fit's starting point. The couplings and each `heavySize` stay fixed: few graded cards show one heavy defect alone. */
const PRIOR_CALIBRATION: WearCalibration = {
  damageCurves: {
    corner_rounding: {lightSize: 0.2, lightWeight: 0.035, heavySize: 1},
    corner_whitening: {lightSize: 0.04, lightWeight: 0.02, heavySize: 3},
    edge_whitening: {lightSize: 0.2, lightWeight: 0.12, heavySize: 6},
    edge_chipping: {lightSize: 1.2, lightWeight: 0.05, heavySize: 3.5},
    dent: {lightSize: 0.3, lightWeight: 0.08, heavySize: 2},
    crease: {lightSize: 0.7, lightWeight: 0.06, heavySize: 7},
    scratch: {lightSize: 0.6, lightWeight: 0.08, heavySize: 40},
    stain: {lightSize: 5, lightWeight: 0.07, heavySize: 40},
  },
  cornerCoupling: 1,
  aspectCoupling: 0.7,
  minGradeKnots: [1, 3.5, 6.5, 9],
  maxGradeKnots: [2.5, 6, 8.5, 10.5],
};
/** Mean loss that moving one parameter by a factor of e must save. */
const PRIOR_PENALTY = 0.02;
/** Cost of a range that misses, in grades of width; set so that about 80% of the ranges hold the grade. */
const RANGE_MISS_COST = 13;
/** A range's ends are rounded, so the miss sets in at half a grade, smoothly over this many grades. */
const RANGE_MISS_SOFTNESS = 0.3;
const SEARCH_STEPS = [0.6, 0.4, 0.4, 0.25, 0.25, 0.15, 0.15, 0.08, 0.08, 0.04];

/** Builds a calibration, calling `readOffset` once per free parameter for its distance from the prior. */
type CalibrationBuilder = (readOffset: () => number) => WearCalibration;

/** Minimizes the loss plus a ridge penalty on the offsets by coordinate search, since the grade formula has no gradient. */
function searchCalibration(
  buildCalibration: CalibrationBuilder,
  computeLoss: (calibration: WearCalibration) => number,
): WearCalibration {
  let offsets: number[] = [];
  let best = buildCalibration(() => {
    offsets.push(0);
    return 0;
  });
  let bestLoss = computeLoss(best);
  for (const step of SEARCH_STEPS.flatMap(size => [size, -size])) {
    for (const index of offsets.keys()) {
      const candidateOffsets = offsets.with(index, offsets[index] + step);
      let readCount = 0;
      const candidate = buildCalibration(() => candidateOffsets[readCount++]);
      const loss =
        computeLoss(candidate) +
        PRIOR_PENALTY * Math.hypot(...candidateOffsets) ** 2;
      if (loss < bestLoss) {
        [offsets, best, bestLoss] = [candidateOffsets, candidate, loss];
      }
    }
  }
  return best;
}

/** Leaves one mark per kind, which gives the same damage in less time. */
function mergeMarks(marks: SideMark[]): SideMark[] {
  return Object.values(groupBy(marks, mark => mark.kind)).map(group => ({
    ...group[0],
    size: sumBy(group, mark => mark.size),
  }));
}

function computeScores(
  evidence: WearEvidence,
  calibration: WearCalibration,
): WearScores {
  return mapValues(computeDamages(evidence, calibration), convertDamageToScore);
}

function shiftKnots(knots: number[], readOffset: () => number): number[] {
  return knots
    .map(knot => knot + readOffset())
    .sort((first, second) => first - second);
}

/** Fits the sub-scores through the overall grade's formula, and then the PSA range by its interval score. */
export function fitCalibration(
  measuredCards: readonly MeasuredCard[],
): WearCalibration {
  const cards = measuredCards.map(card => ({
    ...card,
    evidence: mapValues(
      collectEvidence(card.sides[0], card.sides[1] ?? null),
      mergeMarks,
    ),
    centeringScore: computeCenteringScore(card.centeringPercentages),
  }));
  const scoreCalibration = searchCalibration(
    readOffset => {
      const scaleParameter = (value: number): number =>
        value * Math.exp(readOffset());
      return {
        ...PRIOR_CALIBRATION,
        damageCurves: mapValues(PRIOR_CALIBRATION.damageCurves, curve => ({
          ...curve,
          lightSize: scaleParameter(curve.lightSize),
          lightWeight: scaleParameter(curve.lightWeight),
        })),
      };
    },
    calibration =>
      meanBy(cards, ({evidence, centeringScore, grade}) =>
        // The absolute error, smoothed within half a grade.
        Math.hypot(
          computeOverallGrade(
            computeScores(evidence, calibration),
            centeringScore,
          ) - grade,
          0.5,
        ),
      ),
  );
  const scoredCards = cards.map(card => ({
    ...card,
    lowestScore: Math.min(
      ...Object.values(computeScores(card.evidence, scoreCalibration)),
    ),
  }));
  return searchCalibration(
    readOffset => ({
      ...scoreCalibration,
      minGradeKnots: shiftKnots(PRIOR_CALIBRATION.minGradeKnots, readOffset),
      maxGradeKnots: shiftKnots(PRIOR_CALIBRATION.maxGradeKnots, readOffset),
    }),
    calibration =>
      meanBy(scoredCards, ({lowestScore, sides, grade}) => {
        const {minGrade, maxGrade} = estimateGradeRange(
          lowestScore,
          sides,
          calibration,
        );
        const missGrades = Math.max(minGrade - grade, grade - maxGrade);
        return (
          maxGrade -
          minGrade +
          RANGE_MISS_COST *
            computeSigmoid((missGrades - 0.5) / RANGE_MISS_SOFTNESS)
        );
      }),
  );
}
