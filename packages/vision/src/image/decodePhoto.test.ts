import sharp from 'sharp';
import {expect, test} from 'vitest';
import {decodePhoto} from '.';

const COLOR = {r: 200, g: 50, b: 20};
/** 96 x 64 pixels of COLOR. sharp has no HEVC encoder. */
const HEIC_BASE64 =
  'AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAT9tZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAAAAAAAAAAAA5waXRtAAAAAAABAAAAImlsb2MAAAAAREAAAQABAAAAAAFjAAEAAAAAAAAAHwAAACNpaW5mAAAAAAABAAAAFWluZmUCAAAAAAEAAGh2YzEAAAAAv2lwcnAAAAChaXBjbwAAAHVodmNDAQNwAAAAAAAAAAAAHvAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQAoQgEBA3AAAAMAkAAAAwAAAwAeoDCBBZbqSSmubAgAAAMACAAAAwAIQCIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAGAAAABAAAAAEHBpeGkAAAAAAwgICAAAABZpcG1hAAAAAAAAAAEAAQOBAoMAAAAnbWRhdAAAABsoAa8TgOUzwJ//6iqP/6As8PuADrVD0WdO9sA=';

function createImage({width = 8, height = 6, alpha = 1} = {}) {
  return sharp({
    create: {width, height, channels: 4, background: {...COLOR, alpha}},
  });
}

function measureColorError({data}) {
  return Math.max(
    ...Object.values(COLOR).map((value, channel) =>
      Math.abs(value - data[channel]),
    ),
  );
}

test.each([
  ['JPEG', createImage().jpeg(), 2],
  ['WebP', createImage().webp(), 3],
  ['16-bit PNG', createImage().toColourspace('rgb16').png(), 1],
  ['Display P3 JPEG', createImage().withIccProfile('p3').jpeg(), 3],
  ['CMYK JPEG', createImage().toColourspace('cmyk').jpeg(), 15],
])('decodes a %s to 8-bit sRGB', async (_format, pipeline, tolerance) => {
  const photo = await decodePhoto(await pipeline.toBuffer());
  expect(photo.data).toHaveLength(8 * 6 * 3);
  expect(measureColorError(photo)).toBeLessThanOrEqual(tolerance);
});

test('decodes a HEIC file', async () => {
  const photo = await decodePhoto(Buffer.from(HEIC_BASE64, 'base64'));
  expect(photo.data).toHaveLength(96 * 64 * 3);
  expect(measureColorError(photo)).toBeLessThanOrEqual(3);
});

test('expands a grayscale file to three channels', async () => {
  const photo = await decodePhoto(
    await createImage().toColourspace('b-w').jpeg().toBuffer(),
  );
  expect(photo.data).toHaveLength(8 * 6 * 3);
});

test('flattens transparency onto white', async () => {
  const photo = await decodePhoto(
    await createImage({alpha: 0}).png().toBuffer(),
  );
  expect(new Set(photo.data)).toEqual(new Set([255]));
});

test('applies the EXIF orientation', async () => {
  const {width, height} = await decodePhoto(
    await createImage().withMetadata({orientation: 6}).jpeg().toBuffer(),
  );
  expect([width, height]).toEqual([6, 8]);
});

test('halves a photo of more than 26 megapixels', async () => {
  const file = await createImage({width: 6000, height: 4500})
    .withMetadata({orientation: 6})
    .jpeg()
    .toBuffer();
  const {width, height} = await decodePhoto(file);
  expect([width, height]).toEqual([2250, 3000]);
});

test('rejects bytes that are not an image', async () => {
  await expect(decodePhoto(Buffer.from('name,year'))).rejects.toThrow(
    /unsupported image format/,
  );
});
