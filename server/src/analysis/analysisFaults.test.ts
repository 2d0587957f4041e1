import {afterEach, beforeEach, expect, test, vi} from 'vitest';
import {cutConnectionOnce} from '../../../test/support/cutConnectionOnce';
import {
  countUserRows,
  expectConsistentImages,
} from '../../../test/support/databaseAssertions';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser} from '../../../test/support/TestClient';
import {cleanUpImagesJob} from '../images/cleanUpImages.job';
import {UPLOAD_LIFETIME_MS} from '../images/images.service';

let server;
let user;
beforeEach(async () => {
  server = await startTestServer();
  user = await createTestUser(server);
});
afterEach(() => server.close());

test.each([
  ['INSERT', 'images'],
  ['UPDATE OF is_pending', 'images'],
  ['UPDATE', 'entitlements'],
  ['INSERT', 'grade_reports'],
  ['INSERT', 'analyses'],
])(
  'a connection cut at %s on %s costs one credit after the retry and leaves no stray file',
  async (event, tableName) => {
    const options = {
      imageIds: await user.uploadPhotoPair(),
      idempotencyKey: 'job',
    };
    await cutConnectionOnce(server.pool, event, tableName);
    expect((await user.requestAnalysis('grade', options)).status).toBe(500);
    const {card, entitlement} = await user.scanCard('grade', options);
    expect(entitlement.gradesUsed).toBe(1);
    expect(await countUserRows(server, 'grade_reports', user.userId)).toBe(1);

    server.clock.advanceTime(UPLOAD_LIFETIME_MS);
    await cleanUpImagesJob.run(server.dependencies, {});
    await expectConsistentImages(server);
    expect(await server.listImageFiles()).toEqual(
      [card.frontImageId, card.backImageId, card.thumbnailImageId].sort(),
    );
  },
);

test('a failed file write stores no report and keeps only the uploads', async () => {
  const imageIds = await user.uploadPhotoPair();
  vi.spyOn(server.dependencies.imageStore, 'writeImage').mockRejectedValueOnce(
    new Error('ENOSPC'),
  );
  expect((await user.requestAnalysis('grade', {imageIds})).status).toBe(500);
  expect((await user.sendRequest('GET', '/entitlements')).body.gradesUsed).toBe(
    0,
  );
  await expectConsistentImages(server);
  expect(await server.listImageFiles()).toEqual(imageIds.sort());
});

test('deleting a user during a file write leaves no file, even if cleanup runs first', async () => {
  const {card} = await user.scanCard();
  await user.scanCard('grade', {cardId: card.id});
  const imageIds = await user.uploadPhotoPair();
  const {imageStore} = server.dependencies;
  vi.spyOn(imageStore, 'writeImage').mockImplementationOnce(
    async (imageId, bytes) => {
      await server.pool.query('DELETE FROM users');
      await cleanUpImagesJob.run(server.dependencies, {});
      await imageStore.writeImage(imageId, bytes);
    },
  );
  expect((await user.requestAnalysis('grade', {imageIds})).status).toBe(401);
  await expectConsistentImages(server);
  expect(await server.listImageFiles()).toEqual([]);
});
