import {
  measureOffset,
  type RecognitionOptions,
  sliceTextBox,
  type TextBox,
  truncateTextBox,
} from '../../ocr';
import {isLegalLine} from '../sports/findProduct';
import {findLatestYear} from '../text/printedFields';
import type {SideReader} from './SideReader';

const MAX_THICKNESS_MM = 2.9;
// Elongations are lengths in line thicknesses.
const MIN_ELONGATION = 4.5;
const SAMPLE_ELONGATION = 11;
const MAX_ELONGATION = 38;
const MAX_LINE_COUNT = 5;
const CONDENSED_RECOGNITION: RecognitionOptions = {
  inputHeight: 32,
  stretch: 1.7,
};
// Recognizer input pixels; 100,000 take about as long as decoding two 12 MP photos.
const PIXEL_LIMIT = 230_000;
// The product line is named before these words, and what follows is boilerplate.
const NOTICE_END_PATTERN = /ARE ?(?:REG|TRADE|$)|[I ]S ?A ?R?EG/;
const STARTS_WITH_YEAR_PATTERN = /^.{0,10}\d\d/;
// A maker's notice has capitals, a year or its name. The leagues' and hologram notices are plain sentences.
const MAKER_NOTICE_PATTERN = /[A-Z]{4}|\d\d|Topps|Company/;

export function hasCopyrightYear(reader: SideReader): boolean {
  return findLatestYear(reader.lines.filter(isLegalLine)) !== null;
}

/** Returns the longest piece of each of the last lines of fine print, from the top down. */
function selectFinePrint(boxes: TextBox[]): TextBox[] {
  const pieces = boxes.filter(
    box =>
      box.length > MIN_ELONGATION * box.thickness &&
      box.thickness < MAX_THICKNESS_MM,
  );
  return pieces
    .filter(
      box =>
        !pieces.some(
          other =>
            other.length > box.length &&
            Math.abs(other.centerY - box.centerY) < box.thickness / 3,
        ),
    )
    .sort((first, second) => first.centerY - second.centerY)
    .slice(-MAX_LINE_COUNT);
}

/** The detector breaks fine print at its symbols and drops pieces, so a line is read across the width of its paragraph. */
function extendToParagraph(box: TextBox, boxes: TextBox[]): TextBox {
  const endOffsets = boxes.flatMap(other => {
    const {along, across} = measureOffset(box, other);
    const isNeighbor =
      Math.max(Math.abs(across), other.thickness) < 1.5 * box.thickness;
    return isNeighbor
      ? [-1, 1].map(sign => along + (box.length + sign * other.length) / 2)
      : [];
  });
  return sliceTextBox(
    box,
    Math.min(...endOffsets) - box.thickness,
    Math.max(...endOffsets),
  );
}

/** Reads the rest of the line whose start is `sample`, and returns its text. */
async function readRemainder(
  reader: SideReader,
  box: TextBox,
  boxes: TextBox[],
  sample: string,
): Promise<string> {
  const fullBox = truncateTextBox(
    extendToParagraph(box, boxes),
    MAX_ELONGATION,
  );
  if (
    hasCopyrightYear(reader) &&
    STARTS_WITH_YEAR_PATTERN.test(sample) &&
    fullBox.length > 2 * SAMPLE_ELONGATION * box.thickness
  ) {
    const tailBox = sliceTextBox(
      fullBox,
      (SAMPLE_ELONGATION - 1) * box.thickness,
      fullBox.length,
    );
    return (await reader.readBox(tailBox, CONDENSED_RECOGNITION)).text;
  }
  const {text} = await reader.readBox(fullBox, CONDENSED_RECOGNITION);
  // The first reading often drops a digit of the year, next to the copyright sign.
  if (STARTS_WITH_YEAR_PATTERN.test(text) && !hasCopyrightYear(reader)) {
    await reader.readBox(truncateTextBox(box, SAMPLE_ELONGATION), {
      ...CONDENSED_RECOGNITION,
      inputHeight: 48,
    });
  }
  return text;
}

/** Samples the start of each horizontal line of fine print and reads on in those that give the year, maker and product line. */
export async function readLegalLines(
  reader: SideReader,
  boxes: TextBox[],
): Promise<void> {
  for (const box of selectFinePrint(boxes)) {
    const sample = await reader.readBox(
      truncateTextBox(box, SAMPLE_ELONGATION),
      CONDENSED_RECOGNITION,
    );
    if (isLegalLine(sample) && MAKER_NOTICE_PATTERN.test(sample.text)) {
      const isSufficient =
        NOTICE_END_PATTERN.test(sample.text) ||
        reader.spentPixelCount > PIXEL_LIMIT;
      const text = isSufficient
        ? sample.text
        : await readRemainder(reader, box, boxes, sample.text);
      if (
        (isSufficient ||
          NOTICE_END_PATTERN.test(text) ||
          /PANINI ?-/.test(text)) &&
        hasCopyrightYear(reader)
      ) {
        return;
      }
    }
  }
}
