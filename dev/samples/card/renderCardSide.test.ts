import {expect, test} from 'vitest';
import {createCardDesign} from './createCardDesign';
import {renderCardSide} from './renderCardSide';

const PIXELS_PER_MM = 10;
const WHITE = [255, 255, 255, 255];

function getPixel(card, xMm, yMm) {
  const column = card.paddingPixels + Math.floor(xMm * PIXELS_PER_MM);
  const row = card.paddingPixels + Math.floor(yMm * PIXELS_PER_MM);
  const offset = 4 * (row * card.width + column);
  return [...card.data.subarray(offset, offset + 4)];
}

test('draws borders with the widths that the centering implies', async () => {
  const design = createCardDesign(1, {
    theme: 'baseball',
    frontBorderColor: '#ffffff',
    borderWidthMm: 3,
    centering: {frontLeft: 70, frontTop: 40, backLeft: 50, backTop: 50},
  });
  const card = await renderCardSide(design, 'front', PIXELS_PER_MM);
  for (const [x, y] of [
    [4.15, 40],
    [61.75, 40],
    [30, 2.35],
    [30, 85.35],
  ]) {
    expect(getPixel(card, x, y)).toEqual(WHITE);
  }
  for (const [x, y] of [
    [4.25, 40],
    [61.65, 40],
    [30, 2.45],
    [30, 85.25],
  ]) {
    expect(getPixel(card, x, y)[0]).toBeLessThan(200);
  }
});

test('mirrors a rounded corner on the back', async () => {
  const design = createCardDesign(2, {
    theme: 'hockey',
    defects: [{kind: 'rounded_corner', corner: 'TL', severity: 1}],
  });
  const getTopCornerAlphas = async side => {
    const card = await renderCardSide(design, side, PIXELS_PER_MM);
    return [0.25, 63.25].map(x => getPixel(card, x, 0.25)[3]);
  };
  expect(await getTopCornerAlphas('front')).toEqual([0, 255]);
  expect(await getTopCornerAlphas('back')).toEqual([255, 0]);
});

test.each([
  [{kind: 'crease'}, [true, true]],
  [{kind: 'edge_whitening', edge: 'left'}, [true, true]],
  [{kind: 'scratch', side: 'front'}, [true, false]],
  [{kind: 'stain', side: 'back'}, [false, true]],
])('%j changes front and back: %j', async (defect, expectedChanges) => {
  const clean = createCardDesign(3);
  const damaged = {...clean, defects: [{...defect, severity: 0.5}]};
  const isChanged = async side => {
    const [first, second] = await Promise.all(
      [clean, damaged].map(design => renderCardSide(design, side, 4)),
    );
    return Buffer.compare(first.data, second.data) !== 0;
  };
  expect([await isChanged('front'), await isChanged('back')]).toEqual(
    expectedChanges,
  );
});
