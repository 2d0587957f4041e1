import {
  type CardIdentity,
  MAX_SHORT_TEXT_LENGTH,
  MIN_CATALOG_QUERY_LENGTH,
} from '@mintgauge/core';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {delay} from 'es-toolkit';
import {useUserServices} from '../context/ServicesContext';
import {searchCatalog} from '../services/api/catalogApi';

const DEBOUNCE_MS = 200;

/** Searches the catalog as the user types. The query is disabled while the text is too short. */
export function useCatalogSearch(
  searchText: string,
): UseQueryResult<CardIdentity[]> {
  const {api} = useUserServices();
  const query = searchText.trim().slice(0, MAX_SHORT_TEXT_LENGTH);
  return useQuery({
    queryKey: ['catalog', query],
    async queryFn({signal}) {
      // The next keystroke aborts this delay, so only the text that the user pauses on is sent.
      await delay(DEBOUNCE_MS, {signal});
      return searchCatalog(api, query);
    },
    enabled: query.length >= MIN_CATALOG_QUERY_LENGTH,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
}
