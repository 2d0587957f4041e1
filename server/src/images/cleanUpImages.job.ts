import {z} from 'zod';
import {enqueueJob, type Job} from '../jobs/Job';
import {
  deleteImageRows,
  listReleasedImageIds,
  releaseExpiredImages,
} from './images.repository';

/** Shutdown waits for a running job, so each run removes one batch and enqueues the next. */
const BATCH_SIZE = 50;

/** Removes released and expired images, files before rows. Enqueue it in each transaction that releases images. */
export const cleanUpImagesJob: Job = {
  name: 'clean_up_images',
  payloadSchema: z.object({}),
  schedule: '17 * * * *',
  async run({pool, clock, imageStore}) {
    await releaseExpiredImages(pool, clock.getNow());
    const imageIds = await listReleasedImageIds(pool, BATCH_SIZE);
    await Promise.all(imageIds.map(imageId => imageStore.deleteImage(imageId)));
    await deleteImageRows(pool, imageIds);
    if (imageIds.length === BATCH_SIZE) {
      await enqueueJob(pool, cleanUpImagesJob, {});
    }
  },
};
