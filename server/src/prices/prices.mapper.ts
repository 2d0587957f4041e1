import {
  type Comparable,
  convertFromCents,
  type PriceSnapshot,
  type PriceSummary,
} from '@mintgauge/core';
import type {Listing} from './MarketSource';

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
  is_withdrawn: boolean;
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
    isSuperseded: row.is_superseded || row.is_withdrawn,
  };
}

export function mapSummaryColumns(
  summary: PriceSummary,
): Pick<
  SnapshotRow,
  'median_cents' | 'low_cents' | 'high_cents' | 'sample_count'
> {
  return {
    median_cents: summary.medianCents,
    low_cents: summary.lowCents,
    high_cents: summary.highCents,
    sample_count: summary.sampleCount,
  };
}

export function mapComparable({priceCents, ...listing}: Listing): Comparable {
  return {...listing, price: convertFromCents(priceCents)};
}
