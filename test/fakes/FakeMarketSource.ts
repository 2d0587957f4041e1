import type {
  Listing,
  MarketQuery,
  MarketSource,
} from '../../server/src/prices/MarketSource';
import {buildListings} from '../support/factories';

/** Twelve listings with an outlier at each end: median $145, low $100, high $190. */
export const DEFAULT_LISTINGS = buildListings([
  14000, 500, 15000, 10000, 19000, 11000, 420000, 18000, 12000, 17000, 13000,
  16000,
]);

type SearchOutcome = Listing[] | Error | (() => Promise<Listing[]>);

export class FakeMarketSource implements MarketSource {
  readonly name = 'ebay';
  queries: MarketQuery[] = [];
  private outcomes: SearchOutcome[] = [];

  /** Sets the outcomes of the next searches. Later searches return `DEFAULT_LISTINGS`. */
  enqueueOutcomes(...outcomes: SearchOutcome[]): void {
    this.outcomes.push(...outcomes);
  }

  resetState(): void {
    this.queries = [];
    this.outcomes = [];
  }

  async searchListings(query: MarketQuery): Promise<Listing[]> {
    this.queries.push(query);
    const outcome = this.outcomes.shift() ?? DEFAULT_LISTINGS;
    if (outcome instanceof Error) {
      throw outcome;
    }
    return typeof outcome === 'function' ? outcome() : outcome;
  }
}
