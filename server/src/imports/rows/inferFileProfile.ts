import type {Category, DateOrder, ImportOptions} from '@mintgauge/core';
import {ColumnMap} from '../table/ColumnMap';
import {parseHeaderList} from '../table/headerSynonyms';
import type {Table} from '../table/readTable';
import {findFileCategory, guessCategory} from './inferCategory';
import {inferDateOrder, listDateReadings} from './parseDate';
import {type DecimalSeparator, inferDecimalSeparator} from './parseNumber';

/** Headers of PSA's export, whose dates are always MM/DD/YYYY. */
const MONTH_FIRST_HEADERS = parseHeaderList('psa estimate, grade issuer');

/** What the file as a whole shows about how to read each row. */
export interface FileProfile {
  columnMap: ColumnMap;
  fileCategory: Category | null;
  defaultCategory: Category;
  decimalSeparator: DecimalSeparator | null;
  dateOrder: DateOrder | null;
  /** The first date that has two readings unless `options.dateOrder` is given. */
  ambiguousDate: string | null;
}

export function inferFileProfile(
  table: Table,
  options: ImportOptions,
): FileProfile {
  const columnMap = new ColumnMap(table);
  const dates = columnMap.listValues('savedAt');
  const fileDateOrder =
    inferDateOrder(dates) ??
    (columnMap.hasAnyHeader(MONTH_FIRST_HEADERS) ? 'month_first' : null);
  return {
    columnMap,
    fileCategory: findFileCategory(columnMap),
    defaultCategory:
      options.category ?? guessCategory(table.rows) ?? 'other_tcg',
    decimalSeparator: inferDecimalSeparator(
      columnMap.listValues('purchasePrice'),
    ),
    dateOrder: fileDateOrder ?? options.dateOrder ?? null,
    ambiguousDate:
      dates.find(date => listDateReadings(date, fileDateOrder).length > 1) ??
      null,
  };
}
