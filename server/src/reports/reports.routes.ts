import {idParamsSchema} from '@mintgauge/core';
import type {ApiInstance} from '../http/ApiInstance';
import type {ServerDependencies} from '../ServerDependencies';
import {deleteReport} from './reports.service';

export function registerReportRoutes(
  app: ApiInstance,
  dependencies: ServerDependencies,
): void {
  app.delete(
    '/reports/:id',
    {config: {auth: 'user'}, schema: {params: idParamsSchema}},
    async (request, reply) => {
      await deleteReport(dependencies, request.userId, request.params.id);
      return reply.status(204).send();
    },
  );
}
