import {isVerticalBox, type TextBox, truncateTextBox} from '../../ocr';
import {classifyCard, STRONG_SCORE} from '../classifyCard';
import {findCardNumbers} from '../sports/findCardNumbers';
import {hasPlayerName} from '../sports/findPlayerNames';
import {hasCopyrightYear, readLegalLines} from './readLegalLines';
import type {SideReader} from './SideReader';

// A game's common back has a logo or two; a sports back has a biography or statistics.
const MAX_GAME_BACK_BOX_COUNT = 5;
const HEADER_STRIP = {heightMm: 17, pixelsPerUnit: 9};
const HEADING_ZONE = {left: 0.06, top: 0.02, right: 0.94, bottom: 0.14};
const FOOTER_STRIP = {heightMm: 15, pixelsPerUnit: 13};

// Elongations are lengths in line thicknesses.
const MAX_NUMBER_ELONGATION = 4.5;
const MIN_TABLE_ROW_BOX_COUNT = 4;
const NUMBER_BOX_COUNT = 8;
const MAX_HEADING_ELONGATION = 13;
const HEADING_BOX_COUNT = 4;
const MIN_LOGO_THICKNESS_MM = 2.9;
const SAMPLE_ELONGATION = 12;

// Recognizer input pixels; 100,000 take about as long as decoding two 12 MP photos.
const PROSE_PIXEL_LIMIT = 100_000;
const UNCLASSIFIED_PROSE_PIXEL_LIMIT = 240_000;

function sortBy(
  boxes: TextBox[],
  getRank: (box: TextBox) => number,
): TextBox[] {
  return [...boxes].sort((first, second) => getRank(first) - getRank(second));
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

/** Reads the short lines outside tables, large ones near the top or bottom edge first. */
async function readNumbers(
  reader: SideReader,
  boxes: TextBox[],
): Promise<void> {
  const shortBoxes = boxes.filter(isShort);
  const rankedBoxes = sortBy(
    shortBoxes.filter(box => !isTableCell(box, shortBoxes)),
    box =>
      Math.min(box.centerY, 1.5 * (reader.outline.heightMm - box.centerY)) -
      2 * box.thickness,
  );
  for (const box of rankedBoxes.slice(0, NUMBER_BOX_COUNT)) {
    // The detector tends to cut off a leading 1.
    await reader.readBoxCarefully(
      {...box, length: box.length + 0.3 * box.thickness},
      /^\D{0,4}\d{1,3}$/,
    );
  }
}

/** Reads lines in turn while time remains, and for longer while the sport is unknown. */
async function readProse(reader: SideReader, boxes: TextBox[]): Promise<void> {
  for (const box of boxes) {
    const {category, scores} = classifyCard(reader.lines);
    if (
      reader.spentPixelCount >
      (scores[category] >= STRONG_SCORE
        ? PROSE_PIXEL_LIMIT
        : UNCLASSIFIED_PROSE_PIXEL_LIMIT)
    ) {
      return;
    }
    await reader.readBox(truncateTextBox(box, SAMPLE_ELONGATION));
  }
}

async function isGameBack(
  reader: SideReader,
  boxes: TextBox[],
): Promise<boolean> {
  if (boxes.length > MAX_GAME_BACK_BOX_COUNT) {
    return false;
  }
  for (const box of boxes) {
    await reader.readBox(box);
  }
  const {mtg, pokemon, yugioh} = classifyCard(reader.lines).scores;
  return Math.max(mtg, pokemon, yugioh) >= STRONG_SCORE;
}

/** Reads an upright back in order of value: card number, headings, legal lines, then prose. Statistics are skipped. */
export async function readBack(reader: SideReader): Promise<void> {
  const coarseBoxes = sortBy(
    await reader.detectCardBoxes('coarse'),
    box => box.centerY / 12 - box.thickness,
  );
  if (await isGameBack(reader, coarseBoxes)) {
    return;
  }
  const {heightMm} = reader.outline;
  const headerZone = {
    left: 0,
    right: 1,
    top: -0.02,
    bottom: HEADER_STRIP.heightMm / heightMm,
  };
  // The strip's lower edge cuts the lines beyond this.
  const headerLineZone = {...headerZone, bottom: 0.85 * headerZone.bottom};
  const footerZone = {
    left: 0,
    right: 1,
    top: 1 - FOOTER_STRIP.heightMm / heightMm,
    bottom: 1,
  };
  const headerBoxes = await reader.detectBoxes(headerZone, HEADER_STRIP);
  const footerBoxes = await reader.detectBoxes(footerZone, FOOTER_STRIP);
  const hasNumber = (): boolean => findCardNumbers(reader.lines).length > 0;

  await readNumbers(reader, headerBoxes);
  const headingBoxes = [
    coarseBoxes.filter(
      box => !isShort(box) || !reader.isInZone(box, headerLineZone),
    ),
    sortBy(
      headerBoxes.filter(box => !isShort(box)),
      box => -box.thickness,
    ).slice(0, 2),
  ].flatMap(boxes =>
    boxes
      .filter(box => box.length < MAX_HEADING_ELONGATION * box.thickness)
      .slice(0, HEADING_BOX_COUNT),
  );
  for (const box of headingBoxes) {
    await reader.readBox(box);
  }
  if (!hasPlayerName(reader.lines)) {
    await reader.readRows(HEADING_ZONE, 1);
  }
  // With the number known, the only short lines of interest are the maker's and the league's logos.
  await readNumbers(
    reader,
    footerBoxes.filter(
      box => !hasNumber() || box.thickness > MIN_LOGO_THICKNESS_MM,
    ),
  );
  await readLegalLines(
    reader,
    footerBoxes.filter(box => !isVerticalBox(box)),
  );
  if (!hasNumber() || !hasCopyrightYear(reader)) {
    // Some designs put the number mid-height or run the copyright along a side.
    const fineBoxes = await reader.detectCardBoxes('fine');
    await readNumbers(reader, hasNumber() ? [] : fineBoxes);
    await readLegalLines(reader, hasCopyrightYear(reader) ? [] : fineBoxes);
  }
  await readProse(
    reader,
    coarseBoxes.filter(box => !isShort(box) && !headingBoxes.includes(box)),
  );
}
