import {MAX_PHOTO_PIXELS} from '@mintgauge/core';
import sharp, {type Metadata, type Sharp} from 'sharp';
import {ApiError} from '../../http/ApiError';
import type {ImageFile} from '../ImageStore';
import {stripHeicMetadata} from './stripHeicMetadata';
import {stripJpegMetadata} from './stripJpegMetadata';
import {stripPngMetadata} from './stripPngMetadata';
import {stripWebpMetadata} from './stripWebpMetadata';

function isSupportedFormat({format, compression}: Metadata): boolean {
  return ['jpeg', 'png', 'webp'].includes(format) || compression === 'hevc';
}

async function removeMetadata(
  photo: Buffer,
  image: Sharp,
  {format, orientation = 1}: Metadata,
): Promise<ImageFile> {
  if (format === 'jpeg') {
    return {
      bytes: stripJpegMetadata(photo, orientation),
      contentType: 'image/jpeg',
    };
  }
  if (format === 'heif') {
    return {bytes: stripHeicMetadata(photo), contentType: 'image/heic'};
  }
  if (orientation !== 1) {
    return {
      bytes: await image.autoOrient().png({compressionLevel: 1}).toBuffer(),
      contentType: 'image/png',
    };
  }
  return format === 'png'
    ? {bytes: stripPngMetadata(photo), contentType: 'image/png'}
    : {bytes: stripWebpMetadata(photo), contentType: 'image/webp'};
}

export function createDamagedImageError(cause: unknown): ApiError {
  return new ApiError(
    400,
    'damaged_image',
    'That photo file is incomplete or damaged.',
    {cause},
  );
}

/**
 * Validates a photo's structure, and removes its location and other metadata with no lossy encoding.
 * The pixels are not decoded here, so corrupt data inside an intact structure is refused at analysis.
 */
export async function sanitizePhoto(photo: Buffer): Promise<ImageFile> {
  if (photo.length === 0) {
    throw new ApiError(400, 'empty_image', 'That photo file is empty.');
  }
  // The pixel limit is checked below, where the refusal can name it.
  const image = sharp(photo, {failOn: 'error', limitInputPixels: false});
  const metadata = await image.metadata().catch(() => null);
  if (metadata === null || !isSupportedFormat(metadata)) {
    throw new ApiError(
      415,
      'unsupported_image',
      "That file isn't a readable JPEG, PNG, WebP or HEIC photo.",
    );
  }
  if (metadata.width * metadata.height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      413,
      'too_many_pixels',
      `That photo is larger than ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
    );
  }
  try {
    return await removeMetadata(photo, image, metadata);
  } catch (cause) {
    throw createDamagedImageError(cause);
  }
}
