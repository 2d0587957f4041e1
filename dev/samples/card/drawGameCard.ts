import type {CardDesign, Palette} from './CardDesign';
import {drawPhoenixScene} from './drawPhoenixScene';
import {BRAND_NAME} from './sportProfiles';
import {
  createElement,
  createStroke,
  defineGradient,
  drawCircle,
  drawGroup,
  drawRectangle,
  drawRepeated,
  drawStar,
  fillPanel,
  fillPath,
  mixColors,
  strokePath,
  type Coordinate,
} from './svg';
import {drawParagraph, drawText} from './text';

const GAME_NAME = 'AETHERFALL';
const SET_SIZE = 180;
const GOLD = '#e2b95c';

function formatCollectorNumber({cardNumber}: CardDesign): string {
  return `${String(cardNumber).padStart(3, '0')}/${SET_SIZE}`;
}

function drawFlameSymbol(center: Coordinate, {dark, accent}: Palette): string {
  return (
    drawCircle(center, 1.75, dark) +
    fillPath(
      'M0-1.3C.2-.5 1-.3.9.5A.9.85 0 0 1-.9.4Q-.9-.1-.5-.5L-.3 0Q-.4-.8 0-1.3Z',
      accent,
      {transform: `translate(${center})`},
    )
  );
}

export function drawGameFront(design: CardDesign): string {
  const {dark, primary, accent, light} = design.palette;
  const artBounds = [2.4, 9.4, 53.2, 44.6] as const;
  const goldStroke = createStroke(GOLD, 0.4);
  return [
    defineGradient('frame', 'diagonal', [
      mixColors(primary, accent, 0.35),
      primary,
      mixColors(primary, dark, 0.3),
      primary,
    ]),
    defineGradient('parchment', 'vertical', [
      light,
      mixColors(light, accent, 0.28),
    ]),
    createElement('clipPath', {id: 'art'}, drawRectangle(artBounds, 'black')),
    fillPanel('url(#frame)'),
    drawGroup({'clip-path': 'url(#art)'}, drawPhoenixScene(design)),
    drawRectangle(artBounds, 'none', goldStroke),
    drawRectangle([1.7, 1.8, 54.6, 6.4], 'url(#parchment)', {
      rx: 2,
      ...goldStroke,
    }),
    drawText(design.subjectName, [3.8, 6.3], {
      size: 3.7,
      fill: dark,
      face: 'black',
    }),
    ...[45.4, 49.3, 53.2].map(x => drawFlameSymbol([x, 5], design.palette)),
    drawRectangle([2.4, 58, 53.2, 19.6], 'url(#parchment)', goldStroke),
    drawRectangle([1.7, 53.8, 54.6, 4.8], dark, {rx: 1.6, ...goldStroke}),
    drawText(design.teamName, [4, 57], {size: 2.3, fill: light}),
    drawStar([53, 56.2], 4, [1.7, 0.55], GOLD),
    drawText('Rekindle', [4.4, 62.4], {
      size: 2.3,
      fill: primary,
      face: 'black',
    }),
    drawParagraph(
      [
        'When this ally falls, return it at the next dawn',
        'with one more ember for each rival in play.',
      ],
      [4.4, 65.6],
      {size: 2.1, fill: dark, face: 'regular'},
    ),
    strokePath('M8 70.8H50', GOLD, 0.2),
    drawText('Every sunrise is her second chance.', [4.4, 74.4], {
      size: 2,
      fill: dark,
      face: 'italic',
    }),
    drawRectangle([45, 74.6, 11.3, 5.8], dark, {rx: 2, ...goldStroke}),
    drawFlameSymbol([47.8, 77.5], design.palette),
    drawText('90', [52.2, 78.7], {
      size: 3.3,
      fill: light,
      face: 'black',
      anchor: 'middle',
    }),
    drawText(
      `${formatCollectorNumber(design)}  •  © ${design.year} ${BRAND_NAME} Games`,
      [2.5, 81],
      {size: 1.7, fill: '#ffffff'},
    ),
  ].join('');
}

export function drawGameBack(design: CardDesign): string {
  const {dark, primary, accent, light} = design.palette;
  const cornerStars: Coordinate[] = [
    [5.4, 5.4],
    [52.6, 5.4],
    [5.4, 77.6],
    [52.6, 77.6],
  ];
  return [
    defineGradient('vortex', 'radial', [
      accent,
      mixColors(primary, dark, 0.65),
      mixColors(primary, dark, 0.15),
    ]),
    defineGradient('gem', 'radial', [light, accent, primary]),
    fillPanel('url(#vortex)'),
    drawRectangle([2.2, 2.2, 53.6, 78.6], 'none', {
      rx: 2,
      ...createStroke(GOLD, 0.35),
    }),
    ...cornerStars.map(center => drawStar(center, 4, [1.9, 0.55], GOLD)),
    drawGroup(
      {transform: 'translate(29 42.5)'},
      drawRepeated(18, index =>
        createElement('ellipse', {
          rx: 22.5,
          ry: 9,
          fill: 'none',
          ...createStroke(accent, 0.12),
          'stroke-opacity': 0.55,
          transform: `rotate(${10 * index})`,
        }),
      ),
      drawCircle([0, 0], 15, dark, createStroke(GOLD, 0.7)),
      drawRepeated(48, index =>
        strokePath('M0-13.6V-12.6', GOLD, 0.2, {
          transform: `rotate(${7.5 * index})`,
        }),
      ),
      drawGroup(
        {transform: 'rotate(45)'},
        drawStar([0, 0], 4, [13, 4], mixColors(GOLD, primary, 0.45)),
      ),
      drawStar([0, 0], 4, [20.5, 5], GOLD),
      drawRepeated(4, index =>
        fillPath('M0 0V-20.5L3.54-3.54Z', mixColors(GOLD, dark, 0.3), {
          transform: `rotate(${90 * index})`,
        }),
      ),
      drawCircle([0, 0], 4.4, 'url(#gem)', createStroke(dark, 0.6)),
    ),
    drawText(GAME_NAME, [29, 14.6], {
      size: 5.8,
      fill: light,
      face: 'black',
      anchor: 'middle',
      letterSpacing: 0.35,
    }),
    drawText('TRADING CARD GAME', [29, 71.4], {
      size: 2.3,
      fill: light,
      anchor: 'middle',
      letterSpacing: 0.6,
    }),
    drawText(
      `${formatCollectorNumber(design)} • © ${design.year} ${BRAND_NAME} Games`,
      [29, 78.2],
      {size: 1.7, fill: light, face: 'regular', anchor: 'middle'},
    ),
  ].join('');
}
