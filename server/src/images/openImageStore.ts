import {randomUUID} from 'node:crypto';
import {getErrorCode} from '../database/errorCodes';
import {type Settings, StartupError} from '../settings/settings';
import {createFileImageStore} from './createFileImageStore';
import {createS3ImageStore} from './createS3ImageStore';
import type {ImageStore} from './ImageStore';

/** `parseSettings` guarantees either all S3 settings or IMAGE_DIRECTORY. */
function createImageStore(settings: Settings): ImageStore {
  return settings.S3_BUCKET
    ? createS3ImageStore({
        endpoint: settings.S3_ENDPOINT!,
        region: settings.S3_REGION,
        bucket: settings.S3_BUCKET,
        accessKey: settings.S3_ACCESS_KEY_ID!,
        secretKey: settings.S3_SECRET_ACCESS_KEY!,
      })
    : createFileImageStore(settings.IMAGE_DIRECTORY!);
}

/** Returns the configured store after trying each operation, so that a wrong setting fails at start instead of at an upload. */
export async function openImageStore(settings: Settings): Promise<ImageStore> {
  try {
    const imageStore = createImageStore(settings);
    const imageId = randomUUID();
    await imageStore.writeImage(imageId, new Uint8Array(1));
    await imageStore.deleteImage(imageId);
    await imageStore.readImage(imageId);
    return imageStore;
  } catch (cause) {
    const reason = getErrorCode(cause) ?? (cause as Error).message;
    const remedy = settings.S3_BUCKET
      ? 'Check the S3_* settings, and that the bucket exists.'
      : 'Set IMAGE_DIRECTORY to a writable directory.';
    throw new StartupError(`Images cannot be stored (${reason}). ${remedy}`, {
      cause,
    });
  }
}
