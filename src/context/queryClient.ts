import {QueryClient} from '@tanstack/react-query';
import {listChangedIds} from '../services/replica/changeStatements';
import type {CollectionRepository} from '../services/replica/CollectionRepository';

/** The first key element of every query that reads the replica. */
export const REPLICA_QUERY_KEY = 'replica';

export function createQueryClient(): QueryClient {
  // With the default network mode, a query or mutation would wait silently while offline.
  return new QueryClient({
    defaultOptions: {
      queries: {networkMode: 'always', refetchOnReconnect: true, retry: false},
      mutations: {networkMode: 'always'},
    },
  });
}

/** Refetches the replica's queries after each change. Returns the unsubscribe function. */
export function subscribeToReplica(
  queryClient: QueryClient,
  repository: CollectionRepository,
): () => void {
  const filters = {queryKey: [REPLICA_QUERY_KEY]};
  return repository.changeStore.subscribe(async changes => {
    if (changes.entitlement || listChangedIds(changes).length > 0) {
      // Invalidation alone does not restart a query's first fetch, which may have read before the change.
      await queryClient.cancelQueries(filters);
      await queryClient.invalidateQueries(filters);
    }
  });
}
