import {randomUUID} from 'node:crypto';
import {
  convertToCents,
  type ImportOptions,
  type ImportResult,
} from '@mintgauge/core';
import {chunk, uniq} from 'es-toolkit';
import pLimit from 'p-limit';
import {runInUserTransaction} from '../auth/runInUserTransaction';
import {mapIdentityColumns} from '../cards/cards.mapper';
import type {Queryable} from '../database/pool';
import type {Transaction} from '../database/transaction';
import type {FolderRow} from '../folders/folders.mapper';
import {listFolderRows} from '../folders/folders.repository';
import {enqueueJob} from '../jobs/Job';
import {refreshPricesJob} from '../prices/refreshPrices.job';
import type {Dependencies} from '../ServerDependencies';
import {
  insertFolderRows,
  insertImportedCards,
  listExistingCards,
} from './imports.repository';
import {type ImportFile, parseImportFile} from './parseImportFile';
import type {ImportRow} from './rows/parseRow';
import {selectNewRows} from './selectNewRows';

/** Rows in one INSERT, which bounds the time that serializing it holds the event loop. */
const INSERT_BATCH_SIZE = 2000;
const PREVIEW_CARD_COUNT = 3;
/** A parsed file takes many times its size in memory, so further imports wait. */
const limitConcurrency = pLimit(2);

interface ImportPlan {
  newRows: ImportRow[];
  newFolders: FolderRow[];
  /** Existing and new folders, by lower-case name. */
  folderIdsByName: Map<string, string>;
}

async function planImport(
  database: Queryable,
  userId: string,
  rows: readonly ImportRow[],
): Promise<ImportPlan> {
  const newRows = selectNewRows(
    rows,
    await listExistingCards(database, userId),
  );
  const folders = await listFolderRows(database, userId);
  const folderIdsByName = new Map(
    folders.map(({name, id}) => [name.toLowerCase(), id]),
  );
  const firstSortIndex = (folders.at(-1)?.sort_index ?? -1) + 1;
  const newFolders: FolderRow[] = [];
  for (const {folderName: name} of newRows) {
    if (name !== null && !folderIdsByName.has(name.toLowerCase())) {
      const id = randomUUID();
      folderIdsByName.set(name.toLowerCase(), id);
      newFolders.push({
        id,
        user_id: userId,
        name,
        sort_index: firstSortIndex + newFolders.length,
      });
    }
  }
  return {newRows, newFolders, folderIdsByName};
}

async function storeImport(
  transaction: Transaction,
  userId: string,
  plan: ImportPlan,
  now: Date,
): Promise<void> {
  await insertFolderRows(transaction, plan.newFolders);
  for (const batch of chunk([...plan.newRows.entries()], INSERT_BATCH_SIZE)) {
    await insertImportedCards(
      transaction,
      batch.map(([rowIndex, {card, folderName, createdAt, fingerprint}]) => ({
        id: randomUUID(),
        user_id: userId,
        folder_id:
          folderName && plan.folderIdsByName.get(folderName.toLowerCase()),
        ...mapIdentityColumns(card),
        serial_number: card.serialNumber,
        slab: card.slab,
        quantity: card.quantity,
        notes: card.notes,
        purchase_price_cents:
          card.purchasePrice && convertToCents(card.purchasePrice),
        saved_at: new Date(card.savedAt ?? now),
        // One millisecond per row keeps the file's order in a list that shows the newest card first.
        created_at: new Date(createdAt ?? now.getTime() - rowIndex),
        updated_at: now,
        fingerprint,
      })),
    );
  }
}

function summarizeImport(
  {profile, rows, rejectedRows}: ImportFile,
  {newRows, newFolders}: ImportPlan,
): ImportResult {
  return {
    importedCount: newRows.length,
    rejectedRows,
    duplicateCount: rows.length - newRows.length,
    newFolderCount: newFolders.length,
    uncategorizedCount: newRows.filter(row => row.hasDefaultCategory).length,
    defaultCategory: profile.defaultCategory,
    ambiguousDate: profile.ambiguousDate,
    warnings: uniq(newRows.flatMap(row => row.warnings)),
    columns: profile.columnMap.describeColumns(),
    previewCards: newRows.slice(0, PREVIEW_CARD_COUNT).map(row => row.card),
  };
}

/** Adds the file's new rows to the user's collection in one transaction. A dry run writes nothing. */
export function importCollection(
  {pool, clock}: Dependencies<'pool' | 'clock'>,
  userId: string,
  bytes: Buffer,
  {dryRun, ...options}: ImportOptions & {dryRun: boolean},
): Promise<ImportResult> {
  return limitConcurrency(async () => {
    const file = await parseImportFile(bytes, options);
    if (dryRun) {
      return summarizeImport(file, await planImport(pool, userId, file.rows));
    }
    // The user's lock makes an overlapping import of the same file see this one's cards.
    return runInUserTransaction(pool, userId, async transaction => {
      const plan = await planImport(transaction, userId, file.rows);
      await storeImport(transaction, userId, plan, clock.getNow());
      await enqueueJob(transaction, refreshPricesJob, {});
      return summarizeImport(file, plan);
    });
  });
}
