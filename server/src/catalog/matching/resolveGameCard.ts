import {
  type CardIdentity,
  type Identification,
  MAX_CANDIDATE_COUNT,
} from '@mintgauge/core';
import {
  type CardReading,
  createCodeKey,
  createNumberKey,
  createTextKey,
  MAGIC_LIST_SET_NAME,
  parseSetSize,
} from '@mintgauge/vision';
import type {Queryable} from '../../database/pool';
import {mapCatalogCard} from '../catalog.mapper';
import {findCards, findNamesByKeys, findPasscodes} from '../catalog.repository';
import type {CatalogCard} from '../CatalogEntry';
import {findCandidateNames} from './findCandidateNames';
import {scoreName, scorePrinting} from './scoreGameCard';

interface ScoredCard {
  card: CatalogCard;
  printingScore: number;
  totalScore: number;
}

// Log-likelihood ratios, on the scale of scoreGameCard.ts.
const EXACT_PASSCODE_SCORE = 12;
// One in 7,000 eight-digit numbers is a passcode, so a neighbour of a misreading is one by chance about 1% of the time.
const NEAR_PASSCODE_SCORE = 8;
// The hypothesis that the catalog lacks the card, which grows with the confidence of the printed name.
const UNLISTED_CARD_SCORE = 1.5;
const UNLISTED_SCORE_PER_CONFIDENCE = 3;
// Below this, the card is a printing that the catalog lacks, and only its name is taken.
const MIN_PRINTING_SCORE = -1.5;
const TIE_SCORE_DIFFERENCE = 1;
// With more equally good printings than this, a guess would more often be wrong than right.
const MAX_GUESSED_TIE_COUNT = 2;
// Below this, the catalog's cards are only offered.
const MIN_ADOPTED_CONFIDENCE = 0.4;
const MAX_CONFIDENCE = 0.99;
const PASSCODE_LENGTH = 8;
// Many shorter card names are also headings on sports cards.
const MIN_DISTINCTIVE_TITLE_LENGTH = 10;

/** Returns the passcodes that differ from `reading` by one misread or dropped digit. */
function listPasscodeNeighbors(reading: string): string[] {
  const replacedCount = reading.length === PASSCODE_LENGTH ? 1 : 0;
  return Array.from({length: 10 * PASSCODE_LENGTH}, (_value, index) => {
    const position = Math.floor(index / 10);
    return `${reading.slice(0, position)}${index % 10}${reading.slice(position + replacedCount)}`;
  });
}

async function findScoredCards(
  database: Queryable,
  {identification: {category}, fields}: CardReading,
): Promise<ScoredCard[]> {
  const names = await findCandidateNames(
    database,
    [category],
    fields.names.map(name => createTextKey(name.text)),
  );
  const passcodes =
    fields.passcodes.length === 0
      ? []
      : await findPasscodes(
          database,
          fields.passcodes.flatMap(listPasscodeNeighbors),
        );
  const cards = await findCards(database, {
    category,
    nameKeys: [
      ...names.filter(name => scoreName(name.nameKey, fields) > 0),
      ...passcodes,
    ].map(({nameKey}) => nameKey),
    numberKeys: fields.cardNumbers.map(createNumberKey),
    numberScope:
      category === 'yugioh'
        ? null
        : {
            codeKeys: [
              ...fields.setCodes,
              ...fields.likelySets.map(set => set.code),
            ].map(createCodeKey),
            setSizes: fields.cardNumbers
              .map(parseSetSize)
              .filter(size => size !== null),
          },
  });
  // `other_tcg` spans many games, whose names and numbers overlap.
  const sameGameCards = cards.filter(
    card =>
      category !== 'other_tcg' || card.manufacturer === fields.manufacturer,
  );
  return sameGameCards
    .map(card => {
      const printingScore = scorePrinting(card, fields);
      const passcodeScores = passcodes
        .filter(({nameKey}) => nameKey === card.nameKey)
        .map(({passcode}) =>
          fields.passcodes.includes(passcode)
            ? EXACT_PASSCODE_SCORE
            : NEAR_PASSCODE_SCORE,
        );
      const totalScore =
        scoreName(card.nameKey, fields) +
        Math.max(0, ...passcodeScores) +
        Math.max(printingScore, MIN_PRINTING_SCORE);
      return {card, printingScore, totalScore};
    })
    .sort(
      (first, second) =>
        second.totalScore - first.totalScore ||
        second.printingScore - first.printingScore,
    );
}

/** Returns the softmax probability of the best name among all names and the hypothesis that none is right. */
function computeNameProbability(
  scoredCards: ScoredCard[],
  unlistedScore: number,
): number {
  const bestScores = new Map(
    [...scoredCards]
      .reverse()
      .map(({card, totalScore}) => [card.nameKey, totalScore]),
  );
  return (
    1 /
    [unlistedScore, ...bestScores.values()].reduce(
      (sum, score) => sum + Math.exp(score - scoredCards[0].totalScore),
      0,
    )
  );
}

function computeConfidence(
  probability: number,
  card: CatalogCard,
  {identification, fields}: CardReading,
): number {
  // A name from a Pokédex number is in the catalog whether or not it is the card's full name.
  if (
    fields.language === 'Japanese' &&
    fields.cardNumbers.length + fields.passcodes.length === 0
  ) {
    return identification.confidence;
  }
  // When the catalog agrees with the printed name, that name is wrong only if both are.
  const isConfirmed =
    createTextKey(identification.subjectName) === card.nameKey;
  return (
    MAX_CONFIDENCE *
    (1 - (1 - probability) * (isConfirmed ? 1 - identification.confidence : 1))
  );
}

/** Catalogs give a card's current name, while an early printing and its sellers may abbreviate a word to its initial. */
function isAbbreviation(printedName: string, catalogName: string): boolean {
  const printedWords = printedName.split(' ');
  const catalogWords = catalogName.split(' ');
  return (
    printedWords.length === catalogWords.length &&
    catalogWords.every((word, index) =>
      [word, `${word[0]}.`].includes(printedWords[index]),
    )
  );
}

function createIdentity(
  card: CatalogCard,
  {identification, fields}: CardReading,
): CardIdentity {
  const identity = mapCatalogCard(card);
  const printedNumber = fields.cardNumbers.find(
    cardNumber =>
      createNumberKey(cardNumber) === card.numberKey &&
      cardNumber.includes('/') &&
      (card.setSize ?? parseSetSize(cardNumber)) ===
        (parseSetSize(cardNumber) ?? card.setSize),
  );
  return {
    ...identity,
    subjectName: isAbbreviation(identification.subjectName, card.subjectName)
      ? identification.subjectName
      : card.subjectName,
    // A promotional series runs for years and is listed under its first.
    year: /promo/i.test(card.setName ?? '')
      ? fields.year
      : (card.year ?? fields.year),
    manufacturer: card.manufacturer ?? identification.manufacturer,
    // The catalog prefixes a number in The List with its original set's code, which the printed number lacks.
    cardNumber:
      printedNumber ??
      (card.setName === MAGIC_LIST_SET_NAME && fields.cardNumbers.length > 0
        ? card.numberKey
        : identity.cardNumber),
    variant: identification.variant,
    language: identification.language ?? identity.language,
  };
}

/** Keeps the fields on which all `identities` agree and takes the others from `fallback`. */
function mergeIdentities(
  identities: CardIdentity[],
  fallback: CardIdentity,
): CardIdentity {
  const selectValue = <Field extends keyof CardIdentity>(
    field: Field,
  ): CardIdentity[Field] =>
    (identities.every(identity => identity[field] === identities[0][field])
      ? identities[0]
      : fallback)[field];
  return {
    ...identities[0],
    year: selectValue('year'),
    setName: selectValue('setName'),
    manufacturer: selectValue('manufacturer'),
    cardNumber: selectValue('cardNumber'),
  };
}

/** Finds the printing of a game card by weighing its name, number, set code, set size, year and passcode together. */
export async function resolveGameCard(
  database: Queryable,
  reading: CardReading,
): Promise<Identification | null> {
  const {identification} = reading;
  const scoredCards = await findScoredCards(database, reading);
  const unlistedScore =
    UNLISTED_CARD_SCORE +
    UNLISTED_SCORE_PER_CONFIDENCE * identification.confidence;
  const best = scoredCards.at(0);
  if (best === undefined || best.totalScore <= unlistedScore) {
    return null;
  }
  const confidence = computeConfidence(
    computeNameProbability(scoredCards, unlistedScore),
    best.card,
    reading,
  );
  if (best.printingScore < MIN_PRINTING_SCORE) {
    return {
      ...identification,
      subjectName: best.card.subjectName,
      confidence,
      candidates: [],
    };
  }
  const ties = scoredCards
    .filter(
      ({totalScore, printingScore}) =>
        best.totalScore - totalScore < TIE_SCORE_DIFFERENCE &&
        printingScore >= MIN_PRINTING_SCORE,
    )
    .map(({card}) => createIdentity(card, reading));
  if (confidence < MIN_ADOPTED_CONFIDENCE) {
    return {...identification, candidates: ties.slice(0, MAX_CANDIDATE_COUNT)};
  }
  return {
    ...identification,
    ...(ties.length <= MAX_GUESSED_TIE_COUNT
      ? ties[0]
      : mergeIdentities(ties, identification)),
    confidence,
    candidates: ties.length > 1 ? ties.slice(0, MAX_CANDIDATE_COUNT) : [],
  };
}

/** Finds the game of a card whose wording does not tell it, by an exact match of its title. */
export async function resolveUnclassifiedCard(
  database: Queryable,
  reading: CardReading,
): Promise<Identification | null> {
  const fields = reading.alternativeGameFields;
  const titleKey = createTextKey(fields?.names.at(0)?.text ?? '');
  if (fields === null || titleKey.length < MIN_DISTINCTIVE_TITLE_LENGTH) {
    return null;
  }
  const {identification} = reading;
  const isNamedOtherwise =
    identification.confidence > fields.names[0].confidence &&
    createTextKey(identification.subjectName) !== titleKey;
  const [name] = isNamedOtherwise
    ? []
    : await findNamesByKeys(database, ['mtg', 'pokemon', 'yugioh'], [titleKey]);
  return name === undefined
    ? null
    : resolveGameCard(database, {
        ...reading,
        fields,
        identification: {
          ...identification,
          category: name.category,
          setName: null,
        },
      });
}
