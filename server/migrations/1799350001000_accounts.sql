-- Up Migration
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Trimmed and in lower case; null for an anonymous user.
  email text UNIQUE,
  password_hash text,
  created_at timestamptz NOT NULL,
  CHECK ((email IS NULL) = (password_hash IS NULL))
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Down Migration
DROP TABLE sessions, users;
