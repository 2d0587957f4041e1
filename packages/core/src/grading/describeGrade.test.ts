import {expect, test} from 'vitest';
import {describeGrade} from './describeGrade';

const CENTERED = {frontLeft: 50, frontTop: 51, backLeft: 49, backTop: 50};
const FLAWLESS = {
  cornerTL: 10,
  cornerTR: 10,
  cornerBL: 10,
  cornerBR: 10,
  edges: 10,
  surface: 10,
  centeringPercentages: CENTERED,
  defects: [],
  wearGradeRange: {minGrade: 9, maxGrade: 10},
  psaGradeRange: {minGrade: 9, maxGrade: 10},
  geometry: {back: {}},
};

function createDefect(side, kind, severity) {
  return {side, kind, severity, boundingBox: {x: 0, y: 0, width: 1, height: 1}};
}

test('names no limit for a flawless card', () => {
  expect(describeGrade(FLAWLESS)).toBe(
    'Gem Mint 10. The photos show crisp corners, a clean surface, good centering and clean edges.',
  );
});

test('names the lowest corner and its defects', () => {
  const defects = [createDefect('back', 'corner_whitening', 'moderate')];
  expect(
    describeGrade({...FLAWLESS, cornerTR: 6, cornerBL: 8, defects}),
  ).toContain(
    'Near Mint 7. The corners limit the grade: moderate whitening on the back, most of all at the top right.',
  );
});

test('lists the worst defect first and then the other findings', () => {
  const defects = [
    createDefect('front', 'scratch', 'minor'),
    createDefect('front', 'scratch', 'minor'),
    createDefect('back', 'edge_whitening', 'minor'),
    createDefect('front', 'crease', 'moderate'),
    createDefect('back', 'crease', 'severe'),
  ];
  expect(describeGrade({...FLAWLESS, surface: 2, edges: 8, defects})).toBe(
    'Very Good 3. The surface limits the grade: a heavy crease on both sides and light scratches on the front. ' +
      'The edges show light whitening on the back. The photos show crisp corners and good centering.',
  );
});

test('names the worst centering axis and the PSA limit', () => {
  const explanation = describeGrade({
    ...FLAWLESS,
    centeringPercentages: {...CENTERED, frontTop: 31.8},
    psaGradeRange: {minGrade: 7, maxGrade: 7},
  });
  expect(explanation).toContain(
    'Centering limits the grade: 32/68 top to bottom on the front.',
  );
  expect(explanation).toContain(
    'At PSA, this centering allows no higher than 7.',
  );
});

test('invites the user to place the lines when no axis is measurable', () => {
  const explanation = describeGrade({
    ...FLAWLESS,
    centeringPercentages: {
      frontLeft: null,
      frontTop: null,
      backLeft: null,
      backTop: null,
    },
  });
  expect(explanation).toContain('Place the centering lines yourself');
  expect(explanation).not.toContain('good centering');
});

test('says so when the back was not photographed', () => {
  expect(describeGrade({...FLAWLESS, geometry: {back: null}})).toContain(
    'Only the front was checked',
  );
});
