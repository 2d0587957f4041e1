import {ApiError} from '../api/errors';
import {fetchPrice} from '../api/priceApi';
import type {UserServices} from '../userServices';
import {hasSucceeded} from './PendingJob';

/** Looks up the first price of each card that was analyzed in the background. An unreachable server ends the run. */
export async function priceFinishedJobs({
  api,
  jobStore,
  syncService,
}: Pick<UserServices, 'api' | 'jobStore' | 'syncService'>): Promise<void> {
  const jobs = jobStore.jobs
    .filter(hasSucceeded)
    .filter(job => job.isPricePending);
  for (const job of jobs) {
    try {
      await syncService.runMutation(() => fetchPrice(api, job.outcome.cardId));
    } catch (error) {
      // After a refusal, the card is priced when it is opened.
      if (!(error instanceof ApiError)) {
        throw error;
      }
    }
    await jobStore.updateJob(job.id, {isPricePending: false});
  }
}
