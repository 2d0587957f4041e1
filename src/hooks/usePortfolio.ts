import {systemClock} from '@mintgauge/core';
import {useIsFocused} from '@react-navigation/native';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {endOfDay} from 'date-fns/endOfDay';
import {REPLICA_QUERY_KEY} from '../context/queryClient';
import {useUserServices} from '../context/ServicesContext';
import {
  loadPortfolio,
  type Portfolio,
} from '../services/portfolio/loadPortfolio';
import {useSync} from './useSync';

/** Reads every saved card, so it waits while its screen is hidden or a sync has more pages. */
export function usePortfolio(): UseQueryResult<Portfolio> {
  const {repository} = useUserServices();
  const {isFirstSyncPending} = useSync();
  const isFocused = useIsFocused();
  const today = endOfDay(systemClock.getNow());
  return useQuery({
    queryKey: [REPLICA_QUERY_KEY, 'portfolio', today],
    queryFn: ({signal}) => loadPortfolio(repository.database, today, signal),
    enabled: isFocused && !isFirstSyncPending,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
