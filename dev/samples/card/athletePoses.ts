import type {Palette, Sport} from './CardDesign';
import {
  createStroke,
  drawCircle,
  drawGroup,
  drawRectangle,
  drawRepeated,
  drawStar,
  fillPath,
  strokePath,
  type Coordinate,
} from './svg';

/** Shoulder, elbow and wrist. */
export type ArmJoints = readonly [Coordinate, Coordinate, Coordinate];
/** Hip, knee, ankle and toe. */
export type LegJoints = readonly [
  Coordinate,
  Coordinate,
  Coordinate,
  Coordinate,
];

/** A figure in panel units. Limbs are listed far side first. */
export interface AthletePose {
  head: Coordinate;
  /** SVG transform of the head, which is drawn facing right. */
  headTransform: string;
  headwear: 'batting_helmet' | 'hockey_helmet' | 'headband' | 'ponytail';
  arms: readonly [ArmJoints, ArmJoints];
  legs: readonly [LegJoints, LegJoints];
  /** Covered fractions of a limb's length; the elbow or knee is at 0.5. */
  sleeveEnd: number;
  trouserEnd: number;
  sockStart: number;
  /** Scale of the upper body's thickness. */
  bulk: number;
  drawEquipment(palette: Palette): string;
}

function drawBat({dark}: Palette): string {
  return drawGroup(
    {transform: 'translate(39.2 30.5) rotate(19)'},
    fillPath(
      'M-.5 0L-.55-9Q-1.4-15-1.4-24Q0-25.6 1.4-24Q1.4-15 .55-9L.5 0L1 .8H-1Z',
      '#e9b872',
      createStroke(dark, 0.3),
    ),
    fillPath('M-.5 0L-.55-9L-.85-11.5H.85L.55-9L.5 0Z', dark),
    strokePath('M-.5-15L-.6-23', '#fff0cf', 0.4),
  );
}

function drawBasketball({dark}: Palette): string {
  return drawGroup(
    {transform: 'translate(43.2 9) rotate(25)'},
    drawCircle([0, 0], 4.2, '#dd6218', createStroke(dark, 0.3)),
    drawCircle([-0.6, -0.2], 3.4, '#f7862c'),
    strokePath(
      'M-4.2 0H4.2M0-4.2V4.2M-2.9-3Q-.6 0-2.9 3M2.9-3Q.6 0 2.9 3',
      dark,
      0.25,
    ),
  );
}

function drawHockeyStick({dark, light}: Palette): string {
  const shaft = 'M24.6 35.6L47 62.4Q48.4 64 50 64';
  return [
    strokePath(shaft, dark, 1.5),
    strokePath(shaft, '#e0ac68', 0.9),
    strokePath('M48.8 63.6L54.5 63.2', dark, 2.1),
    strokePath('M50.5 62.9v1.2M51.8 62.8v1.2M53.1 62.7v1.2', light, 0.35),
    drawRectangle([50, 65.4, 3.6, 1.4], dark, {rx: 0.6}),
  ].join('');
}

function drawSoccerBall({dark}: Palette): string {
  return drawGroup(
    {transform: 'translate(47 60.5) rotate(14)'},
    drawCircle([0, 0], 4.2, '#ffffff', createStroke(dark, 0.3)),
    drawStar([0, 0], 5, [1.6, 1.3], dark),
    drawRepeated(5, index =>
      fillPath('M0-1.5V-2.9L-1.3-3.9Q0-4.4 1.3-3.9L0-2.9', dark, {
        ...createStroke(dark, 0.2),
        transform: `rotate(${72 * index})`,
      }),
    ),
  );
}

// prettier-ignore
export const ATHLETE_POSES: Record<Sport, AthletePose> = {
  baseball: {
    head: [26.6, 21], headTransform: 'scale(-1 1) rotate(4)', headwear: 'batting_helmet',
    arms: [[[33, 28.2], [43.5, 33], [40.8, 26]], [[24.6, 29.6], [32.4, 35.6], [39.2, 29.2]]],
    legs: [[[33, 45.5], [37.5, 56], [44, 66.5], [40.6, 68.6]], [[28.2, 45.5], [20.4, 55], [15, 66.6], [10.8, 68.2]]],
    sleeveEnd: 0.33, trouserEnd: 0.66, sockStart: 0.6, bulk: 1.05, drawEquipment: drawBat,
  },
  basketball: {
    head: [27.4, 21.4], headTransform: 'rotate(-16)', headwear: 'headband',
    arms: [[[32, 27.4], [37.6, 20.4], [40.4, 12.8]], [[23.8, 29.4], [16.4, 34.6], [9, 31.6]]],
    legs: [[[29.6, 44], [41, 46], [37.4, 57.4], [41, 60.4]], [[25.2, 44.6], [21.4, 56], [11.6, 62.4], [11, 66.6]]],
    sleeveEnd: 0, trouserEnd: 0.38, sockStart: 0.84, bulk: 1, drawEquipment: drawBasketball,
  },
  hockey: {
    head: [35.2, 20.6], headTransform: 'rotate(10)', headwear: 'hockey_helmet',
    arms: [[[36.6, 28.6], [40.4, 38.6], [36.2, 48.4]], [[27.4, 26.6], [19.2, 32.6], [26.2, 37.8]]],
    legs: [[[26.6, 43], [33.4, 52.4], [28.6, 63.2], [33, 64.6]], [[21.6, 41.8], [16, 52.4], [6.8, 59.6], [9, 63.4]]],
    sleeveEnd: 0.95, trouserEnd: 0.42, sockStart: 0.4, bulk: 1.25, drawEquipment: drawHockeyStick,
  },
  soccer: {
    head: [32.4, 18.6], headTransform: 'rotate(14)', headwear: 'ponytail',
    arms: [[[34.6, 26], [42.6, 28.4], [49.6, 24.2]], [[26.6, 25.6], [19, 29], [14.4, 35.6]]],
    legs: [[[31.4, 41.6], [37.4, 52.4], [35.4, 64.6], [39.6, 66.4]], [[27.2, 41.6], [22, 52.6], [10.6, 49.4], [7.4, 52.6]]],
    sleeveEnd: 0.28, trouserEnd: 0.3, sockStart: 0.6, bulk: 0.92, drawEquipment: drawSoccerBall,
  },
};
