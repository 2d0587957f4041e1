import {inspect} from 'node:util';
import closeWithGrace from 'close-with-grace';
import {StartupError} from './settings/settings';

/** Shorter than the 30 seconds after which container orchestrators send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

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
  // A failed start is an unhandled rejection, so it also arrives here as `err`.
  closeWithGrace({delay: SHUTDOWN_TIMEOUT_MS}, async ({err: error}) => {
    if (error) {
      printError(error);
    }
    const service = await startup.catch(() => null);
    await service?.close();
  });
}
