import fc from 'fast-check';
import {afterAll, expect, test} from 'vitest';
import {createCardTable, importFiles} from '../../../test/support/catalogFiles';
import {startTestServer} from '../../../test/support/startTestServer';
import {createTestUser, TestClient} from '../../../test/support/TestClient';

const server = await startTestServer();
afterAll(() => server.close());
const user = await createTestUser(server);
await importFiles(server.pool, {
  'cards.csv': createCardTable(
    'baseball,José Heron Jr.,1991,Gullwing,,Gullwing,12,300',
    'baseball,José Heron Jr.,1993,Gullwing - Gold,,Gullwing,G7,20',
    'baseball,José Heron Jr.,1992,Gullwing,,Gullwing,40,300',
    'mtg,Heron,2020,Saltmarsh,ZQX,Gullwing,007,200',
    'yugioh,Gate Sentinel,2019,Salt Gate,ZQXW,Konami,ZQXW-EN012,',
    'yugioh,Gate Sentinel,2019,Salt Gate,ZQXW,Konami,ZQXW-FR012,',
    ...Array.from(
      {length: 30},
      (_value, index) =>
        `mtg,Marshland,2020,Saltmarsh,ZQX,Gullwing,${100 + index},200`,
    ),
  ),
  'players.csv':
    'category,subjectName,firstYear,lastYear\nhockey,Timo Saarela,1990,1999',
});

async function searchCards(query: string, parameters = {}) {
  const {status, body} = await user.sendRequest(
    'GET',
    `/catalog/search?${new URLSearchParams({query, ...parameters})}`,
  );
  expect(status).toBe(200);
  return body.results;
}

async function searchNumbers(query: string, parameters = {}) {
  return (await searchCards(query, parameters)).map(card => card.cardNumber);
}

test('requires a session', async () => {
  expect(
    (
      await new TestClient(server.url).sendRequest(
        'GET',
        '/catalog/search?query=heron',
      )
    ).status,
  ).toBe(401);
});

test('lists an exact name first, then base cards from the newest, then inserts', async () => {
  expect(await searchNumbers('heron')).toEqual(['007', '40', '12', 'G7']);
});

test('filters by category and refuses an unknown one', async () => {
  expect(await searchNumbers('heron', {category: 'mtg'})).toEqual(['007']);
  expect(
    (
      await user.sendRequest(
        'GET',
        '/catalog/search?query=heron&category=curling',
      )
    ).status,
  ).toBe(400);
});

test.each([
  ['jose her', ['40', '12', 'G7']],
  ['1991 gullwing her', ['12']],
  ['heron 199', ['40', '12', 'G7']],
  ['heron #40', ['40']],
  ['heron 7', ['007']],
  ['gate sentinel salt', ['ZQXW-EN012']],
  ['ZQXW-FR012', ['ZQXW-FR012']],
  ['gate sentinal', ['ZQXW-EN012', 'ZQXW-FR012']],
  ['h', []],
  ['%_', []],
])('answers "%s" with %j', async (query, expectedNumbers) => {
  expect(await searchNumbers(query)).toEqual(expectedNumbers);
});

test('returns a player without cards as a name and a sport', async () => {
  expect(await searchCards('saarela')).toMatchObject([
    {
      category: 'hockey',
      subjectName: 'Timo Saarela',
      setName: null,
      year: null,
    },
  ]);
});

test('returns at most 20 results', async () => {
  expect(await searchCards('marshland')).toHaveLength(20);
});

test('treats any query as text', async () => {
  const partArbitrary = fc.oneof(
    fc.constantFrom(
      "'",
      '\\',
      ':*',
      '&',
      '!',
      '(',
      '%',
      'heron',
      ' ',
      '0',
      'Jr.',
    ),
    fc.string({unit: 'grapheme', maxLength: 3}),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(partArbitrary), async parts => {
      expect(await searchCards(parts.join(''))).toBeInstanceOf(Array);
    }),
    {seed: 2, numRuns: 80},
  );
});
