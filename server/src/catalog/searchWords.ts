import {splitWords} from '@mintgauge/vision';

/** Returns the words of `text` as they are indexed. They hold only letters and digits, so they need no quoting. */
export function splitSearchWords(text: string): string[] {
  return splitWords(text).map(word => word.replace(/^0+(?=\d)/, ''));
}

/** Returns tsqueries that require every word of `query`, in the order to try them. The last word may be unfinished. */
export function createWordQueries(query: string): string[] {
  const words = splitSearchWords(query);
  const lastWord = words.pop() ?? '';
  // One character is a prefix of too many words to narrow anything, and "4" means card 4 rather than card 47.
  const prefixTerms =
    lastWord.length > 1 || words.length === 0 ? [`${lastWord}:*`] : [];
  const alternatives = /^\d+$/.test(lastWord)
    ? [[lastWord], prefixTerms]
    : [prefixTerms];
  return alternatives.map(terms => [...words, ...terms].join(' & '));
}
