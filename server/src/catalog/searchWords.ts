import {splitWords} from '@mintgauge/vision';

/** Returns the words of `text` as they are indexed. They hold only letters and digits, so they need no quoting. */
export function splitSearchWords(text: string): string[] {
  return splitWords(text).map(word => word.replace(/^0+(?=\d)/, ''));
}

/** Returns a tsquery that requires every word of `query`. The last may be unfinished, unless it is a number. */
export function createWordQuery(query: string): string {
  const words = splitSearchWords(query);
  const lastWord = words.pop() ?? '';
  if (/^\d+$/.test(lastWord) || words.length === 0) {
    return [...words, /^\d+$/.test(lastWord) ? lastWord : `${lastWord}:*`].join(
      ' & ',
    );
  }
  // A single letter is a prefix of too many words to narrow anything.
  return [...words, ...(lastWord.length > 1 ? [`${lastWord}:*`] : [])].join(
    ' & ',
  );
}
