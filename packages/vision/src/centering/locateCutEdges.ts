import {resolveModelPath, runModel} from '../inference/onnxRuntime';
import {fitRobustLine} from '../math';
import {
  getSegmentPosition,
  type StripLine,
  type BorderStrip,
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
  binCount: 64,
  binMm: 0.04,
  firstDepthMm: -1.26,
};
const MODE_RADIUS_BINS = 3;
const INLIER_TOLERANCE_MM = 0.25;

/** Returns each strip's cut edge, telling the card from its shadow. */
export async function locateCutEdges(
  strips: readonly BorderStrip[],
): Promise<StripLine[]> {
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
      return {
        x: getSegmentPosition(row, rowCount),
        y: getBinDepthMm(GRID, mode.meanBin),
        weight: mode.probability,
      };
    });
    return (
      fitRobustLine(samples, {tolerance: INLIER_TOLERANCE_MM}) ?? {
        intercept: 0,
        slope: 0,
      }
    );
  });
}
