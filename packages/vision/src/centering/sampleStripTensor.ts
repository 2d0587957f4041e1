import {CHANNEL_COUNT} from '../image';
import type {FloatTensor} from '../inference/onnxRuntime';
import {clamp} from '../math';
import {SEGMENT_COUNT, type BorderStrip} from './borderStrip';

/** Two interpolated samples per bin reach every pixel at the highest resolution of a card image. */
const TAP_COUNT = 2;

/** A network's input grid. The values must match training/centering/strips.py. */
export interface StripGrid {
  /** A divisor of `SEGMENT_COUNT`. */
  rowCount: number;
  binCount: number;
  binMm: number;
  firstDepthMm: number;
}

/** Returns the depth of a bin's centre. `bin` may be fractional. */
export function getBinDepthMm(grid: StripGrid, bin: number): number {
  return grid.firstDepthMm + bin * grid.binMm;
}

/** Resamples strips to (strip, channel, row, bin) colours from 0 to 1, following their `offsetsMm` if they have any. */
export function sampleStripTensor(
  strips: readonly (BorderStrip & {offsetsMm?: Float32Array})[],
  grid: StripGrid,
): FloatTensor {
  const {rowCount, binCount} = grid;
  const planeLength = rowCount * binCount;
  const segmentsPerRow = SEGMENT_COUNT / rowCount;
  const scale = 1 / (255 * TAP_COUNT * segmentsPerRow);
  const data = new Float32Array(strips.length * CHANNEL_COUNT * planeLength);
  strips.forEach(
    ({colors, depthCount, edgeIndex, pixelsPerMm, offsetsMm}, stripIndex) => {
      for (let segment = 0; segment < SEGMENT_COUNT; segment++) {
        const offsetMm = offsetsMm?.[segment] ?? 0;
        const rowStart =
          stripIndex * CHANNEL_COUNT * planeLength +
          Math.floor(segment / segmentsPerRow) * binCount;
        for (let tap = 0; tap < TAP_COUNT * binCount; tap++) {
          const depthMm =
            getBinDepthMm(grid, (tap + 0.5) / TAP_COUNT - 0.5) + offsetMm;
          const position = clamp(
            edgeIndex + depthMm * pixelsPerMm,
            0,
            depthCount - 2,
          );
          const fraction = position - (position | 0);
          let source = (segment * depthCount + (position | 0)) * CHANNEL_COUNT;
          const target = rowStart + ((tap / TAP_COUNT) | 0);
          for (let channel = 0; channel < CHANNEL_COUNT; channel++, source++) {
            data[target + channel * planeLength] +=
              scale *
              (colors[source] * (1 - fraction) +
                colors[source + CHANNEL_COUNT] * fraction);
          }
        }
      }
    },
  );
  return {data, dims: [strips.length, CHANNEL_COUNT, rowCount, binCount]};
}
