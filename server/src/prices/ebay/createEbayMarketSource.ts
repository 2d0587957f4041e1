import {findMissingPriceDetail} from '@mintgauge/core';
import {isEqual, uniqBy, withTimeout} from 'es-toolkit';
import type {Dependencies} from '../../ServerDependencies';
import type {
  Listing,
  MarketQuery,
  MarketSource,
  SearchOptions,
} from '../MarketSource';
import {createTitleClassifier} from '../titles/createTitleClassifier';
import {readSlabGrade} from '../titles/readSlabGrade';
import {BrowseClient, type EbayOptions} from './BrowseClient';
import {
  type BrowsePage,
  type BrowseSearch,
  buildSearchParameters,
} from './browseProtocol';
import {planSearches} from './planSearches';
import {SearchCache} from './SearchCache';

/** The fewest listings whose median withstands two wrong prices. With fewer, another search is worth its call. */
const SUFFICIENT_LISTING_COUNT = 5;
/** Below the app's request timeout of 20 seconds, so a slow market is reported as unavailable and not as offline. */
const LOOKUP_TIMEOUT_MS = 15_000;

/** Returns the market of eBay's active fixed-price listings in the United States. */
export function createEbayMarketSource(
  dependencies: Dependencies<'pool' | 'clock' | 'logger'>,
  ebayOptions: EbayOptions,
): MarketSource {
  const client = new BrowseClient(dependencies, ebayOptions);
  const cache = new SearchCache<BrowsePage>(dependencies);

  async function findMatches(
    query: MarketQuery,
    options?: SearchOptions,
  ): Promise<Listing[]> {
    const classifyTitle = createTitleClassifier(query);
    const isMatch = ({title}: Listing): boolean =>
      isEqual(readSlabGrade(title), query.slab) &&
      classifyTitle(title) === 'match';
    let matches: Listing[] = [];

    async function collectMatches(search: BrowseSearch): Promise<BrowsePage> {
      const page = await cache.getResult(
        buildSearchParameters(search).toString(),
        () => client.searchItems(search, options),
      );
      matches = uniqBy(
        [...matches, ...page.listings.filter(isMatch)],
        listing => listing.id,
      );
      return page;
    }

    for (const search of planSearches(query)) {
      const {isTruncated} = await collectMatches(search);
      if (
        query.slab &&
        isTruncated &&
        matches.length < SUFFICIENT_LISTING_COUNT
      ) {
        // Other grades filled the page, so a broader search would not help.
        await collectMatches({
          ...search,
          keywords: `${search.keywords} ${query.slab.grade}`,
        });
        break;
      }
      if (matches.length >= SUFFICIENT_LISTING_COUNT) {
        break;
      }
    }
    return matches;
  }

  return {
    name: 'ebay',
    searchListings: async (query, options) =>
      findMissingPriceDetail(query) === null
        ? withTimeout(() => findMatches(query, options), LOOKUP_TIMEOUT_MS)
        : [],
  };
}
