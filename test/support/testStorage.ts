import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createTestDatabase, type TestDatabase} from './testDatabase';

export type TestStorage = Awaited<ReturnType<typeof createTestStorage>>;

/** Creates the state that server instances share: a database, by default a new migrated one, and an image directory. */
export async function createTestStorage(existingDatabase?: TestDatabase) {
  const database = existingDatabase ?? (await createTestDatabase());
  const imageDirectory = await mkdtemp(
    path.join(tmpdir(), 'mintgauge-images-'),
  );
  return {
    pool: database.pool,
    imageDirectory,
    /** The settings of a server that uses this storage and a free loopback port. */
    environment: {
      DATABASE_URL: database.url,
      IMAGE_DIRECTORY: imageDirectory,
      URL_SIGNING_SECRET: 'signing-secret-for-tests',
      HOST: '127.0.0.1',
      PORT: '0',
      AUTH_HOURLY_ADDRESS_LIMIT: '100000',
    },
    /** Returns the sorted ids of the files in the image directory. */
    async listImageFiles() {
      const entries = await readdir(imageDirectory, {
        recursive: true,
        withFileTypes: true,
      });
      return entries
        .filter(entry => entry.isFile())
        .map(entry => entry.name)
        .sort();
    },
    async close() {
      await database.close();
      await rm(imageDirectory, {recursive: true, force: true});
    },
  };
}
