import {createRandom, type Random} from '../random';
import type {CardDesign, Palette} from './CardDesign';
import {
  createStroke,
  defineGradient,
  drawCircle,
  drawGroup,
  drawRectangle,
  drawRepeated,
  drawStar,
  fillPath,
  formatPolyline,
  mixColors,
  strokePath,
  type Coordinate,
} from './svg';

function drawFeather(
  root: Coordinate,
  angleDegrees: number,
  length: number,
  fill: string,
  ink: string,
): string {
  return fillPath('M0 0C2-1.3 6-.5 10-1.6C8 1.2 3 1.7 0 0Z', fill, {
    ...createStroke(ink, 0.07),
    transform: `translate(${root}) rotate(${angleDegrees}) scale(${length / 10})`,
  });
}

/** Draws the right wing and the right half of the tail, around the bird's chest. */
function drawPlumage({primary, accent, light}: Palette): string {
  const layers = [
    {scale: 1, fill: 'url(#feather)'},
    {scale: 0.62, fill: accent},
    {scale: 0.34, fill: mixColors(accent, light, 0.7)},
  ];
  const wing = layers.map(({scale, fill}) =>
    drawRepeated(15, index => {
      const fraction = index / 14;
      const root: Coordinate = [
        1 + 10.5 * Math.sin(1.5 * fraction),
        -1 - 9.5 * fraction ** 1.7,
      ];
      return drawFeather(
        root,
        78 - 118 * fraction,
        scale * (7 + 7.5 * fraction),
        fill,
        primary,
      );
    }),
  );
  return [
    strokePath('M0 5C1 14 9 18 13 14C15 11 11 9 10.4 12', accent, 0.35),
    drawFeather([0.2, 5], 58, 11, 'url(#feather)', primary),
    drawFeather([0, 5], 76, 14, 'url(#feather)', primary),
    drawFeather([0, 5], 94, 16, 'url(#feather)', primary),
    ...wing,
  ].join('');
}

function drawPhoenix(palette: Palette): string {
  const {dark, primary, light} = palette;
  const plumage = drawPlumage(palette);
  return [
    plumage,
    drawGroup({transform: 'scale(-1 1)'}, plumage),
    drawRepeated(4, index =>
      drawFeather(
        [0.4, -8.6],
        -175 + 24 * index,
        5.6 - 0.4 * index,
        'url(#feather)',
        primary,
      ),
    ),
    fillPath(
      'M2-8.9Q4.4-8.8 4.6-6.9Q3.4-7.6 1.9-7.3Z',
      light,
      createStroke(primary, 0.12),
    ),
    fillPath(
      'M0 8C-3.4 3-3.4-.6-1.7-3.6C-.8-5.2-1.9-7-1-8.7C0-10.2 2.4-9.9 2.6-8.2C2.4-7 1.2-6.8 1.5-5C3.8-1.6 3.4 3 0 8Z',
      'url(#body)',
      createStroke(primary, 0.14),
    ),
    strokePath(
      'M-1.4-1q.7 1 1.4 0q.7 1 1.4 0M-.7.8q.7 1 1.4 0M-1.4 2.4q.7 1 1.4 0q.7 1 1.4 0',
      primary,
      0.12,
    ),
    drawCircle([1.3, -8.4], 0.3, dark),
  ].join('');
}

function drawRidge(random: Random, baseline: number, fill: string): string {
  const peaks = Array.from({length: 21}, (_, index): Coordinate => [
    3 * index - 1,
    baseline - random.nextFloat(0, 3) - 0.075 * (index - 10) ** 2,
  ]);
  return fillPath(`${formatPolyline(peaks)}V56H-1Z`, fill);
}

/** Draws a phoenix over a mountain valley, filling the panel's width from y = 8 to 56. */
export function drawPhoenixScene({palette, seed}: CardDesign): string {
  const {dark, primary, accent, light} = palette;
  const random = createRandom(seed);
  return [
    defineGradient('dusk', 'vertical', [
      dark,
      mixColors(dark, primary, 0.5),
      primary,
      accent,
    ]),
    defineGradient('glow', 'radial', [
      `${light}e0`,
      `${accent}60`,
      `${accent}00`,
    ]),
    defineGradient('feather', 'horizontal', [
      light,
      accent,
      mixColors(accent, '#f0263c', 0.75),
    ]),
    defineGradient('body', 'vertical', [
      mixColors(accent, light, 0.4),
      light,
      accent,
    ]),
    drawRectangle([0, 8, 58, 48], 'url(#dusk)'),
    drawRepeated(26, () => {
      const radius = random.nextFloat(0.3, 0.75);
      return drawStar(
        [random.nextFloat(2, 56), random.nextFloat(10, 38)],
        4,
        [radius, radius / 4],
        mixColors(accent, light, 0.5),
      );
    }),
    drawCircle([29, 28], 22, 'url(#glow)'),
    drawCircle([29, 27], 14.5, 'none', {
      ...createStroke(accent, 0.25),
      'stroke-opacity': 0.7,
    }),
    drawRepeated(3, index =>
      drawRidge(
        random,
        48 + 3.2 * index,
        mixColors(primary, dark, 0.3 + 0.33 * index),
      ),
    ),
    drawGroup(
      {transform: 'translate(29 31.4) scale(1.02)'},
      drawPhoenix(palette),
    ),
  ].join('');
}
