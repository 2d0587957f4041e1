import {type CardIdentity, isSportsCategory} from '@mintgauge/core';
import {hasPhrase, normalizeWords, splitWords} from './normalizeTitle';

export const NAME_SUFFIX_PATTERN = /\b(?:jr|sr|ii|iii|iv)\b\.?/gi;
const MIN_SHORT_FORM_LENGTH = 3;

/** Words beside a Pokémon's name that make it another card, as "Dark Charizard" and "Charizard VMAX" are. */
const NAME_PREFIXES = [
  'dark',
  'light',
  'shining',
  'radiant',
  'mega',
  'm',
  'alolan',
  'galarian',
  'hisuian',
  'paldean',
];
const NAME_MECHANICS = [
  'ex',
  'gx',
  'v',
  'vmax',
  'vstar',
  'break',
  'prime',
  'lv x',
  'star',
];

/** "partial" is a surname alone, or a name with a modifier: enough only beside the card's number. */
export type SubjectMatch = 'full' | 'partial' | 'none';

/** Tests for a shortened name, such as "Steph" for "Stephen". */
export function isShortForm(word: string, name: string): boolean {
  return word.length >= MIN_SHORT_FORM_LENGTH && name.startsWith(word);
}

export function createSubjectMatcher({
  category,
  subjectName,
}: CardIdentity): (titleWords: string) => SubjectMatch {
  const isSports = isSportsCategory(category);
  // Sellers name a double-faced Magic card by its front.
  const name = normalizeWords(
    isSports
      ? subjectName.replace(NAME_SUFFIX_PATTERN, '')
      : subjectName.split('//')[0],
  );
  const nameWords = splitWords(name);
  const essentialWords = isSports
    ? nameWords.slice(-1)
    : nameWords.filter(
        word => !['the', 'of', ...NAME_MECHANICS].includes(word),
      );
  const modifiedNames =
    category === 'pokemon'
      ? [
          ...NAME_PREFIXES.map(prefix => `${prefix} ${name}`),
          ...NAME_MECHANICS.map(mechanic => `${name} ${mechanic}`),
        ]
      : [];

  return titleWords => {
    const words = splitWords(titleWords);
    // Adjacent words are also joined, for "Mc David" and "Le Bron".
    const spellings = new Set(
      words.flatMap((word, index) => [word, word + (words[index + 1] ?? '')]),
    );
    const isPresent = (word: string): boolean =>
      spellings.has(word) ||
      (!essentialWords.includes(word) &&
        words.some(titleWord => isShortForm(titleWord, word)));
    if (!essentialWords.every(isPresent)) {
      return 'none';
    }
    return nameWords.every(isPresent) &&
      !modifiedNames.some(modifiedName => hasPhrase(titleWords, modifiedName))
      ? 'full'
      : 'partial';
  };
}
