-- Up Migration
-- One row for each successful POST /analyze. It outlives its card, so a late repeat stores nothing.
CREATE TABLE analyses (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  idempotency_key text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('identify', 'grade')),
  card_id uuid REFERENCES cards ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  report_id uuid REFERENCES grade_reports ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  mismatched_subject_name text,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, idempotency_key)
);
CREATE INDEX ON analyses (card_id) WHERE card_id IS NOT NULL;
CREATE INDEX ON analyses (report_id) WHERE report_id IS NOT NULL;

-- Down Migration
DROP TABLE analyses;
