import type {CardSide, Defect} from '@mintgauge/core';
import type {Rectangle} from '../geometry';
import type {CornerMeasurement} from './wearModel';

export type DefectKind = Defect['kind'];

/** One located instance of wear. */
export interface WearMark {
  kind: DefectKind;
  /** Millimetres of radius for rounding and of length for a crease or scratch; otherwise square millimetres. */
  size: number;
  /** Measured from the top left corner of the card in its report image. */
  boundsMm: Rectangle;
}

/** How one side was photographed and how it lies in its report image. */
export interface SideCapture {
  side: CardSide;
  sourcePixelsPerMm: number;
  /** Clockwise quarter turns from the photo to the report image. */
  quarterTurnCount: number;
  widthMm: number;
  heightMm: number;
  marginMm: number;
}

export interface SideWear extends SideCapture {
  /** Clockwise from the top left of this side's report image. */
  corners: CornerMeasurement[];
  /** Edge and surface wear. Corner marks depend on both sides, so `scoreWear` derives them. */
  marks: WearMark[];
}
