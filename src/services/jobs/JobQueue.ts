import type {AnalysisKind, Entitlement} from '@mintgauge/core';
import {noop, pick, sortBy} from 'es-toolkit';
import type {FileSystem} from '../../platform';
import type {ApiClient} from '../api/ApiClient';
import {hasStatus, HTTP_STATUS} from '../api/errors';
import type {ConnectionMonitor} from '../ConnectionMonitor';
import type {CollectionRepository} from '../replica/CollectionRepository';
import type {SyncService} from '../SyncService';
import type {CancelTimer, TimerClock} from '../TimerClock';
import {deleteFinishedJobs} from './deleteFinishedJobs';
import {describeFailure, type JobFailure} from './describeFailure';
import type {JobStore} from './JobStore';
import {
  isInProgress,
  type JobPatch,
  type JobRequest,
  type PendingJob,
  QUEUED_STATE,
} from './PendingJob';
import {runJob} from './runJob';

/** One job uploads while another is analyzed. */
const MAX_RUNNING_JOB_COUNT = 2;

export interface JobQueueDependencies {
  api: ApiClient;
  clock: TimerClock;
  connection: ConnectionMonitor;
  createId(): string;
  fileSystem: FileSystem;
  jobStore: JobStore;
  repository: CollectionRepository;
  syncService: SyncService;
}

/** Decides when each stored job runs. Every capture goes through it, online or not. */
export class JobQueue {
  private readonly store: JobStore;
  private readonly runningJobs = new Map<string, AbortController>();
  private subscriptions: (() => void)[] = [];
  private cancelRetryTimer: CancelTimer = noop;

  constructor(private readonly dependencies: JobQueueDependencies) {
    this.store = dependencies.jobStore;
  }

  async start(): Promise<void> {
    const {connection, repository} = this.dependencies;
    await this.store.loadJobs();
    await deleteFinishedJobs(this.store, repository);
    await this.store.updateJobs(
      job => job.state === 'uploading' || job.state === 'analyzing',
      QUEUED_STATE,
    );
    this.resumeGrades(await repository.getEntitlement());
    this.subscriptions = [
      connection.isOnlineStore.subscribe(() => this.startDueJobs()),
      repository.changeStore.subscribe(changes =>
        this.resumeGrades(changes.entitlement),
      ),
    ];
    this.startDueJobs();
  }

  /** Aborts the running jobs. They stay stored and run again after the next `start`. */
  stop(): void {
    this.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    this.cancelRetryTimer();
    this.runningJobs.forEach(controller => controller.abort());
  }

  async enqueueJob(request: JobRequest): Promise<PendingJob> {
    const {clock, createId} = this.dependencies;
    const job = await this.store.addJob(
      {
        id: createId(),
        kind: request.kind,
        cardId: request.cardId ?? null,
        batchId: request.batchId ?? null,
        createdAt: clock.getNow().toISOString(),
        imageIds: null,
        failureCount: 0,
        outcome: null,
        isAwaited: false,
        isPricePending: false,
        ...this.getWaitingState(request.kind),
      },
      request.photos,
    );
    this.startDueJobs();
    return job;
  }

  retryJobs(jobIds: readonly string[]): void {
    this.dependencies.connection.probeNow();
    this.requeueFailedJobs(job => jobIds.includes(job.id));
  }

  /** Identifies the cards of failed grade jobs instead, which needs no credit. */
  convertToIdentify(jobIds: readonly string[]): void {
    this.requeueFailedJobs(job => jobIds.includes(job.id), {
      kind: 'identify',
      ...this.getWaitingState('identify'),
    });
  }

  /** An analysis that the server has already started still appears under Recent scans. */
  discardJobs(jobIds: readonly string[]): Promise<void> {
    jobIds.forEach(jobId => this.runningJobs.get(jobId)?.abort());
    return this.store.deleteJobs(jobIds);
  }

  private getNowMs(): number {
    return this.dependencies.clock.getNow().getTime();
  }

  /** Returns the state of a job that joins the queue: it shares a rate limit that is in force for its kind. */
  private getWaitingState(kind: AnalysisKind): JobFailure {
    const limitedJob = this.store.jobs.find(
      job =>
        job.kind === kind &&
        job.failureKind === 'rate_limited' &&
        (job.retryAtMs ?? 0) > this.getNowMs(),
    );
    return limitedJob
      ? pick(limitedJob, ['state', 'error', 'failureKind', 'retryAtMs'])
      : QUEUED_STATE;
  }

  private resumeGrades(entitlement?: Entitlement | null): void {
    if (entitlement && entitlement.gradesUsed < entitlement.gradesAllowed) {
      this.requeueFailedJobs(job => job.failureKind === 'no_credit');
    }
  }

  private requeueFailedJobs(
    isSelected: (job: PendingJob) => boolean,
    patch: JobPatch = QUEUED_STATE,
  ): void {
    // If this write fails, so does the job's next one, which marks it as failed.
    this.store
      .updateJobs(job => job.state === 'failed' && isSelected(job), patch)
      .catch(noop);
    this.startDueJobs();
  }

  private isWaiting(job: PendingJob): boolean {
    return isInProgress(job) && !this.runningJobs.has(job.id);
  }

  private startDueJobs(): void {
    const {clock, connection} = this.dependencies;
    this.cancelRetryTimer();
    if (this.subscriptions.length === 0 || !connection.isOnline) {
      return;
    }
    // A single scan, which the user is watching, goes ahead of a batch.
    const waitingJobs = sortBy(
      this.store.jobs.filter(job => this.isWaiting(job)),
      [job => job.batchId !== null],
    );
    let nextDelayMs = Infinity;
    for (const job of waitingJobs) {
      const delayMs = (job.retryAtMs ?? 0) - this.getNowMs();
      if (delayMs > 0) {
        nextDelayMs = Math.min(nextDelayMs, delayMs);
      } else if (this.runningJobs.size < MAX_RUNNING_JOB_COUNT) {
        this.startJob(job);
      }
    }
    if (nextDelayMs !== Infinity) {
      this.cancelRetryTimer = clock.startTimer(
        () => this.startDueJobs(),
        nextDelayMs,
      );
    }
  }

  private startJob(job: PendingJob): void {
    const controller = new AbortController();
    this.runningJobs.set(job.id, controller);
    this.completeJob(job, controller.signal)
      .catch(error =>
        controller.signal.aborted ? undefined : this.failJob(job.id, error),
      )
      // A failure that cannot be stored is still shown, and the job runs again after a restart.
      .catch(noop)
      .finally(() => {
        this.runningJobs.delete(job.id);
        this.startDueJobs();
      });
  }

  private async completeJob(
    job: PendingJob,
    signal: AbortSignal,
  ): Promise<void> {
    const saveProgress = (patch: JobPatch): Promise<void> =>
      signal.aborted
        ? Promise.reject(new Error(`Job id=${job.id} was aborted`))
        : this.store.updateJob(job.id, {...QUEUED_STATE, ...patch});
    const outcome = await runJob(job, {
      ...this.dependencies,
      api: this.dependencies.api.bindSignal(signal),
      saveProgress,
    });
    // Result prices the card of an awaited job.
    const isPricePending =
      outcome.status === 'ok' && !this.store.findJob(job.id)?.isAwaited;
    await saveProgress({state: 'done', outcome, isPricePending});
    // A refused job keeps its photos until it is discarded, to show which card needs another try.
    if (outcome.status === 'ok') {
      await this.store.deletePhotos(job.id);
    }
  }

  private async failJob(jobId: string, error: unknown): Promise<void> {
    const job = this.store.findJob(jobId);
    if (!job || job.state === 'done') {
      return;
    }
    // An earlier attempt created the card, and the user has deleted it since.
    if (hasStatus(error, HTTP_STATUS.gone)) {
      return this.store.deleteJobs([jobId]);
    }
    const failure = describeFailure(error, job, this.getNowMs());
    const isAlsoBlocked = (otherJob: PendingJob): boolean =>
      otherJob.kind === job.kind &&
      this.isWaiting(otherJob) &&
      (failure.failureKind === 'rate_limited' ||
        // An uploaded job may have been charged by an attempt whose reply was lost, so it must ask the server.
        (failure.failureKind === 'no_credit' && otherJob.imageIds === null));
    await Promise.all([
      this.store.updateJobs(isAlsoBlocked, failure),
      this.store.updateJob(jobId, {
        ...failure,
        failureCount: job.failureCount + 1,
      }),
    ]);
  }
}
