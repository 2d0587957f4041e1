import {
  type CardFields,
  EMPTY_FIELDS,
  type NameCandidate,
} from '../CardReading';
import {CLASSIC_MAGIC_NAMES} from '../facts/classicCardNames';
import {
  CODED_MAGIC_SETS,
  EARLY_MAGIC_SETS,
  MAGIC_LIST_SET_NAME,
  NUMBERED_MAGIC_SETS,
} from '../facts/magicSets';
import type {CardSet} from '../facts/parseFacts';
import {type CardLine, joinLines, type SideReading} from '../SideReading';
import {detectLanguage, LANGUAGES_BY_CODE} from '../text/detectLanguage';
import {
  findFractionNumbers,
  findLatestYear,
  findSetByCode,
  findSetsBySize,
  removeDuplicates,
  repairDigits,
  selectDistinctNames,
} from '../text/printedFields';
import {computeSimilarity, createTextKey} from '../text/textKeys';
import {findTitles, getFooterLines} from './findTitles';

// "FIN • EN"; a foil has a star in place of the dot.
const SET_LINE_PATTERN = new RegExp(
  `^.{0,2}?([A-Z0-9]{3})([^A-Za-z0-9]{0,3})(${Object.keys(LANGUAGES_BY_CODE).join('|')})`,
);
// "R 0083" since 2023; before that, "312 R" for a number above the set size.
const PLAIN_NUMBER_PATTERN =
  /^\W*(?:[CURMLSPT] ?(\d{4})|(\d{3,4}) ?[CURMLSPT]?$)/;
const MAX_COLLECTOR_LINE_CENTER_X = 0.4;
const MIN_COLLECTOR_LINE_CENTER_Y = 0.91;
const MIN_CLASSIC_NAME_SIMILARITY = 0.82;
const CLASSIC_NAME_CONFIDENCE = 0.75;
// Only Alpha was cut with a larger die. It measures about 4.5 mm, and other sets 2 to 3.9 mm.
const MIN_ALPHA_CORNER_RADIUS_MM = 4.2;
const ILLUSTRATOR_PATTERN = /^\W*[A-Z1]?[Il1]{1,3}u?s[.,]/im;

function findPlainNumbers(collectorLines: CardLine[]): string[] {
  return collectorLines.flatMap(line => {
    const match = PLAIN_NUMBER_PATTERN.exec(repairDigits(line.text));
    return match ? [String(Number(match[1] ?? match[2]))] : [];
  });
}

/** Cards from before 1998 have no number. The copyright year, or its absence, and the border narrow their set. */
function findEarlySets(front: SideReading, year: number | null): CardSet[] {
  const borderColor = front.magicFrame?.borderColor ?? null;
  if (
    year === null &&
    !ILLUSTRATOR_PATTERN.test(joinLines(getFooterLines(front)))
  ) {
    return [];
  }
  const hasAlphaCorners =
    (front.magicFrame?.cornerRadiusMm ?? 0) >= MIN_ALPHA_CORNER_RADIUS_MM;
  const rankSet = ({code}: CardSet): number =>
    Number(hasAlphaCorners && code !== 'LEA');
  return [...EARLY_MAGIC_SETS]
    .sort((first, second) => rankSet(first) - rankSet(second))
    .filter(
      set =>
        set.printedYear === year &&
        (borderColor ?? set.borderColor) === set.borderColor,
    );
}

function correctClassicName({
  text,
  confidence,
}: NameCandidate): NameCandidate[] {
  const key = createTextKey(text);
  const name = CLASSIC_MAGIC_NAMES.find(
    classicName =>
      computeSimilarity(createTextKey(classicName), key) >=
      MIN_CLASSIC_NAME_SIMILARITY,
  );
  return name === undefined
    ? []
    : [{text: name, confidence: Math.max(confidence, CLASSIC_NAME_CONFIDENCE)}];
}

export function readMagicFields(front: SideReading): CardFields {
  const footerLines = getFooterLines(front);
  const collectorLines = footerLines.filter(
    line =>
      line.centerX < MAX_COLLECTOR_LINE_CENTER_X &&
      line.centerY > MIN_COLLECTOR_LINE_CENTER_Y,
  );
  const setLines = collectorLines
    .map(line => SET_LINE_PATTERN.exec(line.text))
    .filter(match => match !== null);
  const setCodes = removeDuplicates(setLines.map(match => match[1]));
  const cardNumbers = removeDuplicates([
    ...findFractionNumbers(footerLines),
    ...findPlainNumbers(collectorLines),
  ]);
  const year = findLatestYear(footerLines);
  const set = findSetByCode(CODED_MAGIC_SETS, setCodes);
  const likelySets =
    cardNumbers.length > 0
      ? findSetsBySize(
          [...NUMBERED_MAGIC_SETS, ...CODED_MAGIC_SETS],
          cardNumbers,
          year,
        )
      : findEarlySets(front, year);
  const titles = findTitles(front.lines);
  const isListReprint = front.magicFrame?.hasListSymbol ?? false;
  return {
    ...EMPTY_FIELDS,
    names:
      setLines.length > 0
        ? titles
        : selectDistinctNames([
            ...titles.flatMap(correctClassicName),
            ...titles,
          ]),
    // A reprint in The List keeps the copyright year of its original.
    year: isListReprint ? null : (set?.year ?? year),
    setName: isListReprint ? MAGIC_LIST_SET_NAME : (set?.name ?? null),
    manufacturer: 'Wizards of the Coast',
    variant: setLines.some(match => match[2].includes('★')) ? 'Foil' : null,
    language:
      setLines.length > 0
        ? LANGUAGES_BY_CODE[setLines[0][3]]
        : detectLanguage(front.lines),
    cardNumbers,
    setCodes,
    likelySets: set === undefined ? likelySets : [],
  };
}
