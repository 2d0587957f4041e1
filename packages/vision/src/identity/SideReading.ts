import type {QuarterTurns} from '../geometry';
import type {RecognizedText} from '../ocr';

/** One reading of a line of text. A doubtful line is read more than once, so lines can overlap. */
export interface CardLine extends RecognizedText {
  /** As a fraction of the upright card's width. */
  centerX: number;
  /** As a fraction of the upright card's height. */
  centerY: number;
  lengthMm: number;
  /** Height of the line's box, about 1.7 times the height of its capitals. */
  heightMm: number;
  isVertical: boolean;
}

/** Marks that tell Magic printings with the same text apart. */
export interface MagicFrame {
  borderColor: 'black' | 'white' | null;
  cornerRadiusMm: number;
  hasListSymbol: boolean;
}

/** The text of one side of a card. */
export interface SideReading {
  /** `rotateOutline(detection.outline, quarterTurns)` is upright. */
  quarterTurns: QuarterTurns;
  /** Size of the upright card. */
  widthMm: number;
  heightMm: number;
  /** In descending order of confidence. */
  lines: CardLine[];
  /** Text above a slabbed card, in the slab's own upright direction. */
  labelLines: CardLine[];
  /** That back is recognized by its colours and has no lines. */
  isPokemonBack: boolean;
  /** Null unless this is the front of a Magic card. */
  magicFrame: MagicFrame | null;
}

export function joinLines(lines: CardLine[]): string {
  return lines.map(line => line.text).join('\n');
}
