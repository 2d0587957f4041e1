import {
  isCoveredBy,
  isVerticalBox,
  reverseTextBox,
  type TextBox,
  truncateTextBox,
} from '../../ocr';
import {classifyCard, STRONG_SCORE} from '../classifyCard';
import {findCardNumbers} from '../sports/findCardNumbers';
import {hasPlayerName} from '../sports/findPlayerNames';
import {hasCopyrightYear, readLegalLines} from './readLegalLines';
import type {SideReader} from './SideReader';

// A game's common back has a logo or two; a sports back has a biography or statistics.
const MAX_GAME_BACK_BOX_COUNT = 5;
const HEADER_STRIP = {heightMm: 17, pixelsPerUnit: 9};
const SIDE_STRIP_HEIGHT_MM = 10;
const HEADING_ZONE = {left: 0.06, top: 0.02, right: 0.94, bottom: 0.14};
const FOOTER_STRIP = {heightMm: 15, pixelsPerUnit: 13};

// Elongations are lengths in line thicknesses.
const MAX_NUMBER_ELONGATION = 4.5;
const MAX_NUMBER_THICKNESS_MM = 12;
const MIN_TABLE_ROW_BOX_COUNT = 4;
const NUMBER_BOX_COUNT = 8;
const MAX_HEADING_ELONGATION = 13;
const MIN_HEADING_ELONGATION = 2.5;
const HEADING_BOX_COUNT = 5;
const MIN_LOGO_THICKNESS_MM = 2.9;
const SAMPLE_ELONGATION = 12;

// Recognizer input pixels; 100,000 take about as long as decoding two 12 MP photos.
const PROSE_PIXEL_LIMIT = 100_000;
const UNCLASSIFIED_PROSE_PIXEL_LIMIT = 240_000;

function sortBoxes(
  boxes: TextBox[],
  getRank: (box: TextBox) => number,
): TextBox[] {
  return [...boxes].sort((first, second) => getRank(first) - getRank(second));
}

function isShort(box: TextBox): boolean {
  return box.length < MAX_NUMBER_ELONGATION * box.thickness;
}

function rankHeading(box: TextBox): number {
  return box.centerY / 12 - box.thickness;
}

function hasNumber(reader: SideReader): boolean {
  return findCardNumbers(reader.lines).length > 0;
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
  const shortBoxes = boxes.filter(
    box => isShort(box) && box.thickness < MAX_NUMBER_THICKNESS_MM,
  );
  const rankedBoxes = sortBoxes(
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

async function detectFooterBoxes(
  reader: SideReader,
  stripHeightMm: number,
): Promise<TextBox[]> {
  const zone = {
    left: 0,
    right: 1,
    top: 1 - stripHeightMm / reader.outline.heightMm,
    bottom: 1,
  };
  return (await reader.detectBoxes(zone, FOOTER_STRIP)).filter(
    box => !isVerticalBox(box),
  );
}

/** Some designs run the copyright notice along the right or left edge. */
async function readSideNotices(reader: SideReader): Promise<void> {
  for (const quarterTurns of [1, 3] as const) {
    const sideReader = reader.createRotatedReader(quarterTurns);
    const boxes = await detectFooterBoxes(sideReader, SIDE_STRIP_HEIGHT_MM);
    const longestBox = sortBoxes(boxes, box => -box.length).find(
      box => !isShort(box),
    );
    const isReversed =
      longestBox !== undefined && (await sideReader.isReversed(longestBox));
    await readLegalLines(
      sideReader,
      isReversed ? boxes.map(reverseTextBox) : boxes,
    );
    reader.lines.push(
      ...sideReader.lines.map(line => ({
        ...line,
        centerX: quarterTurns === 1 ? line.centerY : 1 - line.centerY,
        centerY: quarterTurns === 1 ? 1 - line.centerX : line.centerX,
        isVertical: true,
      })),
    );
    if (hasCopyrightYear(reader)) {
      return;
    }
  }
}

async function readHeader(
  reader: SideReader,
  coarseBoxes: TextBox[],
): Promise<void> {
  const zone = {
    left: 0,
    right: 1,
    top: -0.02,
    bottom: HEADER_STRIP.heightMm / reader.outline.heightMm,
  };
  const boxes = await reader.detectBoxes(zone, HEADER_STRIP);
  await readNumbers(reader, boxes);
  const headingBoxes = sortBoxes(
    [...boxes, ...coarseBoxes].filter(
      box =>
        box.length > MIN_HEADING_ELONGATION * box.thickness &&
        box.length < MAX_HEADING_ELONGATION * box.thickness,
    ),
    rankHeading,
  );
  const distinctBoxes = headingBoxes.filter(
    (box, index) =>
      !headingBoxes.slice(0, index).some(cover => isCoveredBy(box, cover, 1)),
  );
  for (const box of distinctBoxes.slice(0, HEADING_BOX_COUNT)) {
    await reader.readBox(box);
  }
  if (!hasPlayerName(reader.lines)) {
    await reader.readRows(HEADING_ZONE, 1);
  }
}

/** Reads an upright back in order of value: card number, headings, legal lines, then prose. Statistics are skipped. */
export async function readBack(reader: SideReader): Promise<void> {
  const coarseBoxes = await reader.detectCardBoxes('coarse');
  if (await isGameBack(reader, coarseBoxes)) {
    return;
  }
  await readHeader(reader, coarseBoxes);
  const footerBoxes = await detectFooterBoxes(reader, FOOTER_STRIP.heightMm);
  // With the number known, the only short lines of interest are the maker's and the league's logos.
  await readNumbers(
    reader,
    hasNumber(reader)
      ? footerBoxes.filter(box => box.thickness > MIN_LOGO_THICKNESS_MM)
      : [
          ...footerBoxes,
          ...coarseBoxes.filter(box => box.centerY > HEADER_STRIP.heightMm),
        ],
  );
  if (!hasNumber(reader)) {
    await readNumbers(
      reader,
      (await reader.detectCardBoxes('fine')).filter(
        box => box.centerY < reader.outline.heightMm - FOOTER_STRIP.heightMm,
      ),
    );
  }
  await readLegalLines(reader, footerBoxes);
  if (!hasCopyrightYear(reader)) {
    await readSideNotices(reader);
  }
  await readProse(
    reader,
    sortBoxes(
      coarseBoxes.filter(box => !isShort(box)),
      rankHeading,
    ),
  );
}
