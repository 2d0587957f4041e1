import {type Card, MIN_TRUSTED_NAME_CONFIDENCE} from '@mintgauge/core';
import {orderBy} from 'es-toolkit';
import type {Scan} from './groupScans';
import {hasSucceeded, isInProgress} from './PendingJob';

/** Returns what is uncertain about a card's identification, or null. */
export function findUncertainField(card: Card): 'name' | 'printing' | null {
  if (card.confidence < MIN_TRUSTED_NAME_CONFIDENCE) {
    return 'name';
  }
  return card.candidates.length > 0 ? 'printing' : null;
}

const REVIEW_GROUPS = ['uncertain', 'ready', 'waiting'] as const;
export type ReviewGroup = (typeof REVIEW_GROUPS)[number];

export function getReviewGroup(scan: Scan): ReviewGroup {
  if (scan.type === 'card') {
    return findUncertainField(scan.card) ? 'uncertain' : 'ready';
  }
  const {job} = scan;
  return isInProgress(job) ||
    hasSucceeded(job) ||
    job.failureKind === 'no_credit'
    ? 'waiting'
    : 'uncertain';
}

/** Returns the non-empty groups in review order. Within one, jobs come first and cards follow by descending value. */
export function groupForReview(
  scans: readonly Scan[],
): {group: ReviewGroup; scans: Scan[]}[] {
  const sortedScans = orderBy(
    scans,
    [
      scan =>
        scan.type === 'job' ? Infinity : (scan.card.estimatedValue ?? -1),
    ],
    ['desc'],
  );
  return REVIEW_GROUPS.map(group => ({
    group,
    scans: sortedScans.filter(scan => getReviewGroup(scan) === group),
  })).filter(section => section.scans.length > 0);
}
