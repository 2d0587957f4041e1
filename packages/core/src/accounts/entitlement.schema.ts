import {z} from 'zod';
import {
  createTextSchema,
  idSchema,
  MAX_SHORT_TEXT_LENGTH,
  timestampSchema,
} from '../common';

export const planSchema = z.enum(['free', 'basic', 'pro']);
export type Plan = z.infer<typeof planSchema>;

export const entitlementSchema = z.object({
  userId: idSchema,
  plan: planSchema,
  periodStart: timestampSchema,
  periodEnd: timestampSchema,
  gradesUsed: z.int().min(0),
  gradesAllowed: z.int().min(0),
  /** The lower plan that takes effect at `periodEnd`, or null. */
  pendingPlan: planSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** An App Store transaction with its three certificates has about 6,000 characters. */
const MAX_RECEIPT_LENGTH = 20_000;

export const storeReceiptSchema = z.object({
  store: createTextSchema(MAX_SHORT_TEXT_LENGTH).min(1),
  receipt: createTextSchema(MAX_RECEIPT_LENGTH).min(1),
});

export const verifyReceiptRequestSchema = storeReceiptSchema.extend({
  /** True when the user did not ask for the check. It then takes no subscription from another account. */
  isAutomatic: z.boolean().optional(),
});
export type VerifyReceiptRequest = z.infer<typeof verifyReceiptRequestSchema>;
