import {
  type Card,
  type CardIdentity,
  type Category,
  convertFromCents,
  type Slab,
} from '@mintgauge/core';
import type {ImageUrlSigner} from '../images/signedUrls';
import type {MarketQuery} from '../prices/MarketSource';

export interface CardRow {
  id: string;
  user_id: string;
  folder_id: string | null;
  category: Category;
  subject_name: string;
  year: number | null;
  set_name: string | null;
  manufacturer: string | null;
  card_number: string | null;
  variant: string | null;
  language: string | null;
  serial_number: string | null;
  slab: Slab | null;
  confidence: number;
  candidates: CardIdentity[];
  quantity: number;
  notes: string;
  purchase_price_cents: number | null;
  estimated_value_cents: number | null;
  valued_at: Date | null;
  currency: string;
  price_checked_at: Date | null;
  has_free_price_lookup: boolean;
  front_image_id: string | null;
  back_image_id: string | null;
  thumbnail_image_id: string | null;
  saved_at: Date | null;
  created_at: Date;
  updated_at: Date;
}

export const IMAGE_COLUMNS = [
  'front_image_id',
  'back_image_id',
  'thumbnail_image_id',
] as const;

function mapAmount(amountCents: number | null): number | null {
  return amountCents === null ? null : convertFromCents(amountCents);
}

export function mapCardIdentity(row: CardRow): CardIdentity {
  return {
    category: row.category,
    subjectName: row.subject_name,
    year: row.year,
    setName: row.set_name,
    manufacturer: row.manufacturer,
    cardNumber: row.card_number,
    variant: row.variant,
    language: row.language,
  };
}

/** Returns the columns of an identity. Empty text is stored as null, the one form of an unknown field. */
export function mapIdentityColumns(identity: CardIdentity): Partial<CardRow> {
  return {
    category: identity.category,
    subject_name: identity.subjectName,
    year: identity.year,
    set_name: identity.setName || null,
    manufacturer: identity.manufacturer || null,
    card_number: identity.cardNumber || null,
    variant: identity.variant || null,
    language: identity.language || null,
  };
}

export function mapCardRow(row: CardRow, signImageUrl: ImageUrlSigner): Card {
  return {
    id: row.id,
    userId: row.user_id,
    folderId: row.folder_id,
    ...mapCardIdentity(row),
    serialNumber: row.serial_number,
    slab: row.slab,
    confidence: row.confidence,
    candidates: row.candidates,
    quantity: row.quantity,
    notes: row.notes,
    purchasePrice: mapAmount(row.purchase_price_cents),
    estimatedValue: mapAmount(row.estimated_value_cents),
    valuedAt: row.valued_at?.toISOString() ?? null,
    currency: row.currency,
    frontImageId: row.front_image_id,
    backImageId: row.back_image_id,
    thumbnailImageId: row.thumbnail_image_id,
    frontImageUrl: row.front_image_id && signImageUrl(row.front_image_id).url,
    backImageUrl: row.back_image_id && signImageUrl(row.back_image_id).url,
    savedAt: row.saved_at?.toISOString() ?? null,
    createdAt: row.created_at.toISOString(),
    updatedAt: row.updated_at.toISOString(),
  };
}

/** Returns the fields of a card that determine its price. */
export function mapMarketQuery(row: CardRow): MarketQuery {
  return {
    ...mapCardIdentity(row),
    slab: row.slab && {company: row.slab.company, grade: row.slab.grade},
  };
}
