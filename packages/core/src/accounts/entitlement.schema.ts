import {z} from 'zod';
import {idSchema, timestampSchema} from '../common';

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
