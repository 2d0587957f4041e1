import {mkdir, readdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import type {Pool} from '../../server/src/database/pool';
import {FaultProxy} from '../app/FaultProxy';
import {TestDevice} from '../app/TestDevice';
import type {TestTimerClock} from '../app/TestTimerClock';
import type {TestClient} from '../support/TestClient';

/** Holds one directory for each released version. */
export const RELEASES_DIRECTORY = fileURLToPath(
  new URL('../fixtures/releases', import.meta.url),
);
export const FIXTURE_CREDENTIALS = {
  email: 'collector@mintgauge.example',
  password: 'correct horse',
};
export const FIXTURE_TIME = new Date('2027-01-01T12:00:00Z');

export async function createDevice(
  server: {url: string},
  clock: TestTimerClock,
) {
  const proxy = new FaultProxy(server.url);
  return new TestDevice(proxy, await proxy.listen(), server.url, clock);
}

/** Returns the row count of each table but the list of migrations. */
export async function countTableRows(pool: Pool) {
  const {rows: tables} = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations' ORDER BY 1",
  );
  const rowCounts: Record<string, number | null> = {};
  for (const {tablename} of tables) {
    rowCounts[tablename] = (
      await pool.query(`SELECT FROM ${tablename}`)
    ).rowCount;
  }
  return rowCounts;
}

/** Returns what the API shows the user, without signed URLs, whose origin varies. */
export async function readServerRecords(user: TestClient) {
  const records = {
    sync: (await user.sendRequest('GET', '/sync')).body,
    entitlement: (await user.sendRequest('GET', '/entitlements')).body,
  };
  return JSON.parse(JSON.stringify(records), (key, value) =>
    key.endsWith('ImageUrl') ? undefined : value,
  );
}

/** Returns what the app shows from its local databases. */
export async function readDeviceRecords(device: TestDevice) {
  const {repository} = device.services;
  const savedCards = await device.listSavedCards();
  const readPerCard = (readRecords: (cardId: string) => Promise<unknown>) =>
    Promise.all(savedCards.map(({id}) => readRecords(id)));
  return {
    savedCards,
    recentScans: await repository.listRecentScans(),
    folders: await repository.listFolders(),
    totals: await repository.getTotals({}),
    entitlement: await repository.getEntitlement(),
    reports: await readPerCard(id => repository.listReports(id)),
    priceSnapshots: await readPerCard(id => repository.listPriceSnapshots(id)),
    prices: await readPerCard(id => repository.findPrice(id)),
    jobs: device.jobs,
  };
}

async function writeFiles(
  directory: string,
  files: Iterable<readonly [string, string | Uint8Array]>,
) {
  for (const [relativePath, content] of files) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), {recursive: true});
    await writeFile(filePath, content);
  }
}

async function readFiles(
  directory: string,
  onFile: (relativePath: string, bytes: Buffer) => unknown,
) {
  const entries = await readdir(directory, {
    recursive: true,
    withFileTypes: true,
  });
  for (const {parentPath, name} of entries.filter(entry => entry.isFile())) {
    const filePath = path.join(parentPath, name);
    await onFile(path.relative(directory, filePath), await readFile(filePath));
  }
}

export async function saveDeviceStorage(
  {sqlite, fileSystem, storedItems}: TestDevice,
  directory: string,
) {
  for (const name of sqlite.databases.keys()) {
    await writeFiles(path.join(directory, 'databases'), [
      [name, await sqlite.exportDatabase(name)],
    ]);
  }
  await writeFiles(path.join(directory, 'files'), fileSystem.files);
  await writeFiles(path.join(directory, 'items'), storedItems);
}

export async function loadDeviceStorage(
  {sqlite, fileSystem, storedItems}: TestDevice,
  directory: string,
) {
  await readFiles(path.join(directory, 'databases'), (name, bytes) =>
    sqlite.importDatabase(name, bytes),
  );
  await readFiles(path.join(directory, 'files'), (name, bytes) =>
    fileSystem.files.set(name, bytes),
  );
  await readFiles(path.join(directory, 'items'), (name, bytes) =>
    storedItems.set(name, String(bytes)),
  );
}
