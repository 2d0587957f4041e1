import type {AnalysisKind} from '@mintgauge/core';
import {computeSourcePixelsPerMm} from '../geometry';
import {
  type CardImage,
  type CardOutline,
  createSharpPipeline,
  type RasterImage,
  rectifyCardImage,
} from '../image';
import {clamp} from '../math';

/** Shows the background beside each edge, which edge and corner wear are measured against. */
const MARGIN_MM = 3;
const MIN_PIXELS_PER_MM = 12;
/** A grade needs about 1.5 pixels per centering point; an identified card is only displayed. */
const MAX_PIXELS_PER_MM: Record<AnalysisKind, number> = {
  grade: 24,
  identify: 14,
};
const REPORT_JPEG_QUALITY = 88;
/** A three-column grid tile at 3x pixel density. */
const THUMBNAIL_LONG_SIDE_PIXELS = 480;
const THUMBNAIL_JPEG_QUALITY = 76;

/** Rectifies the card into the image that is measured and then shown to the user. */
export function createReportImage(
  photo: RasterImage,
  outline: CardOutline,
  kind: AnalysisKind,
): CardImage {
  const pixelsPerMm = clamp(
    Math.round(computeSourcePixelsPerMm(outline)),
    MIN_PIXELS_PER_MM,
    MAX_PIXELS_PER_MM[kind],
  );
  return rectifyCardImage(photo, outline, {pixelsPerMm, marginMm: MARGIN_MM});
}

export function encodeReportImage(cardImage: CardImage): Promise<Uint8Array> {
  return createSharpPipeline(cardImage)
    .jpeg({quality: REPORT_JPEG_QUALITY})
    .toBuffer();
}

/** Encodes a small image of the card without its margin. */
export function encodeThumbnail(cardImage: CardImage): Promise<Uint8Array> {
  const {width, height, marginPixels} = cardImage;
  return createSharpPipeline(cardImage)
    .extract({
      left: marginPixels,
      top: marginPixels,
      width: width - 2 * marginPixels,
      height: height - 2 * marginPixels,
    })
    .resize(THUMBNAIL_LONG_SIDE_PIXELS, THUMBNAIL_LONG_SIDE_PIXELS, {
      fit: 'inside',
    })
    .jpeg({quality: THUMBNAIL_JPEG_QUALITY})
    .toBuffer();
}
