import {z} from 'zod';
import type {Job} from './Job';

/** Twice the longest job: a batch of price lookups that all reach their timeout. */
const MAX_LOCK_AGE_MINUTES = 5;

/** Frees the jobs of a runner that crashed or lost its connection, which graphile-worker leaves locked for 4 hours. */
export const unlockStaleJobsJob: Job = {
  name: 'unlock_stale_jobs',
  payloadSchema: z.object({}),
  schedule: '* * * * *',
  async run({pool}) {
    await pool.query(
      `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
       FROM graphile_worker.jobs WHERE locked_at < now() - make_interval(mins => $1)`,
      [MAX_LOCK_AGE_MINUTES],
    );
  },
};
