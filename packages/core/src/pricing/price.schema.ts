import {z} from 'zod';
import {
  amountSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  MAX_SHORT_TEXT_LENGTH,
  timestampSchema,
} from '../common';

export const MAX_DISPLAYED_COMPARABLES = 10;

const comparableSchema = z.object({
  /** The market's id of the listing, which stays the same between searches. */
  id: z.string(),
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
  /**
   * True when the identification was corrected later, or exclusions left too few listings. The snapshot then counts
   * for no value, total or chart.
   */
  isSuperseded: z.boolean(),
});
export type PriceSnapshot = z.infer<typeof priceSnapshotSchema>;

/** The listings that the owner excluded; absent when there is none. */
const excludedComparablesSchema = z.array(comparableSchema).optional();

export const priceResponseSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('ok'),
    ...priceSummarySchema.shape,
    comparables: z.array(comparableSchema).max(MAX_DISPLAYED_COMPARABLES),
    excludedComparables: excludedComparablesSchema,
  }),
  z.object({
    status: z.literal('insufficient_data'),
    excludedComparables: excludedComparablesSchema,
  }),
  z.object({status: z.literal('unavailable')}),
]);
export type PriceResponse = z.infer<typeof priceResponseSchema>;

export const exclusionParamsSchema = z.object({
  id: idSchema,
  listingId: createTextSchema(MAX_SHORT_TEXT_LENGTH),
});

const gradedPriceSchema = z.object({
  grade: z.int(),
  /** Null for fewer than 3 listings. */
  median: amountSchema.nullable(),
  sampleCount: z.int(),
});
export type GradedPrice = z.infer<typeof gradedPriceSchema>;

export const gradedPricesResponseSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('ok'),
    ...priceSummarySchema.pick({currency: true, takenAt: true, source: true})
      .shape,
    /** Each whole PSA grade from the bottom of the report's range to 10, in ascending order. */
    prices: z.array(gradedPriceSchema),
  }),
  z.object({status: z.literal('unavailable')}),
]);
export type GradedPricesResponse = z.infer<typeof gradedPricesResponseSchema>;
