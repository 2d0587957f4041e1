import {isSportsCategory} from '@mintgauge/core';
import {isVerticalBox, type TextBox, truncateTextBox} from '../../ocr';
import {type Classification, classifyCard, STRONG_SCORE} from '../classifyCard';
import {hasJapaneseFooter} from '../games/readPokemonFields';
import {findLatestYear} from '../text/printedFields';
import {RELIABLE_CONFIDENCE, type SideReader, type Zone} from './SideReader';

const HEADER_ZONE: Zone = {left: 0, top: 0, right: 0.78, bottom: 0.15};
const FOOTER_ZONE: Zone = {left: 0, top: 0.89, right: 1, bottom: 1.01};
// The same area as the detector sees it, without the lines that its top edge cuts.
const FOOTER_LINE_ZONE: Zone = {...FOOTER_ZONE, top: 0.905};
// Where Magic and Yu-Gi-Oh! print the name. Embossed and foil names are often legible but not detected.
const TITLE_BAR_ZONES = {
  mtg: {left: 0.055, top: 0.04, right: 0.78, bottom: 0.1},
  yugioh: {left: 0.065, top: 0.045, right: 0.84, bottom: 0.12},
};
const POKEDEX_LINE_ZONE: Zone = {
  left: 0.1,
  top: 0.46,
  right: 0.7,
  bottom: 0.52,
};
const YUGIOH_NUMBER_ZONE: Zone = {left: 0.6, top: 0.68, right: 1, bottom: 0.79};
const YUGIOH_NUMBER_LINE_ZONE: Zone = {
  left: 0.68,
  top: 0.7,
  right: 0.95,
  bottom: 0.755,
};

// The detector needs about 10 pixels per capital, and collector numbers are 1 mm high.
const FINE_PRINT_PIXELS_PER_MM = 12;
const TITLE_PIXELS_PER_MM = 9;
// The start of a rules line says as much about the game as all of it.
const BODY_ELONGATION = 9;
// Longer footer lines are flavour text or a copyright notice, which one reading serves.
const MAX_CODE_ELONGATION = 12;
const MAX_CODE_BOX_COUNT = 10;
const MAX_NOTICE_BOX_COUNT = 3;
// Doubtful readings that are worth a second one.
const CODE_PATTERN =
  /^(?!.*\d{4}.*\p{L}{4})(?:.*\d.*[\d/]|.*[A-Za-z]\d|\W*[A-Z]{3}.{0,4}$)/u;
const DAMAGED_NOTICE_PATTERN = /Wiz.*\d\W*$/;
const WORD_PATTERN = /[A-Za-z]{4}/;
// Recognizer input pixels; 100,000 take about as long as decoding two 12 MP photos.
const SURVEY_PIXEL_BUDGET = 110_000;
const TOTAL_PIXEL_BUDGET = 240_000;

function isGameCard({category, scores}: Classification): boolean {
  return !isSportsCategory(category) && scores[category] >= STRONG_SCORE;
}

/** Reads the header, then the largest lines, until the card is known to be a game card. */
async function surveyCard(reader: SideReader, boxes: TextBox[]): Promise<void> {
  const bodyBoxes = boxes
    .filter(box => !reader.isInZone(box, FOOTER_LINE_ZONE))
    .sort(
      (first, second) =>
        second.length * second.thickness - first.length * first.thickness,
    );
  const pixelLimit = reader.spentPixelCount + SURVEY_PIXEL_BUDGET;
  for (const box of bodyBoxes) {
    if (
      reader.spentPixelCount > pixelLimit ||
      isGameCard(classifyCard(reader.lines))
    ) {
      return;
    }
    const isRulesLine =
      box.centerY > 0.5 * reader.outline.heightMm && boxes.length > 8;
    await reader.readBox(
      isRulesLine ? truncateTextBox(box, BODY_ELONGATION) : box,
    );
  }
}

/** Reads the codes in the footer, then its long lines from the bottom up to the copyright notice. */
async function readFooter(reader: SideReader): Promise<void> {
  const boxes = (
    await reader.detectBoxes(FOOTER_ZONE, FINE_PRINT_PIXELS_PER_MM)
  )
    .filter(
      box => reader.isInZone(box, FOOTER_LINE_ZONE) && !isVerticalBox(box),
    )
    .sort((first, second) => second.centerY - first.centerY);
  const codeBoxes = boxes.filter(
    box => box.length < MAX_CODE_ELONGATION * box.thickness,
  );
  for (const box of codeBoxes.slice(0, MAX_CODE_BOX_COUNT)) {
    await reader.readBoxCarefully(box, CODE_PATTERN);
  }
  for (const box of boxes
    .filter(other => !codeBoxes.includes(other))
    .slice(0, MAX_NOTICE_BOX_COUNT)) {
    if (findLatestYear(reader.lines) === null) {
      await reader.readBoxCarefully(box, DAMAGED_NOTICE_PATTERN);
    }
  }
}

/** Reads the horizontal boxes in `zone` and returns the confidence of the longest one. */
async function readZone(
  reader: SideReader,
  boxes: TextBox[],
  zone: Zone,
): Promise<number> {
  let confidence = 0;
  const zoneBoxes = boxes.filter(
    box => reader.isInZone(box, zone) && !isVerticalBox(box),
  );
  for (const box of zoneBoxes.sort(
    (first, second) => first.length - second.length,
  )) {
    ({confidence} = await reader.readBoxCarefully(box));
  }
  return confidence;
}

async function readGameZones(
  reader: SideReader,
  boxes: TextBox[],
  {category, otherGame}: Classification,
): Promise<void> {
  if (category === 'pokemon' && hasJapaneseFooter(reader.lines)) {
    // The model reads no kana, so the Pokédex number stands in for the name.
    for (const box of boxes.filter(other =>
      reader.isInZone(other, POKEDEX_LINE_ZONE),
    )) {
      await reader.readBox(truncateTextBox(box, BODY_ELONGATION));
    }
    return;
  }
  const [top, bottom] =
    category === 'other_tcg' && otherGame !== null
      ? otherGame.nameRange
      : [HEADER_ZONE.top, HEADER_ZONE.bottom];
  const nameZone = {...HEADER_ZONE, top, bottom};
  let confidence = await readZone(reader, boxes, nameZone);
  if (confidence < RELIABLE_CONFIDENCE) {
    const searchZone = {
      left: 0,
      right: 1,
      top: top - 0.02,
      bottom: bottom + 0.02,
    };
    confidence = await readZone(
      reader,
      await reader.detectBoxes(searchZone, TITLE_PIXELS_PER_MM),
      nameZone,
    );
  }
  if (
    confidence < RELIABLE_CONFIDENCE &&
    (category === 'mtg' || category === 'yugioh')
  ) {
    await reader.readBoxCarefully(reader.createBox(TITLE_BAR_ZONES[category]));
  }
  if (category === 'yugioh') {
    await readZone(
      reader,
      await reader.detectBoxes(YUGIOH_NUMBER_ZONE, FINE_PRINT_PIXELS_PER_MM),
      YUGIOH_NUMBER_LINE_ZONE,
    );
  }
}

/** Sports fronts have few lines, but in foil, script and logos, which one scale alone often misses. */
async function readSecondPass(reader: SideReader): Promise<void> {
  const boxes = await reader.detectCardBoxes('fine');
  for (const box of boxes.sort(
    (first, second) => second.length - first.length,
  )) {
    if (reader.spentPixelCount < TOTAL_PIXEL_BUDGET) {
      await reader.readBoxCarefully(box, WORD_PATTERN);
    }
  }
}

/** Reads the lines of an upright front that can bear on its identity. */
export async function readFront(reader: SideReader): Promise<void> {
  const boxes = await reader.detectCardBoxes('coarse');
  await readFooter(reader);
  await surveyCard(reader, boxes);
  const classification = classifyCard(reader.lines);
  const hasKnownLayout =
    classification.category !== 'other_tcg' ||
    classification.otherGame !== null;
  if (isGameCard(classification) && hasKnownLayout) {
    await readGameZones(reader, boxes, classification);
  } else {
    await readSecondPass(reader);
  }
}
