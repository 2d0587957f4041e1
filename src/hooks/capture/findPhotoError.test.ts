import {expect, test} from 'vitest';
import {findPhotoError} from './findPhotoError';

const LIMIT_BYTES = 30 * 1024 * 1024;

test.each([
  [{width: 999, height: 4000}, 1, 'Photo too small — move closer.'],
  [{width: 4000, height: 999}, 1, 'Photo too small — move closer.'],
  [{width: 1000, height: 1000}, LIMIT_BYTES, null],
  [{width: 11_000, height: 10_000}, null, null],
  [
    {width: 11_001, height: 10_000},
    1,
    'Photo too large — the limit is 110 megapixels.',
  ],
  [null, LIMIT_BYTES + 1, 'Photo too large — the limit is 30 MB.'],
  [null, 1, null],
])(
  'pixelSize %j and sizeBytes %s give %s',
  (pixelSize, sizeBytes, expected) => {
    const photo = {uri: 'photo', mimeType: 'image/jpeg', pixelSize, sizeBytes};
    expect(findPhotoError(photo)).toBe(expected);
  },
);
