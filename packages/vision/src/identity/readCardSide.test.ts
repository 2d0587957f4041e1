import {describe, expect, test} from 'vitest';
import {drawText} from '../../../../dev/samples/card/text';
import {
  createSideReading,
  type LineSpec,
  renderTextCard,
} from '../../../../test/support/cardText';
import {rotateOutline} from '../geometry';
import {identifyCard} from './identifyCard';
import {readCardSide} from './readCardSide';

const MAGIC_LINES: LineSpec[] = [
  ['Saltmarsh Heron', 0.33, 0.07, 4.5],
  ['Creature — Bird', 0.28, 0.59, 3.6],
  ['Target creature gains flying', 0.45, 0.68, 3.6],
  ['until end of turn.', 0.33, 0.73, 3.6],
  ['R 0217', 0.13, 0.935, 2.2],
  ['ZQX • EN', 0.15, 0.965, 2.2],
  ['© 2024 Wizards of the Coast', 0.74, 0.965, 2.2],
];
const PLANESWALKER_SYMBOL =
  '<path transform="translate(2.6 83.5)" fill="#ddd" d="M-1.15-1.1-.8-.2-.55-1.6-.25-.3 0-2 .25-.3 .55-1.6 .8-.2 1.15-1.1V.2L.3.9 0 2.1-.3.9-1.15.2Z"/>';
const TWO_WAY_BACK = `<rect width="63" height="88" fill="#1c2f6e"/>
  <path d="M8 12h47v12H8zM8 64h47v12H8z" fill="#e8b920"/>
  <circle cx="31.5" cy="44" r="14" fill="#eee"/><path d="M17.5 44a14 14 0 0 1 28 0z" fill="#d2262a"/>`;
const QUARTER_TURNS = [0, 1, 2, 3] as const;

describe('a game card front', async () => {
  const {photo, detection} = await renderTextCard(MAGIC_LINES);

  test.each(QUARTER_TURNS)(
    'is identified when it lies at %i quarter turns',
    async quarterTurns => {
      const outline = rotateOutline(detection.outline, quarterTurns);
      const reading = await readCardSide(
        photo,
        {...detection, outline},
        'front',
      );
      expect((reading.quarterTurns + quarterTurns) % 4).toBe(0);
      expect(identifyCard(reading, null).identification).toMatchObject({
        category: 'mtg',
        subjectName: 'Saltmarsh Heron',
        cardNumber: '217',
        setName: 'ZQX',
        year: 2024,
      });
    },
  );
});

test('recognizes the planeswalker symbol of a reprint in The List', async () => {
  const {photo, detection} = await renderTextCard(
    MAGIC_LINES,
    PLANESWALKER_SYMBOL,
  );
  const reading = await readCardSide(photo, detection, 'front');
  expect(identifyCard(reading, null).identification).toMatchObject({
    setName: 'The List',
    year: null,
  });
});

test.each(QUARTER_TURNS)(
  'orients a Pokémon back at %i quarter turns by its colours',
  async quarterTurns => {
    const {photo, detection} = await renderTextCard([], TWO_WAY_BACK);
    const outline = rotateOutline(detection.outline, quarterTurns);
    const reading = await readCardSide(photo, {...detection, outline}, 'back');
    expect((reading.quarterTurns + quarterTurns) % 4).toBe(0);
  },
);

test('reads a slab label from the photo above the card', async () => {
  const {photo, detection} = await renderTextCard([
    ['1961 TOPPS', 0.2, -0.34, 4.2],
    ['#212', 0.92, -0.34, 4.2],
    ['WALT OKONSKI', 0.24, -0.28, 4.2],
    ['EX-MT 6', 0.87, -0.28, 4.2],
    ['40718265', 0.86, -0.2, 4.2],
  ]);
  const reading = await readCardSide(photo, detection, 'front');
  expect(identifyCard(reading, null).identification).toMatchObject({
    subjectName: 'Walt Okonski',
    year: 1961,
    cardNumber: '212',
    slab: {company: 'PSA', grade: 6, certificateNumber: '40718265'},
  });
});

test('reads the number and a sideways copyright notice from a sports back', async () => {
  const notice = `<g transform="translate(59.5 70) rotate(-90)">${drawText('© 1991 FLEER CORP. PRINTED IN U.S.A.', [0, 0], {size: 1.6, fill: '#eee'})}</g>`;
  const {photo, detection} = await renderTextCard(
    [
      ['214', 0.1, 0.06, 5],
      ['WALT OKONSKI', 0.5, 0.16, 6],
      ['DETROIT PISTONS', 0.5, 0.24, 4],
      ['1989 81 1204 14.9', 0.5, 0.5, 3.5],
      ['1990 78 1377 17.7', 0.5, 0.56, 3.5],
    ],
    notice,
  );
  const back = await readCardSide(photo, detection, 'back');
  expect(
    identifyCard(createSideReading([]), back).identification,
  ).toMatchObject({
    category: 'basketball',
    subjectName: 'Walt Okonski',
    cardNumber: '214',
    year: 1991,
    manufacturer: 'Fleer',
  });
});

test('leaves a card without text as it lies and unnamed', async () => {
  const {photo, detection} = await renderTextCard([]);
  const reading = await readCardSide(photo, detection, 'front');
  expect(reading).toMatchObject({quarterTurns: 0, lines: []});
  expect(identifyCard(reading, null).identification).toMatchObject({
    subjectName: 'Unknown card',
    confidence: 0,
  });
});
