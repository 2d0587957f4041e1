import fc from 'fast-check';
import {expect, test} from 'vitest';
import {amountTextSchema} from './amountText.schema';
import {computeGradingOutlook} from './gradingOutlook';
import {computePortfolioTrend, computePurchaseTotals} from './portfolio';
import {computeSeriesChange, computeHoldingValue} from './valuation';

const DAY_ENDS_MS = [10, 20, 30, 40];

function buildHolding(cardId, savedAtMs, centsByTime, quantity = 1) {
  const prices = Object.entries(centsByTime).map(([timeMs, valueCents]) => ({
    timeMs: Number(timeMs),
    valueCents,
  }));
  return {
    cardId,
    savedAtMs,
    prices,
    quantity,
    purchasePrice: null,
    estimatedValue: prices.length > 0 ? prices.at(-1).valueCents / 100 : null,
  };
}

test('values a holding in exact cents, and has no gain without both prices', () => {
  const holdings = [
    {estimatedValue: 0.3, purchasePrice: 0.1, quantity: 3},
    {estimatedValue: 5, purchasePrice: 0, quantity: 1},
    {estimatedValue: null, purchasePrice: 5, quantity: 1},
  ];
  expect(holdings.map(computeHoldingValue)).toEqual([
    {valueCents: 90, costCents: 30, gain: {amountCents: 60, fraction: 2}},
    {valueCents: 500, costCents: 0, gain: {amountCents: 500, fraction: null}},
    {valueCents: null, costCents: 500, gain: null},
  ]);
  expect(computePurchaseTotals(holdings)).toMatchObject({
    cardCount: 2,
    costCents: 30,
    gain: {amountCents: 560},
  });
});

test('a trend carries prices forward and ignores moves from before a card was saved', () => {
  const {points, gainers, losers} = computePortfolioTrend(
    [
      buildHolding('rising', 0, {1: 50, 5: 100, 22: 900, 25: 150}, 2),
      buildHolding('added', 25, {5: 10, 24: 1000, 35: 990}),
      buildHolding('unpriced', 0, {}),
    ],
    DAY_ENDS_MS,
  );
  expect(points.map(point => point.valueCents)).toEqual([
    1200, 1200, 1300, 1290,
  ]);
  expect(gainers).toEqual([
    {cardId: 'rising', change: {amountCents: 100, fraction: 0.5}},
  ]);
  expect(losers).toEqual([
    {cardId: 'added', change: {amountCents: -10, fraction: -0.01}},
  ]);
});

test('a trend starts on the first day with a saved and priced card', () => {
  expect(computePortfolioTrend([], DAY_ENDS_MS).points).toEqual([]);
  expect(
    computePortfolioTrend([buildHolding('new', 35, {35: 100})], DAY_ENDS_MS)
      .points,
  ).toEqual([{timeMs: 40, valueCents: 100}]);
});

test('cards added or first priced at any time cause no gain, and the trend ends on the total', () => {
  const timeArbitrary = fc.integer({min: 0, max: 50});
  const holdingArbitrary = fc
    .tuple(
      timeArbitrary,
      timeArbitrary,
      fc.nat(1e8),
      fc.integer({min: 1, max: 9999}),
    )
    .map(([savedAtMs, pricedAtMs, valueCents, quantity]) =>
      buildHolding('card', savedAtMs, {[pricedAtMs]: valueCents}, quantity),
    );
  fc.assert(
    fc.property(fc.array(holdingArbitrary, {minLength: 1}), holdings => {
      const {points, gainers} = computePortfolioTrend(holdings, DAY_ENDS_MS);
      expect(computeSeriesChange(points).amountCents).toBe(0);
      expect(gainers).toEqual([]);
      expect(points.at(-1).valueCents).toBe(
        holdings.reduce(
          (sum, {prices, quantity}) => sum + prices[0].valueCents * quantity,
          0,
        ),
      );
    }),
    {seed: 1},
  );
});

test.each([
  [[150, 200, 300, 900], 100, 'gain', 7],
  [[90, 145, 300, 900], 100, 'mixed', 8],
  [[50, 60, 144.99, 900], 100, 'loss', 10],
  [[50, 60, 70, 80], 100, 'loss', 'none'],
  [[50, 60, 70, null], 100, 'loss', 'unknown'],
  [[200, 90, 300, 900], 100, 'mixed', 9],
  [[90, 145, 300, null], 100, 'mixed', 8],
  [[90, null, 300, 900], 100, 'unknown', 'unknown'],
  [[150, 200, 300, 900], null, 'unknown', 'unknown'],
])(
  'PSA 7 to 10 at %j against %s ungraded is %s, breaking even at %s',
  (medians, ungradedValue, verdict, breakEvenGrade) => {
    const prices = medians.map((median, index) => ({
      grade: 7 + index,
      median,
      sampleCount: 3,
    }));
    expect(
      computeGradingOutlook(prices, {minGrade: 7, maxGrade: 9}, ungradedValue, {
        gradingCents: 3000,
        shippingCents: 1500,
        sellingPercentage: 0,
      }),
    ).toMatchObject({
      verdict,
      breakEvenGrade,
      outcomes: [{grade: 7}, {grade: 8}, {grade: 9}],
    });
  },
);

test('charges the selling fee on the difference between slab and ungraded prices', () => {
  const {outcomes} = computeGradingOutlook(
    [{grade: 10, median: 300, sampleCount: 3}],
    {minGrade: 10, maxGrade: 10},
    100,
    {gradingCents: 5000, shippingCents: 2000, sellingPercentage: 10},
  );
  expect(outcomes[0].gainCents).toBe(11_000);
});

test('reads typed amounts and refuses other text', () => {
  expect(
    ['', '0', ' $1,200.5', '1,200', '12,50', '.5'].map(text =>
      amountTextSchema.parse(text),
    ),
  ).toEqual([null, 0, 1200.5, 1200, 12.5, 0.5]);
  expect(
    ['-1', '1e3', '1.234', '1,2,3', '.', '100000001'].filter(
      text => amountTextSchema.safeParse(text).success,
    ),
  ).toEqual([]);
});
