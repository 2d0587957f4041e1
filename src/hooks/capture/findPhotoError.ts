import {
  BYTES_PER_MEGABYTE,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  MESSAGES,
  MIN_PHOTO_SHORT_SIDE_PIXELS,
} from '@mintgauge/core';
import type {Photo} from '../../platform';

/** Returns the message for a photo outside the limits, or null. The server checks what the device cannot measure. */
export function findPhotoError({pixelSize, sizeBytes}: Photo): string | null {
  if (sizeBytes !== null && sizeBytes > MAX_PHOTO_BYTES) {
    return `Photo too large — the limit is ${MAX_PHOTO_BYTES / BYTES_PER_MEGABYTE} MB.`;
  }
  if (pixelSize === null) {
    return null;
  }
  const {width, height} = pixelSize;
  if (width * height > MAX_PHOTO_PIXELS) {
    return `Photo too large — the limit is ${MAX_PHOTO_PIXELS / 1e6} megapixels.`;
  }
  return Math.min(width, height) < MIN_PHOTO_SHORT_SIDE_PIXELS
    ? MESSAGES.photoTooSmall
    : null;
}
