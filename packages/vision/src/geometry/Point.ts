/** Continuous pixel coordinates: pixel (0, 0) spans 0 to 1, so its centre is (0.5, 0.5). */
export interface Point {
  x: number;
  y: number;
}

/** Corners in clockwise order: top left, top right, bottom right, bottom left. */
export type Quadrilateral = readonly [Point, Point, Point, Point];

/** A clockwise rotation in steps of 90 degrees. */
export type QuarterTurns = 0 | 1 | 2 | 3;
