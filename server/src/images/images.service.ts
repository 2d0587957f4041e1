import {randomUUID} from 'node:crypto';
import {DAY_MS, HOUR_MS} from '@mintgauge/core';
import {runInUserTransaction} from '../auth/runInUserTransaction';
import type {Queryable} from '../database/pool';
import {createUnauthorizedError, requireFound} from '../http/ApiError';
import {enqueueJob} from '../jobs/Job';
import {countEvent, type RateLimit} from '../rateLimits/rateLimits.service';
import type {Dependencies} from '../ServerDependencies';
import {cleanUpImagesJob} from './cleanUpImages.job';
import {
  clearPendingFlags,
  filterOwnedImageIds,
  findContentType,
  insertPendingImages,
  releaseUnattachedImages,
} from './images.repository';
import type {ImageFile} from './ImageStore';
import {sanitizePhoto} from './sanitize/sanitizePhoto';

export {filterOwnedImageIds};

/** How long an image that no card or report displays is kept. */
export const UPLOAD_LIFETIME_MS = 7 * DAY_MS;

/** Admits a batch of 200 cards with a retake or retry of every second one. */
export const UPLOAD_LIMIT: RateLimit = {
  name: 'upload',
  maxCount: 300,
  windowMs: HOUR_MS,
};

type ImageDependencies = Dependencies<'pool' | 'clock' | 'imageStore'>;

/** Releases those of the images that no transaction attached to a card. */
export async function discardUnattachedImages(
  database: Queryable,
  imageIds: string[],
): Promise<void> {
  if ((await releaseUnattachedImages(database, imageIds)) > 0) {
    await enqueueJob(database, cleanUpImagesJob, {});
  }
}

/** Stores files that expire unless they are attached to a card, and returns their ids in order. */
export async function storeImages(
  {pool, clock, imageStore}: ImageDependencies,
  userId: string,
  files: ImageFile[],
): Promise<string[]> {
  const images = files.map(file => ({...file, id: randomUUID()}));
  const imageIds = images.map(image => image.id);
  const expiresAt = new Date(clock.getNow().getTime() + UPLOAD_LIFETIME_MS);
  await runInUserTransaction(pool, userId, transaction =>
    insertPendingImages(transaction, userId, images, expiresAt),
  );

  // All writes must end before cleanup may start, or a late one would leave a file with no row.
  const writes = await Promise.allSettled(
    images.map(image => imageStore.writeImage(image.id, image.bytes)),
  );
  const hasOwner = await clearPendingFlags(pool, imageIds);
  const failedWrite = writes.find(write => write.status === 'rejected');
  if (failedWrite || !hasOwner) {
    await discardUnattachedImages(pool, imageIds);
    throw failedWrite ? failedWrite.reason : createUnauthorizedError();
  }
  return imageIds;
}

/** Counts an upload request before its body is read, so refused files count too, or throws the 429 error. */
export async function limitUploads(
  dependencies: ImageDependencies,
  userId: string,
): Promise<void> {
  await countEvent(dependencies, UPLOAD_LIMIT, userId);
}

export async function uploadPhotos(
  dependencies: ImageDependencies,
  userId: string,
  photos: Buffer[],
): Promise<string[]> {
  return storeImages(
    dependencies,
    userId,
    await Promise.all(photos.map(sanitizePhoto)),
  );
}

/** Returns the id in its stored, lower-case form, or throws the 404 error. */
export async function requireOwnedImageId(
  database: Queryable,
  userId: string,
  imageId: string,
): Promise<string> {
  const [ownedId = null] = await filterOwnedImageIds(database, userId, [
    imageId,
  ]);
  return requireFound(ownedId, 'image');
}

export async function readOwnedImage(
  {pool, imageStore}: ImageDependencies,
  userId: string,
  imageId: string,
): Promise<Buffer> {
  return requireFound(
    await imageStore.readImage(
      await requireOwnedImageId(pool, userId, imageId),
    ),
    'image',
  );
}

/** Reads an image for a caller who has shown its signed URL. */
export async function readSignedImage(
  {pool, imageStore}: ImageDependencies,
  imageId: string,
): Promise<ImageFile> {
  return {
    contentType: requireFound(await findContentType(pool, imageId), 'image'),
    bytes: requireFound(await imageStore.readImage(imageId), 'image'),
  };
}
