import type {Category} from '@mintgauge/core';
import {z} from 'zod';

export interface SetDetails {
  setName: string | null;
  setCode: string | null;
  year: number | null;
  setSize: number | null;
  manufacturer: string | null;
}

export interface CardRecord extends SetDetails {
  kind: 'card';
  category: Category;
  subjectName: string;
  cardNumber: string | null;
  language: string | null;
}

export interface PlayerRecord {
  kind: 'player';
  category: Category;
  subjectName: string;
  firstYear: number | null;
}

export interface PasscodeRecord {
  kind: 'passcode';
  passcode: string;
  subjectName: string;
}

export interface PokemonSetRecord {
  kind: 'pokemonSet';
  id: string;
  details: SetDetails;
}

export type CatalogRecord =
  CardRecord | PlayerRecord | PasscodeRecord | PokemonSetRecord;

export interface ImportContext {
  filePath: string;
  pokemonSets: Map<string, SetDetails>;
}

export interface CatalogFormat {
  name: string;
  /** The keys by which a file's first entry is recognized. */
  keys: string[];
  /** Converts one CSV row or JSON object. Throws a ZodError for an invalid one. */
  convertEntry(entry: unknown, context: ImportContext): CatalogRecord[];
}

export function defineFormat<Entry>(
  name: string,
  keys: string[],
  schema: z.ZodType<Entry>,
  convert: (entry: Entry, context: ImportContext) => CatalogRecord[],
): CatalogFormat {
  return {
    name,
    keys,
    convertEntry: (entry, context) => convert(schema.parse(entry), context),
  };
}

export const nameSchema = z.string().trim().min(1);
