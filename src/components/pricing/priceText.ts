import {MESSAGES, type PriceResponse} from '@mintgauge/core';

/** The headline for each price status that has no amount. */
export const MISSING_PRICE_TITLES: Record<
  Exclude<PriceResponse['status'], 'ok'>,
  string
> = {
  insufficient_data: MESSAGES.insufficientMarketData,
  unavailable: 'Prices are unavailable right now',
};

export function isSamplePrice(price: PriceResponse | undefined): boolean {
  return price?.status === 'ok' && price.source !== 'ebay';
}
