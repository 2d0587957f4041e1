import {type CardIdentity, catalogSearchResponseSchema} from '@mintgauge/core';
import type {ApiClient} from './ApiClient';

export async function searchCatalog(
  api: ApiClient,
  query: string,
): Promise<CardIdentity[]> {
  const {results} = await api.request({
    path: `/catalog/search?query=${encodeURIComponent(query)}`,
    schema: catalogSearchResponseSchema,
  });
  return results;
}
