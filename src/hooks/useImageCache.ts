import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import {useUserServices} from '../context/ServicesContext';
import {IMAGE_QUERY_KEY} from './useImageUri';
import type {Mutation} from './useReplica';

/** Returns the size of the cached images in bytes, as of the last mount or `refetch`. */
export function useImageCacheSize(): UseQueryResult<number> {
  const {imageCache} = useUserServices();
  return useQuery({
    queryKey: [IMAGE_QUERY_KEY, 'size'],
    queryFn: () => imageCache.getSizeBytes(),
  });
}

/** A deleted image is downloaded again when it is next shown. */
export function useClearImageCache(): Mutation<void> {
  const {imageCache} = useUserServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => imageCache.deleteAllImages(),
    onSettled() {
      void queryClient.resetQueries({queryKey: [IMAGE_QUERY_KEY]});
    },
  });
}
