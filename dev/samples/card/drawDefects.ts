import type {CardSide} from '@mintgauge/core';
import {createRandom, type Random} from '../random';
import {
  CORNER_NAMES,
  EDGE_NAMES,
  type CardDesign,
  type CornerName,
  type RenderedDefect,
} from './CardDesign';
import {
  createElement,
  defineGradient,
  drawCircle,
  drawGroup,
  drawRepeated,
  fillPath,
  formatPolyline,
  interpolateCoordinate,
  strokePath,
  type Coordinate,
} from './svg';

/** Exposed card stock, from fresh to soiled. */
const FIBER_COLORS = ['#f4f1e8', '#ebe6d9', '#ddd5c3', '#c4b9a2'];
const SOIL_COLOR = '#5c4a30';

/** Returns a corner's radius after wear. */
export function getCornerRadiusMm(
  design: CardDesign,
  corner: CornerName,
): number {
  return design.defects.reduce((radiusMm, defect) => {
    if (!('corner' in defect) || defect.corner !== corner) {
      return radiusMm;
    }
    return (
      radiusMm +
      (defect.kind === 'rounded_corner'
        ? 0.8 + 2.2 * defect.severity
        : 0.2 + 0.9 * defect.severity)
    );
  }, design.cornerRadiusMm);
}

/** Returns the transform whose origin is a corner, with +x along the next edge clockwise and +y into the card. */
function getCornerTransform(
  {widthMm, heightMm}: CardDesign,
  cornerIndex: number,
): string {
  const origins = [
    [0, 0],
    [widthMm, 0],
    [widthMm, heightMm],
    [0, heightMm],
  ];
  return `translate(${origins[cornerIndex]}) rotate(${90 * cornerIndex})`;
}

function drawFrayedCorner(
  radiusMm: number,
  severity: number,
  random: Random,
): string {
  const reachMm = radiusMm + 0.8 + 2.2 * severity;
  const depthMm = 0.25 + 0.85 * severity;
  const tip = radiusMm * (1 - Math.SQRT1_2);
  const fibers = drawRepeated(160, () => {
    const fraction = random.nextFloat(0, 1) ** 1.5;
    const along = tip + fraction * (reachMm - tip);
    const outlineDepth =
      along < radiusMm
        ? radiusMm - Math.sqrt(radiusMm ** 2 - (radiusMm - along) ** 2)
        : 0;
    const depth =
      outlineDepth + depthMm * (1 - fraction) * random.nextFloat(0, 1);
    const center = random.pickItem<Coordinate>([
      [along, depth],
      [depth, along],
    ]);
    return drawCircle(
      center,
      random.nextFloat(0.04, 0.12 + 0.14 * severity),
      random.pickItem(FIBER_COLORS),
      {'fill-opacity': 0.85},
    );
  });
  return drawCircle([tip, tip], 1 + 2 * severity, 'url(#soil)') + fibers;
}

function drawEdgeWhitening(
  lengthMm: number,
  severity: number,
  random: Random,
): string {
  return drawRepeated(Math.round(3 + 14 * severity), () => {
    const center = random.nextFloat(4, lengthMm - 4);
    const halfLength = random.nextFloat(0.4, 1 + 3.5 * severity);
    return drawRepeated(Math.round(10 * halfLength), () => {
      const offset = random.nextFloat(-1, 1);
      return createElement('ellipse', {
        cx: center + offset * halfLength,
        rx: random.nextFloat(0.08, 0.35),
        ry:
          (0.2 + 0.6 * severity) *
          random.nextFloat(0.3, 1) *
          (1 - 0.7 * Math.abs(offset)),
        fill: random.pickItem(FIBER_COLORS),
      });
    });
  });
}

/** Returns a bowed line with a random walk of amplitude `jitterMm` added to each step. */
function createIrregularLine(
  start: Coordinate,
  end: Coordinate,
  jitterMm: number,
  random: Random,
): Coordinate[] {
  const stepCount = Math.ceil(
    Math.hypot(end[0] - start[0], end[1] - start[1]) / 0.6,
  );
  const bowMm = random.nextFloat(-1.2, 1.2);
  let driftX = 0;
  let driftY = 0;
  return Array.from({length: stepCount + 1}, (_, index) => {
    const [x, y] = interpolateCoordinate(start, end, index / stepCount);
    const bow = bowMm * Math.sin((Math.PI * index) / stepCount);
    driftX = 0.85 * driftX + random.nextFloat(-jitterMm, jitterMm);
    driftY = 0.85 * driftY + random.nextFloat(-jitterMm, jitterMm);
    return [x + driftX, y + driftY + bow];
  });
}

/** Draws a fold from one long edge to the opposite or an adjacent edge: a shaded ridge with cracked ink along it. */
function drawCrease(
  {widthMm, heightMm}: CardDesign,
  severity: number,
  random: Random,
): string {
  const startX = random.pickItem([0, widthMm]);
  const start: Coordinate = [startX, heightMm * random.nextFloat(0.2, 0.8)];
  const end = random.pickItem<Coordinate>([
    [widthMm - startX, heightMm * random.nextFloat(0.2, 0.8)],
    [
      widthMm * random.nextFloat(0.35, 0.65),
      start[1] < heightMm / 2 ? 0 : heightMm,
    ],
  ]);
  const points = createIrregularLine(start, end, 0.1, random);
  const pathData = formatPolyline(points);
  const ridge = [0.5, 1, 1.6, 2.4].map(
    width =>
      strokePath(pathData, '#000000', width, {
        'stroke-opacity': 0.03 + 0.04 * severity,
        transform: `translate(0 ${width / 2})`,
      }) +
      strokePath(pathData, '#ffffff', width, {
        'stroke-opacity': 0.02 + 0.03 * severity,
        transform: `translate(0 ${-width / 2})`,
      }),
  );
  const cracks = drawRepeated(points.length - 1, index => {
    const branch =
      random.nextFloat(0, 1) < 0.3 * severity
        ? `l${random.nextFloat(-0.8, 0.8)} ${random.nextFloat(-0.5, 0.5)}`
        : '';
    return (
      strokePath(
        formatPolyline(points.slice(index, index + 2)),
        random.pickItem(FIBER_COLORS.slice(0, 3)),
        (0.1 + 0.25 * severity) * random.nextFloat(0.4, 1.2),
        {'stroke-opacity': random.nextFloat(0.4 + 0.3 * severity, 1)},
      ) +
      strokePath(`M${points[index]}${branch}`, FIBER_COLORS[0], 0.06, {
        'stroke-opacity': 0.7,
      })
    );
  });
  return ridge.join('') + cracks;
}

function drawScratch(
  [x, y]: Coordinate,
  severity: number,
  random: Random,
): string {
  const angle = random.nextFloat(0, Math.PI);
  const deltaX = (4 + 9 * severity) * Math.cos(angle);
  const deltaY = (4 + 9 * severity) * Math.sin(angle);
  const points = createIrregularLine(
    [x - deltaX, y - deltaY],
    [x + deltaX, y + deltaY],
    0.01,
    random,
  );
  return strokePath(formatPolyline(points), '#ffffff', 0.06 + 0.08 * severity, {
    'stroke-opacity': 0.4 + 0.4 * severity,
  });
}

function drawStain(
  [x, y]: Coordinate,
  severity: number,
  random: Random,
): string {
  const phase = random.nextFloat(0, 2 * Math.PI);
  const points = Array.from({length: 48}, (_, index): Coordinate => {
    const angle = (2 * Math.PI * index) / 48;
    const radius =
      (2 + 4.5 * severity) *
      (1 +
        0.14 * Math.sin(2 * angle + phase) +
        0.06 * Math.sin(5 * angle + 3 * phase));
    return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
  });
  return fillPath(`${formatPolyline(points)}Z`, '#8a5a1e', {
    'fill-opacity': 0.14 + 0.22 * severity,
    stroke: '#6b4212',
    'stroke-width': 0.25,
    'stroke-opacity': 0.12 + 0.2 * severity,
  });
}

function drawDefect(
  defect: RenderedDefect,
  design: CardDesign,
  random: Random,
): string {
  const {severity} = defect;
  const center: Coordinate = [
    design.widthMm * random.nextFloat(0.3, 0.7),
    design.heightMm * random.nextFloat(0.25, 0.75),
  ];
  switch (defect.kind) {
    case 'worn_corner':
    case 'rounded_corner':
      return drawGroup(
        {
          transform: getCornerTransform(
            design,
            CORNER_NAMES.indexOf(defect.corner),
          ),
        },
        drawFrayedCorner(
          getCornerRadiusMm(design, defect.corner),
          defect.kind === 'worn_corner' ? severity : severity / 2,
          random,
        ),
      );
    case 'edge_whitening': {
      const edgeIndex = EDGE_NAMES.indexOf(defect.edge);
      return drawGroup(
        {transform: getCornerTransform(design, edgeIndex)},
        drawEdgeWhitening(
          edgeIndex % 2 === 0 ? design.widthMm : design.heightMm,
          severity,
          random,
        ),
      );
    }
    case 'crease':
      return drawCrease(design, severity, random);
    case 'scratch':
      return drawScratch(center, severity, random);
    case 'stain':
      return drawStain(center, severity, random);
  }
}

/** Draws the defects visible on `side`, in millimetres as seen from the front. */
export function drawDefects(design: CardDesign, side: CardSide): string {
  return (
    defineGradient('soil', 'radial', [`${SOIL_COLOR}50`, `${SOIL_COLOR}00`]) +
    drawRepeated(design.defects.length, index => {
      const defect = design.defects[index];
      return 'side' in defect && defect.side !== side
        ? ''
        : drawDefect(defect, design, createRandom(101 * design.seed + index));
    })
  );
}
