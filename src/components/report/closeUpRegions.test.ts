import {describe, expect, test} from 'vitest';
import {getCornerRegion, getDefectRegion} from './closeUpRegions';

function createGeometry(
  imageWidthPixels: number,
  imageHeightPixels: number,
  margin = 0.05,
) {
  return {
    imageWidthPixels,
    imageHeightPixels,
    cornerNames: ['cornerBR', 'cornerTR', 'cornerTL', 'cornerBL'],
    cardBounds: {
      x: margin,
      y: margin,
      width: 1 - 2 * margin,
      height: 1 - 2 * margin,
    },
    centeringLines: {leftRight: null, topBottom: null},
  };
}

describe.each([
  ['portrait', 1000, 1400],
  ['landscape', 1400, 1000],
])('%s image', (_orientation, widthPixels, heightPixels) => {
  test.each([
    ['cornerBR', 0.05, 0.05],
    ['cornerTR', 0.95, 0.05],
    ['cornerTL', 0.95, 0.95],
    ['cornerBL', 0.05, 0.95],
  ] as const)(
    'the region of %s is a square around (%d, %d)',
    (corner, expectedX, expectedY) => {
      const {x, y, width, height} = getCornerRegion(
        createGeometry(widthPixels, heightPixels),
        corner,
      );
      expect(width * widthPixels).toBeCloseTo(height * heightPixels);
      expect(Math.abs(x + width / 2 - expectedX)).toBeLessThan(width / 2);
      expect(Math.abs(y + height / 2 - expectedY)).toBeLessThan(height / 2);
    },
  );
});

test('the region stays inside an image that has no margin', () => {
  const region = getCornerRegion(createGeometry(1000, 1400, 0), 'cornerTR');
  expect(region.x + region.width).toBeCloseTo(1);
  expect(region.y).toBe(0);
});

test('getDefectRegion centres a square on a small defect', () => {
  const {x, y, width, height} = getDefectRegion(createGeometry(1000, 1400), {
    x: 0.4,
    y: 0.5,
    width: 0.2,
    height: 0,
  });
  expect(width * 1000).toBeCloseTo(height * 1400);
  expect(width).toBeGreaterThan(0.2);
  expect([x + width / 2, y + height / 2]).toEqual([
    expect.closeTo(0.5),
    expect.closeTo(0.5),
  ]);
});

test('getDefectRegion stays inside the image for a defect along a whole edge', () => {
  const region = getDefectRegion(createGeometry(1000, 1400), {
    x: 0.95,
    y: 0,
    width: 0.05,
    height: 1,
  });
  expect(region).toMatchObject({x: 0, width: 1});
});
