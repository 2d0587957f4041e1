import {createRequire} from 'node:module';
import {availableParallelism} from 'node:os';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {
  combineSides,
  type SideRequest,
  type SideResult,
} from '@mintgauge/vision';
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
/** Bounds the wait in the queue to about 15 seconds. */
const DEFAULT_PENDING_CARDS_PER_WORKER = 8;
const BUSY_RETRY_AFTER_SECONDS = 5;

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
  getResourceUsage(): Promise<NodeJS.ResourceUsage[]>;
}

/**
 * Runs the vision pipeline with each side of a card on its own worker.
 * Workers are processes: terminating a thread inside ONNX Runtime aborts the whole server.
 */
export function createWorkerPoolAnalyzer({
  workerCount = availableParallelism(),
  pool,
  maxPendingCards = workerCount * DEFAULT_PENDING_CARDS_PER_WORKER,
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
  let pendingCardCount = 0;

  // A worker takes one task at a time, so `workerCount` simultaneous tasks reach every idle worker.
  function getResourceUsage(): Promise<NodeJS.ResourceUsage[]> {
    return Promise.all(
      Array.from({length: workerCount}, () =>
        workers.exec('getResourceUsage', []),
      ),
    );
  }

  async function runSide(request: SideRequest): Promise<SideResult> {
    return workers.exec('analyzeSide', [request]).timeout(timeoutMs);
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
      await workers.terminate(true);
    },
  };
}
