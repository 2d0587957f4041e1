-- Up Migration
CREATE TABLE cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  folder_id uuid REFERENCES folders ON DELETE SET NULL,
  category text NOT NULL,
  subject_name text NOT NULL,
  year integer,
  set_name text,
  manufacturer text,
  card_number text,
  variant text,
  language text,
  serial_number text,
  slab jsonb,
  confidence double precision NOT NULL DEFAULT 1,
  candidates jsonb NOT NULL DEFAULT '[]',
  quantity integer NOT NULL DEFAULT 1 CHECK (quantity >= 1),
  notes text NOT NULL DEFAULT '',
  purchase_price_cents bigint,
  estimated_value_cents bigint,
  valued_at timestamptz,
  currency text NOT NULL DEFAULT 'USD',
  -- The last completed market search for the current identity, with or without a snapshot.
  price_checked_at timestamptz,
  -- True until a scanned card's first market search, which the hourly limit counts with the scan.
  has_free_price_lookup boolean NOT NULL DEFAULT false,
  front_image_id uuid REFERENCES images,
  back_image_id uuid REFERENCES images,
  thumbnail_image_id uuid REFERENCES images,
  saved_at timestamptz,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  -- Reports and snapshots reference this key, so they follow a card to another account.
  UNIQUE (user_id, id)
);
CREATE INDEX ON cards (folder_id) WHERE folder_id IS NOT NULL;
CREATE INDEX ON cards (front_image_id) WHERE front_image_id IS NOT NULL;
CREATE INDEX ON cards (back_image_id) WHERE back_image_id IS NOT NULL;
CREATE INDEX ON cards (thumbnail_image_id) WHERE thumbnail_image_id IS NOT NULL;

-- The card whose deletion releases the image.
ALTER TABLE images ADD COLUMN card_id uuid REFERENCES cards ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED;
CREATE INDEX ON images (card_id) WHERE card_id IS NOT NULL;

-- Down Migration
ALTER TABLE images DROP COLUMN card_id;
DROP TABLE cards;
