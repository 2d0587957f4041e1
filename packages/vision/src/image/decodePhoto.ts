import {MAX_PHOTO_PIXELS} from '@mintgauge/core';
import sharp, {type Sharp} from 'sharp';
import type {RasterImage} from './RasterImage';
import {renderSharpPipeline} from './sharpConversion';

/** Keeps 24 MP phone photos whole. Larger ones are halved, which JPEG does during decoding, and still exceed 6 MP. */
const MAX_DECODED_PIXELS = 26_000_000;

/** The file is not an image, is corrupt, or holds more than MAX_PHOTO_PIXELS. */
export class PhotoDecodeError extends Error {
  override name = 'PhotoDecodeError';
}

/** sharp reads a HEIC header but has no HEVC decoder. libheif applies the container's rotation itself. */
async function decodeHeic(bytes: Uint8Array): Promise<Sharp> {
  const {default: decode} = await import('heic-decode');
  const {data, width, height} = await decode({buffer: bytes});
  return sharp(data, {raw: {width, height, channels: 4}});
}

async function decodeFile(bytes: Uint8Array): Promise<RasterImage> {
  // Some phones write JPEG files that raise decoder warnings and still hold a complete image.
  const file = sharp(bytes, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MAX_PHOTO_PIXELS,
  });
  const {width, height, compression} = await file.metadata();
  const pipeline = compression === 'hevc' ? await decodeHeic(bytes) : file;
  const shrinkFactor = Math.ceil(
    Math.sqrt((width * height) / MAX_DECODED_PIXELS),
  );
  if (shrinkFactor > 1) {
    const longSide = Math.ceil(Math.max(width, height) / shrinkFactor);
    pipeline.resize(longSide, longSide, {fit: 'inside'});
  }
  return renderSharpPipeline(
    pipeline.flatten({background: 'white'}).toColourspace('srgb'),
  );
}

/** Decodes a JPEG, PNG, WebP or HEIC file to upright 8-bit sRGB, or throws `PhotoDecodeError`. Transparent pixels become white. */
export function decodePhoto(bytes: Uint8Array): Promise<RasterImage> {
  return decodeFile(bytes).catch((cause: Error) => {
    throw new PhotoDecodeError(cause.message, {cause});
  });
}
