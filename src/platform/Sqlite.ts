export type SqlValue = string | number | null;

/** SQLITE_MAX_VARIABLE_NUMBER of the system SQLite on Android 7 to 11. */
export const MAX_SQL_PARAMETERS = 999;

export interface SqlStatement {
  /** One statement, with "?" placeholders. */
  sql: string;
  parameters?: readonly SqlValue[];
}

/**
 * Calls run in call order. SQL must suit SQLite 3.9 (Android 7): no upsert clause, window function or JSON function.
 */
export interface SqliteDatabase {
  /**
   * Android binds these parameters as text, and null as "": compare them with columns, or CAST them. iOS may bind "" as
   * null. A row must fit Android's 2 MB cursor window.
   */
  queryRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs the statements in one transaction and one call to the driver. A failure rolls all of them back. */
  executeBatch(statements: readonly SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

export interface Sqlite {
  /** Opens or creates the database. `name` is a file name, such as "collection-ID.db". */
  openDatabase(name: string): Promise<SqliteDatabase>;
  /** Deletes a closed database. A missing one is not an error. */
  deleteDatabase(name: string): Promise<void>;
}
