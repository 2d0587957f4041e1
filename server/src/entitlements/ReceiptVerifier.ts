import type {StoreTransaction} from '@mintgauge/core';

export interface VerifiedReceipt extends StoreTransaction {
  /** Unique across stores. */
  subscriptionId: string;
  /** The id that this subscription had before a plan change. */
  previousSubscriptionId?: string;
}

export interface ReceiptVerifier {
  /** Resolves to null for a refused receipt, and rejects when the store is unreachable. */
  verifyReceipt(purchase: {
    store: string;
    receipt: string;
  }): Promise<VerifiedReceipt | null>;
}

/** `ReceiptVerifier.verifyReceipt` for one store. */
export type StoreVerifier = (
  receipt: string,
) => Promise<VerifiedReceipt | null>;
