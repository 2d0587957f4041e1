import type {CardOutline} from '../image/CardImage';
import {computeHomography, type Homography} from './homography';
import type {QuarterTurns} from './Point';
import {computeArea, getRectangleCorners, mapCorners} from './quadrilateral';

/** Reorders the corners so that rectifying the result shows the card turned clockwise by `quarterTurns`. */
export function rotateOutline(
  {corners, widthMm, heightMm}: CardOutline,
  quarterTurns: QuarterTurns,
): CardOutline {
  const swapsAxes = quarterTurns % 2 === 1;
  return {
    corners: mapCorners(
      corners,
      (_corner, index) => corners[(index + 4 - quarterTurns) % 4],
    ),
    widthMm: swapsAxes ? heightMm : widthMm,
    heightMm: swapsAxes ? widthMm : heightMm,
  };
}

/** Returns the homography from millimetres on the card, with `corners[0]` as origin, to photo pixels. */
export function computeCardToPhotoHomography({
  corners,
  widthMm,
  heightMm,
}: CardOutline): Homography {
  return computeHomography(
    getRectangleCorners({x: 0, y: 0, width: widthMm, height: heightMm}),
    corners,
  );
}

/** Returns the mean resolution of the card in its photo. */
export function computeSourcePixelsPerMm({
  corners,
  widthMm,
  heightMm,
}: CardOutline): number {
  return Math.sqrt(computeArea(corners) / (widthMm * heightMm));
}
