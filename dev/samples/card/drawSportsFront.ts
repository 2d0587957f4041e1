import {createRandom} from '../random';
import type {CardDesign, Sport} from './CardDesign';
import {drawAthlete} from './drawAthlete';
import {BRAND_NAME, SPORT_PROFILES} from './sportProfiles';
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
  PANEL_HEIGHT,
  PANEL_WIDTH,
  strokePath,
  type Coordinate,
} from './svg';
import {drawText} from './text';

function drawStadium(sport: Sport, design: CardDesign): string {
  const {dark, primary, accent, light} = design.palette;
  const {groundColor} = SPORT_PROFILES[sport];
  const random = createRandom(design.seed);
  const skyColors =
    design.layout === 'modern'
      ? [dark, primary, mixColors(primary, light, 0.6)]
      : ['#3f8fae', '#a6d3d0', light];
  return [
    defineGradient('sky', 'vertical', skyColors),
    defineGradient('sun', 'vertical', [
      mixColors(accent, light, 0.65),
      accent,
      mixColors(accent, '#e0343c', 0.5),
    ]),
    defineGradient('ground', 'vertical', [
      groundColor,
      mixColors(groundColor, dark, 0.5),
    ]),
    fillPanel('url(#sky)'),
    drawRepeated(18, index =>
      fillPath('M0 0L-6-70H6Z', light, {
        'fill-opacity': 0.1,
        transform: `translate(29 35) rotate(${20 * index + 5})`,
      }),
    ),
    drawCircle([29, 35], 24, light, {'fill-opacity': 0.13}),
    drawCircle([29, 35], 21, 'url(#sun)'),
    fillPath('M-1 42Q29 55 59 42V62H-1Z', dark),
    strokePath('M-1 42Q29 55 59 42', mixColors(primary, light, 0.4), 0.6),
    drawRepeated(6 * 40, index => {
      const row = Math.floor(index / 40);
      const x = 1.5 * (index % 40) - 0.75 * (row % 2);
      const y = 50.3 + 1.5 * row - (6.5 - 0.7 * row) * ((x - 29) / 30) ** 2;
      return drawCircle(
        [x, y],
        0.45,
        mixColors(
          dark,
          random.pickItem([primary, primary, accent, light]),
          random.nextFloat(0.2, 0.55),
        ),
      );
    }),
    fillPath('M-1 56.5Q29 61 59 56.5V84H-1Z', 'url(#ground)'),
    strokePath('M-1 56.5Q29 61 59 56.5', accent, 0.7),
    createElement('ellipse', {
      cx: 29,
      cy: 69.5,
      rx: 26,
      ry: 6.5,
      fill: sport === 'baseball' ? '#c9834c' : 'none',
      ...createStroke(sport === 'hockey' ? primary : light, 0.4),
    }),
    createElement('ellipse', {
      cx: 29,
      cy: 68,
      rx: 17,
      ry: 1.6,
      fill: dark,
      'fill-opacity': 0.25,
    }),
  ].join('');
}

/** Draws a shield with the initial of the team's last word. */
export function drawTeamCrest(center: Coordinate, design: CardDesign): string {
  const {dark, accent, light} = design.palette;
  const initial = design.teamName[design.teamName.lastIndexOf(' ') + 1];
  const shield =
    'M0-5.4Q2.4-4.2 4.6-4.3V.6Q4.4 4 0 5.9Q-4.4 4-4.6.6V-4.3Q-2.4-4.2 0-5.4Z';
  return drawGroup(
    {transform: `translate(${center})`},
    fillPath(shield, dark, createStroke(light, 0.5)),
    strokePath(shield, accent, 0.3, {transform: 'scale(.82)'}),
    drawStar([0, -2.7], 5, [0.95, 0.4], accent),
    drawText(initial, [0, 2.5], {
      size: 4.8,
      fill: light,
      face: 'black',
      anchor: 'middle',
    }),
  );
}

function drawModernOverlay(sport: Sport, design: CardDesign): string {
  const {dark, primary, accent, light} = design.palette;
  const caption = `${design.teamName} • ${SPORT_PROFILES[sport].position}`;
  return [
    fillPath('M-1 71.2L59 67.2V84H-1Z', accent),
    fillPath('M-1 71.8L59 68.8V84H-1Z', primary),
    fillPath('M-1 72.2L59 70.2V84H-1Z', dark),
    drawText(design.subjectName.toUpperCase(), [2.6, 77.3], {
      size: Math.min(4.4, 60 / design.subjectName.length),
      fill: '#ffffff',
      face: 'blackItalic',
    }),
    drawText(caption.toUpperCase(), [2.7, 80.5], {
      size: 1.75,
      fill: accent,
      letterSpacing: 0.14,
    }),
    drawTeamCrest([51.2, 74.6], design),
    drawText(BRAND_NAME.toUpperCase(), [2.6, 5], {
      size: 2.8,
      fill: light,
      face: 'blackItalic',
    }),
    drawText(sport.toUpperCase(), [2.7, 7.5], {
      size: 1.6,
      fill: accent,
      letterSpacing: 0.4,
    }),
  ].join('');
}

function drawClassicOverlay(sport: Sport, design: CardDesign): string {
  const {dark, primary, accent, light} = design.palette;
  return [
    drawRectangle([-1, 70, 60, 14], primary, createStroke(dark, 0.45)),
    fillPath(
      'M7 67.8H51L49.4 70L51 72.2H7L8.6 70Z',
      accent,
      createStroke(dark, 0.35),
    ),
    drawText(design.teamName.toUpperCase(), [29, 70.85], {
      size: 2.3,
      fill: dark,
      face: 'black',
      anchor: 'middle',
      letterSpacing: 0.3,
    }),
    drawText(design.subjectName.toUpperCase(), [29, 77.8], {
      size: Math.min(4.8, 70 / design.subjectName.length),
      fill: light,
      face: 'black',
      anchor: 'middle',
    }),
    drawText(SPORT_PROFILES[sport].position.toUpperCase(), [29, 80.9], {
      size: 1.8,
      fill: light,
      anchor: 'middle',
      letterSpacing: 0.5,
    }),
    ...[17, 41].map(x => drawStar([x, 80.25], 5, [0.95, 0.4], accent)),
    fillPath(
      'M-1 2.4H21.5L19.2 5.7L21.5 9H-1Z',
      light,
      createStroke(dark, 0.35),
    ),
    drawText(BRAND_NAME.toUpperCase(), [2.4, 5.7], {
      size: 2.7,
      fill: primary,
      face: 'blackItalic',
    }),
    drawText(sport.toUpperCase(), [2.5, 7.9], {
      size: 1.6,
      fill: dark,
      letterSpacing: 0.4,
    }),
    drawRectangle(
      [0, 0, PANEL_WIDTH, PANEL_HEIGHT],
      'none',
      createStroke(dark, 1),
    ),
  ].join('');
}

export function drawSportsFront(sport: Sport, design: CardDesign): string {
  const drawOverlay =
    design.layout === 'modern' ? drawModernOverlay : drawClassicOverlay;
  return (
    drawStadium(sport, design) +
    drawAthlete(sport, design) +
    drawOverlay(sport, design)
  );
}
