import {
  type Identification,
  MESSAGES,
  MIN_TRUSTED_NAME_CONFIDENCE,
} from '@mintgauge/core';
import type {CardRow} from '../cards/cards.mapper';

/** Shorter words, such as "Jr", "ex" and "the", are shared by unrelated cards. */
const MIN_WORD_LENGTH = 4;

function splitWords(name: string): string[] {
  return (
    name
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Compares without spaces, which OCR often drops. */
function containsPartOfName(name: string, otherName: string): boolean {
  const letters = splitWords(name).join('');
  const words = splitWords(otherName);
  return [
    words.join(''),
    ...words.filter(word => word.length >= MIN_WORD_LENGTH),
  ].some(part => letters.includes(part));
}

/** True only when a scan clearly shows another card: two confident names with no part in common, and no equal card number. */
export function isAnotherCard(
  card: Pick<CardRow, 'subject_name' | 'card_number' | 'confidence'>,
  scan: Identification,
): boolean {
  return (
    Math.min(card.confidence, scan.confidence) >= MIN_TRUSTED_NAME_CONFIDENCE &&
    card.subject_name !== MESSAGES.unknownCard &&
    (card.card_number === null || card.card_number !== scan.cardNumber) &&
    !containsPartOfName(card.subject_name, scan.subjectName) &&
    !containsPartOfName(scan.subjectName, card.subject_name)
  );
}
