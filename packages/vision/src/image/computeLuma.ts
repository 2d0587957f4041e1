import type {RasterImage} from './RasterImage';

/** Returns the Rec. 601 luma (0 to 255) of each pixel, row-major. */
export function computeLuma({data, width, height}: RasterImage): Float32Array {
  const luma = new Float32Array(width * height);
  for (let index = 0, offset = 0; index < luma.length; index++, offset += 3) {
    luma[index] =
      0.299 * data[offset] +
      0.587 * data[offset + 1] +
      0.114 * data[offset + 2];
  }
  return luma;
}
