import type {CornerName} from '@mintgauge/core';
import {sumBy} from 'es-toolkit';
import type {SideWear} from './SideWear';

/** The front's corners, clockwise from the top left. */
export const FRONT_CORNER_NAMES: readonly CornerName[] = [
  'cornerTL',
  'cornerTR',
  'cornerBR',
  'cornerBL',
];

/** Turning a card over reflects its clockwise corner indexes: front and back index sum to a constant, modulo 4. */
const PAGE_TURN_INDEX_SUM = 1;
/** About twice the noise of the summed radius differences. */
const MIN_MISMATCH_REDUCTION_MM = 0.6;

function isPortrait({widthMm, heightMm}: SideWear): boolean {
  return heightMm > widthMm;
}

function reflectIndex(index: number, indexSum: number): number {
  return (indexSum + 4 - index) % 4;
}

function findIndexSum(front: SideWear, back: SideWear): number {
  if (isPortrait(front) && isPortrait(back)) {
    return PAGE_TURN_INDEX_SUM;
  }
  // Makers print a landscape side either way up, so assume that the card was turned like a page between the photos.
  const photoIndexSum =
    PAGE_TURN_INDEX_SUM + front.quarterTurnCount + back.quarterTurnCount;
  // Long edges must meet long edges; if they do not, the card or the phone was also rotated.
  const isConsistent =
    (photoIndexSum % 2 === 1) === (isPortrait(front) === isPortrait(back));
  const assumedSum = isConsistent ? photoIndexSum : photoIndexSum - 1;
  const oppositeSum = assumedSum + 2;
  // Both faces share one silhouette, which can overrule the assumption.
  const computeMismatchMm = (indexSum: number): number =>
    sumBy(front.corners, ({radiusMm}, index) =>
      Math.abs(radiusMm - back.corners[reflectIndex(index, indexSum)].radiusMm),
    );
  return computeMismatchMm(assumedSum) - computeMismatchMm(oppositeSum) >
    MIN_MISMATCH_REDUCTION_MM
    ? oppositeSum
    : assumedSum;
}

/** Names the corners of the back's image, clockwise from its top left, as they are seen from the front. */
export function nameBackCorners(front: SideWear, back: SideWear): CornerName[] {
  const indexSum = findIndexSum(front, back);
  return back.corners.map(
    (_corner, index) => FRONT_CORNER_NAMES[reflectIndex(index, indexSum)],
  );
}
