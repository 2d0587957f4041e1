import {amountSchema, convertFromCents, MESSAGES} from '@mintgauge/core';
import {type CardRow, mapMarketQuery} from '../cards/cards.mapper';
import type {Dependencies} from '../ServerDependencies';
import type {Listing, SearchOptions} from './MarketSource';

export type PriceDependencies = Dependencies<
  'pool' | 'clock' | 'logger' | 'marketSource'
>;

export interface MarketResult {
  source: string;
  listings: Listing[];
}

/** Returns the listings in the card's currency, or null when the market is unavailable. */
export async function searchMarket(
  {marketSource, logger}: PriceDependencies,
  card: CardRow,
  options?: SearchOptions,
): Promise<MarketResult | null> {
  if (marketSource === null) {
    return null;
  }
  try {
    const listings =
      card.subject_name === MESSAGES.unknownCard
        ? []
        : await marketSource.searchListings(mapMarketQuery(card), options);
    return {
      source: marketSource.name,
      listings: listings.filter(
        ({currency, priceCents}) =>
          currency === card.currency &&
          amountSchema.safeParse(convertFromCents(priceCents)).success,
      ),
    };
  } catch (error) {
    logger.warn({err: error}, 'Market search failed');
    return null;
  }
}
