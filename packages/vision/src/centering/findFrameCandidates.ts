import {resolveModelPath, runModel} from '../inference/onnxRuntime';
import {computeMean} from '../math';
import {SEGMENT_COUNT} from './borderStrip';
import {findModes} from './findModes';
import {findNarrowBorder} from './findNarrowBorder';
import type {FrameCandidate} from './FrameCandidate';
import {refineLine} from './refineLine';
import {
  getBinDepthMm,
  sampleStripTensor,
  type StripGrid,
} from './sampleStripTensor';
import type {StraightenedStrip} from './straightenStrip';

const MODEL_PATH = resolveModelPath('centering-frame.onnx');
const GRID: StripGrid = {
  rowCount: SEGMENT_COUNT,
  binCount: 112,
  binMm: 0.1,
  firstDepthMm: -0.75,
};
const MAX_CANDIDATE_COUNT = 6;
const MODE_RADIUS_BINS = 2;
const MIN_PROBABILITY = 0.003;

/** `probabilities` holds the bins of a sharp border, a soft border and a fragment, in that order. */
function listCandidates(
  probabilities: Float32Array,
  strip: StraightenedStrip,
): FrameCandidate[] {
  const [sharp, soft, fragment] = [0, 1, 2].map(kind =>
    probabilities.subarray(kind * GRID.binCount, (kind + 1) * GRID.binCount),
  );
  const total = sharp.map((value, bin) => value + soft[bin] + fragment[bin]);
  return findModes(total, MAX_CANDIDATE_COUNT, MODE_RADIUS_BINS)
    .filter(mode => mode.probability >= MIN_PROBABILITY)
    .map(({startBin, endBin, probability, meanBin}) => {
      const computeShare = (kind: Float32Array): number =>
        computeMean(kind.subarray(startBin, endBin)) /
        computeMean(total.subarray(startBin, endBin));
      const frameLine = refineLine(
        strip,
        getBinDepthMm(GRID, meanBin),
        computeShare(soft) < 0.5,
      );
      return {
        cutEdge: strip.cutEdge,
        depthMm: frameLine.intercept,
        skewMm: frameLine.slope,
        probability,
        borderProbability: 1 - computeShare(fragment),
      };
    })
    .filter(({depthMm, skewMm}) => depthMm > Math.abs(skewMm));
}

/** Lists, for each of a card's four strips, the likely positions of the design's outermost element. */
export async function findFrameCandidates(
  strips: readonly StraightenedStrip[],
): Promise<FrameCandidate[][]> {
  const [{data, dims}] = await runModel(
    MODEL_PATH,
    sampleStripTensor(strips, GRID),
  );
  const probabilities = data.map(Math.exp);
  return strips.map((strip, index) => {
    const narrowBorder = findNarrowBorder(strip, strips[index ^ 1]);
    return narrowBorder
      ? [narrowBorder]
      : listCandidates(
          probabilities.subarray(index * dims[1], (index + 1) * dims[1]),
          strip,
        );
  });
}
