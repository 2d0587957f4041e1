import {
  type SupportRequest,
  type SupportTicket,
  supportTicketSchema,
} from '@mintgauge/core';
import type {ApiClient} from './ApiClient';

export function fileTicket(
  api: ApiClient,
  request: SupportRequest,
): Promise<SupportTicket> {
  return api.request({
    method: 'POST',
    path: '/support',
    body: request,
    schema: supportTicketSchema,
  });
}
