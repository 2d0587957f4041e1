import {HOUR_MS, MINUTE_MS} from '@mintgauge/core';
import {runInTransaction} from '../database/transaction';
import {deleteEvent} from '../rateLimits/rateLimits.repository';
import {
  consumeRateLimit,
  countEvent,
  type RateLimit,
} from '../rateLimits/rateLimits.service';
import type {Dependencies} from '../ServerDependencies';

/** Allows 960 guesses a day, which find an 8-digit reset code with a probability of 1 in 100,000. */
const FAILURE_LIMIT = {maxCount: 10, windowMs: 15 * MINUTE_MS};
/** Bounds the mail that a stranger can cause to be sent to one address. */
const RESET_REQUEST_LIMIT: RateLimit = {
  name: 'reset_request',
  maxCount: 5,
  windowMs: HOUR_MS,
};

type ThrottleDependencies = Dependencies<'pool' | 'clock' | 'settings'>;

interface Attempt {
  /** The client's network address. */
  address: string;
  email: string;
}

function createAddressLimit(
  {settings}: ThrottleDependencies,
  name: string,
): RateLimit {
  return {
    name: `${name}_by_address`,
    maxCount: settings.AUTH_HOURLY_ADDRESS_LIMIT,
    windowMs: HOUR_MS,
  };
}

/** Counts the attempt for both its network address and its e-mail address, or for neither. Returns the event ids. */
function countAttempt(
  dependencies: ThrottleDependencies,
  emailLimit: RateLimit,
  {address, email}: Attempt,
): Promise<number[]> {
  const addressLimit = createAddressLimit(dependencies, emailLimit.name);
  const now = dependencies.clock.getNow();
  return runInTransaction(dependencies.pool, async transaction => [
    await consumeRateLimit(transaction, addressLimit, address, now),
    await consumeRateLimit(transaction, emailLimit, email, now),
  ]);
}

/** Counts a request that creates a user or claims an e-mail address, or throws the 429 error. */
export async function limitSignUps(
  dependencies: ThrottleDependencies,
  address: string,
): Promise<void> {
  await countEvent(
    dependencies,
    createAddressLimit(dependencies, 'sign_up'),
    address,
  );
}

/** Counts a request for a reset code, or throws the 429 error. */
export async function limitResetRequests(
  dependencies: ThrottleDependencies,
  attempt: Attempt,
): Promise<void> {
  await countAttempt(dependencies, RESET_REQUEST_LIMIT, attempt);
}

/** Counts the attempt before `verifySecret` starts, so parallel guesses cannot pass the limit. A success is uncounted. */
export async function limitFailedAttempts<Result>(
  dependencies: ThrottleDependencies,
  attempt: Attempt & {secretName: 'password' | 'reset_code'},
  verifySecret: () => Promise<Result>,
): Promise<Result> {
  const eventIds = await countAttempt(
    dependencies,
    {...FAILURE_LIMIT, name: `wrong_${attempt.secretName}`},
    attempt,
  );
  const result = await verifySecret();
  // The sign-in has committed, so a failure here must not withhold its token.
  await Promise.allSettled(
    eventIds.map(eventId => deleteEvent(dependencies.pool, eventId)),
  );
  return result;
}
