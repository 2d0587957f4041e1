// Replaces test/fixtures/releases/VERSION, for the version in package.json. Needs pg_dump on PATH.
import {execFileSync} from 'node:child_process';
import {cp, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {format, resolveConfig} from 'prettier';
import {createSampleMarketSource} from '../../dev/server/createSampleMarketSource';
import packageManifest from '../../package.json';
import {createWorkerPoolAnalyzer} from '../../server/src/analyzer/createWorkerPoolAnalyzer';
import {loadPrice} from '../../src/services/loadPrice';
import {TestTimerClock} from '../app/TestTimerClock';
import {startTestServer} from '../support/startTestServer';
import {populateAccount} from './populateAccount';
import {
  countTableRows,
  createDevice,
  FIXTURE_TIME,
  readDeviceRecords,
  readServerRecords,
  RELEASES_DIRECTORY,
  saveDeviceStorage,
} from './releaseFixture';

/** Returns plain SQL with no psql command, so that the driver can restore it. */
function dumpDatabase(databaseUrl: string): string {
  const dump = execFileSync('pg_dump', [
    '--inserts',
    '--no-owner',
    '--no-privileges',
    '--no-comments',
    databaseUrl,
  ]);
  return String(dump).replace(/^(--.*|\\(un)?restrict .*)\n+/gm, '');
}

const outputDirectory = path.join(RELEASES_DIRECTORY, packageManifest.version);
const clock = new TestTimerClock(FIXTURE_TIME);
const analyzer = createWorkerPoolAnalyzer({workerCount: 1, pool: null});
const server = await startTestServer({
  clock,
  marketSource: createSampleMarketSource(clock),
  mailer: {async sendMail() {}},
});
const device = await createDevice(server, clock);
try {
  await device.restartApp();
  await device.signIn();
  await populateAccount(server, device.directClient, analyzer);
  await device.runSync();
  for (const card of await device.listSavedCards()) {
    await loadPrice(device.services, card, true);
  }
  device.setConnected(false);
  await device.captureCard('grade');

  const expected = {
    rowCounts: await countTableRows(server.pool),
    serverRecords: await readServerRecords(device.directClient),
    deviceRecords: await readDeviceRecords(device),
  };
  const dump = dumpDatabase(server.dependencies.settings.DATABASE_URL);
  await rm(outputDirectory, {recursive: true, force: true});
  await saveDeviceStorage(device, path.join(outputDirectory, 'device'));
  await cp(server.imageDirectory, path.join(outputDirectory, 'images'), {
    recursive: true,
  });
  await writeFile(path.join(outputDirectory, 'database.sql'), dump);
  const filepath = path.join(outputDirectory, 'expected.json');
  await writeFile(
    filepath,
    await format(JSON.stringify(expected), {
      ...(await resolveConfig(filepath)),
      filepath,
    }),
  );
  process.stdout.write(`Wrote ${outputDirectory}\n`);
} finally {
  await device.app.close();
  device.proxy.close();
  await server.close();
  await analyzer.close();
}
