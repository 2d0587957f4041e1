import {
  computeHomography,
  computeMeanSize,
  getRectangleCorners,
  mapCorners,
  type Quadrilateral,
} from '../geometry';
import type {ImageSize} from '../image';
import {findMaximumIndex} from '../math';
import {estimatePixelsPerMm} from './cardPlane';

export const STANDARD_SIZE = {shortSideMm: 63.5, longSideMm: 88.9};
/** `share` is a rough share of the cards that collectors scan. 63 x 88 mm game cards count as standard. */
const NOMINAL_SIZES = [
  {name: 'standard', ...STANDARD_SIZE, share: 0.88},
  {name: 'Yu-Gi-Oh!', shortSideMm: 59, longSideMm: 86, share: 0.06},
  {name: 'Topps 1952-56', shortSideMm: 66.7, longSideMm: 95.3, share: 0.015},
  {name: 'Bowman 1953-55', shortSideMm: 63.5, longSideMm: 95.3, share: 0.005},
  {name: 'Goudey', shortSideMm: 60.3, longSideMm: 73, share: 0.005},
  {name: 'T206', shortSideMm: 36.5, longSideMm: 66.7, share: 0.005},
];
/** The remaining 3% (other sizes, trimmed cards, stretched images) spread over 0.6 in log aspect ratio. */
const OTHER_SIZE_DENSITY = 0.05;

/** A phone's main camera: 26 mm equivalent, as a fraction of the photo's long side. */
const FOCAL_LENGTH_FRACTION = 0.75;
/** About the closest that a phone focuses. It bounds the focal length of a cropped photo from below. */
const MIN_CAMERA_DISTANCE_MM = 110;
/** Standard deviation of the log aspect ratio and of the skew in a frontal view: a cutting tolerance of 0.5 mm. */
const FRONTAL_DEVIATION = 0.007;
/** The focal length and the optical centre are assumed, so the deviation grows with tilt and with the correction. */
const DEVIATION_PER_TILT_SINE = 0.05;
const DEVIATION_PER_CORRECTION = 0.3;

const UNIT_SQUARE = getRectangleCorners({x: 0, y: 0, width: 1, height: 1});

export interface CardShape {
  widthMm: number;
  heightMm: number;
  /** Measured width / height on the card's plane. */
  aspectRatio: number;
  /** Unnormalized log density of a card being photographed with this outline. */
  logPrior: number;
}

/** Returns log(width / height) and the cosine between the sides on the card's plane, with their standard deviation. */
function removePerspective(
  corners: Quadrilateral,
  {width, height}: ImageSize,
): {logAspect: number; skew: number; deviation: number} {
  const focalLength = Math.max(
    FOCAL_LENGTH_FRACTION * Math.max(width, height),
    MIN_CAMERA_DISTANCE_MM * estimatePixelsPerMm(corners),
  );
  const [topX, leftX, , topY, leftY, , topZ, leftZ] = computeHomography(
    UNIT_SQUARE,
    mapCorners(corners, ({x, y}) => ({
      x: (x - width / 2) / focalLength,
      y: (y - height / 2) / focalLength,
    })),
  );
  const topLength = Math.hypot(topX, topY, topZ);
  const leftLength = Math.hypot(leftX, leftY, leftZ);
  const logAspect = Math.log(topLength / leftLength);
  const tiltSine = Math.hypot(topZ / topLength, leftZ / leftLength);
  const apparentSize = computeMeanSize(corners);
  const correction = Math.abs(
    logAspect - Math.log(apparentSize.width / apparentSize.height),
  );
  return {
    logAspect,
    skew:
      (topX * leftX + topY * leftY + topZ * leftZ) / (topLength * leftLength),
    deviation:
      FRONTAL_DEVIATION +
      DEVIATION_PER_TILT_SINE * tiltSine +
      DEVIATION_PER_CORRECTION * correction,
  };
}

/** Returns the most probable nominal size of an outline, and how well any rectangle of a card's size explains it. */
export function matchCardShape(
  corners: Quadrilateral,
  photoSize: ImageSize,
): CardShape {
  const {logAspect, skew, deviation} = removePerspective(corners, photoSize);
  const densities = NOMINAL_SIZES.map(size => {
    const error =
      (Math.abs(logAspect) - Math.log(size.longSideMm / size.shortSideMm)) /
      deviation;
    return (
      (size.share * Math.exp(-0.5 * error ** 2)) /
      (deviation * Math.sqrt(2 * Math.PI))
    );
  });
  const aspectDensity = densities.reduce(
    (sum, density) => sum + density,
    OTHER_SIZE_DENSITY,
  );
  // A Cauchy density, because diamond cuts and bowed cards give skew heavy tails.
  const skewDensity = deviation / (deviation ** 2 + skew ** 2);
  const {shortSideMm, longSideMm} = NOMINAL_SIZES[findMaximumIndex(densities)];
  return {
    widthMm: logAspect > 0 ? longSideMm : shortSideMm,
    heightMm: logAspect > 0 ? shortSideMm : longSideMm,
    aspectRatio: Math.exp(logAspect),
    logPrior: Math.log(aspectDensity * skewDensity),
  };
}
