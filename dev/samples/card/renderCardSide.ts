import type {CardSide} from '@mintgauge/core';
import sharp from 'sharp';
import {CORNER_NAMES, type CardDesign} from './CardDesign';
import {drawDefects, getCornerRadiusMm} from './drawDefects';
import {drawGameBack, drawGameFront} from './drawGameCard';
import {drawSportsBack} from './drawSportsBack';
import {drawSportsFront} from './drawSportsFront';
import {
  createElement,
  defineGradient,
  drawGroup,
  drawRectangle,
  fillPath,
  PANEL_HEIGHT,
  PANEL_WIDTH,
} from './svg';
import {registerFonts} from './text';

/** Room for the shadow that a photo adds. */
const PADDING_MM = 1.2;
/** The panel extends this far under the border, so that the border alone defines the anti-aliased frame line. */
const BLEED_MM = 0.2;
const FOIL_COLORS: Record<string, readonly string[] | undefined> = {
  'silver-foil': [
    '#aeb6c2',
    '#e9edf2',
    '#a9b4c8',
    '#dcd3e6',
    '#c2dad9',
    '#eef0f3',
    '#a2aab6',
  ],
  'gold-foil': ['#c59a3c', '#f3dc8c', '#bf9035', '#efd27a', '#b98a33'],
};

/** One side of a card on a transparent background: RGBA pixels with straight alpha. */
export interface RenderedCardSide {
  data: Uint8Array;
  width: number;
  height: number;
  pixelsPerMm: number;
  /** Offset of the card's top left corner from the image's, on both axes. */
  paddingPixels: number;
}

function formatOutlinePath(design: CardDesign, side: CardSide): string {
  const {widthMm, heightMm} = design;
  const corners =
    side === 'front' ? CORNER_NAMES : (['TR', 'TL', 'BL', 'BR'] as const);
  const [topLeft, topRight, bottomRight, bottomLeft] = corners.map(corner =>
    getCornerRadiusMm(design, corner),
  );
  const formatArc = (radius: number, x: number, y: number): string =>
    `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  return [
    `M${topLeft} 0H${widthMm - topRight}`,
    formatArc(topRight, widthMm, topRight),
    `V${heightMm - bottomRight}`,
    formatArc(bottomRight, widthMm - bottomRight, heightMm),
    `H${bottomLeft}`,
    formatArc(bottomLeft, 0, heightMm - bottomLeft),
    `V${topLeft}`,
    formatArc(topLeft, topLeft, 0),
    'Z',
  ].join('');
}

function drawPanel(design: CardDesign, side: CardSide): string {
  if (design.theme === 'fantasy') {
    return side === 'front' ? drawGameFront(design) : drawGameBack(design);
  }
  return side === 'front'
    ? drawSportsFront(design.theme, design)
    : drawSportsBack(design.theme, design);
}

/** Draws one side in millimetres, with the card's top left corner at the origin. */
function drawCardSide(design: CardDesign, side: CardSide): string {
  const borderSumMm = 2 * design.borderWidthMm;
  const left = (borderSumMm * design.centering[`${side}Left`]) / 100;
  const top = (borderSumMm * design.centering[`${side}Top`]) / 100;
  const width = design.widthMm - borderSumMm;
  const height = design.heightMm - borderSumMm;
  const outlinePath = formatOutlinePath(design, side);
  const borderColor = design[`${side}BorderColor`];
  const foilColors = FOIL_COLORS[borderColor];
  return [
    foilColors ? defineGradient('foil', 'diagonal', foilColors) : '',
    createElement('clipPath', {id: 'card'}, fillPath(outlinePath, 'black')),
    createElement(
      'clipPath',
      {id: 'panel'},
      drawRectangle(
        [
          left - BLEED_MM,
          top - BLEED_MM,
          width + 2 * BLEED_MM,
          height + 2 * BLEED_MM,
        ],
        'black',
      ),
    ),
    drawGroup(
      {'clip-path': 'url(#panel)'},
      drawGroup(
        {
          transform: `translate(${left} ${top}) scale(${width / PANEL_WIDTH} ${height / PANEL_HEIGHT})`,
        },
        drawPanel(design, side),
      ),
    ),
    fillPath(
      `${outlinePath}M${left} ${top}v${height}h${width}v${-height}Z`,
      foilColors ? 'url(#foil)' : borderColor,
    ),
    design.defects.length > 0
      ? drawGroup(
          {'clip-path': 'url(#card)'},
          drawGroup(
            side === 'back'
              ? {transform: `matrix(-1 0 0 1 ${design.widthMm} 0)`}
              : {},
            drawDefects(design, side),
          ),
        )
      : '',
  ].join('');
}

/** Rasterizes one side of a card. Its borders have exactly the shares in `design.centering`. */
export async function renderCardSide(
  design: CardDesign,
  side: CardSide,
  pixelsPerMm: number,
): Promise<RenderedCardSide> {
  await registerFonts();
  const paddingPixels = Math.ceil(PADDING_MM * pixelsPerMm);
  const width = Math.ceil(design.widthMm * pixelsPerMm) + 2 * paddingPixels;
  const height = Math.ceil(design.heightMm * pixelsPerMm) + 2 * paddingPixels;
  const svg = createElement(
    'svg',
    {xmlns: 'http://www.w3.org/2000/svg', width, height},
    drawGroup(
      {
        transform: `translate(${paddingPixels} ${paddingPixels}) scale(${pixelsPerMm})`,
      },
      drawCardSide(design, side),
    ),
  );
  const data = await sharp(Buffer.from(svg)).raw().toBuffer();
  return {data, width, height, pixelsPerMm, paddingPixels};
}
