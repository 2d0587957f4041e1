import {readFile} from 'node:fs/promises';
import {MIN_CARD_CONFIDENCE} from '@mintgauge/core';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {getSamplePhotoPath} from '../../../../dev/samples';
import {analyzeSide} from './analyzeSide';
import {combineSides} from './combineSides';
import {weighCardText} from './weighCardText';

function gradeFront(photoBytes) {
  return analyzeSide({kind: 'grade', side: 'front', photoBytes});
}

const frontBytes = await readFile(getSamplePhotoPath('baseball-front'));
const front = await gradeFront(frontBytes);

test('returns no_card for a bare table', async () => {
  expect(
    await gradeFront(await readFile(getSamplePhotoPath('empty-table'))),
  ).toEqual({status: 'no_card'});
});

test('rejects a card that is too blurred to read as blurred, not as no_card', async () => {
  expect(
    await gradeFront(await sharp(frontBytes).resize(750).blur(8).toBuffer()),
  ).toEqual({status: 'image_rejected', side: 'front', reason: 'blurred'});
});

test('rejects the front given as both sides', () => {
  expect(combineSides('grade', front, front)).toEqual({
    status: 'image_rejected',
    side: 'back',
    reason: 'duplicate_photo',
  });
});

test('a refused back fails a grade but not an identification', () => {
  expect(combineSides('grade', front, {status: 'no_card'}).status).toBe(
    'no_card',
  );
  expect(combineSides('identify', front, {status: 'no_card'}).status).toBe(
    'ok',
  );
});

test.each([
  [0.2, ['MICKEY MANTLE', 'NEW YORK YANKEES'], true],
  [0.2, ['INVOICE', 'TOTAL DUE'], false],
  [0.9, ['ZORBLAX'], true],
  [0.9, [], false],
])(
  'confidence %d with the text %j gives isCard=%s',
  (confidence, texts, isCard) => {
    const lines = texts.map((text, index) => ({
      ...front.reading.lines[index],
      text,
    }));
    expect(
      weighCardText(confidence, {...front.reading, lines}) >=
        MIN_CARD_CONFIDENCE,
    ).toBe(isCard);
  },
);
