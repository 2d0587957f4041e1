import {z} from 'zod';
import type {Job} from '../jobs/Job';
import {deleteExpiredEvents} from './rateLimits.repository';

export const pruneRateLimitsJob: Job = {
  name: 'prune_rate_limits',
  payloadSchema: z.object({}),
  schedule: '41 * * * *',
  run: ({pool, clock}) => deleteExpiredEvents(pool, clock.getNow()),
};
