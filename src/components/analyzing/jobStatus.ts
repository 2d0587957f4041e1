import {getRetakeAdvice, MESSAGES, type AnalysisKind} from '@mintgauge/core';
import type {PendingJob} from '../../services/jobs/PendingJob';
import type {Tone} from '../../theme';
import {formatTime} from '../../utils/formatters';
import type {IconName} from '../shared';

export const ANALYSIS_KIND_LABELS: Record<AnalysisKind, string> = {
  identify: 'Identify & price',
  grade: 'Full grade',
};

/** Why a job is not running, and what resolves that. */
export interface JobInterruption {
  title: string;
  message: string;
  icon: IconName;
  tone: Tone;
  remedy: 'wait' | 'retry' | 'retake' | 'identify';
}

export function formatRetryTime({retryAtMs}: PendingJob): string {
  return formatTime(new Date(retryAtMs ?? 0).toISOString());
}

/** Returns null for a job that is running, next in the queue, or successful. */
export function getJobInterruption(
  job: PendingJob,
  isOnline: boolean,
): JobInterruption | null {
  const appendCreditNote = (message: string | null): string =>
    [message, job.kind === 'grade' && 'No credit was used.']
      .filter(Boolean)
      .join(' ');

  if (job.outcome?.status === 'no_card') {
    return {
      title: MESSAGES.noCard,
      message: appendCreditNote(
        'Lay the card on a plain surface and fit all four corners in the frame.',
      ),
      icon: 'image-search-outline',
      tone: 'warning',
      remedy: 'retake',
    };
  }
  if (job.outcome?.status === 'image_rejected') {
    const {title, advice} = getRetakeAdvice(job.outcome);
    return {
      title,
      message: appendCreditNote(advice),
      icon: 'camera-retake-outline',
      tone: 'warning',
      remedy: 'retake',
    };
  }
  if (
    job.failureKind === 'unreachable' ||
    (job.state === 'queued' && !isOnline)
  ) {
    return {
      title: 'Queued',
      message: [
        job.error,
        "Your photos are safe on this phone. We'll analyze them as soon as you're connected.",
      ]
        .filter(Boolean)
        .join(' '),
      icon: 'cloud-off-outline',
      tone: 'warning',
      remedy: 'wait',
    };
  }
  switch (job.failureKind) {
    case null:
      return null;
    case 'rate_limited':
      return {
        title: job.error ?? MESSAGES.rateLimited,
        message: `Your photos are safe on this phone, and this scan continues by itself at ${formatRetryTime(job)}.`,
        icon: 'timer-sand',
        tone: 'warning',
        remedy: 'wait',
      };
    case 'no_credit':
      return {
        title: 'No grade credits left',
        message:
          "We'll keep your photos and grade this card when you have a credit. Identifying and pricing it is free.",
        icon: 'gauge-empty',
        tone: 'warning',
        remedy: 'identify',
      };
    case 'server_error':
    case 'rejected':
      return {
        title: 'Something went wrong',
        message: job.error ?? '',
        icon: 'alert-circle-outline',
        tone: 'error',
        remedy: job.failureKind === 'rejected' ? 'retake' : 'retry',
      };
  }
}
