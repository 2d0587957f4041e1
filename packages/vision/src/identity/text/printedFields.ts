import type {NameCandidate} from '../CardReading';
import type {CardSet} from '../facts/parseFacts';
import type {CardLine} from '../SideReading';
import {formatTitle} from './formatName';
import {createCodeKey, createTextKey} from './textKeys';

const YEAR_PATTERN = /(?<![1-9])(?:19[3-9]\d|20[0-4]\d)(?!\d)/g;
const MAX_NAME_COUNT = 5;
const COPYRIGHT_OWNER_PATTERN =
  /(?:19|20)\d\d,? ?(?:THE )?([A-Z][\w&' -]{2,30}?(?: GAMES\b|(?=,? (?:(?:TRADING )?CARDS?\b|COMPANY|CORP|INC\b|LLC|LTD))))/i;

/** Reads O as 0 and l or I as 1 where they stand among digits. */
export function repairDigits(text: string): string {
  return text.replace(
    /(?<![A-Za-z])(?:[Oo]|[lIL](?=9\d\d))?\d(?:[\dOolI]*\d)?(?:[Oo](?![A-Za-z]))?|\d[Oo]\d/g,
    digits => digits.replace(/[Oo]/g, '0').replace(/[lIL]/g, '1'),
  );
}

/** Returns the latest year of the first line that has one; a notice such as "1993-2012" ends with the printing year. */
export function findLatestYear(lines: CardLine[]): number | null {
  const years = lines
    .map(line => repairDigits(line.text).match(YEAR_PATTERN))
    .find(Boolean);
  return years ? Math.max(...years.map(Number)) : null;
}

/** Returns the company named in a notice such as "© 2024 Larkspur Card Company". */
export function findCopyrightOwner(lines: CardLine[]): string | null {
  const owner = lines
    .map(line => COPYRIGHT_OWNER_PATTERN.exec(line.text)?.[1])
    .find(Boolean);
  return owner ? formatTitle(owner) : null;
}

export function removeDuplicates<Item>(items: Item[]): Item[] {
  return [...new Set(items)];
}

/** Returns each distinct "number/set size" in `lines`. Power and toughness, such as "4/4", have no such set size. */
export function findFractionNumbers(lines: CardLine[]): string[] {
  return removeDuplicates(
    lines.flatMap(line =>
      [
        ...repairDigits(line.text).matchAll(
          /(\d{1,3})\W? ?\/ ?([0-4]\d\d|[1-9]\d)/g,
        ),
      ].map(([, numerator, denominator]) => `${numerator}/${denominator}`),
    ),
  );
}

/** Returns the denominator of a printed card number. */
export function parseSetSize(cardNumber: string): number | null {
  const denominator = /\/(\d+)$/.exec(cardNumber)?.[1];
  return denominator === undefined ? null : Number(denominator);
}

export function findSetByCode(
  sets: CardSet[],
  codes: string[],
): CardSet | undefined {
  return codes
    .map(code =>
      sets.find(set => createCodeKey(set.code) === createCodeKey(code)),
    )
    .find(Boolean);
}

/** Returns the sets of the printed size, narrowed to `year` when any of them is from that year. */
export function findSetsBySize(
  sets: CardSet[],
  cardNumbers: string[],
  year: number | null,
): CardSet[] {
  const sizedSets = cardNumbers.flatMap(cardNumber =>
    sets.filter(
      set => set.size !== null && set.size === parseSetSize(cardNumber),
    ),
  );
  if (year === null) {
    return removeDuplicates(sizedSets);
  }
  const datedSets = sizedSets.filter(set => set.year === year);
  // A set released early in a year can carry the previous year's copyright.
  return removeDuplicates(
    datedSets.length > 0
      ? datedSets
      : sizedSets.filter(set => set.year === year + 1),
  );
}

/** Moves the readings of a card number whose denominator is the size of one of `sets` to the front. */
export function sortBySetSize(
  cardNumbers: string[],
  sets: CardSet[],
): string[] {
  return removeDuplicates([
    ...cardNumbers.filter(cardNumber =>
      sets.some(set => set.size === parseSetSize(cardNumber)),
    ),
    ...cardNumbers,
  ]);
}

/** Keeps the first of each distinct name in `names`, which are ordered best first. */
export function selectDistinctNames(names: NameCandidate[]): NameCandidate[] {
  const keys = names.map(name => createTextKey(name.text));
  return names
    .filter((_name, index) => keys.indexOf(keys[index]) === index)
    .slice(0, MAX_NAME_COUNT);
}
