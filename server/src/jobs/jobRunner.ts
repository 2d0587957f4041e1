import {once} from 'node:events';
import {setTimeout} from 'node:timers/promises';
import {
  Logger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  runOnce,
} from 'graphile-worker';
import type {ServerDependencies} from '../ServerDependencies';
import {JOBS} from './jobList';

const JOB_CONCURRENCY = 3;
const RESTART_DELAY_MS = 1000;
const LOG_METHODS = {
  error: 'error',
  warning: 'warn',
  info: 'info',
  debug: 'debug',
} as const;

function createRunnerOptions(dependencies: ServerDependencies): RunnerOptions {
  const {pool, logger} = dependencies;
  return {
    pgPool: pool,
    noHandleSignals: true,
    // The third argument is dropped, since it holds job payloads.
    logger: new Logger(
      () => (level, message) => logger[LOG_METHODS[level]](message),
    ),
    taskList: Object.fromEntries(
      JOBS.map(job => [
        job.name,
        (payload: unknown) =>
          job.run(dependencies, job.payloadSchema.parse(payload)),
      ]),
    ),
  };
}

function createRunner(dependencies: ServerDependencies): Promise<Runner> {
  return run({
    ...createRunnerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    // With batching, a failure to record a job's result stops the runner; without it, it is an unhandled rejection.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    parsedCronItems: parseCronItems(
      JOBS.flatMap(({name, schedule}) =>
        schedule ? [{task: name, match: schedule}] : [],
      ),
    ),
  });
}

/** Runs jobs, and restarts after a lost connection. The returned function stops it once the jobs in progress end. */
export function startJobRunner(
  dependencies: ServerDependencies,
): () => Promise<void> {
  const controller = new AbortController();
  const {signal} = controller;
  const stopRequest = once(signal, 'abort');

  async function superviseRunner(): Promise<void> {
    while (!signal.aborted) {
      try {
        const runner = await createRunner(dependencies);
        await Promise.race([runner.promise, stopRequest]);
        await runner.stop();
      } catch (error) {
        dependencies.logger.error({err: error}, 'Job runner stopped');
        await Promise.allSettled([
          setTimeout(RESTART_DELAY_MS, null, {signal}),
        ]);
      }
    }
  }

  const supervision = superviseRunner();
  return () => {
    controller.abort();
    return supervision;
  };
}

/** Runs the jobs that are due, and resolves when none is left. */
export function runPendingJobs(
  dependencies: ServerDependencies,
): Promise<void> {
  return runOnce(createRunnerOptions(dependencies));
}
