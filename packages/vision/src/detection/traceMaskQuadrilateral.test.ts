import {expect, test} from 'vitest';
import {computeArea, computeBoundingBox} from '../geometry';
import {traceMaskQuadrilateral} from './traceMaskQuadrilateral';

const SIZE = 32;

function createMask(...rectangles) {
  const mask = new Float32Array(SIZE * SIZE);
  for (const {x, y, width, height} of rectangles) {
    for (let row = y; row < y + height; row++) {
      mask.fill(1, row * SIZE + x, row * SIZE + x + width);
    }
  }
  return mask;
}

test('traces the central one of two equal regions, clockwise', () => {
  const corners = traceMaskQuadrilateral(
    createMask(
      {x: 0, y: 0, width: 10, height: 14},
      {x: 12, y: 9, width: 10, height: 14},
    ),
    SIZE,
  );
  expect(computeBoundingBox(corners)).toMatchObject({
    x: expect.closeTo(12),
    y: expect.closeTo(9),
  });
  expect(computeArea(corners)).toBeCloseTo(140);
});

test('returns null for an empty mask and for a speck', () => {
  expect(traceMaskQuadrilateral(createMask(), SIZE)).toBeNull();
  expect(
    traceMaskQuadrilateral(
      createMask({x: 15, y: 15, width: 2, height: 2}),
      SIZE,
    ),
  ).toBeNull();
});
