import {createHash} from 'node:crypto';
import {
  folderInputSchema,
  idSchema,
  type ImportedCard,
  importedCardSchema,
} from '@mintgauge/core';
import {compact} from 'es-toolkit';
import type {z} from 'zod';
import {FIELD_LABELS, type ImportField} from '../table/headerSynonyms';
import type {TableRow} from '../table/readTable';
import {findRowCategory} from './inferCategory';
import type {FileProfile} from './inferFileProfile';
import {createDateKey} from './parseDate';
import {RowReader} from './RowReader';

const rowSchema = importedCardSchema.extend({
  folderName: folderInputSchema.shape.name.nullable(),
});
const TOTALS_PATTERN = /^(?:(?:grand |sub)?totals?|sum):?$/i;
/** A product title, such as PriceCharting's "Charizard [1st Edition] #4". */
const TITLE_PATTERN =
  /^(?<name>.{1,200}?)(?: \[(?<variant>[^\]]+)\])? #(?<number>\S+)$/;

export interface ImportRow {
  card: ImportedCard;
  folderName: string | null;
  createdAt: string | null;
  /** The id of the exported card, in Mintgauge's own CSV. */
  sourceCardId: string | null;
  hasDefaultCategory: boolean;
  /** Equal for rows with the same content, whatever the file's layout and the import's options. */
  fingerprint: string;
  warnings: string[];
}

export type RowOutcome =
  {status: 'ok'; row: ImportRow} | {status: 'rejected'; reason: string};

function findStructureError(
  {columnMap}: FileProfile,
  row: TableRow,
): string | null {
  const columnCount = columnMap.columns.length;
  if (row.hasUnbalancedQuotes) {
    return row.lastLine > row.line
      ? `A quotation mark isn't closed, so lines ${row.line} to ${row.lastLine} can't be read.`
      : "A quotation mark isn't closed.";
  }
  if (row.cells.slice(columnCount).some(cell => cell.trim() !== '')) {
    return `This row has ${row.cells.length} values for ${columnCount} columns. Put quotation marks around a value that contains the separator.`;
  }
  if (row.cells.length === 1 && columnCount > 2) {
    return `This line isn't divided into the file's ${columnCount} columns.`;
  }
  const name = columnMap.readField(row, 'subjectName');
  if (name === '') {
    return 'The card name is missing.';
  }
  return TOTALS_PATTERN.test(name) &&
    columnMap.readField(row, 'sourceCardId') === ''
    ? 'This is a total, not a card.'
    : null;
}

function describeIssue({path, message}: z.core.$ZodIssue): string {
  if (path.includes('grade')) {
    return `${FIELD_LABELS.slabGrade}: Enter a grade from 1 to 10.`;
  }
  return `${FIELD_LABELS[path.at(-1) as ImportField]}: ${message}`;
}

/** Stored fingerprints depend on the order and spelling of `values`. */
function createFingerprint(values: unknown[]): string {
  const content = JSON.stringify(values).toLowerCase().replaceAll(' ', '');
  return createHash('sha256').update(content).digest('base64');
}

export function parseRow(profile: FileProfile, tableRow: TableRow): RowOutcome {
  const structureError = findStructureError(profile, tableRow);
  if (structureError !== null) {
    return {status: 'rejected', reason: structureError};
  }
  const {columnMap} = profile;
  const reader = new RowReader(profile, tableRow);
  const name = reader.readText('subjectName');
  const title =
    columnMap.getColumns('cardNumber').length === 0
      ? TITLE_PATTERN.exec(name)?.groups
      : undefined;
  const sourceCardId = reader.readText('sourceCardId').toLowerCase();
  // No import option affects these values. The dates are read later, because `dateOrder` decides whether they are notes.
  const content = {
    category: findRowCategory(columnMap, tableRow, profile.fileCategory),
    subjectName: title?.name ?? name,
    year: reader.readYear(),
    setName: reader.readText('setName') || null,
    manufacturer: reader.readText('manufacturer') || null,
    cardNumber: title?.number ?? reader.readIdentifier('cardNumber'),
    variant:
      compact([title?.variant, ...reader.readVariants()]).join(', ') || null,
    language: reader.readLanguage(),
    serialNumber: reader.readIdentifier('serialNumber'),
    slab: reader.readSlab(),
    quantity: reader.readQuantity(),
    purchasePrice: reader.readPurchasePrice(),
    folderName: reader.readFolderName(),
    notes: reader.readNotes(),
  };
  const savedAt = reader.readDate('savedAt');
  const createdAt = reader.readDate('createdAt');
  const {data, error} = rowSchema.safeParse({
    ...content,
    category: content.category ?? profile.defaultCategory,
    savedAt,
    notes: reader.readNotes(),
  });
  if (data === undefined || reader.errors.length > 0) {
    return {
      status: 'rejected',
      reason: [
        ...reader.errors,
        ...(error?.issues.map(describeIssue) ?? []),
      ].join(' '),
    };
  }
  const {folderName, ...card} = data;
  return {
    status: 'ok',
    row: {
      card,
      folderName,
      createdAt,
      sourceCardId:
        sourceCardId && idSchema.safeParse(sourceCardId).success
          ? sourceCardId
          : null,
      hasDefaultCategory: content.category === null,
      fingerprint: createFingerprint([
        ...Object.values(content),
        createDateKey(reader.readText('savedAt')),
        sourceCardId,
      ]),
      warnings: reader.warnings,
    },
  };
}
