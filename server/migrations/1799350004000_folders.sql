-- Up Migration
CREATE TABLE folders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  sort_index integer NOT NULL
);
CREATE INDEX ON folders (user_id);

-- Down Migration
DROP TABLE folders;
