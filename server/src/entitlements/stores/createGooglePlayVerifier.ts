import {createHash} from 'node:crypto';
import {z} from 'zod';
import type {StoreVerifier} from '../ReceiptVerifier';
import type {GoogleClient} from './createGoogleClient';
import {PRODUCT_PLANS} from './products';

/** The token becomes one URL path segment, so it has no "/" and does not start with ".". */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;
/** The statuses of an unknown token, another app's token, and one that expired over 60 days ago. */
const REFUSAL_STATUSES = [400, 404, 410];

/** A cancelled subscription gives access until its `expiryTime`. */
const GRANTING_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  startTime: z.coerce.date().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.coerce.date().optional(),
      /** Absent from an item that is not owned yet, such as a deferred downgrade. */
      latestSuccessfulOrderId: z.string().optional(),
    }),
  ),
});

export interface GooglePlayOptions {
  sendRequest: GoogleClient;
  apiUrl: string;
  packageName: string;
  acceptsSandbox: boolean;
}

/** A purchase token restores its subscription, so only its hash is stored. */
function getSubscriptionId(purchaseToken: string): string {
  return `google_play:${createHash('sha256').update(purchaseToken).digest('hex')}`;
}

function requireSuccess(response: Response, operationName: string): void {
  if (!response.ok) {
    throw new Error(
      `Google Play ${operationName} failed with status ${response.status}`,
    );
  }
}

/** Returns a verifier of purchase tokens. It acknowledges a new purchase, which Google otherwise refunds after 3 days. */
export function createGooglePlayVerifier({
  sendRequest,
  apiUrl,
  packageName,
  acceptsSandbox,
}: GooglePlayOptions): StoreVerifier {
  const baseUrl = new URL(
    `/androidpublisher/v3/applications/${packageName}/purchases`,
    apiUrl,
  );

  return async purchaseToken => {
    if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
      return null;
    }
    const response = await sendRequest(
      'GET',
      `${baseUrl}/subscriptionsv2/tokens/${purchaseToken}`,
    );
    if (REFUSAL_STATUSES.includes(response.status)) {
      return null;
    }
    requireSuccess(response, 'lookup');
    const purchase = purchaseSchema.parse(await response.json());
    const [item] = purchase.lineItems
      .flatMap(({productId, expiryTime, latestSuccessfulOrderId}) => {
        const plan = PRODUCT_PLANS.get(productId);
        return plan && expiryTime && latestSuccessfulOrderId
          ? [{productId, plan, expiryTime, latestSuccessfulOrderId}]
          : [];
      })
      .sort(
        (left, right) => right.expiryTime.getTime() - left.expiryTime.getTime(),
      );
    if (
      !item ||
      !purchase.startTime ||
      !GRANTING_STATES.includes(purchase.subscriptionState) ||
      (purchase.testPurchase && !acceptsSandbox)
    ) {
      return null;
    }
    if (purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
      requireSuccess(
        await sendRequest(
          'POST',
          `${baseUrl}/subscriptions/${item.productId}/tokens/${purchaseToken}:acknowledge`,
        ),
        'acknowledgement',
      );
    }
    return {
      subscriptionId: getSubscriptionId(purchaseToken),
      previousSubscriptionId:
        purchase.linkedPurchaseToken &&
        getSubscriptionId(purchase.linkedPurchaseToken),
      transactionId: item.latestSuccessfulOrderId,
      plan: item.plan,
      purchasedAt: purchase.startTime,
      expiresAt: item.expiryTime,
    };
  };
}
