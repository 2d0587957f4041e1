-- Up Migration
-- The latest change of each record that a user owns or once owned. A record that the user no longer has is a deletion.
CREATE TABLE sync_changes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  record_id uuid NOT NULL,
  version bigint NOT NULL,
  table_name text NOT NULL,
  PRIMARY KEY (user_id, record_id)
);
CREATE INDEX ON sync_changes (user_id, version, record_id);

CREATE FUNCTION record_sync_changes(owner_id uuid, changed_table text, record_ids uuid[]) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  next_version bigint;
BEGIN
  -- The lock lasts until commit, so a user's versions become visible in ascending order and a cursor skips none.
  PERFORM FROM users WHERE id = owner_id FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    RETURN;
  END IF;
  -- The time term keeps versions above the devices' cursors after the database is restored from a backup.
  SELECT greatest(max(version) + 1, (extract(epoch FROM clock_timestamp()) * 1000000)::bigint)
  INTO next_version FROM sync_changes WHERE user_id = owner_id;

  INSERT INTO sync_changes (user_id, record_id, version, table_name)
  SELECT owner_id, unnest(record_ids), next_version, changed_table
  ON CONFLICT (user_id, record_id) DO UPDATE SET version = excluded.version;
END $$;

-- Runs once for each statement, so an import of many rows costs one INSERT.
CREATE FUNCTION track_sync_changes() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    -- A row whose user_id changed is a change for both users.
    PERFORM record_sync_changes(user_id, TG_TABLE_NAME, array_agg(id ORDER BY id))
    FROM (SELECT user_id, id FROM changed_rows UNION SELECT user_id, id FROM previous_rows) AS all_rows
    GROUP BY user_id ORDER BY user_id;
  ELSE
    PERFORM record_sync_changes(user_id, TG_TABLE_NAME, array_agg(id ORDER BY id))
    FROM changed_rows GROUP BY user_id ORDER BY user_id;
  END IF;
  RETURN NULL;
END $$;

DO $$
DECLARE
  synced_table text;
BEGIN
  FOREACH synced_table IN ARRAY ARRAY['cards', 'folders', 'grade_reports', 'price_snapshots'] LOOP
    EXECUTE format(
      'CREATE TRIGGER track_inserts AFTER INSERT ON %1$I REFERENCING NEW TABLE AS changed_rows
         FOR EACH STATEMENT EXECUTE FUNCTION track_sync_changes();
       CREATE TRIGGER track_updates AFTER UPDATE ON %1$I REFERENCING OLD TABLE AS previous_rows NEW TABLE AS changed_rows
         FOR EACH STATEMENT EXECUTE FUNCTION track_sync_changes();
       CREATE TRIGGER track_deletes AFTER DELETE ON %1$I REFERENCING OLD TABLE AS changed_rows
         FOR EACH STATEMENT EXECUTE FUNCTION track_sync_changes()',
      synced_table
    );
  END LOOP;
END $$;

-- Down Migration
DROP FUNCTION track_sync_changes, record_sync_changes CASCADE;
DROP TABLE sync_changes;
