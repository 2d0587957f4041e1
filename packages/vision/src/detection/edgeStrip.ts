import {
  computeHomography,
  computeMeanSize,
  getRectangleCorners,
  type Line,
  mapCorners,
  type Quadrilateral,
  transformCorners,
  transformPoint,
} from '../geometry';
import type {ImageSize} from '../image';
import type {LineFit} from '../math';

/** Geometric mean of a standard card's sides. It sets the scale until the nominal size is chosen. */
export const MEAN_SIDE_MM = 75;

export const EDGE_INDICES = [0, 1, 2, 3] as const;

export interface StripExtent {
  /** Reach of the strip to each side of the edge. */
  halfDepthMm: number;
  /** Reach past each corner as a fraction of the edge's length; negative to stop short of the corners. */
  overhang: number;
}

/** Returns the photo region along the edge that starts at `corners[edgeIndex]`. Its top half lies outside the card. */
export function getStripCorners(
  corners: Quadrilateral,
  edgeIndex: number,
  {halfDepthMm, overhang}: StripExtent,
): Quadrilateral {
  const rotated = mapCorners(
    corners,
    (_corner, index) => corners[(index + edgeIndex) % 4],
  );
  const {width, height} = computeMeanSize(rotated);
  const cardDepthMm = MEAN_SIDE_MM * Math.sqrt(height / width);
  return transformCorners(
    computeHomography(
      getRectangleCorners({x: 0, y: 0, width: 1, height: cardDepthMm}),
      rotated,
    ),
    getRectangleCorners({
      x: -overhang,
      y: -halfDepthMm,
      width: 1 + 2 * overhang,
      height: 2 * halfDepthMm,
    }),
  );
}

/** Converts a line in the continuous pixel coordinates of a resampled strip to photo coordinates. */
export function convertStripLine(
  {intercept, slope}: LineFit,
  stripCorners: Quadrilateral,
  {width, height}: ImageSize,
): Line {
  const homography = computeHomography(
    getRectangleCorners({x: 0, y: 0, width, height}),
    stripCorners,
  );
  return [
    transformPoint(homography, {x: 0, y: intercept}),
    transformPoint(homography, {x: width, y: intercept + slope * width}),
  ];
}
