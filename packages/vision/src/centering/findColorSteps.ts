import {CHANNEL_COUNT} from '../image';
import {interpolatePeakPosition} from '../math';
import {SEGMENT_COUNT, type BorderStrip} from './borderStrip';

/** Colour distances, in 8-bit levels: the noise floor of a segment's mean, and the step that has weight 0.5. */
const MIN_CONTRAST = 3;
const HALF_WEIGHT_CONTRAST = 25;
/** The gradient compares about this many source pixels on each side. */
const GRADIENT_RADIUS_SOURCE_PIXELS = 1.5;
const MIN_GRADIENT_RADIUS = 2;

/** A local maximum of the colour gradient across one segment of a strip. */
export interface ColorStep {
  segment: number;
  /** Sub-pixel distance from the card's edge. */
  depthMm: number;
  /** From 0 to 1. It saturates, so that a few strong steps cannot outvote a long faint line. */
  weight: number;
}

export function findColorSteps(strip: BorderStrip): ColorStep[] {
  const {colors, depthCount, edgeIndex, pixelsPerMm} = strip;
  const radius = Math.max(
    MIN_GRADIENT_RADIUS,
    Math.round(
      (GRADIENT_RADIUS_SOURCE_PIXELS * pixelsPerMm) / strip.sourcePixelsPerMm,
    ),
  );
  // Weights fall linearly with distance and sum to 1, so an ideal step keeps its contrast.
  const taps = Float32Array.from(
    {length: radius},
    (_, index) => (2 * (radius - index)) / (radius * (radius + 1)),
  );
  const contrasts = new Float32Array(depthCount);
  const steps: ColorStep[] = [];
  for (let segment = 0; segment < SEGMENT_COUNT; segment++) {
    for (let depth = radius; depth < depthCount - radius; depth++) {
      const center = (segment * depthCount + depth) * CHANNEL_COUNT;
      let squaredSum = 0;
      for (let offset = center; offset < center + CHANNEL_COUNT; offset++) {
        let difference = 0;
        for (let tap = 0; tap < radius; tap++) {
          const distance = (tap + 1) * CHANNEL_COUNT;
          difference +=
            taps[tap] * (colors[offset + distance] - colors[offset - distance]);
        }
        squaredSum += difference * difference;
      }
      contrasts[depth] = Math.sqrt(squaredSum);
    }
    for (let depth = radius + 1; depth < depthCount - radius - 1; depth++) {
      const contrast = contrasts[depth];
      if (
        contrast >= MIN_CONTRAST &&
        contrast > contrasts[depth - 1] &&
        contrast >= contrasts[depth + 1]
      ) {
        steps.push({
          segment,
          depthMm:
            (interpolatePeakPosition(contrasts, depth) - edgeIndex) /
            pixelsPerMm,
          weight: contrast / (contrast + HALF_WEIGHT_CONTRAST),
        });
      }
    }
  }
  return steps;
}
