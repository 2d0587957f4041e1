import {
  type CardIdentity,
  type CatalogSearchRequest,
  categorySchema,
  type Identification,
  isSportsCategory,
  MAX_CATALOG_RESULT_COUNT,
  MIN_CATALOG_QUERY_LENGTH,
} from '@mintgauge/core';
import {type CardReading, createPersonKey} from '@mintgauge/vision';
import type {Queryable} from '../database/pool';
import {mapCatalogCard} from './catalog.mapper';
import {
  findCardsByWords,
  findNamesByPattern,
  findSimilarNames,
  listNewestCards,
} from './catalog.repository';
import type {CatalogCard, CatalogName} from './CatalogEntry';
import {
  resolveGameCard,
  resolveUnclassifiedCard,
} from './matching/resolveGameCard';
import {resolveSportsCard} from './matching/resolveSportsCard';
import {createWordQueries} from './searchWords';

const TRIGRAM_LENGTH = 3;
const MIN_CARDS_PER_NAME = 5;

function listCardsOfNames(
  database: Queryable,
  names: CatalogName[],
): Promise<CatalogCard[]> {
  const cardsPerName = Math.max(
    MIN_CARDS_PER_NAME,
    MAX_CATALOG_RESULT_COUNT + 1 - names.length,
  );
  return listNewestCards(database, names, cardsPerName);
}

/** Takes the query as part of a name; failing that, as words of name, set, number and year; failing that, as a misspelt name. */
export async function searchCatalog(
  database: Queryable,
  {query, category}: CatalogSearchRequest,
): Promise<CardIdentity[]> {
  // A key holds only letters and digits, so it has no LIKE wildcard.
  const key = createPersonKey(query.trim());
  if (key.length < MIN_CATALOG_QUERY_LENGTH) {
    return [];
  }
  const categories =
    category === undefined ? categorySchema.options : [category];
  const names = await findNamesByPattern(
    database,
    categories,
    key.length < TRIGRAM_LENGTH ? `${key}%` : `%${key}%`,
  );
  let cards = names.length > 0 ? await listCardsOfNames(database, names) : [];
  for (const wordQuery of createWordQueries(query)) {
    if (cards.length === 0) {
      cards = await findCardsByWords(database, categories, wordQuery);
    }
  }
  if (cards.length === 0) {
    cards = await listCardsOfNames(
      database,
      await findSimilarNames(database, categories, key),
    );
  }
  return cards.map(mapCatalogCard);
}

/** Corrects and completes a reading from the catalog. Without a match it returns `reading.identification`. */
export async function resolveIdentification(
  database: Queryable,
  reading: CardReading,
): Promise<Identification> {
  const resolveCard = isSportsCategory(reading.identification.category)
    ? resolveSportsCard
    : resolveGameCard;
  return (
    (await resolveCard(database, reading)) ??
    (await resolveUnclassifiedCard(database, reading)) ??
    reading.identification
  );
}
