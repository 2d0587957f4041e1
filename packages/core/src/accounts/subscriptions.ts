import {
  advanceCreditPeriod,
  type CreditPeriod,
  isHigherPlan,
  openCreditPeriod,
  type PaidTerm,
  PLAN_QUOTAS,
} from './creditPeriod';

/** One purchase or renewal. */
export interface StoreTransaction extends PaidTerm {
  transactionId: string;
  purchasedAt: Date;
}

/** A store subscription with its latest transaction. */
export interface Subscription extends StoreTransaction {
  id: string;
  /** The period that it last paid for, kept while it pays for no account's current period. */
  savedPeriod: CreditPeriod | null;
}

/** Everything that determines one user's entitlement. */
export interface CreditAccount {
  period: CreditPeriod;
  /** The subscription that pays for `period`; null on the free plan. */
  activeSubscriptionId: string | null;
  /** More than one when the user has bought in two stores, or merged two paying users. */
  subscriptions: Subscription[];
}

/** Returns the subscription with the highest plan among those that expire after `time`. */
export function findBestSubscription(
  account: CreditAccount,
  time: Date,
): Subscription | null {
  const [best = null] = account.subscriptions
    .filter(({expiresAt}) => time < expiresAt)
    .sort((left, right) => PLAN_QUOTAS[right.plan] - PLAN_QUOTAS[left.plan]);
  return best;
}

/** The subscription that paid for the replaced period keeps it, so its used grades are never granted again. */
function replacePeriod(
  account: CreditAccount,
  period: CreditPeriod,
  activeSubscriptionId: string | null,
): CreditAccount {
  const subscriptions = account.subscriptions.map(subscription => {
    if (subscription.id === activeSubscriptionId) {
      return {...subscription, savedPeriod: null};
    }
    return subscription.id === account.activeSubscriptionId
      ? {...subscription, savedPeriod: account.period}
      : subscription;
  });
  return {period, activeSubscriptionId, subscriptions};
}

/** Returns the account in the period that contains `now`. The functions below require such an account. */
export function advanceCreditAccount(
  account: CreditAccount,
  now: Date,
): CreditAccount {
  if (now < account.period.periodEnd) {
    return account;
  }
  const {periodStart} = advanceCreditPeriod(account.period, now);
  const subscription = findBestSubscription(account, periodStart);
  return replacePeriod(
    account,
    advanceCreditPeriod(account.period, now, subscription),
    subscription?.id ?? null,
  );
}

function applyUpgrade(
  account: CreditAccount,
  {id, plan, expiresAt}: Subscription,
  now: Date,
): CreditAccount {
  const {gradesUsed} = account.period;
  return now < expiresAt && isHigherPlan(plan, account.period.plan)
    ? replacePeriod(account, {...openCreditPeriod(plan, now), gradesUsed}, id)
    : account;
}

/** Lets one of the account's subscriptions pay for the current period, if that raises the plan. */
function activateSubscription(
  account: CreditAccount,
  subscription: Subscription,
  now: Date,
): CreditAccount {
  if (subscription.savedPeriod === null) {
    return applyUpgrade(account, subscription, now);
  }
  const period = advanceCreditPeriod(
    subscription.savedPeriod,
    now,
    subscription,
  );
  return isHigherPlan(period.plan, account.period.plan)
    ? replacePeriod(account, period, subscription.id)
    : account;
}

/** Adds subscriptions that another account held, each with its period and `gradesUsed`. */
export function attachSubscriptions(
  account: CreditAccount,
  subscriptions: Subscription[],
  now: Date,
): CreditAccount {
  return subscriptions.reduce(
    (current, subscription) => activateSubscription(current, subscription, now),
    {...account, subscriptions: [...account.subscriptions, ...subscriptions]},
  );
}

/** Returns the account's subscriptions in the form in which they leave it. */
export function releaseSubscriptions(account: CreditAccount): Subscription[] {
  return replacePeriod(account, account.period, null).subscriptions;
}

/** Takes one subscription from the account, which falls back to its other subscriptions or the free plan. */
export function detachSubscription(
  account: CreditAccount,
  subscriptionId: string,
  now: Date,
): {account: CreditAccount; subscription: Subscription} {
  const subscriptions = releaseSubscriptions(account);
  const subscription = subscriptions.find(({id}) => id === subscriptionId);
  if (subscription === undefined) {
    throw new RangeError(`account has no subscriptionId ${subscriptionId}`);
  }
  const freeAccount: CreditAccount = {
    period: {
      ...account.period,
      plan: 'free',
      gradesUsed: Math.min(account.period.gradesUsed, PLAN_QUOTAS.free),
    },
    activeSubscriptionId: null,
    subscriptions: [],
  };
  return {
    account: attachSubscriptions(
      freeAccount,
      subscriptions.filter(({id}) => id !== subscriptionId),
      now,
    ),
    subscription,
  };
}

/** Returns a positive number when `left` is the newer transaction of a subscription, and 0 for a repeat. */
export function compareTransactions(
  left: StoreTransaction,
  right: StoreTransaction,
): number {
  const purchaseGapMs =
    left.purchasedAt.getTime() - right.purchasedAt.getTime();
  if (purchaseGapMs !== 0) {
    return left.transactionId === right.transactionId ? 0 : purchaseGapMs;
  }
  // Google Play reports the subscription's start as the purchase time of every renewal.
  return (
    left.expiresAt.getTime() - right.expiresAt.getTime() ||
    PLAN_QUOTAS[left.plan] - PLAN_QUOTAS[right.plan]
  );
}

/** Records a transaction of a subscription that is new or already the account's. */
export function applyTransaction(
  account: CreditAccount,
  subscriptionId: string,
  {transactionId, plan, purchasedAt, expiresAt}: StoreTransaction,
  now: Date,
): CreditAccount {
  const {period} = account;
  const previous = account.subscriptions.find(({id}) => id === subscriptionId);
  const savedPeriod = previous?.savedPeriod;
  const subscription: Subscription = {
    id: subscriptionId,
    transactionId,
    plan,
    purchasedAt,
    expiresAt,
    savedPeriod:
      savedPeriod && now < savedPeriod.periodEnd ? savedPeriod : null,
  };
  if (previous && compareTransactions(subscription, previous) <= 0) {
    return account;
  }
  const updatedAccount = {
    ...account,
    subscriptions: [
      ...account.subscriptions.filter(({id}) => id !== subscriptionId),
      subscription,
    ],
  };
  // The server learns of a transaction at the next launch, when the period may have begun on a lower plan.
  if (
    previous &&
    isHigherPlan(plan, period.plan) &&
    period.periodStart < expiresAt
  ) {
    const isRenewal =
      !isHigherPlan(plan, previous.plan) && purchasedAt <= period.periodStart;
    if (isRenewal || expiresAt <= now) {
      return replacePeriod(updatedAccount, {...period, plan}, subscriptionId);
    }
  }
  return applyUpgrade(updatedAccount, subscription, now);
}
