import {
  type GradedPricesResponse,
  gradedPricesResponseSchema,
  type PriceResponse,
  priceResponseSchema,
} from '@mintgauge/core';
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

export interface Exclusion {
  listingId: string;
  isExcluded: boolean;
}

export function setExclusion(
  api: ApiClient,
  cardId: string,
  {listingId, isExcluded}: Exclusion,
): Promise<PriceResponse> {
  return api.request({
    method: isExcluded ? 'PUT' : 'DELETE',
    path: `/cards/${cardId}/price/exclusions/${encodeURIComponent(listingId)}`,
    schema: priceResponseSchema,
  });
}

export function fetchGradedPrices(
  api: ApiClient,
  reportId: string,
): Promise<GradedPricesResponse> {
  return api.request({
    path: `/reports/${reportId}/graded-prices`,
    schema: gradedPricesResponseSchema,
  });
}
