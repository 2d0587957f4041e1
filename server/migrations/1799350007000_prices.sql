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
  FOREIGN KEY (user_id, card_id) REFERENCES cards (user_id, id) ON DELETE CASCADE ON UPDATE CASCADE
);
CREATE INDEX ON price_snapshots (card_id, taken_at);

-- Every listing that a snapshot was computed from, in the market source's order.
CREATE TABLE comparables (
  snapshot_id uuid NOT NULL REFERENCES price_snapshots ON DELETE CASCADE,
  sort_index integer NOT NULL,
  title text NOT NULL,
  price_cents bigint NOT NULL,
  currency text NOT NULL,
  listing_url text NOT NULL,
  image_url text,
  PRIMARY KEY (snapshot_id, sort_index)
);

-- Down Migration
DROP TABLE comparables, price_snapshots;
