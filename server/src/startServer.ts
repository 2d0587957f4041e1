import {MINUTE_MS, systemClock} from '@mintgauge/core';
import {createWorkerPoolAnalyzer} from './analyzer/createWorkerPoolAnalyzer';
import {createServer} from './createServer';
import {getErrorCode} from './database/errorCodes';
import {explainDatabaseError} from './database/explainDatabaseError';
import {createPool} from './database/pool';
import {runMigrations} from './database/runMigrations';
import {createReceiptVerifier} from './entitlements/stores/createReceiptVerifier';
import type {ApiInstance} from './http/ApiInstance';
import {createLogger} from './http/createLogger';
import {openImageStore} from './images/openImageStore';
import {startJobRunner} from './jobs/jobRunner';
import {createSmtpMailer} from './mail/createSmtpMailer';
import {createMarketSource} from './prices/createMarketSource';
import type {Dependencies, ServerDependencies} from './ServerDependencies';
import {type Settings, StartupError} from './settings/settings';

/** A machine that fails within a transaction would otherwise hold its user's lock until TCP keepalive ends it, hours later. */
const IDLE_TRANSACTION_TIMEOUT_MS = MINUTE_MS;

export interface RunningServer {
  url: string;
  dependencies: ServerDependencies;
  /** Finishes the requests and jobs in progress, then stops the analyzer and the pool. */
  close(): Promise<void>;
}

/** Parts that replace those that the settings configure. */
export type ServerOverrides = Partial<
  Omit<ServerDependencies, 'settings' | 'pool'>
>;

async function createExternalServices(
  settings: Settings,
): Promise<Dependencies<'imageStore' | 'mailer' | 'receiptVerifier'>> {
  const {SMTP_URL, SUPPORT_EMAIL} = settings;
  return {
    imageStore: await openImageStore(settings),
    mailer:
      SMTP_URL && SUPPORT_EMAIL
        ? createSmtpMailer(SMTP_URL, SUPPORT_EMAIL)
        : null,
    receiptVerifier: createReceiptVerifier(settings, systemClock),
  };
}

async function startListening(
  app: ApiInstance,
  {HOST, PORT}: Settings,
): Promise<string> {
  try {
    return await app.listen({host: HOST, port: PORT});
  } catch (cause) {
    throw getErrorCode(cause) === 'EADDRINUSE'
      ? new StartupError(
          `Port ${PORT} is in use. Stop the program that uses it, or set PORT to a free port.`,
          {cause},
        )
      : cause;
  }
}

/** Migrates the database, then starts the analyzer, the API and the job runner. A failure stops what had started. */
export async function startServer(
  settings: Settings,
  overrides: ServerOverrides = {},
): Promise<RunningServer> {
  const logger = overrides.logger ?? createLogger(settings.LOG_LEVEL);
  const pool = createPool(settings.DATABASE_URL, {
    size: settings.DATABASE_POOL_SIZE,
    idleTransactionTimeoutMs: IDLE_TRANSACTION_TIMEOUT_MS,
    onConnectionError: error =>
      logger.warn({err: error}, 'Database connection lost'),
  });
  const closeSteps: (() => PromiseLike<unknown>)[] = [() => pool.end()];
  async function close(): Promise<void> {
    for (const closeStep of closeSteps.splice(0).reverse()) {
      await closeStep();
    }
  }

  try {
    await pool.query('SELECT 1').catch(error => {
      throw explainDatabaseError(error, settings.DATABASE_URL);
    });
    const analyzer =
      overrides.analyzer ??
      createWorkerPoolAnalyzer({
        workerCount: settings.ANALYZER_WORKER_COUNT,
        pool,
      });
    closeSteps.push(() => analyzer.close());
    await runMigrations(pool);

    const clock = overrides.clock ?? systemClock;
    const dependencies = {
      settings,
      logger,
      pool,
      analyzer,
      clock,
      marketSource: createMarketSource({settings, pool, clock, logger}),
      ...(await createExternalServices(settings)),
      ...overrides,
    };
    const app = await createServer(dependencies);
    const stopJobRunner = startJobRunner(dependencies);
    closeSteps.push(() => Promise.all([app.close(), stopJobRunner()]));
    const url = await startListening(app, settings);
    await analyzer.waitUntilReady();
    return {url, dependencies, close};
  } catch (error) {
    await close();
    throw error;
  }
}
