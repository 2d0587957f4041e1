import {createHash, randomBytes} from 'node:crypto';
import {
  type Credentials,
  openCreditPeriod,
  type Session,
  type User,
} from '@mintgauge/core';
// The library's defaults are argon2id with OWASP's minimum cost: 19 MiB and 2 passes.
import {hash as hashPassword, verify as verifyPassword} from '@node-rs/argon2';
import {getErrorCode, UNIQUE_VIOLATION} from '../database/errorCodes';
import type {Queryable} from '../database/pool';
import {runInTransaction, type Transaction} from '../database/transaction';
import {saveCreditPeriod} from '../entitlements/entitlements.repository';
import {transferSubscriptions} from '../entitlements/subscriptions.service';
import {ApiError, createUnauthorizedError} from '../http/ApiError';
import type {Dependencies} from '../ServerDependencies';
import {
  deleteSession,
  deleteUser,
  findSessionUserId,
  findUserByEmail,
  insertAnonymousUser,
  insertSession,
  lockUsers,
  mapUserRow,
  updateCredentials,
  type UserRow,
} from './auth.repository';
import {moveUserRecords} from './mergeUser.repository';
import {runInUserTransaction} from './runInUserTransaction';

const TOKEN_BYTES = 32;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

function createCredentialsError(): ApiError {
  return new ApiError(
    401,
    'invalid_credentials',
    "That e-mail address and password don't match.",
  );
}

async function openSession(
  database: Queryable,
  user: UserRow,
  now: Date,
): Promise<Session> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await insertSession(database, user.id, hashToken(token), now);
  return {
    token,
    user: mapUserRow(user),
    mergedUserIds: user.merged_user_ids ?? undefined,
  };
}

export async function isPasswordCorrect(
  user: UserRow | null,
  password: string,
): Promise<boolean> {
  if (user?.password_hash) {
    return verifyPassword(user.password_hash, password);
  }
  // Equal work for an unknown address, so the response time does not reveal who has an account.
  await hashPassword(password);
  return false;
}

/** Returns the id of the token's user. */
export async function authenticateToken(
  database: Queryable,
  token: string,
): Promise<string> {
  const userId = await findSessionUserId(database, hashToken(token));
  if (userId === null) {
    throw createUnauthorizedError();
  }
  return userId;
}

async function createUser(
  transaction: Transaction,
  now: Date,
): Promise<UserRow> {
  const user = await insertAnonymousUser(transaction, now);
  await saveCreditPeriod(transaction, user.id, {
    period: openCreditPeriod('free', now),
    activeSubscriptionId: null,
  });
  return user;
}

async function assignCredentials(
  transaction: Transaction,
  userId: string,
  email: string,
  passwordHash: string,
): Promise<UserRow> {
  try {
    return await updateCredentials(transaction, userId, email, passwordHash);
  } catch (error) {
    if (getErrorCode(error) === UNIQUE_VIOLATION) {
      throw new ApiError(
        409,
        'email_taken',
        'That e-mail address already has an account. Sign in instead.',
      );
    }
    throw error;
  }
}

export function signInAnonymously({
  pool,
  clock,
}: Dependencies<'pool' | 'clock'>): Promise<Session> {
  const now = clock.getNow();
  return runInTransaction(pool, async transaction =>
    openSession(transaction, await createUser(transaction, now), now),
  );
}

export async function registerAccount(
  {pool, clock}: Dependencies<'pool' | 'clock'>,
  {email, password}: Credentials,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const now = clock.getNow();
  return runInTransaction(pool, async transaction => {
    const {id} = await createUser(transaction, now);
    return openSession(
      transaction,
      await assignCredentials(transaction, id, email, passwordHash),
      now,
    );
  });
}

interface AccountSignIn {
  userId: string;
  /** If this is an anonymous user's token, everything that user owns moves to the account. */
  currentToken: string;
  /** Runs under the account's lock, and throws to refuse the sign-in. */
  authorize(transaction: Transaction, user: UserRow): Promise<void>;
}

/** Opens a session of an existing account, in one transaction with the merge of an anonymous user. */
export function signInToAccount(
  {pool, clock}: Dependencies<'pool' | 'clock'>,
  {userId, currentToken, authorize}: AccountSignIn,
): Promise<Session> {
  return runInTransaction(pool, async transaction => {
    const currentUserId = await findSessionUserId(
      transaction,
      hashToken(currentToken),
    );
    const users = await lockUsers(transaction, [userId, currentUserId]);
    const user = users.find(({id}) => id === userId);
    if (user === undefined) {
      throw createCredentialsError();
    }
    await authorize(transaction, user);
    const now = clock.getNow();
    const anonymousUser = users.find(({email}) => email === null);
    if (anonymousUser) {
      await transferSubscriptions(transaction, anonymousUser.id, userId, now);
      await moveUserRecords(transaction, anonymousUser.id, userId);
      await deleteUser(transaction, anonymousUser.id);
    }
    return openSession(transaction, user, now);
  });
}

export async function signInWithEmail(
  dependencies: Dependencies<'pool' | 'clock'>,
  {email, password}: Credentials,
  currentToken: string,
): Promise<Session> {
  const user = await findUserByEmail(dependencies.pool, email);
  if (!(await isPasswordCorrect(user, password)) || user === null) {
    throw createCredentialsError();
  }
  return signInToAccount(dependencies, {
    userId: user.id,
    currentToken,
    async authorize(_transaction, lockedUser) {
      // A reset may have replaced the password while it was being verified.
      if (lockedUser.password_hash !== user.password_hash) {
        throw createCredentialsError();
      }
    },
  });
}

/** Gives an anonymous user credentials. A repeat with the same credentials succeeds, since a reply can be lost. */
export async function linkEmail(
  {pool}: Dependencies<'pool'>,
  userId: string,
  {email, password}: Credentials,
): Promise<User> {
  const passwordHash = await hashPassword(password);
  return runInUserTransaction(pool, userId, async (transaction, user) => {
    if (user.email === null) {
      return mapUserRow(
        await assignCredentials(transaction, userId, email, passwordHash),
      );
    }
    if (user.email === email && (await isPasswordCorrect(user, password))) {
      return mapUserRow(user);
    }
    throw new ApiError(
      409,
      'already_linked',
      'This account already has an e-mail address.',
    );
  });
}

export function signOut(database: Queryable, token: string): Promise<void> {
  return deleteSession(database, hashToken(token));
}
