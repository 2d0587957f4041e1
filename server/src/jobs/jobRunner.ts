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

export function startJobRunner(
  dependencies: ServerDependencies,
): Promise<Runner> {
  return run({
    ...createRunnerOptions(dependencies),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(
      JOBS.flatMap(({name, schedule}) =>
        schedule ? [{task: name, match: schedule}] : [],
      ),
    ),
  });
}

/** Runs the jobs that are due, and resolves when none is left. */
export function runPendingJobs(
  dependencies: ServerDependencies,
): Promise<void> {
  return runOnce(createRunnerOptions(dependencies));
}
