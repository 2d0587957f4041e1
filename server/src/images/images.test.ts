import {readFile} from 'node:fs/promises';
import {MAX_PHOTO_BYTES} from '@mintgauge/core';
import sharp from 'sharp';
import {afterAll, describe, expect, test} from 'vitest';
import {decodePhoto} from '../../../packages/vision/src/image';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser} from '../../../test/support/TestClient';
import {cleanUpImagesJob} from './cleanUpImages.job';
import {UPLOAD_LIFETIME_MS, UPLOAD_LIMIT} from './images.service';
import {SIGNED_URL_LIFETIME_MS} from './signedUrls';

const server = await startTestServer();
const user = await createTestUser(server);
afterAll(() => server.close());

const PRIVATE_TEXT = 'private-location';
const SIZE = {width: 96, height: 64, channels: 3};

function createTaggedImage(orientation = 1) {
  return sharp(
    Buffer.from(
      Array.from({length: 96 * 64 * 3}, (_, index) => (index * index) % 251),
    ),
    {raw: SIZE},
  )
    .withMetadata({orientation})
    .withExif({
      IFD0: {Artist: PRIVATE_TEXT},
      IFD3: {GPSMapDatum: PRIVATE_TEXT, GPSLatitude: '51/1 30/1 0/1'},
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${PRIVATE_TEXT}</x:xmpmeta>`);
}

const jpeg = await createTaggedImage().jpeg().toBuffer();
const png = await createTaggedImage().png().toBuffer();
// A gradient with the same Exif and XMP, encoded by libheif, since sharp has no HEVC encoder.
const heic = await readFile(
  new URL('../../../test/fixtures/tagged.heic', import.meta.url),
);
const getSignedUrl = async imageId =>
  (await user.sendRequest('GET', `/images/${imageId}`)).body.url;

describe('upload', () => {
  test.each([
    ...[1, 2, 3, 4, 5, 6, 7, 8].map(orientation => [
      `JPEG of orientation ${orientation}`,
      createTaggedImage(orientation).jpeg().toBuffer(),
    ]),
    [
      'progressive JPEG',
      createTaggedImage().jpeg({progressive: true}).toBuffer(),
    ],
    [
      'CMYK JPEG',
      createTaggedImage()
        .toColourspace('cmyk')
        .withIccProfile('cmyk')
        .jpeg()
        .toBuffer(),
    ],
    [
      'Display P3 JPEG',
      createTaggedImage().withIccProfile('p3').jpeg().toBuffer(),
    ],
    ['multi-picture JPEG', Buffer.concat([jpeg, jpeg])],
    [
      '16-bit transparent PNG',
      createTaggedImage()
        .ensureAlpha(0.5)
        .toColourspace('rgb16')
        .png()
        .toBuffer(),
    ],
    ['rotated PNG', createTaggedImage(6).png().toBuffer()],
    ['WebP', createTaggedImage().webp().toBuffer()],
    [
      'transparent lossless WebP',
      createTaggedImage().ensureAlpha(0.5).webp({lossless: true}).toBuffer(),
    ],
    ['rotated WebP', createTaggedImage(8).webp().toBuffer()],
    ['HEIC', heic],
    ['HEIC with a trailer', Buffer.concat([heic, Buffer.from(PRIVATE_TEXT)])],
  ])(
    'keeps the upright pixels of a %s and drops its metadata',
    async (_description, file) => {
      const original = await file;
      const {exif} = await sharp(original).metadata();
      expect(exif.includes(PRIVATE_TEXT)).toBe(true);
      const {body} = await user.uploadPhotos({front: original});
      const stored = Buffer.from(
        await (await fetch(await getSignedUrl(body.imageIds[0]))).arrayBuffer(),
      );
      expect(stored.includes(PRIVATE_TEXT)).toBe(false);
      expect(String((await sharp(stored).metadata()).xmp)).not.toContain(
        PRIVATE_TEXT,
      );
      expect(await decodePhoto(stored)).toEqual(await decodePhoto(original));
    },
  );

  test('returns the front first whatever the field order, typed by content', async () => {
    const {body} = await user.uploadPhotos({back: jpeg, front: png});
    const responses = await Promise.all(
      body.imageIds.map(async id => fetch(await getSignedUrl(id))),
    );
    expect(responses.map(({headers}) => headers.get('content-type'))).toEqual([
      'image/png',
      'image/jpeg',
    ]);
  });

  function createOversizedJpeg() {
    const file = Buffer.from(jpeg);
    const frameOffset = file.lastIndexOf(Buffer.from('ffc00011', 'hex'));
    file.writeUInt16BE(10_001, frameOffset + 5);
    file.writeUInt16BE(11_000, frameOffset + 7);
    return file;
  }

  test.each([
    [400, 'empty_image', {front: Buffer.alloc(0)}],
    [400, 'damaged_image', {front: jpeg, back: jpeg.subarray(0, -100)}],
    [400, 'damaged_image', {front: png.subarray(0, -100)}],
    [415, 'unsupported_image', {front: Buffer.from('not a photo')}],
    [
      415,
      'unsupported_image',
      {
        front: Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
      },
    ],
    [413, 'too_many_pixels', {front: createOversizedJpeg()}],
    [413, 'file_too_large', {front: Buffer.alloc(MAX_PHOTO_BYTES + 1)}],
    [400, 'invalid_request', {back: jpeg}],
    [400, 'invalid_request', {front: jpeg, rear: jpeg}],
    [400, 'invalid_request', {front: jpeg, back: jpeg, edge: jpeg}],
  ])('answers %i %s and stores nothing (%#)', async (status, code, photos) => {
    const fileIds = await server.listImageFiles();
    expect(await user.uploadPhotos(photos)).toMatchObject({
      status,
      body: {error: {code}},
    });
    expect(await server.listImageFiles()).toEqual(fileIds);
  });

  test.each([
    ['HEIC', heic],
    ['WebP', createTaggedImage().webp().toBuffer()],
  ])('refuses a truncated %s', async (_format, file) => {
    const {status} = await user.uploadPhotos({
      front: (await file).subarray(0, -100),
    });
    expect([400, 415]).toContain(status);
  });

  test("admits a batch of 200 cards, bounds each user's rate, and removes unused uploads after 7 days", async () => {
    const batchUser = await createTestUser(server);
    const statuses = [];
    do {
      statuses.push((await batchUser.uploadPhotos({front: jpeg})).status);
    } while (statuses.length <= UPLOAD_LIMIT.maxCount);
    expect(UPLOAD_LIMIT.maxCount).toBeGreaterThan(200);
    expect(statuses).toEqual([...Array(UPLOAD_LIMIT.maxCount).fill(200), 429]);
    const {headers} = await batchUser.uploadPhotos({
      front: Buffer.alloc(MAX_PHOTO_BYTES),
    });
    expect(headers.get('retry-after')).toBe('3600');
    expect((await user.uploadPhotos({front: jpeg})).status).toBe(200);

    server.clock.advanceTime(UPLOAD_LIMIT.windowMs);
    const laterImageIds = await batchUser.uploadPhotoPair();
    server.clock.advanceTime(UPLOAD_LIFETIME_MS - 1);
    await cleanUpImagesJob.run(server.dependencies, {});
    await server.runPendingJobs();
    expect(await server.listImageFiles()).toEqual(laterImageIds.sort());
  });
});

describe('signed URLs', () => {
  test('are refused when altered or expired', async () => {
    const [frontId, backId] = await user.uploadPhotoPair();
    const url = await getSignedUrl(frontId);
    for (const alteredUrl of [
      url.replace(frontId, backId),
      url.replace('expires=', 'expires=9'),
      url.slice(0, -1),
      url.split('?')[0],
    ]) {
      expect((await fetch(alteredUrl)).status).toBe(403);
    }
    server.clock.advanceTime(SIGNED_URL_LIFETIME_MS - 1);
    expect((await fetch(url)).status).toBe(200);
    server.clock.advanceTime(1);
    expect((await fetch(url)).status).toBe(403);
  });

  test("use the request's host, and a batch omits another user's ids", async () => {
    const [ownId] = await user.uploadPhotoPair();
    const otherIds = await (await createTestUser(server)).uploadPhotoPair();
    const response = await server.app.inject({
      method: 'POST',
      url: '/images/urls',
      headers: {host: '127.0.0.1:5173', authorization: `Bearer ${user.token}`},
      payload: {imageIds: [ownId, ...otherIds]},
    });
    expect(response.json().images).toMatchObject([
      {
        id: ownId,
        url: expect.stringContaining(`http://127.0.0.1:5173/images/${ownId}/`),
      },
    ]);
  });
});
