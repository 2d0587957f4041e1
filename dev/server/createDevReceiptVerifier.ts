import {type Clock, CREDIT_PERIOD_MS, planSchema} from '@mintgauge/core';
import {z} from 'zod';
import type {ReceiptVerifier} from '../../server/src/entitlements/ReceiptVerifier';

const receiptPartsSchema = z.tuple([
  planSchema.exclude(['free']),
  z.string().min(1),
]);

/**
 * Accepts `{store: "dev", receipt: "<plan>:<transactionId>"}` as a purchase of one period, made when first seen.
 * Transaction ids that are equal up to a "/" belong to one subscription.
 */
export function createDevReceiptVerifier(clock: Clock): ReceiptVerifier {
  const purchaseTimes = new Map<string, Date>();
  return {
    async verifyReceipt({store, receipt}) {
      const parts = receiptPartsSchema.safeParse(receipt.split(':'));
      if (store !== 'dev' || !parts.success) {
        return null;
      }
      const [plan, transactionId] = parts.data;
      const purchasedAt = purchaseTimes.get(transactionId) ?? clock.getNow();
      purchaseTimes.set(transactionId, purchasedAt);
      const expiresAt = new Date(purchasedAt.getTime() + CREDIT_PERIOD_MS);
      return {
        subscriptionId: `dev:${transactionId.split('/')[0]}`,
        transactionId,
        plan,
        purchasedAt,
        expiresAt,
      };
    },
  };
}
