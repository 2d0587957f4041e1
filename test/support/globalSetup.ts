import {dropDatabase} from '../../dev/server/databases';
import {createTestDatabase} from './testDatabase';

/** Migrates the template that each suite clones, and returns its teardown. */
export async function setup() {
  const template = await createTestDatabase();
  // PostgreSQL clones only a database that has no connections.
  await template.pool.end();
  process.env.TEST_TEMPLATE_DATABASE_URL = template.url;
  return () => dropDatabase(template.url);
}
