import type {LocatedSide} from '../detection';
import {samplePlanes} from '../detection/samplePlanes';

/** Local contrast of a card's face on a square grid, scaled to unit length. Lighting and framing hardly change it. */
export type PhotoFingerprint = Float32Array;

const GRID_SIZE = 24;
/** The Laplacian needs one more cell on each side. */
const SAMPLED_SIZE = GRID_SIZE + 2;
const MIN_DUPLICATE_CORRELATION = 0.9;

export function computePhotoFingerprint({
  photo,
  detection,
}: Pick<LocatedSide, 'photo' | 'detection'>): PhotoFingerprint {
  const green = samplePlanes(photo, detection.outline.corners, {
    width: SAMPLED_SIZE,
    height: SAMPLED_SIZE,
    tapCountX: 6,
    tapCountY: 6,
  }).subarray(SAMPLED_SIZE ** 2);
  const laplacian = Float32Array.from(
    {length: GRID_SIZE ** 2},
    (_value, index) => {
      const center =
        (Math.floor(index / GRID_SIZE) + 1) * SAMPLED_SIZE +
        (index % GRID_SIZE) +
        1;
      return (
        4 * green[center] -
        green[center - 1] -
        green[center + 1] -
        green[center - SAMPLED_SIZE] -
        green[center + SAMPLED_SIZE]
      );
    },
  );
  const length = Math.hypot(...laplacian) || 1;
  return laplacian.map(value => value / length);
}

function rotateFingerprint(fingerprint: PhotoFingerprint): PhotoFingerprint {
  return fingerprint.map(
    (_value, index) =>
      fingerprint[
        (GRID_SIZE - 1 - (index % GRID_SIZE)) * GRID_SIZE +
          Math.floor(index / GRID_SIZE)
      ],
  );
}

/** Returns true when both photos show the same face, in any rotation: one file twice, or one side photographed twice. */
export function isDuplicatePhoto(
  front: PhotoFingerprint,
  back: PhotoFingerprint,
): boolean {
  let rotated = back;
  for (let quarterTurns = 0; quarterTurns < 4; quarterTurns++) {
    if (
      rotated.reduce((sum, value, index) => sum + value * front[index], 0) >
      MIN_DUPLICATE_CORRELATION
    ) {
      return true;
    }
    rotated = rotateFingerprint(rotated);
  }
  return false;
}
