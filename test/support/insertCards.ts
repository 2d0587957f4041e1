import type {Queryable} from '../../server/src/database/pool';

/**
 * Inserts saved cards without images and returns their ids. Card N is named "Player N" and is worth N dollars, except
 * that every tenth has no value. A higher N was saved later.
 */
export async function insertCards(
  database: Queryable,
  userId: string,
  cardCount: number,
): Promise<string[]> {
  const {rows} = await database.query<{id: string}>(
    `INSERT INTO cards (user_id, category, subject_name, year, set_name, card_number,
       estimated_value_cents, valued_at, saved_at, created_at, updated_at)
     SELECT $1, (ARRAY['hockey', 'baseball', 'pokemon'])[n % 3 + 1], 'Player ' || n, 1980 + n % 40,
       'Series ' || chr(65 + n % 26), n, CASE WHEN n % 10 <> 0 THEN n * 100 END, CASE WHEN n % 10 <> 0 THEN time END,
       time, time, time
     FROM generate_series(1, $2::int) AS n,
       LATERAL (SELECT now() - ($2 - n + 1) * interval '1 minute' AS time) AS card_time
     RETURNING id`,
    [userId, cardCount],
  );
  return rows.map(row => row.id);
}
