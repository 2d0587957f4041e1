import {expect, test as baseTest} from '@playwright/test';
import {serveBuiltPreview} from '../../../dev/web/previewServer';
import type {CardAnalyzer} from '../../../server/src/analyzer/CardAnalyzer';
import {createWorkerPoolAnalyzer} from '../../../server/src/analyzer/createWorkerPoolAnalyzer';
import {startTestServer, type TestServer} from '../../support/startTestServer';
import {FakeCamera} from './FakeCamera';

/** Set these with `test.use`. */
interface Options {
  /** False uses `server.analyzer`, the fake. */
  usesRealAnalyzer: boolean;
  /** Replaces the server's other default dependencies, such as the fake market source and the test clock. */
  serverOverrides: Parameters<typeof startTestServer>[0];
}

interface Fixtures {
  /** This test's own API server, database and image directory. */
  server: TestServer;
  camera: FakeCamera;
  /** Any console error or uncaught exception that matches none of these patterns fails the test. */
  expectedConsoleErrors: RegExp[];
}

interface WorkerFixtures {
  /** Loads the models on the first call in each worker. */
  getRealAnalyzer: () => CardAnalyzer;
}

export const test = baseTest.extend<Options & Fixtures, WorkerFixtures>({
  usesRealAnalyzer: [false, {option: true}],
  serverOverrides: [{}, {option: true}],

  getRealAnalyzer: [
    async ({}, provide) => {
      let analyzer: CardAnalyzer | undefined;
      await provide(
        () =>
          (analyzer ??= createWorkerPoolAnalyzer({
            workerCount: 1,
            pool: null,
            timeoutMs: 120_000,
          })),
      );
      await analyzer?.close();
    },
    {scope: 'worker'},
  ],

  async server({usesRealAnalyzer, getRealAnalyzer, serverOverrides}, provide) {
    const server = await startTestServer({
      ...(usesRealAnalyzer && {analyzer: getRealAnalyzer()}),
      ...serverOverrides,
    });
    await server.dependencies.analyzer.waitUntilReady();
    await provide(server);
    await server.close();
  },

  async baseURL({server}, provide) {
    const preview = await serveBuiltPreview(
      process.env.TEST_PREVIEW_DIRECTORY!,
      {port: 0, apiUrl: server.url},
    );
    await provide(preview.url);
    await preview.close();
  },

  // Always installed, because Chromium's own test pattern costs a 4K render per frame.
  camera: [
    async ({page}, provide) => provide(await FakeCamera.install(page)),
    {auto: true},
  ],

  expectedConsoleErrors: [
    async ({context}, provide) => {
      const messages: string[] = [];
      const patterns: RegExp[] = [];
      context.on('weberror', event =>
        messages.push(event.error().stack || event.error().message),
      );
      context.on('console', message => {
        if (message.type() === 'error') {
          messages.push(`${message.text()} at ${message.location().url}`);
        }
      });
      await provide(patterns);
      expect(
        messages.filter(
          message => !patterns.some(pattern => pattern.test(message)),
        ),
        'unexpected console errors',
      ).toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
