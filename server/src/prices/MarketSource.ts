import type {CardIdentity, Slab} from '@mintgauge/core';

export interface MarketQuery extends CardIdentity {
  /** Null asks for ungraded copies. */
  slab: Pick<Slab, 'company' | 'grade'> | null;
}

export interface Listing {
  /** Identifies the listing across searches. */
  id: string;
  title: string;
  priceCents: number;
  currency: string;
  listingUrl: string;
  imageUrl: string | null;
}

export interface SearchOptions {
  /** True when no user waits for the result. Such searches get only part of a call budget. */
  isBackground?: boolean;
}

export interface MarketSource {
  /** Stored as each snapshot's `source`. */
  readonly name: string;
  /** Resolves to the listings of exactly this card, best match first. Rejects when the market is unavailable. */
  searchListings(
    query: MarketQuery,
    options?: SearchOptions,
  ): Promise<Listing[]>;
}
