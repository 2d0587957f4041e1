import {deleteUser} from '../auth/auth.repository';
import {runInUserTransaction} from '../auth/runInUserTransaction';
import {closeCreditAccount} from '../entitlements/subscriptions.service';
import {cleanUpImagesJob} from '../images/cleanUpImages.job';
import {enqueueJob} from '../jobs/Job';
import type {Dependencies} from '../ServerDependencies';

/**
 * Deletes the user's sessions and records at once, and enqueues the removal of the image files.
 * An upload or analysis in flight finds its images released, and enqueues their removal itself.
 */
export function deleteAccount(
  {pool, clock}: Dependencies<'pool' | 'clock'>,
  userId: string,
): Promise<void> {
  return runInUserTransaction(pool, userId, async transaction => {
    await closeCreditAccount(transaction, userId, clock.getNow());
    await deleteUser(transaction, userId);
    await enqueueJob(transaction, cleanUpImagesJob, {});
  });
}
