import {distance} from 'fastest-levenshtein';

const GENERATION_SUFFIX_PATTERN = /[\s,]+(JR|SR|II|III|IV)\.?$/i;
const DIGITS_BY_LETTER: Record<string, string> = {
  O: '0',
  Q: '0',
  I: '1',
  L: '1',
  Z: '2',
  S: '5',
  B: '8',
};

/** Returns the upper-case words of `text`, without accents or apostrophes. */
export function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(/[\u0300-\u036f'’]/g, '')
      .normalize('NFC')
      .toUpperCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Returns a comparison key without case, accents, punctuation or spaces, all of which OCR gets wrong. */
export function createTextKey(text: string): string {
  return splitWords(text).join('');
}

/** Like `createTextKey`, but also drops "Jr." and the like, which cards and player lists print inconsistently. */
export function createPersonKey(name: string): string {
  return createTextKey(name.replace(GENERATION_SUFFIX_PATTERN, ''));
}

/** Returns `knownName` with the generation suffix of `printedName`, when that has one. */
export function applyPrintedSuffix(
  knownName: string,
  printedName: string,
): string {
  const suffix = GENERATION_SUFFIX_PATTERN.exec(printedName)?.[0];
  return suffix === undefined
    ? knownName
    : knownName.replace(GENERATION_SUFFIX_PATTERN, '') + suffix;
}

/** Replaces each letter that OCR confuses with a digit by that digit. */
export function replaceDigitLookalikes(text: string): string {
  return text
    .toUpperCase()
    .replace(/[OQILZSB]/g, letter => DIGITS_BY_LETTER[letter]);
}

/** Returns a comparison key for a set code, equal for readings such as "LOB" and "L08". */
export function createCodeKey(code: string): string {
  return replaceDigitLookalikes(createTextKey(code));
}

/** Returns a comparison key for a card number, without its denominator or zero padding. */
export function createNumberKey(cardNumber: string): string {
  return createCodeKey(
    cardNumber.replace(/\/(?:\D{0,2}\d+|\w+-P)$/, ''),
  ).replace(/^0+(?=.)/, '');
}

/** Returns 1 minus the edit distance per character of the longer key. */
export function computeSimilarity(firstKey: string, secondKey: string): number {
  return (
    1 -
    distance(firstKey, secondKey) /
      Math.max(firstKey.length, secondKey.length, 1)
  );
}

/** Returns the least edit distance between `pattern` and any substring of `text` (Sellers, 1980). */
export function computeSubstringDistance(
  pattern: string,
  text: string,
): number {
  const column = Array.from(
    {length: pattern.length + 1},
    (_value, index) => index,
  );
  let minDistance = pattern.length;
  for (const character of text) {
    let diagonal = 0;
    for (let index = 1; index <= pattern.length; index++) {
      const substitutionCost =
        diagonal + (pattern[index - 1] === character ? 0 : 1);
      diagonal = column[index];
      column[index] = Math.min(
        substitutionCost,
        diagonal + 1,
        column[index - 1] + 1,
      );
    }
    minDistance = Math.min(minDistance, column[pattern.length]);
  }
  return minDistance;
}
