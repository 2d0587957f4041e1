import {isDeepStrictEqual} from 'node:util';
import {
  computeCardToPhotoHomography,
  type QuarterTurns,
  rotateOutline,
} from '../../geometry';
import type {CardOutline, ImageSize, RasterImage} from '../../image';
import {
  countInputPixels,
  type DetectionOptions,
  detectTextBoxes,
  findTextRows,
  isCoveredBy,
  isVerticalBox,
  type RecognitionOptions,
  type RecognizedText,
  recognizeText,
  reverseTextBox,
  sampleTextBox,
  type TextBox,
  type TextPlane,
  truncateTextBox,
} from '../../ocr';
import type {CardLine} from '../SideReading';

/** A rectangle in fractions of the card's width and height. It may extend beyond the card. */
export interface Zone {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const WHOLE_CARD: Zone = {left: 0, top: 0, right: 1, bottom: 1};

// The coarse scale finds names and rules text; the fine scale finds print down to about 1.3 mm and takes three times as long.
export const DETECTION_SCALES = {
  coarse: {pixelsPerUnit: 5},
  fine: {pixelsPerUnit: 8.6, contrastGain: 2.2},
};
const ROW_PIXELS_PER_MM = 12;
const FAST_RECOGNITION: RecognitionOptions = {inputHeight: 32, stretch: 1.35};
const CAREFUL_RECOGNITION: RecognitionOptions = {
  inputHeight: 48,
  stretch: 1.25,
};
/** Lines at or above this confidence are almost always read correctly. */
export const RELIABLE_CONFIDENCE = 0.94;
// Artwork and icons that the detector takes for text score lower.
const MIN_LINE_CONFIDENCE = 0.55;
// In line thicknesses; less than the width of a letter.
const MAX_OVERHANG = 0.4;
/** Length, in line thicknesses, of the part of a line that is read to find its direction. */
export const PROBE_ELONGATION = 5;

/** Reads the text of one card side on demand and collects the lines. Boxes are in millimetres on the card. */
export class SideReader {
  readonly lines: CardLine[] = [];
  /** Recognizer input so far, a machine-independent measure of the time spent. */
  spentPixelCount = 0;
  private readonly plane: TextPlane;
  private readonly cardBoxes: {coarse?: TextBox[]; fine?: TextBox[]} = {};
  private readonly readings: {
    cover: TextBox;
    options: RecognitionOptions;
    reading: RecognizedText;
  }[] = [];

  constructor(
    photo: RasterImage,
    readonly outline: CardOutline,
    /** The rotation of `outline` relative to the detected one. */
    readonly quarterTurns: QuarterTurns = 0,
  ) {
    this.plane = {photo, homography: computeCardToPhotoHomography(outline)};
  }

  /** Returns an empty reader of the same side, turned clockwise. */
  createRotatedReader(quarterTurns: QuarterTurns): SideReader {
    return new SideReader(
      this.plane.photo,
      rotateOutline(this.outline, quarterTurns),
      ((this.quarterTurns + quarterTurns) % 4) as QuarterTurns,
    );
  }

  createBox({left, top, right, bottom}: Zone): TextBox {
    const {widthMm, heightMm} = this.outline;
    return {
      centerX: ((left + right) / 2) * widthMm,
      centerY: ((top + bottom) / 2) * heightMm,
      length: (right - left) * widthMm,
      thickness: (bottom - top) * heightMm,
      angleRadians: 0,
    };
  }

  isInZone(box: TextBox, zone: Zone): boolean {
    const x = box.centerX / this.outline.widthMm;
    const y = box.centerY / this.outline.heightMm;
    return (
      x >= zone.left && x <= zone.right && y >= zone.top && y <= zone.bottom
    );
  }

  sampleZone(zone: Zone, size: ImageSize): RasterImage {
    return sampleTextBox(this.plane, this.createBox(zone), size);
  }

  detectBoxes(zone: Zone, options: DetectionOptions): Promise<TextBox[]> {
    return detectTextBoxes(this.plane, this.createBox(zone), options);
  }

  /** Detects the text of the whole card, once for each scale. */
  async detectCardBoxes(scale: 'coarse' | 'fine'): Promise<TextBox[]> {
    this.cardBoxes[scale] ??= await this.detectBoxes(
      WHOLE_CARD,
      DETECTION_SCALES[scale],
    );
    return [...this.cardBoxes[scale]];
  }

  /** Recognizes `box` without recording a line. */
  probeBox(box: TextBox, options = FAST_RECOGNITION): Promise<RecognizedText> {
    this.spentPixelCount += countInputPixels(box, options);
    return recognizeText(this.plane, box, options);
  }

  /** Reads `box` and records its text. A box that has been read reliably, or in just this way, is not read again. */
  async readBox(
    box: TextBox,
    options = FAST_RECOGNITION,
  ): Promise<RecognizedText> {
    const earlier = this.readings.find(entry =>
      entry.reading.confidence >= RELIABLE_CONFIDENCE
        ? isCoveredBy(box, entry.cover, MAX_OVERHANG)
        : entry.options === options && isDeepStrictEqual(entry.cover, box),
    );
    if (earlier !== undefined) {
      return earlier.reading;
    }
    // A vertical line runs either way.
    const isReversed = isVerticalBox(box) && (await this.isReversed(box));
    const reading = await this.probeBox(
      isReversed ? reverseTextBox(box) : box,
      options,
    );
    this.readings.push({cover: box, options, reading});
    if (reading.confidence >= MIN_LINE_CONFIDENCE) {
      this.lines.push({
        ...reading,
        centerX: box.centerX / this.outline.widthMm,
        centerY: box.centerY / this.outline.heightMm,
        lengthMm: box.length,
        heightMm: box.thickness,
        isVertical: isVerticalBox(box),
      });
    }
    return reading;
  }

  /** Like `readBox`, but reads a doubtful line again at a larger size when its text matches `relevancePattern`. */
  async readBoxCarefully(
    box: TextBox,
    relevancePattern = /^/,
  ): Promise<RecognizedText> {
    const reading = await this.readBox(box);
    return reading.confidence < RELIABLE_CONFIDENCE &&
      relevancePattern.test(reading.text)
      ? this.readBox(box, CAREFUL_RECOGNITION)
      : reading;
  }

  /** Reads the strongest rows of text in `zone`, for print that the detector has missed. */
  async readRows(zone: Zone, rowCount: number): Promise<void> {
    for (const box of findTextRows(
      this.plane,
      this.createBox(zone),
      ROW_PIXELS_PER_MM,
    ).slice(0, rowCount)) {
      await this.readBox(box);
    }
  }

  /** Tests by its first word or two whether a line reads better from its other end. */
  async isReversed(box: TextBox): Promise<boolean> {
    const probe = truncateTextBox(box, PROBE_ELONGATION);
    const forwardLegibility = measureLegibility(await this.probeBox(probe));
    return (
      measureLegibility(await this.probeBox(reverseTextBox(probe))) >
      forwardLegibility
    );
  }
}

/** Returns roughly the number of correctly read characters. Upside-down text gives few, with low confidence. */
export function measureLegibility({text, confidence}: RecognizedText): number {
  return text.replace(/[^A-Za-z0-9]/g, '').length * confidence ** 6;
}
