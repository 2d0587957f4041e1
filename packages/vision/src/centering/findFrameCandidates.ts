import {clamp, computeMedian, interpolatePeakPosition} from '../math';
import {SEGMENT_COUNT} from './borderStrip';
import {computeGaussian} from './computeGaussian';
import type {FrameCandidate} from './FrameCandidate';
import type {StraightenedStrip} from './straightenStrip';

const BIN_MM = 0.025;
const BIN_COUNT = 400;
const MIN_DEPTH_MM = 0.5;
const LINE_SIGMA_MM = 0.04;
const KERNEL_RADIUS_BINS = 5;
/** Support above the strip's median at which a line is accepted with probability 0.5. */
const HALF_PROBABILITY_SUPPORT = 0.16;
const MAX_ACCEPTANCE = 0.97;
const MIN_PROBABILITY = 0.005;

/** Lists the straight lines of a strip. Each is the frame if it is well supported and no line outside it is. */
export function findFrameCandidates({
  steps,
}: StraightenedStrip): FrameCandidate[] {
  const supports = new Float32Array(BIN_COUNT);
  for (const {depthMm, weight} of steps) {
    const centerBin = Math.round(depthMm / BIN_MM);
    const endBin = Math.min(BIN_COUNT - 1, centerBin + KERNEL_RADIUS_BINS);
    for (
      let bin = Math.max(0, centerBin - KERNEL_RADIUS_BINS);
      bin <= endBin;
      bin++
    ) {
      supports[bin] +=
        (weight * computeGaussian(bin * BIN_MM - depthMm, LINE_SIGMA_MM)) /
        SEGMENT_COUNT;
    }
  }
  const medianSupport = computeMedian(supports);
  const candidates: FrameCandidate[] = [];
  let remainingProbability = 1;
  for (let bin = MIN_DEPTH_MM / BIN_MM; bin < BIN_COUNT - 1; bin++) {
    if (
      supports[bin] >
      Math.max(medianSupport, supports[bin - 1], supports[bin + 1])
    ) {
      const support = supports[bin] - medianSupport;
      const odds = (support / HALF_PROBABILITY_SUPPORT) ** 3;
      const probability =
        remainingProbability * Math.min(MAX_ACCEPTANCE, odds / (1 + odds));
      candidates.push({
        depthMm: interpolatePeakPosition(supports, bin) * BIN_MM,
        probability,
        borderProbability:
          probability * clamp(support / HALF_PROBABILITY_SUPPORT - 1, 0, 1),
      });
      remainingProbability -= probability;
    }
  }
  return candidates.filter(
    candidate => candidate.probability >= MIN_PROBABILITY,
  );
}
