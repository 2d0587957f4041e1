import {type Card, CATEGORY_LABELS, type Category} from '@mintgauge/core';
import {deburr} from 'es-toolkit';
import type {SqlValue} from '../../platform';

export interface CollectionFilter {
  /** Null selects the cards that are in no folder. */
  folderId?: string | null;
  category?: Category;
  /** A card is graded when it has a report or a slab grade. */
  isGraded?: boolean;
  searchText?: string;
}

export interface CollectionSort {
  key: 'date' | 'value' | 'grade';
  isDescending: boolean;
}

export type CollectionCard = Card & {
  /** The overall grade of the newest report. */
  latestGrade: number | null;
  isLatestGradeOwnerAdjusted: boolean;
};

export interface CollectionTotals {
  cardCount: number;
  /** The sum of the quantities. */
  copyCount: number;
  unpricedCount: number;
  /** The sum of value × quantity, in major units. */
  totalValue: number;
}

export const DEFAULT_SORT: CollectionSort = {key: 'date', isDescending: true};

const GRADE_SQL = 'COALESCE(report_grade, slab_grade)';
/** Keeps a pasted paragraph below SQLite's expression depth and parameter limits. */
const MAX_SEARCH_TERM_COUNT = 20;

/** Removes case, accents and the punctuation that varies between keyboards, as in "O’Neal" and "Ho-Oh". */
function normalizeSearchText(text: string): string {
  return deburr(text)
    .toLowerCase()
    .replace(/['‘’".,:#-]/g, '');
}

export function createSearchText(card: Card): string {
  return normalizeSearchText(
    [
      card.subjectName,
      card.year,
      card.setName,
      card.manufacturer,
      card.cardNumber,
      card.variant,
      CATEGORY_LABELS[card.category],
      card.slab?.company,
      card.slab?.grade,
      card.slab?.certificateNumber,
      card.notes,
    ]
      .filter(Boolean)
      .join(' '),
  );
}

/** Returns the condition on the `cards` table that selects the saved cards matching `filter`. */
export function createFilterCondition(filter: CollectionFilter): {
  sql: string;
  parameters: SqlValue[];
} {
  const conditions = ['saved_at_ms IS NOT NULL'];
  const parameters: SqlValue[] = [];
  if (filter.folderId === null) {
    conditions.push('folder_id IS NULL');
  } else if (filter.folderId !== undefined) {
    conditions.push('folder_id = ?');
    parameters.push(filter.folderId);
  }
  if (filter.category !== undefined) {
    conditions.push('category = ?');
    parameters.push(filter.category);
  }
  if (filter.isGraded !== undefined) {
    conditions.push(`${GRADE_SQL} IS ${filter.isGraded ? 'NOT NULL' : 'NULL'}`);
  }
  const terms = normalizeSearchText(filter.searchText ?? '').match(/\S+/g);
  for (const term of terms?.slice(0, MAX_SEARCH_TERM_COUNT) ?? []) {
    conditions.push('instr(search_text, ?) > 0');
    parameters.push(term);
  }
  return {sql: conditions.join(' AND '), parameters};
}

/** Returns a total order in which cards without a value or grade come last in both directions. */
export function createOrderTerms({key, isDescending}: CollectionSort): string {
  const direction = isDescending ? 'DESC' : 'ASC';
  const dateTerms = `saved_at_ms ${direction}, created_at_ms ${direction}, id ${direction}`;
  if (key === 'date') {
    return dateTerms;
  }
  const expression = key === 'value' ? 'value_cents' : GRADE_SQL;
  return `${expression} IS NULL, ${expression} ${direction}, ${dateTerms}`;
}
