import type {Identification} from '@mintgauge/core';
import sharp from 'sharp';
import {drawText, registerFonts} from '../../dev/samples/card/text';
import type {CardDetection} from '../../packages/vision/src/detection';
import {getRectangleCorners} from '../../packages/vision/src/geometry';
import {
  type CardLine,
  identifyCard,
  type SideReading,
} from '../../packages/vision/src/identity';
import {
  type RasterImage,
  renderSharpPipeline,
} from '../../packages/vision/src/image';

/** A line's text, its centre in fractions of the card, its box height and its OCR confidence. */
export type LineSpec = [
  text: string,
  centerX: number,
  centerY: number,
  heightMm?: number,
  confidence?: number,
];

const CARD_SIZE = {widthMm: 63, heightMm: 88};
const DEFAULT_HEIGHT_MM = 2.5;
const PIXELS_PER_MM = 12;
const MARGIN_MM = {x: 12, y: 46};

export function createLines(specs: LineSpec[]): CardLine[] {
  return specs.map(
    ([
      text,
      centerX,
      centerY,
      heightMm = DEFAULT_HEIGHT_MM,
      confidence = 0.98,
    ]) => ({
      text,
      confidence,
      centerX,
      centerY,
      heightMm,
      lengthMm: 0.45 * heightMm * text.length,
      isVertical: false,
    }),
  );
}

/** Returns what OCR would give for a card with these lines. */
export function createSideReading(
  specs: LineSpec[],
  overrides: Partial<SideReading> = {},
): SideReading {
  return {
    quarterTurns: 0,
    ...CARD_SIZE,
    lines: createLines(specs),
    labelLines: [],
    isPokemonBack: false,
    magicFrame: null,
    ...overrides,
  };
}

export function identifyFront(
  specs: LineSpec[],
  overrides: Partial<SideReading> = {},
): Identification {
  return identifyCard(createSideReading(specs, overrides), null).identification;
}

/** Renders a dark card with these lines. `artwork` is SVG in millimetres; a negative `centerY` lies above the card. */
export async function renderTextCard(
  specs: LineSpec[],
  artwork = '',
): Promise<{photo: RasterImage; detection: CardDetection}> {
  await registerFonts();
  const {widthMm, heightMm} = CARD_SIZE;
  const [width, height] = [
    widthMm + 2 * MARGIN_MM.x,
    heightMm + 2 * MARGIN_MM.y,
  ];
  const texts = createLines(specs).map(line =>
    drawText(
      line.text,
      [line.centerX * widthMm, line.centerY * heightMm + 0.25 * line.heightMm],
      {
        size: 0.7 * line.heightMm,
        fill: '#f4f4f4',
        anchor: 'middle',
      },
    ),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * PIXELS_PER_MM}" height="${height * PIXELS_PER_MM}"
    viewBox="${-MARGIN_MM.x} ${-MARGIN_MM.y} ${width} ${height}">
    <rect width="${widthMm}" height="${heightMm}" fill="#15151a"/>${artwork}${texts.join('')}</svg>`;
  const corners = getRectangleCorners({
    x: MARGIN_MM.x * PIXELS_PER_MM,
    y: MARGIN_MM.y * PIXELS_PER_MM,
    width: widthMm * PIXELS_PER_MM,
    height: heightMm * PIXELS_PER_MM,
  });
  return {
    photo: await renderSharpPipeline(
      sharp(Buffer.from(svg)).flatten({background: '#555555'}),
    ),
    detection: {
      outline: {corners, ...CARD_SIZE},
      confidence: 1,
    },
  };
}
