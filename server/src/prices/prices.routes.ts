import {idParamsSchema, priceResponseSchema} from '@mintgauge/core';
import type {ApiInstance} from '../http/ApiInstance';
import type {ServerDependencies} from '../ServerDependencies';
import {getPrice, refreshPrice} from './prices.service';

export function registerPriceRoutes(
  app: ApiInstance,
  dependencies: ServerDependencies,
): void {
  const options = {
    config: {auth: 'user'},
    schema: {params: idParamsSchema, response: {200: priceResponseSchema}},
  } as const;

  app.get('/cards/:id/price', options, request =>
    getPrice(dependencies, request.userId, request.params.id),
  );
  app.post('/cards/:id/price', options, request =>
    refreshPrice(dependencies, request.userId, request.params.id),
  );
}
