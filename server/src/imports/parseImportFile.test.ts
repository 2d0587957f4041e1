import {MAX_IMPORT_ROWS} from '@mintgauge/core';
import {describe, expect, test} from 'vitest';
import {parseImportFile} from './parseImportFile';

const parseText = (text, options) =>
  parseImportFile(Buffer.from(text), options);

async function parseColumn(header, values, field, options) {
  const {rows} = await parseText(
    [`Name;${header}`, ...values.map(value => `Card A;${value}`)].join('\n'),
    options,
  );
  return rows.map(row => row.card[field]);
}

describe('layout', () => {
  const REFERENCE =
    'Name,Card #,Qty,Paid\n"Orla, Sage",001,2,1250.50\nPokéfan,4/10,1,0.25\n';

  test.each(
    Object.entries({
      'a byte order mark and CRLF': `\uFEFF${REFERENCE.replaceAll('\n', '\r\n')}`,
      'mixed line endings': REFERENCE.replace('\n', '\r\n'),
      'CR line endings': REFERENCE.replaceAll('\n', '\r'),
      'semicolons, decimal commas and currency signs':
        'sep=;\nName;Card #;Qty;Paid\nOrla, Sage;001;2;1.250,50 €\nPokéfan;4/10;1;0,25 €',
      tabs: 'Name\tCard #\tQty\tPaid\nOrla, Sage\t001\t2\t$1,250.50\nPokéfan\t4/10\t1\t$.25',
      'letter case and spaces':
        ' NAME , card number , QTY , paid\n "Orla, Sage" , 001 , 2 , 1250.50\nPokéfan , "4/10", 1.0 , 0.25',
      'a title and empty rows': `Cards\nUpdated in May,,,\n,,,\n${REFERENCE.replaceAll('\n', '\n\n,,,\n')}`,
      'another column order and a repeated header':
        'Paid,Value,Qty,No.,Name\n1250.5,9,2,#001,"Orla, Sage"\nPaid,Value,Qty,No.,Name\n0.25,9,,"=""4/10""",Pokéfan',
    }),
  )('%s give the same cards and fingerprints', async (_description, text) => {
    const [expected, actual] = await Promise.all(
      [REFERENCE, text].map(async content =>
        (await parseText(content)).rows.map(({card, fingerprint}) => ({
          card,
          fingerprint,
        })),
      ),
    );
    expect(expected[0].card).toMatchObject({
      subjectName: 'Orla, Sage',
      cardNumber: '001',
      quantity: 2,
      purchasePrice: 1250.5,
    });
    expect(actual).toEqual(expected);
  });

  test('quoted line breaks survive chunk boundaries and count as lines', async () => {
    const {rows, rejectedRows} = await parseText(
      `Name,Notes\r\n${'Card A,"one, ""two""\r\nthree"\r\n'.repeat(9000)},orphan`,
    );
    expect(rows).toHaveLength(9000);
    expect(new Set(rows.map(row => row.card.notes))).toEqual(
      new Set(['one, "two"\nthree']),
    );
    expect(rejectedRows).toEqual([
      {line: 18_002, reason: 'The card name is missing.'},
    ]);
  });
});

test.each([
  [',1990,5,1,2', 'name is missing'],
  ['Card A,90,5,1,2', 'Year “90” must have four digits'],
  ['Card A,1700,5,1,2', 'Year: Enter a year between'],
  ['Card A,1990,10-Apr,1,2', 'Card number “10-Apr” was turned into a date'],
  ['Card A,1990,5,two,2', "Quantity “two” isn't a number"],
  ['Card A,1990,5,0,2', 'from 1 to 9,999'],
  ['Card A,1990,5,1.5,2', 'from 1 to 9,999'],
  ['Card A,1990,5,1,-2', "can't be negative"],
  ['Card A,1990,5,1,1.234', 'could mean 1.234 or 1234'],
  ['Orla, Sage,1990,5,1,2', '6 values for 5 columns'],
  ['Card\0A,1990,5,1,2', "can't be saved"],
  [`${'A'.repeat(201)},1990,5,1,2`, 'Name: Use at most 200'],
  ['Total,,,3,6', 'a total, not a card'],
  ['Exported on Monday', "isn't divided"],
  ['"Card A,1990,5,1,2\nCard B,1990,5,1,2', 'lines 4 to 5'],
])('rejects the row %j with its line and cause', async (row, cause) => {
  const {rows, rejectedRows} = await parseText(
    `Name,Year,Number,Qty,Paid\nValid,1990,5,1,2\n\n${row}`,
  );
  expect(rows).toHaveLength(1);
  expect(rejectedRows).toEqual([
    {line: 4, reason: expect.stringContaining(cause)},
  ]);
});

test.each([
  ['an empty file', ' \n', 'is empty'],
  ['a header alone', 'Name,Qty\n', 'no cards'],
  [
    'no name column',
    'idProduct;groupCount\n5;1',
    "couldn't find the card names",
  ],
  ['Windows-1252', Buffer.from('Name\nPokémon', 'latin1'), 'CSV UTF-8'],
  [
    'an unclosed quote before many rows',
    `Name,Qty\n"A,1\n${'B,1\n'.repeat(60_000)}`,
    'line 2 is too long',
  ],
  [
    'too many rows',
    `Name\n${'Card A\n'.repeat(MAX_IMPORT_ROWS + 1)}`,
    'more than 50,000 rows',
  ],
])('refuses %s', async (_description, content, message) => {
  await expect(parseText(content)).rejects.toThrow(message);
});

test("a column's other amounts decide what 1.234 means", async () => {
  expect(await parseColumn('Paid', ['1.234', '0,50'], 'purchasePrice')).toEqual(
    [1234, 0.5],
  );
  expect(await parseColumn('Paid', ['1.234', '0.50'], 'purchasePrice')).toEqual(
    [1.23, 0.5],
  );
});

test('number formats do not change a quantity or a card number', async () => {
  expect(
    await parseColumn('Qty', ['１２', '1.2E+01', '12,00'], 'quantity'),
  ).toEqual([12, 12, 12]);
  expect(
    await parseColumn('No.', ['1,000', '12.0', '12.5'], 'cardNumber'),
  ).toEqual(['1000', '12', '12.5']);
});

describe('dates', () => {
  const MARCH_4 = '2024-03-04T12:00:00.000Z';
  const APRIL_3 = '2024-04-03T12:00:00.000Z';

  test.each([
    '2024-03-04',
    '2024/3/4',
    '2024-03-04 23:10:00',
    'March 4th, 2024',
    '4-Mar-24',
    '4 Mar 2024',
    '45355',
  ])('reads %s', async text => {
    expect(await parseColumn('Date', [text], 'savedAt')).toEqual([MARCH_4]);
  });

  test("the column's other dates decide the order, and then dateOrder", async () => {
    const options = {dateOrder: 'day_first'};
    expect(
      await parseColumn('Date', ['3/4/2024', '3/25/24'], 'savedAt', options),
    ).toContain(MARCH_4);
    expect(
      await parseColumn('Date', ['03.04.2024', '25.03.2024'], 'savedAt'),
    ).toContain(APRIL_3);
    expect(await parseColumn('Date', ['3/4/2024'], 'savedAt', options)).toEqual(
      [APRIL_3],
    );
  });

  test.each([
    ['3/4/2024', '3/4/2024'],
    ['2024-02-30', null],
    ['Xmas 2019', null],
  ])('keeps %s in the notes and warns', async (text, ambiguousDate) => {
    const {rows, profile} = await parseText(`Name,Date\nCard A,${text}`);
    expect(profile.ambiguousDate).toBe(ambiguousDate);
    expect(rows).toMatchObject([
      {
        card: {savedAt: null, notes: `Date: ${text}`},
        warnings: [expect.any(String)],
      },
    ]);
  });
});

test('a grade without a known company is a note, not a slab', async () => {
  const grades = ['9', 'PSA 10?', 'HGA 9.5', 'Ungraded'];
  expect(await parseColumn('Grade', grades, 'slab')).toEqual([
    null,
    null,
    null,
    null,
  ]);
  expect(await parseColumn('Grade', grades, 'notes')).toEqual([
    'Grade: 9',
    'Grade: PSA 10?',
    'Grade: HGA 9.5',
    '',
  ]);
});

test('the category comes from the row, then the option, then typical values, then other_tcg', async () => {
  expect(
    await parseColumn('Game', ['Magic', 'Lorcana', 'Golf', ''], 'category', {
      category: 'hockey',
    }),
  ).toEqual(['mtg', 'other_tcg', 'other_sport', 'hockey']);
  const rarities = ['Mythic', 'Mythic', 'Mythic', 'Common'];
  expect(
    await parseColumn('Rarity', rarities, 'category', {category: 'hockey'}),
  ).not.toContain('mtg');
  expect(await parseColumn('Rarity', rarities, 'category')).toEqual([
    'mtg',
    'mtg',
    'mtg',
    'mtg',
  ]);
  expect(await parseColumn('Rarity', ['Common'], 'category')).toEqual([
    'other_tcg',
  ]);
});
