import {
  computeDistance,
  intersectEdges,
  type Line,
  type Point,
  projectOntoLine,
  type Quadrilateral,
} from '../geometry';
import {findMaximumIndex, fitRobustLine} from '../math';
import {EDGE_INDICES} from './edgeStrip';
import {isPlausibleOutline} from './isPlausibleOutline';

const MASK_THRESHOLD = 0.5;
const MIN_COMPONENT_CELL_COUNT = 12;
const NEIGHBOR_STEPS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
] as const;
/** The mask's corners are rounded, so each side is fitted without this share of its two ends. */
const CORNER_FRACTION = 0.1;
/** Boundary points within this share of a side's length from its chord belong to that side. */
const SIDE_BAND_FRACTION = 0.2;
const INLIER_TOLERANCE_CELLS = 1.5;

interface Component {
  cellCount: number;
  /** Sum over the cells of a weight that falls with the distance from the mask's centre. */
  centralArea: number;
  /** Interpolated threshold crossings. */
  boundary: Point[];
}

function traceComponent(
  mask: Float32Array,
  size: number,
  seedIndex: number,
  visited: Uint8Array,
): Component {
  const queue = [seedIndex];
  const boundary: Point[] = [];
  let centralArea = 0;
  visited[seedIndex] = 1;
  for (const index of queue) {
    const x = (index % size) + 0.5;
    const y = Math.floor(index / size) + 0.5;
    centralArea += Math.exp(
      -8 * ((x / size - 0.5) ** 2 + (y / size - 0.5) ** 2),
    );
    for (const [stepX, stepY] of NEIGHBOR_STEPS) {
      const neighborIndex = index + stepY * size + stepX;
      const isInside =
        Math.min(x + stepX, y + stepY) > 0 &&
        Math.max(x + stepX, y + stepY) < size;
      const neighbor = isInside ? mask[neighborIndex] : 0;
      if (neighbor <= MASK_THRESHOLD) {
        const fraction =
          (mask[index] - MASK_THRESHOLD) / (mask[index] - neighbor);
        boundary.push({x: x + stepX * fraction, y: y + stepY * fraction});
      } else if (visited[neighborIndex] === 0) {
        visited[neighborIndex] = 1;
        queue.push(neighborIndex);
      }
    }
  }
  return {cellCount: queue.length, centralArea, boundary};
}

/** Returns a quadrilateral of locally maximal area with corners among `points`. */
function inscribeQuadrilateral(points: Point[]): Quadrilateral {
  const findExtremePoint = (measure: (point: Point) => number): Point =>
    points[findMaximumIndex(points.map(measure))];
  const findCrossDiagonal = (diagonal: Line): Line => [
    findExtremePoint(point => -projectOntoLine(diagonal, point).y),
    findExtremePoint(point => projectOntoLine(diagonal, point).y),
  ];
  const start = findExtremePoint(point => computeDistance(points[0], point));
  const first = findCrossDiagonal([
    start,
    findExtremePoint(point => computeDistance(start, point)),
  ]);
  const second = findCrossDiagonal(first);
  return [first[0], second[0], first[1], second[1]];
}

function fitSide(boundary: Point[], chord: Line): Line {
  const [start, end] = chord;
  const length = computeDistance(start, end);
  const samples = boundary
    .map(point => projectOntoLine(chord, point))
    .filter(
      ({x, y}) =>
        Math.abs(x / length - 0.5) < 0.5 - CORNER_FRACTION &&
        Math.abs(y) < SIDE_BAND_FRACTION * length,
    );
  const fit = fitRobustLine(samples, {tolerance: INLIER_TOLERANCE_CELLS});
  const displacePoint = ({x, y}: Point, distance: number): Point => ({
    x: x - ((end.y - start.y) / length) * distance,
    y: y + ((end.x - start.x) / length) * distance,
  });
  return fit === null
    ? chord
    : [
        displacePoint(start, fit.intercept),
        displacePoint(end, fit.intercept + fit.slope * length),
      ];
}

/** Fits a quadrilateral to the largest, most central region of a square probability mask; null when there is none. */
export function traceMaskQuadrilateral(
  mask: Float32Array,
  size: number,
): Quadrilateral | null {
  const visited = new Uint8Array(mask.length);
  let best: Component = {cellCount: 0, centralArea: 0, boundary: []};
  for (let index = 0; index < mask.length; index++) {
    if (mask[index] > MASK_THRESHOLD && visited[index] === 0) {
      const component = traceComponent(mask, size, index, visited);
      best = component.centralArea > best.centralArea ? component : best;
    }
  }
  if (best.cellCount < MIN_COMPONENT_CELL_COUNT) {
    return null;
  }
  const inscribed = inscribeQuadrilateral(best.boundary);
  const fitted = intersectEdges(
    EDGE_INDICES.map(index =>
      fitSide(best.boundary, [inscribed[index], inscribed[(index + 1) % 4]]),
    ),
  );
  return [fitted, inscribed].find(isPlausibleOutline) ?? null;
}
