import type {PaidTerm} from '@mintgauge/core';

export interface VerifiedReceipt extends PaidTerm {
  subscriptionId: string;
  transactionId: string;
  purchasedAt: Date;
}

export interface ReceiptVerifier {
  /** Resolves to null for a refused receipt, and rejects when the store is unreachable. */
  verifyReceipt(purchase: {
    store: string;
    receipt: string;
  }): Promise<VerifiedReceipt | null>;
}
