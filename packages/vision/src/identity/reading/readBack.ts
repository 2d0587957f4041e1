import {
  isCoveredBy,
  isVerticalBox,
  type RecognitionOptions,
  type TextBox,
  truncateTextBox,
} from '../../ocr';
import {classifyCard, STRONG_SCORE} from '../classifyCard';
import {isLegalLine} from '../sports/findProduct';
import {findLatestYear} from '../text/printedFields';
import type {SideReader} from './SideReader';

// A game's common back has a logo or two; a sports back has a biography or statistics.
const MAX_GAME_BACK_BOX_COUNT = 5;
const MAX_NUMBER_ELONGATION = 4.5;
const MIN_TABLE_ROW_BOX_COUNT = 4;
const NUMBER_BOX_COUNT = 10;
const HEADING_BOX_COUNT = 5;
const MIN_COARSE_HEADING_MM = 4.5;
const MAX_HEADING_ELONGATION = 13;
const MAX_FINE_PRINT_THICKNESS_MM = 2.9;
const MAX_FINE_PRINT_EDGE_DISTANCE_MM = 19;
const MAX_FINE_PRINT_BOX_COUNT = 6;
const CONDENSED_RECOGNITION: RecognitionOptions = {
  inputHeight: 32,
  stretch: 1.8,
};
const HEAD_ELONGATION = 10;
const BODY_ELONGATION = 12;
// Recognizer input pixels; 100,000 take about as long as decoding two 12 MP photos.
const FINE_PRINT_PIXEL_LIMIT = 220_000;
const BODY_PIXEL_LIMIT = 180_000;
const UNCLASSIFIED_PIXEL_LIMIT = 280_000;

function isClassified(reader: SideReader): boolean {
  const {category, scores} = classifyCard(reader.lines);
  return scores[category] >= STRONG_SCORE;
}

function isShort(box: TextBox): boolean {
  return box.length < MAX_NUMBER_ELONGATION * box.thickness;
}

function isTableCell(box: TextBox, shortBoxes: TextBox[]): boolean {
  const rowBoxes = shortBoxes.filter(
    other =>
      Math.abs(other.centerY - box.centerY) < box.thickness / 3 &&
      other.thickness > 0.75 * box.thickness,
  );
  return rowBoxes.length >= MIN_TABLE_ROW_BOX_COUNT;
}

function sortBy(
  boxes: TextBox[],
  getRank: (box: TextBox) => number,
): TextBox[] {
  return [...boxes].sort((first, second) => getRank(first) - getRank(second));
}

/** Samples the start of each long line, then reads in full those in which the maker writes about itself. */
async function readFinePrint(
  reader: SideReader,
  boxes: TextBox[],
): Promise<void> {
  const makerBoxes: TextBox[] = [];
  const otherBoxes: TextBox[] = [];
  for (const box of boxes.slice(0, MAX_FINE_PRINT_BOX_COUNT)) {
    const isSampled =
      box.length > 2 * HEAD_ELONGATION * box.thickness && !isVerticalBox(box);
    const isMakerLine =
      !isSampled ||
      isLegalLine(
        await reader.readBox(
          truncateTextBox(box, HEAD_ELONGATION),
          CONDENSED_RECOGNITION,
        ),
      );
    (isMakerLine ? makerBoxes : otherBoxes).unshift(box);
  }
  for (const box of [...makerBoxes, ...otherBoxes]) {
    const isNeeded =
      makerBoxes.includes(box) ||
      findLatestYear(reader.lines.filter(isLegalLine)) === null;
    if (isNeeded && reader.spentPixelCount < FINE_PRINT_PIXEL_LIMIT) {
      await reader.readBox(box, CONDENSED_RECOGNITION);
    }
  }
}

/**
 * Reads an upright back in order of value: isolated short lines (the card number), headings (the name), the legal
 * lines (year, maker and league), then prose. Statistics are skipped.
 */
export async function readBack(reader: SideReader): Promise<void> {
  const coarseBoxes = await reader.detectCardBoxes('coarse');
  if (coarseBoxes.length <= MAX_GAME_BACK_BOX_COUNT) {
    for (const box of coarseBoxes) {
      await reader.readBox(box);
    }
    const {mtg, pokemon, yugioh} = classifyCard(reader.lines).scores;
    if (Math.max(mtg, pokemon, yugioh) >= STRONG_SCORE) {
      return;
    }
  }
  const {widthMm, heightMm} = reader.outline;
  const measureSideDistance = (box: TextBox): number =>
    Math.min(box.centerX, widthMm - box.centerX);
  const measureFooterDistance = (box: TextBox): number =>
    isVerticalBox(box) ? measureSideDistance(box) : heightMm - box.centerY;
  const fineBoxes = await reader.detectCardBoxes('fine');
  // Large, thin or outlined letters are found only at the coarse scale.
  const boxes = [
    ...fineBoxes,
    ...coarseBoxes.filter(
      box =>
        box.thickness > MIN_COARSE_HEADING_MM &&
        !fineBoxes.some(cover => isCoveredBy(box, cover, 1)),
    ),
  ];
  const shortBoxes = boxes.filter(isShort);
  const longBoxes = boxes.filter(box => !isShort(box));

  const numberBoxes = sortBy(
    shortBoxes.filter(box => !isTableCell(box, shortBoxes)),
    box =>
      Math.min(box.centerY, 1.5 * (heightMm - box.centerY)) - 2 * box.thickness,
  ).slice(0, NUMBER_BOX_COUNT);
  const finePrintBoxes = sortBy(
    longBoxes.filter(
      box =>
        box.thickness < MAX_FINE_PRINT_THICKNESS_MM &&
        measureFooterDistance(box) < MAX_FINE_PRINT_EDGE_DISTANCE_MM,
    ),
    measureFooterDistance,
  );
  const otherBoxes = sortBy(
    longBoxes.filter(box => !finePrintBoxes.includes(box)),
    box => box.centerY / 20 - box.thickness,
  );
  const headingBoxes = otherBoxes
    .filter(box => box.length < MAX_HEADING_ELONGATION * box.thickness)
    .slice(0, HEADING_BOX_COUNT);

  for (const box of [...numberBoxes, ...headingBoxes]) {
    await reader.readBox(box);
  }
  await readFinePrint(reader, finePrintBoxes);
  for (const box of otherBoxes.filter(other => !headingBoxes.includes(other))) {
    if (
      reader.spentPixelCount >
      (isClassified(reader) ? BODY_PIXEL_LIMIT : UNCLASSIFIED_PIXEL_LIMIT)
    ) {
      return;
    }
    await reader.readBox(truncateTextBox(box, BODY_ELONGATION));
  }
}
