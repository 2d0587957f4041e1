import fc from 'fast-check';
import {expect, test} from 'vitest';
import {escapeCell, unescapeCell} from './spreadsheetCells';

test.each([
  '=1+1',
  '+2 Mace',
  '-x',
  '@home',
  '\tx',
  '\nx',
  ' =A1',
  '＝1',
  '001',
  '4/10',
  '1-2',
  'May 5',
  'MAR-12',
  '1E5',
  '123456789012',
  "'=x",
])('escapes %j', text => {
  expect(escapeCell(text)).toBe(`'${text}`);
});

test.each(['Fleer', "'86 Fleer", '151', 'May', 'Marshall 5', 'a=b', ''])(
  'leaves %j as it is',
  text => {
    expect(escapeCell(text)).toBe(text);
    expect(unescapeCell(text)).toBe(text);
  },
);

test('an escaped cell starts no formula and unescapes to its text', () => {
  fc.assert(
    fc.property(
      fc.string({unit: fc.constantFrom(..."''=+-@ \t\n01/a")}),
      text => {
        expect(escapeCell(text)).not.toMatch(/^\s*[=+\-@]|^[\t\n]/);
        expect(unescapeCell(escapeCell(text))).toBe(text);
      },
    ),
    {seed: 6, numRuns: 2000},
  );
});
