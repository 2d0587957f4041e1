import {DAY_MS} from '@mintgauge/core';
import {z} from 'zod';
import {ApiError} from '../http/ApiError';
import {enqueueJob, type Job} from '../jobs/Job';
import {deleteExpiredSearches} from './ebay/ebay.repository';
import {listStaleCards} from './prices.repository';
import {priceCard} from './prices.service';

const MAX_PRICE_AGE_MS = 7 * DAY_MS;
/** Shutdown waits for a running job, so each run takes seconds and enqueues the next. */
const BATCH_SIZE = 10;

/** Prices stale saved cards until none is left, the market fails or the background call budget is spent. */
export const refreshPricesJob: Job = {
  name: 'refresh_prices',
  payloadSchema: z.object({}),
  schedule: '23 * * * *',
  async run(dependencies) {
    const {pool, clock} = dependencies;
    const now = clock.getNow();
    await deleteExpiredSearches(pool, now);
    const cards = await listStaleCards(
      pool,
      new Date(now.getTime() - MAX_PRICE_AGE_MS),
      BATCH_SIZE,
    );
    for (const card of cards) {
      try {
        const {status} = await priceCard(dependencies, card, false, {
          isBackground: true,
        });
        if (status === 'unavailable') {
          return;
        }
      } catch (error) {
        // An ApiError means that the card or its owner was deleted after the batch was read.
        if (!(error instanceof ApiError)) {
          throw error;
        }
      }
    }
    if (cards.length === BATCH_SIZE) {
      await enqueueJob(pool, refreshPricesJob, {});
    }
  },
};
