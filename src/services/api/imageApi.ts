import {
  imageIdListSchema,
  MINUTE_MS,
  type SignedUrlBatch,
  signedUrlBatchSchema,
} from '@mintgauge/core';
import type {ApiClient} from './ApiClient';

/** Two 5 MB photos take about 4.5 minutes at 300 kbit/s. */
const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

/** Returns the image ids in the order front, back. */
export async function uploadImages(
  api: ApiClient,
  formData: FormData,
): Promise<string[]> {
  const {imageIds} = await api.request({
    method: 'POST',
    path: '/images',
    body: formData,
    schema: imageIdListSchema,
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
  return imageIds;
}

export function fetchSignedUrls(
  api: ApiClient,
  imageIds: readonly string[],
): Promise<SignedUrlBatch> {
  return api.request({
    method: 'POST',
    path: '/images/urls',
    body: {imageIds},
    schema: signedUrlBatchSchema,
  });
}
