import {computeHomography, type Homography} from '../geometry/homography';
import type {Quadrilateral} from '../geometry/Point';
import {
  computeBoundingBox,
  computeMeanSize,
  getImageCorners,
  mapCorners,
} from '../geometry/quadrilateral';
import {clamp} from '../math/clamp';
import {CHANNEL_COUNT, type ImageSize, type RasterImage} from './RasterImage';
import {samplePixel} from './samplePixel';
import {shrinkRegion} from './shrinkRegion';

/** Bilinear sampling reads every source pixel below a reduction of 2; the box filter starts at 1.75. */
const SHRINK_FACTOR_BIAS = 0.25;

const borderColor = new Float32Array(CHANNEL_COUNT);

/** Fills one row of `output` by bilinear interpolation with 8-bit weights, red and blue sharing one 32-bit word. */
function warpRow(
  source: RasterImage,
  sourceView: DataView,
  homography: Homography,
  output: RasterImage,
  row: number,
): void {
  const {data, width} = output;
  const stride = source.width * 3;
  // Each tap reads four bytes, so the fast path stops one column early.
  const columnLimit = source.width - 2;
  const rowLimit = source.height - 1;
  const stepX = homography[0];
  const stepY = homography[3];
  const stepW = homography[6];
  let projectedX = stepX / 2 + homography[1] * (row + 0.5) + homography[2];
  let projectedY = stepY / 2 + homography[4] * (row + 0.5) + homography[5];
  let projectedW = stepW / 2 + homography[7] * (row + 0.5) + homography[8];
  let outputOffset = (row * width * 3) | 0;
  for (let column = 0; column < width; column++) {
    const scale = 256 / projectedW;
    const fixedX = (projectedX * scale - 127.5) | 0;
    const fixedY = (projectedY * scale - 127.5) | 0;
    const left = fixedX >> 8;
    const top = fixedY >> 8;
    if ((left | top) >= 0 && left < columnLimit && top < rowLimit) {
      const offset = (Math.imul(top, stride) + Math.imul(left, 3)) | 0;
      const topLeft = sourceView.getInt32(offset, true);
      const topRight = sourceView.getInt32((offset + 3) | 0, true);
      const bottomLeft = sourceView.getInt32((offset + stride) | 0, true);
      const bottomRight = sourceView.getInt32((offset + stride + 3) | 0, true);
      const bottomRightWeight =
        (Math.imul(fixedX & 255, fixedY & 255) + 128) >> 8;
      const bottomLeftWeight = (fixedY & 255) - bottomRightWeight;
      const topRightWeight = (fixedX & 255) - bottomRightWeight;
      const topLeftWeight = 256 - (fixedX & 255) - bottomLeftWeight;
      const redBlue =
        (Math.imul(topLeft & 0xff00ff, topLeftWeight) +
          Math.imul(topRight & 0xff00ff, topRightWeight) +
          Math.imul(bottomLeft & 0xff00ff, bottomLeftWeight) +
          Math.imul(bottomRight & 0xff00ff, bottomRightWeight) +
          0x800080) |
        0;
      const green =
        (Math.imul(topLeft & 0xff00, topLeftWeight) +
          Math.imul(topRight & 0xff00, topRightWeight) +
          Math.imul(bottomLeft & 0xff00, bottomLeftWeight) +
          Math.imul(bottomRight & 0xff00, bottomRightWeight) +
          0x8000) |
        0;
      data[outputOffset] = redBlue >> 8;
      data[(outputOffset + 1) | 0] = green >> 16;
      data[(outputOffset + 2) | 0] = redBlue >> 24;
    } else {
      samplePixel(
        source,
        projectedX / projectedW,
        projectedY / projectedW,
        borderColor,
      );
      data[outputOffset] = borderColor[0] + 0.5;
      data[outputOffset + 1] = borderColor[1] + 0.5;
      data[outputOffset + 2] = borderColor[2] + 0.5;
    }
    outputOffset = (outputOffset + 3) | 0;
    projectedX += stepX;
    projectedY += stepY;
    projectedW += stepW;
  }
}

function warpBilinear(
  source: RasterImage,
  corners: Quadrilateral,
  {width, height}: ImageSize,
): RasterImage {
  const homography = computeHomography(
    getImageCorners({width, height}),
    corners,
  );
  const output = {
    data: new Uint8Array(width * height * CHANNEL_COUNT),
    width,
    height,
  };
  const sourceView = new DataView(
    source.data.buffer,
    source.data.byteOffset,
    source.data.length,
  );
  for (let row = 0; row < height; row++) {
    warpRow(source, sourceView, homography, output, row);
  }
  return output;
}

/**
 * Resamples the region inside `corners` to a rectangle of `size`, with `corners[0]` at its top left. A reduction is
 * box-filtered first, so it does not alias. Area outside `image` repeats its border pixels.
 */
export function warpQuadrilateral(
  image: RasterImage,
  corners: Quadrilateral,
  size: ImageSize,
): RasterImage {
  const sourceSize = computeMeanSize(corners);
  const reduction = Math.min(
    sourceSize.width / size.width,
    sourceSize.height / size.height,
  );
  const factor = Math.floor(reduction + SHRINK_FACTOR_BIAS);
  if (factor < 2) {
    return warpBilinear(image, corners, size);
  }
  const bounds = computeBoundingBox(corners);
  const x = clamp(Math.floor(bounds.x) - factor, 0, image.width - 1);
  const y = clamp(Math.floor(bounds.y) - factor, 0, image.height - 1);
  const right = clamp(
    Math.ceil(bounds.x + bounds.width) + factor,
    x + 1,
    image.width,
  );
  const bottom = clamp(
    Math.ceil(bounds.y + bounds.height) + factor,
    y + 1,
    image.height,
  );
  return warpBilinear(
    shrinkRegion(image, {x, y, width: right - x, height: bottom - y}, factor),
    mapCorners(corners, corner => ({
      x: (corner.x - x) / factor,
      y: (corner.y - y) / factor,
    })),
    size,
  );
}
