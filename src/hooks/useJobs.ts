import {useMutation} from '@tanstack/react-query';
import {noop} from 'es-toolkit';
import {useEffect, useMemo, useState} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useUserServices} from '../context/ServicesContext';
import type {JobQueue} from '../services/jobs/JobQueue';
import {
  hasSucceeded,
  type JobRequest,
  type PendingJob,
} from '../services/jobs/PendingJob';
import type {Mutation} from './useReplica';

export type JobActions = Pick<
  JobQueue,
  'retryJobs' | 'discardJobs' | 'convertToIdentify'
>;

/** Stores the photos and records a job. It needs no connection. */
export function useEnqueueJob(): Mutation<JobRequest, PendingJob> {
  const {jobQueue} = useUserServices();
  return useMutation({mutationFn: request => jobQueue.enqueueJob(request)});
}

/** Returns null once the job is discarded. */
export function useJob(jobId: string): PendingJob | null {
  const {jobStore} = useUserServices();
  return useStore(
    jobStore.jobsStore,
    jobs => jobs.find(job => job.id === jobId) ?? null,
  );
}

/** Returns the jobs that have not produced a card, oldest first. */
export function useJobs(): PendingJob[] {
  const {jobStore} = useUserServices();
  return useStore(
    jobStore.jobsStore,
    useShallow(jobs => jobs.filter(job => !hasSucceeded(job))),
  );
}

export function useJobActions(): JobActions {
  const {jobQueue} = useUserServices();
  return useMemo(
    () => ({
      retryJobs: jobIds => jobQueue.retryJobs(jobIds),
      discardJobs: jobIds => jobQueue.discardJobs(jobIds),
      convertToIdentify: jobIds => jobQueue.convertToIdentify(jobIds),
    }),
    [jobQueue],
  );
}

/** Marks the job as awaited while the calling screen is mounted. The mark outlives an app that is killed. */
export function useAwaitJob(jobId: string): void {
  const {jobStore} = useUserServices();
  useEffect(() => {
    const setAwaited = (isAwaited: boolean): void => {
      jobStore.updateJob(jobId, {isAwaited}).catch(noop);
    };
    setAwaited(true);
    return () => setAwaited(false);
  }, [jobStore, jobId]);
}

/** Returns the job that the user was waiting for when the app last closed. */
export function useInterruptedJobId(): string | undefined {
  const {jobStore} = useUserServices();
  const [jobId] = useState(() => jobStore.jobs.find(job => job.isAwaited)?.id);
  return jobId;
}
