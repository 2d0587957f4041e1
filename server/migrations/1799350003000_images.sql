-- Up Migration
-- A row is inserted before its file is written and deleted after its file is removed,
-- so the cleanup job can find every file in the image store.
CREATE TABLE images (
  id uuid PRIMARY KEY,
  -- Null once released: nobody can read the image, and the cleanup job removes it.
  user_id uuid REFERENCES users ON DELETE SET NULL,
  content_type text NOT NULL,
  -- True while the file may still be being written.
  is_pending boolean NOT NULL DEFAULT true,
  -- Null for an image that a card or report displays.
  expires_at timestamptz
);
CREATE INDEX ON images (user_id);
CREATE INDEX ON images (expires_at) WHERE expires_at IS NOT NULL;

-- Down Migration
DROP TABLE images;
