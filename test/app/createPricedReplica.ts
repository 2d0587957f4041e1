import {DAY_MS} from '@mintgauge/core';
import type {SqliteDatabase} from '../../src/platform';
import {openMigratedDatabase} from '../../src/services/database/openMigratedDatabase';
import {REPLICA_MIGRATIONS} from '../../src/services/replica/replicaMigrations';
import {MemorySqlite} from './MemorySqlite';

const NUMBERS_SQL =
  'WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?1)';

/** Returns a replica whose card N cost N cents and rose by N cents with each weekly snapshot, the last at `now`. */
export async function createPricedReplica(
  cardCount: number,
  weekCount: number,
  now: Date,
): Promise<SqliteDatabase> {
  const database = await openMigratedDatabase(
    new MemorySqlite(),
    'replica',
    REPLICA_MIGRATIONS,
  );
  await database.executeBatch([
    {
      sql: `${NUMBERS_SQL}
        INSERT INTO cards (id, category, value_cents, purchase_price_cents, quantity, saved_at_ms, created_at_ms, search_text)
        SELECT hex(randomblob(18)), 'hockey', n * ?2, n, 1, 0, 0, '' FROM numbers`,
      parameters: [cardCount, weekCount],
    },
    {
      sql: `${NUMBERS_SQL}
        INSERT INTO price_snapshots (id, card_id, taken_at_ms, median_cents, document)
        SELECT id || n, id, ?2 - (?1 - n) * ?3, purchase_price_cents * n, '{}' FROM cards CROSS JOIN numbers`,
      parameters: [weekCount, now.getTime(), 7 * DAY_MS],
    },
  ]);
  return database;
}
