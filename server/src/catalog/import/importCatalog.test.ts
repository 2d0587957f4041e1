import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {gzipSync} from 'node:zlib';
import {afterAll, expect, test} from 'vitest';
import {
  createCardTable,
  importFiles,
  runWithFiles,
} from '../../../../test/support/catalogFiles';
import {createTestDatabase} from '../../../../test/support/testDatabase';
import {searchCatalog} from '../catalog.service';

const {pool, url, close} = await createTestDatabase();
afterAll(close);

const searchCards = query => searchCatalog(pool, {query});
const countCards = async () =>
  (await pool.query('SELECT count(*) FROM catalog_cards')).rows[0].count;
const SCRYFALL_CARD = {
  name: 'Reed Warden // Reed Wraith',
  lang: 'en',
  set: 'zqx',
  set_name: 'Saltmarsh',
  collector_number: '12',
  released_at: '2021-04-23',
};

test('imports a gzipped table with a byte order mark, CRLF and quoted cells', async () => {
  const table = createCardTable(
    'lorcana,"Pip - Keeper, ""Retired""",2024,Harbor Lights,3,Gullwing,31,204',
  );
  await importFiles(pool, {
    'cards.csv.gz': gzipSync(`\ufeff${table}\n`.replaceAll('\n', '\r\n')),
    'README.md': 'Ignored',
  });
  expect(await searchCards('pip keeper')).toEqual([
    {
      category: 'other_tcg',
      subjectName: 'Pip - Keeper, "Retired"',
      year: 2024,
      setName: 'Harbor Lights',
      manufacturer: 'Gullwing',
      cardNumber: '31/204',
      variant: null,
      language: 'English',
    },
  ]);
});

test('keeps multi-byte characters intact across chunks and batches', async () => {
  const rows = Array.from(
    {length: 6000},
    (_value, index) =>
      `pokemon,ラプラスex,2024,みなとのひかり,ZZ1,Gullwing,${index + 1},66`,
  );
  await importFiles(pool, {'japanese.csv': createCardTable(...rows)});
  const {rows: groups} = await pool.query(
    "SELECT subject_name, set_name, count(*) FROM catalog_cards WHERE language = 'Japanese' GROUP BY 1, 2",
  );
  expect(groups).toEqual([
    {subject_name: 'Lapras ex', set_name: 'みなとのひかり', count: 6000},
  ]);
});

test.each([
  [
    'Scryfall',
    [SCRYFALL_CARD, {...SCRYFALL_CARD, set: 'yzqx', digital: true}],
    {
      category: 'mtg',
      subjectName: 'Reed Wraith',
      year: 2021,
      setName: 'Saltmarsh',
      cardNumber: '12',
    },
  ],
  [
    'MTGJSON',
    {
      meta: {},
      data: {
        name: 'Dune Roads',
        code: 'ZQY',
        releaseDate: '1996-02-01',
        baseSetSize: 80,
        cards: [{name: 'Brass Caravan', number: '7'}],
      },
    },
    {
      category: 'mtg',
      subjectName: 'Brass Caravan',
      year: 1996,
      setName: 'Dune Roads',
    },
  ],
  [
    'YGOPRODeck',
    {
      data: [
        {
          id: 1234567,
          name: 'Gate Sentinel',
          type: 'Spell Card',
          desc: '',
          card_sets: [{set_name: 'Salt Gate', set_code: 'ZQXW-EN012'}],
        },
        {id: 7, name: 'Unreleased', type: 'Token', desc: ''},
      ],
    },
    {
      category: 'yugioh',
      subjectName: 'Gate Sentinel',
      cardNumber: 'ZQXW-EN012',
      manufacturer: 'Konami',
    },
  ],
  [
    'Lorcast',
    [
      {
        name: 'Ondine',
        version: 'Tide Caller',
        inkwell: true,
        lang: 'en',
        released_at: '2025-03-07',
        collector_number: '9',
        set: {code: '7', name: 'Far Shores'},
      },
    ],
    {
      category: 'other_tcg',
      subjectName: 'Ondine - Tide Caller',
      manufacturer: 'Ravensburger',
    },
  ],
  [
    'CardLists',
    {
      name: '2012-13 Score Hockey',
      sets: [{name: 'Net Cam', cards: [{name: 'Walt Okonski', number: 'NC4'}]}],
    },
    {
      category: 'hockey',
      subjectName: 'Walt Okonski',
      year: 2012,
      setName: 'Score - Net Cam',
      manufacturer: 'Panini',
    },
  ],
])('imports the %s format', async (_formatName, document, expectedCard) => {
  await importFiles(pool, {'download.json': JSON.stringify(document, null, 2)});
  expect(await searchCards(expectedCard.subjectName)).toMatchObject([
    expectedCard,
  ]);
});

test('imports pokemon-tcg-data cards only together with or after their sets', async () => {
  const cardFiles = {
    'cards/en/zz1.json': JSON.stringify([
      {id: 'zz1-4', name: 'Harbor Master', supertype: 'Trainer', number: '4'},
    ]),
  };
  await expect(importFiles(pool, cardFiles)).rejects.toThrow('sets/en.json');
  await importFiles(pool, {
    ...cardFiles,
    'sets/en.json': JSON.stringify([
      {id: 'zz1', name: 'Harbor', printedTotal: 60, releaseDate: '2001/05/01'},
    ]),
  });
  expect(await searchCards('harbor master')).toMatchObject([
    {
      setName: 'Harbor',
      year: 2001,
      cardNumber: '4/60',
      manufacturer: 'Wizards of the Coast',
    },
  ]);
});

test('adds each row once when imports repeat, overlap or run at the same time', async () => {
  const [firstRow, secondRow] = [
    'soccer,Ida Brekke,,Gullwing,,,1,',
    'soccer,Ida Brekke,,Gullwing,,,2,',
  ];
  const summaries = await Promise.all(
    [1, 2].map(() =>
      importFiles(pool, {'a.csv': createCardTable(firstRow, firstRow)}),
    ),
  );
  expect(summaries.map(summary => summary.addedCount).sort()).toEqual([0, 1]);
  expect(
    await importFiles(pool, {'a.csv': createCardTable(firstRow, secondRow)}),
  ).toEqual({fileCount: 1, addedCount: 1});
});

test.each([
  [
    'an invalid year',
    'z.csv',
    createCardTable('mtg,Valid,2001,Set,,,1,', 'mtg,Invalid,20x1,Set,,,2,'),
    /z\.csv, entry 2: year: Expected a whole number/,
  ],
  [
    'an unknown category',
    'z.csv',
    createCardTable('curling,Name,2001,Set,,,1,'),
    /entry 1: category/,
  ],
  [
    'a short row',
    'z.csv',
    createCardTable('mtg,Valid,2001,Set,,,1,', 'mtg,Trunc'),
    /expected 8 columns, found 2/,
  ],
  [
    'other columns',
    'z.csv',
    'Name,Price\nA,1',
    /unknown format; expected one of card table/,
  ],
  ['no entries', 'z.csv', '', /no entries/],
  [
    'text that is not UTF-8',
    'z.csv',
    Buffer.from(createCardTable('mtg,Héron,2001,Set,,,1,'), 'latin1'),
    /utf-8/,
  ],
  [
    'truncated JSON',
    'z.json',
    JSON.stringify([SCRYFALL_CARD, SCRYFALL_CARD]).slice(0, -9),
    /z\.json/,
  ],
  [
    'truncated gzip data',
    'z.csv.gz',
    gzipSync(createCardTable('mtg,Valid,2001,Set,,,1,')).subarray(0, -6),
    /unexpected end of file/,
  ],
])(
  'changes nothing when one file has %s',
  async (_description, fileName, content, expectedMessage) => {
    const initialCount = await countCards();
    await expect(
      importFiles(pool, {
        'a.csv': createCardTable('mtg,Rolled Back,2001,Set,,,1,'),
        [fileName]: content,
      }),
    ).rejects.toThrow(expectedMessage);
    expect(await countCards()).toBe(initialCount);
  },
);

test('the command reports progress, and fails with one line for a missing path', async () => {
  const runCommand = path =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'server/src/cli/importCatalog.ts', path],
      {env: {...process.env, DATABASE_URL: url}},
    );
  await runWithFiles(
    {
      'players.csv':
        'category,subjectName,firstYear,lastYear\nhockey,Timo Saarela,1990,1999',
    },
    async directory => {
      expect(await runCommand(directory)).toMatchObject({
        stdout: 'Files read: 1. Rows added: 1.\n',
        stderr: expect.stringContaining('(player table): 1 read'),
      });
      await expect(
        runCommand(`${directory}/missing.csv`),
      ).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringMatching(/^.*missing\.csv.*not changed\.\n$/),
      });
    },
  );
});
