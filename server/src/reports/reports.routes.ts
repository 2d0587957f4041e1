import {
  centeringAdjustmentSchema,
  gradeReportSchema,
  idParamsSchema,
} from '@mintgauge/core';
import type {ApiInstance} from '../http/ApiInstance';
import {createImageUrlSigner} from '../images/signedUrls';
import type {ServerDependencies} from '../ServerDependencies';
import {adjustCentering} from './centeringAdjustment.service';
import {mapReportRow} from './reports.mapper';
import {deleteReport} from './reports.service';

export function registerReportRoutes(
  app: ApiInstance,
  dependencies: ServerDependencies,
): void {
  app.post(
    '/reports/:id/adjustments',
    {
      config: {auth: 'user'},
      schema: {
        params: idParamsSchema,
        body: centeringAdjustmentSchema,
        response: {200: gradeReportSchema},
      },
    },
    async request =>
      mapReportRow(
        await adjustCentering(
          dependencies,
          request.userId,
          request.params.id,
          request.body,
        ),
        createImageUrlSigner(dependencies, request),
      ),
  );

  app.delete(
    '/reports/:id',
    {config: {auth: 'user'}, schema: {params: idParamsSchema}},
    async (request, reply) => {
      await deleteReport(dependencies, request.userId, request.params.id);
      return reply.status(204).send();
    },
  );
}
