-- Up Migration
-- A sliding-window log: one row for each counted event.
CREATE TABLE rate_limit_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- SHA-256 of the policy name and subject, so no user id or address is stored.
  key_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limit_events (key_hash, expires_at);

-- Down Migration
DROP TABLE rate_limit_events;
