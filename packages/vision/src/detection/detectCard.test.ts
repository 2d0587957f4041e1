import {MIN_CARD_CONFIDENCE} from '@mintgauge/core';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {
  createCardDesign,
  createPhotoScene,
  renderCardPhoto,
  renderEmptyTablePhoto,
  TABLE_SURFACE_NAMES,
} from '../../../../dev/samples';
import {computeBoundingBox, mapCorners} from '../geometry';
import {decodePhoto} from '../image';
import {detectCard} from '.';
import {measureCornerDistanceMm} from './cardPlane';

const PHOTO_SIZE = {widthPixels: 900, heightPixels: 1200};
const FRONTAL_VIEW = {tiltDegrees: 0, rotationDegrees: 0};

function renderFront(seed, overrides) {
  return renderCardPhoto(
    createCardDesign(seed),
    'front',
    createPhotoScene(seed, {...PHOTO_SIZE, ...overrides}),
  );
}

function drawOverlay(jpeg, markup) {
  const input = Buffer.from(
    `<svg width="${PHOTO_SIZE.widthPixels}" height="${PHOTO_SIZE.heightPixels}">${markup}</svg>`,
  );
  return sharp(jpeg).composite([{input}]).toBuffer();
}

async function detectInFile(bytes) {
  return detectCard(await decodePhoto(bytes));
}

test.each([
  ['on wood grain', {surface: 'oak'}],
  ['on a white table', {surface: 'laminate'}],
  ['tilted by 35 degrees', {tiltDegrees: 35, cardHeightFraction: 0.55}],
  ['rotated by 40 degrees', {rotationDegrees: 40, cardHeightFraction: 0.5}],
  [
    'far from the camera',
    {cardHeightFraction: 0.3, offsetFractions: [0.15, -0.2]},
  ],
])('finds each corner of a card %s within 0.2 mm', async (_name, overrides) => {
  const {jpeg, corners} = await renderFront(1, overrides);
  const {outline, confidence} = await detectInFile(jpeg);
  expect(confidence).toBeGreaterThan(MIN_CARD_CONFIDENCE);
  expect(measureCornerDistanceMm(corners, outline.corners)).toBeLessThan(0.2);
});

test('gives a card that lies sideways a landscape size', async () => {
  const {jpeg} = await renderFront(2, {
    rotationDegrees: 90,
    cardHeightFraction: 0.55,
  });
  expect((await detectInFile(jpeg)).outline).toMatchObject({
    widthMm: 88.9,
    heightMm: 63.5,
  });
});

test.each([0, 5])(
  'finds a card cropped with a margin of %i pixels',
  async margin => {
    const {jpeg, corners} = await renderFront(3, {
      ...FRONTAL_VIEW,
      surface: 'slate',
    });
    const {x, y, width, height} = computeBoundingBox(corners);
    const crop = {
      left: Math.round(x) - margin,
      top: Math.round(y) - margin,
      width: Math.round(width) + 2 * margin,
      height: Math.round(height) + 2 * margin,
    };
    const {outline} = await detectInFile(
      await sharp(jpeg).extract(crop).toBuffer(),
    );
    const expected = mapCorners(corners, corner => ({
      x: corner.x - crop.left,
      y: corner.y - crop.top,
    }));
    expect(measureCornerDistanceMm(expected, outline.corners)).toBeLessThan(
      0.3,
    );
  },
);

test('outlines the card and not the toploader around it', async () => {
  const {jpeg, corners} = await renderFront(4, {
    ...FRONTAL_VIEW,
    surface: 'walnut',
  });
  const {x, y, width, height} = computeBoundingBox(corners);
  const toploader = `<rect x="${x - 55}" y="${y - 80}" width="${width + 110}" height="${height + 125}" rx="25" fill="white" fill-opacity="0.15" stroke="white" stroke-width="5"/>`;
  const {outline} = await detectInFile(await drawOverlay(jpeg, toploader));
  expect(measureCornerDistanceMm(corners, outline.corners)).toBeLessThan(0.2);
});

test.each([
  ['a row of three', 1],
  ['a binder page of nine', 3],
])('takes the central card of %s', async (_name, rowCount) => {
  const cell = {
    ...FRONTAL_VIEW,
    widthPixels: 400,
    heightPixels: 540,
    cardHeightFraction: 0.9,
    surface: 'slate',
    offsetFractions: [0, 0],
  };
  const cells = await Promise.all(
    Array.from({length: 3 * rowCount}, (_value, index) =>
      renderFront(10 + index, cell),
    ),
  );
  const {outline} = await detectInFile(
    await sharp(
      cells.map(({jpeg}) => jpeg),
      {join: {across: 3}},
    )
      .jpeg()
      .toBuffer(),
  );
  const expected = mapCorners(
    cells[(cells.length - 1) / 2].corners,
    ({x, y}) => ({
      x: x + cell.widthPixels,
      y: y + (cell.heightPixels * (rowCount - 1)) / 2,
    }),
  );
  expect(measureCornerDistanceMm(expected, outline.corners)).toBeLessThan(0.3);
});

test.each(TABLE_SURFACE_NAMES)(
  'returns null for a bare %s table',
  async surface => {
    expect(
      await detectInFile(
        await renderEmptyTablePhoto(
          createPhotoScene(5, {...PHOTO_SIZE, surface}),
        ),
      ),
    ).toBeNull();
  },
);

test('does not take a printed sheet with the aspect ratio of a card for one', async () => {
  const table = await renderEmptyTablePhoto(
    createPhotoScene(6, {...PHOTO_SIZE, surface: 'walnut'}),
  );
  const textLines = Array.from(
    {length: 30},
    (_value, index) =>
      `<path d="M200 ${260 + index * 22}h500" stroke="#333" stroke-width="6" stroke-dasharray="${20 + ((index * 7) % 23)} 8"/>`,
  );
  const detection = await detectInFile(
    await drawOverlay(
      table,
      `<rect x="150" y="180" width="600" height="840" fill="#eee"/>${textLines.join('')}`,
    ),
  );
  expect(detection?.confidence ?? 0).toBeLessThan(MIN_CARD_CONFIDENCE);
});
