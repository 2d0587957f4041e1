import {
  catalogSearchRequestSchema,
  catalogSearchResponseSchema,
} from '@mintgauge/core';
import type {ApiInstance} from '../http/ApiInstance';
import type {ServerDependencies} from '../ServerDependencies';
import {searchCatalog} from './catalog.service';

export function registerCatalogRoutes(
  app: ApiInstance,
  {pool}: ServerDependencies,
): void {
  app.get(
    '/catalog/search',
    {
      config: {auth: 'user'},
      schema: {
        querystring: catalogSearchRequestSchema,
        response: {200: catalogSearchResponseSchema},
      },
    },
    async request => ({results: await searchCatalog(pool, request.query)}),
  );
}
