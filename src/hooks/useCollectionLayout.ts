import {useQuery, useQueryClient} from '@tanstack/react-query';
import {usePlatform} from '../context/PlatformContext';

export type CollectionLayout = 'list' | 'grid';

const STORAGE_KEY = 'collectionLayout';

/** Returns the layout that the user last chose, and its setter. */
export function useCollectionLayout(): [
  CollectionLayout,
  (layout: CollectionLayout) => Promise<void>,
] {
  const {keyValueStorage} = usePlatform();
  const queryClient = useQueryClient();
  const {data: storedLayout} = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: () => keyValueStorage.getItem(STORAGE_KEY),
    staleTime: Infinity,
  });
  return [
    storedLayout === 'grid' ? 'grid' : 'list',
    layout => {
      queryClient.setQueryData([STORAGE_KEY], layout);
      return keyValueStorage.setItem(STORAGE_KEY, layout);
    },
  ];
}
