import {deburr} from 'es-toolkit';

/** Sellers' spellings of one term. They apply in order, to lower-case words separated by single spaces. */
const ALIASES: readonly [pattern: RegExp, canonicalText: string][] = [
  [/\b(ud|upperdeck)\b/g, 'upper deck'],
  [/\b(yg|young gun|youngguns?)\b/g, 'young guns'],
  [/\bo ?pee ?chee\b/g, 'opc'],
  [/\b(tops|topp)\b/g, 'topps'],
  [/\bprizms\b/g, 'prizm'],
  [/\b(first|1st) ?(edition|ed)\b/g, '1st edition'],
  [/\b(autos|autographs?|autographed|signed)\b/g, 'auto'],
  [/\b(refractors|refactor|ref)\b/g, 'refractor'],
  [/\bx ?fractors?\b/g, 'xfractor'],
  [/\bray wave\b/g, 'raywave'],
  [/\brev(?= holo| foil)/g, 'reverse'],
  [/\bholo ?(foil|graphic)\b/g, 'holo'],
  [/\b(?:non|no|not) (holo|foil|auto)\b/g, 'non$1'],
  [/\b(sticker|variation|update|promo|reprint)s\b/g, '$1'],
  [/\bstamped\b/g, 'stamp'],
  [/\bpoke ball\b/g, 'pokeball'],
  [/\bmasterball\b/g, 'master ball'],
  [/\byu gi oh\b/g, 'yugioh'],
];

/** Removes case and accents, and keeps punctuation. */
export function foldText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/[–—]/g, '-')
    .replace(/[‘’`]/g, "'");
}

/** Returns canonical lower-case words separated by single spaces. "C.J." and "O'Neal" are one word each. */
export function normalizeWords(text: string): string {
  const words = foldText(text)
    .replace(/'|(?<=\b[a-z])\.(?=[a-z]\b)/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
  return ALIASES.reduce(
    (result, [pattern, canonicalText]) =>
      result.replace(pattern, canonicalText),
    words,
  );
}

export function splitWords(words: string): string[] {
  return words.match(/\S+/g) ?? [];
}

/** Returns a global pattern that matches any of the comma-separated `terms` as whole words. A term is a regular expression. */
export function createTermPattern(terms: string): RegExp {
  const alternatives = terms.trim().replace(/\s+/g, ' ').split(/, /);
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`, 'g');
}

export function findTerms(words: string, termPattern: RegExp): string[] {
  return words.match(termPattern) ?? [];
}

/** Returns the terms in `titleWords` that the card's own description, `cardWords`, does not account for. */
export function findForeignTerms(
  titleWords: string,
  termPattern: RegExp,
  cardWords: string,
): string[] {
  return findTerms(titleWords, termPattern).filter(
    term => !hasPhrase(cardWords, term),
  );
}

export function hasPhrase(words: string, phrase: string): boolean {
  return ` ${words} `.includes(` ${phrase} `);
}
