import {resolveModelPath, runModel} from '../inference/onnxRuntime';
import {fitRobustLine} from '../math';
import {
  getSegmentPosition,
  MEASURING_POSITION,
  type BorderStrip,
} from './borderStrip';
import {computeGaussian} from './computeGaussian';
import {findModes} from './findModes';
import {
  getBinDepthMm,
  sampleStripTensor,
  type StripGrid,
} from './sampleStripTensor';

const MODEL_PATH = resolveModelPath('centering-cut.onnx');
const GRID: StripGrid = {
  rowCount: 16,
  binCount: 64,
  binMm: 0.04,
  firstDepthMm: -1.26,
};
const MODE_RADIUS_BINS = 3;
/** A warped card's edge is curved, so the line is fitted mostly to the part near `MEASURING_POSITION`. */
const POSITION_SIGMA = 0.6;
const INLIER_TOLERANCE_MM = 0.15;

/** Returns the depth of each strip's cut edge at `MEASURING_POSITION`, telling the card from its shadow. */
export async function locateCutEdges(
  strips: readonly BorderStrip[],
): Promise<number[]> {
  const [{data, dims}] = await runModel(
    MODEL_PATH,
    sampleStripTensor(strips, GRID),
  );
  const probabilities = data.map(Math.exp);
  const rowCount = dims[1];
  return strips.map((_strip, stripIndex) => {
    const samples = Array.from({length: rowCount}, (_, row) => {
      const start = (stripIndex * rowCount + row) * GRID.binCount;
      const [mode] = findModes(
        probabilities.subarray(start, start + GRID.binCount),
        1,
        MODE_RADIUS_BINS,
      );
      const x = getSegmentPosition(row, rowCount) - MEASURING_POSITION;
      return {
        x,
        y: getBinDepthMm(GRID, mode.meanBin),
        weight: mode.probability * computeGaussian(x, POSITION_SIGMA),
      };
    });
    return (
      fitRobustLine(samples, {tolerance: INLIER_TOLERANCE_MM})?.intercept ?? 0
    );
  });
}
