import type {Category} from '@mintgauge/core';
import type {ColumnMap} from '../table/ColumnMap';
import {parseHeaderList} from '../table/headerSynonyms';
import type {TableRow} from '../table/readTable';

type CategoryPatterns = readonly (readonly [Category, RegExp])[];

/** Words that name a category wherever they occur, as in the set "1989 Upper Deck Baseball". */
const NAME_PATTERNS: CategoryPatterns = [
  ['pokemon', /pok[eé]mon/i],
  ['mtg', /\bmtg\b|magic\W+the gathering/i],
  ['yugioh', /yu\W?gi\W?oh/i],
  ['baseball', /baseball|\bmlb\b/i],
  ['basketball', /basketball|\bw?nba\b/i],
  ['soccer', /soccer|\b(?:fifa|uefa|mls)\b|premier league/i],
  ['football', /football|\bnfl\b/i],
  ['hockey', /hockey|\bnhl\b/i],
];

/** Words that name a category only in a category column: "Final Fantasy" is also a Magic set. */
const COLUMN_PATTERNS: CategoryPatterns = [
  ...NAME_PATTERNS,
  ['mtg', /^magic\b/i],
  ['pokemon', /^(?:ptcg|pkmn)$/i],
  ['yugioh', /^ygo$/i],
  [
    'other_tcg',
    /other.t|non.?sport|lorcana|one piece|digimon|dragon ball|flesh (?:and|&) blood|star wars|wei(?:ss|ß)|vanguard|final fantasy|metazoo|marvel|union arena/i,
  ],
  [
    'other_sport',
    /(?:other|multi).?sport|golf|tennis|boxing|wrestling|racing|nascar|formula|cricket|rugby|\b(?:wwe|ufc|mma|f1)\b/i,
  ],
];

/** Headers that only one game's files have. */
const SIGNATURE_HEADERS: readonly (readonly [Category, string[]])[] = [
  [
    'mtg',
    parseHeaderList(`scryfall id, scryfall uuid, oracle id, multiverse id, mvid, mtgo id, mtgjson id, manabox id,
      cardsphere id, mana cost, mana value, cmc, color identity, tradelist count, sideboarded`),
  ],
  [
    'pokemon',
    parseHeaderList('pokemon, pokemon name, pokedex number, pokedex'),
  ],
  ['yugioh', parseHeaderList('passcode, konami id')],
];

/** Cell values that are typical of one game: rarities, finishes, number formats and staple cards. */
const VALUE_PATTERNS: CategoryPatterns = [
  [
    'mtg',
    /^(?:mythic(?: ?rare)?|plains|island|swamp|mountain|forest|sol ring)$|\w \/\/ \w|^magic (?!ruler|johnson)\w|^(?:core set|commander) 20|^modern (?:horizons|masters)/i,
  ],
  [
    'pokemon',
    /^(?:reverse holo(?:foil)?|rare holo|holo rare|(?:special )?illustration rare)$|\w (?:vmax|vstar|gx)$|^(?:pikachu|charizard)\b/i,
  ],
  ['yugioh', /^[A-Z][A-Z0-9]{2,3}-EN[A-Z\d]\d{2}$/],
];
/** A guess needs typical values in this share of the rows, and at least this many. */
const MIN_EVIDENCE_SHARE = 0.02;
const MIN_EVIDENCE_COUNT = 3;
/** A guess needs this share of all typical values, so that a mixed collection gets none. */
const MIN_AGREEMENT_SHARE = 0.9;
/** The part of the file that a guess reads. */
const GUESS_ROW_COUNT = 2000;
const GUESS_COLUMN_COUNT = 40;

function matchCategory(
  patterns: CategoryPatterns,
  text: string,
): Category | null {
  return text === ''
    ? null
    : (patterns.find(([, pattern]) => pattern.test(text))?.[0] ?? null);
}

/** Returns the category that the headers show for the whole file, or null. */
export function findFileCategory(columnMap: ColumnMap): Category | null {
  return (
    SIGNATURE_HEADERS.find(([, keys]) => columnMap.hasAnyHeader(keys))?.[0] ??
    null
  );
}

/** Returns the category that the file shows for a row, or null. */
export function findRowCategory(
  columnMap: ColumnMap,
  row: TableRow,
  fileCategory: Category | null,
): Category | null {
  return (
    matchCategory(COLUMN_PATTERNS, columnMap.readField(row, 'category')) ??
    fileCategory ??
    matchCategory(NAME_PATTERNS, columnMap.readField(row, 'setName')) ??
    matchCategory(NAME_PATTERNS, columnMap.readField(row, 'manufacturer'))
  );
}

/** Returns the game that the file's values suggest, or null. The user can override it. */
export function guessCategory(rows: readonly TableRow[]): Category | null {
  const sampleRows = rows.slice(0, GUESS_ROW_COUNT);
  const votes = sampleRows.flatMap(({cells}) =>
    VALUE_PATTERNS.filter(([, pattern]) =>
      cells
        .slice(0, GUESS_COLUMN_COUNT)
        .some(cell => pattern.test(cell.trim())),
    ),
  );
  const minVoteCount = Math.max(
    MIN_EVIDENCE_COUNT,
    MIN_EVIDENCE_SHARE * sampleRows.length,
    MIN_AGREEMENT_SHARE * votes.length,
  );
  return (
    VALUE_PATTERNS.find(
      entry => votes.filter(vote => vote === entry).length >= minVoteCount,
    )?.[0] ?? null
  );
}
