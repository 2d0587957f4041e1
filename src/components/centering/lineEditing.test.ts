import {centeringAdjustmentSchema} from '@mintgauge/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {EDITABLE_LINES, moveLine} from './lineEditing';

const GEOMETRY = {
  imageWidthPixels: 1000,
  imageHeightPixels: 1400,
  cardBounds: {x: 0.04, y: 0.03, width: 0.92, height: 0.94},
  centeringLines: {leftRight: null, topBottom: null},
};

test('moving a line of an unmeasured axis defines that axis alone', () => {
  const lines = moveLine(GEOMETRY, EDITABLE_LINES[0], 20);
  expect(lines.leftRight.innerStart).toBeCloseTo(0.1);
  expect(lines.topBottom).toBeNull();
});

test('any sequence of moves gives lines that the API accepts', () => {
  const moveArbitrary = fc.tuple(
    fc.constantFrom(...EDITABLE_LINES),
    fc.integer({min: -2000, max: 2000}),
  );
  fc.assert(
    fc.property(fc.array(moveArbitrary), moves => {
      const lines = moves.reduce(
        (centeringLines, [line, offsetPixels]) =>
          moveLine({...GEOMETRY, centeringLines}, line, offsetPixels),
        GEOMETRY.centeringLines,
      );
      expect(
        centeringAdjustmentSchema.safeParse({front: lines, back: lines}).error,
      ).toBeUndefined();
    }),
    {seed: 1},
  );
});
