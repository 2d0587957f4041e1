import {
  type Card,
  convertToCents,
  type Entitlement,
  type GradeReport,
  type SyncPage,
} from '@mintgauge/core';
import {partition, uniq} from 'es-toolkit';
import type {SqlStatement, SqlValue} from '../../platform';
import {
  createIdListStatements,
  createReplaceStatements,
} from '../database/statements';
import {createSearchText} from './collectionQuery';

/** A sync page, or the records in the reply to a mutation. */
export type ChangeSet = Partial<SyncPage> & {entitlement?: Entitlement};

const RECORD_TABLES = ['cards', 'folders', 'reports', 'price_snapshots'];

export function listChangedIds(changes: ChangeSet): string[] {
  const {cards, folders, reports, priceSnapshots, deletedIds = []} = changes;
  return [cards, folders, reports, priceSnapshots]
    .flatMap(records => records?.map(record => record.id) ?? [])
    .concat(deletedIds);
}

function convertToNullableCents(amount: number | null): number | null {
  return amount === null ? null : convertToCents(amount);
}

function createCardRow(card: Card): Record<string, SqlValue> {
  return {
    id: card.id,
    folder_id: card.folderId,
    category: card.category,
    value_cents: convertToNullableCents(card.estimatedValue),
    purchase_price_cents: convertToNullableCents(card.purchasePrice),
    quantity: card.quantity,
    slab_grade: card.slab?.grade ?? null,
    saved_at_ms: card.savedAt === null ? null : Date.parse(card.savedAt),
    created_at_ms: Date.parse(card.createdAt),
    search_text: createSearchText(card),
  };
}

function listImageRows(
  cards: readonly Card[],
  reports: readonly GradeReport[],
): Record<string, SqlValue>[] {
  const thumbnailRows = cards.map(card => ({
    id: card.thumbnailImageId,
    card_id: card.id,
    prefetch_priority: Date.parse(card.createdAt),
  }));
  const photoRows = [...cards, ...reports].flatMap(record =>
    [record.frontImageId, record.backImageId].map(id => ({
      id,
      card_id: 'cardId' in record ? record.cardId : record.id,
      prefetch_priority: null,
    })),
  );
  return [...thumbnailRows, ...photoRows].filter(row => row.id !== null);
}

/** Returns the statements that apply `changes`. A report or snapshot may arrive before its card. */
export function createChangeStatements(changes: ChangeSet): SqlStatement[] {
  const {cards = [], folders = [], reports = [], deletedIds = []} = changes;
  const [supersededSnapshots, currentSnapshots] = partition(
    changes.priceSnapshots ?? [],
    snapshot => snapshot.isSuperseded,
  );
  return [
    ...createReplaceStatements(
      'folders',
      folders.map(folder => ({
        id: folder.id,
        sort_index: folder.sortIndex,
        document: JSON.stringify(folder),
      })),
    ),
    ...createReplaceStatements('cards', cards.map(createCardRow)),
    ...createReplaceStatements(
      'card_documents',
      cards.map(card => ({
        id: card.id,
        // Signed URLs expire within minutes.
        document: JSON.stringify({
          ...card,
          frontImageUrl: null,
          backImageUrl: null,
        }),
      })),
    ),
    ...createReplaceStatements(
      'reports',
      reports.map(report => ({
        id: report.id,
        card_id: report.cardId,
        created_at_ms: Date.parse(report.createdAt),
        overall: report.overall,
        is_owner_adjusted: Number(report.isOwnerAdjusted),
        document: JSON.stringify(report),
      })),
    ),
    ...createReplaceStatements('images', listImageRows(cards, reports)),
    ...createIdListStatements(
      `UPDATE cards SET report_grade = (
        SELECT overall FROM reports WHERE card_id = cards.id
        ORDER BY created_at_ms DESC, rowid DESC LIMIT 1
      ) WHERE id IN`,
      uniq([
        ...cards.map(card => card.id),
        ...reports.map(report => report.cardId),
      ]),
    ),
    ...createReplaceStatements(
      'price_snapshots',
      currentSnapshots.map(snapshot => ({
        id: snapshot.id,
        card_id: snapshot.cardId,
        taken_at_ms: Date.parse(snapshot.takenAt),
        median_cents: convertToCents(snapshot.median),
        document: JSON.stringify(snapshot),
      })),
    ),
    // A superseded snapshot counts for nothing on the device; the server keeps it.
    ...createIdListStatements(
      'DELETE FROM price_snapshots WHERE id IN',
      supersededSnapshots.map(snapshot => snapshot.id),
    ),
    ...RECORD_TABLES.flatMap(table =>
      createIdListStatements(`DELETE FROM ${table} WHERE id IN`, deletedIds),
    ),
    ...createReplaceStatements(
      'metadata',
      (['cursor', 'entitlement'] as const)
        .filter(key => changes[key] !== undefined)
        .map(key => ({key, document: JSON.stringify(changes[key])})),
    ),
  ];
}
