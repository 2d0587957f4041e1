import {clamp} from '../math/clamp';
import {CHANNEL_COUNT, type RasterImage} from './RasterImage';

/**
 * Writes the bilinearly interpolated colour at continuous coordinates (`x`, `y`) to three elements of `output`,
 * starting at `outputOffset`. Coordinates outside `image` repeat its border pixels.
 */
export function samplePixel(
  {data, width, height}: RasterImage,
  x: number,
  y: number,
  output: Float32Array,
  outputOffset = 0,
): void {
  const column = clamp(x - 0.5, 0, width - 1);
  const row = clamp(y - 0.5, 0, height - 1);
  const left = column | 0;
  const top = row | 0;
  const weightX = column - left;
  const weightY = row - top;
  const stepX = weightX > 0 ? CHANNEL_COUNT : 0;
  const stepY = weightY > 0 ? width * CHANNEL_COUNT : 0;
  let offset = (top * width + left) * CHANNEL_COUNT;
  for (let channel = 0; channel < CHANNEL_COUNT; channel++, offset++) {
    const upper =
      data[offset] + (data[offset + stepX] - data[offset]) * weightX;
    const lower =
      data[offset + stepY] +
      (data[offset + stepY + stepX] - data[offset + stepY]) * weightX;
    output[outputOffset + channel] = upper + (lower - upper) * weightY;
  }
}
