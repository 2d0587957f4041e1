import type {AnalysisRefusal, AnalyzeResponse} from '@mintgauge/core';
import {mapCardRow} from '../cards/cards.mapper';
import {findCardRow} from '../cards/cards.repository';
import {requireCard} from '../cards/cards.service';
import {runInTransaction} from '../database/transaction';
import {
  getEntitlement,
  requireCredit,
} from '../entitlements/entitlements.service';
import {ApiError} from '../http/ApiError';
import {readOwnedImage} from '../images/images.service';
import type {ImageUrlSigner} from '../images/signedUrls';
import {
  checkRateLimit,
  consumeRateLimit,
  LOOKUP_LIMIT,
  type RateLimit,
} from '../rateLimits/rateLimits.service';
import {mapReportRow} from '../reports/reports.mapper';
import {findReportRow} from '../reports/reports.repository';
import type {Dependencies} from '../ServerDependencies';
import {type AnalysisRow, findAnalysisRow} from './analysis.repository';
import {runAnalyzer} from './runAnalyzer';
import {type AnalysisCommand, storeAnalysis} from './storeAnalysis';

/** Counts grades that end in `no_card` or `image_rejected`, which use no credit. */
export const REFUSED_GRADE_LIMIT: RateLimit = {
  ...LOOKUP_LIMIT,
  name: 'refused_grade',
};

type AnalysisDependencies = Dependencies<
  'pool' | 'clock' | 'logger' | 'analyzer' | 'imageStore'
>;

async function performAnalysis(
  dependencies: AnalysisDependencies,
  command: AnalysisCommand,
): Promise<AnalysisRow | AnalysisRefusal> {
  const {pool, clock} = dependencies;
  const {userId, kind, cardId, imageIds} = command;
  const limit = kind === 'grade' ? REFUSED_GRADE_LIMIT : LOOKUP_LIMIT;

  // These checks only spare an analysis that could not be stored; the storing transaction decides.
  if (cardId !== undefined) {
    await requireCard(pool, userId, cardId);
  }
  if (kind === 'grade') {
    await requireCredit(pool, userId, clock.getNow());
  }
  await checkRateLimit(pool, limit, userId, clock.getNow());

  const [front, back = null] = await Promise.all(
    imageIds.map(imageId => readOwnedImage(dependencies, userId, imageId)),
  );
  const reply = await runAnalyzer(dependencies, {kind, front, back});
  if (reply.status === 'ok') {
    return storeAnalysis(dependencies, command, reply);
  }
  await runInTransaction(pool, transaction =>
    consumeRateLimit(transaction, limit, userId, clock.getNow()),
  );
  return reply;
}

async function findOrPerformAnalysis(
  dependencies: AnalysisDependencies,
  command: AnalysisCommand,
): Promise<AnalysisRow | AnalysisRefusal> {
  const {pool} = dependencies;
  try {
    return (
      (await findAnalysisRow(pool, command)) ??
      (await performAnalysis(dependencies, command))
    );
  } catch (error) {
    // An overlapping request with this key may have succeeded since the lookup, and taken the last credit.
    const analysis = await findAnalysisRow(pool, command);
    if (analysis === null) {
      throw error;
    }
    return analysis;
  }
}

/** Analyzes uploaded photos once per idempotency key. No database connection is held while the analyzer runs. */
export async function analyzePhotos(
  dependencies: AnalysisDependencies,
  command: AnalysisCommand,
  signImageUrl: ImageUrlSigner,
): Promise<AnalyzeResponse> {
  const {pool, clock} = dependencies;
  const {userId} = command;
  const analysis = await findOrPerformAnalysis(dependencies, command);
  if ('status' in analysis) {
    return analysis;
  }
  const [card, report, entitlement] = await Promise.all([
    analysis.card_id === null
      ? null
      : findCardRow(pool, userId, analysis.card_id),
    analysis.report_id === null
      ? null
      : findReportRow(pool, userId, analysis.report_id),
    getEntitlement(pool, userId, clock.getNow()),
  ]);
  if (card === null || (analysis.kind === 'grade' && report === null)) {
    throw new ApiError(
      410,
      'analysis_deleted',
      'The result of this scan was deleted.',
    );
  }
  return {
    status: 'ok',
    card: mapCardRow(card, signImageUrl),
    report: report && mapReportRow(report, signImageUrl),
    entitlement,
    mismatchedSubjectName: analysis.mismatched_subject_name,
  };
}
