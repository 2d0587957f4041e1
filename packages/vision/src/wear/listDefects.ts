import {
  wearScoresSchema,
  type BoundingBox,
  type CornerName,
  type Defect,
} from '@mintgauge/core';
import {uniqBy} from 'es-toolkit';
import {computeBoundingBox, getRectangleCorners} from '../geometry';
import {clamp} from '../math';
import type {SideMark, WearEvidence} from './collectEvidence';
import {
  convertDamageToScore,
  roundScore,
  sumMarkDamage,
  type WearDamages,
} from './computeDamages';
import type {WearCalibration} from './WearCalibration';

const MAX_EDGE_OR_SURFACE_MARK_COUNT = 6;
/** A sub-score's largest mark is listed whenever the score is below 10; its others only at this score or less. */
const MAX_SECONDARY_MARK_SCORE = 8.5;
/** PSA describes wear as slight down to grade 7, and allows creases and rounding from grade 4. */
const MIN_MINOR_SCORE = 7;
const MIN_MODERATE_SCORE = 4;

interface ScoredMark {
  mark: SideMark;
  score: number;
  corner?: CornerName;
}

/** Gives a sub-score's largest mark that score, and the others a share of its damage in proportion to their own. */
function scoreMarks(
  marks: SideMark[],
  damage: number,
  calibration: WearCalibration,
): ScoredMark[] {
  const markDamages = marks.map(mark => sumMarkDamage([mark], calibration));
  const largestDamage = Math.max(Number.EPSILON, ...markDamages);
  return marks
    .map((mark, index) => ({
      mark,
      score: convertDamageToScore(
        (damage * markDamages[index]) / largestDamage,
      ),
    }))
    .sort((first, second) => first.score - second.score)
    .filter(({score}, index) =>
      index === 0 ? roundScore(score) < 10 : score <= MAX_SECONDARY_MARK_SCORE,
    );
}

function getSeverity(score: number): Defect['severity'] {
  if (score >= MIN_MINOR_SCORE) {
    return 'minor';
  }
  return score >= MIN_MODERATE_SCORE ? 'moderate' : 'severe';
}

function locateInReportImage({
  boundsMm,
  capture: {widthMm, heightMm, marginMm},
}: SideMark): BoundingBox {
  return computeBoundingBox(
    getRectangleCorners(boundsMm).map(({x, y}) => ({
      x: clamp((x + marginMm) / (widthMm + 2 * marginMm), 0, 1),
      y: clamp((y + marginMm) / (heightMm + 2 * marginMm), 0, 1),
    })),
  );
}

/** Returns the marks worth showing, worst first. Every sub-score below 10 has at least one. */
export function listDefects(
  evidence: WearEvidence,
  damages: WearDamages,
  calibration: WearCalibration,
): Defect[] {
  return wearScoresSchema
    .keyof()
    .options.flatMap(name => {
      const scoredMarks = scoreMarks(
        evidence[name],
        damages[name],
        calibration,
      );
      return name === 'edges' || name === 'surface'
        ? scoredMarks.slice(0, MAX_EDGE_OR_SURFACE_MARK_COUNT)
        : uniqBy(scoredMarks, ({mark}) => mark.capture.side).map(
            scoredMark => ({...scoredMark, corner: name}),
          );
    })
    .sort((first, second) => first.score - second.score)
    .map(({mark, score, corner}) => ({
      side: mark.capture.side,
      kind: mark.kind,
      severity: getSeverity(roundScore(score)),
      boundingBox: locateInReportImage(mark),
      ...(corner && {corner}),
    }));
}
