import {expect, test} from 'vitest';
import {
  formatAge,
  formatCount,
  formatGradeRange,
  formatMoney,
  formatPrinting,
} from './formatters';

test('formatMoney groups thousands and uses the currency symbol', () => {
  expect(formatMoney(4200.5)).toBe('$4,200.50');
  expect(formatMoney(3, 'EUR')).toBe('€3.00');
});

test('formatCount uses the singular for exactly 1', () => {
  expect([0, 1, 1200].map(count => formatCount(count, 'card'))).toEqual([
    '0 cards',
    '1 card',
    '1,200 cards',
  ]);
});

test.each([
  ['2027-01-10T12:05:00Z', 'just now'],
  ['2027-01-10T11:59:01Z', 'just now'],
  ['2027-01-10T11:59:00Z', '1 minute ago'],
  ['2027-01-07T13:00:00Z', '2 days ago'],
])('formatAge formats %s as "%s"', (timestamp, expected) => {
  expect(formatAge(timestamp, new Date('2027-01-10T12:00:00Z'))).toBe(expected);
});

test('formatGradeRange collapses equal bounds', () => {
  expect(formatGradeRange({minGrade: 7, maxGrade: 9})).toBe('7–9');
  expect(formatGradeRange({minGrade: 9, maxGrade: 9})).toBe('9');
});

test('formatPrinting omits unknown fields and falls back to the manufacturer', () => {
  const unknownPrinting = {
    year: null,
    setName: null,
    manufacturer: null,
    cardNumber: null,
  };
  expect(formatPrinting(unknownPrinting)).toBe('');
  expect(
    formatPrinting({
      ...unknownPrinting,
      year: 1986,
      manufacturer: 'Fleer',
      cardNumber: '57',
    }),
  ).toBe('1986 · Fleer · #57');
});
