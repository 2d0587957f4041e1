import {
  cardSideSchema,
  idParamsSchema,
  imageIdListSchema,
  MAX_PHOTO_BYTES,
  signedUrlBatchSchema,
  signedUrlSchema,
} from '@mintgauge/core';
import {z} from 'zod';
import {ApiError} from '../http/ApiError';
import type {ApiInstance} from '../http/ApiInstance';
import {readMultipartFiles} from '../http/readMultipartFiles';
import type {ServerDependencies} from '../ServerDependencies';
import {
  filterOwnedImageIds,
  limitUploads,
  readSignedImage,
  requireOwnedImageId,
  uploadPhotos,
} from './images.service';
import {
  createImageUrlSigner,
  isSignatureValid,
  SIGNED_URL_LIFETIME_MS,
} from './signedUrls';

const PHOTO_UPLOAD = {
  fieldNames: cardSideSchema.options,
  maxFileBytes: MAX_PHOTO_BYTES,
};

const signatureQuerySchema = z.object({
  expires: z.string().default(''),
  signature: z.string().default(''),
});

export function registerImageRoutes(
  app: ApiInstance,
  dependencies: ServerDependencies,
): void {
  const {pool} = dependencies;

  app.post(
    '/images',
    {
      config: {auth: 'user', upload: PHOTO_UPLOAD},
      schema: {response: {200: imageIdListSchema}},
    },
    async request => {
      await limitUploads(dependencies, request.userId);
      const files = await readMultipartFiles(request, PHOTO_UPLOAD);
      if (!files.has('front')) {
        throw new ApiError(400, 'invalid_request', 'Add a photo of the front.');
      }
      const photos = PHOTO_UPLOAD.fieldNames.flatMap(
        side => files.get(side) ?? [],
      );
      return {
        imageIds: await uploadPhotos(dependencies, request.userId, photos),
      };
    },
  );

  app.get(
    '/images/:id',
    {
      config: {auth: 'user'},
      schema: {params: idParamsSchema, response: {200: signedUrlSchema}},
    },
    async request => {
      const signImageUrl = createImageUrlSigner(dependencies, request);
      return signImageUrl(
        await requireOwnedImageId(pool, request.userId, request.params.id),
      );
    },
  );

  app.post(
    '/images/urls',
    {
      config: {auth: 'user'},
      schema: {body: imageIdListSchema, response: {200: signedUrlBatchSchema}},
    },
    async request => {
      const signImageUrl = createImageUrlSigner(dependencies, request);
      const imageIds = await filterOwnedImageIds(
        pool,
        request.userId,
        request.body.imageIds,
      );
      return {images: imageIds.map(id => ({id, ...signImageUrl(id)}))};
    },
  );

  app.get(
    '/images/:id/content',
    {
      config: {auth: 'public'},
      schema: {
        params: idParamsSchema,
        querystring: signatureQuerySchema,
        produces: ['image/*'],
      },
    },
    async (request, reply) => {
      if (!isSignatureValid(dependencies, request.params.id, request.query)) {
        throw new ApiError(
          403,
          'invalid_signature',
          "This image link has expired or isn't valid.",
        );
      }
      const {bytes, contentType} = await readSignedImage(
        dependencies,
        request.params.id,
      );
      // The signature is the credential, so any origin that holds the URL may load it.
      return reply
        .headers({
          'content-type': contentType,
          'cache-control': `private, max-age=${SIGNED_URL_LIFETIME_MS / 1000}, immutable`,
          'access-control-allow-origin': '*',
          'cross-origin-resource-policy': 'cross-origin',
        })
        .send(bytes);
    },
  );
}
