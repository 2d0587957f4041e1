import {describe, expect, test} from 'vitest';
import {createTitleClassifier} from './createTitleClassifier';
import {readSlabGrade} from './readSlabGrade';

function buildIdentity(
  category,
  subjectName,
  year,
  setName,
  cardNumber,
  fields = {},
) {
  return {
    category,
    subjectName,
    year,
    setName,
    cardNumber,
    manufacturer: null,
    variant: null,
    language: null,
    ...fields,
  };
}

/** Each line is the expected relevance and an invented title. */
const CASES = [
  [
    buildIdentity(
      'baseball',
      'Andrés Green Jr.',
      2011,
      'Topps Update',
      'US175',
    ),
    `match 2011 Topps Update Andres Green Jr. #US175 RC Red Sox pack fresh
    match ANDRÉS GREEN 2011 Topps US 175 rookie, blue jersey, 3x MVP
    match 2011 Topps Update Series Andres Green RC Boston NM-MT
    match 2011 Topps Update #175 Andres Green HOF 2031
    match Item #2: 2011 Topps Update Andres Green #US175 *1999
    other_card 2011 Topps Update Andres Green #US176
    other_card 2011 Topps Update Andres Green Diamond Duos
    other_card 2011 Topps Chrome Update Andres Green #US175
    other_card 2021 Topps 2011 Update Andres Green #US175
    other_card 2011 Topps Update Andres Brown #US175
    other_card 2011 Topps Update Andres Green #US175 and #US44
    other_variant 2011 Topps Update Gold Andres Green #US175
    other_variant 2011 Topps Update Andres Green #US175 12/60
    other_variant 2011 Topps Update Andres Green #US175 signed
    reprint_or_custom 2011 Topps Update Andres Green #US175 RP
    lot (3) 2011 Topps Update Andres Green #US175
    lot 2011 Topps Update complete set with Andres Green #US175
    pick_list 2011 Topps Update you pick Andres Green #US175
    sealed_or_accessory 2011 Topps Update hobby box Andres Green #US175?`,
  ],
  [
    buildIdentity(
      'basketball',
      'D.J. Stephenson',
      2019,
      'Donruss Optic',
      '10',
      {variant: 'Holo'},
    ),
    `match 2019-20 Optic DJ Stephenson Holo Prizm #10
    match 19/20 Donruss Optic Holo D.J. Stephenson 10 Rated Rookie
    other_card 2019-20 Donruss DJ Stephenson Holo #10
    other_card 2019-20 Donruss Optic My House Holo DJ Stephenson PSA 10
    other_variant 2019-20 Donruss Optic DJ Stephenson #10
    other_variant 2019-20 Donruss Optic Pink Holo DJ Stephenson #10`,
  ],
  [
    buildIdentity('pokemon', 'Blastoise', 1999, 'Base Set', '2/102', {
      variant: 'Holo',
    }),
    `match Pokémon Blastoise 002/102 Base Set Unlimited EX condition
    match 1999 Pokemon Game #2 Blastoise-Holo
    other_card Blastoise 2/130 Base Set 2
    other_card Dark Blastoise Base Set Pokemon
    other_variant Blastoise 2/102 Shadowless
    other_variant Blastoise 2/102 First Edition
    other_language Blastoise Turtok 2/102 German
    reprint_or_custom Blastoise 2/102 Celebrations`,
  ],
  [
    buildIdentity('pokemon', 'Squirtle', 2023, '151', '170/165', {
      language: 'Japanese',
    }),
    `match Squirtle 170/165 AR JPN
    match Japanese Squirtle Illustration Rare Pokemon 151
    other_card Japanese Squirtle Pokemon 151
    other_language Squirtle 170/165 Pokemon 151`,
  ],
  [
    buildIdentity(
      'yugioh',
      'Dark Magician',
      2002,
      'Starter Deck: Yugi',
      'SDY-006',
      {variant: '1st Edition'},
    ),
    `match Yugioh Dark Magician SDY-006 1st Ed Ultra Rare
    other_card Dark Magician LOB-005 1st Edition
    other_variant Dark Magician SDY-006 Unlimited`,
  ],
  [
    buildIdentity('mtg', 'Pack Rat', 2012, 'Return to Ravnica', '73'),
    `match MTG Pack Rat - Return to Ravnica (RTR) NM
    match 1x Pack Rat 073/274 Return to Ravnica Non-Foil
    other_card Pack Rat The List Return to Ravnica 73
    other_variant Pack Rat FOIL Return to Ravnica
    lot 4x Pack Rat Return to Ravnica`,
  ],
];

describe.each(CASES)('%j', (identity, lines) => {
  const classifyTitle = createTitleClassifier(identity);
  test.each(lines.split('\n').map(line => /(\w+) (.+)/.exec(line).slice(1)))(
    '%s: %s',
    (expectedRelevance, title) => {
      expect(classifyTitle(title)).toBe(expectedRelevance);
    },
  );
});

test.each([
  ['Rookie PSA 10 Gem Mint', 'PSA', 10],
  ['psa9 rookie. MVP?', 'PSA', 9],
  ['PSA NM-MT 8', 'PSA', 8],
  ['Beckett graded 8.5 with 9.5 centering', 'BGS', 8.5],
  ['SGC 9.5, could be a PSA 10', 'SGC', 9.5],
  ['CGC Pristine 10', 'CGC', 10],
  ['Gem Mint 10 PSA', 'PSA', 10],
  ['Tag Team GX TAG 9', 'TAG', 9],
  ['PSA 1st Edition graded 7', 'PSA', 7],
  ['PSA Authentic', 'PSA', null],
  ['Slabbed rookie', null, null],
  ['Rookie 9.5 with subgrades', null, null],
])('reads the slab in "%s"', (title, company, grade) => {
  expect(readSlabGrade(title)).toEqual({company, grade});
});

test.each([
  'Rookie NM',
  'PSA 10?',
  'PSA 10 Gem Mint!?',
  'PSA10 ready',
  'Possible PSA 10',
  'PSA 9 or 10',
  'PSA 9-10',
  'Raw, PSA 10 centering',
  'Ready for PSA',
  'Tag Team 10/236',
])('reads "%s" as ungraded', title => {
  expect(readSlabGrade(title)).toBeNull();
});
