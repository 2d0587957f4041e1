export interface ImageSize {
  width: number;
  height: number;
}

/** 8-bit sRGB pixels, row-major, three interleaved channels, no row padding. */
export interface RasterImage extends ImageSize {
  data: Uint8Array;
}

export const CHANNEL_COUNT = 3;
