import {
  DEFECT_KIND_ASPECTS,
  defectSchema,
  gradeRangeSchema,
  wearScoresSchema,
} from '@mintgauge/core';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {nameBackCorners} from './nameBackCorners';
import {scoreWear} from './scoreWear';

const SQUARE_CORNER = {whiteningMm2: 0, radiusMm: 0.1, dieCutLogit: -5};
const DIE_CUT_CORNER = {whiteningMm2: 0, radiusMm: 3.1, dieCutLogit: 4};
const LANDSCAPE = {widthMm: 88, heightMm: 63};

function createSide(side, overrides = {}) {
  return {
    side,
    sourcePixelsPerMm: 24,
    quarterTurnCount: 0,
    widthMm: 63,
    heightMm: 88,
    marginMm: 3,
    corners: Array(4).fill(SQUARE_CORNER),
    marks: [],
    ...overrides,
  };
}

function createCorners(wornIndex, wear, corner = SQUARE_CORNER) {
  return Array(4)
    .fill(corner)
    .with(wornIndex, {...corner, ...wear});
}

test('does not count a factory radius as rounding', () => {
  const corners = Array(4).fill(DIE_CUT_CORNER);
  const {scores, defects} = scoreWear(
    createSide('front', {corners}),
    createSide('back', {corners}),
  );
  expect(Object.values(scores)).toEqual(Array(6).fill(10));
  expect(defects).toEqual([]);
});

test.each([
  ['square', SQUARE_CORNER, 1.5],
  ['die-cut', DIE_CUT_CORNER, 4.8],
])('finds one rounded corner on a %s card', (_name, corner, radiusMm) => {
  const {scores, defects} = scoreWear(
    createSide('front', {corners: createCorners(2, {radiusMm}, corner)}),
    null,
  );
  expect(scores.cornerBR).toBeLessThanOrEqual(7);
  expect(defects).toMatchObject([
    {kind: 'corner_rounding', corner: 'cornerBR'},
  ]);
});

test("names the back's top left corner from the front and marks it on the back", () => {
  const back = createSide('back', {
    corners: createCorners(0, {whiteningMm2: 2}),
  });
  const {scores, defects} = scoreWear(createSide('front'), back);
  expect(scores.cornerTR).toBeLessThan(scores.cornerTL);
  expect(defects).toMatchObject([{side: 'back', corner: 'cornerTR'}]);
  const {x, width} = defects[0].boundingBox;
  expect([x < 3 / 69, 3 / 69 < x + width]).toEqual([true, true]);
});

test.each([
  [1, 'cornerBR'],
  [3, 'cornerTL'],
])(
  'names a landscape back that needed %d quarter turns from its pose',
  (quarterTurnCount, expected) => {
    const back = createSide('back', {...LANDSCAPE, quarterTurnCount});
    expect(nameBackCorners(createSide('front'), back)[0]).toBe(expected);
  },
);

test.each([0, 2])(
  'pairs a rounded corner with corner %d of a landscape back by its silhouette',
  backIndex => {
    const front = createSide('front', {
      corners: createCorners(0, {radiusMm: 1}),
    });
    const back = createSide('back', {
      ...LANDSCAPE,
      corners: createCorners(backIndex, {radiusMm: 1}),
    });
    expect(nameBackCorners(front, back)[backIndex]).toBe('cornerTL');
  },
);

test('widens the range for a small photo with no back', () => {
  const sharp = scoreWear(createSide('front'), createSide('back'));
  const small = scoreWear(createSide('front', {sourcePixelsPerMm: 3}), null);
  expect(small.scores).toEqual(sharp.scores);
  expect(small.wearGradeRange.minGrade).toBeLessThan(
    sharp.wearGradeRange.minGrade,
  );
});

const sizeArbitrary = fc
  .integer({min: -60, max: 50})
  .map(exponent => Math.exp(exponent / 10));
const markArbitrary = fc.record({
  kind: fc.constantFrom(
    ...Object.keys(DEFECT_KIND_ASPECTS).filter(
      kind => DEFECT_KIND_ASPECTS[kind] !== 'corners',
    ),
  ),
  size: sizeArbitrary,
  boundsMm: fc.constant({x: -4, y: 10, width: 80, height: 2}),
});
const wearArbitrary = fc.record({
  corners: fc.array(
    sizeArbitrary.map(size => ({...SQUARE_CORNER, whiteningMm2: size / 20})),
    {minLength: 4, maxLength: 4},
  ),
  marks: fc.array(markArbitrary),
});

test('returns a valid assessment with a defect for every score below 10 and for no other', () => {
  fc.assert(
    fc.property(wearArbitrary, wearArbitrary, (front, back) => {
      const {scores, defects, wearGradeRange} = scoreWear(
        createSide('front', front),
        createSide('back', back),
      );
      gradeRangeSchema.parse(wearGradeRange);
      const markedNames = defectSchema
        .array()
        .parse(defects)
        .map(({corner, kind}) => corner ?? DEFECT_KIND_ASPECTS[kind]);
      for (const [name, score] of Object.entries(
        wearScoresSchema.parse(scores),
      )) {
        expect(markedNames.includes(name)).toBe(score < 10);
      }
    }),
    {seed: 1},
  );
});

test('never raises a score or the range for an additional mark', () => {
  fc.assert(
    fc.property(wearArbitrary, markArbitrary, (wear, mark) => {
      const [before, after] = [wear.marks, [...wear.marks, mark]].map(marks => {
        const {scores, wearGradeRange} = scoreWear(
          createSide('front'),
          createSide('back', {...wear, marks}),
        );
        return Object.values({...scores, ...wearGradeRange});
      });
      return after.every((value, index) => value <= before[index]);
    }),
    {seed: 1},
  );
});
