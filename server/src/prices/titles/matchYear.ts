import type {CardIdentity, Category} from '@mintgauge/core';
import type {FieldMatch} from './matchNumber';

/** Sports whose sets are named for a season that spans two years. */
const SEASON_CATEGORIES: readonly Category[] = [
  'basketball',
  'hockey',
  'soccer',
];

/** The year of an honour, as in "HOF 2007" or "2020 MVP". */
const HONOUR_YEAR_PATTERN =
  /(?<=\d\d.*)(?:\b(?:hof|class of) (?:19|20)\d\d\b|\b(?:19|20)\d\d (?:[an]l |nba |nfl |nhl |sb |ws )?(?:mvp|roy|hof|champs?|champions?|super bowl|world series)\b)/g;
/** After "#", "/" or a lone asterisk, four digits are a card number, a print run or a stock code. */
const FULL_YEAR_PATTERN =
  /(?<![#/\w]|\s\*)(18[6-9]\d|19\d\d|20[0-4]\d)(?:[-/](?:19|20)?(\d\d?))?(?!\d)/g;
const SHORT_YEAR_PATTERN =
  /(?<![#/\w.-])(?:(\d\d)[-/](\d\d)|'(\d\d))(?![\w/])/g;

/** Compares the years in a title with the card's. A second year marks a later tribute, as "2018 Topps 1983" does. */
export function matchYear(
  foldedTitle: string,
  {category, year}: CardIdentity,
): FieldMatch {
  if (year === null) {
    return 'absent';
  }
  const text = foldedTitle.replace(HONOUR_YEAR_PATTERN, ' ');
  const lastYear = SEASON_CATEGORIES.includes(category) ? year + 1 : year;
  const fullYears = [...text.matchAll(FULL_YEAR_PATTERN)];
  if (fullYears.length > 0) {
    const isEachExpected = fullYears.every(
      ([, start, end]) =>
        Number(start) >= (end ? year - 1 : year) &&
        Number(start) <= (end ? year : lastYear),
    );
    return isEachExpected ? 'match' : 'conflict';
  }
  const hasShortYear = [...text.matchAll(SHORT_YEAR_PATTERN)].some(
    ([, start, , single]) => Number(start ?? single) === year % 100,
  );
  return hasShortYear ? 'match' : 'absent';
}
