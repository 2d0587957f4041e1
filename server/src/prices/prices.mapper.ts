import {convertFromCents, type PriceSnapshot} from '@mintgauge/core';

export interface SnapshotRow {
  id: string;
  user_id: string;
  card_id: string;
  taken_at: Date;
  median_cents: number;
  low_cents: number;
  high_cents: number;
  sample_count: number;
  currency: string;
  source: string;
  is_superseded: boolean;
}

export function mapSnapshotRow(row: SnapshotRow): PriceSnapshot {
  return {
    id: row.id,
    cardId: row.card_id,
    takenAt: row.taken_at.toISOString(),
    median: convertFromCents(row.median_cents),
    low: convertFromCents(row.low_cents),
    high: convertFromCents(row.high_cents),
    sampleCount: row.sample_count,
    currency: row.currency,
    source: row.source,
    isSuperseded: row.is_superseded,
  };
}
