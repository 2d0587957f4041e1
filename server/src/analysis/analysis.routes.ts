import {randomUUID} from 'node:crypto';
import {
  analyzeRequestSchema,
  analyzeResponseSchema,
  MAX_SHORT_TEXT_LENGTH,
} from '@mintgauge/core';
import {z} from 'zod';
import type {ApiInstance} from '../http/ApiInstance';
import {createImageUrlSigner} from '../images/signedUrls';
import type {ServerDependencies} from '../ServerDependencies';
import {analyzePhotos} from './analysis.service';

const analyzeHeadersSchema = z.looseObject({
  'idempotency-key': z.string().min(1).max(MAX_SHORT_TEXT_LENGTH).optional(),
});

export function registerAnalysisRoutes(
  app: ApiInstance,
  dependencies: ServerDependencies,
): void {
  app.post(
    '/analyze',
    {
      config: {auth: 'user'},
      schema: {
        headers: analyzeHeadersSchema,
        body: analyzeRequestSchema,
        response: {200: analyzeResponseSchema},
      },
    },
    request =>
      analyzePhotos(
        {...dependencies, logger: request.log},
        {
          ...request.body,
          userId: request.userId,
          idempotencyKey: request.headers['idempotency-key'] ?? randomUUID(),
        },
        createImageUrlSigner(dependencies, request),
      ),
  );
}
