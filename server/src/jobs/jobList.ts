import {sendResetCodeJob} from '../auth/sendResetCode.job';
import {cleanUpImagesJob} from '../images/cleanUpImages.job';
import {refreshPricesJob} from '../prices/refreshPrices.job';
import {pruneRateLimitsJob} from '../rateLimits/pruneRateLimits.job';
import {sendTicketJob} from '../support/sendTicket.job';
import type {Job} from './Job';
import {unlockStaleJobsJob} from './unlockStaleJobs.job';

export const JOBS: readonly Job<unknown>[] = [
  cleanUpImagesJob,
  pruneRateLimitsJob,
  refreshPricesJob,
  sendResetCodeJob,
  sendTicketJob,
  unlockStaleJobsJob,
];
