import {type CardFields, EMPTY_FIELDS} from '../CardReading';
import type {CardSet} from '../facts/parseFacts';
import {
  FIRST_POKEMON_SET_CODE_YEAR,
  JAPANESE_POKEMON_SETS,
  POKEMON_PROMO_SETS,
  POKEMON_SETS,
  WIZARDS_SETS,
} from '../facts/pokemonSets';
import {type CardLine, joinLines, type SideReading} from '../SideReading';
import {detectLanguage, LANGUAGES_BY_CODE} from '../text/detectLanguage';
import {
  findFractionNumbers,
  findLatestYear,
  findSetByCode,
  findSetsBySize,
  removeDuplicates,
  sortBySetSize,
} from '../text/printedFields';
import {computeSubstringDistance, createCodeKey} from '../text/textKeys';
import {FOOTER_TOP, getFooterLines} from './findTitles';
import {
  findPokedexNames,
  findPokemonNames,
  POKEDEX_NUMBER_PATTERN,
} from './pokemonNames';

const WIZARDS_NOTICE_PATTERN = /Wiz|\d{3} ?W[ia]|95\W{0,2}96\W{0,2}98/;
const FIRST_WESTERN_YEAR = 1999;
// Media Factory published the Japanese game before this year.
const FIRST_POKEMON_COMPANY_YEAR = 2003;
// "PAL EN", after the regulation mark. The language's two small letters are often misread.
const WESTERN_CODE_PATTERN =
  /(?:^|[^A-Z]|\b[D-J])([A-Z][A-Z0-9]{2}) ?(?:(E[NMWH]|FR|DE|IT|ES|PT)|[EN]? ?(?=\d{3}\/))(?![A-Za-z])/;
// English cards of 2003 to 2007 have an id such as "S3Y-SDT-1UU" in the same position.
const JAPANESE_CODE_PATTERN =
  /^(?!\w{3}[- ]?\w{3}-)\W*[A-J]? ?((?:[S5][VYM]|S|M)\d{1,2}[A-Z+]?)/i;
const SUBSET_NUMBER_PATTERN = /(TG|GG|SV|RC|H) ?(\d{1,3}) ?\/ ?\1 ?(\d{2,3})/;
const PROMO_NUMBER_PATTERN =
  /\b(SWSH|HGSS|SM|XY|BW|DP) ?(\d{2,3})\b(?![ a-z]*\/)|(SVP|MEP)\D{0,60}(\d{3})(?!\d)/;
const JAPANESE_PROMO_PATTERN = /\d{3} ?\/ ?((?:S[VM]?|XY|BW|M)-P)/;
const MAX_CODE_CENTER_X = 0.4;
const MAX_CODE_LINE_LENGTH = 24;
const MIN_LATIN_NAME_CONFIDENCE = 0.6;

function findWesternLanguage(
  codeLines: CardLine[],
  textLanguage: string | null,
): string | null {
  const languageCode = codeLines
    .map(line => WESTERN_CODE_PATTERN.exec(line.text)?.[2])
    .find(Boolean);
  return (
    LANGUAGES_BY_CODE[languageCode ?? ''] ??
    (textLanguage === 'Japanese' ? null : textLanguage)
  );
}

function findCodes(lines: CardLine[], pattern: RegExp): string[] {
  return removeDuplicates(
    lines.flatMap(line => pattern.exec(line.text)?.[1].toUpperCase() ?? []),
  );
}

function readPromoNumber(
  text: string,
): {cardNumber: string; set?: CardSet} | null {
  const match = PROMO_NUMBER_PATTERN.exec(text);
  if (match === null) {
    const cardNumber = (SUBSET_NUMBER_PATTERN.exec(text) ??
      JAPANESE_PROMO_PATTERN.exec(text))?.[0];
    return cardNumber ? {cardNumber: cardNumber.replace(/ /g, '')} : null;
  }
  return {
    cardNumber: match[4] ?? match[1] + match[2],
    set: findSetByCode(POKEMON_PROMO_SETS, [match[1] ?? match[3]]),
  };
}

/** Among sets of the right size, prefers those whose code is within one error of a footer line. */
function narrowByCode(sets: CardSet[], codeLines: CardLine[]): CardSet[] {
  const lineKeys = codeLines.map(line =>
    createCodeKey(line.text.replace(/\d{3} ?\/.*/, '')),
  );
  const distances = sets.map(set =>
    Math.min(
      2,
      ...lineKeys.map(key =>
        computeSubstringDistance(createCodeKey(set.code), key),
      ),
    ),
  );
  const minDistance = Math.min(...distances);
  return sets.some(set => set.code.length < 3)
    ? sets
    : sets.filter((_set, index) => distances[index] === minDistance);
}

function getCodeLines(lines: CardLine[]): CardLine[] {
  return lines.filter(
    line =>
      line.centerY > FOOTER_TOP &&
      line.centerX < MAX_CODE_CENTER_X &&
      line.text.length <= MAX_CODE_LINE_LENGTH,
  );
}

/** Tests for a set code or promo number in the form that only Japanese and other Asian printings have. */
export function hasJapaneseFooter(lines: CardLine[]): boolean {
  return getCodeLines(lines).some(
    ({text}) =>
      JAPANESE_PROMO_PATTERN.test(text) ||
      (JAPANESE_CODE_PATTERN.test(text) &&
        ![
          WESTERN_CODE_PATTERN,
          PROMO_NUMBER_PATTERN,
          SUBSET_NUMBER_PATTERN,
        ].some(pattern => pattern.test(text))),
  );
}

function findSet(
  sets: CardSet[],
  sizedSets: CardSet[],
  setCodes: string[],
): CardSet | undefined {
  const isJapanese = sets === JAPANESE_POKEMON_SETS;
  const codedSets = sets.filter(
    set => isJapanese || (set.year ?? 0) >= FIRST_POKEMON_SET_CODE_YEAR,
  );
  // A legible Western code that is not in the table is a newer set, whatever its size.
  const isSizeConclusive =
    sizedSets.length === 1 && (isJapanese || setCodes.length === 0);
  return (
    findSetByCode(sizedSets, setCodes) ??
    (isSizeConclusive ? sizedSets[0] : findSetByCode(codedSets, setCodes))
  );
}

export function readPokemonFields(front: SideReading): CardFields {
  const footerLines = getFooterLines(front);
  const footerText = joinLines(footerLines);
  const codeLines = getCodeLines(footerLines);
  const names = findPokemonNames(front.lines);
  const textLanguage = detectLanguage(front.lines);
  const isJapanese =
    names.every(name => name.confidence < MIN_LATIN_NAME_CONFIDENCE) &&
    (textLanguage === 'Japanese' || hasJapaneseFooter(footerLines));
  const hasWizardsNotice =
    !isJapanese && WIZARDS_NOTICE_PATTERN.test(footerText);
  const westernSets = hasWizardsNotice ? WIZARDS_SETS : POKEMON_SETS;
  const sets = isJapanese ? JAPANESE_POKEMON_SETS : westernSets;

  const setCodes = isJapanese
    ? [JAPANESE_PROMO_PATTERN, JAPANESE_CODE_PATTERN]
        .flatMap(pattern => findCodes(codeLines, pattern))
        .map(code =>
          code.replace(/^[S5][VY]/, 'SV').replace(/(?<=[2-9])0$/, 'D'),
        )
    : findCodes(codeLines, WESTERN_CODE_PATTERN);
  const promo = readPromoNumber(
    joinLines(
      [...footerLines].sort((first, second) => first.centerX - second.centerX),
    ),
  );
  const fractionNumbers = findFractionNumbers(footerLines);
  const noticeYear = findLatestYear(footerLines);
  // Early notices start with the video game's years, 1995 to 1998.
  const printedYear =
    noticeYear !== null && noticeYear >= FIRST_WESTERN_YEAR ? noticeYear : null;
  const sizedSets = narrowByCode(
    findSetsBySize(sets, fractionNumbers, printedYear),
    codeLines,
  );
  const isPromo = promo !== null && fractionNumbers.length === 0;
  const set = isPromo ? promo.set : findSet(sets, sizedSets, setCodes);
  const year = set?.year ?? printedYear;
  const isWizardsCard =
    hasWizardsNotice || (set !== undefined && WIZARDS_SETS.includes(set));
  const isEarlyJapanese =
    isJapanese &&
    (year === null
      ? POKEDEX_NUMBER_PATTERN.test(footerText)
      : year < FIRST_POKEMON_COMPANY_YEAR);
  const laterManufacturer = isEarlyJapanese
    ? 'Media Factory'
    : 'The Pokémon Company';
  return {
    ...EMPTY_FIELDS,
    names: isJapanese ? findPokedexNames(front.lines) : names,
    year,
    setName: set?.name ?? null,
    manufacturer: isWizardsCard ? 'Wizards of the Coast' : laterManufacturer,
    language: isJapanese
      ? 'Japanese'
      : findWesternLanguage(codeLines, textLanguage),
    cardNumbers: isPromo
      ? [promo.cardNumber]
      : sortBySetSize(fractionNumbers, set ? [set] : sizedSets),
    setCodes:
      set && (isJapanese || setCodes.length > 0) ? [set.code] : setCodes,
    likelySets: set ? [set] : sizedSets,
  };
}
