import {computeAxisPercentage} from '@mintgauge/core';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import {
  createCardDesign,
  createPhotoScene,
  renderCardPhoto,
} from '../../../../dev/samples';
import {decodePhoto, rectifyCardImage, renderSharpPipeline} from '../image';
import {measureCentering} from './measureCentering';

const PIXELS_PER_MM = 20;
const WHITE_CARD = '<rect width="63.5" height="88.9" fill="#f4f2ec"/>';
/** Borders of 3.6 and 2.4 mm across, and 2.7 and 3.3 mm down: 60/40 and 45/55. */
const PANEL_BOUNDS = 'x="3.6" y="2.7" width="57.5" height="82.9"';

/** Rasterizes `content`, given in millimetres from the card's top left corner, as a rectified card on a table. */
async function createCardImage(content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1390" height="1898" viewBox="-3 -3 69.5 94.9">
    <rect x="-3" y="-3" width="70" height="95" fill="#b5834f"/>${content}</svg>`;
  const image = await renderSharpPipeline(
    sharp(Buffer.from(svg)).removeAlpha().blur(0.7),
  );
  return {
    ...image,
    marginPixels: 3 * PIXELS_PER_MM,
    pixelsPerMm: PIXELS_PER_MM,
    sourcePixelsPerMm: PIXELS_PER_MM,
  };
}

async function measureLargestError(cardImage, expectedLeft, expectedTop) {
  const {leftRight, topBottom} = await measureCentering({cardImage});
  return Math.max(
    Math.abs((computeAxisPercentage(leftRight) ?? Infinity) - expectedLeft),
    Math.abs((computeAxisPercentage(topBottom) ?? Infinity) - expectedTop),
  );
}

test.each([
  [1, 'baseball', 'front', '#f7f6f2', 50, 57],
  [2, 'basketball', 'front', 'silver-foil', 85, 30],
  [3, 'fantasy', 'front', '#131217', 38, 15],
  [4, 'fantasy', 'back', '#16275c', 72, 48],
  [6, 'soccer', 'back', '#17181c', 84, 16],
  [5, 'hockey', 'back', '#d9c7a0', 22, 80],
])(
  'measures photo %i of a %s %s with a %s border at %i and %i',
  async (seed, theme, side, color, left, top) => {
    const design = createCardDesign(seed, {
      theme,
      [`${side}BorderColor`]: color,
      centering: {frontLeft: left, frontTop: top, backLeft: left, backTop: top},
    });
    const {jpeg, corners} = await renderCardPhoto(
      design,
      side,
      createPhotoScene(seed, {tiltDegrees: 15}),
    );
    const outline = {
      corners,
      widthMm: design.widthMm,
      heightMm: design.heightMm,
    };
    const cardImage = rectifyCardImage(await decodePhoto(jpeg), outline, {
      pixelsPerMm: 16,
      marginMm: 3,
    });
    expect(await measureLargestError(cardImage, left, top)).toBeLessThan(1);
  },
);

test.each([
  [
    'a thin keyline',
    `<rect ${PANEL_BOUNDS} fill="none" stroke="#333" stroke-width="0.2"/>`,
  ],
  ['a faint border', `<rect ${PANEL_BOUNDS} fill="#e0e0da"/>`],
  [
    'a soft border',
    `<filter id="soft"><feGaussianBlur stdDeviation="0.4"/></filter><rect ${PANEL_BOUNDS} fill="#23408e" filter="url(#soft)"/>`,
  ],
  [
    'a badge that breaks the frame',
    `<rect ${PANEL_BOUNDS} fill="#23408e"/><circle cx="7" cy="12" r="5.5" fill="#c33"/>`,
  ],
])('measures %s', async (_name, print) => {
  expect(
    await measureLargestError(
      await createCardImage(WHITE_CARD + print),
      60,
      45,
    ),
  ).toBeLessThan(1);
});

test('measures from the cut edge when the outline follows a hard shadow', async () => {
  const cardImage = await createCardImage(
    `<rect width="63.5" height="88.9" fill-opacity="0.6"/>
    <g transform="scale(0.994 0.996)">${WHITE_CARD}<rect ${PANEL_BOUNDS} fill="#23408e"/></g>`,
  );
  expect(await measureLargestError(cardImage, 60, 45)).toBeLessThan(1);
});

test("does not take a holder's rail inside the outline for a narrow border", async () => {
  const cardImage = await createCardImage(
    `<rect width="63.5" height="88.9" fill="#222" stroke="#ddd" stroke-width="0.2"/>
    <g transform="translate(0.3 0.3) scale(0.98 0.985)">
      <rect width="63.5" height="88.9" fill="#f2cf3a"/><rect ${PANEL_BOUNDS} fill="#23408e"/>
    </g>`,
  );
  expect(await measureLargestError(cardImage, 60, 45)).toBeLessThan(1);
});

test('includes a narrow border that the outline left out', async () => {
  const cardImage = await createCardImage(
    '<rect x="-1.8" width="65.3" height="88.9" fill="#f4f2ec"/><rect y="2.7" width="59.3" height="82.9" fill="#23408e"/>',
  );
  expect(await measureLargestError(cardImage, 30, 45)).toBeLessThan(1);
});

test('returns null for both axes of a borderless picture', async () => {
  const cardImage = await createCardImage(
    `<linearGradient id="sky" y2="1"><stop stop-color="#137"/><stop offset="1" stop-color="#4cb"/></linearGradient>
    <rect width="63.5" height="88.9" fill="url(#sky)"/><path d="M0 70L30 30L63.5 80V88.9H0Z" fill="#243"/>`,
  );
  expect(await measureCentering({cardImage})).toEqual({
    leftRight: null,
    topBottom: null,
  });
});

test('returns null for the axis whose picture runs off the card', async () => {
  const cardImage = await createCardImage(
    `${WHITE_CARD}<rect x="3.6" width="57.5" height="88.9" fill="#23408e"/>`,
  );
  const {leftRight, topBottom} = await measureCentering({cardImage});
  expect(computeAxisPercentage(leftRight)).toBeCloseTo(60, 0);
  expect(topBottom).toBeNull();
});
