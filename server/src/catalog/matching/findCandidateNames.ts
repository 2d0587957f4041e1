import type {Category} from '@mintgauge/core';
import type {Queryable} from '../../database/pool';
import {findNamesByKeys, findSimilarNames} from '../catalog.repository';
import type {CatalogName} from '../CatalogEntry';

const FUZZY_READING_COUNT = 2;

/** Returns the catalog names that `nameKeys` (best reading first) may stand for. An exact best reading needs no fuzzy search. */
export async function findCandidateNames(
  database: Queryable,
  categories: Category[],
  nameKeys: string[],
): Promise<CatalogName[]> {
  const names = await findNamesByKeys(database, categories, nameKeys);
  if (!names.some(name => name.nameKey === nameKeys[0])) {
    for (const nameKey of nameKeys.slice(0, FUZZY_READING_COUNT)) {
      names.push(...(await findSimilarNames(database, categories, nameKey)));
    }
  }
  return names;
}
