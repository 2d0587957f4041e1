import type {z} from 'zod';
import type {Queryable} from '../database/pool';
import type {ServerDependencies} from '../ServerDependencies';

/** Background work that runs at least once. A rejected `run` is retried with backoff, so it must tolerate repetition. */
export interface Job<Payload = object> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A cron pattern in UTC on which one instance enqueues the job, with an empty payload. */
  schedule?: string;
  run(dependencies: ServerDependencies, payload: Payload): Promise<void>;
}

/** Given a transaction, the job exists only if that transaction commits. */
export async function enqueueJob<Payload>(
  database: Queryable,
  job: Job<Payload>,
  payload: Payload,
): Promise<void> {
  await database.query('SELECT graphile_worker.add_job($1, $2)', [
    job.name,
    JSON.stringify(payload),
  ]);
}
