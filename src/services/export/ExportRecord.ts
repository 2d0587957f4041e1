import type {Card, GradeReport, PriceSnapshot} from '@mintgauge/core';
import type {SqliteDatabase} from '../../platform';
import {queryRowsByIds} from '../database/statements';
import type {CollectionCard} from '../replica/collectionQuery';
import type {CollectionRepository} from '../replica/CollectionRepository';

/** A card with the related records that an export shows. */
export interface ExportRecord {
  card: Card;
  folderName: string | null;
  report: GradeReport | null;
  /** The snapshot behind the card's value. */
  price: PriceSnapshot | null;
}

async function findLatestDocuments<Document extends {cardId: string}>(
  database: SqliteDatabase,
  {tableName, timeColumn}: {tableName: string; timeColumn: string},
  cards: readonly Card[],
): Promise<Map<string, Document>> {
  const rows = await queryRowsByIds<{document: string}>(
    database,
    `SELECT document FROM cards CROSS JOIN ${tableName} AS latest ON latest.rowid = (
      SELECT rowid FROM ${tableName} WHERE card_id = cards.id ORDER BY ${timeColumn} DESC, rowid DESC LIMIT 1
    ) WHERE cards.id IN`,
    cards.map(card => card.id),
  );
  const documents: Document[] = rows.map(row => JSON.parse(row.document));
  return new Map(documents.map(document => [document.cardId, document]));
}

/** Joins each card to its folder, newest report and newest price in the replica. */
export async function loadExportRecords(
  repository: CollectionRepository,
  cards: readonly CollectionCard[],
): Promise<ExportRecord[]> {
  const [folders, reports, prices] = await Promise.all([
    repository.listFolders(),
    findLatestDocuments<GradeReport>(
      repository.database,
      {tableName: 'reports', timeColumn: 'created_at_ms'},
      cards.filter(card => card.latestGrade !== null),
    ),
    findLatestDocuments<PriceSnapshot>(
      repository.database,
      {tableName: 'price_snapshots', timeColumn: 'taken_at_ms'},
      cards.filter(card => card.estimatedValue !== null),
    ),
  ]);
  const folderNames = new Map<string | null, string>(
    folders.map(({id, name}) => [id, name]),
  );
  return cards.map(card => ({
    card,
    folderName: folderNames.get(card.folderId) ?? null,
    report: reports.get(card.id) ?? null,
    price: prices.get(card.id) ?? null,
  }));
}
