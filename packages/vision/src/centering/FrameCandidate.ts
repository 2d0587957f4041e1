import type {StripLine} from './borderStrip';

/** A possible position of the design's outermost element along one card edge. */
export interface FrameCandidate {
  cutEdge: StripLine;
  frameLine: StripLine;
  /** Mean distance between the two lines. */
  depthMm: number;
  /** An edge's probabilities sum to at most 1; the remainder means that there is nothing to measure. */
  probability: number;
  /** Probability that this is the inner line of a border, rather than a logo, text or a fragment of a frame. */
  borderProbability: number;
}
