import {useMutation} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useUserServices} from '../context/ServicesContext';
import {
  hasSucceeded,
  type JobRequest,
  type PendingJob,
} from '../services/jobs/PendingJob';
import type {Mutation} from './useReplica';

export interface JobActions {
  retryJob(jobId: string): void;
  discardJob(jobId: string): void;
  convertToIdentify(jobId: string): void;
}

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
      retryJob: jobId => jobQueue.retryJobs([jobId]),
      discardJob: jobId => jobQueue.discardJobs([jobId]),
      convertToIdentify: jobId => jobQueue.convertToIdentify([jobId]),
    }),
    [jobQueue],
  );
}
