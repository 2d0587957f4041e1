import type {Pool} from '../../server/src/database/pool';

/** Makes PostgreSQL end the connection that next performs `event` on the table. */
export function cutConnectionOnce(
  pool: Pool,
  event: string,
  tableName: string,
) {
  return pool.query(`
    CREATE SEQUENCE fault_count;
    CREATE FUNCTION cut_connection() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
      IF nextval('fault_count') = 1 THEN PERFORM pg_terminate_backend(pg_backend_pid()); END IF;
      RETURN NULL;
    END $$;
    CREATE TRIGGER cut_connection AFTER ${event} ON ${tableName} EXECUTE FUNCTION cut_connection()`);
}
