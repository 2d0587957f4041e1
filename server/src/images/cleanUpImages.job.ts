import {z} from 'zod';
import type {Job} from '../jobs/Job';
import {
  deleteImageRows,
  listReleasedImageIds,
  releaseExpiredImages,
} from './images.repository';

const BATCH_SIZE = 50;

/** Removes released and expired images, files before rows. Enqueue it in each transaction that releases images. */
export const cleanUpImagesJob: Job = {
  name: 'clean_up_images',
  payloadSchema: z.object({}),
  schedule: '17 * * * *',
  async run({pool, clock, imageStore}) {
    await releaseExpiredImages(pool, clock.getNow());
    let imageIds: string[];
    do {
      imageIds = await listReleasedImageIds(pool, BATCH_SIZE);
      await Promise.all(
        imageIds.map(imageId => imageStore.deleteImage(imageId)),
      );
      await deleteImageRows(pool, imageIds);
    } while (imageIds.length === BATCH_SIZE);
  },
};
