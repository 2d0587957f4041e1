import type {SupportPriority, SupportTicket} from '@mintgauge/core';
import type {Queryable} from '../database/pool';
import {insertRow} from '../database/rows';

interface TicketRow {
  id: string;
  user_id: string;
  subject: string;
  message: string;
  priority: SupportPriority;
  reply_email: string | null;
  created_at: Date;
}

function mapTicketRow(row: TicketRow): SupportTicket {
  return {
    id: row.id,
    userId: row.user_id,
    subject: row.subject,
    message: row.message,
    priority: row.priority,
    replyEmail: row.reply_email,
    createdAt: row.created_at.toISOString(),
  };
}

export async function insertTicket(
  database: Queryable,
  columns: Omit<TicketRow, 'id'>,
): Promise<SupportTicket> {
  return mapTicketRow(
    await insertRow<TicketRow>(database, 'support_tickets', columns),
  );
}

export async function findUnsentTicket(
  database: Queryable,
  ticketId: string,
): Promise<SupportTicket | null> {
  const {rows} = await database.query<TicketRow>(
    'SELECT * FROM support_tickets WHERE id = $1 AND sent_at IS NULL',
    [ticketId],
  );
  return rows.map(mapTicketRow)[0] ?? null;
}

export async function markTicketSent(
  database: Queryable,
  ticketId: string,
  now: Date,
): Promise<void> {
  await database.query(
    'UPDATE support_tickets SET sent_at = $2 WHERE id = $1',
    [ticketId, now],
  );
}
