import {expect, test} from 'vitest';
import {
  createSideReading,
  type LineSpec,
} from '../../../../test/support/cardText';
import {identifyCard} from './identifyCard';

const NAME_LINE: LineSpec = ['WALT OKONSKI', 0.5, 0.9, 4];

function identifySides(frontLines: LineSpec[], backLines?: LineSpec[]) {
  return identifyCard(
    createSideReading(frontLines),
    backLines ? createSideReading(backLines) : null,
  ).identification;
}

test('takes number and year from the back, not from the jersey, statistics or biography', () => {
  expect(
    identifySides(
      [
        ['ALL-STAR ROOKIE', 0.5, 0.08, 7],
        ['24', 0.5, 0.5, 9],
        ['1987', 0.2, 0.2, 5],
        NAME_LINE,
        ['KANSAS CITY ROYALS', 0.5, 0.95, 5],
      ],
      [
        ['318', 0.1, 0.07, 4],
        ['BORN: MAY 4, 1965', 0.5, 0.2],
        ['1987 ROYALS 141 502', 0.5, 0.5],
        ['162', 0.8, 0.55],
        ['C 1988 TOPPS CHEWING GUM, INC.', 0.5, 0.96],
      ],
    ),
  ).toMatchObject({
    category: 'baseball',
    subjectName: 'Walt Okonski',
    cardNumber: '318',
    year: 1988,
    setName: 'Topps',
    manufacturer: 'Topps',
  });
});

test('leaves the fields that a front does not print empty', () => {
  expect(
    identifySides([NAME_LINE, ['24', 0.1, 0.08, 6], ['1987', 0.2, 0.2, 5]]),
  ).toMatchObject({
    cardNumber: null,
    year: null,
    setName: null,
    manufacturer: null,
  });
});

test.each([
  ['NEW YORK RANGERS', 'hockey'],
  ['TEXAS RANGERS', 'baseball'],
  ['ORLANDO MAGIC', 'basketball'],
  ['QUARTERBACK', 'football'],
  ['BORUSSIA DORTMUND', 'soccer'],
  ['NASCAR', 'other_sport'],
  ['NATIONAL', 'other_sport'],
])('classifies a card that prints %s as %s', (text, expectedCategory) => {
  expect(identifySides([NAME_LINE, [text, 0.5, 0.1, 6]])).toMatchObject({
    category: expectedCategory,
    subjectName: 'Walt Okonski',
  });
});

test.each<[string, LineSpec[]]>([
  [
    'Walt Okonski',
    [
      ['WALT', 0.3, 0.85, 4],
      ['OKONSKI', 0.32, 0.9, 5],
    ],
  ],
  ['Walt Okonski', [['WALTOKONSKI', 0.5, 0.9, 4]]],
  ['Walt Okonski', [['QB WALT OKONSKI BEARS', 0.5, 0.9, 4]]],
  ["Sean O'Dwyer Jr.", [["SEAN O'DWYER JR. · SS", 0.5, 0.9, 4]]],
  ['Neil McTavish', [['NEIL MCTAVISH', 0.5, 0.9, 4]]],
  ['Mario Lemieux', [['MARIO LEMIEUK', 0.5, 0.9, 4, 0.9]]],
])('reads the name %s from %j', (expectedName, lines) => {
  expect(identifySides(lines).subjectName).toBe(expectedName);
});

test('does not change a clearly printed name to a similar famous one', () => {
  expect(identifySides([['JALEN BROWN', 0.5, 0.9, 4, 0.99]]).subjectName).toBe(
    'Jalen Brown',
  );
});

test.each([
  [
    '2021-22 PANINI - MOSAIC BASKETBALL',
    {year: 2021, setName: 'Mosaic', manufacturer: 'Panini'},
  ],
  [
    '2019 PANINI - UNPARALLELED FOOTBALL',
    {year: 2019, setName: 'Unparalleled', manufacturer: 'Panini'},
  ],
  [
    '2020 THE TOPPS COMPANY. TOPPS AND BOWMAN CHROME ARE TRADEMARKS',
    {year: 2020, setName: 'Bowman Chrome', manufacturer: 'Topps'},
  ],
  [
    '1990 DONRUSS. LEAF, INC.',
    {year: 1990, setName: 'Donruss', manufacturer: 'Donruss'},
  ],
  [
    '2024 Gullwing Card Company. All rights reserved.',
    {year: 2024, setName: 'Gullwing', manufacturer: 'Gullwing'},
  ],
])('reads the release from "%s"', (legalLine, expectedFields) => {
  expect(identifySides([NAME_LINE], [[legalLine, 0.5, 0.95]])).toMatchObject(
    expectedFields,
  );
});

test('does not take a word of the biography for the product line', () => {
  const backLines: LineSpec[] = [
    ['one of the finest in a select group', 0.5, 0.5],
    ['1994 THE TOPPS COMPANY', 0.5, 0.95],
  ];
  expect(identifySides([NAME_LINE], backLines).setName).toBe('Topps');
});

test('reads an insert number, serial numbering and the variant', () => {
  expect(
    identifySides(
      [
        NAME_LINE,
        ['07/25', 0.85, 0.7],
        ['TOPPS CERTIFIED AUTOGRAPH ISSUE', 0.5, 0.6],
      ],
      [
        ['RA-WO', 0.88, 0.06, 3],
        ['REFRACTOR', 0.88, 0.1],
        ['91/92', 0.1, 0.5],
      ],
    ),
  ).toMatchObject({
    cardNumber: 'RA-WO',
    serialNumber: '07/25',
    variant: 'Refractor, Autograph',
    manufacturer: 'Topps',
  });
});

test('is more confident of a name that both sides print', () => {
  const frontLines: LineSpec[] = [['ZORAN OKONSKI', 0.5, 0.9, 4]];
  expect(identifySides(frontLines).confidence).toBeLessThan(0.8);
  expect(identifySides(frontLines, frontLines).confidence).toBeGreaterThan(0.9);
});
