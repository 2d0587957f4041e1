import {expect, test} from 'vitest';
import {getGradeName} from './gradeName';

test.each([
  [10, 'Gem Mint'],
  [9.5, 'Mint+'],
  [9, 'Mint'],
  [7, 'Near Mint'],
  [5.5, 'Excellent+'],
  [2, 'Good'],
  [1.5, 'Fair'],
  [1, 'Poor'],
])('names grade %d %s', (grade, expected) => {
  expect(getGradeName(grade)).toBe(expected);
});

test.each([0.5, 10.5, NaN])('rejects grade %d', grade => {
  expect(() => getGradeName(grade)).toThrow(RangeError);
});
