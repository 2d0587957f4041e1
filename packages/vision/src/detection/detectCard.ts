import type {RasterImage} from '../image';
import type {CardDetection} from './CardDetection';
import {createCardOutline} from './createCardOutline';
import {fitEdges} from './fitEdges';
import {locateCard} from './locateCard';

/** Geometry alone cannot tell a card from another rectangle of the same shape. */
const GEOMETRIC_CONFIDENCE = 0.75;

/** Finds the card in a photo, or returns null when there is none. */
export async function detectCard(
  photo: RasterImage,
): Promise<CardDetection | null> {
  const proposal = locateCard(photo);
  if (proposal === null) {
    return null;
  }
  const longSide = Math.max(photo.width, photo.height);
  const corners = fitEdges(
    photo,
    fitEdges(photo, proposal, longSide / 100),
    Math.max(4, longSide / 400),
  );
  return {
    outline: createCardOutline(corners, photo),
    confidence: GEOMETRIC_CONFIDENCE,
    holder: 'none',
  };
}
