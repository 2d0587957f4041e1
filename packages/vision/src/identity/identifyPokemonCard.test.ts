import {expect, test} from 'vitest';
import {identifyFront, type LineSpec} from '../../../../test/support/cardText';
import {POKEMON_SPECIES} from './facts/pokemonSpecies';
import {translatePokemonName} from './games/pokemonNames';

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

test('does not take the id code of an English card for a Japanese set code', () => {
  expect(
    identifyFront([
      ['Ho-Oh ex', 0.2, 0.06, 4.5],
      ['S2K-9QD-4TT', 0.14, 0.95],
      ['104/115', 0.85, 0.95],
      ['2005 Pokemon/Nintendo', 0.5, 0.96],
    ]),
  ).toMatchObject({subjectName: 'Ho-Oh ex', setName: 'Unseen Forces'});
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
