import {intersectEdges, type Line, type Quadrilateral} from '../geometry';
import {CHANNEL_COUNT, type RasterImage} from '../image';
import {fitRobustLine, type LineSample} from '../math';
import {estimatePixelsPerMm} from './cardPlane';
import {convertStripLine, EDGE_INDICES, getStripCorners} from './edgeStrip';
import {samplePlanes, type SamplingGrid} from './samplePlanes';

const GRID: SamplingGrid = {width: 48, height: 32, tapCountX: 8, tapCountY: 1};
const PLANE_LENGTH = GRID.width * GRID.height;
/** Three rows of the edge network, whose choice among parallel lines must stand. */
const SEARCH_RADIUS_MM = 0.4;
const MIN_SEARCH_RADIUS_PIXELS = 3;
/** Stops short of rounded and worn corners. */
const OVERHANG = -0.06;
/** The gradient compares this many rows on each side of a row boundary. */
const GRADIENT_RADIUS_ROWS = 3;
const PRIOR_DEVIATION_ROWS = 7;
/** Leaves the gentle slope of an adjacent shadow out of the centroid. */
const PEAK_BASE_FRACTION = 0.25;
const INLIER_TOLERANCE_ROWS = 4;
const MIN_INLIER_COUNT = 16;
/** Gradients above this step (about 25 of 255 levels) weigh the same, so a bright chip cannot outvote the edge. */
const SATURATING_GRADIENT = 0.35;

/** Returns the colour gradient magnitude at each row boundary of a column; 0 where the window leaves the photo. */
function computeGradientProfile(
  planes: Float32Array,
  column: number,
): Float32Array {
  const profile = new Float32Array(GRID.height);
  for (
    let row = GRADIENT_RADIUS_ROWS;
    row <= GRID.height - GRADIENT_RADIUS_ROWS;
    row++
  ) {
    const offset = row * GRID.width + column;
    const coverage =
      planes[
        CHANNEL_COUNT * PLANE_LENGTH +
          offset -
          GRADIENT_RADIUS_ROWS * GRID.width
      ];
    let squaredSum = 0;
    for (
      let channel = 0;
      coverage > 0.99 && channel < CHANNEL_COUNT;
      channel++
    ) {
      const center = channel * PLANE_LENGTH + offset;
      let difference = 0;
      for (let step = 0; step < GRADIENT_RADIUS_ROWS; step++) {
        difference +=
          planes[center + step * GRID.width] -
          planes[center - (step + 1) * GRID.width];
      }
      squaredSum += difference * difference;
    }
    profile[row] = Math.sqrt(squaredSum) / GRADIENT_RADIUS_ROWS;
  }
  return profile;
}

/** Returns the centroid of a peak above PEAK_BASE_FRACTION. Its maximum alone would lock onto pixel boundaries. */
function computePeakCentroid(profile: Float32Array, peakRow: number): number {
  const base = PEAK_BASE_FRACTION * profile[peakRow];
  let weight = profile[peakRow] - base;
  let moment = 0;
  for (const step of [-1, 1]) {
    for (
      let row = peakRow + step;
      profile[row] > base && profile[row] <= profile[row - step];
      row += step
    ) {
      weight += profile[row] - base;
      moment += (profile[row] - base) * (row - peakRow);
    }
  }
  return peakRow + moment / weight;
}

/** Returns the strongest gradient peak of a column, favouring peaks near the middle row. */
function findEdgeSample(planes: Float32Array, column: number): LineSample {
  const profile = computeGradientProfile(planes, column);
  let peakRow = 0;
  let bestScore = 0;
  for (let row = 1; row < GRID.height - 1; row++) {
    const isPeak =
      Math.min(profile[row - 1], profile[row + 1]) > 0 &&
      profile[row] >= Math.max(profile[row - 1], profile[row + 1]);
    const score = isPeak
      ? profile[row] *
        Math.exp(-0.5 * ((row - GRID.height / 2) / PRIOR_DEVIATION_ROWS) ** 2)
      : 0;
    if (score > bestScore) {
      bestScore = score;
      peakRow = row;
    }
  }
  return {
    x: column + 0.5,
    y: computePeakCentroid(profile, peakRow),
    weight: Math.min(bestScore, SATURATING_GRADIENT),
  };
}

function fitEdge(
  photo: RasterImage,
  corners: Quadrilateral,
  edgeIndex: number,
  halfDepthMm: number,
): Line {
  const stripCorners = getStripCorners(corners, edgeIndex, {
    halfDepthMm,
    overhang: OVERHANG,
  });
  const planes = samplePlanes(photo, stripCorners, GRID);
  const samples = Array.from({length: GRID.width}, (_value, column) =>
    findEdgeSample(planes, column),
  ).filter(sample => sample.weight !== 0);
  const fit = fitRobustLine(samples, {tolerance: INLIER_TOLERANCE_ROWS});
  return fit !== null && fit.inlierFraction * samples.length >= MIN_INLIER_COUNT
    ? convertStripLine(fit, stripCorners, GRID)
    : [corners[edgeIndex], corners[(edgeIndex + 1) % 4]];
}

/**
 * Moves each edge to the sub-pixel colour step beside it. An edge without a straight step,
 * such as one on the photo's border, stays where it is.
 */
export function fitEdges(
  photo: RasterImage,
  corners: Quadrilateral,
): Quadrilateral {
  const halfDepthMm = Math.max(
    SEARCH_RADIUS_MM,
    MIN_SEARCH_RADIUS_PIXELS / estimatePixelsPerMm(corners),
  );
  return intersectEdges(
    EDGE_INDICES.map(edgeIndex =>
      fitEdge(photo, corners, edgeIndex, halfDepthMm),
    ),
  );
}
