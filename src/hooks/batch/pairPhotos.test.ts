import {MESSAGES} from '@mintgauge/core';
import {expect, test} from 'vitest';
import {pairPhotos} from './pairPhotos';

const photos = [1200, 999, 1200, 1200, 1200].map((width, index) => ({
  uri: String(index),
  mimeType: 'image/jpeg',
  pixelSize: {width, height: 1600},
  sizeBytes: null,
}));

test('a small back removes its front too, and an odd last photo waits for its back', () => {
  expect(pairPhotos(photos, true)).toEqual({
    photoSets: [[photos[2], photos[3]]],
    unpairedFront: photos[4],
    errorMessage: `1 card not added. ${MESSAGES.photoTooSmall}`,
  });
});

test('without backs, each photo is a card', () => {
  expect(pairPhotos(photos.slice(2), false)).toEqual({
    photoSets: photos.slice(2).map(photo => [photo]),
    unpairedFront: null,
    errorMessage: null,
  });
});
