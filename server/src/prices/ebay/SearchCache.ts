import {setTimeout} from 'node:timers/promises';
import {HOUR_MS} from '@mintgauge/core';
import type {Dependencies} from '../../ServerDependencies';
import {
  acquireSearchLease,
  findSearch,
  releaseSearchLease,
  storeSearchResult,
} from './ebay.repository';

const RESULT_LIFETIME_MS = HOUR_MS;
/** Longer than a search with its token request and retries, so only the lease of a crashed instance expires. */
const LEASE_DURATION_MS = 30_000;
const POLL_INTERVAL_MS = 100;

/**
 * Shares search results between users and server instances. Concurrent callers in one process share a promise, and
 * processes take a lease row, so no database connection is held during a search or the wait for one.
 */
export class SearchCache<Result extends object> {
  private readonly pendingResults = new Map<string, Promise<Result>>();

  constructor(private readonly dependencies: Dependencies<'pool' | 'clock'>) {}

  /** Returns the result for `searchKey`, calling `runSearch` only if nobody has or is fetching one. Failures are not cached. */
  getResult(
    searchKey: string,
    runSearch: () => Promise<Result>,
  ): Promise<Result> {
    let result = this.pendingResults.get(searchKey);
    if (result === undefined) {
      result = this.loadResult(searchKey, runSearch).finally(() =>
        this.pendingResults.delete(searchKey),
      );
      this.pendingResults.set(searchKey, result);
    }
    return result;
  }

  private async loadResult(
    searchKey: string,
    runSearch: () => Promise<Result>,
  ): Promise<Result> {
    const {pool, clock} = this.dependencies;
    for (;;) {
      const entry = await findSearch<Result>(pool, searchKey, clock.getNow());
      if (entry?.result) {
        return entry.result;
      }
      if (
        entry === null &&
        (await acquireSearchLease(
          pool,
          searchKey,
          clock.getNow(),
          this.getExpiry(LEASE_DURATION_MS),
        ))
      ) {
        return this.searchUnderLease(searchKey, runSearch);
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  private async searchUnderLease(
    searchKey: string,
    runSearch: () => Promise<Result>,
  ): Promise<Result> {
    const {pool} = this.dependencies;
    try {
      const result = await runSearch();
      await storeSearchResult(
        pool,
        searchKey,
        result,
        this.getExpiry(RESULT_LIFETIME_MS),
      );
      return result;
    } catch (error) {
      await releaseSearchLease(pool, searchKey);
      throw error;
    }
  }

  private getExpiry(durationMs: number): Date {
    return new Date(this.dependencies.clock.getNow().getTime() + durationMs);
  }
}
