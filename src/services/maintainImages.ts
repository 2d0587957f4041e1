import {chunk, noop} from 'es-toolkit';
import {fetchSignedUrls} from './api/imageApi';
import {createIdListStatements} from './database/statements';
import type {UserServices} from './userServices';

/** About 30 MB. Thumbnails of older cards are cached when first shown. */
const MAX_PREFETCHED_THUMBNAIL_COUNT = 1000;
/** Few enough to download on a slow connection before their URLs expire. */
const PREFETCH_BATCH_SIZE = 100;

type ImageServices = Pick<UserServices, 'api' | 'repository' | 'imageCache'>;

/** Deletes the cached files of deleted cards. */
export async function deleteUnusedImages({
  repository: {database},
  imageCache,
}: ImageServices): Promise<void> {
  const rows = await database.queryRows<{id: string}>(
    'SELECT id FROM images WHERE card_id IS NULL',
  );
  const imageIds = rows.map(row => row.id);
  for (const imageId of imageIds) {
    await imageCache.deleteImage(imageId);
  }
  if (imageIds.length > 0) {
    await database.executeBatch(
      createIdListStatements('DELETE FROM images WHERE id IN', imageIds),
    );
  }
}

/** Downloads the newest cards' thumbnails one at a time, which leaves the connection free for what is on screen. */
export async function prefetchThumbnails(
  {api, repository: {database}, imageCache}: ImageServices,
  signal: AbortSignal,
): Promise<void> {
  const rows = await database.queryRows<{id: string}>(
    `SELECT id FROM (
      SELECT id, is_prefetched FROM images WHERE prefetch_priority IS NOT NULL
      ORDER BY prefetch_priority DESC LIMIT ${MAX_PREFETCHED_THUMBNAIL_COUNT}
    ) WHERE NOT is_prefetched`,
  );
  for (const batch of chunk(rows, PREFETCH_BATCH_SIZE)) {
    const {images} = await fetchSignedUrls(
      api,
      batch.map(row => row.id),
    );
    const cachedIds: string[] = [];
    for (const {id, url} of images) {
      if (signal.aborted) {
        return;
      }
      // A file that fails must not block the others. The next run tries it again.
      await imageCache.cacheImage(id, url).then(() => cachedIds.push(id), noop);
    }
    if (cachedIds.length > 0) {
      await database.executeBatch(
        createIdListStatements(
          'UPDATE images SET is_prefetched = 1 WHERE id IN',
          cachedIds,
        ),
      );
    }
  }
}
