import {cleanUpImagesJob} from '../images/cleanUpImages.job';
import {pruneRateLimitsJob} from '../rateLimits/pruneRateLimits.job';
import type {Job} from './Job';

export const JOBS: readonly Job<unknown>[] = [
  cleanUpImagesJob,
  pruneRateLimitsJob,
];
