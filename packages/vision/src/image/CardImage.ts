import type {Quadrilateral} from '../geometry/Point';
import type {RasterImage} from './RasterImage';

/** A card located in a photo. */
export interface CardOutline {
  /** Intersections of the card's four straight edges, in photo pixels. A tight crop can put them outside the photo. */
  corners: Quadrilateral;
  /** Nominal length of the edge from `corners[0]` to `corners[1]`. */
  widthMm: number;
  /** Nominal length of the edge from `corners[1]` to `corners[2]`. */
  heightMm: number;
}

/**
 * One side of a card with perspective removed. The card's edges lie `marginPixels` inside each border of the image.
 * Margin outside the photo repeats the photo's border pixels.
 */
export interface CardImage extends RasterImage {
  marginPixels: number;
  pixelsPerMm: number;
  /** Resolution of the card in the source photo, which limits the real detail. */
  sourcePixelsPerMm: number;
  outline: CardOutline;
}
