import {
  computeArea,
  computeDistance,
  computeHomography,
  computeMeanSize,
  getRectangleCorners,
  type Quadrilateral,
  type Rectangle,
  transformCorners,
} from '../geometry';

/** Geometric mean of a standard card's sides. It sets the scale until the nominal size is chosen. */
const MEAN_SIDE_MM = 75;

export function estimatePixelsPerMm(corners: Quadrilateral): number {
  return Math.sqrt(computeArea(corners)) / MEAN_SIDE_MM;
}

/** Returns the apparent size of `corners`, scaled to the area of a standard card. */
export function estimateSizeMm(corners: Quadrilateral): {
  width: number;
  height: number;
} {
  const {width, height} = computeMeanSize(corners);
  const ratio = Math.sqrt(width / height);
  return {width: MEAN_SIDE_MM * ratio, height: MEAN_SIDE_MM / ratio};
}

/** Maps a rectangle on the card's plane, in millimetres from `corners[0]`, to photo pixels. */
export function projectRectangle(
  corners: Quadrilateral,
  rectangleMm: Rectangle,
): Quadrilateral {
  const cardCorners = getRectangleCorners({
    x: 0,
    y: 0,
    ...estimateSizeMm(corners),
  });
  return transformCorners(
    computeHomography(cardCorners, corners),
    getRectangleCorners(rectangleMm),
  );
}

/** Returns the largest distance from a corner of `first` to the nearest corner of `second`. */
export function measureCornerDistanceMm(
  first: Quadrilateral,
  second: Quadrilateral,
): number {
  const distances = first.map(corner =>
    Math.min(...second.map(other => computeDistance(corner, other))),
  );
  return Math.max(...distances) / estimatePixelsPerMm(first);
}
