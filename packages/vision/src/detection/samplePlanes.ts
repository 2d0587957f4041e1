import {
  computeHomography,
  getRectangleCorners,
  type Quadrilateral,
} from '../geometry';
import {
  CHANNEL_COUNT,
  type ImageSize,
  type RasterImage,
  samplePixel,
} from '../image';

/** Red, green, blue and coverage. */
export const PLANE_COUNT = 4;

export interface SamplingGrid extends ImageSize {
  /** Number of photo samples that each output pixel averages along its row. */
  tapCountX: number;
  tapCountY: number;
}

const MID_GRAY = 127.5;

/**
 * Resamples the region inside `corners` to four planes: red, green and blue from -1 to 1, and the share of each pixel
 * that lies inside the photo. Area outside the photo contributes 0. The cost is independent of the photo's size.
 * `sample_planes` in training/outline/views.py produces the same layout.
 */
export function samplePlanes(
  photo: RasterImage,
  corners: Quadrilateral,
  {width, height, tapCountX, tapCountY}: SamplingGrid,
): Float32Array {
  const [xx, xy, x0, yx, yy, y0, wx, wy, w0] = computeHomography(
    getRectangleCorners({
      x: -0.5,
      y: -0.5,
      width: width * tapCountX,
      height: height * tapCountY,
    }),
    corners,
  );
  const planeLength = width * height;
  const planes = new Float32Array(PLANE_COUNT * planeLength);
  const color = new Float32Array(CHANNEL_COUNT);
  const tapWeight = 1 / (tapCountX * tapCountY);
  const colorScale = tapWeight / MID_GRAY;
  for (let tapY = 0; tapY < height * tapCountY; tapY++) {
    const rowOffset = ((tapY / tapCountY) | 0) * width;
    for (let tapX = 0; tapX < width * tapCountX; tapX++) {
      const scale = 1 / (wx * tapX + wy * tapY + w0);
      const x = (xx * tapX + xy * tapY + x0) * scale;
      const y = (yx * tapX + yy * tapY + y0) * scale;
      if (x >= 0 && y >= 0 && x <= photo.width && y <= photo.height) {
        const index = rowOffset + ((tapX / tapCountX) | 0);
        samplePixel(photo, x, y, color);
        planes[index] += (color[0] - MID_GRAY) * colorScale;
        planes[planeLength + index] += (color[1] - MID_GRAY) * colorScale;
        planes[2 * planeLength + index] += (color[2] - MID_GRAY) * colorScale;
        planes[3 * planeLength + index] += tapWeight;
      }
    }
  }
  return planes;
}
