import {expect, test} from 'vitest';
import {renderTextCard} from '../../../../test/support/cardText';
import {computeCardToPhotoHomography} from '../geometry';
import {findTextRows} from './findTextRows';
import {recognizeText} from './recognizeText';

const {photo, detection} = await renderTextCard([
  ['Harbor Lantern', 0.6, 0.9, 3],
]);
const plane = {
  photo,
  homography: computeCardToPhotoHomography(detection.outline),
};
const STRIP = {
  centerX: 31.5,
  centerY: 78,
  length: 58,
  thickness: 16,
  angleRadians: 0,
};

test('returns a box from which the line can be read', async () => {
  const [box] = findTextRows(plane, STRIP, 12);
  expect(
    (await recognizeText(plane, box, {inputHeight: 32, stretch: 1.3})).text,
  ).toBe('Harbor Lantern');
});

test('returns nothing for a plain region', () => {
  expect(findTextRows(plane, {...STRIP, centerY: 30}, 12)).toEqual([]);
});
