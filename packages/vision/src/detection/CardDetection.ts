import type {CardOutline} from '../image/CardImage';

export interface CardDetection {
  /** Sub-pixel outline of the card itself. `corners[0]` is the corner nearest to the photo's top left. */
  outline: CardOutline;
  /** Confidence, from 0 to 1, that the outlined object is a trading card. */
  confidence: number;
}
