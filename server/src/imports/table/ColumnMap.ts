import {type ImportResult, unescapeCell} from '@mintgauge/core';
import {
  FIELD_LABELS,
  HEADER_KEYS,
  type ImportField,
  MULTI_COLUMN_FIELDS,
  normalizeHeader,
} from './headerSynonyms';
import type {Table, TableRow} from './readTable';

const PLACEHOLDER_PATTERN = /^(?:[-–—?]+|#?n\/a|na|null)$/i;
/** No-break spaces, and the full-width letters and digits of Japanese keyboards. */
const WIDE_CHARACTER_PATTERN = /[\u00A0\u202F\uFF01-\uFF5E]+/g;

/** For a header with two meanings: a value which shows that the column is not this field. */
const CONTRADICTIONS: Partial<Record<ImportField, Record<string, RegExp>>> = {
  // Deckbox's "Cost" is the mana cost, such as {1}{R}.
  purchasePrice: {cost: /^\{|^\d*[WUBRG]+$/},
  manufacturer: {company: /^(?:PSA|BGS|CGC|SGC|TAG)$/i},
  cardNumber: {card: /\s/},
  quantity: {amount: /[$€£]/, owned: /^\D+$/, have: /^\D+$/},
  setName: {edition: /^(?:1st|first) edition$/i},
};

export interface Column {
  index: number;
  header: string;
  key: string;
}

/** Assigns a table's columns to import fields, and reads cells by field. */
export class ColumnMap {
  readonly columns: Column[];
  /** True for Mintgauge's own CSV, whose text is taken as written. */
  readonly isOwnExport: boolean;
  private readonly columnsByField = new Map<ImportField, Column[]>();
  private readonly fieldsByColumn = new Map<Column, ImportField>();

  constructor(private readonly table: Table) {
    this.columns = table.headers.map((header, index) => ({
      index,
      header,
      key: normalizeHeader(header),
    }));
    this.isOwnExport = this.hasAnyHeader(HEADER_KEYS.sourceCardId);
    for (const field of Object.keys(HEADER_KEYS) as ImportField[]) {
      const columns = this.selectColumns(field);
      this.columnsByField.set(field, columns);
      columns.forEach(column => this.fieldsByColumn.set(column, field));
    }
  }

  hasAnyHeader(keys: readonly string[]): boolean {
    return this.columns.some(({key}) => keys.includes(key));
  }

  getColumns(field: ImportField): Column[] {
    return this.columnsByField.get(field) ?? [];
  }

  /** Returns the trimmed cell; empty for a placeholder such as "-". */
  readCell(row: TableRow, {index}: Column): string {
    const text = unescapeCell(row.cells[index]?.trim() ?? '');
    if (this.isOwnExport) {
      return text;
    }
    return PLACEHOLDER_PATTERN.test(text)
      ? ''
      : text
          .normalize()
          .replace(WIDE_CHARACTER_PATTERN, characters =>
            characters.normalize('NFKC'),
          )
          .replaceAll('\r\n', '\n');
  }

  /** Returns the cell of the field's first column; empty when it has none. */
  readField(row: TableRow, field: ImportField): string {
    const [column] = this.getColumns(field);
    return column ? this.readCell(row, column) : '';
  }

  /** Returns the distinct values of the field's first column. */
  listValues(field: ImportField): string[] {
    const [column] = this.getColumns(field);
    return column
      ? [
          ...new Set(
            this.table.rows.map(row => row.cells[column.index]?.trim() ?? ''),
          ),
        ]
      : [];
  }

  /** Describes the columns that have a value. */
  describeColumns(): ImportResult['columns'] {
    const filledIndexes = new Set<number>();
    for (const {cells} of this.table.rows) {
      cells.forEach((cell, index) => cell.trim() && filledIndexes.add(index));
    }
    return this.columns
      .filter(({index}) => filledIndexes.has(index))
      .map(column => {
        const field = this.fieldsByColumn.get(column);
        return {
          header: column.header || `Column ${column.index + 1}`,
          target: field ? FIELD_LABELS[field] : null,
        };
      });
  }

  private hasValue(column: Column, pattern: RegExp): boolean {
    return this.table.rows.some(row =>
      pattern.test(this.readCell(row, column)),
    );
  }

  private selectColumns(field: ImportField): Column[] {
    const candidates = HEADER_KEYS[field]
      .flatMap(key => this.columns.find(column => column.key === key) ?? [])
      .filter(column => {
        const contradiction = CONTRADICTIONS[field]?.[column.key];
        return (
          !this.fieldsByColumn.has(column) &&
          !(contradiction && this.hasValue(column, contradiction))
        );
      });
    return candidates.length < 2 || MULTI_COLUMN_FIELDS.includes(field)
      ? candidates
      : [
          candidates.find(column => this.hasValue(column, /./)) ??
            candidates[0],
        ];
  }
}
