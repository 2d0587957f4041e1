import {
  HOUR_MS,
  PLAN_PRIORITIES,
  type SupportRequest,
  type SupportTicket,
} from '@mintgauge/core';
import {runInUserTransaction} from '../auth/runInUserTransaction';
import {getEntitlement} from '../entitlements/entitlements.service';
import {enqueueJob} from '../jobs/Job';
import {
  consumeRateLimit,
  type RateLimit,
} from '../rateLimits/rateLimits.service';
import type {Dependencies} from '../ServerDependencies';
import {sendTicketJob} from './sendTicket.job';
import {insertTicket} from './support.repository';

/** More than a person writes, and few enough to keep a script from flooding the support inbox. */
const TICKET_LIMIT: RateLimit = {
  name: 'support_ticket',
  maxCount: 10,
  windowMs: HOUR_MS,
};

/** Stores a ticket with the priority of the user's plan, and enqueues its delivery in the same transaction. */
export function fileTicket(
  {pool, clock}: Dependencies<'pool' | 'clock'>,
  userId: string,
  {subject, message, replyEmail}: SupportRequest,
): Promise<SupportTicket> {
  return runInUserTransaction(pool, userId, async (transaction, user) => {
    const now = clock.getNow();
    await consumeRateLimit(transaction, TICKET_LIMIT, userId, now);
    const {plan} = await getEntitlement(transaction, userId, now);
    const ticket = await insertTicket(transaction, {
      user_id: userId,
      subject,
      message,
      priority: PLAN_PRIORITIES[plan],
      reply_email: user.email ?? replyEmail ?? null,
      created_at: now,
    });
    await enqueueJob(transaction, sendTicketJob, {ticketId: ticket.id});
    return ticket;
  });
}
