import {projectOntoLine} from './line';
import type {Point, Quadrilateral} from './Point';

/** An axis-aligned rectangle with its top left corner at (`x`, `y`). */
export interface Rectangle extends Point {
  width: number;
  height: number;
}

export function getRectangleCorners({
  x,
  y,
  width,
  height,
}: Rectangle): Quadrilateral {
  return [
    {x, y},
    {x: x + width, y},
    {x: x + width, y: y + height},
    {x, y: y + height},
  ];
}

export function getImageCorners({
  width,
  height,
}: Omit<Rectangle, keyof Point>): Quadrilateral {
  return getRectangleCorners({x: 0, y: 0, width, height});
}

export function computeBoundingBox(points: readonly Point[]): Rectangle {
  const xValues = points.map(point => point.x);
  const yValues = points.map(point => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return {
    x,
    y,
    width: Math.max(...xValues) - x,
    height: Math.max(...yValues) - y,
  };
}

/** Like `Array.prototype.map`, but keeps the tuple type. */
export function mapCorners(
  corners: Quadrilateral,
  transform: (corner: Point, index: number) => Point,
): Quadrilateral {
  return [
    transform(corners[0], 0),
    transform(corners[1], 1),
    transform(corners[2], 2),
    transform(corners[3], 3),
  ];
}

export function computeDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Returns the mean length of the top and bottom edges as `width`, and of the left and right edges as `height`. */
export function computeMeanSize([a, b, c, d]: Quadrilateral): {
  width: number;
  height: number;
} {
  return {
    width: (computeDistance(a, b) + computeDistance(d, c)) / 2,
    height: (computeDistance(b, c) + computeDistance(a, d)) / 2,
  };
}

/** Returns the signed area, which is positive for clockwise corners. */
export function computeArea([a, b, c, d]: Quadrilateral): number {
  return ((c.x - a.x) * (d.y - b.y) - (d.x - b.x) * (c.y - a.y)) / 2;
}

/** Returns true when `corners` are finite, clockwise and strictly convex. */
export function isConvex(corners: Quadrilateral): boolean {
  return corners.every(
    (corner, index) =>
      projectOntoLine(
        [corner, corners[(index + 1) % 4]],
        corners[(index + 2) % 4],
      ).y > 0,
  );
}
