import {noop} from 'es-toolkit';

/**
 * Returns a function that runs `operation`, one run at a time. Its promise follows a run that started after the call,
 * and all calls made during a run share the next one.
 */
export function coalesceRuns(
  operation: () => Promise<void>,
): () => Promise<void> {
  let latestRun = Promise.resolve();
  let isRunWaiting = false;
  return () => {
    if (!isRunWaiting) {
      isRunWaiting = true;
      latestRun = latestRun.catch(noop).then(() => {
        isRunWaiting = false;
        return operation();
      });
    }
    return latestRun;
  };
}
