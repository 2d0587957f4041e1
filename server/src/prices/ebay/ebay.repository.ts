import type {Queryable} from '../../database/pool';

/** Returns the unexpired entry of a search. Its `result` is null while an instance holds the lease. */
export async function findSearch<Result>(
  database: Queryable,
  searchKey: string,
  now: Date,
): Promise<{result: Result | null} | null> {
  const {rows} = await database.query<{result: Result | null}>(
    'SELECT result FROM market_searches WHERE search_key = $1 AND expires_at > $2',
    [searchKey, now],
  );
  return rows[0] ?? null;
}

/** Returns false when the search has an unexpired lease or result. */
export async function acquireSearchLease(
  database: Queryable,
  searchKey: string,
  now: Date,
  expiresAt: Date,
): Promise<boolean> {
  const {rowCount} = await database.query(
    `INSERT INTO market_searches (search_key, expires_at) VALUES ($1, $3)
     ON CONFLICT (search_key) DO UPDATE SET result = NULL, expires_at = $3 WHERE market_searches.expires_at <= $2`,
    [searchKey, now, expiresAt],
  );
  return rowCount === 1;
}

export async function releaseSearchLease(
  database: Queryable,
  searchKey: string,
): Promise<void> {
  await database.query(
    'DELETE FROM market_searches WHERE search_key = $1 AND result IS NULL',
    [searchKey],
  );
}

export async function storeSearchResult(
  database: Queryable,
  searchKey: string,
  result: object,
  expiresAt: Date,
): Promise<void> {
  await database.query(
    'UPDATE market_searches SET result = $2, expires_at = $3 WHERE search_key = $1',
    [searchKey, JSON.stringify(result), expiresAt],
  );
}

export async function deleteExpiredSearches(
  database: Queryable,
  now: Date,
): Promise<void> {
  await database.query('DELETE FROM market_searches WHERE expires_at <= $1', [
    now,
  ]);
}

/**
 * Counts one call on eBay's quota day, which starts at midnight Pacific time. Returns false, and counts nothing, when
 * it would exceed `dailyBudget`, or when background calls would exceed half of it.
 */
export async function reserveCall(
  database: Queryable,
  now: Date,
  dailyBudget: number,
  isBackground: boolean,
): Promise<boolean> {
  const {rowCount} = await database.query(
    `INSERT INTO market_call_counts AS counts (quota_day, call_count, background_call_count)
     SELECT ($1::timestamptz AT TIME ZONE 'America/Los_Angeles')::date, 1, $3::int WHERE $3::int <= $2::int / 2
     ON CONFLICT (quota_day) DO UPDATE
     SET call_count = counts.call_count + 1, background_call_count = counts.background_call_count + $3
     WHERE counts.call_count < $2 AND ($3 = 0 OR counts.background_call_count < $2 / 2)`,
    [now, dailyBudget, Number(isBackground)],
  );
  return rowCount === 1;
}
