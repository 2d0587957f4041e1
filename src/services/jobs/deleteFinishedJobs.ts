import {keyBy} from 'es-toolkit';
import type {CollectionRepository} from '../replica/CollectionRepository';
import type {JobStore} from './JobStore';
import {hasSucceeded} from './PendingJob';

/** Deletes the successful jobs that Recent scans no longer lists. */
export async function deleteFinishedJobs(
  jobStore: JobStore,
  repository: CollectionRepository,
): Promise<void> {
  const jobs = jobStore.jobs.filter(hasSucceeded);
  const cards = await repository.findCards(jobs.map(job => job.outcome.cardId));
  const cardsById = keyBy(cards, card => card.id);
  const finishedJobs = jobs.filter(job => {
    const card = cardsById[job.outcome.cardId];
    return (
      !card ||
      (card.savedAt !== null && job.cardId === null && !job.isPricePending)
    );
  });
  await jobStore.deleteJobs(finishedJobs.map(job => job.id));
}
