import {identificationSchema} from '@mintgauge/core';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  createLines,
  createSideReading,
  type LineSpec,
} from '../../../../test/support/cardText';
import {POKEMON_SPECIES} from './facts/pokemonSpecies';
import {translatePokemonName} from './games/pokemonNames';
import {identifyCard} from './identifyCard';
import type {SideReading} from './SideReading';

function identifyFront(
  lines: LineSpec[],
  overrides: Partial<SideReading> = {},
) {
  return identifyCard(createSideReading(lines, overrides), null).identification;
}

describe('Pokémon', () => {
  test('corrects the species, and takes the number from the footer and not from the Pokédex line', () => {
    expect(
      identifyFront([
        ['STAGE1', 0.1, 0.04, 2.8],
        ['Luxlo HP90', 0.4, 0.06, 5, 0.93],
        ['Evolves from Shinx', 0.3, 0.11],
        ['NO. 0404 Spark Pokemon', 0.5, 0.49],
        ['PAL EN O7O/193', 0.2, 0.95],
        ['2023 Pokemon/Nintendo/Creatures/GAME FREAK', 0.5, 0.98],
      ]),
    ).toMatchObject({
      category: 'pokemon',
      subjectName: 'Luxio',
      cardNumber: '070/193',
      setName: 'Paldea Evolved',
      year: 2023,
      manufacturer: 'The Pokémon Company',
      language: 'English',
    });
  });

  test('names an early set by its size, ignoring the video game years of the notice', () => {
    expect(
      identifyFront([
        ['Dark Arbok', 0.4, 0.08, 5],
        [
          '1995, 96, 98 Nintendo, Creatures, GAMEFREAK. 99-200 Wizards',
          0.5,
          0.96,
        ],
        ['19/82', 0.9, 0.96],
      ]),
    ).toMatchObject({
      subjectName: 'Dark Arbok',
      setName: 'Team Rocket',
      year: 2000,
      manufacturer: 'Wizards of the Coast',
    });
  });

  test('offers each set of the printed size and year when there are several', () => {
    const {setName, candidates} = identifyFront([
      ['Onix', 0.3, 0.08, 5],
      ['Nintendo, Creatures, GAMEFREAK. 1999-2000 Wizards 69/132', 0.6, 0.96],
    ]);
    expect(setName).toBeNull();
    expect(candidates.map(candidate => candidate.setName)).toEqual([
      'Gym Heroes',
      'Gym Challenge',
    ]);
  });

  test('takes a suffix that is a logo from the rule box', () => {
    const lines: LineSpec[] = [
      ['Lapras', 0.3, 0.06, 5],
      ['When your Pokemon ex is Knocked Out', 0.65, 0.92],
    ];
    expect(identifyFront(lines).subjectName).toBe('Lapras ex');
  });

  test('keeps the name of a Trainer card that resembles a species', () => {
    const lines: LineSpec[] = [
      ['TRAINER', 0.6, 0.04, 5],
      ['Marile', 0.2, 0.1, 5],
      ['2021 Pokemon', 0.5, 0.98],
    ];
    expect(identifyFront(lines).subjectName).toBe('Marile');
  });

  test('uses the printed code of a set that is not in the table', () => {
    const lines: LineSpec[] = [
      ['Eevee', 0.3, 0.06, 5],
      ['ZZT EN 014/132', 0.2, 0.95],
      ['Pokemon/Nintendo', 0.5, 0.98],
    ];
    expect(identifyFront(lines)).toMatchObject({setName: 'ZZT', year: null});
  });

  test('identifies a Japanese card by its set code and Pokédex number', () => {
    expect(
      identifyFront([
        ['全国NO.0133', 0.4, 0.49],
        ['sv5a', 0.1, 0.95],
        ['050/066 C', 0.25, 0.95],
        ['2024 Pokemon/Nintendo', 0.5, 0.98],
      ]),
    ).toMatchObject({
      subjectName: 'Eevee',
      setName: 'Crimson Haze',
      cardNumber: '050/066',
      language: 'Japanese',
    });
  });

  test('lists the species in Pokédex order', () => {
    expect(
      [25, 151, 251, 386, 493, 649, 721, 809, 905, 1025].map(
        number => POKEMON_SPECIES[number - 1].name,
      ),
    ).toEqual([
      'Pikachu',
      'Mew',
      'Celebi',
      'Deoxys',
      'Arceus',
      'Genesect',
      'Volcanion',
      'Melmetal',
      'Enamorus',
      'Pecharunt',
    ]);
  });

  test.each([
    ['リザードンex', 'Charizard ex'],
    ['アローラ ロコンVSTAR', 'Alolan Vulpix VSTAR'],
    ['メガニウム', 'Meganium'],
    ['ピカチュウのおやつ', 'ピカチュウのおやつ'],
  ])('translates %s as %s', (japaneseName, expectedName) => {
    expect(translatePokemonName(japaneseName)).toBe(expectedName);
  });
});

describe('Magic', () => {
  test('reads the collector line and not power and toughness', () => {
    expect(
      identifyFront([
        ['Héron des marais 2O', 0.35, 0.07, 4.5],
        ['3/4', 0.87, 0.91, 4],
        ['087/269 U', 0.14, 0.94],
        ['DOM★FR ANA LINDQVIST', 0.25, 0.96],
        ['TM & 2018 Wizards of the Coast', 0.78, 0.96],
      ]),
    ).toMatchObject({
      category: 'mtg',
      subjectName: 'Héron des marais',
      cardNumber: '087/269',
      setName: 'Dominaria',
      variant: 'Foil',
      language: 'French',
    });
  });

  test('names a set without a printed code by its year and size', () => {
    const lines: LineSpec[] = [
      ['Marsh Heron', 0.3, 0.07, 4.5],
      ['TM & 1993-2011 Wizards of the Coast LLC 41/264', 0.4, 0.96],
    ];
    expect(identifyFront(lines)).toMatchObject({
      setName: 'Innistrad',
      year: 2011,
    });
  });

  test.each([
    [4.6, 'Limited Edition Alpha'],
    [2.6, 'Limited Edition Beta'],
  ])(
    'ranks sets by a corner radius of %f mm',
    (cornerRadiusMm, expectedSetName) => {
      const {candidates} = identifyFront(
        [
          ['Marsh Heron', 0.25, 0.06, 4],
          ['Sorcery', 0.2, 0.57],
          ['Illus. Ana Lindqvist', 0.35, 0.92],
        ],
        {
          magicFrame: {
            borderColor: 'black',
            cornerRadiusMm,
            hasListSymbol: false,
          },
        },
      );
      expect(candidates[0].setName).toBe(expectedSetName);
    },
  );

  test('offers the undated sets that have the border of an undated card', () => {
    const {subjectName, candidates} = identifyFront(
      [
        ['Wrarh of God', 0.25, 0.06, 4],
        ['Sorcery', 0.2, 0.57, 3.5],
        ['Illus. Ana Lindqvist', 0.35, 0.92, 3.5],
      ],
      {magicFrame: {borderColor: 'white', hasListSymbol: false}},
    );
    expect(subjectName).toBe('Wrath of God');
    expect(candidates.map(candidate => candidate.setName)).toEqual([
      'Revised Edition',
      'Unlimited Edition',
    ]);
  });
});

describe('Yu-Gi-Oh!', () => {
  const commonLines: LineSpec[] = [
    ['WARDEN OF THE SALT GATE', 0.4, 0.08, 5],
    ['1996 KAZUKI TAKAHASHI', 0.75, 0.97],
  ];

  test('repairs the card number and reads the edition', () => {
    expect(
      identifyFront([
        ...commonLines,
        ['P0TD-ENO4O', 0.83, 0.73],
        ['12345678 1st Edition', 0.2, 0.97],
      ]),
    ).toMatchObject({
      category: 'yugioh',
      subjectName: 'Warden of the Salt Gate',
      cardNumber: 'POTD-EN040',
      setName: 'Power of the Duelist',
      year: 2006,
      variant: '1st edition',
      manufacturer: 'Konami',
    });
  });

  test('does not take the franchise copyright for the year', () => {
    expect(
      identifyFront([...commonLines, ['ZQXW-DE012', 0.83, 0.73]]),
    ).toMatchObject({
      year: null,
      setName: 'ZQXW',
      language: 'German',
      variant: null,
    });
  });
});

describe('other games', () => {
  test('joins the name and version of a Lorcana character', () => {
    expect(
      identifyFront([
        ['PIP', 0.15, 0.56, 5],
        ['Keeper of the Lighthouse', 0.28, 0.6, 3],
        ['31/204·EN·3', 0.13, 0.97],
      ]),
    ).toMatchObject({
      category: 'other_tcg',
      subjectName: 'Pip - Keeper of the Lighthouse',
      setName: 'Into the Inklands',
      cardNumber: '31/204',
      manufacturer: 'Ravensburger',
    });
  });

  test('finds the name of a One Piece card at the bottom', () => {
    expect(
      identifyFront([
        ['CHARACTER', 0.5, 0.86, 2.8],
        ['Captain Ondine', 0.5, 0.9, 5],
        ['0P05-031', 0.86, 0.95],
      ]),
    ).toMatchObject({
      subjectName: 'Captain Ondine',
      cardNumber: 'OP05-031',
      setName: 'Awakening of the New Era',
      manufacturer: 'Bandai',
    });
  });

  test('reads an unlisted game by the common layout', () => {
    expect(
      identifyFront([
        ['Tidal Warden', 0.35, 0.07, 5],
        ['When this ally falls, return it to play', 0.5, 0.72],
        ['with one more shell for each rival.', 0.5, 0.76],
        ['017/120 · 2019 Gullwing Games', 0.3, 0.95],
      ]),
    ).toMatchObject({
      category: 'other_tcg',
      subjectName: 'Tidal Warden',
      cardNumber: '017/120',
      year: 2019,
      manufacturer: 'Gullwing Games',
    });
  });
});

test('returns a valid identification for any text', () => {
  const wordArbitrary = fc.oneof(
    fc.string({unit: 'grapheme', maxLength: 8}),
    fc.constantFrom(
      'Pokemon',
      'Sorcery',
      'Konami',
      'Lorcana',
      'TOPPS',
      'PSA',
      'MINT',
      '1999',
      '1802',
      '12345678',
      '#',
      '4/102',
      'abc',
      'Jr.',
      'W'.repeat(70),
    ),
  );
  const fractionArbitrary = fc.constantFrom(0.06, 0.3, 0.57, 0.95);
  const linesArbitrary = fc.array(
    fc.tuple(
      fc.array(wordArbitrary, {maxLength: 4}).map(words => words.join(' ')),
      fractionArbitrary,
      fractionArbitrary,
      fc.constant(4),
    ),
  );
  fc.assert(
    fc.property(
      linesArbitrary,
      linesArbitrary,
      linesArbitrary,
      (frontLines, backLines, labelLines) => {
        const front = createSideReading(frontLines, {
          labelLines: createLines([
            ...labelLines,
            ['PSA', 0.5, 1],
            ['MINT', 0.9, 1],
          ]),
        });
        expect(
          identificationSchema.safeParse(
            identifyCard(front, createSideReading(backLines)).identification,
          ).error,
        ).toBeUndefined();
      },
    ),
    {seed: 4, numRuns: 300},
  );
});
