import {type Category, MAX_CATALOG_RESULT_COUNT} from '@mintgauge/core';
import type {Queryable} from '../database/pool';
import type {CatalogCard, CatalogName} from './CatalogEntry';

const PRINTING_COLUMNS = `year, set_name AS "setName", set_size AS "setSize", manufacturer, card_number AS "cardNumber",
  language, code_key AS "codeKey", number_key AS "numberKey"`;
const SUBJECT_COLUMNS =
  'category, subject_name AS "subjectName", name_key AS "nameKey"';
const CARD_COLUMNS = `${SUBJECT_COLUMNS}, ${PRINTING_COLUMNS}`;
const NAME_COLUMNS = `${SUBJECT_COLUMNS}, row_count AS "rowCount", debut_year AS "debutYear"`;
const SIMILAR_NAME_COUNT = 8;
// A broad query such as "2023 topps" matches tens of thousands of cards; ranking a sample keeps it fast.
const RANKED_MATCH_COUNT = 500;

export async function findNamesByKeys(
  database: Queryable,
  categories: Category[],
  nameKeys: string[],
): Promise<CatalogName[]> {
  const {rows} = await database.query<CatalogName>(
    `SELECT ${NAME_COLUMNS} FROM catalog_names WHERE category = ANY($1) AND name_key = ANY($2)`,
    [categories, nameKeys],
  );
  return rows;
}

/** Returns the names that share the most trigrams with `nameKey`. */
export async function findSimilarNames(
  database: Queryable,
  categories: Category[],
  nameKey: string,
): Promise<CatalogName[]> {
  const {rows} = await database.query<CatalogName>(
    `SELECT ${NAME_COLUMNS} FROM catalog_names WHERE category = ANY($1) AND name_key % $2
     ORDER BY name_key <-> $2, row_count DESC, name_key LIMIT ${SIMILAR_NAME_COUNT}`,
    [categories, nameKey],
  );
  return rows;
}

/** Returns the names whose key matches the LIKE `pattern`: an exact match first, then those with the most printings. */
export async function findNamesByPattern(
  database: Queryable,
  categories: Category[],
  pattern: string,
): Promise<CatalogName[]> {
  const {rows} = await database.query<CatalogName>(
    `SELECT ${NAME_COLUMNS} FROM catalog_names WHERE category = ANY($1) AND name_key LIKE $2
     ORDER BY name_key = btrim($2, '%') DESC, row_count * (1 + 4 * (name_key LIKE ltrim($2, '%'))::integer) DESC, name_key
     LIMIT ${MAX_CATALOG_RESULT_COUNT}`,
    [categories, pattern],
  );
  return rows;
}

/** Returns the newest printings of each of `names` in turn, and one row of nulls for a name without any. */
export async function listNewestCards(
  database: Queryable,
  names: CatalogName[],
  cardsPerName: number,
): Promise<CatalogCard[]> {
  const {rows} = await database.query<CatalogCard>(
    `SELECT ${SUBJECT_COLUMNS}, printings.*
     FROM unnest($1::text[], $2::text[], $3::text[]) WITH ORDINALITY AS names (category, subject_name, name_key, name_index)
     LEFT JOIN LATERAL (
       SELECT ${PRINTING_COLUMNS}, search_rank FROM catalog_cards AS cards
       WHERE cards.name_key = names.name_key AND cards.category = names.category
       ORDER BY search_rank, year DESC NULLS LAST LIMIT $4
     ) AS printings ON true
     ORDER BY name_index, search_rank, year DESC NULLS LAST, "setName", "cardNumber" LIMIT ${MAX_CATALOG_RESULT_COUNT}`,
    [
      names.map(name => name.category),
      names.map(name => name.subjectName),
      names.map(name => name.nameKey),
      cardsPerName,
    ],
  );
  return rows;
}

/** Returns cards whose name, set, number and year satisfy the text search query `wordQuery`. */
export async function findCardsByWords(
  database: Queryable,
  categories: Category[],
  wordQuery: string,
): Promise<CatalogCard[]> {
  const {rows} = await database.query<CatalogCard>(
    // The subquery hides the words from the planner, which would otherwise scan the table for common ones.
    `SELECT ${CARD_COLUMNS} FROM (
       SELECT * FROM catalog_cards WHERE category = ANY($1) AND search_words @@ (SELECT $2::tsquery) LIMIT (SELECT ${RANKED_MATCH_COUNT})
     ) AS matches
     ORDER BY search_rank, length(subject_name) + coalesce(length(set_name), 0), year DESC NULLS LAST, id
     LIMIT ${MAX_CATALOG_RESULT_COUNT}`,
    [categories, wordQuery],
  );
  return rows;
}

export interface CardQuery {
  category: Category;
  nameKeys: string[];
  numberKeys: string[];
  /** A match by number also needs one of these set codes or sizes; null when the number alone is unique. */
  numberScope: {codeKeys: string[]; setSizes: number[]} | null;
}

/** Returns every printing that has one of the names or one of the numbers, oldest first. */
export async function findCards(
  database: Queryable,
  {category, nameKeys, numberKeys, numberScope}: CardQuery,
): Promise<CatalogCard[]> {
  const {rows} = await database.query<CatalogCard>(
    `SELECT ${CARD_COLUMNS} FROM catalog_cards
     WHERE category = $1
       AND (name_key = ANY($2) OR (number_key = ANY($3) AND ($4::text[] IS NULL OR code_key = ANY($4) OR set_size = ANY($5))))
     ORDER BY search_rank, year, set_name, length(number_key), number_key`,
    [
      category,
      nameKeys,
      numberKeys,
      numberScope?.codeKeys,
      numberScope?.setSizes,
    ],
  );
  return rows;
}

export async function findPasscodes(
  database: Queryable,
  passcodes: string[],
): Promise<{passcode: string; nameKey: string}[]> {
  const {rows} = await database.query<{passcode: string; nameKey: string}>(
    'SELECT passcode, name_key AS "nameKey" FROM catalog_passcodes WHERE passcode = ANY($1)',
    [passcodes],
  );
  return rows;
}
