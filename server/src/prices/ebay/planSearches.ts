import {type Category, isSportsCategory} from '@mintgauge/core';
import {uniq} from 'es-toolkit';
import type {MarketQuery} from '../MarketSource';
import {getSetName, OPTIONAL_SET_WORD_PATTERN} from '../titles/matchProduct';
import {NAME_SUFFIX_PATTERN} from '../titles/matchSubject';
import {listRequiredVariantWords} from '../titles/matchVariant';
import {foldText} from '../titles/normalizeTitle';
import type {BrowseSearch} from './browseProtocol';

/** eBay cuts `q` at 100 characters. The rest is reserved for a company and a grade, as in " BGS 9.5". */
const MAX_CARD_KEYWORDS_LENGTH = 92;
const SPORTS_CATEGORY_ID = '261328';
const GAME_CATEGORY_ID = '183454';
const NON_SPORT_CATEGORY_ID = '183050';

function listCategoryIds(category: Category): string[] {
  if (category === 'other_tcg') {
    return [GAME_CATEGORY_ID, NON_SPORT_CATEGORY_ID];
  }
  return [isSportsCategory(category) ? SPORTS_CATEGORY_ID : GAME_CATEGORY_ID];
}

/** Joins as many distinct words as fit. Punctuation stays only inside a word, where eBay reads no operator. */
function joinKeywords(parts: (string | number | null)[]): string {
  const words = foldText(parts.join(' ')).match(
    /[\p{L}\p{N}]+(?:['./-][\p{L}\p{N}]+)*/gu,
  );
  return uniq(words ?? []).reduce((keywords, word) => {
    const extendedKeywords = `${keywords} ${word}`.trim();
    return extendedKeywords.length > MAX_CARD_KEYWORDS_LENGTH
      ? keywords
      : extendedKeywords;
  }, '');
}

/**
 * Returns the searches for a card, narrowest first. eBay requires every keyword, so the later ones leave out the set
 * and then the number. A slab's grade is left out too, which lets all grades share one cached search.
 */
export function planSearches(query: MarketQuery): BrowseSearch[] {
  const {category, cardNumber, language, slab} = query;
  const isSports = isSportsCategory(category);
  const name = isSports
    ? query.subjectName.replace(NAME_SUFFIX_PATTERN, '')
    : query.subjectName;
  if (joinKeywords([name]) === '') {
    return [];
  }
  // Sellers of game cards seldom give the year or the publisher.
  const year = isSports || !(query.setName || cardNumber) ? query.year : null;
  const setName = foldText(getSetName(query)).replace(
    OPTIONAL_SET_WORD_PATTERN,
    '',
  );
  const qualifiers = [
    ...listRequiredVariantWords(query),
    language?.toLowerCase() === 'english' ? null : language,
  ];
  const printings = [
    [cardNumber, year, setName],
    ...(cardNumber && setName
      ? [
          [cardNumber, year],
          [year, setName],
        ]
      : []),
  ];
  return printings.flatMap(printing => {
    const keywords = joinKeywords([name, ...qualifiers, ...printing]);
    return listCategoryIds(category).map(categoryId => ({
      keywords: slab ? `${keywords} ${slab.company}` : keywords,
      categoryId,
      isGraded: slab !== null,
    }));
  });
}
