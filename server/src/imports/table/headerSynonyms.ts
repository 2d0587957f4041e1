import {COLLECTION_HEADERS} from '@mintgauge/core';
import {deburr, mapValues} from 'es-toolkit';

/** The name of each import field in the preview and in error messages. */
export const FIELD_LABELS = {
  ...COLLECTION_HEADERS,
  purchasePriceCents: COLLECTION_HEADERS.purchasePrice,
  condition: COLLECTION_HEADERS.notes,
  details: COLLECTION_HEADERS.notes,
};
export type ImportField = keyof typeof FIELD_LABELS;

/**
 * The headers of each field, best first. Fields choose their columns in this order, so a header that is listed twice,
 * such as "Edition", goes to the later field only when the earlier one has a better column.
 */
const HEADER_SYNONYMS: Record<ImportField, string> = {
  sourceCardId: 'mintgauge id',
  subjectName: `card name, player name, player, players, player/athlete, athlete, subject, subject name, name,
    english name, simple name, product name, character, player/character, player/card, card/player, player/name,
    name/player, pokemon name, pokemon, card, card title, title, item name, item, product, article, local name,
    description, card description, item description, kartenname, spieler, nom, nombre, nome`,
  category: `category, sport, game, sport/game, game/sport, tcg, product line, game name, card game, category name,
    franchise, league, genre, type, card type`,
  year: 'year, card year, set year, release year, year manufactured, season, yr, jahr, annee, ano',
  setName: `set name, edition name, expansion name, exp name, set, card set, expansion, edition, console name,
    set/brand, brand/set, series, product, release, set code, edition code, expansion code, exp, set id`,
  manufacturer:
    'manufacturer, brand, maker, make, publisher, mfr, mfg, card company, company',
  cardNumber: `card number, collector number, collectors number, card no, card num, card nr, collector no, number,
    set number, no, num, nr, cn, local id, card code, card, nummer, numero`,
  variant: `variant, variants, variation, variance, variety, parallel, parallel/variety, finish, printing, edition,
    version, extras, flags, attributes, features, insert, subset, printing note, foil, is foil, premium, holo,
    reverse holo, is reverse holo, etched, first edition, 1st edition, is first ed, promo, rookie, rookie card, rc,
    signed, is signed, auto, autograph, autographed, altered, is altered, alter, altered art, misprint, artist proof,
    textless, proxy`,
  language:
    'language, lang, card language, id language, sprache, langue, idioma',
  serialNumber: 'serial number, serial, serial no, serial numbered, numbered',
  slabCompany:
    'grading company, grade issuer, grader, professional grader, graded by, grading service, grade company, slab company, company',
  slabGrade:
    'slab grade, grade, card grade, psa grade, bgs grade, cgc grade, sgc grade, psa, grading, slab, graded',
  certificateNumber: `certificate number, cert number, certification number, cert no, cert, certificate, certification,
    grading cert id, cert id, psa cert, psa cert number`,
  quantity: `quantity, qty, count, total quantity, total qty, quantity owned, qty owned, copies, number of copies,
    number owned, how many, card count, group count, add to quantity, quantityx, reg qty, amount, owned, have, anzahl,
    menge, quantite, cantidad`,
  folderName: `folder, folder name, binder name, binder, portfolio name, portfolio, collection name, list name, album,
    box, location, storage location, collection, list, ordner`,
  purchasePrice: `purchase price, price paid, paid, price bought, bought price, acquired price, acquisition price,
    buy price, average cost paid, my cost, cost basis, unit cost, cost each, cost per card, paid each, amount paid,
    what i paid, bought for, purchased for, purchase cost, cost price, cost, kaufpreis, prix d'achat`,
  purchasePriceCents: 'cost basis in pennies',
  currency: 'purchase price currency, purchase currency, currency',
  savedAt: `date added, date acquired, date bought, date purchased, purchase date, acquired date, acquisition date,
    bought on, purchased on, added, added on, added at, added date, acquired, purchased, bought, date entered,
    created at, date, kaufdatum, datum`,
  createdAt: 'date scanned',
  notes:
    'notes, note, my notes, comments, comment, remarks, memo, annotation, description, notizen',
  condition:
    'condition, card condition, cond, include string, condition string, zustand',
  details: 'team, tags, card',
};

/** Fields that combine all of their columns. Every other field reads one. */
export const MULTI_COLUMN_FIELDS: readonly ImportField[] = [
  'variant',
  'notes',
  'details',
];

/** Returns the comparison key of a header: "Card #", "card_number" and "Card Number (text)" have the same one. */
export function normalizeHeader(header: string): string {
  return deburr(header)
    .toLowerCase()
    .replaceAll('#', 'number')
    .replace(/\([^()]*\)|[^a-z0-9]/g, '');
}

/** Returns the keys of a comma-separated list of headers. */
export function parseHeaderList(headerList: string): string[] {
  return headerList.split(',').map(normalizeHeader);
}

export const HEADER_KEYS = mapValues(HEADER_SYNONYMS, parseHeaderList);
