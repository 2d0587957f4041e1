import {
  type CardIdentity,
  type Category,
  categorySchema,
  type Identification,
  isSportsCategory,
  MAX_CANDIDATE_COUNT,
} from '@mintgauge/core';
import {
  applyPrintedSuffix,
  type CardReading,
  computeSimilarity,
  createNumberKey,
  createPersonKey,
  type NameCandidate,
  splitWords,
  STRONG_SCORE,
} from '@mintgauge/vision';
import type {Queryable} from '../../database/pool';
import {mapCatalogCard} from '../catalog.mapper';
import {findCards, findNamesByPattern} from '../catalog.repository';
import type {CatalogCard, CatalogName} from '../CatalogEntry';
import {findCandidateNames} from './findCandidateNames';

interface PlayerMatch {
  player: CatalogName;
  subjectName: string;
  odds: number;
}

const SPORTS = categorySchema.options.filter(isSportsCategory);
// Factors on the odds that a reading is the player's name.
const LISTED_PLAYER_FACTOR = 25;
const MISREAD_CHARACTER_FACTOR = 0.25;
const UNIQUE_SURNAME_ODDS = 1.5;
const MIN_NAME_SIMILARITY = 0.8;
const MIN_SURNAME_LENGTH = 5;
const MAX_CONFIDENCE = 0.99;
// A corrected name may instead be an unlisted player with a similar one.
const MAX_CORRECTED_CONFIDENCE = 0.79;
// In baseball and hockey a rookie card often follows the debut by a year or more.
const DEBUT_YEAR_ROOKIE_SPORTS: Category[] = ['basketball', 'football'];
const EXCLUSIVE_LICENCES: Partial<
  Record<Category, {manufacturer: string; firstYear: number}>
> = {
  baseball: {manufacturer: 'Topps', firstYear: 2011},
  hockey: {manufacturer: 'Upper Deck', firstYear: 2014},
};
const IGNORED_SET_WORDS = new Set([
  'TOPPS',
  'PANINI',
  'SERIES',
  'ONE',
  'TWO',
  '1',
  '2',
]);

function convertToOdds(probability: number): number {
  return probability / (1 - probability);
}

/** Returns the sports that the card's wording leaves open. */
function listPossibleSports({
  identification,
  categoryScores,
}: CardReading): Category[] {
  const bestScore = categoryScores[identification.category];
  return SPORTS.filter(
    sport => bestScore - categoryScores[sport] < STRONG_SCORE - 1,
  );
}

function matchPlayer(name: NameCandidate, player: CatalogName): PlayerMatch[] {
  const key = createPersonKey(name.text);
  const similarity = computeSimilarity(key, player.nameKey);
  if (similarity < MIN_NAME_SIMILARITY) {
    return [];
  }
  const errorCount =
    (1 - similarity) * Math.max(key.length, player.nameKey.length);
  const odds =
    convertToOdds(name.confidence) *
    LISTED_PLAYER_FACTOR *
    MISREAD_CHARACTER_FACTOR ** errorCount;
  return [
    {
      player,
      subjectName: applyPrintedSuffix(player.subjectName, name.text),
      odds,
    },
  ];
}

/** Tobacco-era cards and their modern copies print only a surname, which names the player when no other has it. */
async function matchSurname(
  database: Queryable,
  sports: Category[],
  names: NameCandidate[],
): Promise<PlayerMatch[]> {
  // The best reading can be a surname that was split at a given name, as "Cam Panella" is.
  const surname = names
    .filter((name, rank) => rank === 0 || !name.text.includes(' '))
    .map(name => createPersonKey(name.text))
    .find(key => key.length >= MIN_SURNAME_LENGTH);
  const similarPlayers =
    surname === undefined
      ? []
      : await findNamesByPattern(database, sports, `%${surname}`);
  const players = similarPlayers.filter(
    player =>
      !player.subjectName.includes('/') &&
      splitWords(player.subjectName)[1] === surname,
  );
  return players.length === 1
    ? [
        {
          player: players[0],
          subjectName: players[0].subjectName,
          odds: UNIQUE_SURNAME_ODDS,
        },
      ]
    : [];
}

async function findPlayer(
  database: Queryable,
  reading: CardReading,
): Promise<PlayerMatch | undefined> {
  const {identification, fields, categoryScores} = reading;
  const sports = listPossibleSports(reading);
  const players = await findCandidateNames(
    database,
    sports,
    fields.names.map(name => createPersonKey(name.text)),
  );
  const fullMatches = fields.names.flatMap(name =>
    players.flatMap(player => matchPlayer(name, player)),
  );
  const matches =
    fullMatches.length > 0
      ? fullMatches
      : await matchSurname(database, sports, fields.names);
  return matches
    .filter(({odds}) => odds > convertToOdds(identification.confidence))
    .sort(
      (first, second) =>
        second.odds - first.odds ||
        categoryScores[second.player.category] -
          categoryScores[first.player.category] ||
        second.player.rowCount - first.player.rowCount ||
        (second.player.debutYear ?? 0) - (first.player.debutYear ?? 0),
    )
    .at(0);
}

function getReleaseKey(setName: string): string {
  return splitWords(setName.split(' - ')[0])
    .filter(word => !IGNORED_SET_WORDS.has(word))
    .join(' ');
}

/** Returns the number of fields that `card` and `printed` both have, or null when they differ in one. */
function countMatchingFields(
  card: CatalogCard,
  printed: CardIdentity,
): number | null {
  const comparisons = [
    [card.numberKey, printed.cardNumber && createNumberKey(printed.cardNumber)],
    [card.year, printed.year],
    [card.manufacturer, printed.manufacturer],
    // With a number to go by, the catalog knows the product line better than a logo does.
    printed.cardNumber === null
      ? [card.setName, printed.setName].map(name => name && getReleaseKey(name))
      : [null, null],
  ].filter(values => !values.includes(null));
  return comparisons.every(([first, second]) => first === second)
    ? comparisons.length
    : null;
}

/** Sports catalogs are far from complete, so a listed card is taken only when its number, or its year and set, are on the photo. */
async function resolvePrinting(
  database: Queryable,
  player: CatalogName,
  printed: Identification,
): Promise<Identification> {
  const cards = await findCards(database, {
    category: player.category,
    nameKeys: [player.nameKey],
    numberKeys: [],
    numberScope: null,
  });
  const matches = cards.filter(card => countMatchingFields(card, printed));
  const releaseKey = getReleaseKey(printed.setName ?? '');
  const releaseMatches = matches.filter(
    card =>
      printed.setName !== null &&
      getReleaseKey(card.setName ?? '') === releaseKey,
  );
  const identities = (releaseMatches.length > 0 ? releaseMatches : matches).map(
    card => ({
      ...mapCatalogCard(card),
      subjectName: printed.subjectName,
      variant: printed.variant,
    }),
  );
  const isConclusive =
    identities.length > 0 &&
    identities.every(({year}) => year === identities[0].year) &&
    (releaseMatches.length > 0
      ? printed.cardNumber !== null || printed.year !== null
      : printed.cardNumber !== null && releaseKey === '');
  return {
    ...printed,
    ...(isConclusive && identities[0]),
    // The printed set name can be fuller, as in "Topps Series Two".
    ...(isConclusive &&
      releaseMatches.length > 0 &&
      !identities[0].setName?.includes(' - ') && {setName: printed.setName}),
    candidates:
      isConclusive && identities.length === 1
        ? []
        : identities.slice(0, MAX_CANDIDATE_COUNT),
  };
}

/** Only a league's licensee may print its team names, so a player who came up under an exclusive licence tells the maker. */
function findExclusiveLicensee(
  {category, debutYear}: CatalogName,
  {fields}: CardReading,
): string | null {
  const licence = EXCLUSIVE_LICENCES[category];
  return licence !== undefined &&
    (debutYear ?? 0) >= licence.firstYear &&
    fields.hasTeamName
    ? licence.manufacturer
    : null;
}

/** Checks a sports card's name against the player lists, which also tell its sport, then looks for the card itself. */
export async function resolveSportsCard(
  database: Queryable,
  reading: CardReading,
): Promise<Identification | null> {
  const {identification, fields} = reading;
  const match = await findPlayer(database, reading);
  if (match === undefined) {
    return null;
  }
  const {player, subjectName, odds} = match;
  const isReadExactly = fields.names.some(
    name => createPersonKey(name.text) === player.nameKey,
  );
  const rookieYear =
    fields.isRookie && DEBUT_YEAR_ROOKIE_SPORTS.includes(player.category)
      ? player.debutYear
      : null;
  return resolvePrinting(database, player, {
    ...identification,
    category: player.category,
    subjectName,
    year: identification.year ?? rookieYear,
    manufacturer:
      identification.manufacturer ?? findExclusiveLicensee(player, reading),
    confidence: Math.min(
      odds / (1 + odds),
      isReadExactly ? MAX_CONFIDENCE : MAX_CORRECTED_CONFIDENCE,
    ),
  });
}
