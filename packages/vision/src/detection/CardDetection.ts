import type {CardOutline} from '../image/CardImage';

/** `sleeve` covers soft sleeves and toploaders; `slab` covers graders' cases and other rigid cases. */
export type CardHolder = 'none' | 'sleeve' | 'slab';

export interface CardDetection {
  /** Sub-pixel outline of the card itself. `corners[0]` is the corner nearest to the photo's top left. */
  outline: CardOutline;
  /** Confidence, from 0 to 1, that the outlined object is a trading card. */
  confidence: number;
  holder: CardHolder;
}
