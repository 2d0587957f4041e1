import {z} from 'zod';
import {createTextSchema, MAX_SHORT_TEXT_LENGTH} from '../common';
import {cardIdentitySchema, categorySchema} from './identity.schema';

/** A shorter query returns no results, so a client need not send it. */
export const MIN_CATALOG_QUERY_LENGTH = 2;
export const MAX_CATALOG_RESULT_COUNT = 20;

export const catalogSearchRequestSchema = z.object({
  query: createTextSchema(MAX_SHORT_TEXT_LENGTH),
  category: categorySchema.optional(),
});
export type CatalogSearchRequest = z.infer<typeof catalogSearchRequestSchema>;

export const catalogSearchResponseSchema = z.object({
  /** A player without listed cards has only a category and a name. */
  results: z.array(cardIdentitySchema).max(MAX_CATALOG_RESULT_COUNT),
});
