import fc from 'fast-check';
import {expect, test} from 'vitest';
import {computeOverallGrade, summarizeGrade} from './overallGrade';

function createScores(corners, edges = corners, surface = corners) {
  return {
    cornerTL: corners,
    cornerTR: 10,
    cornerBL: 10,
    cornerBR: 10,
    edges,
    surface,
  };
}

const scoreArbitrary = fc
  .integer({min: 2, max: 20})
  .map(halfSteps => halfSteps / 2);
const scoresArbitrary = fc.record({
  cornerTL: scoreArbitrary,
  cornerTR: scoreArbitrary,
  cornerBL: scoreArbitrary,
  cornerBR: scoreArbitrary,
  edges: scoreArbitrary,
  surface: scoreArbitrary,
});
const centeringArbitrary = fc.option(fc.integer({min: 5, max: 10}));

test.each([
  {corners: 10, edges: 10, surface: 10, centering: 10, expected: 10},
  {corners: 8, edges: 9, surface: 9, centering: 9, expected: 8.5},
  {corners: 1, edges: 1, surface: 1, centering: 5, expected: 2},
])(
  'weights $corners, $edges, $surface and $centering to $expected',
  ({corners, edges, surface, centering, expected}) => {
    expect(
      computeOverallGrade(createScores(corners, edges, surface), centering),
    ).toBe(expected);
  },
);

test.each([
  {wear: 10, centering: 9, expected: 10},
  {wear: 9, centering: 10, expected: 9.5},
  {wear: 6, centering: 7, expected: 6.5},
  {wear: 7, centering: 6, expected: 7},
])(
  'rounds the tie of wear $wear and centering $centering up to $expected',
  ({wear, centering, expected}) => {
    expect(computeOverallGrade(createScores(wear), centering)).toBe(expected);
  },
);

test('caps the grade at the lowest of all seven sub-scores plus 1', () => {
  expect(computeOverallGrade(createScores(10, 10, 4), 10)).toBe(5);
  expect(computeOverallGrade({...createScores(10), cornerBR: 3.5}, 10)).toBe(
    4.5,
  );
  expect(computeOverallGrade(createScores(10), 6)).toBe(7);
});

test('scales the other weights to 1 when centeringScore is null', () => {
  expect(computeOverallGrade(createScores(9, 8, 8), null)).toBe(8.5);
  expect(computeOverallGrade(createScores(1), null)).toBe(1);
});

test('returns a half step between the lowest sub-score and that score plus 1', () => {
  fc.assert(
    fc.property(scoresArbitrary, centeringArbitrary, (scores, centering) => {
      const overall = computeOverallGrade(scores, centering);
      const lowestScore = Math.min(...Object.values(scores), centering ?? 10);
      expect([lowestScore, lowestScore + 0.5, lowestScore + 1]).toContain(
        overall,
      );
      expect(overall).toBeLessThanOrEqual(10);
    }),
    {seed: 1},
  );
});

test('never falls when a sub-score rises', () => {
  fc.assert(
    fc.property(
      scoresArbitrary,
      centeringArbitrary,
      fc.constantFrom('cornerTL', 'edges', 'surface'),
      (scores, centering, key) => {
        const raisedScores = {
          ...scores,
          [key]: Math.min(10, scores[key] + 0.5),
        };
        expect(
          computeOverallGrade(raisedScores, centering),
        ).toBeGreaterThanOrEqual(computeOverallGrade(scores, centering));
      },
    ),
    {seed: 2},
  );
});

test('summarizeGrade reports an unmeasurable axis as null', () => {
  const centeringPercentages = {
    frontLeft: 44.6,
    frontTop: 60.2,
    backLeft: null,
    backTop: 50,
  };
  expect(summarizeGrade({...createScores(9), centeringPercentages})).toEqual({
    overall: 9,
    centeringScore: 9,
    centeringFrontLR: '45/55',
    centeringFrontTB: '60/40',
    centeringBackLR: null,
    centeringBackTB: '50/50',
  });
});
