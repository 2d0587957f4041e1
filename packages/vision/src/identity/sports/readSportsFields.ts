import {type CardFields, EMPTY_FIELDS} from '../CardReading';
import {TOPPS_SET_NAMES_BY_PREFIX} from '../facts/products';
import {FRANCHISES, GENERIC_NICKNAMES} from '../facts/teams';
import {type CardLine, joinLines, type SideReading} from '../SideReading';
import {detectLanguage} from '../text/detectLanguage';
import {containsWords, createPhrase} from '../text/phrases';
import {findLatestYear, repairDigits} from '../text/printedFields';
import {findCardNumbers} from './findCardNumbers';
import {findPlayerNames} from './findPlayerNames';
import {findProduct, isLegalLine} from './findProduct';

const NICKNAMES = FRANCHISES.filter(
  ({nickname}) => !GENERIC_NICKNAMES.has(nickname),
).map(({nickname}) => createPhrase(nickname));
const SEASON_PATTERN = /((?:19|20)(\d\d)) ?[-/]? ?(?:19|20)?(\d\d)(?!\d)/;
const LOGO_YEAR_PATTERN =
  /^(?:(?:FLEER|DONRUSS|SCORE|LEAF|TOPPS|ULTRA|BOWMAN)\W{0,2}([89]\d)|\W?([89]\d) ?(?:FLEER|DONRUSS|ULTRA))$/im;
const VARIANT_PATTERNS: [RegExp, string][] = [
  [/^SUPERFRACTOR$/im, 'Superfractor'],
  [/^REFRACTOR$/im, 'Refractor'],
  [/AUTOGRAPH|^\W?(?:\w+ )?SIGNATURES\W?$/im, 'Autograph'],
  [/(?:GAME|PLAYER|EVENT)[- ]?(?:USED|WORN)|MEMORABILIA|RELIC CARD/i, 'Relic'],
];

/** Returns the first year of a season such as "2024-25", by which hobby catalogs date a release. */
function findSeasonYear(lines: CardLine[]): number | null {
  const season = lines
    .map(line => SEASON_PATTERN.exec(repairDigits(line.text)))
    .find(
      match =>
        match !== null && (Number(match[2]) + 1) % 100 === Number(match[3]),
    );
  return season ? Number(season[1]) : null;
}

/** Statistics, biographies and headlines also hold years, so only legal lines and logos count. */
function findReleaseYear(front: SideReading, lines: CardLine[]): number | null {
  const legalLines = lines.filter(isLegalLine);
  const logoYear = LOGO_YEAR_PATTERN.exec(joinLines(front.lines))
    ?.slice(1)
    .find(Boolean);
  return (
    findSeasonYear(legalLines) ??
    findLatestYear(legalLines) ??
    findSeasonYear(
      front.lines.filter(line => line.text.length <= '2024-2025'.length),
    ) ??
    (logoYear ? 1900 + Number(logoYear) : null)
  );
}

function findSerialNumber(lines: CardLine[]): string | null {
  const match = lines
    .map(line => /^(\d{1,4}) ?\/ ?(\d{1,4})$/.exec(line.text))
    .find(parts => {
      const [index, printRun] = [Number(parts?.[1]), Number(parts?.[2])];
      // "91/92" is a season.
      return (
        index >= 1 &&
        index <= printRun &&
        (printRun !== index + 1 || printRun % 5 === 0 || printRun === 99)
      );
    });
  return match ? `${match[1]}/${match[2]}` : null;
}

/** Reads a sports or entertainment card: a name on either side, and number, year and maker mostly on the back. */
export function readSportsFields(
  front: SideReading,
  back: SideReading | null,
): CardFields {
  const sides = back === null ? [front] : [front, back];
  const lines = sides.flatMap(side => side.lines);
  const text = joinLines(lines);
  const phrase = createPhrase(text);
  const year = findReleaseYear(front, lines);
  const {manufacturer, setName} = findProduct(sides, year);
  // A number on the front is a jersey number far more often than the card's.
  const cardNumbers = findCardNumbers(back?.lines ?? []);
  const prefixSetName = TOPPS_SET_NAMES_BY_PREFIX.get(
    cardNumbers.at(0)?.split(/[-\d]/)[0] ?? '',
  );
  return {
    ...EMPTY_FIELDS,
    manufacturer,
    setName: (manufacturer === 'Topps' ? prefixSetName : undefined) ?? setName,
    names: findPlayerNames(sides),
    year,
    variant:
      VARIANT_PATTERNS.filter(([pattern]) => pattern.test(text))
        .map(([, name]) => name)
        .join(', ') || null,
    language: detectLanguage(lines),
    cardNumbers,
    serialNumber: findSerialNumber(lines),
    hasTeamName: NICKNAMES.some(nickname => containsWords(phrase, nickname)),
    isRookie: /^RC$|R[O0]{2}[KH]IE/im.test(joinLines(front.lines)),
  };
}
