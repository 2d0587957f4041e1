import {type PriceResponse, priceResponseSchema} from '@mintgauge/core';
import type {ApiClient} from './ApiClient';

export function fetchPrice(
  api: ApiClient,
  cardId: string,
): Promise<PriceResponse> {
  return api.request({
    path: `/cards/${cardId}/price`,
    schema: priceResponseSchema,
  });
}

export function refreshPrice(
  api: ApiClient,
  cardId: string,
): Promise<PriceResponse> {
  return api.request({
    method: 'POST',
    path: `/cards/${cardId}/price`,
    schema: priceResponseSchema,
  });
}
