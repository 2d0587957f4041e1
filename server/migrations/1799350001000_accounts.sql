-- Up Migration
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Trimmed and in lower case; null for an anonymous user.
  email text UNIQUE,
  password_hash text,
  -- The anonymous users whose records moved here at sign-in.
  merged_user_ids uuid[],
  created_at timestamptz NOT NULL,
  CHECK ((email IS NULL) = (password_hash IS NULL))
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE password_resets (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  -- Null until the job that mails the code has generated it.
  code_hash bytea,
  expires_at timestamptz NOT NULL
);

CREATE TABLE support_tickets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  subject text NOT NULL,
  message text NOT NULL,
  priority text NOT NULL CHECK (priority IN ('normal', 'priority', 'vip')),
  reply_email text,
  created_at timestamptz NOT NULL,
  -- Null until the mail server has accepted the ticket.
  sent_at timestamptz
);
CREATE INDEX ON support_tickets (user_id);

-- Down Migration
DROP TABLE support_tickets, password_resets, sessions, users;
