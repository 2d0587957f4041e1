import {
  keepPreviousData,
  useInfiniteQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';
import {REPLICA_QUERY_KEY} from '../context/queryClient';
import {useUserServices} from '../context/ServicesContext';
import {
  type CollectionCard,
  type CollectionFilter,
  type CollectionSort,
  type CollectionTotals,
  DEFAULT_SORT,
} from '../services/replica/collectionQuery';
import {useReplicaQuery} from './useReplica';

/** Fills two screens of the three-column grid. */
const FIRST_PAGE_SIZE = 30;
const PAGE_SIZE = 300;

export interface CollectionPages {
  cards: CollectionCard[];
  isLoading: boolean;
  error: Error | null;
  loadNextPage(): void;
}

/** Returns the saved cards loaded so far. The previous list stays until a changed filter's first page is read. */
export function useCollection(
  filter: CollectionFilter = {},
  sort: CollectionSort = DEFAULT_SORT,
): CollectionPages {
  const {repository} = useUserServices();
  const {data, isLoading, error, hasNextPage, fetchNextPage} = useInfiniteQuery(
    {
      queryKey: [REPLICA_QUERY_KEY, 'cards', filter, sort],
      queryFn: ({pageParam}) => repository.listCards(filter, sort, pageParam),
      initialPageParam: {offset: 0, limit: FIRST_PAGE_SIZE},
      getNextPageParam: (lastPage, _pages, {offset, limit}) =>
        lastPage.length < limit
          ? undefined
          : {offset: offset + limit, limit: PAGE_SIZE},
      placeholderData: keepPreviousData,
      staleTime: Infinity,
      // A filter that is chosen again starts from its first page.
      gcTime: 0,
    },
  );
  const cards = useMemo(() => data?.pages.flat() ?? [], [data]);
  const loadNextPage = useCallback(() => {
    if (hasNextPage) {
      void fetchNextPage({cancelRefetch: false});
    }
  }, [fetchNextPage, hasNextPage]);
  return {cards, isLoading, error, loadNextPage};
}

export function useCollectionTotals(
  filter: CollectionFilter = {},
): UseQueryResult<CollectionTotals> {
  return useReplicaQuery(
    ['totals', filter],
    repository => repository.getTotals(filter),
    {keepsPreviousData: true},
  );
}

/** Returns the totals by folder id, where null is no folder, or by category. */
export function useGroupTotals(
  column: 'folder_id' | 'category',
): UseQueryResult<Map<string | null, CollectionTotals>> {
  return useReplicaQuery(['groupTotals', column], repository =>
    repository.getGroupTotals(column),
  );
}
