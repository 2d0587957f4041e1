import type {CardSide} from '@mintgauge/core';
import type {CardDetection} from '../detection';
import {
  computeCardToPhotoHomography,
  type QuarterTurns,
  rotateOutline,
} from '../geometry';
import type {CardOutline, RasterImage} from '../image';
import {
  detectTextBoxes,
  recognizeText,
  reverseTextBox,
  sliceTextBox,
  type TextBox,
  type TextPlane,
} from '../ocr';
import type {CardLine, SideReading} from './SideReading';

const DETECTION_PIXELS_PER_MM = 7;
const MAX_LINE_COUNT = 12;
const PROBE_LINE_COUNT = 2;
const PROBE_ELONGATION = 5;
const MIN_CONFIDENCE = 0.6;
// A name printed along the edge of an upright front must not turn the card on its side.
const SIDEWAYS_MARGIN_MM: Record<CardSide, number> = {front: 70, back: 20};

function isVertical(box: TextBox): boolean {
  return Math.abs(Math.sin(box.angleRadians)) > Math.SQRT1_2;
}

async function detectCardText(
  photo: RasterImage,
  outline: CardOutline,
): Promise<{plane: TextPlane; boxes: TextBox[]}> {
  const plane = {photo, homography: computeCardToPhotoHomography(outline)};
  const region = {
    centerX: outline.widthMm / 2,
    centerY: outline.heightMm / 2,
    length: outline.widthMm,
    thickness: outline.heightMm,
    angleRadians: 0,
  };
  return {
    plane,
    boxes: await detectTextBoxes(plane, region, DETECTION_PIXELS_PER_MM),
  };
}

async function findQuarterTurns(
  plane: TextPlane,
  boxes: TextBox[],
  side: CardSide,
): Promise<QuarterTurns> {
  const verticalExcessMm = boxes.reduce(
    (sum, box) => sum + (isVertical(box) ? box.length : -box.length),
    0,
  );
  const isSideways = verticalExcessMm > SIDEWAYS_MARGIN_MM[side];
  const probes = boxes
    .filter(box => isVertical(box) === isSideways)
    .sort((first, second) => second.length - first.length)
    .slice(0, PROBE_LINE_COUNT)
    .map(box =>
      sliceTextBox(
        box,
        0,
        Math.min(box.length, PROBE_ELONGATION * box.thickness),
      ),
    );
  let forwardLead = 0.1;
  for (const probe of probes) {
    forwardLead += (await recognizeText(plane, probe)).confidence;
    forwardLead -= (await recognizeText(plane, reverseTextBox(probe)))
      .confidence;
  }
  if (isSideways) {
    return forwardLead > 0 ? 3 : 1;
  }
  return forwardLead > 0 ? 0 : 2;
}

/** Finds the upright direction of one side of a card and reads its text. */
export async function readCardSide(
  photo: RasterImage,
  detection: CardDetection,
  side: CardSide,
): Promise<SideReading> {
  const initial = await detectCardText(photo, detection.outline);
  const quarterTurns = await findQuarterTurns(
    initial.plane,
    initial.boxes,
    side,
  );
  const outline = rotateOutline(detection.outline, quarterTurns);
  const {plane, boxes} =
    quarterTurns === 0 ? initial : await detectCardText(photo, outline);
  const lines: CardLine[] = [];
  boxes.sort((first, second) => second.thickness - first.thickness);
  for (const box of boxes.slice(0, MAX_LINE_COUNT)) {
    lines.push({
      ...(await recognizeText(plane, box)),
      centerX: box.centerX / outline.widthMm,
      centerY: box.centerY / outline.heightMm,
      lengthMm: box.length,
      heightMm: box.thickness,
      isVertical: isVertical(box),
    });
  }
  return {
    quarterTurns,
    lines: lines
      .filter(line => line.confidence >= MIN_CONFIDENCE)
      .sort((first, second) => first.centerY - second.centerY),
  };
}
