import type {AnalysisKind, AnalysisRefusal} from '@mintgauge/core';
import type {Photo, StoragePath} from '../../platform';

export type JobState = 'queued' | 'uploading' | 'analyzing' | 'done' | 'failed';

export type JobFailureKind =
  /** Resumes by itself, with backoff. */
  | 'unreachable'
  /** Resumes by itself after the server's Retry-After. */
  | 'rate_limited'
  /** Resumes when a credit is available, or can become an identify job. */
  | 'no_credit'
  /** A retry can succeed. */
  | 'server_error'
  /** The server refuses this request, so a retry cannot succeed. */
  | 'rejected';

export interface JobSuccess {
  status: 'ok';
  cardId: string;
  reportId: string | null;
  mismatchedSubjectName: string | null;
}

export type JobOutcome = JobSuccess | AnalysisRefusal;

export interface JobRequest {
  kind: AnalysisKind;
  /** The front, then the back. */
  photos: readonly Pick<Photo, 'uri' | 'mimeType'>[];
  /** The card to regrade. */
  cardId?: string;
  batchId?: string;
}

export interface PendingJob {
  /** Also the Idempotency-Key of the job's /analyze requests. */
  id: string;
  kind: AnalysisKind;
  localImagePaths: StoragePath[];
  mimeTypes: string[];
  cardId: string | null;
  batchId: string | null;
  createdAt: string;
  state: JobState;
  /** The server's ids of the uploaded photos. */
  imageIds: string[] | null;
  /** User-facing text, set when `state` is "failed". */
  error: string | null;
  failureKind: JobFailureKind | null;
  failureCount: number;
  /** When a failed job runs again; null when it waits for the user. */
  retryAtMs: number | null;
  /** Set when `state` is "done". */
  outcome: JobOutcome | null;
  /** True while the job's Analyzing screen is open. */
  isAwaited: boolean;
  /** True from the success of a job that nobody awaits until its card's first price lookup. */
  isPricePending: boolean;
}

export type JobPatch = Partial<Omit<PendingJob, 'id'>>;

export const QUEUED_STATE = {
  state: 'queued',
  error: null,
  failureKind: null,
  retryAtMs: null,
} as const satisfies JobPatch;

export function hasSucceeded(
  job: PendingJob,
): job is PendingJob & {outcome: JobSuccess} {
  return job.outcome?.status === 'ok';
}

/** Returns true when the job will run or is running with no action from the user. */
export function isInProgress(job: PendingJob): boolean {
  return job.state === 'failed' ? job.retryAtMs !== null : job.state !== 'done';
}
