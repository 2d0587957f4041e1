import {noop} from 'es-toolkit';
import {coalesceRuns} from './coalesceRuns';
import type {ConnectionMonitor} from './ConnectionMonitor';
import {priceFinishedJobs} from './jobs/priceFinishedJobs';
import {deleteUnusedImages, prefetchThumbnails} from './maintainImages';
import type {UserServices} from './userServices';

type BackgroundServices = Pick<
  UserServices,
  'api' | 'imageCache' | 'jobStore' | 'repository' | 'syncService'
> & {connection: ConnectionMonitor};

/** Syncs, prices and caches images now and after each reconnection. Returns the unsubscribe function. */
export function startBackgroundWork(
  services: BackgroundServices,
  signal: AbortSignal,
): () => void {
  const {connection, jobStore, syncService} = services;
  // Both tasks find their work in a database, so the next run resumes a failed one.
  const requestPricing = coalesceRuns(async () => {
    if (connection.isOnline) {
      await priceFinishedJobs(services).catch(noop);
    }
  });
  const requestImageMaintenance = coalesceRuns(() =>
    deleteUnusedImages(services)
      .then(() => prefetchThumbnails(services, signal))
      .catch(noop),
  );
  function resumeWork(): void {
    void syncService.requestSync();
    void requestPricing();
  }

  const subscriptions = [
    connection.isOnlineStore.subscribe(isOnline => isOnline && resumeWork()),
    jobStore.jobsStore.subscribe(requestPricing),
    syncService.stateStore.subscribe(
      ({isIncomplete, error}) =>
        !isIncomplete && !error && requestImageMaintenance(),
    ),
  ];
  resumeWork();
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
