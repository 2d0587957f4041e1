import {expect, test} from 'vitest';
import {getRectangleCorners} from '../geometry';
import {clamp} from '../math';
import {measureCornerDistanceMm} from './cardPlane';
import {fitEdges} from './fitEdges';

/** 10 pixels per millimetre. */
const CARD = {x: 20.3, y: 20.8, width: 635, height: 889};
const PROPOSAL = getRectangleCorners({
  x: 21.5,
  y: 19.9,
  width: 633,
  height: 891,
});

function createPhoto(getCardLevel) {
  const [width, height] = [680, 930];
  const data = new Uint8Array(width * height * 3);
  const computeCoverage = (index, start, length) =>
    clamp(Math.min(index + 1 - start, start + length - index), 0, 1);
  for (let index = 0; index < width * height; index++) {
    const [x, y] = [index % width, Math.floor(index / width)];
    const coverage =
      computeCoverage(x, CARD.x, CARD.width) *
      computeCoverage(y, CARD.y, CARD.height);
    data.fill(
      40 + coverage * (getCardLevel(x, y) - 40),
      index * 3,
      index * 3 + 3,
    );
  }
  return {data, width, height};
}

test.each([
  ['clean edges', () => 220],
  [
    'a chip along a fifth of one edge',
    (x, y) => (x < 23 && y > 100 && y < 280 ? 40 : 220),
  ],
])('fits %s within 0.15 pixels', (_name, getCardLevel) => {
  const corners = fitEdges(createPhoto(getCardLevel), PROPOSAL);
  expect(
    measureCornerDistanceMm(getRectangleCorners(CARD), corners),
  ).toBeLessThan(0.015);
});

test('keeps the proposal where the photo has no edge', () => {
  expect(
    measureCornerDistanceMm(
      PROPOSAL,
      fitEdges(
        createPhoto(() => 40),
        PROPOSAL,
      ),
    ),
  ).toBeCloseTo(0, 6);
});
