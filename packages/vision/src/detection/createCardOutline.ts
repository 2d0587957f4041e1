import {
  computeArea,
  computeHomography,
  computeMeanSize,
  getRectangleCorners,
  mapCorners,
  type Quadrilateral,
} from '../geometry';
import type {CardOutline, ImageSize} from '../image';
import {findMaximumIndex} from '../math';
import {MEAN_SIDE_MM} from './edgeStrip';

/** `prior` is a rough share of the cards that collectors scan. 63 x 88 mm game cards have the standard aspect ratio. */
const NOMINAL_SIZES = [
  {name: 'standard', shortSideMm: 63.5, longSideMm: 88.9, prior: 0.9},
  {name: 'Yu-Gi-Oh!', shortSideMm: 59, longSideMm: 86, prior: 0.07},
  {name: 'Topps 1952-56', shortSideMm: 66.7, longSideMm: 95.3, prior: 0.015},
  {name: 'Bowman 1953-55', shortSideMm: 63.5, longSideMm: 95.3, prior: 0.005},
  {name: 'Goudey', shortSideMm: 60.3, longSideMm: 73, prior: 0.005},
  {name: 'T206', shortSideMm: 36.5, longSideMm: 66.7, prior: 0.005},
];

/** A phone's main camera: 26 mm equivalent, as a fraction of the photo's long side. */
const FOCAL_LENGTH_FRACTION = 0.75;
/** About the closest that a phone focuses. It bounds the focal length of a cropped photo from below. */
const MIN_CAMERA_DISTANCE_MM = 110;
/** Standard deviation of the logarithm of the aspect ratio in a frontal view, from cutting tolerances. */
const FRONTAL_ASPECT_DEVIATION = 0.006;

/** Estimates the logarithm of width / height on the card's plane. Its deviation grows with tilt, since the focal length is assumed. */
function estimateLogAspect(
  corners: Quadrilateral,
  {width, height}: ImageSize,
): {logAspect: number; deviation: number} {
  const pixelsPerMm = Math.sqrt(computeArea(corners)) / MEAN_SIDE_MM;
  const focalLength = Math.max(
    FOCAL_LENGTH_FRACTION * Math.max(width, height),
    MIN_CAMERA_DISTANCE_MM * pixelsPerMm,
  );
  const homography = computeHomography(
    getRectangleCorners({x: 0, y: 0, width: 1, height: 1}),
    mapCorners(corners, ({x, y}) => ({
      x: (x - width / 2) / focalLength,
      y: (y - height / 2) / focalLength,
    })),
  );
  const planeWidth = Math.hypot(homography[0], homography[3], homography[6]);
  const planeHeight = Math.hypot(homography[1], homography[4], homography[7]);
  const tiltSine = Math.hypot(
    homography[6] / planeWidth,
    homography[7] / planeHeight,
  );
  const logAspect = Math.log(planeWidth / planeHeight);
  const apparentSize = computeMeanSize(corners);
  const correction = Math.abs(
    logAspect - Math.log(apparentSize.width / apparentSize.height),
  );
  return {
    logAspect,
    deviation: FRONTAL_ASPECT_DEVIATION + 0.05 * tiltSine + 0.3 * correction,
  };
}

/** Starts clockwise `corners` at the one nearest to the photo's top left, and adds the most probable nominal size. */
export function createCardOutline(
  unorderedCorners: Quadrilateral,
  photoSize: ImageSize,
): CardOutline {
  const firstIndex = findMaximumIndex(
    unorderedCorners.map(({x, y}) => -Math.hypot(x, y)),
  );
  const corners = mapCorners(
    unorderedCorners,
    (_corner, index) => unorderedCorners[(index + firstIndex) % 4],
  );
  const {logAspect, deviation} = estimateLogAspect(corners, photoSize);
  const logPosteriors = NOMINAL_SIZES.map(
    size =>
      Math.log(size.prior) -
      0.5 *
        ((Math.abs(logAspect) - Math.log(size.longSideMm / size.shortSideMm)) /
          deviation) **
          2,
  );
  const {shortSideMm, longSideMm} =
    NOMINAL_SIZES[findMaximumIndex(logPosteriors)];
  return logAspect > 0
    ? {corners, widthMm: longSideMm, heightMm: shortSideMm}
    : {corners, widthMm: shortSideMm, heightMm: longSideMm};
}
