import {expect, test} from 'vitest';
import {computeChartGeometry, findNearestIndex} from './chartGeometry';
import {describeChart} from './chartText';
import {listDailyPoints} from './listDailyPoints';

const POINTS = listDailyPoints(
  Object.entries({
    '2027-03-01T00:01': 99,
    '2027-03-01T23:59': 10,
    '2027-03-02T00:01': 30,
    '2027-03-11T12:00': 20,
  }).map(([localTime, median]) => ({
    takenAt: new Date(localTime).toISOString(),
    median,
  })),
);

test("a chart has each local day's last snapshot", () => {
  expect(describeChart('Value', POINTS)).toBe(
    'Value, 3 points: from $10.00 on Mar 1, 2027 to $20.00 on Mar 11, 2027. Low $10.00, high $30.00.',
  );
});

test('points are spaced by time, and a position selects the nearest', () => {
  const {positions} = computeChartGeometry(POINTS, 114, 100);
  expect(positions.map(([x]) => Math.round(x))).toEqual([7, 17, 107]);
  expect([-50, 60, 70].map(x => findNearestIndex(positions, x))).toEqual([
    0, 1, 2,
  ]);
});

test('a single point of any value is centred', () => {
  for (const valueCents of [0, 500]) {
    expect(
      computeChartGeometry([{timeMs: 1, valueCents}], 100, 100).positions,
    ).toEqual([[50, 46]]);
  }
});
