import {chunk, partition} from 'es-toolkit';
import type {Photo} from '../../platform';
import {formatCount} from '../../utils/formatters';
import {findPhotoError} from '../capture/findPhotoError';

export interface PairedPhotos {
  /** For each card, its front and possibly its back. */
  photoSets: Photo[][];
  /** A last photo that has no back. */
  unpairedFront: Photo | null;
  /** Says how many cards were left out and why; null if none was. */
  errorMessage: string | null;
}

/** Splits picked photos into cards. An unusable photo removes its whole card, so that later pairs stay aligned. */
export function pairPhotos(
  photos: readonly Photo[],
  hasBacks: boolean,
): PairedPhotos {
  const sideCount = hasBacks ? 2 : 1;
  const [invalidSets, validSets] = partition(
    chunk(photos, sideCount),
    photoSet => photoSet.some(findPhotoError),
  );
  const firstError = invalidSets.flat().map(findPhotoError).find(Boolean);
  return {
    photoSets: validSets.filter(photoSet => photoSet.length === sideCount),
    unpairedFront:
      validSets.find(photoSet => photoSet.length < sideCount)?.[0] ?? null,
    errorMessage: firstError
      ? `${formatCount(invalidSets.length, 'card')} not added. ${firstError}`
      : null,
  };
}
