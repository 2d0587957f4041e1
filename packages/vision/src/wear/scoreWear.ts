import type {Defect, GradeRange, WearScores} from '@mintgauge/core';
import {mapValues} from 'es-toolkit';
import fittedCalibration from '../../models/wear-calibration.json' with {type: 'json'};
import {collectEvidence} from './collectEvidence';
import {
  computeDamages,
  convertDamageToScore,
  roundScore,
} from './computeDamages';
import {estimateGradeRange} from './estimateGradeRange';
import {listDefects} from './listDefects';
import type {SideWear} from './SideWear';
import type {WearCalibration} from './WearCalibration';

export interface WearAssessment {
  scores: WearScores;
  /** Worst first. */
  defects: Defect[];
  wearGradeRange: GradeRange;
}

/** Combines both sides' wear into sub-scores, the defects behind them and a likely range on PSA's scale. */
export function scoreWear(
  front: SideWear,
  back: SideWear | null,
  calibration: WearCalibration = fittedCalibration,
): WearAssessment {
  const evidence = collectEvidence(front, back);
  const damages = computeDamages(evidence, calibration);
  const scores = mapValues(damages, convertDamageToScore);
  const range = estimateGradeRange(
    Math.min(...Object.values(scores)),
    back === null ? [front] : [front, back],
    calibration,
  );
  return {
    scores: mapValues(scores, roundScore),
    defects: listDefects(evidence, damages, calibration),
    wearGradeRange: mapValues(range, Math.round),
  };
}
