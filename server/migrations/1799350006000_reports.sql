-- Up Migration
CREATE TABLE grade_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL,
  card_id uuid NOT NULL,
  -- GradeMeasurements and GradeSummary of @mintgauge/core.
  measurements jsonb NOT NULL,
  summary jsonb NOT NULL,
  -- For a report with centering adjusted by the owner, the measured report whose images it shares.
  measured_report_id uuid REFERENCES grade_reports ON DELETE CASCADE,
  front_image_id uuid NOT NULL REFERENCES images,
  back_image_id uuid NOT NULL REFERENCES images,
  thumbnail_image_id uuid NOT NULL REFERENCES images,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (user_id, card_id) REFERENCES cards (user_id, id) ON DELETE CASCADE ON UPDATE CASCADE
);
CREATE INDEX ON grade_reports (card_id, created_at);
CREATE INDEX ON grade_reports (measured_report_id) WHERE measured_report_id IS NOT NULL;
CREATE INDEX ON grade_reports (front_image_id);
CREATE INDEX ON grade_reports (back_image_id);
CREATE INDEX ON grade_reports (thumbnail_image_id);

-- The regrade whose deletion releases the image. The images of a card's first scan belong to the card alone.
ALTER TABLE images ADD COLUMN report_id uuid REFERENCES grade_reports ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED;
CREATE INDEX ON images (report_id) WHERE report_id IS NOT NULL;

-- Down Migration
ALTER TABLE images DROP COLUMN report_id;
DROP TABLE grade_reports;
