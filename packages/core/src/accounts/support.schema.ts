import {z} from 'zod';
import {
  createTextSchema,
  idSchema,
  MAX_LONG_TEXT_LENGTH,
  MAX_SHORT_TEXT_LENGTH,
  timestampSchema,
} from '../common';
import {emailSchema} from './auth.schema';
import type {Plan} from './entitlement.schema';

const supportPrioritySchema = z.enum(['normal', 'priority', 'vip']);
export type SupportPriority = z.infer<typeof supportPrioritySchema>;

export const PLAN_PRIORITIES: Record<Plan, SupportPriority> = {
  free: 'normal',
  basic: 'priority',
  pro: 'vip',
};

export const supportRequestSchema = z.object({
  subject: createTextSchema(MAX_SHORT_TEXT_LENGTH)
    .trim()
    .min(1, 'Enter a subject.'),
  message: createTextSchema(MAX_LONG_TEXT_LENGTH)
    .trim()
    .min(1, 'Enter a message.'),
  /** Where an anonymous user wants the reply. Blank means nowhere. */
  replyEmail: z
    .string()
    .transform(text => text.trim() || null)
    .pipe(emailSchema.nullable())
    .nullish(),
});
export type SupportRequest = z.infer<typeof supportRequestSchema>;

export const supportTicketSchema = z.object({
  id: idSchema,
  userId: idSchema,
  subject: z.string(),
  message: z.string(),
  priority: supportPrioritySchema,
  replyEmail: z.string().nullable(),
  createdAt: timestampSchema,
});
export type SupportTicket = z.infer<typeof supportTicketSchema>;
