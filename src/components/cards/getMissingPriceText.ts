import {type Card, findMissingPriceDetail, MESSAGES} from '@mintgauge/core';
import {MISSING_DETAIL_TEXTS} from '../pricing/priceText';

/** A scan looks its price up at once, whereas an import does not. */
export function getMissingPriceText(card: Card): string {
  const missingDetail = findMissingPriceDetail(card);
  if (missingDetail) {
    return MISSING_DETAIL_TEXTS[missingDetail].title;
  }
  return card.frontImageId === null
    ? 'No price yet'
    : MESSAGES.insufficientMarketData;
}
