import {countCreditsLeft, systemClock} from '@mintgauge/core';
import {isInProgress} from '../services/jobs/PendingJob';
import {useEntitlement} from './useEntitlement';
import {useJobs} from './useJobs';

/** Returns null when the balance is unknown, as it is for a cached entitlement whose period has ended. */
export function useCreditsLeft(): number | null {
  const {data: entitlement} = useEntitlement();
  return entitlement &&
    Date.parse(entitlement.periodEnd) > systemClock.getNow().getTime()
    ? countCreditsLeft(entitlement)
    : null;
}

/** Returns the credits that will be left after the queued grades; null when the balance is unknown. */
export function useUnreservedCredits(): number | null {
  const creditsLeft = useCreditsLeft();
  const queuedGrades = useJobs().filter(
    job => job.kind === 'grade' && isInProgress(job),
  );
  return creditsLeft === null
    ? null
    : Math.max(0, creditsLeft - queuedGrades.length);
}
