import {expect, test} from 'vitest';
import {getImageCorners, getRectangleCorners, rotateOutline} from '../geometry';
import {
  rectifyCardImage,
  samplePixel,
  shrinkRegion,
  warpQuadrilateral,
} from '.';

function createGrayImage(rows) {
  return {
    data: Uint8Array.from(rows.flat().flatMap(value => [value, value, value])),
    width: rows[0].length,
    height: rows.length,
  };
}

function readRedRows({data, width, height}) {
  return Array.from({length: height}, (_row, y) =>
    Array.from({length: width}, (_column, x) => data[(y * width + x) * 3]),
  );
}

const IMAGE = createGrayImage([
  [10, 20, 30],
  [40, 50, 60],
]);
const OUTLINE = {
  corners: getRectangleCorners({x: 0, y: 0, width: 3, height: 2}),
  widthMm: 3,
  heightMm: 2,
};

test('a margin outside the photo repeats its border pixels', () => {
  const cardImage = rectifyCardImage(IMAGE, OUTLINE, {
    pixelsPerMm: 1,
    marginMm: 1,
  });
  expect(cardImage).toMatchObject({marginPixels: 1, sourcePixelsPerMm: 1});
  expect(readRedRows(cardImage)).toEqual([
    [10, 10, 20, 30, 30],
    [10, 10, 20, 30, 30],
    [40, 40, 50, 60, 60],
    [40, 40, 50, 60, 60],
  ]);
});

test('rectifying a rotated outline turns the card clockwise', () => {
  const cardImage = rectifyCardImage(IMAGE, rotateOutline(OUTLINE, 1), {
    pixelsPerMm: 1,
    marginMm: 0,
  });
  expect(readRedRows(cardImage)).toEqual([
    [40, 10],
    [50, 20],
    [60, 30],
  ]);
});

test('fixed-point interpolation is within 2 levels of samplePixel in every channel', () => {
  const image = {
    data: Uint8Array.from(
      {length: 20 * 20 * 3},
      (_value, index) => (index * index * 37) % 256,
    ),
    width: 20,
    height: 20,
  };
  const warped = warpQuadrilateral(
    image,
    getRectangleCorners({x: 1.3, y: 2.7, width: 14, height: 14}),
    {width: 20, height: 20},
  );
  const expected = new Float32Array(warped.data.length);
  for (let index = 0; index < 400; index++) {
    samplePixel(
      image,
      1.3 + ((index % 20) + 0.5) * 0.7,
      2.7 + (Math.floor(index / 20) + 0.5) * 0.7,
      expected,
      index * 3,
    );
  }
  expect(
    Math.max(
      ...expected.map((value, index) => Math.abs(value - warped.data[index])),
    ),
  ).toBeLessThan(2);
});

test('shrinking one-pixel stripes gives gray instead of an alias', () => {
  const stripes = createGrayImage(
    Array(90).fill(Array.from({length: 90}, (_value, x) => (x % 2) * 255)),
  );
  const {data} = warpQuadrilateral(stripes, getImageCorners(stripes), {
    width: 10,
    height: 10,
  });
  expect(Math.max(...data) - Math.min(...data)).toBeLessThan(32);
});

test('shrinkRegion averages only existing pixels in a partial block', () => {
  expect(
    readRedRows(shrinkRegion(IMAGE, {x: 0, y: 0, width: 3, height: 2}, 2)),
  ).toEqual([[30, 45]]);
});
