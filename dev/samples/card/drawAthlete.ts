import {
  ATHLETE_POSES,
  type ArmJoints,
  type AthletePose,
  type LegJoints,
} from './athletePoses';
import type {CardDesign, Sport} from './CardDesign';
import {
  createStroke,
  drawCircle,
  drawGroup,
  drawRepeated,
  fillPath,
  formatPolyline,
  interpolateCoordinate,
  mixColors,
  strokePath,
  type Coordinate,
} from './svg';
import {drawText} from './text';

/** Limb radii at evenly spaced points from the shoulder or hip to the wrist or ankle. */
const ARM_RADII = [2.35, 2.3, 2.15, 1.9, 1.6, 1.75, 1.55, 1.2, 1];
const LEG_RADII = [3.4, 3.45, 3.2, 2.7, 2.15, 2.35, 2.05, 1.5, 1.25];
const LIMB_STEP_COUNT = 16;
const INK_WIDTH = 0.3;
const HAIR_COLOR = '#24150f';

interface Disc {
  center: Coordinate;
  radius: number;
}

/** Fills the area swept by a disc that moves through `discs`. */
function drawSweep(
  discs: readonly Disc[],
  fill: string,
  hasRoundEnd: boolean,
): string {
  const last = discs[discs.length - 1];
  return drawRepeated(discs.length, index => {
    const {center, radius} = discs[index];
    const endDistance = Math.hypot(
      center[0] - last.center[0],
      center[1] - last.center[1],
    );
    const cap =
      hasRoundEnd || endDistance > radius
        ? drawCircle(center, radius, fill)
        : '';
    if (index === 0) {
      return cap;
    }
    const previous = discs[index - 1];
    const angle = Math.atan2(
      center[1] - previous.center[1],
      center[0] - previous.center[0],
    );
    const offsetDisc = (disc: Disc, sign: number): Coordinate => [
      disc.center[0] - sign * disc.radius * Math.sin(angle),
      disc.center[1] + sign * disc.radius * Math.cos(angle),
    ];
    const corners = [
      offsetDisc(previous, 1),
      offsetDisc(discs[index], 1),
      offsetDisc(discs[index], -1),
      offsetDisc(previous, -1),
    ];
    return (
      cap +
      fillPath(`${formatPolyline(corners)}Z`, fill, createStroke(fill, 0.12))
    );
  });
}

/** Draws a sweep with an ink outline and a shadow on its lower right. */
function drawShadedSweep(
  discs: readonly Disc[],
  color: string,
  ink: string,
  hasRoundEnd = true,
): string {
  const outline = discs.map(disc => ({
    ...disc,
    radius: disc.radius + INK_WIDTH,
  }));
  const litArea = discs.map(({center, radius}): Disc => ({
    center: [center[0] - 0.19 * radius, center[1] - 0.19 * radius],
    radius: 0.72 * radius,
  }));
  return (
    drawSweep(outline, ink, hasRoundEnd) +
    drawSweep(discs, mixColors(color, ink, 0.24), hasRoundEnd) +
    drawSweep(litArea, color, hasRoundEnd)
  );
}

/** Returns the discs of a two-bone limb between two fractions of its length. */
function sampleLimb(
  joints: ArmJoints | LegJoints,
  radii: readonly number[],
  [start, end]: readonly [number, number],
  scale: number,
): Disc[] {
  const innerFractions = Array.from(
    {length: LIMB_STEP_COUNT},
    (_, index) => index / LIMB_STEP_COUNT,
  ).filter(fraction => fraction > start && fraction < end);
  return [start, ...innerFractions, end].map(fraction => {
    const boneIndex = fraction < 0.5 ? 0 : 1;
    const radiusPosition = fraction * (radii.length - 1);
    const lowerRadius = radii[Math.floor(radiusPosition)];
    return {
      center: interpolateCoordinate(
        joints[boneIndex],
        joints[boneIndex + 1],
        2 * fraction - boneIndex,
      ),
      radius:
        scale *
        (lowerRadius +
          (radii[Math.ceil(radiusPosition)] - lowerRadius) *
            (radiusPosition % 1)),
    };
  });
}

function drawArm(
  joints: ArmJoints,
  pose: AthletePose,
  {palette, skinColor}: CardDesign,
): string {
  const hasGloves = pose.headwear.endsWith('helmet');
  const hand = [1, 1.13].map(fraction => ({
    center: interpolateCoordinate(joints[1], joints[2], fraction),
    radius: 1.35 * pose.bulk ** 2,
  }));
  return [
    drawShadedSweep(
      sampleLimb(joints, ARM_RADII, [0, 1], pose.bulk),
      skinColor,
      palette.dark,
    ),
    ...(pose.sleeveEnd > 0
      ? [
          drawShadedSweep(
            sampleLimb(
              joints,
              ARM_RADII,
              [0, pose.sleeveEnd],
              1.12 * pose.bulk,
            ),
            palette.light,
            palette.dark,
            false,
          ),
          drawShadedSweep(
            sampleLimb(
              joints,
              ARM_RADII,
              [0, pose.sleeveEnd * 0.8],
              1.12 * pose.bulk,
            ),
            palette.primary,
            palette.dark,
            false,
          ),
        ]
      : []),
    drawShadedSweep(hand, hasGloves ? palette.light : skinColor, palette.dark),
  ].join('');
}

function drawLeg(
  joints: LegJoints,
  pose: AthletePose,
  {palette, skinColor, theme}: CardDesign,
): string {
  const [, , ankle, toe] = joints;
  const isSkating = theme === 'hockey';
  const sole = formatPolyline(
    [-0.2, 1.15].map(fraction => interpolateCoordinate(ankle, toe, fraction)),
  );
  const drawSock = (end: number, color: string): string =>
    drawShadedSweep(
      sampleLimb(joints, LEG_RADII, [pose.sockStart, end], 1.04),
      color,
      palette.dark,
      false,
    );
  return [
    drawShadedSweep(
      sampleLimb(joints, LEG_RADII, [0, 1], 1),
      skinColor,
      palette.dark,
    ),
    drawSock(1, palette.primary),
    drawSock(pose.sockStart + 0.5 * (1 - pose.sockStart), palette.light),
    drawSock(pose.sockStart + 0.36 * (1 - pose.sockStart), palette.primary),
    drawShadedSweep(
      sampleLimb(joints, LEG_RADII, [0, pose.trouserEnd], 1.14),
      isSkating ? mixColors(palette.dark, '#ffffff', 0.15) : '#ffffff',
      palette.dark,
      false,
    ),
    isSkating
      ? strokePath(sole, '#8895a3', 0.7, {transform: 'translate(-.9 1.9)'})
      : '',
    drawShadedSweep(
      [
        {center: ankle, radius: 1.7},
        {center: toe, radius: 1.05},
      ],
      isSkating || theme === 'baseball' ? palette.dark : palette.accent,
      palette.dark,
    ),
  ].join('');
}

function drawHead(pose: AthletePose, {palette, skinColor}: CardDesign): string {
  const ink = createStroke(palette.dark, INK_WIDTH);
  const hair = fillPath(
    'M2.9-1.9C2.6-4.9-3.4-5.2-3.5-.9Q-3.5 1-2.4 2L-1.4-.2L0-.3L.4-1.7Z',
    HAIR_COLOR,
    ink,
  );
  const helmet =
    fillPath(
      'M3.3-1C3.4-5.6-3.9-5.8-3.9-.8Q-3.9 1.4-2.6 2.2Q-.2 3 .1.6L.3-.9Z',
      palette.primary,
      ink,
    ) +
    strokePath('M-2.2-2.9Q-.6-4.2 1.3-3.4', '#ffffff', 0.45, {opacity: 0.75}) +
    drawCircle([-1.4, 0.8], 0.5, palette.dark);
  const headwear = {
    batting_helmet:
      helmet + fillPath('M.6-1.6H3.3L6-.9Q6-.5 5.4-.5H.4Z', palette.dark),
    hockey_helmet: helmet + strokePath('M-.8 2.2L1 4', palette.dark, INK_WIDTH),
    headband: hair + strokePath('M-3.2-.9L2.7-2', palette.light, 1),
    ponytail:
      fillPath(
        'M-2.6-3C-6-6-7.6-1.2-11.4-2.2C-8.6 2.2-5.4-.2-3-1.2Z',
        HAIR_COLOR,
        ink,
      ) +
      hair +
      strokePath('M-3.1-3L-3.6-1.5', palette.accent, 0.7),
  };
  return drawGroup(
    {transform: `translate(${pose.head}) ${pose.headTransform}`},
    fillPath(
      'M-3-1C-3-4.8 2.9-4.8 2.9-1L2.9 0L3.6 1.4L2.9 1.8L2.7 3.5Q2.3 4.4 1 4.1Q-2.8 3.2-3-1Z',
      skinColor,
      ink,
    ),
    fillPath('M-2.8-1H-.4Q-.6 2.6 1.4 4Q-2.6 3.2-2.8-1Z', palette.dark, {
      opacity: 0.18,
    }),
    strokePath('M1.2-.35L2.5-.05M1.8 2.65H2.7', palette.dark, 0.26),
    drawCircle([1.95, 0.45], 0.27, palette.dark),
    headwear[pose.headwear],
  );
}

function drawTorso(pose: AthletePose, design: CardDesign): string {
  const {palette} = design;
  const chest = interpolateCoordinate(pose.arms[0][0], pose.arms[1][0], 0.5);
  const pelvis = interpolateCoordinate(pose.legs[0][0], pose.legs[1][0], 0.5);
  const leanDegrees =
    (Math.atan2(chest[0] - pelvis[0], pelvis[1] - chest[1]) * 180) / Math.PI;
  const neck = [interpolateCoordinate(chest, pose.head, 0.22), pose.head].map(
    center => ({center, radius: 1.6}),
  );
  return (
    drawGroup(
      {
        transform: `translate(${chest}) rotate(${leanDegrees}) scale(${pose.bulk} 1)`,
      },
      fillPath(
        'M-2-2.8L-5-1.9Q-6.4 3-5.3 7.5Q-4.6 11-5.4 15Q0 16.6 5.4 15Q4.6 11 5.3 7.5Q6.4 3 5-1.9L2-2.8Z',
        palette.primary,
        createStroke(palette.dark, INK_WIDTH),
      ),
      fillPath(
        'M5-1.9Q6.4 3 5.3 7.5Q4.6 11 5.4 15Q1 16.3-3 15.6Q2 14 2.6 12L-1 12.6Q4.6 8 5-1.9Z',
        palette.dark,
        {opacity: 0.28},
      ),
      strokePath('M-2.3-2.4Q0 3 2.3-2.4', palette.light, 0.7),
      strokePath('M-5.1 14.8Q0 16.3 5.1 14.8', palette.dark, 0.8),
      drawText(
        String(getJerseyNumber(design)),
        [-0.2, design.theme === 'baseball' ? 13.6 : 9.4],
        {size: 5.2, fill: palette.light, face: 'black', anchor: 'middle'},
      ),
    ) + drawShadedSweep(neck, design.skinColor, palette.dark)
  );
}

function getJerseyNumber(design: CardDesign): number {
  return 7 + (design.cardNumber % 40);
}

/** Draws a poster-style player in the team's colours, in panel units. */
export function drawAthlete(sport: Sport, design: CardDesign): string {
  const pose = ATHLETE_POSES[sport];
  return [
    drawArm(pose.arms[0], pose, design),
    ...pose.legs.map(joints => drawLeg(joints, pose, design)),
    drawTorso(pose, design),
    drawHead(pose, design),
    pose.drawEquipment(design.palette),
    drawArm(pose.arms[1], pose, design),
  ].join('');
}
