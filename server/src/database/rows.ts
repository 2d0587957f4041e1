import {isPlainObject} from 'es-toolkit';
import pg, {type QueryResultRow} from 'pg';
import type {Queryable} from './pool';

/** jsonb refuses an unpaired surrogate. Encoding it as UTF-8 gives U+FFFD, as in a text column. */
function encodeJson(value: unknown): string {
  return JSON.stringify(value, (_key, member) =>
    typeof member === 'string' ? Buffer.from(member).toString() : member,
  );
}

/** Object and array columns are jsonb. The driver would send an array as a PostgreSQL array. */
function encodeValues(columns: object): unknown[] {
  return Object.values(columns).map(value =>
    Array.isArray(value) || isPlainObject(value) ? encodeJson(value) : value,
  );
}

function listColumnNames(columns: object): string {
  return Object.keys(columns).map(pg.escapeIdentifier).join(', ');
}

function listPlaceholders(values: unknown[]): string {
  return values.map((_, index) => `$${index + 1}`).join(', ');
}

export async function insertRow<Row extends QueryResultRow>(
  database: Queryable,
  tableName: string,
  columns: Partial<Row>,
): Promise<Row> {
  const values = encodeValues(columns);
  const {rows} = await database.query<Row>(
    `INSERT INTO ${tableName} (${listColumnNames(columns)}) VALUES (${listPlaceholders(values)}) RETURNING *`,
    values,
  );
  return rows[0];
}

/** Sets `columns` on the row with this `id`, which the caller has found under the user's lock. */
export async function updateRow<Row extends QueryResultRow>(
  database: Queryable,
  tableName: string,
  id: string,
  columns: Partial<Row>,
): Promise<Row> {
  const values = encodeValues(columns);
  const {rows} = await database.query<Row>(
    `UPDATE ${tableName} SET (${listColumnNames(columns)}) = ROW(${listPlaceholders(values)})
     WHERE id = $${values.length + 1} RETURNING *`,
    [...values, id],
  );
  return rows[0];
}

/** Returns the row with this `id` if it belongs to `userId`, and otherwise null. */
export async function findOwnedRow<Row extends QueryResultRow>(
  database: Queryable,
  tableName: string,
  userId: string,
  id: string,
): Promise<Row | null> {
  const {rows} = await database.query<Row>(
    `SELECT * FROM ${tableName} WHERE user_id = $1 AND id = $2`,
    [userId, id],
  );
  return rows[0] ?? null;
}
