import {
  computeArea,
  getImageCorners,
  intersectEdges,
  type Line,
  type Quadrilateral,
} from '../geometry';
import type {RasterImage} from '../image';
import {resolveModelPath, runModel} from '../inference/onnxRuntime';
import {
  estimateSizeMm,
  measureCornerDistanceMm,
  projectRectangle,
} from './cardPlane';
import {
  convertStripLine,
  EDGE_INDICES,
  getStripCorners,
  type StripExtent,
} from './edgeStrip';
import {
  findEdgeCandidates,
  ROW_COUNT,
  SEGMENT_COUNT,
} from './findEdgeCandidates';
import {isPlausibleOutline} from './isPlausibleOutline';
import {matchCardShape} from './matchCardShape';
import {PLANE_COUNT, samplePlanes, type SamplingGrid} from './samplePlanes';

// The extent and the grid match training/outline/views.py.
const MODEL_PATH = resolveModelPath('card-edges.onnx');
const EXTENT: StripExtent = {halfDepthMm: 7, overhang: 0.08};
const GRID: SamplingGrid = {
  width: 32,
  height: ROW_COUNT,
  tapCountX: 4,
  tapCountY: 1,
};
const STRIP_INPUT_LENGTH = PLANE_COUNT * ROW_COUNT * GRID.width;
const STRIP_OUTPUT_LENGTH = SEGMENT_COUNT * ROW_COUNT;

/** The network reports an edge beyond its strip at the strip's last row, which only steers the next pass. */
const MAX_MEASURED_SHIFT_MM = 6.3;
const MAX_PASS_COUNT = 4;
const CONVERGENCE_MM = 1;

/** Four clear edges in the shape of a common card score above this. */
export const CERTAIN_SCORE = 3;
/** The locator's usual errors: it includes the holder, or it leaves out the border. */
const RETRY_MARGINS_MM = [-6, 4];
/** Above this share of the photo, the photo's own border may be the card's edge. */
const TIGHT_CROP_AREA_FRACTION = 0.7;

interface ScoredLine {
  line: Line;
  logLikelihood: number;
}

export interface ScoredCorners {
  corners: Quadrilateral;
  /** Sum of the edges' log likelihoods and the shape's log prior. */
  score: number;
}

function selectBetter(
  first: ScoredCorners,
  second: ScoredCorners,
): ScoredCorners {
  return second.score > first.score ? second : first;
}

/** Scores every plausible combination of one candidate per edge. */
function combineCandidates(
  [tops, rights, bottoms, lefts]: ScoredLine[][],
  photo: RasterImage,
): ScoredCorners[] {
  const combinations = tops.flatMap(top =>
    rights.flatMap(right =>
      bottoms.flatMap(bottom => lefts.map(left => [top, right, bottom, left])),
    ),
  );
  return combinations.flatMap(edges => {
    const corners = intersectEdges(edges.map(edge => edge.line));
    return isPlausibleOutline(corners)
      ? {
          corners,
          score: edges.reduce(
            (sum, edge) => sum + edge.logLikelihood,
            matchCardShape(corners, photo).logPrior,
          ),
        }
      : [];
  });
}

async function predictCorners(
  photo: RasterImage,
  corners: Quadrilateral,
): Promise<ScoredCorners> {
  const strips = EDGE_INDICES.map(edgeIndex =>
    getStripCorners(corners, edgeIndex, EXTENT),
  );
  const data = new Float32Array(strips.length * STRIP_INPUT_LENGTH);
  strips.forEach((strip, index) =>
    data.set(samplePlanes(photo, strip, GRID), index * STRIP_INPUT_LENGTH),
  );
  const [rows] = await runModel(MODEL_PATH, {
    data,
    dims: [strips.length, PLANE_COUNT, ROW_COUNT, GRID.width],
  });
  const candidates = strips.map((strip, index) =>
    findEdgeCandidates(
      rows.data
        .subarray(
          index * STRIP_OUTPUT_LENGTH,
          (index + 1) * STRIP_OUTPUT_LENGTH,
        )
        .map(Math.exp),
    ).map(candidate => ({
      line: convertStripLine(candidate, strip, {
        width: SEGMENT_COUNT,
        height: ROW_COUNT,
      }),
      logLikelihood: candidate.logLikelihood,
    })),
  );
  return combineCandidates(candidates, photo).reduce(selectBetter, {
    corners,
    score: -Infinity,
  });
}

async function refineProposal(
  photo: RasterImage,
  proposal: Quadrilateral,
): Promise<ScoredCorners> {
  let best: ScoredCorners = {corners: proposal, score: -Infinity};
  let corners = proposal;
  let shiftMm = Infinity;
  for (
    let pass = 0;
    pass < MAX_PASS_COUNT && shiftMm > CONVERGENCE_MM;
    pass++
  ) {
    const prediction = await predictCorners(photo, corners);
    shiftMm = measureCornerDistanceMm(corners, prediction.corners);
    corners = prediction.corners;
    best =
      shiftMm < MAX_MEASURED_SHIFT_MM ? selectBetter(best, prediction) : best;
  }
  return best;
}

function listAlternatives(
  photo: RasterImage,
  proposal: Quadrilateral,
): Quadrilateral[] {
  const {width, height} = estimateSizeMm(proposal);
  const resized = RETRY_MARGINS_MM.map(marginMm =>
    projectRectangle(proposal, {
      x: -marginMm,
      y: -marginMm,
      width: width + 2 * marginMm,
      height: height + 2 * marginMm,
    }),
  );
  const frame = getImageCorners(photo);
  const isTightCrop =
    computeArea(proposal) > TIGHT_CROP_AREA_FRACTION * computeArea(frame);
  return isTightCrop ? [...resized, frame] : resized;
}

/**
 * Moves each edge of `proposal` onto the card's cut edge. The printed frame, a shadow, a sleeve and a slab's rails all
 * run parallel to it, often with more contrast, so a network chooses among them.
 */
export async function selectEdges(
  photo: RasterImage,
  proposal: Quadrilateral,
): Promise<ScoredCorners> {
  let best = await refineProposal(photo, proposal);
  if (best.score < CERTAIN_SCORE) {
    for (const alternative of listAlternatives(photo, proposal)) {
      best = selectBetter(best, await refineProposal(photo, alternative));
    }
  }
  return best;
}
