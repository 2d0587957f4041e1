import {inspect} from 'node:util';
import closeWithGrace from 'close-with-grace';
import {once} from 'es-toolkit';
import {StartupError} from './settings/settings';

/** Shorter than the 30 seconds after which container orchestrators send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;
/** npm forwards these, so one sent to the process group arrives twice, and close-with-grace would exit on the second. */
const FORWARDED_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

function printError(error: unknown): void {
  process.stderr.write(
    `${error instanceof StartupError ? error.message : inspect(error)}\n`,
  );
}

/** Runs a service as the process's main program, and closes it on a signal or an uncaught error. */
export function runUntilShutdown(
  startService: () => Promise<{close(): Promise<void>}>,
): void {
  const startup = Promise.resolve().then(startService);
  const closeService = once(async () => {
    const service = await startup.catch(() => null);
    await service?.close();
  });
  const {close} = closeWithGrace(
    {delay: SHUTDOWN_TIMEOUT_MS, skip: [...FORWARDED_SIGNALS]},
    // A failed start is an unhandled rejection, so it also arrives here as `err`.
    async ({err: error}) => {
      if (error) {
        printError(error);
      }
      await closeService();
    },
  );
  for (const signal of FORWARDED_SIGNALS) {
    process.on(signal, close);
  }
}
