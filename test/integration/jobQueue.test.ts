import {
  DAY_MS,
  HOUR_MS,
  HOURLY_LOOKUP_LIMIT,
  MESSAGES,
  MINUTE_MS,
} from '@mintgauge/core';
import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';
import {StorageFullError} from '../../src/platform';
import {hasSucceeded} from '../../src/services/jobs/PendingJob';
import {startDevice, type TestDevice, waitUntil} from '../app/TestDevice';
import {TestTimerClock} from '../app/TestTimerClock';
import {startTestServer, type TestServer} from '../support/startTestServer';

const clock = new TestTimerClock();
let server: TestServer;
let device: TestDevice;

beforeAll(async () => {
  server = await startTestServer({clock});
});
afterAll(() => server.close());
beforeEach(async () => {
  server.analyzer.resetState();
  device = await startDevice(server, clock);
});

async function getServerCounts() {
  const client = device.directClient;
  const {body: page} = await client.sendRequest('GET', '/sync');
  const {body: entitlement} = await client.sendRequest('GET', '/entitlements');
  return {cardCount: page.cards.length, gradesUsed: entitlement.gradesUsed};
}

test('a finished grade is in the replica and its photos are deleted', async () => {
  const states = new Set();
  device.services.jobStore.jobsStore.subscribe(([job]) =>
    states.add(job.state),
  );

  const {outcome} = await device.waitForJob(
    await device.captureCard('grade'),
    'done',
  );

  const {repository} = device.services;
  expect([...states]).toEqual(['queued', 'uploading', 'analyzing', 'done']);
  expect(await repository.listRecentScans()).toMatchObject([
    {id: outcome.cardId, latestGrade: 8.5},
  ]);
  expect(await repository.listReports(outcome.cardId)).toMatchObject([
    {id: outcome.reportId},
  ]);
  expect(await repository.getEntitlement()).toMatchObject({gradesUsed: 1});
  await waitUntil(() => device.jobPhotoCount === 0);
});

test('a job captured offline survives a restart and runs on reconnection', async () => {
  device.setConnected(false);
  const jobId = await device.captureCard('grade');
  await device.restartApp();
  expect(device.jobs).toMatchObject([{id: jobId, state: 'queued'}]);

  device.setConnected(true);

  await device.waitForJob(jobId, 'done');
  expect(device.proxy.countRequests('POST /images')).toBe(1);
});

test('an unreachable server counts as offline, and the failed upload resumes when it is back', async () => {
  device.proxy.isServerReachable = false;
  const jobId = await device.captureCard('identify');

  expect(await device.waitForJob(jobId, 'failed')).toMatchObject({
    failureKind: 'unreachable',
    error: expect.stringContaining('connection'),
  });
  expect(device.app.connection.isOnline).toBe(false);

  device.proxy.isServerReachable = true;
  clock.advanceTime(MINUTE_MS);
  await device.waitForJob(jobId, 'done');
  expect(device.app.connection.isOnline).toBe(true);
});

test('the delay doubles after each failed upload, which shows the server error text', async () => {
  const body = JSON.stringify({
    error: {code: 'internal', message: 'Disk failure'},
  });
  const failNextUpload = () =>
    device.proxy.injectFault('POST /images', {
      type: 'respond',
      status: 500,
      body,
    });
  failNextUpload();
  await device.captureCard('identify');

  for (const [index, expectedDelayMs] of [1000, 2000, 4000].entries()) {
    const job = await waitUntil(() =>
      device.jobs.find(({failureCount}) => failureCount === index + 1),
    );
    expect(job).toMatchObject({
      state: 'failed',
      error: 'Disk failure',
      retryAtMs: clock.getNow().getTime() + expectedDelayMs,
    });
    failNextUpload();
    clock.advanceTime(expectedDelayMs);
  }
});

test('a lost /analyze reply charges one credit and creates one card', async () => {
  device.proxy.injectFault('POST /analyze', {type: 'dropReply'});
  const jobId = await device.captureCard('grade');
  await device.waitForJob(jobId, 'failed');

  clock.advanceTime(MINUTE_MS);
  await device.waitForJob(jobId, 'done');

  expect(await getServerCounts()).toEqual({cardCount: 1, gradesUsed: 1});
  expect(device.proxy.countRequests('POST /images')).toBe(1);
});

test('a restart during /analyze charges one credit and creates one card', async () => {
  const restart = new Promise(resolve =>
    device.proxy.injectFault('POST /analyze', {
      type: 'delayReply',
      release: () => device.restartApp().then(resolve),
    }),
  );
  const jobId = await device.captureCard('grade');
  await restart;

  await device.waitForJob(jobId, 'done');

  expect(device.proxy.countRequests('POST /analyze')).toBe(2);
  expect(await getServerCounts()).toEqual({cardCount: 1, gradesUsed: 1});
});

test('a job whose card was deleted after a lost reply is removed', async () => {
  device.proxy.injectFault('POST /analyze', {type: 'dropReply'});
  await device.waitForJob(await device.captureCard('identify'), 'failed');
  const {body} = await device.directClient.sendRequest('GET', '/sync');
  await device.directClient.sendRequest('DELETE', `/cards/${body.cards[0].id}`);

  clock.advanceTime(MINUTE_MS);

  await waitUntil(() => device.jobs.length === 0);
  expect((await getServerCounts()).cardCount).toBe(0);
});

test('an analyzer failure waits for the user, and the retry uploads again if the upload is gone', async () => {
  server.analyzer.enqueueOutcomes(new Error('first'), new Error('second'));
  const jobId = await device.captureCard('grade');
  const job = await device.waitForJob(jobId, 'failed');
  expect(job).toMatchObject({failureKind: 'server_error', retryAtMs: null});
  await server.pool.query('DELETE FROM images WHERE id = ANY($1)', [
    job.imageIds,
  ]);
  server.analyzer.resetState();

  device.services.jobQueue.retryJobs([jobId]);

  await device.waitForJob(jobId, 'done');
  expect(device.proxy.countRequests('POST /images')).toBe(2);
  expect(await getServerCounts()).toEqual({cardCount: 1, gradesUsed: 1});
});

test('a refused job keeps its photo until it is discarded', async () => {
  server.analyzer.enqueueOutcomes({status: 'no_card'});
  const jobId = await device.captureCard('identify');
  await device.waitForJob(jobId, 'done');
  await device.restartApp();
  expect(device.jobs).toMatchObject([{outcome: {status: 'no_card'}}]);
  expect(device.jobPhotoCount).toBe(1);

  await device.services.jobQueue.discardJobs([jobId]);
  await device.restartApp();

  expect([device.jobs.length, device.jobPhotoCount]).toEqual([0, 0]);
});

test('without a credit, grade jobs keep their photos while identify jobs run', async () => {
  device.setConnected(false);
  for (let index = 0; index < 8; index += 1) {
    await device.captureCard('grade');
  }
  const identifyJobId = await device.captureCard('identify');
  device.setConnected(true);
  await device.waitForJob(identifyJobId, 'done');
  const listBlockedJobs = () =>
    device.jobs.filter(job => job.failureKind === 'no_credit');
  await waitUntil(
    () => listBlockedJobs().length === 6 && device.jobPhotoCount === 12,
  );

  const convertedJobId = listBlockedJobs()[0].id;
  device.services.jobQueue.convertToIdentify([convertedJobId]);
  expect(
    (await device.waitForJob(convertedJobId, 'done')).outcome,
  ).toMatchObject({status: 'ok', reportId: null});

  clock.advanceTime(31 * DAY_MS);
  await device.runSync();
  await waitUntil(
    () =>
      listBlockedJobs().length === 3 &&
      device.jobs.filter(hasSucceeded).length === 6,
  );
  expect(await getServerCounts()).toEqual({cardCount: 6, gradesUsed: 2});
});

test('a full disk records no job and leaves no file', async () => {
  device.fileSystem.maxFileCount = 1;

  await expect(device.captureCard('grade')).rejects.toThrow(StorageFullError);

  await device.restartApp();
  expect([device.jobs.length, device.jobPhotoCount]).toEqual([0, 0]);
});

test('a batch of 200 cards completes through the hourly limit with none lost or doubled', async () => {
  const cardCount = 200;
  device.proxy.injectFault('POST /analyze', {type: 'dropReply'});
  for (let index = 0; index < cardCount; index += 1) {
    await device.captureCard('identify', {batchId: 'batch'});
  }
  await device.restartApp();
  clock.advanceTime(1000);

  for (let hourCount = 1; hourCount <= 3; hourCount += 1) {
    await waitUntil(() =>
      device.jobs.every(
        job => hasSucceeded(job) || job.error === MESSAGES.rateLimited,
      ),
    );
    expect((await getServerCounts()).cardCount).toBe(
      hourCount * HOURLY_LOOKUP_LIMIT,
    );

    const requestCount = device.proxy.countRequests('POST /analyze');
    await device.restartApp();
    clock.advanceTime(HOUR_MS / 2);
    await device.runSync();
    expect(device.proxy.countRequests('POST /analyze')).toBe(requestCount);
    clock.advanceTime(HOUR_MS / 2 + 1000);
  }
  await waitUntil(
    () => device.jobs.every(hasSucceeded) && device.jobPhotoCount === 0,
  );

  const cards = await device.services.repository.listRecentScans();
  expect((await getServerCounts()).cardCount).toBe(cardCount);
  expect(cards).toHaveLength(cardCount);
  expect(device.jobs.map(job => job.outcome.cardId).sort()).toEqual(
    cards.map(card => card.id).sort(),
  );
});

test('a background scan is priced even if the connection drops right after its analysis', async () => {
  const {jobStore} = device.services;
  jobStore.jobsStore.subscribe(
    ([job]) => hasSucceeded(job) && device.setConnected(false),
  );
  const {outcome} = await device.waitForJob(
    await device.captureCard('identify'),
    'done',
  );
  await device.restartApp();
  const findCard = () => device.services.repository.findCard(outcome.cardId);
  expect((await findCard()).estimatedValue).toBeNull();

  device.setConnected(true);

  await waitUntil(() => !device.jobs[0].isPricePending);
  expect((await findCard()).estimatedValue).toBe(145);
});
