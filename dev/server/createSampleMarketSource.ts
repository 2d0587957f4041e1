import {createHash} from 'node:crypto';
import {type Clock, DAY_MS, DEFAULT_CURRENCY} from '@mintgauge/core';
import type {
  MarketQuery,
  MarketSource,
} from '../../server/src/prices/MarketSource';
import {createRandom} from '../samples/random';

const LISTING_COUNT = 12;
/** A slab of this grade costs as much as an ungraded copy; each grade above it multiplies the price. */
const UNGRADED_EQUIVALENT_GRADE = 7;
const PRICE_FACTOR_PER_GRADE = 1.8;

function describePrinting({
  year,
  setName,
  subjectName,
  cardNumber,
  variant,
}: MarketQuery): string {
  return [year, setName, subjectName, cardNumber && `#${cardNumber}`, variant]
    .filter(Boolean)
    .join(' ');
}

/** Returns invented listings that are stable for a card and drift from day to day. Each links to an eBay search. */
export function createSampleMarketSource(clock: Clock): MarketSource {
  return {
    name: 'sample',
    async searchListings(query) {
      const printing = describePrinting(query);
      const random = createRandom(
        createHash('sha256').update(printing).digest().readInt32BE(),
      );
      const dayNumber = Math.floor(clock.getNow().getTime() / DAY_MS);
      const dayFactor =
        1 + 0.15 * Math.sin(dayNumber / 9 + random.nextFloat(0, 2 * Math.PI));
      const gradeFactor =
        PRICE_FACTOR_PER_GRADE **
        ((query.slab?.grade ?? UNGRADED_EQUIVALENT_GRADE) -
          UNGRADED_EQUIVALENT_GRADE);
      const typicalDollars =
        10 ** random.nextFloat(0.8, 2.2) * dayFactor * gradeFactor;
      const title = [printing, query.slab?.company, query.slab?.grade]
        .filter(Boolean)
        .join(' ');
      return Array.from({length: LISTING_COUNT}, (_, index) => ({
        id: `sample-${index + 1}`,
        title: `${title} (sample ${index + 1})`,
        priceCents:
          Math.ceil(typicalDollars * random.nextFloat(0.7, 1.4)) * 100 - 1,
        currency: DEFAULT_CURRENCY,
        listingUrl: `https://www.ebay.com/sch/i.html?${new URLSearchParams({_nkw: title})}#sample-${index + 1}`,
        imageUrl: null,
      }));
    },
  };
}
