import type {UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useUserServices} from '../context/ServicesContext';
import {deleteCards} from '../services/api/cardApi';
import {type Batch, groupScans, type Scan} from '../services/jobs/groupScans';
import {type Mutation, useReplicaQuery, useServerMutation} from './useReplica';

export interface RecentScans {
  /** Newest first; empty until `query` has succeeded. */
  entries: (Scan | Batch)[];
  query: UseQueryResult<unknown>;
}

/** Returns everything that was captured and is neither saved nor discarded. */
export function useRecentScans(): RecentScans {
  const jobs = useStore(useUserServices().jobStore.jobsStore);
  const query = useReplicaQuery(['recentScans'], repository =>
    repository.listRecentScans(),
  );
  const cards = query.data;
  const entries = useMemo(
    () => (cards ? groupScans(jobs, cards) : []),
    [jobs, cards],
  );
  return {entries, query};
}

/** Returns null while the batch has no scan. */
export function useBatch(batchId: string): Batch | null {
  const entry = useRecentScans().entries.find(({id}) => id === batchId);
  return entry?.type === 'batch' ? entry : null;
}

/** Deletes a batch's unsaved cards, then its remaining jobs. */
export function useDiscardBatch(): Mutation<Batch, string[]> {
  const {jobQueue} = useUserServices();
  return useServerMutation(
    async (api, {cards, jobs}) => {
      const cardIds = cards.map(card => card.id);
      await deleteCards(api, cardIds);
      await jobQueue.discardJobs(jobs.map(job => job.id));
      return cardIds;
    },
    deletedIds => ({deletedIds}),
  );
}
