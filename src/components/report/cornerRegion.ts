import type {
  BoundingBox,
  CardSide,
  CornerName,
  SideGeometry,
} from '@mintgauge/core';

/** The side of a close-up over the card's short side: 10 mm on a 63.5 mm card. */
const REGION_SIZE_RATIO = 0.16;
/** The share of a close-up outside the card, which shows the corner's silhouette. */
const OUTSIDE_SHARE = 0.2;

function getRegionStart(
  cardStart: number,
  cardLength: number,
  regionLength: number,
  isAtStart: boolean,
): number {
  const start = isAtStart
    ? cardStart - OUTSIDE_SHARE * regionLength
    : cardStart + cardLength - (1 - OUTSIDE_SHARE) * regionLength;
  return Math.min(Math.max(start, 0), 1 - regionLength);
}

/** Returns the square around a corner in a side's image. `corner` is named from the front, so the back is mirrored. */
export function getCornerRegion(
  {cardBounds, imageWidthPixels, imageHeightPixels}: SideGeometry,
  side: CardSide,
  corner: CornerName,
): BoundingBox {
  const sizePixels =
    REGION_SIZE_RATIO *
    Math.min(
      cardBounds.width * imageWidthPixels,
      cardBounds.height * imageHeightPixels,
    );
  const width = sizePixels / imageWidthPixels;
  const height = sizePixels / imageHeightPixels;
  const isTop = corner === 'cornerTL' || corner === 'cornerTR';
  const isLeftFromFront = corner === 'cornerTL' || corner === 'cornerBL';
  const isLeft = isLeftFromFront === (side === 'front');
  return {
    x: getRegionStart(cardBounds.x, cardBounds.width, width, isLeft),
    y: getRegionStart(cardBounds.y, cardBounds.height, height, isTop),
    width,
    height,
  };
}
