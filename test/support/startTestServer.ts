import {mkdtemp, readdir, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createDevReceiptVerifier} from '../../dev/server/createDevReceiptVerifier';
import {createServer} from '../../server/src/createServer';
import {createLogger} from '../../server/src/http/createLogger';
import {createFileImageStore} from '../../server/src/images/createFileImageStore';
import {runPendingJobs} from '../../server/src/jobs/jobRunner';
import type {ServerDependencies} from '../../server/src/ServerDependencies';
import {
  type Environment,
  parseSettings,
} from '../../server/src/settings/settings';
import {FakeAnalyzer} from '../fakes/FakeAnalyzer';
import {FakeMarketSource} from '../fakes/FakeMarketSource';
import {TestClock} from '../fakes/TestClock';
import {createTestDatabase} from './testDatabase';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Starts the API on a free loopback port, with its own database and image directory.
 * The returned `analyzer`, `marketSource` and `clock` are the default fakes, which an override replaces in `dependencies`.
 */
export async function startTestServer({
  environment,
  ...overrides
}: Partial<ServerDependencies> & {environment?: Environment} = {}) {
  const database = await createTestDatabase();
  const imageDirectory = await mkdtemp(
    path.join(tmpdir(), 'mintgauge-images-'),
  );
  const settings = parseSettings({
    DATABASE_URL: database.url,
    IMAGE_DIRECTORY: imageDirectory,
    URL_SIGNING_SECRET: 'signing-secret-for-tests',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    PORT: '0',
    AUTH_HOURLY_ADDRESS_LIMIT: '100000',
    ...environment,
  });
  const fakes = {
    analyzer: new FakeAnalyzer(),
    marketSource: new FakeMarketSource(),
    clock: new TestClock(),
  };
  const dependencies: ServerDependencies = {
    settings,
    logger: createLogger(settings.LOG_LEVEL),
    pool: database.pool,
    imageStore: createFileImageStore(imageDirectory),
    mailer: null,
    receiptVerifier: createDevReceiptVerifier(overrides.clock ?? fakes.clock),
    ...fakes,
    ...overrides,
  };
  const app = await createServer(dependencies);
  const url = await app.listen({host: settings.HOST, port: settings.PORT});

  return {
    ...fakes,
    app,
    url,
    dependencies,
    pool: dependencies.pool,
    imageDirectory,
    /** No job runner is started, so jobs run only when a test calls this. */
    runPendingJobs: () => runPendingJobs(dependencies),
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
      app.server.closeAllConnections();
      await app.close();
      await database.close();
      await rm(imageDirectory, {recursive: true, force: true});
    },
  };
}
