import {z} from 'zod';
import {idSchema, timestampSchema} from '../common';

export const MAX_SIGNED_URL_BATCH_SIZE = 500;

export const imageIdListSchema = z.object({
  imageIds: z.array(idSchema).min(1).max(MAX_SIGNED_URL_BATCH_SIZE),
});

export const signedUrlSchema = z.object({
  url: z.string(),
  expiresAt: timestampSchema,
});
export type SignedUrl = z.infer<typeof signedUrlSchema>;

/** Reply of `POST /images/urls`. It omits ids that the user does not own. */
export const signedUrlBatchSchema = z.object({
  images: z.array(z.object({id: idSchema, ...signedUrlSchema.shape})),
});
export type SignedUrlBatch = z.infer<typeof signedUrlBatchSchema>;
