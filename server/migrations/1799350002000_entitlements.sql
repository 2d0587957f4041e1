-- Up Migration
CREATE DOMAIN plan_name AS text CHECK (VALUE IN ('free', 'basic', 'pro'));

-- A store subscription and its latest transaction. It outlives its account, so it holds no personal data.
CREATE TABLE subscriptions (
  id text PRIMARY KEY,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  transaction_id text NOT NULL,
  plan plan_name NOT NULL,
  purchased_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  -- The period that it last paid for. Null while that period is a row of entitlements.
  saved_plan plan_name,
  saved_period_start timestamptz,
  saved_grades_used integer,
  CHECK (num_nulls(saved_plan, saved_period_start, saved_grades_used) IN (0, 3))
);
CREATE INDEX ON subscriptions (user_id);

-- Every id under which a store has reported a subscription. Google Play issues a new one at each plan change.
CREATE TABLE subscription_aliases (
  alias text PRIMARY KEY,
  subscription_id text NOT NULL REFERENCES subscriptions
);

-- The credit period as last written. A read advances it to the present.
CREATE TABLE entitlements (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  plan plan_name NOT NULL,
  period_start timestamptz NOT NULL,
  period_end timestamptz NOT NULL,
  grades_used integer NOT NULL CHECK (grades_used >= 0),
  -- The subscription that pays for this period.
  subscription_id text UNIQUE REFERENCES subscriptions
);

-- Down Migration
DROP TABLE entitlements, subscription_aliases, subscriptions;
DROP DOMAIN plan_name;
