import {createRandom} from '../random';
import type {CardDesign, Sport} from './CardDesign';
import {drawTeamCrest} from './drawSportsFront';
import {BRAND_NAME, SPORT_PROFILES} from './sportProfiles';
import {
  drawRectangle,
  drawRepeated,
  drawStar,
  fillPanel,
  fillPath,
  mixColors,
} from './svg';
import {drawParagraph, drawText} from './text';

const SEASON_COUNT = 5;
const ROW_HEIGHT = 3.6;

function drawStatisticsTable(
  sport: Sport,
  design: CardDesign,
  top: number,
): string {
  const {dark, primary, accent, light} = design.palette;
  const random = createRandom(design.seed);
  const {statistics} = SPORT_PROFILES[sport];
  const seasons = Array.from({length: SEASON_COUNT}, () =>
    Object.values(statistics).map(maximum =>
      Math.round(maximum * random.nextFloat(0.75, 1)),
    ),
  );
  const totals = seasons[0].map((_, column) =>
    seasons.reduce((sum, season) => sum + season[column], 0),
  );
  const rows = [
    {
      cells: ['YEAR', ...Object.keys(statistics)],
      background: dark,
      fill: light,
    },
    ...seasons.map((season, index) => ({
      cells: [design.year - SEASON_COUNT + index, ...season],
      background: mixColors(light, primary, index % 2 === 0 ? 0.05 : 0.15),
      fill: dark,
    })),
    {cells: ['TOTAL', ...totals], background: accent, fill: dark},
  ];
  return drawRepeated(rows.length, rowIndex => {
    const {cells, background, fill} = rows[rowIndex];
    const y = top + rowIndex * ROW_HEIGHT;
    return (
      drawRectangle([4, y, 50, ROW_HEIGHT], background) +
      drawRepeated(cells.length, column =>
        drawText(
          String(cells[column]),
          [column === 0 ? 5.2 : 12.8 + 8 * column, y + 2.5],
          {size: 1.9, fill, anchor: column === 0 ? 'start' : 'end'},
        ),
      )
    );
  });
}

export function drawSportsBack(sport: Sport, design: CardDesign): string {
  const {dark, primary, accent, light} = design.palette;
  const {position, biography} = SPORT_PROFILES[sport];
  return [
    fillPanel(primary),
    drawRepeated(9, index =>
      fillPath(`M${14 * index - 56} 84l56-85h6l-56 85Z`, dark, {
        'fill-opacity': 0.14,
      }),
    ),
    drawRectangle([2, 2, 14, 5], accent, {rx: 1}),
    drawText(`No. ${design.cardNumber}`, [9, 5.55], {
      size: 2.9,
      fill: dark,
      face: 'black',
      anchor: 'middle',
    }),
    drawText(design.subjectName.toUpperCase(), [2, 13], {
      size: Math.min(4.2, 60 / design.subjectName.length),
      fill: '#ffffff',
      face: 'blackItalic',
    }),
    drawText(`${design.teamName} • ${position}`.toUpperCase(), [2.1, 16.4], {
      size: 1.8,
      fill: light,
      letterSpacing: 0.12,
    }),
    drawTeamCrest([51.2, 8.6], design),
    drawRectangle([2, 19.5, 54, 51], light, {rx: 1.4}),
    drawText(`CAREER ${sport.toUpperCase()} RECORD`, [29, 24], {
      size: 2,
      fill: dark,
      face: 'black',
      anchor: 'middle',
      letterSpacing: 0.3,
    }),
    drawStatisticsTable(sport, design, 26),
    ...[25, 29, 33].map(x => drawStar([x, 55.4], 5, [1.3, 0.55], primary)),
    drawParagraph(biography, [29, 60.8], {
      size: 2,
      fill: dark,
      face: 'regular',
      anchor: 'middle',
    }),
    drawText(`${BRAND_NAME} ${sport}`.toUpperCase(), [29, 76.2], {
      size: 3,
      fill: '#ffffff',
      face: 'blackItalic',
      anchor: 'middle',
    }),
    drawText(
      `© ${design.year} ${BRAND_NAME} Card Company. All rights reserved.`,
      [29, 79.8],
      {size: 1.7, fill: '#ffffff', face: 'regular', anchor: 'middle'},
    ),
  ].join('');
}
