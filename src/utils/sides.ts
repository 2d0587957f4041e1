import {
  type CardSide,
  cardSideSchema,
  type SideGeometry,
} from '@mintgauge/core';

export const CARD_SIDES = cardSideSchema.options;

export const SIDE_LABELS: Record<CardSide, string> = {
  front: 'Front',
  back: 'Back',
};

/** Returns the image id of one side of a card or a report. */
export function getSideImageId(
  images: {frontImageId: string | null; backImageId: string | null},
  side: CardSide,
): string | null {
  return side === 'front' ? images.frontImageId : images.backImageId;
}

export function getAspectRatio(geometry: SideGeometry): number {
  return geometry.imageWidthPixels / geometry.imageHeightPixels;
}
