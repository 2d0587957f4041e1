import {expect} from 'vitest';
import type {TestServer} from './startTestServer';

export async function countUserRows(
  server: TestServer,
  tableName: string,
  userId: string,
): Promise<number> {
  const {rows} = await server.pool.query(
    `SELECT count(*) FROM ${tableName} WHERE user_id = $1`,
    [userId],
  );
  return rows[0].count;
}

/** Runs the pending jobs, then asserts that image rows and files correspond one to one and none is released. */
export async function expectConsistentImages(
  server: TestServer,
): Promise<void> {
  await server.runPendingJobs();
  const {rows} = await server.pool.query(
    'SELECT id, user_id FROM images ORDER BY id',
  );
  expect(await server.listImageFiles()).toEqual(rows.map(row => row.id));
  expect(rows.filter(row => row.user_id === null)).toEqual([]);
}
