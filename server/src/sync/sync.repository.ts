import type {CardRow} from '../cards/cards.mapper';
import type {Queryable} from '../database/pool';
import type {FolderRow} from '../folders/folders.mapper';
import type {SnapshotRow} from '../prices/prices.mapper';
import type {ReportRow} from '../reports/reports.mapper';

export interface SyncedRows {
  cards: CardRow;
  folders: FolderRow;
  grade_reports: ReportRow;
  price_snapshots: SnapshotRow;
}

/** A position in one user's change log. */
export interface ChangePosition {
  version: number;
  record_id: string;
}

export interface ChangeRow extends ChangePosition {
  table_name: keyof SyncedRows;
}

export async function listChanges(
  database: Queryable,
  userId: string,
  after: ChangePosition,
  limit: number,
): Promise<ChangeRow[]> {
  const {rows} = await database.query<ChangeRow>(
    `SELECT version, record_id, table_name FROM sync_changes
     WHERE user_id = $1 AND (version, record_id) > ($2, $3)
     ORDER BY version, record_id LIMIT $4`,
    [userId, after.version, after.record_id, limit],
  );
  return rows;
}

/** Returns the rows of `table` that `changes` name and the user still owns. */
export async function listChangedRows<Table extends keyof SyncedRows>(
  database: Queryable,
  userId: string,
  changes: readonly ChangeRow[],
  table: Table,
): Promise<SyncedRows[Table][]> {
  const ids = changes
    .filter(change => change.table_name === table)
    .map(change => change.record_id);
  if (ids.length === 0) {
    return [];
  }
  // With user_id in the condition, statistics from before an import make the planner scan all of the user's rows.
  const {rows} = await database.query<SyncedRows[Table]>(
    `SELECT * FROM ${table} WHERE id = ANY($1)`,
    [ids],
  );
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return ids.flatMap(id => {
    const row = rowsById.get(id);
    return row?.user_id === userId ? [row] : [];
  });
}
