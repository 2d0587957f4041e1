import {
  applyTransaction,
  attachSubscriptions,
  compareTransactions,
  type CreditAccount,
  detachSubscription,
  type Entitlement,
  releaseSubscriptions,
  type Subscription,
  type VerifyReceiptRequest,
} from '@mintgauge/core';
import {compact} from 'es-toolkit';
import {lockUsers} from '../auth/auth.repository';
import {runInTransaction, type Transaction} from '../database/transaction';
import {ApiError} from '../http/ApiError';
import type {Dependencies} from '../ServerDependencies';
import {deleteCreditPeriod, saveCreditAccount} from './entitlements.repository';
import {getCreditAccount, mapEntitlement} from './entitlements.service';
import type {ReceiptVerifier, VerifiedReceipt} from './ReceiptVerifier';
import {
  findSubscription,
  lockAliases,
  saveAliases,
  saveSubscriptions,
  type StoredSubscription,
} from './subscriptions.repository';

interface Redemption {
  userId: string;
  receipt: VerifiedReceipt;
  isAutomatic: boolean;
  now: Date;
}

async function requireVerifiedReceipt(
  receiptVerifier: ReceiptVerifier | null,
  {store, receipt}: VerifyReceiptRequest,
): Promise<VerifiedReceipt> {
  const verifiedReceipt = await receiptVerifier
    ?.verifyReceipt({store, receipt})
    .catch((cause: unknown) => {
      throw new ApiError(
        502,
        'store_unavailable',
        "We couldn't reach the store to confirm your purchase.",
        {cause},
      );
    });
  if (!verifiedReceipt) {
    throw new ApiError(
      400,
      'invalid_receipt',
      "The store didn't confirm this purchase. If you were charged, contact support.",
    );
  }
  return verifiedReceipt;
}

async function takeSubscription(
  transaction: Transaction,
  {subscription, ownerId}: StoredSubscription,
  now: Date,
): Promise<Subscription> {
  if (ownerId === null) {
    return subscription;
  }
  const detached = detachSubscription(
    await getCreditAccount(transaction, ownerId, now),
    subscription.id,
    now,
  );
  await saveCreditAccount(transaction, ownerId, detached.account);
  return detached.subscription;
}

/** Returns null, with nothing written, when the subscription changed owner before the locks were taken. */
async function tryRedemption(
  transaction: Transaction,
  {userId, receipt, isAutomatic, now}: Redemption,
): Promise<CreditAccount | null> {
  const aliases = compact([
    receipt.subscriptionId,
    receipt.previousSubscriptionId,
  ]);
  await lockAliases(transaction, aliases);
  // Every transaction locks users before subscriptions, so the owner is first read without a lock.
  const expected = await findSubscription(transaction, aliases, {
    isLocking: false,
  });
  await lockUsers(transaction, [userId, expected?.ownerId ?? null]);
  const stored = await findSubscription(transaction, aliases, {
    isLocking: true,
  });
  if (stored?.ownerId !== expected?.ownerId) {
    return null;
  }

  let account = await getCreditAccount(transaction, userId, now);
  if (stored && stored.ownerId !== userId) {
    if (isAutomatic || compareTransactions(receipt, stored.subscription) < 0) {
      return account;
    }
    account = attachSubscriptions(
      account,
      [await takeSubscription(transaction, stored, now)],
      now,
    );
  }
  const subscriptionId = stored?.subscription.id ?? receipt.subscriptionId;
  account = applyTransaction(account, subscriptionId, receipt, now);
  await saveCreditAccount(transaction, userId, account);
  await saveAliases(transaction, subscriptionId, aliases);
  return account;
}

/** Verifies a purchase, renewal or restore with its store, applies it, and returns the user's entitlement. */
export async function redeemReceipt(
  {
    pool,
    clock,
    receiptVerifier,
  }: Dependencies<'pool' | 'clock' | 'receiptVerifier'>,
  userId: string,
  request: VerifyReceiptRequest,
): Promise<Entitlement> {
  const receipt = await requireVerifiedReceipt(receiptVerifier, request);
  const {isAutomatic = false} = request;
  let account: CreditAccount | null = null;
  while (account === null) {
    account = await runInTransaction(pool, transaction =>
      tryRedemption(transaction, {
        userId,
        receipt,
        isAutomatic,
        now: clock.getNow(),
      }),
    );
  }
  return mapEntitlement(userId, account);
}

/** Leaves the subscriptions of a user who is about to be deleted with their periods and no owner, and returns them. */
export async function closeCreditAccount(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<Subscription[]> {
  const subscriptions = releaseSubscriptions(
    await getCreditAccount(transaction, userId, now),
  );
  await deleteCreditPeriod(transaction, userId);
  await saveSubscriptions(transaction, null, subscriptions);
  return subscriptions;
}

/** Moves the subscriptions of a user who is being merged. `transaction` holds both users' locks. */
export async function transferSubscriptions(
  transaction: Transaction,
  sourceUserId: string,
  targetUserId: string,
  now: Date,
): Promise<void> {
  const subscriptions = await closeCreditAccount(
    transaction,
    sourceUserId,
    now,
  );
  const account = await getCreditAccount(transaction, targetUserId, now);
  await saveCreditAccount(
    transaction,
    targetUserId,
    attachSubscriptions(account, subscriptions, now),
  );
}
