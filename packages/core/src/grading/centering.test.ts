import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  computeAxisPercentage,
  computeCenteringScore,
  formatCenteringRatio,
} from './centering';

const UNMEASURED = {
  frontLeft: null,
  frontTop: null,
  backLeft: null,
  backTop: null,
};

test.each([
  [50, 10],
  [55.49, 10],
  [55.5, 9],
  [60, 9],
  [61, 8],
  [65, 8],
  [66, 7],
  [70, 7],
  [71, 6],
  [80, 6],
  [81, 5],
  [100, 5],
])('scores a share of %f as %i on either side', (percentage, expectedScore) => {
  expect(computeCenteringScore({...UNMEASURED, frontLeft: percentage})).toBe(
    expectedScore,
  );
  expect(
    computeCenteringScore({...UNMEASURED, backTop: 100 - percentage}),
  ).toBe(expectedScore);
});

test('scores the worst of the four axes', () => {
  expect(
    computeCenteringScore({
      frontLeft: 50,
      frontTop: 58,
      backLeft: 32,
      backTop: 52,
    }),
  ).toBe(7);
});

test('returns null when no axis is measurable', () => {
  expect(computeCenteringScore(UNMEASURED)).toBeNull();
});

test('computeAxisPercentage returns the start border share, or null without borders', () => {
  expect(
    computeAxisPercentage({
      outerStart: 0.1,
      innerStart: 0.16,
      innerEnd: 0.86,
      outerEnd: 0.9,
    }),
  ).toBeCloseTo(60);
  expect(
    computeAxisPercentage({
      outerStart: 0.1,
      innerStart: 0.1,
      innerEnd: 0.9,
      outerEnd: 0.9,
    }),
  ).toBeNull();
});

test('a displayed ratio sums to 100 and has the score of its unrounded percentage', () => {
  fc.assert(
    fc.property(fc.double({min: 0, max: 100, noNaN: true}), percentage => {
      const [startShare, endShare] = formatCenteringRatio(percentage)
        .split('/')
        .map(Number);
      expect(startShare + endShare).toBe(100);
      expect(
        computeCenteringScore({...UNMEASURED, frontLeft: startShare}),
      ).toBe(computeCenteringScore({...UNMEASURED, frontLeft: percentage}));
    }),
    {seed: 3},
  );
});
