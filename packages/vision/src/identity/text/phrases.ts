import {computeSubstringDistance, splitWords} from './textKeys';

/** Text prepared for `containsPhrase`, as either of its arguments. */
export interface Phrase {
  /** The words without separators. */
  key: string;
  /** The words with a space before and after each. */
  spacedKey: string;
}

// A shorter key occurs by chance inside other words, so it must match whole words.
const MIN_SUBSTRING_LENGTH = 7;
// A phrase may have one misread character for each of these lengths that it reaches.
const ERROR_ALLOWANCE_LENGTHS = [9, 15, 20, 24, 27, 30];

export function createPhrase(text: string): Phrase {
  // OCR reads the O of small capitals as a zero.
  const words = splitWords(text).map(word => word.replace(/0/g, 'O'));
  return {key: words.join(''), spacedKey: ` ${words.join(' ')} `};
}

/** Tests whether `text` holds `phrase` exactly and as whole words. */
export function containsWords(text: Phrase, {key, spacedKey}: Phrase): boolean {
  return (
    text.spacedKey.includes(spacedKey) || text.spacedKey.includes(` ${key} `)
  );
}

/** Tests whether `text` holds `phrase`, allowing dropped spaces and, in a long phrase, misread characters. */
export function containsPhrase(text: Phrase, phrase: Phrase): boolean {
  const {key} = phrase;
  if (key.length < MIN_SUBSTRING_LENGTH) {
    return containsWords(text, phrase);
  }
  const maxErrorCount = ERROR_ALLOWANCE_LENGTHS.filter(
    length => key.length >= length,
  ).length;
  // A match with n errors leaves one of n + 1 parts intact, which rules out most phrases cheaply.
  const partLength = Math.ceil(key.length / (maxErrorCount + 1));
  for (let offset = 0; offset < key.length; offset += partLength) {
    if (text.key.includes(key.slice(offset, offset + partLength))) {
      return computeSubstringDistance(key, text.key) <= maxErrorCount;
    }
  }
  return false;
}
