import {isDeepStrictEqual} from 'node:util';
import {
  type CenteringAdjustment,
  deriveMeasurements,
  type GradeMeasurements,
  summarizeGrade,
} from '@mintgauge/core';
import {runInUserTransaction} from '../auth/runInUserTransaction';
import {requireFound} from '../http/ApiError';
import {
  consumeRateLimit,
  LOOKUP_LIMIT,
  type RateLimit,
} from '../rateLimits/rateLimits.service';
import type {Dependencies} from '../ServerDependencies';
import type {ReportRow} from './reports.mapper';
import {
  findLatestReportRow,
  findReportRow,
  insertReportRow,
} from './reports.repository';

/** An adjustment costs no credit, so only this bounds the reports that it stores. */
const ADJUSTMENT_LIMIT: RateLimit = {
  ...LOOKUP_LIMIT,
  name: 'centering_adjustment',
};

function replaceCenteringLines(
  measurements: GradeMeasurements,
  adjustment: CenteringAdjustment,
): GradeMeasurements {
  const {front, back} = measurements.geometry;
  return deriveMeasurements({
    ...measurements,
    geometry: {
      front: {...front, centeringLines: adjustment.front},
      back: back && {...back, centeringLines: adjustment.back},
    },
  });
}

/** Stores a new report with the owner's centering lines. Repeating the request returns the report that it stored. */
export function adjustCentering(
  {pool, clock}: Dependencies<'pool' | 'clock'>,
  userId: string,
  reportId: string,
  adjustment: CenteringAdjustment,
): Promise<ReportRow> {
  return runInUserTransaction(pool, userId, async transaction => {
    const {id, ...source} = requireFound(
      await findReportRow(transaction, userId, reportId),
      'report',
    );
    const measurements = replaceCenteringLines(source.measurements, adjustment);
    const latest = requireFound(
      await findLatestReportRow(transaction, source.card_id),
      'report',
    );
    if (
      latest.front_image_id === source.front_image_id &&
      isDeepStrictEqual(latest.measurements.geometry, measurements.geometry)
    ) {
      return latest;
    }
    const now = clock.getNow();
    await consumeRateLimit(transaction, ADJUSTMENT_LIMIT, userId, now);
    return insertReportRow(transaction, {
      ...source,
      measurements,
      summary: summarizeGrade(measurements),
      measured_report_id: source.measured_report_id ?? id,
      // The new report must sort first even when another instance's clock is ahead.
      created_at: new Date(
        Math.max(now.getTime(), latest.created_at.getTime() + 1),
      ),
    });
  });
}
