import {intersectEdges, type Line, type Quadrilateral} from '../geometry';
import {CHANNEL_COUNT, type RasterImage} from '../image';
import {findMaximumIndex, interpolatePeakPosition} from '../math';
import {
  convertStripLine,
  EDGE_INDICES,
  getStripCorners,
  type StripExtent,
} from './edgeStrip';
import {isPlausibleOutline} from './isPlausibleOutline';
import {samplePlanes, type SamplingGrid} from './samplePlanes';

const EXTENT: StripExtent = {halfDepthMm: 11, overhang: -0.05};
const COLUMN_COUNT = 32;
const ROW_COUNT = 56;
const GRID: SamplingGrid = {
  width: COLUMN_COUNT,
  height: ROW_COUNT,
  tapCountX: 2,
  tapCountY: 2,
};
const PLANE_LENGTH = COLUMN_COUNT * ROW_COUNT;
/** Rise over the strip's length; 10 to 14 degrees. */
const MAX_RISE_ROWS = 36;
/** A step of this size, about 8 of 255 levels, counts half as much as the strongest, so length outweighs contrast. */
const HALF_SATURATION_STEP = 0.1;
/** The photo's border is a card's edge only in a tight crop. */
const PHOTO_BORDER_WEIGHT = 0.2;

/** Returns the saturated colour step below each pixel, with interleaved channels. */
function computeSteps(planes: Float32Array): Float32Array {
  const steps = new Float32Array(CHANNEL_COUNT * PLANE_LENGTH);
  const readStep = (index: number): number =>
    planes[index + COLUMN_COUNT] - planes[index];
  for (let index = 0; index < PLANE_LENGTH - COLUMN_COUNT; index++) {
    const red = readStep(index);
    const green = readStep(PLANE_LENGTH + index);
    const blue = readStep(2 * PLANE_LENGTH + index);
    const weight =
      readStep(3 * PLANE_LENGTH + index) === 0 ? 1 : PHOTO_BORDER_WEIGHT;
    const scale =
      weight /
      (HALF_SATURATION_STEP +
        Math.sqrt(red * red + green * green + blue * blue));
    steps[3 * index] = red * scale;
    steps[3 * index + 1] = green * scale;
    steps[3 * index + 2] = blue * scale;
  }
  return steps;
}

/** Sums the steps along each line of one slope. Fourth powers of the sums favour lines that span the whole strip. */
function measureAlignment(steps: Float32Array, riseRows: number): number {
  const sums = new Float32Array(CHANNEL_COUNT * (ROW_COUNT + MAX_RISE_ROWS));
  for (let column = 0; column < COLUMN_COUNT; column++) {
    let target =
      3 *
      Math.round(
        MAX_RISE_ROWS / 2 - riseRows * ((column + 0.5) / COLUMN_COUNT - 0.5),
      );
    for (
      let source = 3 * column;
      source < steps.length;
      source += 3 * COLUMN_COUNT
    ) {
      sums[target++] += steps[source];
      sums[target++] += steps[source + 1];
      sums[target++] += steps[source + 2];
    }
  }
  return sums.reduce((total, sum) => total + sum * sum * sum * sum, 0);
}

function alignEdge(
  photo: RasterImage,
  corners: Quadrilateral,
  edgeIndex: number,
): Line {
  const strip = getStripCorners(corners, edgeIndex, EXTENT);
  const steps = computeSteps(samplePlanes(photo, strip, GRID));
  const alignments = Array.from(
    {length: 2 * MAX_RISE_ROWS + 1},
    (_value, index) => measureAlignment(steps, index - MAX_RISE_ROWS),
  );
  const peakIndex = findMaximumIndex(alignments);
  const riseRows =
    alignments[peakIndex] > 0
      ? interpolatePeakPosition(alignments, peakIndex) - MAX_RISE_ROWS
      : 0;
  return convertStripLine(
    {intercept: (ROW_COUNT - riseRows) / 2, slope: riseRows / COLUMN_COUNT},
    strip,
    GRID,
  );
}

/**
 * Turns each edge about its midpoint to the dominant direction of the straight lines near it. A card's frame, its
 * holder and its shadow all share that direction, so it is found without knowing which line is the edge.
 */
export function alignEdges(
  photo: RasterImage,
  corners: Quadrilateral,
): Quadrilateral {
  const aligned = intersectEdges(
    EDGE_INDICES.map(edgeIndex => alignEdge(photo, corners, edgeIndex)),
  );
  return isPlausibleOutline(aligned) ? aligned : corners;
}
