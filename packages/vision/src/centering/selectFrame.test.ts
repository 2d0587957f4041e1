import {expect, test} from 'vitest';
import {selectFrame} from './selectFrame';

const createBorder = (depthMm, probability = 0.99) => ({
  cutEdge: {confidence: 1},
  depthMm,
  probability,
  borderProbability: 1,
});
const createFragment = (depthMm, probability = 0.9) => ({
  cutEdge: {confidence: 1},
  depthMm,
  probability,
  borderProbability: 0,
});
const getDepths = pair => pair?.map(candidate => candidate.depthMm) ?? null;

function selectVerticalDepths(top, bottom) {
  return getDepths(
    selectFrame([[createBorder(3)], [createBorder(3)], top, bottom]).topBottom,
  );
}

test('accepts an extreme ratio between two borders', () => {
  expect(
    selectVerticalDepths([createBorder(5.4)], [createBorder(0.6)]),
  ).toEqual([5.4, 0.6]);
});

test('withholds an extreme ratio, but not an ordinary one, when a cut edge is uncertain', () => {
  const uncertain = {...createBorder(3.2), cutEdge: {confidence: 0.5}};
  expect(selectVerticalDepths([uncertain], [createBorder(0.6)])).toBeNull();
  expect(selectVerticalDepths([uncertain], [createBorder(2.8)])).toEqual([
    3.2, 2.8,
  ]);
});

test('pairs text or logos only when they are nearly symmetric', () => {
  expect(
    selectVerticalDepths([createFragment(3.3)], [createFragment(2.8)]),
  ).toEqual([3.3, 2.8]);
  expect(
    selectVerticalDepths([createBorder(3)], [createFragment(8)]),
  ).toBeNull();
});

test('returns null when one edge has no candidate', () => {
  expect(selectVerticalDepths([createBorder(3)], [])).toBeNull();
});

test('prefers the pair whose borders sum to those of the other axis', () => {
  expect(
    selectVerticalDepths(
      [createBorder(2.6)],
      [createBorder(2.4, 0.5), createBorder(3.4, 0.5)],
    ),
  ).toEqual([2.6, 3.4]);
});

test('pairs the same line of a double frame on both edges', () => {
  const [top, bottom] = selectVerticalDepths(
    [createBorder(3, 0.55), createBorder(4.2, 0.45)],
    [createBorder(3, 0.45), createBorder(4.2, 0.55)],
  );
  expect(top).toBe(bottom);
});
