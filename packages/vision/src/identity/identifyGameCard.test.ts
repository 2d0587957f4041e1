import {identificationSchema} from '@mintgauge/core';
import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  createLines,
  createSideReading,
  identifyFront,
  type LineSpec,
} from '../../../../test/support/cardText';
import {identifyCard} from './identifyCard';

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
