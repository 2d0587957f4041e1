import {
  type AnalyzeRequest,
  type AnalyzeResponse,
  analyzeResponseSchema,
  MINUTE_MS,
} from '@mintgauge/core';
import type {ApiClient} from './ApiClient';

/** Covers the wait for a worker on a busy server. */
const ANALYSIS_TIMEOUT_MS = 2 * MINUTE_MS;

export function analyzeImages(
  api: ApiClient,
  request: AnalyzeRequest,
  idempotencyKey: string,
): Promise<AnalyzeResponse> {
  return api.request({
    method: 'POST',
    path: '/analyze',
    body: request,
    headers: {'Idempotency-Key': idempotencyKey},
    schema: analyzeResponseSchema,
    timeoutMs: ANALYSIS_TIMEOUT_MS,
  });
}
