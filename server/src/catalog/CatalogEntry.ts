import {
  type CardIdentity,
  type Category,
  isSportsCategory,
} from '@mintgauge/core';
import {createPersonKey, createTextKey} from '@mintgauge/vision';

/** One printing in the catalog. */
export interface CatalogCard extends Omit<CardIdentity, 'variant'> {
  setSize: number | null;
  nameKey: string;
  codeKey: string;
  numberKey: string;
}

/** One distinct card or player name within a category. */
export interface CatalogName {
  category: Category;
  subjectName: string;
  nameKey: string;
  rowCount: number;
  /** The first season of the most recent player of this name. */
  debutYear: number | null;
}

export function createNameKey(category: Category, subjectName: string): string {
  return isSportsCategory(category)
    ? createPersonKey(subjectName)
    : createTextKey(subjectName);
}
