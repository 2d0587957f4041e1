import {identifyCard} from '@mintgauge/vision';
import {afterAll, describe, expect, test} from 'vitest';
import {
  createSideReading,
  type LineSpec,
} from '../../../../test/support/cardText';
import {
  createCardTable,
  importFiles,
} from '../../../../test/support/catalogFiles';
import {createTestDatabase} from '../../../../test/support/testDatabase';
import {resolveIdentification} from '../catalog.service';

const {pool, close} = await createTestDatabase();
afterAll(close);
await importFiles(pool, {
  'cards.csv': createCardTable(
    ...[1, 2, 3, 4, 5, 6].map(
      index =>
        `mtg,Saltmarsh Heron,${2014 + index},Expansion ${index},ZX${index},Wizards of the Coast,${10 * index},20${index}`,
    ),
    'mtg,Saltmarsh Heron,,The List,PLST,Wizards of the Coast,ZX2-20,',
    'mtg,Reed Warden,2016,Expansion 2,ZX2,Wizards of the Coast,28,202',
    'pokemon,ラプラスex,2024,クリムゾンヘイズ,SV5a,The Pokémon Company,091,66',
    'pokemon,Harbor Master,2024,Harbor Lights,ZZT,The Pokémon Company,091,66',
    'yugioh,Gate Sentinel,2019,Salt Gate,ZQXW,Konami,ZQXW-EN012,',
    'yugioh,Gate Sentinel,2020,Salt Gate,ZQXW,Konami,ZQXW-FR012,',
    'lorcana,Captain Ondine,2024,Far Shores,5,Ravensburger,31,204',
    'baseball,Walt Okonski,1988,Topps,,Topps,318,792',
    'baseball,Walt Okonski,1989,Topps,,Topps,44,792',
    'baseball,Walt Okonski,1989,Fleer,,Fleer,201,660',
  ),
  'passcodes.csv': 'passcode,subjectName\n40718265,Gate Sentinel',
  'players.csv':
    'category,subjectName,firstYear,lastYear\nhockey,Timo Saarela,1990,1999\nfootball,Marcus Quillon,2024,2025\nhockey,Marcus Quillon,1970,1975',
});

function resolveSides(
  frontLines: LineSpec[],
  backLines?: LineSpec[],
  overrides = {},
) {
  return resolveIdentification(
    pool,
    identifyCard(
      createSideReading(frontLines, overrides),
      backLines ? createSideReading(backLines) : null,
    ),
  );
}

describe('game cards', () => {
  const magicTypeLine: LineSpec = ['Legendary Creature', 0.3, 0.58];
  const heronLines: LineSpec[] = [
    ['Salrmarsh Heron', 0.3, 0.07, 4.5, 0.93],
    magicTypeLine,
  ];
  const collectorLines: LineSpec[] = [
    ['020/202 C', 0.14, 0.94],
    ['ZX2·EN', 0.14, 0.96],
  ];
  const yugiohLines: LineSpec[] = [
    ['SENTINELLE DE LA PORTE', 0.4, 0.08, 5],
    ['[CARTE MAGIE]', 0.7, 0.16],
    ['1996 KAZUKI TAKAHASHI', 0.75, 0.97],
  ];

  test('corrects the name and completes set and year', async () => {
    const identification = await resolveSides([
      ...heronLines,
      ...collectorLines,
    ]);
    expect(identification).toMatchObject({
      subjectName: 'Saltmarsh Heron',
      setName: 'Expansion 2',
      year: 2016,
      cardNumber: '020/202',
      candidates: [],
    });
    expect(identification.confidence).toBeGreaterThan(0.95);
  });

  test('tells a reprint in The List from its original', async () => {
    const magicFrame = {borderColor: 'black', hasListSymbol: true};
    expect(
      await resolveSides([...heronLines, ...collectorLines], undefined, {
        magicFrame,
      }),
    ).toMatchObject({setName: 'The List', year: null, cardNumber: '020/202'});
  });

  test('leaves the set empty and offers five candidates when only the name is legible', async () => {
    const {setName, year, candidates} = await resolveSides(heronLines);
    expect({setName, year}).toEqual({setName: null, year: null});
    expect(new Set(candidates.map(candidate => candidate.setName)).size).toBe(
      5,
    );
  });

  test('trusts the name over a misread number', async () => {
    expect(
      await resolveSides([
        ['Saltmarsh Heron', 0.3, 0.07, 4.5],
        magicTypeLine,
        ['028/202 C', 0.14, 0.94],
        collectorLines[1],
      ]),
    ).toMatchObject({subjectName: 'Saltmarsh Heron', cardNumber: '20'});
  });

  test('keeps the printed set of a printing that the catalog lacks', async () => {
    expect(
      await resolveSides([
        ...heronLines,
        ['R 0311', 0.14, 0.94],
        ['NEW·EN', 0.14, 0.96],
        ['2027 Wizards of the Coast', 0.8, 0.96],
      ]),
    ).toMatchObject({
      subjectName: 'Saltmarsh Heron',
      setName: 'NEW',
      cardNumber: '311',
      year: 2027,
    });
  });

  test('returns the reading of a card that the catalog lacks', async () => {
    const reading = identifyCard(
      createSideReading([
        ['Saltmarsh Behemoth', 0.3, 0.07, 4.5],
        magicTypeLine,
      ]),
      null,
    );
    expect(await resolveIdentification(pool, reading)).toEqual(
      reading.identification,
    );
  });

  test('names a Japanese Pokémon card in English by its set code and number', async () => {
    expect(
      await resolveSides([
        ['sv5a', 0.1, 0.95],
        ['091/066 SR', 0.25, 0.95],
      ]),
    ).toMatchObject({
      subjectName: 'Lapras ex',
      setName: 'Crimson Haze',
      language: 'Japanese',
      candidates: [],
    });
  });

  test.each<[string, LineSpec]>([
    ['number', ['ZQXW-FRO12', 0.83, 0.73]],
    ['passcode', ['40718265', 0.12, 0.97]],
    ['passcode with a dropped digit', ['4071265', 0.12, 0.97]],
  ])(
    'resolves a French Yu-Gi-Oh! card by its %s',
    async (_description, line) => {
      expect(await resolveSides([...yugiohLines, line])).toMatchObject({
        subjectName: 'Gate Sentinel',
        cardNumber: 'ZQXW-FR012',
        year: 2020,
        language: 'French',
      });
    },
  );

  test('finds the game of a card of which only the title is legible', async () => {
    expect(await resolveSides([['Reed Warden', 0.3, 0.07, 4.5]])).toMatchObject(
      {category: 'mtg', setName: 'Expansion 2'},
    );
  });

  test('keeps a printed abbreviation of the catalog name', async () => {
    expect(
      await resolveSides([
        ['G. SENTINEL', 0.3, 0.08, 5],
        ['ZQXW-EN012', 0.83, 0.73],
      ]),
    ).toMatchObject({subjectName: 'G. Sentinel', setName: 'Salt Gate'});
  });

  test('does not match a card to another game with the same name', async () => {
    expect(
      await resolveSides([
        ['Captain Ondine', 0.5, 0.9, 5],
        ['COUNTER +1000', 0.05, 0.4],
      ]),
    ).toMatchObject({manufacturer: 'Bandai', cardNumber: null});
  });
});

describe('sports cards', () => {
  const nameLine: LineSpec = ['WALT OKONSKI', 0.5, 0.9, 4];

  test('corrects a name from the player list and takes its sport, with limited confidence', async () => {
    const identification = await resolveSides([
      ['TIMO SAARFLA', 0.5, 0.9, 4, 0.92],
    ]);
    expect(identification).toMatchObject({
      subjectName: 'Timo Saarela',
      category: 'hockey',
    });
    expect(identification.confidence).toBeLessThan(0.8);
  });

  test('does not replace a player of one sport by a similar name in another', async () => {
    expect(
      await resolveSides([
        ['TIMO SAARELO', 0.5, 0.9, 4],
        ['MIDFIELDER', 0.5, 0.95],
      ]),
    ).toMatchObject({subjectName: 'Timo Saarelo', category: 'soccer'});
  });

  test('tells namesakes apart by the team, and dates a football rookie card by the debut', async () => {
    const playerLine: LineSpec = ['MARCUS QUILLON', 0.5, 0.9, 4];
    expect(
      await resolveSides([playerLine, ['BRUINS', 0.5, 0.1]]),
    ).toMatchObject({category: 'hockey', year: null});
    expect(
      await resolveSides([
        playerLine,
        ['BEARS', 0.5, 0.1],
        ['RATED ROOKIE', 0.2, 0.7],
      ]),
    ).toMatchObject({category: 'football', year: 2024});
  });

  test('names the only player with a printed surname', async () => {
    expect(await resolveSides([['SAARELA, BOSTON', 0.5, 0.94]])).toMatchObject({
      subjectName: 'Timo Saarela',
    });
  });

  test('completes year and set from the number on the back', async () => {
    expect(
      await resolveSides([nameLine], [['201', 0.1, 0.07, 4]]),
    ).toMatchObject({
      year: 1989,
      setName: 'Fleer',
      manufacturer: 'Fleer',
      candidates: [],
    });
  });

  test('only suggests cards when the front shows neither number nor year', async () => {
    const {year, cardNumber, candidates} = await resolveSides([
      nameLine,
      ['Topps', 0.1, 0.07, 4],
    ]);
    expect({year, cardNumber}).toEqual({year: null, cardNumber: null});
    expect(candidates.map(candidate => candidate.cardNumber)).toEqual([
      '318',
      '44',
    ]);
  });

  test('keeps a card of a listed player that the catalog lacks', async () => {
    expect(
      await resolveSides(
        [nameLine],
        [
          ['44', 0.1, 0.07, 4],
          ['1992 THE TOPPS COMPANY', 0.5, 0.96],
        ],
      ),
    ).toMatchObject({year: 1992, cardNumber: '44', candidates: []});
  });
});
