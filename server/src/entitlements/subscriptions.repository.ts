import {openCreditPeriod, type Plan, type Subscription} from '@mintgauge/core';
import type {Queryable} from '../database/pool';
import type {Transaction} from '../database/transaction';

type SubscriptionRow = {
  id: string;
  user_id: string | null;
  transaction_id: string;
  plan: Plan;
  purchased_at: Date;
  expires_at: Date;
} & (
  | {saved_plan: null}
  | {saved_plan: Plan; saved_period_start: Date; saved_grades_used: number}
);

export interface StoredSubscription {
  subscription: Subscription;
  /** Null after its account was deleted. */
  ownerId: string | null;
}

function mapSubscriptionRow(row: SubscriptionRow): Subscription {
  return {
    id: row.id,
    transactionId: row.transaction_id,
    plan: row.plan,
    purchasedAt: row.purchased_at,
    expiresAt: row.expires_at,
    savedPeriod:
      row.saved_plan === null
        ? null
        : {
            ...openCreditPeriod(row.saved_plan, row.saved_period_start),
            gradesUsed: row.saved_grades_used,
          },
  };
}

export async function listSubscriptions(
  database: Queryable,
  userId: string,
): Promise<Subscription[]> {
  const {rows} = await database.query<SubscriptionRow>(
    'SELECT * FROM subscriptions WHERE user_id = $1 ORDER BY expires_at, id',
    [userId],
  );
  return rows.map(mapSubscriptionRow);
}

/** Serializes the verifications of one subscription, which may have no row to lock yet. */
export async function lockAliases(
  transaction: Transaction,
  aliases: string[],
): Promise<void> {
  for (const alias of [...aliases].sort()) {
    await transaction.query(
      'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))',
      [alias],
    );
  }
}

export async function findSubscription(
  transaction: Transaction,
  aliases: string[],
  {isLocking}: {isLocking: boolean},
): Promise<StoredSubscription | null> {
  const {
    rows: [row],
  } = await transaction.query<SubscriptionRow>(
    `SELECT * FROM subscriptions WHERE id IN (SELECT subscription_id FROM subscription_aliases WHERE alias = ANY($1))
     ORDER BY purchased_at DESC LIMIT 1 ${isLocking ? 'FOR NO KEY UPDATE' : ''}`,
    [aliases],
  );
  return row
    ? {subscription: mapSubscriptionRow(row), ownerId: row.user_id}
    : null;
}

export async function saveSubscriptions(
  transaction: Transaction,
  ownerId: string | null,
  subscriptions: Subscription[],
): Promise<void> {
  for (const subscription of subscriptions) {
    const {savedPeriod} = subscription;
    await transaction.query(
      `INSERT INTO subscriptions
         (id, user_id, transaction_id, plan, purchased_at, expires_at, saved_plan, saved_period_start, saved_grades_used)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
       ON CONFLICT (id) DO UPDATE SET user_id = $2, transaction_id = $3, plan = $4, purchased_at = $5, expires_at = $6,
         saved_plan = $7, saved_period_start = $8, saved_grades_used = $9`,
      [
        subscription.id,
        ownerId,
        subscription.transactionId,
        subscription.plan,
        subscription.purchasedAt,
        subscription.expiresAt,
        savedPeriod?.plan,
        savedPeriod?.periodStart,
        savedPeriod?.gradesUsed,
      ],
    );
  }
}

export async function saveAliases(
  transaction: Transaction,
  subscriptionId: string,
  aliases: string[],
): Promise<void> {
  await transaction.query(
    'INSERT INTO subscription_aliases (alias, subscription_id) SELECT unnest($2::text[]), $1 ON CONFLICT DO NOTHING',
    [subscriptionId, aliases],
  );
}
