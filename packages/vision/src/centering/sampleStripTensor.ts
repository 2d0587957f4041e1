import {CHANNEL_COUNT} from '../image';
import type {FloatTensor} from '../inference/onnxRuntime';
import {
  interpolateStripColor,
  SEGMENT_COUNT,
  type BorderStrip,
} from './borderStrip';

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
  const {rowCount, binCount, binMm} = grid;
  const segmentsPerRow = SEGMENT_COUNT / rowCount;
  const scale = 1 / (2 * 255 * segmentsPerRow);
  const data = new Float32Array(
    strips.length * CHANNEL_COUNT * rowCount * binCount,
  );
  strips.forEach((strip, stripIndex) => {
    for (let segment = 0; segment < SEGMENT_COUNT; segment++) {
      const offsetMm = strip.offsetsMm?.[segment] ?? 0;
      const row = Math.floor(segment / segmentsPerRow);
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const rowStart =
          ((stripIndex * CHANNEL_COUNT + channel) * rowCount + row) * binCount;
        for (let bin = 0; bin < binCount; bin++) {
          const depthMm = getBinDepthMm(grid, bin) + offsetMm;
          data[rowStart + bin] +=
            scale *
            (interpolateStripColor(
              strip,
              segment,
              depthMm - binMm / 4,
              channel,
            ) +
              interpolateStripColor(
                strip,
                segment,
                depthMm + binMm / 4,
                channel,
              ));
        }
      }
    }
  });
  return {data, dims: [strips.length, CHANNEL_COUNT, rowCount, binCount]};
}
