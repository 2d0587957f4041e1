import {createRequire} from 'node:module';
import {availableParallelism} from 'node:os';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {
  combineSides,
  PhotoDecodeError,
  type SideRequest,
  type SideResult,
} from '@mintgauge/vision';
import pLimit from 'p-limit';
import type {Pool} from 'pg';
import workerpool from 'workerpool';
import {resolveIdentification} from '../catalog/catalog.service';
import {
  AnalyzerBusyError,
  type AnalyzerReply,
  type AnalyzerRequest,
  type CardAnalyzer,
} from './CardAnalyzer';

const WORKER_PATH = fileURLToPath(
  new URL('./analysisWorker.ts', import.meta.url),
);
const TYPESCRIPT_LOADER_URL = pathToFileURL(
  createRequire(import.meta.url).resolve('tsx'),
).href;

/** A side takes about a second; the timeout only has to catch a worker that hangs. */
const DEFAULT_TIMEOUT_MS = 30_000;
/** Loading the models takes seconds, and far longer on an overloaded machine. */
const STARTUP_TIMEOUT_MS = 300_000;
const CLOSE_TIMEOUT_MS = 3000;
/** Bounds the wait in the queue to about 15 seconds. */
export const PENDING_CARDS_PER_WORKER = 8;
const BUSY_RETRY_AFTER_SECONDS = 5;
/** workerpool's message for a task that it assigned to a worker that had already exited. */
const EXITED_WORKER_MESSAGE = 'Worker is terminated';

type WorkerUsage = NodeJS.ResourceUsage & {pid: number};

export interface WorkerPoolOptions {
  /** Default: one worker per core. */
  workerCount?: number;
  /** The database that holds the catalog; null identifies from the card alone. */
  pool: Pool | null;
  /** Running and queued cards beyond which `analyzeCard` throws `AnalyzerBusyError`. */
  maxPendingCards?: number;
  /** Time that one side may run before its worker is replaced. */
  timeoutMs?: number;
}

export interface WorkerPoolAnalyzer extends CardAnalyzer {
  /** Returns each worker's CPU time and peak memory. Call it while the pool is idle. */
  getResourceUsage(): Promise<WorkerUsage[]>;
}

/**
 * Runs the vision pipeline with each side of a card on its own worker.
 * Workers are processes: terminating a thread inside ONNX Runtime aborts the whole server.
 */
export function createWorkerPoolAnalyzer({
  workerCount = availableParallelism(),
  pool,
  maxPendingCards = workerCount * PENDING_CARDS_PER_WORKER,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: WorkerPoolOptions): WorkerPoolAnalyzer {
  const workers = workerpool.pool(WORKER_PATH, {
    workerType: 'process',
    minWorkers: workerCount,
    maxWorkers: workerCount,
    forkOpts: {
      execArgv: ['--import', TYPESCRIPT_LOADER_URL],
      serialization: 'advanced',
    },
  });
  // workerpool does not advance its own queue after a crash, so tasks wait here instead.
  const limitConcurrency = pLimit(workerCount);
  let pendingCardCount = 0;
  let isClosed = false;

  async function dispatchTask<Result>(
    method: string,
    parameters: unknown[],
    taskTimeoutMs: number,
  ): Promise<Result> {
    if (isClosed) {
      throw new Error(`Analyzer closed before ${method} started`);
    }
    try {
      return await workers.exec(method, parameters).timeout(taskTimeoutMs);
    } catch (error) {
      // An error from another process keeps its name and message but not its class.
      const {name, message} = error as Error;
      // The pool replaces a worker that exited while idle only now, and the task has not run.
      if (message === EXITED_WORKER_MESSAGE) {
        return dispatchTask(method, parameters, taskTimeoutMs);
      }
      throw name === PhotoDecodeError.name
        ? new PhotoDecodeError(message)
        : error;
    }
  }

  // A worker takes one task at a time, so `workerCount` simultaneous tasks reach every idle worker.
  function getResourceUsage(): Promise<WorkerUsage[]> {
    return Promise.all(
      Array.from({length: workerCount}, () =>
        dispatchTask<WorkerUsage>('getResourceUsage', [], STARTUP_TIMEOUT_MS),
      ),
    );
  }

  function runSide(request: SideRequest): Promise<SideResult> {
    return limitConcurrency(() =>
      dispatchTask<SideResult>('analyzeSide', [request], timeoutMs),
    );
  }

  async function runCard({
    kind,
    front,
    back,
  }: AnalyzerRequest): Promise<AnalyzerReply> {
    await startup;
    const [frontResult, backResult] = await Promise.all([
      runSide({kind, side: 'front', photoBytes: front}),
      back && runSide({kind, side: 'back', photoBytes: back}),
    ]);
    const result = combineSides(kind, frontResult, backResult);
    if (result.status !== 'ok') {
      return result;
    }
    const {reading, ...analyzedCard} = result;
    const identification = pool
      ? await resolveIdentification(pool, reading)
      : reading.identification;
    return {...analyzedCard, identification};
  }

  const startup = getResourceUsage().then(() => undefined);
  // A start-up failure reaches the callers of `waitUntilReady` and `analyzeCard`; closing early must not crash the process.
  startup.catch(() => undefined);

  return {
    async analyzeCard(request: AnalyzerRequest): Promise<AnalyzerReply> {
      if (pendingCardCount >= maxPendingCards) {
        throw new AnalyzerBusyError(BUSY_RETRY_AFTER_SECONDS);
      }
      pendingCardCount += 1;
      try {
        return await runCard(request);
      } finally {
        pendingCardCount -= 1;
      }
    },
    waitUntilReady: () => startup,
    getResourceUsage,
    async close(): Promise<void> {
      isClosed = true;
      // workerpool waits for the exit of a worker that has already exited, so reaching the timeout is no fault.
      await Promise.allSettled([workers.terminate(true, CLOSE_TIMEOUT_MS)]);
    },
  };
}
