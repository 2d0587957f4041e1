import {chunk} from 'es-toolkit';
import {
  MAX_SQL_PARAMETERS,
  type SqliteDatabase,
  type SqlStatement,
  type SqlValue,
} from '../../platform';

function createPlaceholders(count: number): string {
  return `(${new Array(count).fill('?').join(',')})`;
}

/** Returns multi-row INSERT OR REPLACE statements. Every row has the same keys, which are the column names. */
export function createReplaceStatements(
  table: string,
  rows: readonly Record<string, SqlValue>[],
): SqlStatement[] {
  if (rows.length === 0) {
    return [];
  }
  const columns = Object.keys(rows[0]);
  const placeholders = createPlaceholders(columns.length);
  return chunk(rows, Math.floor(MAX_SQL_PARAMETERS / columns.length)).map(
    chunkRows => ({
      sql: `INSERT OR REPLACE INTO ${table} (${columns.join(',')})
        VALUES ${chunkRows.map(() => placeholders).join(',')}`,
      parameters: chunkRows.flatMap(row => columns.map(column => row[column])),
    }),
  );
}

/** Completes `sqlPrefix`, which ends in "IN", with `ids`, in as many statements as the parameter limit requires. */
export function createIdListStatements(
  sqlPrefix: string,
  ids: readonly string[],
): SqlStatement[] {
  return chunk(ids, MAX_SQL_PARAMETERS).map(chunkIds => ({
    sql: `${sqlPrefix} ${createPlaceholders(chunkIds.length)}`,
    parameters: chunkIds,
  }));
}

/** Returns the rows of a query that ends in "IN", for any number of `ids`. */
export async function queryRowsByIds<Row>(
  database: SqliteDatabase,
  sqlPrefix: string,
  ids: readonly string[],
): Promise<Row[]> {
  const results = await Promise.all(
    createIdListStatements(sqlPrefix, ids).map(({sql, parameters}) =>
      database.queryRows<Row>(sql, parameters),
    ),
  );
  return results.flat();
}

/** Returns the parsed JSON of the query's `document` column. */
export async function queryDocuments<Document>(
  database: SqliteDatabase,
  sql: string,
  parameters: readonly SqlValue[] = [],
): Promise<Document[]> {
  const rows = await database.queryRows<{document: string}>(sql, parameters);
  return rows.map(row => JSON.parse(row.document));
}
