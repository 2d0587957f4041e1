import type {Rectangle} from '../geometry/quadrilateral';
import {CHANNEL_COUNT, type RasterImage} from './RasterImage';

/**
 * Averages blocks of `factor` by `factor` pixels of `region`, which has integer coordinates inside `image`.
 * Blocks that cross the right or bottom border of `image` average the pixels that exist.
 */
export function shrinkRegion(
  image: RasterImage,
  region: Rectangle,
  factor: number,
): RasterImage {
  const source = image.data;
  const stride = image.width * CHANNEL_COUNT;
  const width = Math.ceil(region.width / factor);
  const height = Math.ceil(region.height / factor);
  const data = new Uint8Array(width * height * CHANNEL_COUNT);
  let outputOffset = 0;
  for (let row = 0; row < height; row++) {
    const top = (region.y + row * factor) | 0;
    const rowCount = Math.min(factor, image.height - top) | 0;
    for (let column = 0; column < width; column++) {
      const left = (region.x + column * factor) | 0;
      const columnCount = Math.min(factor, image.width - left) | 0;
      let red = 0;
      let green = 0;
      let blue = 0;
      let rowOffset = (top * stride + left * CHANNEL_COUNT) | 0;
      for (let blockRow = 0; blockRow < rowCount; blockRow++) {
        const endOffset = (rowOffset + columnCount * 3) | 0;
        for (let offset = rowOffset; offset < endOffset; offset += 3) {
          red = (red + source[offset]) | 0;
          green = (green + source[offset + 1]) | 0;
          blue = (blue + source[offset + 2]) | 0;
        }
        rowOffset = (rowOffset + stride) | 0;
      }
      const scale = 1 / (rowCount * columnCount);
      data[outputOffset++] = red * scale + 0.5;
      data[outputOffset++] = green * scale + 0.5;
      data[outputOffset++] = blue * scale + 0.5;
    }
  }
  return {data, width, height};
}
