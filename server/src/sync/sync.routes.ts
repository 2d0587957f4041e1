import {syncPageSchema, syncQuerySchema} from '@mintgauge/core';
import type {ApiInstance} from '../http/ApiInstance';
import {createImageUrlSigner} from '../images/signedUrls';
import type {ServerDependencies} from '../ServerDependencies';
import {getSyncPage} from './sync.service';

export function registerSyncRoutes(
  app: ApiInstance,
  dependencies: ServerDependencies,
): void {
  app.get(
    '/sync',
    {
      config: {auth: 'user'},
      schema: {querystring: syncQuerySchema, response: {200: syncPageSchema}},
    },
    request =>
      getSyncPage(
        dependencies.pool,
        request.userId,
        request.query.cursor,
        createImageUrlSigner(dependencies, request),
      ),
  );
}
