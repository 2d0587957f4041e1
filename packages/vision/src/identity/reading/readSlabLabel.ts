import {
  computeCardToPhotoHomography,
  type Point,
  type QuarterTurns,
  rotateOutline,
  transformPoint,
} from '../../geometry';
import type {CardOutline, RasterImage} from '../../image';
import {isVerticalBox} from '../../ocr';
import {type CardLine, joinLines} from '../SideReading';
import {SideReader, type Zone} from './SideReader';

// Every grader's case is about 82 × 135 mm, with the label at one end and the card centred in the rest.
const LABEL_HALF_WIDTH_MM = 42;
const LABEL_FAR_EDGE_MM = 92;
const LABEL_CENTER_MM = 62;
const PROBE_DETECTION = {pixelsPerUnit: 3.5};
const LABEL_DETECTION = {pixelsPerUnit: 6.5};
const MIN_LABEL_BOX_COUNT = 3;
const MAX_LABEL_BOX_COUNT = 18;
const MAX_CERTIFICATE_ELONGATION = 7;
const LABEL_MARK_PATTERN = /\d{6}|MINT|GEM|\b(?:NM|PSA|SGC|CGC|TAG|BECKETT)\b/i;

function getLabelZone({widthMm, heightMm}: CardOutline): Zone {
  return {
    left: 0.5 - LABEL_HALF_WIDTH_MM / widthMm,
    right: 0.5 + LABEL_HALF_WIDTH_MM / widthMm,
    top: 0.5 - LABEL_FAR_EDGE_MM / heightMm,
    bottom: 0,
  };
}

function locateLabel(outline: CardOutline): Point {
  return transformPoint(computeCardToPhotoHomography(outline), {
    x: outline.widthMm / 2,
    y: outline.heightMm / 2 - LABEL_CENTER_MM,
  });
}

/** Reads the label above the reader's card and returns true, or returns false as soon as there appears to be none. */
async function readLabelZone(reader: SideReader): Promise<boolean> {
  const zone = getLabelZone(reader.outline);
  if (
    (await reader.detectBoxes(zone, PROBE_DETECTION)).length <
    MIN_LABEL_BOX_COUNT
  ) {
    return false;
  }
  const boxes = (await reader.detectBoxes(zone, LABEL_DETECTION))
    .filter(box => !isVerticalBox(box))
    .sort((first, second) => second.thickness - first.thickness)
    .slice(0, MAX_LABEL_BOX_COUNT);
  for (const box of boxes.filter(
    ({length, thickness}) => length < MAX_CERTIFICATE_ELONGATION * thickness,
  )) {
    await reader.readBoxCarefully(box, /\d{5}/);
  }
  if (!LABEL_MARK_PATTERN.test(joinLines(reader.lines))) {
    return false;
  }
  for (const box of boxes) {
    await reader.readBox(box);
  }
  return true;
}

/** Reads the text beyond a short edge of the card, trying the edge nearer the photo's top first. */
export async function readSlabLabel(
  photo: RasterImage,
  cardOutline: CardOutline,
): Promise<CardLine[]> {
  const portraitTurns: QuarterTurns[] =
    cardOutline.heightMm > cardOutline.widthMm ? [0, 2] : [1, 3];
  const placements = portraitTurns
    .map(turns => rotateOutline(cardOutline, turns))
    .map(outline => ({outline, ...locateLabel(outline)}))
    .filter(({x, y}) => x > 0 && x < photo.width && y > 0 && y < photo.height)
    .sort((first, second) => first.y - second.y);
  for (const {outline} of placements) {
    const reader = new SideReader(photo, outline);
    if (await readLabelZone(reader)) {
      return reader.lines;
    }
  }
  return [];
}
