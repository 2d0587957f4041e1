import {z} from 'zod';
import {
  amountSchema,
  currencySchema,
  idSchema,
  timestampSchema,
} from '../common';

export const MAX_DISPLAYED_COMPARABLES = 10;

export const comparableSchema = z.object({
  title: z.string(),
  price: amountSchema,
  currency: currencySchema,
  listingUrl: z.string(),
  imageUrl: z.string().nullable(),
});
export type Comparable = z.infer<typeof comparableSchema>;

const priceSummarySchema = z.object({
  median: amountSchema,
  low: amountSchema,
  high: amountSchema,
  sampleCount: z.int(),
  currency: currencySchema,
  takenAt: timestampSchema,
  /** The market source's name: "ebay" in production. Screens label any other source as sample data. */
  source: z.string(),
});

export const priceSnapshotSchema = z.object({
  id: idSchema,
  cardId: idSchema,
  ...priceSummarySchema.shape,
  /** True when the identification was corrected later; the snapshot then counts for no value, total or chart. */
  isSuperseded: z.boolean(),
});
export type PriceSnapshot = z.infer<typeof priceSnapshotSchema>;

export const priceResponseSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('ok'),
    ...priceSummarySchema.shape,
    comparables: z.array(comparableSchema).max(MAX_DISPLAYED_COMPARABLES),
  }),
  z.object({status: z.literal('insufficient_data')}),
  z.object({status: z.literal('unavailable')}),
]);
export type PriceResponse = z.infer<typeof priceResponseSchema>;
