import {
  exclusionParamsSchema,
  gradedPricesResponseSchema,
  idParamsSchema,
  priceResponseSchema,
} from '@mintgauge/core';
import type {ApiInstance} from '../http/ApiInstance';
import type {ServerDependencies} from '../ServerDependencies';
import {registerEbayRoutes} from './ebay/ebay.routes';
import {getGradedPrices, getPrice, refreshPrice} from './prices.service';
import {setExclusion} from './snapshots.service';

export function registerPriceRoutes(
  app: ApiInstance,
  dependencies: ServerDependencies,
): void {
  const config = {auth: 'user'} as const;
  const response = {200: priceResponseSchema};
  const options = {config, schema: {params: idParamsSchema, response}};

  app.get('/cards/:id/price', options, request =>
    getPrice(dependencies, request.userId, request.params.id),
  );
  app.post('/cards/:id/price', options, request =>
    refreshPrice(dependencies, request.userId, request.params.id),
  );
  app.route({
    method: ['PUT', 'DELETE'],
    url: '/cards/:id/price/exclusions/:listingId',
    config,
    schema: {params: exclusionParamsSchema, response},
    handler: ({userId, params, method}) =>
      setExclusion(dependencies, userId, {
        cardId: params.id,
        listingId: params.listingId,
        isExcluded: method === 'PUT',
      }),
  });
  app.get(
    '/reports/:id/graded-prices',
    {
      config,
      schema: {
        params: idParamsSchema,
        response: {200: gradedPricesResponseSchema},
      },
    },
    request => getGradedPrices(dependencies, request.userId, request.params.id),
  );
  registerEbayRoutes(app, dependencies.settings);
}
