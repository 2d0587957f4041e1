import {CHANNEL_COUNT} from '../image';
import {clamp, computeMedian} from '../math';
import {SEGMENT_COUNT} from './borderStrip';
import type {StraightenedStrip} from './straightenStrip';

/** Colour distance, in 8-bit levels, that uneven light causes between the borders of one card. */
export const MAX_BORDER_COLOR_DISTANCE = 60;
/** Nearer lines are the cut edge's own bevel or contact shadow. */
const MIN_LINE_DISTANCE_MM = 0.4;
const LINE_THICKNESS_MM = 0.15;
const MIN_STEP_WEIGHT = 0.3;
const MIN_STEP_COUNT = Math.round(0.7 * SEGMENT_COUNT);

/** Returns the depth of the nearest line along most of the edge, searching from the cut edge to `limitDepthMm`. */
export function findNearestLineDepth(
  {steps}: StraightenedStrip,
  limitDepthMm: number,
): number | null {
  const direction = Math.sign(limitDepthMm);
  const distances = steps
    .filter(step => step.weight > MIN_STEP_WEIGHT)
    .map(step => direction * step.depthMm)
    .filter(
      distance =>
        distance > MIN_LINE_DISTANCE_MM && distance < Math.abs(limitDepthMm),
    )
    .sort((first, second) => first - second);
  const startIndex = distances.findIndex(
    (distance, index) =>
      distances[index + MIN_STEP_COUNT - 1] - distance < LINE_THICKNESS_MM,
  );
  return startIndex < 0
    ? null
    : direction *
        computeMedian(distances.slice(startIndex, startIndex + MIN_STEP_COUNT));
}

export function computeMedianColor(
  strip: StraightenedStrip,
  depthMm: number,
): number[] {
  const {colors, depthCount, edgeIndex, offsetsMm, pixelsPerMm} = strip;
  return Array.from({length: CHANNEL_COUNT}, (_, channel) =>
    computeMedian(
      offsetsMm.map((offsetMm, segment) => {
        const depth = clamp(
          Math.round(edgeIndex + (depthMm + offsetMm) * pixelsPerMm),
          0,
          depthCount - 1,
        );
        return colors[(segment * depthCount + depth) * CHANNEL_COUNT + channel];
      }),
    ),
  );
}

export function computeColorDistance(
  first: readonly number[],
  second: readonly number[],
): number {
  return Math.hypot(...first.map((value, channel) => value - second[channel]));
}
