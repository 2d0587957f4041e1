import {createHash} from 'node:crypto';
import {MAX_SHORT_TEXT_LENGTH} from '@mintgauge/core';
import {
  createCodeKey,
  createNumberKey,
  createTextKey,
  MAGIC_LIST_SET_NAME,
} from '@mintgauge/vision';
import type {Queryable} from '../../database/pool';
import {createNameKey} from '../CatalogEntry';
import {splitSearchWords} from '../searchWords';
import type {CardRecord, CatalogRecord, SetDetails} from './CatalogRecord';

const TABLE_NAMES: Record<CatalogRecord['kind'], string> = {
  card: 'catalog_cards',
  player: 'catalog_players',
  passcode: 'catalog_passcodes',
  pokemonSet: 'catalog_pokemon_sets',
};

/** A few multi-player cards have longer names than a Card accepts. */
function truncateText(text: string | null): string | null {
  return text && text.slice(0, MAX_SHORT_TEXT_LENGTH);
}

function createCardRow(card: CardRecord): object {
  const {
    category,
    subjectName,
    year,
    setName,
    setCode,
    setSize,
    cardNumber,
    language,
  } = card;
  // A card in The List is numbered "IMA-206" and prints both parts as its original did.
  const [printedCode, printedNumber] =
    setName === MAGIC_LIST_SET_NAME
      ? (cardNumber ?? '').split('-')
      : [setCode, cardNumber];
  const nameKey = createNameKey(category, subjectName);
  const isEnglish = language === 'English';
  // Translations repeat the English name and set, and would crowd out the English card in a search by either.
  const isTranslation = !isEnglish && category !== 'pokemon';
  const searchedFields = isTranslation
    ? [setCode, cardNumber]
    : [subjectName, setName, setCode, cardNumber, setSize, year];
  return {
    id: createHash('md5')
      .update(
        [
          category,
          nameKey,
          createTextKey(setCode ?? setName ?? ''),
          cardNumber?.replace(/^0+/, ''),
          year,
          language,
        ].join('|'),
      )
      .digest('hex'),
    category,
    subject_name: truncateText(subjectName),
    year,
    set_name: truncateText(setName),
    set_size: setSize,
    manufacturer: truncateText(card.manufacturer),
    card_number: truncateText(cardNumber),
    language: truncateText(language),
    name_key: truncateText(nameKey),
    code_key: createCodeKey(printedCode ?? ''),
    number_key: truncateText(createNumberKey(printedNumber ?? '')),
    search_rank: isEnglish ? Number(setName?.includes(' - ') ?? false) : 2,
    search_words: splitSearchWords(searchedFields.join(' ')).join(' '),
  };
}

function createRow(record: CatalogRecord): object {
  switch (record.kind) {
    case 'card':
      return createCardRow(record);
    case 'player':
      return {
        category: record.category,
        name_key: createNameKey(record.category, record.subjectName),
        first_year: record.firstYear ?? 0,
        subject_name: truncateText(record.subjectName),
      };
    case 'passcode':
      return {
        passcode: record.passcode,
        name_key: createNameKey('yugioh', record.subjectName),
      };
    case 'pokemonSet':
      return record;
  }
}

/** Inserts the records that the catalog lacks and returns their number. */
export async function insertRecords(
  database: Queryable,
  records: CatalogRecord[],
): Promise<number> {
  let addedCount = 0;
  for (const kind of new Set(records.map(record => record.kind))) {
    const tableName = TABLE_NAMES[kind];
    const {rowCount} = await database.query(
      `INSERT INTO ${tableName} SELECT * FROM json_populate_recordset(NULL::${tableName}, $1) ON CONFLICT DO NOTHING`,
      [
        JSON.stringify(
          records.filter(record => record.kind === kind).map(createRow),
        ),
      ],
    );
    addedCount += rowCount ?? 0;
  }
  return addedCount;
}

/** Makes other imports wait until this transaction ends. Searches go on. */
export async function lockCatalog(database: Queryable): Promise<void> {
  await database.query('LOCK TABLE catalog_files IN EXCLUSIVE MODE');
}

/** Records a file's hash and returns false when it was already there. */
export async function insertFileHash(
  database: Queryable,
  sha256: string,
): Promise<boolean> {
  const {rowCount} = await database.query(
    'INSERT INTO catalog_files VALUES ($1) ON CONFLICT DO NOTHING',
    [sha256],
  );
  return rowCount === 1;
}

export async function listPokemonSets(
  database: Queryable,
): Promise<Map<string, SetDetails>> {
  const {rows} = await database.query<{id: string; details: SetDetails}>(
    'SELECT id, details FROM catalog_pokemon_sets',
  );
  return new Map(rows.map(({id, details}) => [id, details]));
}

/** Rebuilds the name list, merges the GIN indexes' pending entries and updates the planner's statistics. */
export async function refreshCatalogIndexes(
  database: Queryable,
): Promise<void> {
  await database.query(`
    ANALYZE catalog_cards, catalog_players, catalog_passcodes;
    REFRESH MATERIALIZED VIEW CONCURRENTLY catalog_names;
    SELECT gin_clean_pending_list('catalog_cards_search_words'), gin_clean_pending_list('catalog_names_trigrams');
    ANALYZE catalog_names`);
}
