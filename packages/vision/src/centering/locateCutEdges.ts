import {resolveModelPath, runModel} from '../inference/onnxRuntime';
import {computeMean, fitLine, fitRobustLine} from '../math';
import {
  getLineDepthMm,
  getSegmentPosition,
  type BorderStrip,
  type StripLine,
} from './borderStrip';
import {findModes} from './findModes';
import {
  getBinDepthMm,
  sampleStripTensor,
  type StripGrid,
} from './sampleStripTensor';

const MODEL_PATH = resolveModelPath('centering-cut.onnx');
const GRID: StripGrid = {
  rowCount: 16,
  binCount: 96,
  binMm: 0.05,
  firstDepthMm: -1.375,
};
const MODE_RADIUS_BINS = 3;
/** Covers the bow of a slightly warped card. */
const INLIER_TOLERANCE_MM = 0.3;

export interface CutEdge extends StripLine {
  /** Probability that the card ends within `INLIER_TOLERANCE_MM` of the line, averaged along it. */
  confidence: number;
}

/** `rows` holds the depth distribution of each part of the edge. */
function fitCutEdge(rows: readonly Float32Array[]): CutEdge {
  const samples = rows.map((probabilities, row) => {
    const [mode] = findModes(probabilities, 1, MODE_RADIUS_BINS);
    return {
      x: getSegmentPosition(row, rows.length),
      y: getBinDepthMm(GRID, mode.meanBin),
      weight: mode.probability,
    };
  });
  const line =
    fitRobustLine(samples, {tolerance: INLIER_TOLERANCE_MM}) ??
    fitLine(samples);
  const inlierProbabilities = rows.map((probabilities, row) => {
    const depthMm = getLineDepthMm(line, samples[row].x);
    return probabilities.reduce(
      (sum, probability, bin) =>
        Math.abs(getBinDepthMm(GRID, bin) - depthMm) < INLIER_TOLERANCE_MM
          ? sum + probability
          : sum,
      0,
    );
  });
  return {
    intercept: line.intercept,
    slope: line.slope,
    confidence: computeMean(inlierProbabilities),
  };
}

/** Returns the cut edges in a card's four strips, telling the card from its shadow and from a holder's rails. */
export async function locateCutEdges(
  strips: readonly BorderStrip[],
): Promise<CutEdge[]> {
  const [{data, dims}] = await runModel(
    MODEL_PATH,
    sampleStripTensor(strips, GRID),
  );
  const probabilities = data.map(Math.exp);
  const rowCount = dims[1];
  return strips.map((_strip, stripIndex) =>
    fitCutEdge(
      Array.from({length: rowCount}, (_, row) => {
        const start = (stripIndex * rowCount + row) * GRID.binCount;
        return probabilities.subarray(start, start + GRID.binCount);
      }),
    ),
  );
}
