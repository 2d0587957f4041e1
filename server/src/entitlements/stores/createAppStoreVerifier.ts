import {
  Environment,
  SignedDataVerifier,
  Type,
} from '@apple/app-store-server-library';
import {z} from 'zod';
import type {StoreVerifier} from '../ReceiptVerifier';
import {PRODUCT_PLANS} from './products';

/** A refunded transaction and one superseded by an upgrade grant nothing. */
const grantingTransactionSchema = z.object({
  type: z.literal(Type.AUTO_RENEWABLE_SUBSCRIPTION),
  environment: z.string(),
  originalTransactionId: z.string(),
  transactionId: z.string(),
  productId: z.string(),
  purchaseDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.never().optional(),
  isUpgraded: z.literal(false).optional(),
});

export interface AppStoreOptions {
  rootCertificate: Buffer;
  bundleId: string;
  appId: number;
  acceptsSandbox: boolean;
}

/** Returns a verifier of StoreKit 2 signed transactions. It checks the chain at the signing date and uses no network. */
export function createAppStoreVerifier({
  rootCertificate,
  bundleId,
  appId,
  acceptsSandbox,
}: AppStoreOptions): StoreVerifier {
  // The library skips every signature check in its other environments, so a receipt must never select one.
  const environments = acceptsSandbox
    ? [Environment.PRODUCTION, Environment.SANDBOX]
    : [Environment.PRODUCTION];
  const verifiers = environments.map(
    environment =>
      new SignedDataVerifier(
        [rootCertificate],
        false,
        environment,
        bundleId,
        appId,
      ),
  );

  return async receipt => {
    const payload = await Promise.any(
      verifiers.map(verifier => verifier.verifyAndDecodeTransaction(receipt)),
    ).catch(() => null);
    const {data: transaction} = grantingTransactionSchema.safeParse(payload);
    const plan = transaction && PRODUCT_PLANS.get(transaction.productId);
    if (!plan) {
      return null;
    }
    return {
      subscriptionId: `app_store:${transaction.environment}:${transaction.originalTransactionId}`,
      transactionId: transaction.transactionId,
      plan,
      purchasedAt: new Date(transaction.purchaseDate),
      expiresAt: new Date(transaction.expiresDate),
    };
  };
}
