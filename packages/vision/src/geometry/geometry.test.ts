import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  computeHomography,
  computeSourcePixelsPerMm,
  getRectangleCorners,
  intersectLines,
  isConvex,
  mapCorners,
  projectOntoLine,
  rotateOutline,
  transformCorners,
} from '.';

const RECTANGLE = getRectangleCorners({x: 0, y: 0, width: 600, height: 900});
const OUTLINE = {corners: RECTANGLE, widthMm: 60, heightMm: 90};

test('a homography maps each source corner to its target corner', () => {
  const quadrilateral = fc
    .array(fc.integer({min: -120, max: 120}), {minLength: 8, maxLength: 8})
    .map(offsets =>
      mapCorners(RECTANGLE, ({x, y}, index) => ({
        x: x + offsets[index],
        y: y + offsets[index + 4],
      })),
    );
  fc.assert(
    fc.property(quadrilateral, quadrilateral, (source, target) => {
      expect(
        transformCorners(computeHomography(source, target), source),
      ).toEqual(
        target.map(({x, y}) => ({
          x: expect.closeTo(x, 6),
          y: expect.closeTo(y, 6),
        })),
      );
    }),
    {seed: 1},
  );
});

test('computeHomography throws for collinear corners', () => {
  const collinear = mapCorners(RECTANGLE, ({x}) => ({x, y: 0}));
  expect(() => computeHomography(RECTANGLE, collinear)).toThrow(RangeError);
});

test('one clockwise quarter turn moves the bottom left corner to the top left and swaps the size', () => {
  expect(rotateOutline(OUTLINE, 1)).toEqual({
    corners: [RECTANGLE[3], RECTANGLE[0], RECTANGLE[1], RECTANGLE[2]],
    widthMm: 90,
    heightMm: 60,
  });
  expect(rotateOutline(rotateOutline(OUTLINE, 1), 3)).toEqual(OUTLINE);
});

test('the source resolution does not depend on the rotation', () => {
  expect(computeSourcePixelsPerMm(OUTLINE)).toBe(10);
  expect(computeSourcePixelsPerMm(rotateOutline(OUTLINE, 3))).toBe(10);
});

test('intersects lines beyond their defining points', () => {
  expect(
    intersectLines(
      [
        {x: 0, y: 0},
        {x: 1, y: 1},
      ],
      [
        {x: 5, y: 0},
        {x: 5, y: 1},
      ],
    ),
  ).toEqual({x: 5, y: 5});
});

test('a point inside a clockwise outline has a positive distance from each edge', () => {
  expect(
    projectOntoLine([RECTANGLE[1], RECTANGLE[2]], {x: 590, y: 40}),
  ).toEqual({x: 40, y: 10});
});

test('isConvex rejects counter-clockwise and self-intersecting corners', () => {
  const [a, b, c, d] = RECTANGLE;
  expect([
    isConvex([a, b, c, d]),
    isConvex([a, d, c, b]),
    isConvex([a, c, b, d]),
  ]).toEqual([true, false, false]);
});
