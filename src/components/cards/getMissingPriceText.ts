import {type Card, MESSAGES} from '@mintgauge/core';

/** A scan looks its price up at once, whereas an import does not. */
export function getMissingPriceText(card: Card): string {
  return card.frontImageId === null
    ? 'No price yet'
    : MESSAGES.insufficientMarketData;
}
