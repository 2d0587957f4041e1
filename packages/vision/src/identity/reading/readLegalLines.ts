import {
  isVerticalBox,
  type RecognitionOptions,
  sliceTextBox,
  type TextBox,
  truncateTextBox,
} from '../../ocr';
import {isLegalLine} from '../sports/findProduct';
import {findLatestYear} from '../text/printedFields';
import type {SideReader} from './SideReader';

const MAX_THICKNESS_MM = 2.9;
const MAX_EDGE_DISTANCE_MM = 22;
// Elongations are lengths in line thicknesses.
const MIN_ELONGATION = 4.5;
const SAMPLE_ELONGATION = 12;
const MAX_LINE_COUNT = 5;
const CONDENSED_RECOGNITION: RecognitionOptions = {
  inputHeight: 32,
  stretch: 1.7,
};
// Recognizer input pixels; 100,000 take about as long as decoding two 12 MP photos.
const PIXEL_LIMIT = 230_000;
// The product line is named before these words or, by Panini, after them. What follows is boilerplate.
const NOTICE_END_PATTERN = /ARE ?(?:REG|TRADE)|[I ]S ?A ?R?EG|PANINI ?-/;

export function hasCopyrightYear(reader: SideReader): boolean {
  return findLatestYear(reader.lines.filter(isLegalLine)) !== null;
}

/** Returns the longest piece of each line of fine print along the bottom or a side, from the top down. */
function selectFinePrint({outline}: SideReader, boxes: TextBox[]): TextBox[] {
  const measureEdgeDistance = (box: TextBox): number =>
    isVerticalBox(box)
      ? Math.min(box.centerX, outline.widthMm - box.centerX)
      : outline.heightMm - box.centerY;
  const pieces = boxes.filter(
    box =>
      box.length > MIN_ELONGATION * box.thickness &&
      box.thickness < MAX_THICKNESS_MM &&
      measureEdgeDistance(box) < MAX_EDGE_DISTANCE_MM,
  );
  const isSameRow = (box: TextBox, other: TextBox): boolean =>
    !isVerticalBox(box) &&
    !isVerticalBox(other) &&
    Math.abs(other.centerY - box.centerY) < box.thickness / 3;
  return pieces
    .filter(
      box =>
        !pieces.some(
          other => other.length > box.length && isSameRow(box, other),
        ),
    )
    .sort(
      (first, second) =>
        measureEdgeDistance(second) - measureEdgeDistance(first),
    )
    .slice(-MAX_LINE_COUNT);
}

/** The detector breaks fine print at its symbols and drops pieces, so a line is read across the width of its paragraph. */
function extendToParagraph(box: TextBox, boxes: TextBox[]): TextBox {
  if (isVerticalBox(box)) {
    return box;
  }
  const neighbors = boxes.filter(
    other =>
      !isVerticalBox(other) &&
      other.thickness < 1.5 * box.thickness &&
      Math.abs(other.centerY - box.centerY) < 1.5 * box.thickness,
  );
  const left = Math.min(
    ...neighbors.map(other => other.centerX - other.length / 2),
  );
  const right = Math.max(
    ...neighbors.map(other => other.centerX + other.length / 2),
  );
  const start = box.centerX - box.length / 2;
  return sliceTextBox(box, left - start - box.thickness, right - start);
}

/** Samples the start of each line of fine print and reads in full those that give the year, maker and product line. */
export async function readLegalLines(
  reader: SideReader,
  boxes: TextBox[],
): Promise<void> {
  for (const box of selectFinePrint(reader, boxes)) {
    const isSampled =
      box.length > 2 * SAMPLE_ELONGATION * box.thickness && !isVerticalBox(box);
    if (
      isSampled &&
      !isLegalLine(
        await reader.readBox(
          truncateTextBox(box, SAMPLE_ELONGATION),
          CONDENSED_RECOGNITION,
        ),
      )
    ) {
      continue;
    }
    const fullBox = extendToParagraph(box, boxes);
    const line = await reader.readBox(fullBox, CONDENSED_RECOGNITION);
    // The year follows the copyright sign, where the first reading often drops a digit.
    if (/^.{0,10}\d\d/.test(line.text) && !hasCopyrightYear(reader)) {
      await reader.readBox(truncateTextBox(box, SAMPLE_ELONGATION), {
        ...CONDENSED_RECOGNITION,
        inputHeight: 48,
      });
    }
    if (
      reader.spentPixelCount > PIXEL_LIMIT ||
      (NOTICE_END_PATTERN.test(line.text) && hasCopyrightYear(reader))
    ) {
      return;
    }
  }
}
