import {
  computeHomography,
  getRectangleCorners,
  type Line,
  mapCorners,
  type Quadrilateral,
  transformPoint,
} from '../geometry';
import type {ImageSize} from '../image';
import type {LineFit} from '../math';
import {estimateSizeMm, projectRectangle} from './cardPlane';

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
  const {width} = estimateSizeMm(rotated);
  return projectRectangle(rotated, {
    x: -overhang * width,
    y: -halfDepthMm,
    width: (1 + 2 * overhang) * width,
    height: 2 * halfDepthMm,
  });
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
