import {z} from 'zod';
import {editableCardSchema} from '../cards';
import {categorySchema} from '../identity';

/** The headers of the collection CSV that an import reads back, by field. */
export const COLLECTION_HEADERS = {
  subjectName: 'Name',
  category: 'Category',
  year: 'Year',
  setName: 'Set',
  manufacturer: 'Manufacturer',
  cardNumber: 'Card number',
  variant: 'Variant',
  language: 'Language',
  serialNumber: 'Serial number',
  slabCompany: 'Grading company',
  slabGrade: 'Slab grade',
  certificateNumber: 'Certificate number',
  quantity: 'Quantity',
  folderName: 'Folder',
  purchasePrice: 'Purchase price',
  currency: 'Currency',
  notes: 'Notes',
  savedAt: 'Date added',
  createdAt: 'Date scanned',
  sourceCardId: 'Mintgauge ID',
} as const;

export const dateOrderSchema = z.enum(['month_first', 'day_first']);
export type DateOrder = z.infer<typeof dateOrderSchema>;

/** Each option applies only where the file itself does not show the answer. */
const importOptionsSchema = z.object({
  category: categorySchema.optional(),
  dateOrder: dateOrderSchema.optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const importQuerySchema = importOptionsSchema.extend({
  dryRun: z.stringbool().default(false),
});

export const importedCardSchema = editableCardSchema.omit({folderId: true});
export type ImportedCard = z.infer<typeof importedCardSchema>;

const rejectedRowSchema = z.object({
  /** The 1-based line of the file on which the row starts. */
  line: z.int(),
  reason: z.string(),
});
export type RejectedRow = z.infer<typeof rejectedRowSchema>;

/** The reply of `POST /imports`. A dry run gives the reply that the import would. */
export const importResultSchema = z.object({
  importedCount: z.int(),
  rejectedRows: z.array(rejectedRowSchema),
  /** Rows that were skipped because the collection has them. */
  duplicateCount: z.int(),
  newFolderCount: z.int(),
  /** Imported rows whose category the file does not show. They get `defaultCategory`. */
  uncategorizedCount: z.int(),
  defaultCategory: categorySchema,
  /** A date such as "03/04/2024" in a file that does not show whether the month or the day comes first. */
  ambiguousDate: z.string().nullable(),
  warnings: z.array(z.string()),
  /** `target` names the card field that the column fills, and is null for an ignored column. */
  columns: z.array(
    z.object({header: z.string(), target: z.string().nullable()}),
  ),
  /** The first few imported rows. */
  previewCards: z.array(importedCardSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;
