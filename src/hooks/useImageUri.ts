import {skipToken, useQuery} from '@tanstack/react-query';
import {usePlatform} from '../context/PlatformContext';
import {useUserServices} from '../context/ServicesContext';
import {hasSucceeded, type PendingJob} from '../services/jobs/PendingJob';

export const IMAGE_QUERY_KEY = 'image';

function useUri(
  kind: string,
  key: string | null,
  loadUri: (key: string) => Promise<string>,
): string | null {
  const {data} = useQuery({
    queryKey: [kind, key],
    queryFn: key === null ? skipToken : () => loadUri(key),
    staleTime: Infinity,
    retry: 1,
  });
  return data ?? null;
}

/** Returns a local URI for a server image; null while it loads, and offline if it was never opened. */
export function useImageUri(imageId: string | null): string | null {
  const {imageCache} = useUserServices();
  return useUri(IMAGE_QUERY_KEY, imageId, id => imageCache.getUri(id));
}

/** Returns the URI of the job's front photo; null after a success, which deletes the file. */
export function useJobPhotoUri(job: PendingJob | null): string | null {
  const {fileSystem} = usePlatform();
  const photoPath = job && !hasSucceeded(job) ? job.localImagePaths[0] : null;
  return useUri('jobPhoto', photoPath, path => fileSystem.getDisplayUri(path));
}
