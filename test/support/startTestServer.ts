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
import {createTestStorage, type TestStorage} from './testStorage';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Starts the API on a free loopback port, by default with its own database and image directory. Closing it removes both.
 * The returned `analyzer`, `marketSource` and `clock` are the default fakes, which an override replaces in `dependencies`.
 */
export async function startTestServer({
  environment,
  storage: existingStorage,
  ...overrides
}: Partial<ServerDependencies> & {
  environment?: Environment;
  storage?: TestStorage;
} = {}) {
  const storage = existingStorage ?? (await createTestStorage());
  const {imageDirectory, listImageFiles} = storage;
  const settings = parseSettings({
    ...storage.environment,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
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
    pool: storage.pool,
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
    listImageFiles,
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await storage.close();
    },
  };
}
