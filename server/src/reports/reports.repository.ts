import type {Queryable} from '../database/pool';
import {findOwnedRow, insertRow} from '../database/rows';
import type {ReportRow} from './reports.mapper';

export function findReportRow(
  database: Queryable,
  userId: string,
  reportId: string,
): Promise<ReportRow | null> {
  return findOwnedRow<ReportRow>(database, 'grade_reports', userId, reportId);
}

export async function findLatestReportRow(
  database: Queryable,
  cardId: string,
): Promise<ReportRow | null> {
  const {rows} = await database.query<ReportRow>(
    'SELECT * FROM grade_reports WHERE card_id = $1 ORDER BY created_at DESC LIMIT 1',
    [cardId],
  );
  return rows[0] ?? null;
}

export function insertReportRow(
  database: Queryable,
  columns: Omit<ReportRow, 'id' | 'measured_report_id'> & {
    measured_report_id?: string;
  },
): Promise<ReportRow> {
  return insertRow<ReportRow>(database, 'grade_reports', columns);
}

export async function deleteReportRow(
  database: Queryable,
  reportId: string,
): Promise<void> {
  await database.query('DELETE FROM grade_reports WHERE id = $1', [reportId]);
}
