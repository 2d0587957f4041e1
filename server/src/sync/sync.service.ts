import type {SyncPage} from '@mintgauge/core';
import {mapCardRow} from '../cards/cards.mapper';
import type {Pool} from '../database/pool';
import {mapFolderRow} from '../folders/folders.mapper';
import type {ImageUrlSigner} from '../images/signedUrls';
import {mapSnapshotRow} from '../prices/prices.mapper';
import {mapReportRow} from '../reports/reports.mapper';
import {
  type ChangePosition,
  listChangedRows,
  listChanges,
} from './sync.repository';

/** About 1 MB of JSON for cards and 3 MB for reports. */
export const SYNC_PAGE_SIZE = 1000;
const START_CURSOR = '0.00000000-0000-0000-0000-000000000000';

function parseCursor(cursor: string): ChangePosition {
  const [version, recordId] = cursor.split('.');
  return {version: Number(version), record_id: recordId};
}

/**
 * Returns the current state of the records that changed after `cursor`. The reads need no shared snapshot: a record
 * that changes between them gets a higher version and comes again in a later page.
 */
export async function getSyncPage(
  pool: Pool,
  userId: string,
  cursor: string | undefined,
  signImageUrl: ImageUrlSigner,
): Promise<SyncPage> {
  const start = parseCursor(cursor || START_CURSOR);
  const changes = await listChanges(pool, userId, start, SYNC_PAGE_SIZE + 1);
  const hasMore = changes.splice(SYNC_PAGE_SIZE).length > 0;
  const [cards, folders, reports, snapshots] = await Promise.all([
    listChangedRows(pool, userId, changes, 'cards'),
    listChangedRows(pool, userId, changes, 'folders'),
    listChangedRows(pool, userId, changes, 'grade_reports'),
    listChangedRows(pool, userId, changes, 'price_snapshots'),
  ]);
  const existingIds = new Set(
    [...cards, ...folders, ...reports, ...snapshots].map(row => row.id),
  );
  const end = changes.at(-1) ?? start;
  return {
    cards: cards.map(row => mapCardRow(row, signImageUrl)),
    folders: folders.map(mapFolderRow),
    reports: reports.map(row => mapReportRow(row, signImageUrl)),
    priceSnapshots: snapshots.map(mapSnapshotRow),
    deletedIds: changes
      .map(change => change.record_id)
      .filter(id => !existingIds.has(id)),
    cursor: `${end.version}.${end.record_id}`,
    hasMore,
  };
}
