import type {CardRow} from '../cards/cards.mapper';
import type {Queryable} from '../database/pool';
import type {FolderRow} from '../folders/folders.mapper';

export interface ExistingCard extends Pick<CardRow, 'id' | 'subject_name'> {
  /** Null for a card that was scanned. */
  fingerprint: string | null;
}

export type ImportedCardRow = Partial<CardRow> & {fingerprint: string};

const CARD_COLUMNS = `id, user_id, folder_id, category, subject_name, year, set_name, manufacturer, card_number, variant,
  language, serial_number, slab, quantity, notes, purchase_price_cents, saved_at, created_at, updated_at`;

export async function listExistingCards(
  database: Queryable,
  userId: string,
): Promise<ExistingCard[]> {
  // A subquery keeps the index lookup even when the statistics predate a large import.
  const {rows} = await database.query<ExistingCard>(
    `SELECT id, subject_name, (SELECT fingerprint FROM imported_rows WHERE card_id = cards.id)
     FROM cards WHERE user_id = $1`,
    [userId],
  );
  return rows;
}

export async function insertFolderRows(
  database: Queryable,
  folders: readonly FolderRow[],
): Promise<void> {
  await database.query(
    `INSERT INTO folders (id, user_id, name, sort_index)
     SELECT id, user_id, name, sort_index FROM json_populate_recordset(NULL::folders, $1)`,
    [JSON.stringify(folders)],
  );
}

export async function insertImportedCards(
  database: Queryable,
  cards: readonly ImportedCardRow[],
): Promise<void> {
  await database.query(
    `INSERT INTO cards (${CARD_COLUMNS}) SELECT ${CARD_COLUMNS} FROM json_populate_recordset(NULL::cards, $1)`,
    [JSON.stringify(cards)],
  );
  await database.query(
    'INSERT INTO imported_rows (card_id, fingerprint) SELECT * FROM unnest($1::uuid[], $2::text[])',
    [cards.map(card => card.id), cards.map(card => card.fingerprint)],
  );
}
