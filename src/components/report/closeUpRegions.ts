import type {BoundingBox, CornerName, SideGeometry} from '@mintgauge/core';
import {clamp} from 'es-toolkit';

/** The side of a close-up over the card's short side: 8 mm on a 63.5 mm card. */
const REGION_SIZE_RATIO = 0.125;
/** The share of a close-up outside the card, which shows the corner's silhouette. */
const OUTSIDE_SHARE = 0.2;
/** The context added around a defect, over the image's short side: about 3 mm on each side. */
const DEFECT_PADDING_RATIO = 0.08;

function getRegionStart(
  cardStart: number,
  cardLength: number,
  regionLength: number,
  isAtStart: boolean,
): number {
  const start = isAtStart
    ? cardStart - OUTSIDE_SHARE * regionLength
    : cardStart + cardLength - (1 - OUTSIDE_SHARE) * regionLength;
  return clamp(start, 0, 1 - regionLength);
}

/** Returns the square around a corner in a side's image. `corner` is named from the front. */
export function getCornerRegion(
  {cardBounds, cornerNames, imageWidthPixels, imageHeightPixels}: SideGeometry,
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
  const cornerIndex = cornerNames.indexOf(corner);
  const isTop = cornerIndex <= 1;
  const isLeft = cornerIndex === 0 || cornerIndex === 3;
  return {
    x: getRegionStart(cardBounds.x, cardBounds.width, width, isLeft),
    y: getRegionStart(cardBounds.y, cardBounds.height, height, isTop),
    width,
    height,
  };
}

/** Returns a square that is centred on a defect as far as the image allows. */
export function getDefectRegion(
  {imageWidthPixels, imageHeightPixels}: SideGeometry,
  box: BoundingBox,
): BoundingBox {
  const shortSidePixels = Math.min(imageWidthPixels, imageHeightPixels);
  const boxSizePixels = Math.max(
    box.width * imageWidthPixels,
    box.height * imageHeightPixels,
  );
  const sizePixels = Math.min(
    boxSizePixels + DEFECT_PADDING_RATIO * shortSidePixels,
    shortSidePixels,
  );
  const width = sizePixels / imageWidthPixels;
  const height = sizePixels / imageHeightPixels;
  return {
    x: clamp(box.x + (box.width - width) / 2, 0, 1 - width),
    y: clamp(box.y + (box.height - height) / 2, 0, 1 - height),
    width,
    height,
  };
}
