import {expect, test} from 'vitest';
import {getRectangleCorners, mapCorners} from '../geometry';
import {createCardOutline} from './createCardOutline';

const PHOTO_SIZE = {width: 3000, height: 4000};

function projectCard(widthMm, heightMm, tiltRadians = 0) {
  const card = getRectangleCorners({
    x: -widthMm / 2,
    y: -heightMm / 2,
    width: widthMm,
    height: heightMm,
  });
  return mapCorners(card, ({x, y}) => {
    const scale = 3000 / (150 + y * Math.sin(tiltRadians));
    return {x: 1500 + scale * x, y: 2000 + scale * y * Math.cos(tiltRadians)};
  });
}

test.each([
  [63.5, 88.9],
  [88.9, 63.5],
  [59, 86],
  [60.3, 73],
  [36.5, 66.7],
])('recognizes the nominal size %d x %d mm', (widthMm, heightMm) => {
  expect(
    createCardOutline(projectCard(widthMm, heightMm), PHOTO_SIZE),
  ).toMatchObject({widthMm, heightMm});
});

test('does not take a foreshortened standard card for a Goudey', () => {
  expect(
    createCardOutline(projectCard(63.5, 88.9, Math.PI / 6), PHOTO_SIZE),
  ).toMatchObject({widthMm: 63.5, heightMm: 88.9});
});

test("starts at the corner nearest to the photo's top left", () => {
  const [a, b, c, d] = projectCard(63.5, 88.9);
  expect(createCardOutline([c, d, a, b], PHOTO_SIZE).corners).toEqual([
    a,
    b,
    c,
    d,
  ]);
});
