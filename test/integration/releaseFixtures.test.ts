import {cp, readdir, readFile} from 'node:fs/promises';
import path from 'node:path';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import {runMigrations} from '../../server/src/database/runMigrations';
import {TestTimerClock} from '../app/TestTimerClock';
import {
  countTableRows,
  createDevice,
  FIXTURE_CREDENTIALS,
  FIXTURE_TIME,
  loadDeviceStorage,
  readDeviceRecords,
  readServerRecords,
  RELEASES_DIRECTORY,
} from '../releases/releaseFixture';
import {expectConsistentImages} from '../support/databaseAssertions';
import {startTestServer} from '../support/startTestServer';
import {TestClient} from '../support/TestClient';
import {createTestDatabase, openNewDatabase} from '../support/testDatabase';
import {createTestStorage} from '../support/testStorage';

const POSTGRESQL_SCHEMA_SQL = `
  SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) AS definition
  FROM information_schema.columns WHERE table_schema = 'public'
  UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
  UNION ALL SELECT pg_get_constraintdef(oid) FROM pg_constraint WHERE connamespace = 'public'::regnamespace
  UNION ALL SELECT pg_get_triggerdef(oid) FROM pg_trigger WHERE NOT tgisinternal
  ORDER BY 1`;

function readSqliteSchemas({sqlite}) {
  return Object.fromEntries(
    [...sqlite.databases].map(([name, database]) => [
      name,
      database.selectValues('SELECT sql FROM sqlite_master ORDER BY name'),
    ]),
  );
}

describe.each(await readdir(RELEASES_DIRECTORY))(
  'data of release %s',
  version => {
    const getFixturePath = name => path.join(RELEASES_DIRECTORY, version, name);
    const clock = new TestTimerClock(FIXTURE_TIME);
    let server;
    let expected;

    beforeEach(async () => {
      expected = JSON.parse(await readFile(getFixturePath('expected.json')));
      const storage = await createTestStorage(await openNewDatabase());
      server = await startTestServer({
        storage,
        clock,
        mailer: {sendMail: vi.fn()},
      });
      await cp(getFixturePath('images'), storage.imageDirectory, {
        recursive: true,
      });
      // The dump clears its session's search_path, so the connection is not reused.
      const client = await storage.pool.connect();
      await client
        .query(await readFile(getFixturePath('database.sql'), 'utf8'))
        .finally(() => client.release(true));
      await runMigrations(storage.pool);
    });
    afterEach(() => server.close());

    test('migrates to the schema of a new database, so no released migration was edited', async () => {
      const newDatabase = await createTestDatabase();
      onTestFinished(newDatabase.close);
      expect((await server.pool.query(POSTGRESQL_SCHEMA_SQL)).rows).toEqual(
        (await newDatabase.pool.query(POSTGRESQL_SCHEMA_SQL)).rows,
      );
    });

    test('keeps every row, the password, the images and the pending jobs on the server', async () => {
      expect(await countTableRows(server.pool)).toMatchObject(
        expected.rowCounts,
      );
      const login = await new TestClient(server.url).sendRequest(
        'POST',
        '/auth/login',
        FIXTURE_CREDENTIALS,
      );
      const user = new TestClient(server.url, login.body.token);
      expect(await readServerRecords(user)).toMatchObject(
        expected.serverRecords,
      );

      await expectConsistentImages(server);
      const imageIds = await server.listImageFiles();
      const {images} = (
        await user.sendRequest('POST', '/images/urls', {imageIds})
      ).body;
      expect(
        await Promise.all(
          images.map(async ({url}) => (await fetch(url)).status),
        ),
      ).toEqual(Array(expected.rowCounts.images).fill(200));
      expect(server.dependencies.mailer.sendMail).toHaveBeenCalledWith(
        expect.objectContaining({to: FIXTURE_CREDENTIALS.email}),
      );
    });

    test('opens offline in the app, whose queued grade then completes', async () => {
      const device = await createDevice(server, clock);
      onTestFinished(async () => {
        await device.app.close();
        device.proxy.close();
      });
      await loadDeviceStorage(device, getFixturePath('device'));
      device.setConnected(false);
      await device.restartApp();
      expect(await readDeviceRecords(device)).toMatchObject(
        expected.deviceRecords,
      );

      device.setConnected(true);
      const job = await device.waitForJob(
        expected.deviceRecords.jobs[0].id,
        'done',
      );
      expect(job.outcome).toMatchObject({
        status: 'ok',
        reportId: expect.any(String),
      });

      const migratedSchemas = readSqliteSchemas(device);
      device.sqlite.databases.clear();
      await device.restartApp();
      expect(migratedSchemas).toEqual(readSqliteSchemas(device));
    });
  },
);
