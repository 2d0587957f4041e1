import {escapeCell} from '@mintgauge/core';
import Papa from 'papaparse';
import type {ExportRecord} from './ExportRecord';

export const CSV_MIME_TYPE = 'text/csv';
const LINE_ENDING = '\r\n';

export type CsvColumn = readonly [
  header: string,
  getValue: (record: ExportRecord) => string | number | null | undefined,
];

interface CsvOptions {
  /** Lines written as they are, above the header. */
  preambleLines?: readonly string[];
  escapeText?: (text: string) => string;
}

/** Returns a CSV for Excel: a byte order mark, CRLF, quoted and escaped text, and plain numbers. */
export function formatCsv(
  columns: readonly CsvColumn[],
  records: readonly ExportRecord[],
  {preambleLines = [], escapeText = escapeCell}: CsvOptions = {},
): string {
  const rows = records.map(record =>
    columns.map(([, getValue]) => {
      const value = getValue(record);
      return typeof value === 'string' ? escapeText(value) || null : value;
    }),
  );
  const sections = [
    ...preambleLines,
    Papa.unparse([columns.map(([header]) => header)]),
    Papa.unparse(rows, {
      newline: LINE_ENDING,
      quotes: (value: unknown) => typeof value === 'string',
    }),
  ];
  return (
    Papa.BYTE_ORDER_MARK +
    sections.filter(Boolean).join(LINE_ENDING) +
    LINE_ENDING
  );
}
