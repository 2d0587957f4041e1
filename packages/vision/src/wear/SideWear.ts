import type {BoundingBox, CardSide} from '@mintgauge/core';

/** One measured patch of wear. */
export interface WearMark {
  kind: 'corner_whitening' | 'edge_whitening' | 'scratch';
  areaMm2: number;
  /** Clockwise from the top left of the side's own upright image. */
  cornerIndex?: number;
  boundingBox: BoundingBox;
}

export interface SideWear {
  side: CardSide;
  marks: WearMark[];
}
