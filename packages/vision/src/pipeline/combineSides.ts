import {
  type AnalysisKind,
  type AnalysisRefusal,
  deriveMeasurements,
  type GradeMeasurements,
} from '@mintgauge/core';
import {type CardReading, identifyCard} from '../identity';
import {isDuplicatePhoto} from '../quality';
import {FRONT_CORNER_NAMES, nameBackCorners, scoreWear} from '../wear';
import type {SideCondition, SideResult} from './analyzeSide';
import {getModelVersion} from './models';

export interface AnalyzedCard {
  status: 'ok';
  cardConfidence: number;
  reading: CardReading;
  measurements: GradeMeasurements | null;
  images: {front: Uint8Array; back: Uint8Array | null; thumbnail: Uint8Array};
}

function combineConditions(
  front: SideCondition,
  back: SideCondition | null,
): GradeMeasurements {
  const {scores, defects, wearGradeRange} = scoreWear(
    front.wear,
    back?.wear ?? null,
  );
  return deriveMeasurements({
    ...scores,
    defects,
    wearGradeRange,
    geometry: {
      front: {...front.geometry, cornerNames: [...FRONT_CORNER_NAMES]},
      back: back && {
        ...back.geometry,
        cornerNames: nameBackCorners(front.wear, back.wear),
      },
    },
    modelVersion: getModelVersion(),
  });
}

/** Combines the sides of one card. An identification ignores a refused back; a grade reports the refusal. */
export function combineSides(
  kind: AnalysisKind,
  front: SideResult,
  backResult: SideResult | null,
): AnalyzedCard | AnalysisRefusal {
  if (front.status !== 'ok') {
    return front;
  }
  if (kind === 'grade' && backResult !== null && backResult.status !== 'ok') {
    return backResult;
  }
  const back = backResult?.status === 'ok' ? backResult : null;
  if (
    front.condition &&
    back?.condition &&
    isDuplicatePhoto(front.condition.fingerprint, back.condition.fingerprint)
  ) {
    return {status: 'image_rejected', side: 'back', reason: 'duplicate_photo'};
  }
  return {
    status: 'ok',
    cardConfidence: front.cardConfidence,
    reading: identifyCard(front.reading, back?.reading ?? null),
    measurements:
      front.condition &&
      combineConditions(front.condition, back?.condition ?? null),
    images: {
      front: front.imageJpeg,
      back: back?.imageJpeg ?? null,
      thumbnail: front.thumbnailJpeg,
    },
  };
}
