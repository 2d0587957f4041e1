import {convertToCents} from '@mintgauge/core';
import {z} from 'zod';
import type {Listing} from '../MarketSource';

/** In eBay's trading card categories. */
const GRADED_CONDITION_ID = '2750';
const UNGRADED_CONDITION_ID = '4000';
const MAX_PAGE_SIZE = 200;

export interface BrowseSearch {
  keywords: string;
  categoryId: string;
  isGraded: boolean;
}

export interface BrowsePage {
  listings: Listing[];
  /** True when eBay has more results than one page holds. */
  isTruncated: boolean;
}

const problemsSchema = z.array(z.object({errorId: z.number()})).default([]);
const webUrlSchema = z.url({protocol: /^https?$/});

export const tokenReplySchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

export const errorReplySchema = z
  .object({errors: problemsSchema})
  .catch({errors: []});

export const searchReplySchema = z.object({
  // Absent when nothing matches.
  itemSummaries: z.array(z.unknown()).default([]),
  warnings: problemsSchema,
  next: z.string().nullish(),
});

/** Parsing drops every undeclared field, the seller and the item's location among them. */
const itemSchema = z.object({
  itemId: z.string(),
  // A title cut inside an emoji ends in a lone surrogate, which jsonb refuses, as it does U+0000.
  title: z.string().transform(title => title.replace(/[\p{Cc}\p{Cs}]/gu, '')),
  price: z.object({value: z.coerce.number().positive(), currency: z.string()}),
  itemWebUrl: webUrlSchema,
  image: z.object({imageUrl: webUrlSchema}).nullable().catch(null),
  conditionId: z.string().optional(),
  buyingOptions: z.array(z.string()).optional(),
  leafCategoryIds: z.array(z.string()).optional(),
  itemGroupType: z.string().optional(),
});

export function buildSearchParameters({
  keywords,
  categoryId,
  isGraded,
}: BrowseSearch): URLSearchParams {
  return new URLSearchParams({
    q: keywords,
    category_ids: categoryId,
    filter: `buyingOptions:{FIXED_PRICE},conditionIds:{${isGraded ? GRADED_CONDITION_ID : UNGRADED_CONDITION_ID}}`,
    limit: String(MAX_PAGE_SIZE),
  });
}

/** Returns the single fixed-price items. The filters are applied again, because eBay ignores one that it warns about. */
export function mapSearchReply(
  reply: z.infer<typeof searchReplySchema>,
  search: BrowseSearch,
): BrowsePage {
  const oppositeConditionId = search.isGraded
    ? UNGRADED_CONDITION_ID
    : GRADED_CONDITION_ID;
  const listings = reply.itemSummaries
    .flatMap(item => itemSchema.safeParse(item).data ?? [])
    .filter(
      item =>
        item.itemGroupType === undefined &&
        item.conditionId !== oppositeConditionId &&
        item.buyingOptions?.includes('FIXED_PRICE') !== false &&
        (reply.warnings.length === 0 ||
          item.leafCategoryIds?.includes(search.categoryId) !== false),
    )
    .map(item => ({
      id: item.itemId,
      title: item.title,
      priceCents: convertToCents(item.price.value),
      currency: item.price.currency,
      listingUrl: item.itemWebUrl,
      imageUrl: item.image?.imageUrl ?? null,
    }));
  return {listings, isTruncated: Boolean(reply.next)};
}
