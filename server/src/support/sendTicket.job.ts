import {idSchema, type SupportTicket} from '@mintgauge/core';
import {z} from 'zod';
import type {Job} from '../jobs/Job';
import type {MailMessage} from '../mail/Mailer';
import {findUnsentTicket, markTicketSent} from './support.repository';

function composeMessage(ticket: SupportTicket, to: string): MailMessage {
  return {
    to,
    replyTo: ticket.replyEmail ?? undefined,
    subject: `[${ticket.priority.toUpperCase()}] ${ticket.subject.replace(/\s+/g, ' ')}`,
    // The server's fields come first, so that a message cannot imitate them.
    text: [
      `Ticket: ${ticket.id}`,
      `User: ${ticket.userId}`,
      `Filed: ${ticket.createdAt}`,
      `Reply address: ${ticket.replyEmail ?? 'none given'}`,
      '',
      ticket.message,
    ].join('\n'),
  };
}

/** Mails a stored ticket to the support address, unless it was sent or its account was deleted. */
export const sendTicketJob: Job<{ticketId: string}> = {
  name: 'send_ticket',
  payloadSchema: z.object({ticketId: idSchema}),
  async run({pool, clock, settings, mailer}, {ticketId}) {
    const ticket = await findUnsentTicket(pool, ticketId);
    if (ticket === null) {
      return;
    }
    if (mailer === null || settings.SUPPORT_EMAIL === undefined) {
      throw new Error(
        `Sending ticket ${ticketId} requires SMTP_URL and SUPPORT_EMAIL`,
      );
    }
    await mailer.sendMail(composeMessage(ticket, settings.SUPPORT_EMAIL));
    await markTicketSent(pool, ticketId, clock.getNow());
  },
};
