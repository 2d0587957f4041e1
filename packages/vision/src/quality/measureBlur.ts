import type {FaceLuma} from './FaceLuma';

const DIRECTIONS = [
  [1, 0],
  [0, 1],
  [1, 1],
  [1, -1],
] as const;
/** Leaves out the step from the card to its background. */
const INSET_PIXELS = 3;

export interface BlurMeasurement {
  /** Deviation of the blur in its worst direction. Sampling gives a sharp photo about 0.3. */
  blurMm: number;
  /** Ratio of fine detail between the best and the worst direction. Camera shake erases it along one. */
  anisotropy: number;
}

/** Returns the 4-norms of the first and second differences. In them the strongest edges outweigh flat areas and noise. */
function measureDifferences(
  {luma, width, height}: FaceLuma,
  stride: number,
): {slope: number; curvature: number} {
  let slopeSum = 0;
  let curvatureSum = Number.EPSILON;
  for (let row = INSET_PIXELS; row < height - INSET_PIXELS; row++) {
    for (
      let index = row * width + INSET_PIXELS;
      index < (row + 1) * width - INSET_PIXELS;
      index++
    ) {
      const slope = luma[index + stride] - luma[index];
      const curvature = slope - luma[index] + luma[index - stride];
      slopeSum += slope * slope * slope * slope;
      curvatureSum += curvature * curvature * curvature * curvature;
    }
  }
  return {slope: slopeSum ** 0.25, curvature: curvatureSum ** 0.25};
}

export function measureBlur(face: FaceLuma): BlurMeasurement {
  const norms = DIRECTIONS.map(([stepX, stepY]) =>
    measureDifferences(face, stepY * face.width + stepX),
  );
  // A step edge under a Gaussian blur of deviation s has slope / curvature = s * (16 / 3) ** 0.25.
  const blurPixels = norms.map(
    ({slope, curvature}, index) =>
      ((3 / 16) ** 0.25 * Math.hypot(...DIRECTIONS[index]) * slope) / curvature,
  );
  const curvatures = norms.map(norm => norm.curvature);
  return {
    blurMm: Math.max(...blurPixels) / face.pixelsPerMm,
    anisotropy: Math.max(...curvatures) / Math.min(...curvatures),
  };
}
