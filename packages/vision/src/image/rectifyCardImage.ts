import {computeHomography, transformCorners} from '../geometry/homography';
import {computeSourcePixelsPerMm} from '../geometry/outline';
import {getRectangleCorners} from '../geometry/quadrilateral';
import type {CardImage, CardOutline} from './CardImage';
import type {RasterImage} from './RasterImage';
import {warpQuadrilateral} from './warpQuadrilateral';

export interface RectificationOptions {
  pixelsPerMm: number;
  marginMm: number;
}

/** Removes perspective. The card's size and the margin are rounded to whole pixels, so its edges lie on pixel boundaries. */
export function rectifyCardImage(
  photo: RasterImage,
  outline: CardOutline,
  {pixelsPerMm, marginMm}: RectificationOptions,
): CardImage {
  const marginPixels = Math.round(marginMm * pixelsPerMm);
  const cardRectangle = {
    x: marginPixels,
    y: marginPixels,
    width: Math.round(outline.widthMm * pixelsPerMm),
    height: Math.round(outline.heightMm * pixelsPerMm),
  };
  const size = {
    width: cardRectangle.width + 2 * marginPixels,
    height: cardRectangle.height + 2 * marginPixels,
  };
  const sourceCorners = transformCorners(
    computeHomography(getRectangleCorners(cardRectangle), outline.corners),
    getRectangleCorners({x: 0, y: 0, ...size}),
  );
  return {
    ...warpQuadrilateral(photo, sourceCorners, size),
    marginPixels,
    pixelsPerMm,
    sourcePixelsPerMm: computeSourcePixelsPerMm(outline),
    outline,
  };
}
