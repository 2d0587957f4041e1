import type {QuarterTurns} from '../geometry';
import type {RecognizedText} from '../ocr';

/** One line of text. Positions are fractions of the upright card. */
export interface CardLine extends RecognizedText {
  centerX: number;
  centerY: number;
  lengthMm: number;
  /** Height of the line's box, about 1.6 times the height of its capitals. */
  heightMm: number;
  isVertical: boolean;
}

/** The text of one side of a card. */
export interface SideReading {
  /** `rotateOutline(detection.outline, quarterTurns)` is upright. */
  quarterTurns: QuarterTurns;
  /** From top to bottom. */
  lines: CardLine[];
}
