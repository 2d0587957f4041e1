import {inverse, Matrix} from 'ml-matrix';
import type {Point, Quadrilateral} from './Point';
import {mapCorners} from './quadrilateral';

/** A 3 x 3 projective transform in row-major order. */
export type Homography = readonly number[];

/** Returns the matrix that maps (0, 0), (1, 0), (1, 1) and (0, 1) to the four corners. */
function computeUnitSquareMatrix([a, b, c, d]: Quadrilateral): Matrix {
  const skewX = a.x - b.x + c.x - d.x;
  const skewY = a.y - b.y + c.y - d.y;
  const determinant = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
  if (!(Math.abs(determinant) > 0)) {
    throw new RangeError(
      `corners must be finite and not collinear, received ${JSON.stringify([a, b, c, d])}`,
    );
  }
  const g = (skewX * (d.y - c.y) - (d.x - c.x) * skewY) / determinant;
  const h = ((b.x - c.x) * skewY - skewX * (b.y - c.y)) / determinant;
  return new Matrix([
    [b.x - a.x + g * b.x, d.x - a.x + h * d.x, a.x],
    [b.y - a.y + g * b.y, d.y - a.y + h * d.y, a.y],
    [g, h, 1],
  ]);
}

/** Returns the homography that maps each corner of `source` to the same corner of `target`. */
export function computeHomography(
  source: Quadrilateral,
  target: Quadrilateral,
): Homography {
  return computeUnitSquareMatrix(target)
    .mmul(inverse(computeUnitSquareMatrix(source)))
    .to1DArray();
}

export function transformPoint(homography: Homography, {x, y}: Point): Point {
  const scale = 1 / (homography[6] * x + homography[7] * y + homography[8]);
  return {
    x: (homography[0] * x + homography[1] * y + homography[2]) * scale,
    y: (homography[3] * x + homography[4] * y + homography[5]) * scale,
  };
}

export function transformCorners(
  homography: Homography,
  corners: Quadrilateral,
): Quadrilateral {
  return mapCorners(corners, corner => transformPoint(homography, corner));
}
