import {computeDistance, isConvex, type Quadrilateral} from '../geometry';

/** A card 110 mm from the camera and tilted by 60 degrees has a near edge about twice as long as its far edge. */
const MAX_OPPOSITE_EDGE_RATIO = 2;

/** Returns true when a camera could see a card as `corners`. Others would put the horizon in the rectified margin. */
export function isPlausibleOutline(corners: Quadrilateral): boolean {
  const lengths = corners.map((corner, index) =>
    computeDistance(corner, corners[(index + 1) % 4]),
  );
  return (
    isConvex(corners) &&
    lengths.every(
      (length, index) =>
        length < MAX_OPPOSITE_EDGE_RATIO * lengths[(index + 2) % 4],
    )
  );
}
