import type {AnalysisKind} from '@mintgauge/core';
import type {Queryable} from '../database/pool';
import {insertRow} from '../database/rows';

export interface AnalysisKey {
  userId: string;
  idempotencyKey: string;
}

export interface AnalysisRow {
  user_id: string;
  idempotency_key: string;
  kind: AnalysisKind;
  card_id: string | null;
  report_id: string | null;
  mismatched_subject_name: string | null;
  created_at: Date;
}

export async function findAnalysisRow(
  database: Queryable,
  {userId, idempotencyKey}: AnalysisKey,
): Promise<AnalysisRow | null> {
  const {rows} = await database.query<AnalysisRow>(
    'SELECT * FROM analyses WHERE user_id = $1 AND idempotency_key = $2',
    [userId, idempotencyKey],
  );
  return rows[0] ?? null;
}

export function insertAnalysisRow(
  database: Queryable,
  columns: AnalysisRow,
): Promise<AnalysisRow> {
  return insertRow(database, 'analyses', columns);
}
