import {expect, test} from 'vitest';
import {
  createLines,
  createSideReading,
  type LineSpec,
} from '../../../../../test/support/cardText';
import {identifyCard} from '../identifyCard';

function identifySlab(labelLines: LineSpec[], cardLines: LineSpec[] = []) {
  return identifyCard(
    createSideReading(cardLines, {labelLines: createLines(labelLines)}),
    null,
  ).identification;
}

test('reads a PSA label whose logo is illegible', () => {
  expect(
    identifySlab([
      ['2019-20 PANINI PRIZM', 0.25, -0.36],
      ['#88', 0.95, -0.36],
      ['WALT OKONSKI', 0.2, -0.31],
      ['GEM MT', 0.9, -0.31],
      ['RED ICE', 0.1, -0.26],
      ['10', 0.97, -0.26],
      ['51234567', 0.9, -0.21],
    ]),
  ).toMatchObject({
    subjectName: 'Walt Okonski',
    year: 2019,
    setName: 'Prizm',
    manufacturer: 'Panini',
    cardNumber: '88',
    variant: 'Red Ice',
    slab: {company: 'PSA', grade: 10, certificateNumber: '51234567'},
  });
});

test('takes the overall grade of a BGS label and not a sub-grade', () => {
  expect(
    identifySlab([
      ['2003-04 UPPER DECK', 0.4, -0.4],
      ['EXCLUSIVES', 0.3, -0.36],
      ['#301 WALT OKONSKI', 0.4, -0.32],
      ['CENTERING', 0.3, -0.27],
      ['10', 0.45, -0.27],
      ['EDGES 9 SURFACE 9', 0.4, -0.23],
      ['9.5', 0.95, -0.37, 9],
      ['GEM MINT', 0.95, -0.28],
      ['0012345678', 0.95, -0.23],
    ]),
  ).toMatchObject({
    subjectName: 'Walt Okonski',
    setName: 'Upper Deck',
    cardNumber: '301',
    variant: 'Exclusives',
    slab: {company: 'BGS', grade: 9.5, certificateNumber: '0012345678'},
  });
});

test('reads a CGC label, which starts with the name', () => {
  expect(
    identifySlab([
      ['CGC UNIVERSAL GRADE', 0.5, -0.42],
      ['Lapras', 0.1, -0.36],
      ['Pokémon (1999)', 0.2, -0.32],
      ['Fossil - 1st Edition - 10/62', 0.3, -0.28],
      ['Holo', 0.1, -0.24],
      ['8.5', 0.95, -0.3, 9],
      ['3812345001', 0.6, -0.2],
    ]),
  ).toMatchObject({
    category: 'pokemon',
    subjectName: 'Lapras',
    setName: 'Fossil',
    year: 1999,
    manufacturer: 'Wizards of the Coast',
    cardNumber: '10/62',
    variant: '1st edition, Holo',
    slab: {company: 'CGC', grade: 8.5},
  });
});

test('reads an SGC label and derives an illegible grade from its name', () => {
  expect(
    identifySlab([
      ['1954 BOWMAN', 0.3, -0.36],
      ['#17 WALT OKONSKI', 0.35, -0.3],
      ['VG/EX+', 0.9, -0.25],
      ['1234567', 0.2, -0.22],
    ]),
  ).toMatchObject({
    subjectName: 'Walt Okonski',
    manufacturer: 'Bowman',
    cardNumber: '17',
    slab: {company: 'SGC', grade: 4.5, certificateNumber: '1234567'},
  });
});

test('reads a TAG label and keeps the spelling of the card', () => {
  expect(
    identifySlab(
      [
        ['LAPRAS EX', 0.2, -0.38],
        ['2024 POKEMON', 0.25, -0.33],
        ['STELLAR CROWN #032/142', 0.35, -0.28],
        ['9', 0.95, -0.33, 9],
        ['K1234567', 0.7, -0.22],
      ],
      [['Lapras ex', 0.3, 0.06, 5]],
    ),
  ).toMatchObject({
    subjectName: 'Lapras ex',
    setName: 'Stellar Crown',
    cardNumber: '032/142',
    slab: {company: 'TAG', grade: 9, certificateNumber: 'K1234567'},
  });
});

test('does not take other print behind a card for a label', () => {
  expect(
    identifySlab([
      ['2021 PRICE GUIDE', 0.3, -0.36],
      ['CALL TODAY', 0.3, -0.3],
      ['55501234', 0.5, -0.25],
    ]),
  ).toMatchObject({slab: null, year: null});
});
