import {randomBytes} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import sharp from 'sharp';
import {afterAll, expect, test} from 'vitest';
import {getSamplePhotoPath} from '../../dev/samples/samplePhotos';
import {createWorkerPoolAnalyzer} from '../../server/src/analyzer/createWorkerPoolAnalyzer';
import {startTestServer} from '../support/startTestServer';
import {createTestUser} from '../support/TestClient';

const analyzer = createWorkerPoolAnalyzer({workerCount: 1, pool: null});
const server = await startTestServer({analyzer});
const user = await createTestUser(server);
afterAll(async () => {
  await server.close();
  await analyzer.close();
});

const readFixture = name =>
  readFile(new URL(`../fixtures/${name}`, import.meta.url));
const jpeg = await readFile(getSamplePhotoPath('baseball-front'));
// The same photo in an iPhone's container layout: 48 HEVC tiles stored sideways, a gain map, a tone map, Exif and XMP.
const heic = await readFixture('tiled.heic');
const videoTrailer = Buffer.concat([
  Buffer.from('MotionPhoto_Data\0\0\0\x10ftypmp42\0\0\0\0'),
  randomBytes(50_000),
]);

/** By Exif orientation, how a camera stores the upright picture: mirrored or not, then turned clockwise. */
const STORED_TRANSFORMS = {
  1: [false, 0],
  2: [true, 0],
  3: [false, 180],
  4: [true, 180],
  5: [true, 270],
  6: [false, 270],
  7: [true, 90],
  8: [false, 90],
};

function createOrientedImage(orientation) {
  const [isMirrored, rotationDegrees] = STORED_TRANSFORMS[orientation];
  return sharp(jpeg)
    .flop(isMirrored)
    .rotate(rotationDegrees)
    .withMetadata({orientation});
}

/** Returns a copy in which `byteCount` bytes, from `offset` after the last `marker`, are 0xff. */
function corruptBytes(file, marker, offset, byteCount) {
  const start = file.lastIndexOf(marker) + offset;
  return Buffer.from(file).fill(0xff, start, start + byteCount);
}

async function identifyPhoto(front) {
  // TestClient names every file "front.jpg", so each other format also has the wrong extension.
  const upload = await user.uploadPhotos({front});
  expect(upload.status).toBe(200);
  return user.requestAnalysis('identify', {imageIds: upload.body.imageIds});
}

test.each([
  ...[1, 2, 3, 4, 5, 6, 7, 8].map(orientation => [
    `JPEG of orientation ${orientation}`,
    () => createOrientedImage(orientation).jpeg().toBuffer(),
  ]),
  ['progressive JPEG', () => sharp(jpeg).jpeg({progressive: true}).toBuffer()],
  ['CMYK JPEG', () => sharp(jpeg).toColourspace('cmyk').jpeg().toBuffer()],
  ['grayscale JPEG', () => sharp(jpeg).toColourspace('b-w').jpeg().toBuffer()],
  ['Display P3 JPEG', () => sharp(jpeg).withIccProfile('p3').jpeg().toBuffer()],
  [
    'multi-picture JPEG with a gain map',
    () => sharp(jpeg).withGainMap().jpeg().toBuffer(),
  ],
  ['motion photo JPEG', () => Buffer.concat([jpeg, videoTrailer])],
  [
    '48 MP JPEG',
    () =>
      createOrientedImage(6)
        .resize(8000, 6000, {kernel: 'linear'})
        .jpeg()
        .toBuffer(),
  ],
  [
    '16-bit PNG',
    () =>
      sharp(jpeg).toColourspace('rgb16').png({compressionLevel: 1}).toBuffer(),
  ],
  [
    'transparent PNG',
    () =>
      sharp(jpeg)
        .ensureAlpha()
        .extend({left: 200, right: 200, background: '#0000'})
        .png({compressionLevel: 1})
        .toBuffer(),
  ],
  ['WebP', () => sharp(jpeg).webp({effort: 0}).toBuffer()],
  ['tiled HEIC with a gain map', () => heic],
  ['motion photo HEIC', () => Buffer.concat([heic, videoTrailer])],
])('reads the card in a %s', async (_description, createFile) => {
  const {body} = await identifyPhoto(await createFile());
  expect(body).toMatchObject({
    status: 'ok',
    card: {subjectName: 'Mateo Calloway'},
  });
});

test.each([
  [
    'JPEG',
    async () =>
      corruptBytes(
        await sharp(jpeg).jpeg({progressive: true}).toBuffer(),
        Buffer.from('ffda', 'hex'),
        4,
        4,
      ),
  ],
  [
    'PNG',
    async () =>
      corruptBytes(
        await sharp(jpeg).resize(40).png().toBuffer(),
        'IDAT',
        4,
        100,
      ),
  ],
  [
    'HEIC',
    async () => corruptBytes(await readFixture('tagged.heic'), 'mdat', 4, 50),
  ],
])(
  'answers 400 damaged_image for corrupt data inside an intact %s',
  async (_format, createFile) => {
    expect(await identifyPhoto(await createFile())).toMatchObject({
      status: 400,
      body: {error: {code: 'damaged_image'}},
    });
  },
);
