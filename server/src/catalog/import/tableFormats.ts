import {cardIdentitySchema, categorySchema} from '@mintgauge/core';
import {
  JAPANESE_POKEMON_SETS,
  parseYugiohNumber,
  translatePokemonName,
} from '@mintgauge/vision';
import {z} from 'zod';
import {
  type CardRecord,
  type CatalogFormat,
  defineFormat,
  nameSchema,
} from './CatalogRecord';

const JAPANESE_TEXT_PATTERN = /[\u3040-\u30ff\u4e00-\u9fff]/;
const ENGLISH_SET_NAMES = new Map(
  JAPANESE_POKEMON_SETS.map(set => [set.code.toUpperCase(), set.name]),
);

const textCellSchema = z
  .string()
  .trim()
  .optional()
  .transform(text => text || null);
const integerCellSchema = z
  .string()
  .regex(/^\d{0,9}$/, 'Expected a whole number')
  .optional()
  .transform(text => (text ? Number(text) : null));
const yearCellSchema = integerCellSchema.pipe(cardIdentitySchema.shape.year);
const categoryCellSchema = z
  .enum([...categorySchema.options, 'lorcana'])
  .transform(category => (category === 'lorcana' ? 'other_tcg' : category));

/** The table has no language column: a Yu-Gi-Oh! number holds its language, and a Japanese row is written in Japanese. */
function addLanguage(card: Omit<CardRecord, 'language'>): CardRecord {
  if (card.category === 'yugioh') {
    return {
      ...card,
      language: parseYugiohNumber(card.cardNumber ?? '')?.language ?? null,
    };
  }
  if (
    card.category !== 'pokemon' ||
    !JAPANESE_TEXT_PATTERN.test(card.subjectName + card.setName)
  ) {
    return {...card, language: 'English'};
  }
  // Marketplaces list Japanese cards under English names.
  return {
    ...card,
    subjectName: translatePokemonName(card.subjectName),
    setName:
      ENGLISH_SET_NAMES.get(card.setCode?.toUpperCase() ?? '') ?? card.setName,
    language: 'Japanese',
  };
}

export const TABLE_FORMATS: CatalogFormat[] = [
  defineFormat(
    'card table',
    ['category', 'subjectName', 'setName', 'cardNumber'],
    z.object({
      category: categoryCellSchema,
      subjectName: nameSchema,
      year: yearCellSchema,
      setName: textCellSchema,
      setCode: textCellSchema,
      manufacturer: textCellSchema,
      cardNumber: textCellSchema,
      setSize: integerCellSchema,
    }),
    row => [addLanguage({kind: 'card', ...row})],
  ),
  defineFormat(
    'player table',
    ['category', 'subjectName', 'firstYear'],
    z.object({
      category: categorySchema,
      subjectName: nameSchema,
      firstYear: yearCellSchema,
    }),
    row => [{kind: 'player', ...row}],
  ),
  defineFormat(
    'passcode table',
    ['passcode', 'subjectName'],
    // Tables derived from a wiki have editors' comments after a few passcodes.
    z.object({
      passcode: z.string().regex(/^\d{8}(?!\d)/, 'Expected eight digits'),
      subjectName: nameSchema,
    }),
    row => [{kind: 'passcode', ...row, passcode: row.passcode.slice(0, 8)}],
  ),
];
