-- Up Migration
CREATE TABLE entitlements (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  plan text NOT NULL CHECK (plan IN ('free', 'basic', 'pro')),
  period_start timestamptz NOT NULL,
  period_end timestamptz NOT NULL,
  grades_used integer NOT NULL CHECK (grades_used >= 0)
);

-- Down Migration
DROP TABLE entitlements;
