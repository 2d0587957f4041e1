import {matchCardShape, STANDARD_SIZE} from '../detection/matchCardShape';
import {computeSourcePixelsPerMm} from '../geometry';
import type {CardOutline, ImageSize} from '../image';

/** A typical border width: past it, a corner and the border beside it are both missing. */
const MAX_CORNER_OVERHANG_MM = 3;
/** With no edge to find, the outline ends within this distance of the photo's border. */
const BORDER_CONTACT_MM = 3;
/** A Yu-Gi-Oh! card is 4% narrower than the standard shape. */
const MAX_SHORTFALL_FRACTION = 0.07;
const STANDARD_RATIO = STANDARD_SIZE.longSideMm / STANDARD_SIZE.shortSideMm;

/** Returns true when the photo's border cuts through the card. A crop along the card's edges does not count. */
export function isEdgeCutOff(
  outline: CardOutline,
  photoSize: ImageSize,
): boolean {
  const insetsMm = outline.corners.map(
    ({x, y}) =>
      Math.min(x, y, photoSize.width - x, photoSize.height - y) /
      computeSourcePixelsPerMm(outline),
  );
  const touchesBorder = insetsMm.map(
    (insetMm, index) =>
      Math.max(insetMm, insetsMm[(index + 1) % 4]) < BORDER_CONTACT_MM,
  );
  const {aspectRatio} = matchCardShape(outline.corners, photoSize);
  // When a whole edge is out of view, the outline follows the photo's border and is too short in that direction.
  const isShortened = touchesBorder.some((touches, edgeIndex) => {
    const depthRatio = edgeIndex % 2 === 0 ? 1 / aspectRatio : aspectRatio;
    const isStandard = [STANDARD_RATIO, 1 / STANDARD_RATIO].some(
      ratio => Math.abs(depthRatio / ratio - 1) < MAX_SHORTFALL_FRACTION,
    );
    return (
      touches &&
      !touchesBorder[(edgeIndex + 2) % 4] &&
      !isStandard &&
      depthRatio < STANDARD_RATIO
    );
  });
  return isShortened || Math.min(...insetsMm) < -MAX_CORNER_OVERHANG_MM;
}
