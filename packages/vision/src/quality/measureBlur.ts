import type {FaceLuma} from './FaceLuma';

const DIRECTIONS = [
  [1, 0],
  [0, 1],
  [1, 1],
  [1, -1],
] as const;

/**
 * A step edge under a Gaussian blur of deviation s has sum(f'^4) / sum(f''^4) = 16 s^4 / 3. Fourth powers let the
 * strongest edges decide, so contrast, flat areas and sensor noise hardly change the estimate.
 */
function estimateBlurSteps(
  {luma, width, height}: FaceLuma,
  stride: number,
): number {
  let slopeSum = 0;
  let curvatureSum = 0;
  for (let row = 1; row < height - 1; row++) {
    for (let index = row * width + 1; index < (row + 1) * width - 1; index++) {
      const slope = luma[index + stride] - luma[index];
      const curvature = slope - luma[index] + luma[index - stride];
      slopeSum += slope * slope * slope * slope;
      curvatureSum += curvature * curvature * curvature * curvature;
    }
  }
  return curvatureSum > 0
    ? ((3 * slopeSum) / (16 * curvatureSum)) ** 0.25
    : Infinity;
}

/** Estimates the deviation of the blur in its worst direction, which covers both defocus and camera shake. */
export function measureBlurMm(face: FaceLuma): number {
  const blurPixels = DIRECTIONS.map(
    ([stepX, stepY]) =>
      estimateBlurSteps(face, stepY * face.width + stepX) *
      Math.hypot(stepX, stepY),
  );
  return Math.max(...blurPixels) / face.pixelsPerMm;
}
