import {mapCorners, type Quadrilateral} from '../geometry';
import type {CardOutline, ImageSize} from '../image';
import {findMaximumIndex} from '../math';
import {matchCardShape} from './matchCardShape';

/** Starts `clockwiseCorners` at the one nearest to the photo's top left, and adds the most probable nominal size. */
export function createCardOutline(
  clockwiseCorners: Quadrilateral,
  photoSize: ImageSize,
): CardOutline {
  const firstIndex = findMaximumIndex(
    clockwiseCorners.map(({x, y}) => -Math.hypot(x, y)),
  );
  const corners = mapCorners(
    clockwiseCorners,
    (_corner, index) => clockwiseCorners[(index + firstIndex) % 4],
  );
  const {widthMm, heightMm} = matchCardShape(corners, photoSize);
  return {corners, widthMm, heightMm};
}
