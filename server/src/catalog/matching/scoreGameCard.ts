import {
  type CardFields,
  computeSimilarity,
  createCodeKey,
  createNumberKey,
  createTextKey,
  MAGIC_LIST_SET_NAME,
  parseSetSize,
} from '@mintgauge/vision';
import type {CatalogCard} from '../CatalogEntry';

/** Log-likelihood ratios of one field, for a match and for a mismatch. */
const FIELD_SCORES = {
  number: [2.5, -1.5],
  // A Yu-Gi-Oh! number includes the set and the language.
  yugiohNumber: [5, -1],
  setCode: [3, -1],
  setSize: [1.5, -1],
  likelySet: [2.5, -0.5],
  year: [1.5, -1.5],
  language: [0, -6],
  listSymbol: [0, -9],
} as const;
const NEAR_MATCH_SHARE = 0.3;
const MIN_NEAR_NUMBER_SIMILARITY = 0.65;
const LIKELY_SET_RANK_SCORE = -0.1;

const EXACT_NAME_SCORE = 7;
const NAME_SCORE_PER_DISSIMILARITY = -15;
const NAME_RANK_SCORE = -0.5;
const PARTIAL_NAME_SCORE = 2;
const MIN_PARTIAL_NAME_LENGTH = 4;
const CONTRADICTED_NAME_SCORE = -4;

function scoreField(
  field: keyof typeof FIELD_SCORES,
  isComparable: boolean,
  isMatch: boolean,
  isNearMatch = false,
): number {
  const [matchScore, mismatchScore] = FIELD_SCORES[field];
  if (!isComparable) {
    return 0;
  }
  if (isMatch) {
    return matchScore;
  }
  return isNearMatch ? NEAR_MATCH_SHARE * matchScore : mismatchScore;
}

/** Scores how well the printed name fits the catalog name with the key `nameKey`. */
export function scoreName(
  nameKey: string,
  {names, language}: CardFields,
): number {
  // The catalog's names are English, so a translated title is no evidence against one.
  const minScore =
    (language ?? 'English') === 'English'
      ? CONTRADICTED_NAME_SCORE * (names.at(0)?.confidence ?? 0)
      : 0;
  const scores = names.map(({text}, rank) => {
    const key = createTextKey(text);
    // Glare hides part of a title, and a suffix such as "ex" is a logo that OCR misses.
    const isPartial =
      key.length >= MIN_PARTIAL_NAME_LENGTH &&
      (nameKey.includes(key) || key.startsWith(nameKey));
    const score =
      EXACT_NAME_SCORE +
      NAME_SCORE_PER_DISSIMILARITY * (1 - computeSimilarity(key, nameKey));
    return (
      Math.max(score, isPartial ? PARTIAL_NAME_SCORE : -Infinity) +
      NAME_RANK_SCORE * rank
    );
  });
  return Math.max(minScore, ...scores);
}

/** Japanese Pokémon sets differ from the Western ones, and each Yu-Gi-Oh! language has its own numbers. */
function isSameEdition(card: CatalogCard, language: string | null): boolean {
  if (card.category === 'pokemon') {
    return (card.language === 'Japanese') === (language === 'Japanese');
  }
  return (
    card.language === (language ?? 'English') ||
    (card.category !== 'yugioh' && card.language === 'English')
  );
}

/** Scores how well everything but the name fits `card`. The score is negative when the evidence contradicts it. */
export function scorePrinting(card: CatalogCard, fields: CardFields): number {
  const numberSimilarity = Math.max(
    ...fields.cardNumbers.map(cardNumber =>
      computeSimilarity(createNumberKey(cardNumber), card.numberKey),
    ),
  );
  const setSizes = fields.cardNumbers
    .map(parseSetSize)
    .filter(size => size !== null);
  const likelySetRank = fields.likelySets.findIndex(
    set =>
      createCodeKey(set.code) === card.codeKey || set.name === card.setName,
  );
  const yearDifference = Math.abs((card.year ?? NaN) - (fields.year ?? NaN));
  return (
    scoreField(
      card.category === 'yugioh' ? 'yugiohNumber' : 'number',
      numberSimilarity >= 0,
      numberSimilarity === 1,
      numberSimilarity >= MIN_NEAR_NUMBER_SIMILARITY,
    ) +
    scoreField(
      'setCode',
      fields.setCodes.length > 0,
      fields.setCodes.map(createCodeKey).includes(card.codeKey),
    ) +
    scoreField(
      'setSize',
      setSizes.length > 0 && card.setSize !== null,
      setSizes.includes(card.setSize ?? NaN),
    ) +
    scoreField('likelySet', fields.likelySets.length > 0, likelySetRank >= 0) +
    LIKELY_SET_RANK_SCORE * Math.max(likelySetRank, 0) +
    scoreField(
      'year',
      !Number.isNaN(yearDifference),
      yearDifference === 0,
      yearDifference === 1,
    ) +
    scoreField('language', true, isSameEdition(card, fields.language)) +
    scoreField(
      'listSymbol',
      true,
      (card.setName === MAGIC_LIST_SET_NAME) ===
        (fields.setName === MAGIC_LIST_SET_NAME),
    )
  );
}
