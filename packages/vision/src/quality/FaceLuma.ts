import {
  type CardImage,
  computeLuma,
  type ImageSize,
  shrinkRegion,
} from '../image';

/** The luma of a card's face, without margin, at a low resolution. */
export interface FaceLuma extends ImageSize {
  luma: Float32Array;
  pixelsPerMm: number;
}

/** Coarse enough to average out sensor noise, which would pass for sharp detail. */
const TARGET_PIXELS_PER_MM = 2.4;

export function extractFaceLuma(cardImage: CardImage): FaceLuma {
  const {marginPixels, pixelsPerMm} = cardImage;
  const factor = Math.max(1, Math.round(pixelsPerMm / TARGET_PIXELS_PER_MM));
  const face = shrinkRegion(
    cardImage,
    {
      x: marginPixels,
      y: marginPixels,
      width: cardImage.width - 2 * marginPixels,
      height: cardImage.height - 2 * marginPixels,
    },
    factor,
  );
  return {
    luma: computeLuma(face),
    width: face.width,
    height: face.height,
    pixelsPerMm: pixelsPerMm / factor,
  };
}
