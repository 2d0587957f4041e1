import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import getPort from 'get-port';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {dropDatabase} from '../../dev/server/databases';
import {startDevServer} from '../../dev/server/startDevServer';
import {startSmtpSink} from '../../dev/server/startSmtpSink';
import {FakeAnalyzer} from '../../test/fakes/FakeAnalyzer';
import {createTestUser} from '../../test/support/TestClient';
import {createTestDatabaseUrl} from '../../test/support/testDatabase';
import {explainDatabaseError} from './database/explainDatabaseError';

const databaseUrl = createTestDatabaseUrl();
const imageDirectory = await mkdtemp(path.join(tmpdir(), 'mintgauge-images-'));
afterAll(async () => {
  await dropDatabase(databaseUrl);
  await rm(imageDirectory, {recursive: true});
});

async function startInstance(environment = {}) {
  const server = await startDevServer({
    analyzer: new FakeAnalyzer(),
    environment: {
      DATABASE_URL: databaseUrl,
      IMAGE_DIRECTORY: imageDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'silent',
      EBAY_CLIENT_ID: '',
      ...environment,
    },
  });
  onTestFinished(() => server.close());
  return server;
}

test('creates its database, labels sample prices, and runs jobs', async () => {
  const server = await startInstance();
  const user = await createTestUser(server);
  const {card} = await user.scanCard('grade');
  expect(
    (await user.sendRequest('GET', `/cards/${card.id}/price`)).body,
  ).toMatchObject({status: 'ok', source: 'sample', sampleCount: 12});
  await user.sendRequest('DELETE', `/cards/${card.id}`);
  const countImages = async () =>
    (await server.dependencies.pool.query('SELECT FROM images')).rowCount;
  await expect.poll(countImages, {timeout: 60_000}).toBe(0);
});

test('closing lets an analysis in progress finish, and ends its connection', async () => {
  const server = await startInstance();
  const user = await createTestUser(server);
  let shutdown;
  server.dependencies.analyzer.enqueueOutcomes(async reply => {
    shutdown = server.close();
    const isServing = () =>
      fetch(`${server.url}/health`).then(
        ({ok}) => ok,
        () => false,
      );
    await expect.poll(isServing, {timeout: 60_000}).toBe(false);
    return reply;
  });
  const {body, headers} = await user.requestAnalysis('grade');
  expect([body.status, headers.get('connection')]).toEqual(['ok', 'close']);
  await shutdown;
});

test('sends mail by SMTP, and a line break in the subject adds no header', async () => {
  const messages = [];
  const smtpSink = await startSmtpSink(message => messages.push(message));
  onTestFinished(smtpSink.close);
  const {dependencies} = await startInstance({SMTP_URL: smtpSink.url});
  await dependencies.mailer.sendMail({
    to: 'collector@example.com',
    subject: 'Hello\r\nX-Extra: 1',
    text: 'Body',
  });
  expect(messages[0]).toMatch(/^Subject: Hello/m);
  expect(messages[0]).not.toMatch(/^X-Extra/m);
});

test('names a taken port and an unreachable PostgreSQL in one line with the remedy', async () => {
  const {port} = new URL((await startInstance()).url);
  await expect(startInstance({PORT: port})).rejects.toThrow(
    /^Port \d+ is in use\. .*set PORT.*$/,
  );
  const DATABASE_URL = `postgres://user@127.0.0.1:${await getPort()}/mintgauge`;
  await expect(startInstance({DATABASE_URL})).rejects.toThrow(
    /^PostgreSQL is unreachable at 127.0.0.1:\d+ .*Start it.*$/,
  );
});

test.each([
  ['28000', 'role "ada" does not exist', 'createuser --createdb ada'],
  [
    '28P01',
    'password authentication failed',
    'correct password for role "ada"',
  ],
  [
    undefined,
    'SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string',
    'correct password for role "ada"',
  ],
  [
    '42501',
    'permission denied to create database',
    'ALTER ROLE "ada" CREATEDB',
  ],
])('explains PostgreSQL error %s (%s)', (code, message, expectedRemedy) => {
  const error = explainDatabaseError(
    Object.assign(new Error(message), {code}),
    'postgres://ada:s3cret@127.0.0.1/mintgauge',
  );
  expect(error.message).toContain(expectedRemedy);
  expect(error.message).not.toContain('s3cret');
});

test('the production entry exits with one line when DATABASE_URL is missing', async () => {
  const result = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'main.ts'],
    {cwd: import.meta.dirname, env: {...process.env, DATABASE_URL: ''}},
  );
  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Invalid settings: DATABASE_URL .*\n$/),
  });
});
