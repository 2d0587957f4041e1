import {isSportsCategory} from '@mintgauge/core';
import {isVerticalBox, type TextBox, truncateTextBox} from '../../ocr';
import {type Classification, classifyCard, STRONG_SCORE} from '../classifyCard';
import {hasJapaneseFooter} from '../games/readPokemonFields';
import {hasPlayerName} from '../sports/findPlayerNames';
import {findLatestYear} from '../text/printedFields';
import {
  DETECTION_SCALES,
  RELIABLE_CONFIDENCE,
  type SideReader,
  type Zone,
} from './SideReader';

const HEADER_ZONE: Zone = {left: 0, top: 0, right: 0.78, bottom: 0.15};
const FOOTER_ZONE: Zone = {left: 0, top: 0.89, right: 1, bottom: 1.01};
// The same area as the detector sees it, without the lines that its top edge cuts.
const FOOTER_LINE_ZONE: Zone = {...FOOTER_ZONE, top: 0.905};
// Where Magic and Yu-Gi-Oh! print the name. Embossed and foil names are often legible but not detected.
const TITLE_BAR_ZONES = {
  mtg: [
    {left: 0.055, top: 0.04, right: 0.62, bottom: 0.092},
    {left: 0.065, top: 0.05, right: 0.78, bottom: 0.11},
  ],
  yugioh: [{left: 0.065, top: 0.045, right: 0.84, bottom: 0.12}],
};
const POKEMON_TITLE_ZONE: Zone = {
  left: 0.07,
  top: 0.025,
  right: 0.62,
  bottom: 0.125,
};
const MIN_TITLE_ELONGATION = 1.5;
const MIN_TITLE_THICKNESS_MM = 3.1;
const MAX_TITLE_BOX_COUNT = 5;
const MAGIC_NOTICE_ZONE: Zone = {
  left: 0.06,
  top: 0.935,
  right: 0.78,
  bottom: 0.975,
};
const NAME_PLATE_ZONE: Zone = {left: 0.06, top: 0.8, right: 0.94, bottom: 0.99};
const POKEDEX_LINE_ZONE: Zone = {
  left: 0.1,
  top: 0.46,
  right: 0.7,
  bottom: 0.52,
};
const YUGIOH_NUMBER_ZONE: Zone = {left: 0.6, top: 0.68, right: 1, bottom: 0.79};
const YUGIOH_NUMBER_LINE_ZONE: Zone = {
  left: 0.69,
  top: 0.712,
  right: 0.93,
  bottom: 0.758,
};

const YUGIOH_NUMBER_THICKNESS_MM = 2.5;
const MAX_YUGIOH_NUMBER_THICKNESS_MM = 3.5;

// Collector numbers are 1 mm high.
const FINE_PRINT_DETECTION = {pixelsPerUnit: 12};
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
const CLASSIFICATION_PIXEL_BUDGET = 110_000;
const TOTAL_PIXEL_BUDGET = 240_000;

function isGameCard({category, scores}: Classification): boolean {
  return !isSportsCategory(category) && scores[category] >= STRONG_SCORE;
}

/** Reads the largest lines until the card is known to be a game card. */
async function readLargestLines(
  reader: SideReader,
  boxes: TextBox[],
): Promise<void> {
  const bodyBoxes = boxes
    .filter(box => !reader.isInZone(box, FOOTER_LINE_ZONE))
    .sort(
      (first, second) =>
        second.length * second.thickness - first.length * first.thickness,
    );
  const pixelLimit = reader.spentPixelCount + CLASSIFICATION_PIXEL_BUDGET;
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
  const boxes = (await reader.detectBoxes(FOOTER_ZONE, FINE_PRINT_DETECTION))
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

/** Reads the horizontal boxes in `zone` and returns whether the tallest gave a reliable title. */
async function readTitleBoxes(
  reader: SideReader,
  boxes: TextBox[],
  zone: Zone,
): Promise<boolean> {
  let confidence = 0;
  const zoneBoxes = boxes.filter(
    box =>
      reader.isInZone(box, zone) &&
      !isVerticalBox(box) &&
      box.length > MIN_TITLE_ELONGATION * box.thickness,
  );
  for (const box of zoneBoxes
    .sort((first, second) => first.thickness - second.thickness)
    .slice(-MAX_TITLE_BOX_COUNT)) {
    const paddedBox = {...box, length: box.length + 0.3 * box.thickness};
    ({confidence} = await (box.thickness < MIN_TITLE_THICKNESS_MM
      ? reader.readBox(paddedBox)
      : reader.readBoxCarefully(paddedBox)));
  }
  return confidence >= RELIABLE_CONFIDENCE;
}

/** The number is black on a dark frame, where the detector often finds only part of it. */
async function readYugiohNumber(reader: SideReader): Promise<void> {
  const boxes = await reader.detectBoxes(YUGIOH_NUMBER_ZONE, {
    ...FINE_PRINT_DETECTION,
    contrastGain: 2.2,
  });
  const fragment = boxes.find(
    box =>
      reader.isInZone(box, YUGIOH_NUMBER_LINE_ZONE) &&
      box.thickness < MAX_YUGIOH_NUMBER_THICKNESS_MM,
  );
  const reading =
    fragment &&
    (await reader.readBox({
      ...fragment,
      length: fragment.length + fragment.thickness / 2,
    }));
  if (
    reading === undefined ||
    reading.confidence < RELIABLE_CONFIDENCE ||
    !/^\w{3,4}-\w{3}/.test(reading.text)
  ) {
    const usualBox = reader.createBox(YUGIOH_NUMBER_LINE_ZONE);
    await reader.readBoxCarefully({
      ...usualBox,
      centerY: (fragment ?? usualBox).centerY,
      thickness: YUGIOH_NUMBER_THICKNESS_MM,
    });
  }
}

function getTitleZone(
  reader: SideReader,
  {category, otherGame}: Classification,
): Zone {
  if (category === 'other_tcg' && otherGame !== null) {
    const [top, bottom] = otherGame.nameRange;
    return {...HEADER_ZONE, top, bottom};
  }
  // Trainer cards from before 2007 print the name under a tall banner.
  const hasHitPoints = reader.lines.some(line =>
    /HP|volves|STAGE|BASIC/.test(line.text),
  );
  return category === 'pokemon' && !hasHitPoints
    ? {...HEADER_ZONE, bottom: 0.23}
    : HEADER_ZONE;
}

async function readTitle(
  reader: SideReader,
  boxes: TextBox[],
  classification: Classification,
): Promise<void> {
  const zone = getTitleZone(reader, classification);
  const searchZone = {
    left: 0,
    right: 1,
    top: zone.top - 0.02,
    bottom: zone.bottom + 0.02,
  };
  const isRead =
    (await readTitleBoxes(reader, boxes, zone)) ||
    (await readTitleBoxes(
      reader,
      await reader.detectBoxes(searchZone, DETECTION_SCALES.fine),
      zone,
    ));
  const {category} = classification;
  if (!isRead && category === 'pokemon') {
    await reader.readRows(POKEMON_TITLE_ZONE, 1);
  } else if (!isRead && (category === 'mtg' || category === 'yugioh')) {
    for (const titleBarZone of TITLE_BAR_ZONES[category]) {
      await reader.readBoxCarefully(reader.createBox(titleBarZone));
    }
  }
}

async function readGameZones(
  reader: SideReader,
  boxes: TextBox[],
  classification: Classification,
): Promise<void> {
  const {category} = classification;
  if (category === 'pokemon' && hasJapaneseFooter(reader.lines)) {
    // The model reads no kana, so the Pokédex number stands in for the name.
    for (const box of boxes.filter(other =>
      reader.isInZone(other, POKEDEX_LINE_ZONE),
    )) {
      await reader.readBox(truncateTextBox(box, BODY_ELONGATION));
    }
    return;
  }
  await readTitle(reader, boxes, classification);
  if (category === 'mtg' && findLatestYear(reader.lines) === null) {
    await reader.readRows(MAGIC_NOTICE_ZONE, 1);
  } else if (category === 'yugioh') {
    await readYugiohNumber(reader);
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
  if (!hasPlayerName(reader.lines)) {
    await reader.readRows(NAME_PLATE_ZONE, 2);
  }
}

/** Reads the lines of an upright front that can bear on its identity. */
export async function readFront(reader: SideReader): Promise<void> {
  const boxes = await reader.detectCardBoxes('coarse');
  await readFooter(reader);
  await readLargestLines(reader, boxes);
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
