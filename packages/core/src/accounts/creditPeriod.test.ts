import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  advanceCreditPeriod,
  countCreditsLeft,
  CREDIT_PERIOD_MS,
  getPendingPlan,
  openCreditPeriod,
} from './creditPeriod';

const period = {
  ...openCreditPeriod('pro', new Date('2026-02-15T10:00:00Z')),
  gradesUsed: 7,
};
const getTimeAfterEnd = offsetMs =>
  new Date(period.periodEnd.getTime() + offsetMs);

test('a period lasts 30 days and excludes periodEnd', () => {
  expect(period.periodEnd).toEqual(new Date('2026-03-17T10:00:00Z'));
  expect(advanceCreditPeriod(period, getTimeAfterEnd(-1))).toEqual(period);
  expect(advanceCreditPeriod(period, period.periodEnd)).toEqual({
    plan: 'free',
    periodStart: period.periodEnd,
    periodEnd: new Date('2026-04-16T10:00:00Z'),
    gradesUsed: 0,
  });
});

test.each([
  ['pro', 0, 'free', 'free'],
  ['pro', 1, 'pro', null],
  ['basic', 1, 'basic', 'basic'],
])(
  'a %s term that expires %i ms after periodEnd gives %s next',
  (plan, offsetMs, expectedPlan, expectedPendingPlan) => {
    const paidTerm = {plan, expiresAt: getTimeAfterEnd(offsetMs)};
    expect(
      advanceCreditPeriod(period, getTimeAfterEnd(1000), paidTerm).plan,
    ).toBe(expectedPlan);
    expect(getPendingPlan(period, paidTerm)).toBe(expectedPendingPlan);
  },
);

test('the current period contains now, is aligned to periodEnd, and does not depend on earlier reads', () => {
  const time = fc
    .integer({min: 0, max: 40 * CREDIT_PERIOD_MS})
    .map(getTimeAfterEnd);
  fc.assert(
    fc.property(
      fc.array(time, {minLength: 1}),
      time,
      (readTimes, expiresAt) => {
        const paidTerm = {plan: 'basic', expiresAt};
        const now = readTimes.sort((left, right) => left - right).at(-1);
        const current = advanceCreditPeriod(period, now, paidTerm);
        expect(current.periodStart <= now && now < current.periodEnd).toBe(
          true,
        );
        expect(
          (current.periodStart - period.periodEnd) % CREDIT_PERIOD_MS,
        ).toBe(0);
        expect(
          readTimes.reduce(
            (previous, readTime) =>
              advanceCreditPeriod(previous, readTime, paidTerm),
            period,
          ),
        ).toEqual(current);
      },
    ),
    {seed: 1},
  );
});

test.each([
  [1, 1],
  [2, 0],
  [7, 0],
])('%i of 2 grades used leaves %i', (gradesUsed, expectedCount) => {
  expect(countCreditsLeft({gradesUsed, gradesAllowed: 2})).toBe(expectedCount);
});
