import type {CardSide} from '@mintgauge/core';
import type {CardImage} from '../image/CardImage';
import type {RasterImage} from '../image/RasterImage';
import type {CardDetection} from './CardDetection';

/** One side of a card, found in its photo. */
export interface LocatedSide {
  side: CardSide;
  photo: RasterImage;
  detection: CardDetection;
  /** The upright, rectified side. Its `outline` is `detection.outline` after the rotation to upright. */
  cardImage: CardImage;
}
