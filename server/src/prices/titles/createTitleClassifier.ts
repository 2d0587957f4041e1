import {type CardIdentity, isSportsCategory} from '@mintgauge/core';
import {findLanguage, findListingKind, type ListingKind} from './listingKinds';
import {createNumberMatcher} from './matchNumber';
import {createProductMatcher} from './matchProduct';
import {createSubjectMatcher, isShortForm} from './matchSubject';
import {createVariantMatcher} from './matchVariant';
import {matchYear} from './matchYear';
import {NEUTRAL_PHRASE_PATTERN, NEUTRAL_WORD_PATTERN} from './neutralWords';
import {
  createTermPattern,
  foldText,
  hasPhrase,
  normalizeWords,
  splitWords,
} from './normalizeTitle';

export type Relevance =
  'match' | 'other_card' | 'other_variant' | 'other_language' | ListingKind;

/** Titles of game cards add a set code or a card type, which no word list covers. */
const MAX_UNEXPLAINED_GAME_WORD_COUNT = 1;
const SPECIAL_ARTWORK_PATTERN = createTermPattern(
  '(?:special )?illustration, (?:full|alt|alternate) art, secret, rainbow, hyper, s?ir, s?ar',
);

/** Returns a function that says whether a listing's title offers one copy of `identity`, in any condition, or what else. */
export function createTitleClassifier(
  identity: CardIdentity,
): (title: string) => Relevance {
  const {category, subjectName, setName, manufacturer, cardNumber, variant} =
    identity;
  const isSports = isSportsCategory(category);
  const cardWords = normalizeWords(
    [subjectName, setName, manufacturer, cardNumber, variant].join(' '),
  );
  const language = findLanguage(
    normalizeWords(`${identity.language ?? ''} ${cardWords}`),
  );
  const matchSubject = createSubjectMatcher(identity);
  const matchProduct = createProductMatcher(identity, cardWords);
  const isSameVariant = createVariantMatcher(identity, cardWords);
  const {isDistinctive, isSecret, matchNumber} = createNumberMatcher(identity);

  function countUnexplainedWords(words: string): number {
    return splitWords(words.replace(NEUTRAL_WORD_PATTERN, '')).filter(
      word => !hasPhrase(cardWords, word) && !isShortForm(word, cardWords),
    ).length;
  }

  function isSamePrinting(text: string, words: string): boolean {
    const subject = matchSubject(words);
    const number = matchNumber(text);
    const year = matchYear(text, identity);
    const product = matchProduct(words);
    if (subject === 'none' || [number, year, product].includes('conflict')) {
      return false;
    }
    if (number === 'match') {
      return isDistinctive || year === 'match' || product !== 'absent';
    }
    const ordinaryWords =
      category === 'pokemon'
        ? words.replace(SPECIAL_ARTWORK_PATTERN, '')
        : words;
    if (cardNumber && isSecret === (ordinaryWords === words)) {
      return false;
    }
    // Without a number, an unknown word may name an insert or another set.
    return (
      subject === 'full' &&
      product === 'full' &&
      (year === 'match' ||
        !isSports ||
        identity.year === null ||
        /\b(rc|rookie|young guns)\b/.test(words)) &&
      countUnexplainedWords(ordinaryWords) <=
        (isSports ? 0 : MAX_UNEXPLAINED_GAME_WORD_COUNT)
    );
  }

  return title => {
    const text = foldText(title);
    const words = normalizeWords(title).replace(
      NEUTRAL_PHRASE_PATTERN,
      phrase => (hasPhrase(cardWords, phrase) ? phrase : ''),
    );
    const kind = findListingKind(text, words, cardWords);
    if (kind !== null) {
      return kind;
    }
    if (!isSamePrinting(text, words)) {
      return 'other_card';
    }
    if (findLanguage(words) !== language) {
      return 'other_language';
    }
    return isSameVariant(text, words) ? 'match' : 'other_variant';
  };
}
