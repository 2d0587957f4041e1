import {expect, test} from 'vitest';
import {
  computeNumberPositions,
  DEFECT_NUMBER_SIZE,
  MIN_IMAGE_WIDTH,
} from './defectNumberLayout';

const ASPECT_RATIO = 0.72;

test.each([1, 1.3, 3, 10, 30])(
  'numbers of five defects in one corner are apart and inside the image at scale %d',
  scale => {
    const boxes = [0, 0, 0.02, 0.05, 0.09].map(shift => ({
      x: 0.9 - shift,
      y: 0.03 + shift / 2,
      width: 0.06,
      height: 0.04,
    }));
    const width = MIN_IMAGE_WIDTH * scale;
    const centers = computeNumberPositions(boxes, ASPECT_RATIO).map(
      ({x, y, offsetX, offsetY}) => [
        x * width + offsetX,
        (y * width) / ASPECT_RATIO + offsetY,
      ],
    );

    for (const [index, [x, y]] of centers.entries()) {
      expect(x).toBeLessThanOrEqual(width);
      expect(y).toBeGreaterThanOrEqual(0);
      for (const [otherX, otherY] of centers.slice(0, index)) {
        expect(Math.hypot(x - otherX, y - otherY)).toBeGreaterThan(
          DEFECT_NUMBER_SIZE - 0.01,
        );
      }
    }
  },
);

test('a defect that covers the image has its number at its centre', () => {
  expect(
    computeNumberPositions([{x: 0, y: 0, width: 1, height: 1}], ASPECT_RATIO),
  ).toEqual([{x: 0.5, y: 0.5, offsetX: 0, offsetY: 0}]);
});
