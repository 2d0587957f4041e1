import {z} from 'zod';
import {ApiError} from '../http/ApiError';
import type {ApiInstance} from '../http/ApiInstance';
import type {ServerDependencies} from '../ServerDependencies';

const healthSchema = z.object({status: z.literal('ok')});

export function registerHealthRoutes(
  app: ApiInstance,
  {pool, analyzer}: ServerDependencies,
): void {
  app.get(
    '/health',
    {config: {auth: 'public'}, schema: {response: {200: healthSchema}}},
    async () => {
      try {
        await Promise.all([pool.query('SELECT 1'), analyzer.waitUntilReady()]);
      } catch (cause) {
        throw new ApiError(503, 'not_ready', "The server isn't ready.", {
          cause,
        });
      }
      return {status: 'ok' as const};
    },
  );
}
