-- Up Migration
CREATE TABLE price_snapshots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders snapshots that have the same taken_at.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL,
  card_id uuid NOT NULL,
  taken_at timestamptz NOT NULL,
  median_cents bigint NOT NULL,
  low_cents bigint NOT NULL,
  high_cents bigint NOT NULL,
  sample_count integer NOT NULL,
  currency text NOT NULL,
  source text NOT NULL,
  is_superseded boolean NOT NULL DEFAULT false,
  -- True while the owner's exclusions leave too few listings for a value.
  is_withdrawn boolean NOT NULL DEFAULT false,
  FOREIGN KEY (user_id, card_id) REFERENCES cards (user_id, id) ON DELETE CASCADE ON UPDATE CASCADE
);
CREATE INDEX ON price_snapshots (card_id, taken_at);

-- The listings of each card's newest snapshot, excluded ones included, in the market source's order.
CREATE TABLE comparables (
  snapshot_id uuid NOT NULL REFERENCES price_snapshots ON DELETE CASCADE,
  sort_index integer NOT NULL,
  listing_id text NOT NULL,
  title text NOT NULL,
  price_cents bigint NOT NULL,
  currency text NOT NULL,
  listing_url text NOT NULL,
  image_url text,
  PRIMARY KEY (snapshot_id, sort_index)
);

-- The listings that an owner marked as not comparable. They stay excluded from the card's later snapshots.
CREATE TABLE excluded_listings (
  card_id uuid NOT NULL REFERENCES cards ON DELETE CASCADE,
  listing_id text NOT NULL,
  PRIMARY KEY (card_id, listing_id)
);

-- Search results that all users share. A row without a result is the lease of the instance that is searching.
CREATE TABLE market_searches (
  search_key text PRIMARY KEY,
  result jsonb,
  expires_at timestamptz NOT NULL
);

CREATE TABLE market_call_counts (
  quota_day date PRIMARY KEY,
  call_count integer NOT NULL,
  -- The part of call_count that the refresh job used.
  background_call_count integer NOT NULL
);

-- Down Migration
DROP TABLE market_call_counts, market_searches, excluded_listings, comparables, price_snapshots;
