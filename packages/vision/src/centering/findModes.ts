import {findMaximumIndex} from '../math';

/** A peak of a discrete distribution, covering the bins from `startBin` up to, but excluding, `endBin`. */
export interface Mode {
  startBin: number;
  endBin: number;
  probability: number;
  meanBin: number;
}

/** Returns the `modeCount` highest peaks of `probabilities`. No bin counts towards two of them. */
export function findModes(
  probabilities: Float32Array,
  modeCount: number,
  radiusBins: number,
): Mode[] {
  const remaining = probabilities.slice();
  return Array.from({length: modeCount}, () => {
    const peakBin = findMaximumIndex(remaining);
    const startBin = Math.max(0, peakBin - radiusBins);
    const endBin = Math.min(remaining.length, peakBin + radiusBins + 1);
    let probability = 0;
    let moment = 0;
    for (let bin = startBin; bin < endBin; bin++) {
      probability += remaining[bin];
      moment += remaining[bin] * bin;
    }
    remaining.fill(0, startBin, endBin);
    return {
      startBin,
      endBin,
      probability,
      meanBin: probability > 0 ? moment / probability : peakBin,
    };
  });
}
