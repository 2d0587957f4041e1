import type {CutEdge} from './locateCutEdges';

/** A possible position of the design's outermost element along one card edge. */
export interface FrameCandidate {
  cutEdge: CutEdge;
  /** Distance from `cutEdge` at the middle of the edge. */
  depthMm: number;
  /** Growth of that distance from the middle to the bottom or right end of the edge. */
  skewMm: number;
  /** An edge's probabilities sum to at most 1; the remainder means that there is nothing to measure. */
  probability: number;
  /** Probability that this is the inner line of a border, rather than a logo, text or a fragment of a frame. */
  borderProbability: number;
}
