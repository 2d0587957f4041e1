import type {CardIdentity, Slab} from '@mintgauge/core';

export interface MarketQuery extends CardIdentity {
  /** Null asks for ungraded copies. */
  slab: Pick<Slab, 'company' | 'grade'> | null;
}

export interface Listing {
  title: string;
  priceCents: number;
  currency: string;
  listingUrl: string;
  imageUrl: string | null;
}

export interface MarketSource {
  /** Stored as each snapshot's `source`. */
  readonly name: string;
  /** Resolves to the listings of exactly this card, best match first. Rejects when the market is unavailable. */
  searchListings(query: MarketQuery): Promise<Listing[]>;
}
