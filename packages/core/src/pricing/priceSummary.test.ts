import fc from 'fast-check';
import {expect, test} from 'vitest';
import {summarizePrices} from './priceSummary';

const createPrices = count =>
  Array.from({length: count}, (_, index) => 100 * (count - index));

test.each([0, 1, 2])('%i prices have no summary', count => {
  expect(summarizePrices(createPrices(count))).toBeNull();
});

test.each([
  [3, 100, 200, 300],
  [9, 100, 500, 900],
  [10, 200, 550, 900],
  [19, 200, 1000, 1800],
  [20, 300, 1050, 1800],
])(
  '%i prices lose floor(n/10) from each end',
  (sampleCount, lowCents, medianCents, highCents) => {
    expect(summarizePrices(createPrices(sampleCount))).toEqual({
      sampleCount,
      lowCents,
      medianCents,
      highCents,
    });
  },
);

test('half a cent rounds up', () => {
  expect(summarizePrices([1, 2, 3, 4]).medianCents).toBe(3);
});

test('the summary ignores order, splits the prices in half, and is unmoved by an extreme outlier', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(1e8), {minLength: 10, maxLength: 60}),
      prices => {
        const summary = summarizePrices(Object.freeze(prices));
        expect(summarizePrices([...prices].reverse())).toEqual(summary);
        expect(
          prices.filter(price => price < summary.medianCents).length,
        ).toBeLessThanOrEqual(prices.length / 2);
        expect(
          prices.filter(price => price > summary.medianCents).length,
        ).toBeLessThanOrEqual(prices.length / 2);
        expect(
          summarizePrices(
            prices.with(prices.indexOf(Math.max(...prices)), 1e10),
          ),
        ).toEqual(summary);
      },
    ),
    {seed: 1},
  );
});
