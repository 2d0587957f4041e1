import {MINUTE_MS, type SyncPage, syncPageSchema} from '@mintgauge/core';
import type {ApiClient} from './ApiClient';

const HEALTH_TIMEOUT_MS = 5000;

export function fetchSyncPage(
  api: ApiClient,
  cursor: string | null,
): Promise<SyncPage> {
  return api.request({
    path: cursor ? `/sync?cursor=${encodeURIComponent(cursor)}` : '/sync',
    schema: syncPageSchema,
    timeoutMs: MINUTE_MS,
  });
}

export function checkHealth(api: ApiClient): Promise<void> {
  return api.request({
    path: '/health',
    isPublic: true,
    timeoutMs: HEALTH_TIMEOUT_MS,
  });
}
