import {type CardIdentity, isSportsCategory} from '@mintgauge/core';
import {foldText} from './normalizeTitle';

export type FieldMatch = 'match' | 'conflict' | 'absent';

/** Numbers that are not card numbers: draft positions, jersey and certificate numbers, grades, seasons and series. */
const UNRELATED_NUMBER_PATTERN = new RegExp(
  [
    /#\s?1 (?:overall|draft|pick|prospect)/,
    /\b(?:jersey|cert|pop|series|auction|item|sku)\W{0,3}\d+\b/,
    /#\s?\d{5,}/,
    /\b(?:psa|bgs|sgc|cgc|csg|tag|beckett|graded?|mint|mt|nm)[\s-]?(?:10|\d(?:\.5)?)\b(?!\/\d\d\d)/,
    /\b(?:19|20)\d\d[-/](?:19|20)?\d\d\b/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);
const MARKED_NUMBER_PATTERN =
  /(?:#|\bno\.)\s?((?:[a-z\d]+-)?[a-z]*\d[a-z\d]*(?:\/[a-z\d-]+)?|[a-z\d]+-[a-z]+)/g;
/** As printed on game cards: "4/102", "GG46/GG70" or "SDK-001". */
const GAME_NUMBER_PATTERN =
  /\b([a-z]{0,4}\d{1,3}[a-z]?\/[a-z]{0,4}\d{2,3}|[a-z][a-z\d]{1,3}-[a-z]{0,2}\d{2,3})\b/g;
const TOKEN_PATTERN = /(?<![/.$\w])[a-z\d]+(?:[-/][a-z\d]+)*(?!\.\d)/g;

/** Splits "004/102" into its number and set size, without hyphens and leading zeros. */
function parseNumber(text: string): string[] {
  return text
    .split('/')
    .map(part => part.replace(/(?<!\d)0+(?=\d)/g, '').replace(/[^a-z\d]/g, ''));
}

export interface NumberMatcher {
  /** True when the number has a prefix, suffix or set size, which few other cards of one subject share. */
  isDistinctive: boolean;
  /** True for a number above the set's size, as in "175/165": a special artwork of a card that the set also has. */
  isSecret: boolean;
  matchNumber(text: string): FieldMatch;
}

export function createNumberMatcher({
  category,
  cardNumber,
}: CardIdentity): NumberMatcher {
  const isSports = isSportsCategory(category);
  const [expectedNumber, expectedSetSize] = parseNumber(
    foldText(cardNumber ?? ''),
  );

  function isExpectedNumber(text: string): boolean {
    const [number, setSize] = parseNumber(text);
    if (setSize && !expectedSetSize) {
      // On a sports card, "17/199" is serial numbering.
      return !isSports && number === expectedNumber;
    }
    return (
      number === expectedNumber && (!setSize || setSize === expectedSetSize)
    );
  }

  function matchNumber(foldedTitle: string): FieldMatch {
    if (!expectedNumber) {
      return 'absent';
    }
    const text = foldedTitle.replace(UNRELATED_NUMBER_PATTERN, ' ');
    const listNumbers = (pattern: RegExp): string[] =>
      [...text.matchAll(pattern)].map(match => match[1]);
    const markedNumbers = listNumbers(MARKED_NUMBER_PATTERN);
    const printedNumbers = isSports ? [] : listNumbers(GAME_NUMBER_PATTERN);
    const statedNumbers = [...markedNumbers, ...printedNumbers];
    if (statedNumbers.some(isExpectedNumber)) {
      // A second number of the same form is a second card. Hyphenated codes are exempt: most name the set.
      const isSingleCard = [markedNumbers, printedNumbers].every(
        numbers =>
          !numbers.some(isExpectedNumber) ||
          numbers.every(
            number => isExpectedNumber(number) || number.includes('-'),
          ),
      );
      return isSingleCard ? 'match' : 'conflict';
    }
    const tokens: string[] = text.match(TOKEN_PATTERN) ?? [];
    // A prefix may stand apart, as in "US 250".
    const isUnmarked = tokens.some(
      (token, index) =>
        isExpectedNumber(token) ||
        (/^[a-z]+$/.test(token) && isExpectedNumber(token + tokens[index + 1])),
    );
    if (
      isUnmarked &&
      (markedNumbers.length === 0 || /[a-z]/.test(expectedNumber))
    ) {
      return printedNumbers.some(number => number.includes('/'))
        ? 'conflict'
        : 'match';
    }
    // The digits alone, as in "#250" for "US250", neither prove nor contradict the number.
    return statedNumbers.every(
      number =>
        parseNumber(number).join('/') === expectedNumber.replace(/\D/g, ''),
    )
      ? 'absent'
      : 'conflict';
  }

  return {
    isDistinctive: /[a-z]/.test(expectedNumber) || Boolean(expectedSetSize),
    isSecret: Number(expectedNumber) > Number(expectedSetSize),
    matchNumber,
  };
}
