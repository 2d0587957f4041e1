import type {Point, Quadrilateral} from './Point';

/** The infinite line through two distinct points. */
export type Line = readonly [Point, Point];

/** Returns non-finite coordinates when the lines are parallel. */
export function intersectLines([a, b]: Line, [c, d]: Line): Point {
  const fraction =
    ((c.x - a.x) * (d.y - c.y) - (c.y - a.y) * (d.x - c.x)) /
    ((b.x - a.x) * (d.y - c.y) - (b.y - a.y) * (d.x - c.x));
  return {x: a.x + fraction * (b.x - a.x), y: a.y + fraction * (b.y - a.y)};
}

/** Returns the corners of the quadrilateral whose top, right, bottom and left edges lie on `edges`. */
export function intersectEdges([
  top,
  right,
  bottom,
  left,
]: readonly Line[]): Quadrilateral {
  return [
    intersectLines(left, top),
    intersectLines(top, right),
    intersectLines(right, bottom),
    intersectLines(bottom, left),
  ];
}

/** Returns the coordinates of `point` along the line from its first point (`x`) and to its clockwise side (`y`). */
export function projectOntoLine([start, end]: Line, point: Point): Point {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
  return {
    x: ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / length,
    y: ((point.y - start.y) * deltaX - (point.x - start.x) * deltaY) / length,
  };
}
