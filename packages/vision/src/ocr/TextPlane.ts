import {type Homography, type Point, transformCorners} from '../geometry';
import {
  CHANNEL_COUNT,
  type ImageSize,
  type RasterImage,
  warpQuadrilateral,
} from '../image';
import type {FloatTensor} from '../inference/onnxRuntime';
import type {TextBox} from './TextBox';

/** A flat surface in a photo. Text is always sampled from the photo itself, at full resolution. */
export interface TextPlane {
  photo: RasterImage;
  /** Maps the plane's coordinates to photo pixels. */
  homography: Homography;
}

/** Resamples `box` so that its text runs from left to right. */
export function sampleTextBox(
  plane: TextPlane,
  box: TextBox,
  size: ImageSize,
): RasterImage {
  const cosine = Math.cos(box.angleRadians);
  const sine = Math.sin(box.angleRadians);
  const getCorner = (along: number, across: number): Point => ({
    x:
      box.centerX + along * box.length * cosine - across * box.thickness * sine,
    y:
      box.centerY + along * box.length * sine + across * box.thickness * cosine,
  });
  const corners = transformCorners(plane.homography, [
    getCorner(-0.5, -0.5),
    getCorner(0.5, -0.5),
    getCorner(0.5, 0.5),
    getCorner(-0.5, 0.5),
  ]);
  return warpQuadrilateral(plane.photo, corners, size);
}

/** Converts `image` to PP-OCR's input: planar BGR, scaled to the range from -`amplitude` to `amplitude`. */
export function createInputTensor(
  {data, width, height}: RasterImage,
  amplitude = 1,
): FloatTensor {
  const pixelCount = width * height;
  const scale = amplitude / 127.5;
  const values = new Float32Array(pixelCount * CHANNEL_COUNT);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 3) {
    values[index] = data[offset + 2] * scale - amplitude;
    values[index + pixelCount] = data[offset + 1] * scale - amplitude;
    values[index + 2 * pixelCount] = data[offset] * scale - amplitude;
  }
  return {data: values, dims: [1, CHANNEL_COUNT, height, width]};
}
