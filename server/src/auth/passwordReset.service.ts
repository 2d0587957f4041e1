import {randomUUID} from 'node:crypto';
import {
  MINUTE_MS,
  type PasswordReset,
  RESET_CODE_LIFETIME_MINUTES,
  type Session,
} from '@mintgauge/core';
import {hash as hashPassword} from '@node-rs/argon2';
import {runInTransaction} from '../database/transaction';
import {ApiError} from '../http/ApiError';
import {enqueueJob} from '../jobs/Job';
import {requireMailer} from '../mail/requireMailer';
import type {Dependencies} from '../ServerDependencies';
import {
  deleteUserSessions,
  findUserByEmail,
  updateCredentials,
} from './auth.repository';
import {signInToAccount} from './auth.service';
import {consumeResetCode, savePasswordReset} from './passwordReset.repository';
import {hashResetCode} from './resetCode';
import {sendResetCodeJob} from './sendResetCode.job';

function createCodeError(): ApiError {
  return new ApiError(
    400,
    'invalid_code',
    'That code is wrong or has expired. Check the newest e-mail, or ask for a new code.',
  );
}

/** Mails a code if the address has an account. The reply and the statements run are the same if it has none. */
export async function requestResetCode(
  {pool, clock, mailer}: Dependencies<'pool' | 'clock' | 'mailer'>,
  email: string,
): Promise<void> {
  requireMailer(mailer);
  const resetId = randomUUID();
  const expiresAt = new Date(
    clock.getNow().getTime() + RESET_CODE_LIFETIME_MINUTES * MINUTE_MS,
  );
  await runInTransaction(pool, async transaction => {
    await savePasswordReset(transaction, resetId, email, expiresAt);
    await enqueueJob(transaction, sendResetCodeJob, {resetId});
  });
}

/** Sets the password, revokes the account's sessions and signs in. */
export async function resetPassword(
  dependencies: Dependencies<'pool' | 'clock' | 'settings'>,
  {email, code, password}: PasswordReset,
  currentToken: string,
): Promise<Session> {
  const {pool, clock, settings} = dependencies;
  const passwordHash = await hashPassword(password);
  const user = await findUserByEmail(pool, email);
  if (user === null) {
    throw createCodeError();
  }
  return signInToAccount(dependencies, {
    userId: user.id,
    currentToken,
    async authorize(transaction) {
      const isCodeValid = await consumeResetCode(
        transaction,
        user.id,
        hashResetCode(settings, code),
        clock.getNow(),
      );
      if (!isCodeValid) {
        throw createCodeError();
      }
      await updateCredentials(transaction, user.id, email, passwordHash);
      await deleteUserSessions(transaction, user.id);
    },
  });
}
