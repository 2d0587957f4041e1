import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  computeMean,
  computeMedian,
  computeQuantile,
  computeStandardDeviation,
  findMaximumIndex,
  fitLine,
  fitRobustLine,
  interpolatePeakPosition,
} from '.';

describe('statistics', () => {
  test('interpolates quantiles and leaves the input unsorted', () => {
    const values = [100, 9, 1, 20];
    expect(computeMedian(values)).toBe(14.5);
    expect(
      [0, 0.25, 1].map(fraction => computeQuantile(values, fraction)),
    ).toEqual([1, 7, 100]);
    expect(values).toEqual([100, 9, 1, 20]);
  });

  test('returns NaN for no values', () => {
    expect([computeMean([]), computeMedian([])]).toEqual([NaN, NaN]);
  });

  test('an outlier changes the standard deviation', () => {
    expect(computeStandardDeviation([1, 2, 3, 4, 5])).toBeCloseTo(Math.SQRT2);
    expect(computeStandardDeviation([1, 2, 3, 4, 500])).toBeGreaterThan(100);
  });
});

describe('peaks', () => {
  test('finds the first maximum within the index range', () => {
    expect(findMaximumIndex([9, 1, 5, 5, 8], 1, 4)).toBe(2);
  });

  test('recovers the vertex of a sampled parabola', () => {
    const values = [0, 1, 2, 3, 4].map(x => -((x - 2.3) ** 2));
    expect(interpolatePeakPosition(values, 2)).toBeCloseTo(2.3);
    expect(interpolatePeakPosition(values, 0)).toBe(0);
  });
});

describe('line fits', () => {
  test('fitLine ignores a sample of weight 0', () => {
    expect(
      fitLine([
        {x: 0, y: 1},
        {x: 2, y: 5},
        {x: 1, y: 90, weight: 0},
      ]),
    ).toEqual({intercept: 1, slope: 2});
  });

  test('fitRobustLine recovers a line when 40% of the samples follow a parallel one', () => {
    const coefficient = fc.double({min: -5, max: 5, noNaN: true});
    fc.assert(
      fc.property(coefficient, coefficient, (intercept, slope) => {
        const samples = Array.from({length: 50}, (_value, x) => ({
          x,
          y: intercept + slope * x + (x >= 30 ? 8 : 0),
        }));
        expect(fitRobustLine(samples, {tolerance: 0.5})).toEqual({
          intercept: expect.closeTo(intercept),
          slope: expect.closeTo(slope),
          inlierFraction: 0.6,
        });
      }),
      {seed: 1, numRuns: 30},
    );
  });

  test('fitRobustLine returns null for one sample', () => {
    expect(fitRobustLine([{x: 0, y: 0}], {tolerance: 1})).toBeNull();
  });
});
