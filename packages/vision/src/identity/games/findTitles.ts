import {clamp} from '../../math';
import type {NameCandidate} from '../CardReading';
import type {CardLine, SideReading} from '../SideReading';
import {formatTitle} from '../text/formatName';
import {selectDistinctNames} from '../text/printedFields';

const HEADER_RANGE: [number, number] = [0, 0.15];
export const FOOTER_TOP = 0.88;
const MAX_TITLE_CENTER_X = 0.7;
const COMPARABLE_CONFIDENCE_MARGIN = 0.05;
const MAX_TITLE_LENGTH = 50;
const MIN_TITLE_HEIGHT_MM = 2.6;
const FULL_TITLE_HEIGHT_MM = 4.5;
const FULL_TITLE_LENGTH_MM = 45;

/** Drops what OCR makes of the cost symbols and icons on either side of a title. */
function cleanTitle(text: string): string {
  return text
    .replace(/[^ -~À-ū’]/g, '')
    .replace(/^[^\p{L}\d"]+|(?<=[\p{L}!?"])(?:\s*[^\p{L}!?"\s])*\s*$/gu, '')
    .replace(
      /(?<=\p{L}) ?(['’]) ?(?=\p{Lu}{2}|s\b)|(?<=\p{L})(-) (?=\p{L})/gu,
      '$1$2',
    )
    .replace(/(?<=\p{Ll}) ?[\dOQ]+$/u, '')
    .replace(/’/g, "'");
}

/** Estimates the probability that every character of `line` is right from their mean confidence. */
export function estimateExactProbability(line: CardLine): number {
  return clamp(0.95 - 5.5 * (0.99 - line.confidence), 0.1, 0.95);
}

function scoreTitle(line: CardLine): number {
  return (
    Math.min(line.heightMm / FULL_TITLE_HEIGHT_MM, 1) *
    Math.min(
      line.lengthMm / FULL_TITLE_LENGTH_MM,
      cleanTitle(line.text).length / 25,
      1,
    ) **
      0.25 *
    line.confidence ** 4
  );
}

/** Tests whether `line` ends in the middle of a word that `other`, a reading about as good, has in full. */
function isCutOff(line: CardLine, other: CardLine): boolean {
  const [text, otherText] = [line, other].map(reading =>
    cleanTitle(reading.text),
  );
  return (
    otherText.toLowerCase().startsWith(text.toLowerCase()) &&
    /^\p{Ll}{2}/u.test(otherText.slice(text.length)) &&
    other.confidence > line.confidence - COMPARABLE_CONFIDENCE_MARGIN
  );
}

/** Returns the lines within a vertical range that can be a game card's name, most prominent first. */
export function findTitleLines(
  lines: CardLine[],
  [top, bottom]: [number, number],
): CardLine[] {
  return lines
    .filter(
      line =>
        line.centerY >= top &&
        line.centerY <= bottom &&
        line.centerX < MAX_TITLE_CENTER_X &&
        line.heightMm >= MIN_TITLE_HEIGHT_MM &&
        !line.isVertical &&
        !lines.some(other => isCutOff(line, other)) &&
        line.text.length <= MAX_TITLE_LENGTH &&
        /[A-Za-z]{2}-?[A-Za-z]/.test(line.text),
    )
    .sort((first, second) => scoreTitle(second) - scoreTitle(first));
}

export function createTitleCandidate(line: CardLine): NameCandidate {
  const text = formatTitle(cleanTitle(line.text));
  // A title that starts in lower case has lost or misread its initial.
  const isCapitalized = !/^\p{Ll}/u.test(text);
  return {
    text: text[0].toUpperCase() + text.slice(1),
    confidence: estimateExactProbability(line) * (isCapitalized ? 1 : 0.5),
  };
}

export function findTitles(lines: CardLine[]): NameCandidate[] {
  return selectDistinctNames(
    findTitleLines(lines, HEADER_RANGE).map(createTitleCandidate),
  );
}

export function getFooterLines(front: SideReading): CardLine[] {
  return front.lines.filter(line => line.centerY > FOOTER_TOP);
}
