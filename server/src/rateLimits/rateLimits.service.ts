import {createHash} from 'node:crypto';
import {HOUR_MS, HOURLY_LOOKUP_LIMIT, MESSAGES} from '@mintgauge/core';
import type {Queryable} from '../database/pool';
import {runInTransaction, type Transaction} from '../database/transaction';
import {ApiError} from '../http/ApiError';
import type {Dependencies} from '../ServerDependencies';
import {
  deleteEvent,
  findLimitEnd,
  insertEvent,
  lockKey,
} from './rateLimits.repository';

/** At most `maxCount` events in any interval of `windowMs`, for each subject (a user id or an address). */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counts identifications and price lookups. */
export const LOOKUP_LIMIT: RateLimit = {
  name: 'lookup',
  maxCount: HOURLY_LOOKUP_LIMIT,
  windowMs: HOUR_MS,
};

function hashKey(limit: RateLimit, subject: string): Buffer {
  return createHash('sha256').update(`${limit.name}:${subject}`).digest();
}

/** Throws the 429 error when the limit is reached, and counts nothing. */
export async function checkRateLimit(
  database: Queryable,
  limit: RateLimit,
  subject: string,
  now: Date,
): Promise<void> {
  const limitEnd = await findLimitEnd(
    database,
    hashKey(limit, subject),
    limit.maxCount,
    now,
  );
  if (limitEnd !== null) {
    throw new ApiError(429, 'rate_limited', MESSAGES.rateLimited, {
      retryAfterSeconds: Math.ceil((limitEnd.getTime() - now.getTime()) / 1000),
    });
  }
}

/** Counts one event if `transaction` commits, or throws the 429 error. Returns the event's id. */
export async function consumeRateLimit(
  transaction: Transaction,
  limit: RateLimit,
  subject: string,
  now: Date,
): Promise<number> {
  const keyHash = hashKey(limit, subject);
  await lockKey(transaction, keyHash);
  await checkRateLimit(transaction, limit, subject, now);
  return insertEvent(
    transaction,
    keyHash,
    new Date(now.getTime() + limit.windowMs),
  );
}

/** Like `consumeRateLimit`, in a transaction of its own. */
export function countEvent(
  {pool, clock}: Dependencies<'pool' | 'clock'>,
  limit: RateLimit,
  subject: string,
): Promise<number> {
  return runInTransaction(pool, transaction =>
    consumeRateLimit(transaction, limit, subject, clock.getNow()),
  );
}

/** Counts one event before `operation` starts, and takes it back on a rejection or a result that `isCounted` excludes. */
export async function runRateLimited<Result>(
  dependencies: Dependencies<'pool' | 'clock'>,
  {
    limit,
    subject,
    isCounted,
  }: {
    limit: RateLimit;
    subject: string;
    isCounted: (result: Result) => boolean;
  },
  operation: () => Promise<Result>,
): Promise<Result> {
  const eventId = await countEvent(dependencies, limit, subject);
  let isEventKept = false;
  try {
    const result = await operation();
    isEventKept = isCounted(result);
    return result;
  } finally {
    if (!isEventKept) {
      await deleteEvent(dependencies.pool, eventId);
    }
  }
}
