import {z} from 'zod';
import {createTextSchema, MAX_SHORT_TEXT_LENGTH} from '../common';

export const categorySchema = z.enum([
  'baseball',
  'basketball',
  'football',
  'hockey',
  'soccer',
  'pokemon',
  'mtg',
  'yugioh',
  'other_sport',
  'other_tcg',
]);
export type Category = z.infer<typeof categorySchema>;

export const CATEGORY_LABELS: Record<Category, string> = {
  baseball: 'Baseball',
  basketball: 'Basketball',
  football: 'Football',
  hockey: 'Hockey',
  soccer: 'Soccer',
  pokemon: 'Pokémon',
  mtg: 'Magic: The Gathering',
  yugioh: 'Yu-Gi-Oh!',
  other_sport: 'Other sport',
  other_tcg: 'Other trading card',
};

const GAME_CATEGORIES: readonly Category[] = [
  'pokemon',
  'mtg',
  'yugioh',
  'other_tcg',
];

export function isSportsCategory(category: Category): boolean {
  return !GAME_CATEGORIES.includes(category);
}

const shortTextSchema = createTextSchema(MAX_SHORT_TEXT_LENGTH).trim();
const YEAR_MESSAGE = 'Enter a year between 1860 and 2100.';

/** The fields that name one printing of a card. An unknown field is null. */
export const cardIdentitySchema = z.object({
  category: categorySchema,
  subjectName: shortTextSchema.min(1, 'Enter a name.'),
  year: z
    .int(YEAR_MESSAGE)
    .min(1860, YEAR_MESSAGE)
    .max(2100, YEAR_MESSAGE)
    .nullable(),
  setName: shortTextSchema.nullable(),
  manufacturer: shortTextSchema.nullable(),
  cardNumber: shortTextSchema.nullable(),
  /** Free text, such as "Holo", "Reverse holo", "1st edition" or "Refractor". */
  variant: shortTextSchema.nullable(),
  /** The language's English name, such as "English" or "Japanese". */
  language: shortTextSchema.nullable(),
});
export type CardIdentity = z.infer<typeof cardIdentitySchema>;

export const gradingCompanySchema = z.enum(['PSA', 'BGS', 'CGC', 'SGC', 'TAG']);
export type GradingCompany = z.infer<typeof gradingCompanySchema>;

/** A professional grade as printed on a slab's label. It never affects this app's grade. */
export const slabSchema = z.object({
  company: gradingCompanySchema,
  grade: z.number().min(1).max(10).nullable(),
  certificateNumber: shortTextSchema.nullable(),
});
export type Slab = z.infer<typeof slabSchema>;

/** The fields that describe one physical copy of a printing. */
export const copyDetailsSchema = z.object({
  /** Serial numbering as printed, such as "23/99". */
  serialNumber: shortTextSchema.nullable(),
  slab: slabSchema.nullable(),
});

export const MAX_CANDIDATE_COUNT = 5;

export const identificationSchema = z.object({
  ...cardIdentitySchema.shape,
  ...copyDetailsSchema.shape,
  /** Confidence in `subjectName`; 0 for an unknown card. */
  confidence: z.number().min(0).max(1),
  /** Printings that fit the photo equally well; empty when the printing is unambiguous. */
  candidates: z.array(cardIdentitySchema).max(MAX_CANDIDATE_COUNT),
});
export type Identification = z.infer<typeof identificationSchema>;
