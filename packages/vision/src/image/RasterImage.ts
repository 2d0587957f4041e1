/** 8-bit sRGB pixels, row-major, three interleaved channels, no row padding. */
export interface RasterImage {
  data: Uint8Array;
  width: number;
  height: number;
}

export const CHANNEL_COUNT = 3;
