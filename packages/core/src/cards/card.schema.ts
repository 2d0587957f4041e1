import {z} from 'zod';
import {
  amountSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  MAX_LONG_TEXT_LENGTH,
  MAX_QUANTITY,
  timestampSchema,
} from '../common';
import {
  cardIdentitySchema,
  copyDetailsSchema,
  identificationSchema,
} from '../identity';

const QUANTITY_MESSAGE = 'Enter a quantity from 1 to 9,999.';

/** The card fields that the owner can edit. */
export const editableCardSchema = z.object({
  ...cardIdentitySchema.shape,
  ...copyDetailsSchema.shape,
  folderId: idSchema.nullable(),
  quantity: z
    .int(QUANTITY_MESSAGE)
    .min(1, QUANTITY_MESSAGE)
    .max(MAX_QUANTITY, QUANTITY_MESSAGE),
  notes: createTextSchema(MAX_LONG_TEXT_LENGTH),
  /** The price paid for one copy. */
  purchasePrice: amountSchema.nullable(),
  /** Null while the card is under Recent scans. In a patch, any timestamp saves the card at the server's time. */
  savedAt: timestampSchema.nullable(),
});

export const cardSchema = z.object({
  id: idSchema,
  userId: idSchema,
  ...identificationSchema.shape,
  ...editableCardSchema.shape,
  /** The median of the latest snapshot for the card's current identity. */
  estimatedValue: amountSchema.nullable(),
  valuedAt: timestampSchema.nullable(),
  currency: currencySchema,
  /** The image fields are null for an imported card that has not been scanned. */
  frontImageId: idSchema.nullable(),
  backImageId: idSchema.nullable(),
  thumbnailImageId: idSchema.nullable(),
  /** Signed and short-lived; a client caches images by id. */
  frontImageUrl: z.string().nullable(),
  backImageUrl: z.string().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Card = z.infer<typeof cardSchema>;

export const cardPatchSchema = editableCardSchema.partial();
export type CardPatch = z.infer<typeof cardPatchSchema>;

/** About 200 kB of JSON. A client splits a longer list. */
export const MAX_BULK_CARD_COUNT = 5000;

export const cardIdListSchema = z.object({
  cardIds: z.array(idSchema).min(1).max(MAX_BULK_CARD_COUNT),
});

/** Body of `POST /cards/save`, which saves unsaved cards and moves saved ones. */
export const bulkSaveSchema = cardIdListSchema.extend({
  folderId: idSchema.nullable(),
});
export type BulkSave = z.infer<typeof bulkSaveSchema>;
