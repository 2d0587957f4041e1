import {randomUUID} from 'node:crypto';
import {range, sortBy} from 'es-toolkit';
import sharp from 'sharp';
import {expect, onTestFinished, test} from 'vitest';
import {hashToUnitInterval} from '../../dev/samples/random';
import {cleanUpImagesJob} from '../../server/src/images/cleanUpImages.job';
import {UPLOAD_LIFETIME_MS} from '../../server/src/images/images.service';
import {
  createDevReceipt,
  postReceipt,
  readEntitlement,
} from '../support/accountRequests';
import {expectConsistentImages} from '../support/databaseAssertions';
import {DatabaseProxy} from '../support/DatabaseProxy';
import {createJpeg} from '../support/factories';
import {startServerProcess} from '../support/startServerProcess';
import {startTestServer} from '../support/startTestServer';
import {createTestUser} from '../support/TestClient';
import {createTestStorage} from '../support/testStorage';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const FAULT_COUNT = 50;
/** A restart takes seconds, so every third fault kills the server and the others cut its database connections. */
const KILL_INTERVAL = 3;
const MAX_ATTEMPT_COUNT = 5;

test(
  `${FAULT_COUNT} kills and connection cuts leave credits used equal to reports stored, each with its images`,
  {timeout: 900_000},
  async () => {
    const storage = await createTestStorage();
    // This instance meets no fault and reads what the other one stored.
    const observer = await startTestServer({storage});
    const proxy = new DatabaseProxy(storage.environment.DATABASE_URL);
    const environment = {
      ...storage.environment,
      DATABASE_URL: await proxy.listen(),
    };
    const startInstance = () => startServerProcess('fakeAnalyzer', environment);
    let instanceStartup = startInstance();
    const killInstance = async () => (await instanceStartup).stop('SIGKILL');
    onTestFinished(async () => {
      await killInstance();
      proxy.close();
      await observer.close();
    });

    const user = await createTestUser(observer);
    await postReceipt(user, createDevReceipt('pro'));
    const photo = await createJpeg();
    const receivedReportIds = [];
    let failedRequestCount = 0;

    /** Repeats a request after a lost connection or a 500, and returns the body of its success. */
    async function sendWithRetries(sendRequest) {
      for (
        let attemptCount = 0;
        attemptCount < MAX_ATTEMPT_COUNT;
        attemptCount++
      ) {
        const client = user.connectTo(await instanceStartup);
        const response = await sendRequest(client).catch(() => null);
        if (response !== null && response.status !== 500) {
          expect(response).toMatchObject({status: 200});
          return response.body;
        }
        failedRequestCount += 1;
      }
      throw new Error(`Request failed ${MAX_ATTEMPT_COUNT} times`);
    }

    async function gradeCard() {
      const idempotencyKey = randomUUID();
      const {imageIds} = await sendWithRetries(client =>
        client.uploadPhotos({front: photo, back: photo}),
      );
      const {report} = await sendWithRetries(client =>
        client.requestAnalysis('grade', {imageIds, idempotencyKey}),
      );
      receivedReportIds.push(report.id);
    }

    await gradeCard();
    const initialMessageCount = proxy.messageCount;
    await gradeCard();
    const messageOffsets = sortBy(
      range(proxy.messageCount - initialMessageCount),
      [offset => hashToUnitInterval(SEED * 1000 + offset)],
    ).slice(0, FAULT_COUNT);
    expect(messageOffsets).toHaveLength(FAULT_COUNT);

    for (const [faultIndex, messageOffset] of messageOffsets.entries()) {
      const instance = await instanceStartup;
      proxy.scheduleFault(messageOffset, () => {
        if (faultIndex % KILL_INTERVAL === 0) {
          instanceStartup = instance.stop('SIGKILL').then(startInstance);
        }
      });
      while (proxy.hasPendingFault) {
        await gradeCard();
      }
    }
    await killInstance();
    // A cut on the job runner's message can fall between a request's statements, and then fails no request.
    expect(failedRequestCount).toBeGreaterThan(FAULT_COUNT / 2);

    const {cards, reports} = (await user.sendRequest('GET', '/sync')).body;
    expect(reports.map(({id}) => id).sort()).toEqual(receivedReportIds.sort());
    expect(cards).toHaveLength(reports.length);
    expect((await readEntitlement(user)).gradesUsed).toBe(reports.length);

    observer.clock.setNow(new Date(Date.now() + UPLOAD_LIFETIME_MS));
    await cleanUpImagesJob.run(observer.dependencies, {});
    await expectConsistentImages(observer);
    expect(await storage.listImageFiles()).toEqual(
      cards
        .flatMap(card => [
          card.frontImageId,
          card.backImageId,
          card.thumbnailImageId,
        ])
        .sort(),
    );
    for (const imageId of reports.flatMap(report => [
      report.frontImageId,
      report.backImageId,
    ])) {
      const {url} = (await user.sendRequest('GET', `/images/${imageId}`)).body;
      const file = await (await fetch(url)).arrayBuffer();
      await expect(sharp(file).raw().toBuffer()).resolves.toBeInstanceOf(
        Buffer,
      );
    }
  },
);
