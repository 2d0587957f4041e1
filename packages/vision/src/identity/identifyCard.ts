import {
  type CardIdentity,
  type Category,
  isSportsCategory,
  MAX_CANDIDATE_COUNT,
  MESSAGES,
} from '@mintgauge/core';
import type {CardFields, CardReading} from './CardReading';
import {
  type Classification,
  classifyCard,
  findBestCategory,
  STRONG_SCORE,
} from './classifyCard';
import {readMagicFields} from './games/readMagicFields';
import {
  readOtherGameFields,
  readUnlistedGameFields,
} from './games/readOtherGameFields';
import {readPokemonFields} from './games/readPokemonFields';
import {readYugiohFields} from './games/readYugiohFields';
import type {SideReading} from './SideReading';
import {applySlabLabel} from './slab/applySlabLabel';
import {parseSlabLabel} from './slab/parseSlabLabel';
import {findAthlete} from './sports/findPlayerNames';
import {readSportsFields} from './sports/readSportsFields';

const MIN_RULES_LINE_COUNT = 2;
// The share of the possible sets that must be from one year for an undated card to take it.
const MIN_YEAR_SHARE = 0.75;

/** A game card has sentences on its front; a sports or entertainment card has only captions. */
function hasRulesText(front: SideReading): boolean {
  return (
    front.lines.filter(
      line => line.centerY > 0.5 && /(?: \p{Ll}+,?){3}/u.test(line.text),
    ).length >= MIN_RULES_LINE_COUNT
  );
}

function readGameFields(
  front: SideReading,
  {category, scores, otherGame}: Classification,
): CardFields | null {
  if (scores[category] < STRONG_SCORE && !hasRulesText(front)) {
    return null;
  }
  if (scores[category] === 0) {
    return readUnlistedGameFields(front);
  }
  switch (category) {
    case 'pokemon':
      return readPokemonFields(front);
    case 'mtg':
      return readMagicFields(front);
    case 'yugioh':
      return readYugiohFields(front);
    case 'other_tcg':
      if (otherGame !== null) {
        return readOtherGameFields(front, otherGame);
      }
      return hasRulesText(front) ? readUnlistedGameFields(front) : null;
    default:
      return null;
  }
}

/** Adds the sport of a well-known athlete to `scores`, and discounts stray game vocabulary. */
function scoreSportsCard(
  scores: Record<Category, number>,
  {names}: CardFields,
): Record<Category, number> {
  const athlete = names.length > 0 ? findAthlete(names[0].text) : undefined;
  return {
    ...scores,
    ...(names.length > 0 && {pokemon: 0, mtg: 0, yugioh: 0}),
    // Less than a strong phrase, since athletes of different sports share names.
    ...(athlete && {
      [athlete.category]: scores[athlete.category] + STRONG_SCORE - 0.5,
    }),
  };
}

function createIdentities(
  fields: CardFields,
  category: Category,
): {identity: CardIdentity; candidates: CardIdentity[]} {
  const sets = fields.setName === null ? fields.likelySets : [];
  const isYearLikely =
    sets.filter(set => set.year === sets[0].year).length >=
    MIN_YEAR_SHARE * sets.length;
  const identity = {
    category,
    subjectName: fields.names.at(0)?.text ?? MESSAGES.unknownCard,
    year: fields.year ?? (isYearLikely ? (sets.at(0)?.year ?? null) : null),
    setName:
      fields.setName ??
      fields.setCodes.at(0) ??
      (sets.length === 1 ? sets[0].name : null),
    manufacturer: fields.manufacturer,
    cardNumber: fields.cardNumbers.at(0) ?? null,
    variant: fields.variant,
    language: fields.language,
  };
  const candidates = sets
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(set => ({...identity, setName: set.name, year: set.year}));
  return {
    identity,
    candidates: sets.length > 1 && fields.names.length > 0 ? candidates : [],
  };
}

/** Combines the text of a card's sides and slab label into its identity, without a catalog. */
export function identifyCard(
  front: SideReading,
  back: SideReading | null,
): CardReading {
  const label = parseSlabLabel(front.labelLines);
  const classification = classifyCard(
    [
      ...front.lines,
      ...(back?.lines ?? []),
      ...(label ? front.labelLines : []),
    ],
    back?.isPokemonBack,
  );
  const gameFields = readGameFields(front, classification);
  const defaultCategory = gameFields === null ? 'other_sport' : 'other_tcg';
  const layoutCategory =
    gameFields === null || isSportsCategory(classification.category)
      ? defaultCategory
      : classification.category;
  const cardFields = gameFields ?? readSportsFields(front, back);
  const fields =
    label === null
      ? cardFields
      : applySlabLabel(cardFields, label, layoutCategory);

  const categoryScores =
    gameFields === null
      ? scoreSportsCard(classification.scores, fields)
      : classification.scores;
  const bestCategory = findBestCategory(categoryScores);
  const {identity, candidates} = createIdentities(
    fields,
    categoryScores[bestCategory] > 0 ? bestCategory : defaultCategory,
  );
  return {
    identification: {
      ...identity,
      serialNumber: fields.serialNumber,
      slab: label?.slab ?? null,
      confidence: fields.names.at(0)?.confidence ?? 0,
      candidates,
    },
    fields,
    categoryScores,
    alternativeGameFields:
      categoryScores[bestCategory] < STRONG_SCORE - 1
        ? readUnlistedGameFields(front)
        : null,
  };
}
