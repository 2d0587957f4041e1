import {supportRequestSchema, supportTicketSchema} from '@mintgauge/core';
import type {ApiInstance} from '../http/ApiInstance';
import type {ServerDependencies} from '../ServerDependencies';
import {fileTicket} from './support.service';

export function registerSupportRoutes(
  app: ApiInstance,
  dependencies: ServerDependencies,
): void {
  app.post(
    '/support',
    {
      config: {auth: 'user'},
      schema: {
        body: supportRequestSchema,
        response: {200: supportTicketSchema},
      },
    },
    request => fileTicket(dependencies, request.userId, request.body),
  );
}
