import {MINUTE_MS} from '@mintgauge/core';
import {
  ApiError,
  getErrorMessage,
  hasStatus,
  HTTP_STATUS,
  UnreachableError,
} from '../api/errors';
import {getBackoffMs} from '../TimerClock';
import type {JobFailureKind, PendingJob} from './PendingJob';

const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
/** For a 429 without Retry-After, such as a proxy's. */
const DEFAULT_RATE_LIMIT_DELAY_MS = MINUTE_MS;

export type JobFailure = Pick<
  PendingJob,
  'state' | 'error' | 'failureKind' | 'retryAtMs'
>;

function classifyError(
  error: unknown,
  job: PendingJob,
): [failureKind: JobFailureKind, retryDelayMs: number | null] {
  const backoffMs = getBackoffMs(job.failureCount + 1, MAX_RETRY_DELAY_MS);
  // After a 401 the job waits for its user's next sign-in.
  if (
    error instanceof UnreachableError ||
    hasStatus(error, HTTP_STATUS.unauthorized)
  ) {
    return ['unreachable', backoffMs];
  }
  if (!(error instanceof ApiError)) {
    return ['server_error', null];
  }
  if (error.status === HTTP_STATUS.paymentRequired) {
    return ['no_credit', null];
  }
  if (
    error.status === HTTP_STATUS.tooManyRequests ||
    error.retryAfterMs !== null
  ) {
    return ['rate_limited', error.retryAfterMs ?? DEFAULT_RATE_LIMIT_DELAY_MS];
  }
  if (error.status < HTTP_STATUS.internalServerError) {
    return ['rejected', null];
  }
  // The server has already retried a failed analysis, so the user decides about another attempt.
  return ['server_error', job.state === 'uploading' ? backoffMs : null];
}

/** Returns the fields that record why `job`, still in the state in which it failed, stopped and when it resumes. */
export function describeFailure(
  error: unknown,
  job: PendingJob,
  nowMs: number,
): JobFailure {
  const [failureKind, retryDelayMs] = classifyError(error, job);
  return {
    state: 'failed',
    error: getErrorMessage(error),
    failureKind,
    retryAtMs: retryDelayMs === null ? null : nowMs + retryDelayMs,
  };
}
