import {
  type Card,
  type CardIdentity,
  cardIdentitySchema,
  type CardPatch,
  copyDetailsSchema,
  gradingCompanySchema,
  MESSAGES,
  slabSchema,
} from '@mintgauge/core';
import {z} from 'zod';

export const NO_SLAB = 'none';

const VARIANT_SEPARATOR = ', ';

/** An empty input is an unknown field. */
const optionalText = z.string().transform(text => text.trim() || null);

function createOptionalNumber(
  schema: z.ZodType<number | null>,
  message: string,
): z.ZodType<number | null, string> {
  return optionalText
    .transform(text => (text === null ? null : Number(text.replace(',', '.'))))
    .refine(value => schema.safeParse(value).success, message);
}

const identityShape = cardIdentitySchema.shape;

/** Converts the form's text inputs to a card patch, by the API's own rules. */
export const identityFormSchema = z
  .object({
    category: identityShape.category,
    subjectName: identityShape.subjectName,
    year: createOptionalNumber(
      identityShape.year,
      'Enter a year such as 1999.',
    ),
    setName: optionalText.pipe(identityShape.setName),
    manufacturer: optionalText.pipe(identityShape.manufacturer),
    cardNumber: optionalText.pipe(identityShape.cardNumber),
    variant: optionalText.pipe(identityShape.variant),
    language: optionalText.pipe(identityShape.language),
    serialNumber: optionalText.pipe(copyDetailsSchema.shape.serialNumber),
    slab: z.discriminatedUnion('company', [
      z.object({
        company: z.literal(NO_SLAB),
        grade: z.string(),
        certificateNumber: z.string(),
      }),
      z.object({
        company: gradingCompanySchema,
        grade: createOptionalNumber(
          slabSchema.shape.grade,
          'Enter a grade from 1 to 10.',
        ),
        certificateNumber: optionalText.pipe(
          slabSchema.shape.certificateNumber,
        ),
      }),
    ]),
  })
  .transform(({slab, ...fields}): CardPatch => ({
    ...fields,
    slab: slab.company === NO_SLAB ? null : slab,
  }));

export type IdentityFormValues = z.input<typeof identityFormSchema>;

function convertIdentityToInputs(
  identity: CardIdentity,
): Pick<IdentityFormValues, keyof CardIdentity> {
  return {
    category: identity.category,
    subjectName:
      identity.subjectName === MESSAGES.unknownCard ? '' : identity.subjectName,
    year: String(identity.year ?? ''),
    setName: identity.setName ?? '',
    manufacturer: identity.manufacturer ?? '',
    cardNumber: identity.cardNumber ?? '',
    variant: identity.variant ?? '',
    language: identity.language ?? '',
  };
}

export function convertCardToInputs(card: Card): IdentityFormValues {
  return {
    ...convertIdentityToInputs(card),
    serialNumber: card.serialNumber ?? '',
    slab: {
      company: card.slab?.company ?? NO_SLAB,
      grade: String(card.slab?.grade ?? ''),
      certificateNumber: card.slab?.certificateNumber ?? '',
    },
  };
}

/** Fills the form from a catalog entry. A player without a printing changes only the name and category. */
export function applyCatalogEntry(
  values: IdentityFormValues,
  entry: CardIdentity,
): IdentityFormValues {
  if (entry.setName === null) {
    return {
      ...values,
      category: entry.category,
      subjectName: entry.subjectName,
    };
  }
  return {
    ...values,
    ...convertIdentityToInputs(entry),
    variant: entry.variant ?? values.variant,
    language: entry.language ?? values.language,
  };
}

export function splitVariants(variantText: string): string[] {
  return variantText
    .split(',')
    .map(variant => variant.trim())
    .filter(Boolean);
}

/** Adds `variant` to the comma-separated text, or removes it when it is there. */
export function toggleVariant(variantText: string, variant: string): string {
  const variants = splitVariants(variantText);
  return (
    variants.includes(variant)
      ? variants.filter(other => other !== variant)
      : [...variants, variant]
  ).join(VARIANT_SEPARATOR);
}
