import {
  type CardFields,
  EMPTY_FIELDS,
  type NameCandidate,
} from '../CardReading';
import type {OtherGame} from '../facts/otherGames';
import type {CardLine, SideReading} from '../SideReading';
import {detectLanguage} from '../text/detectLanguage';
import {
  findCopyrightOwner,
  findFractionNumbers,
  findLatestYear,
  findSetByCode,
  removeDuplicates,
  selectDistinctNames,
} from '../text/printedFields';
import {
  createTitleCandidate,
  findTitleLines,
  findTitles,
  getFooterLines,
} from './findTitles';

const TYPE_LINE_PATTERN =
  /^\W*(CHARACTER|LEADER|EVENT|STAGE|(CHAMPION ?)?UNIT\b.*|SPELL|GEAR|LEGEND|UPGRADE|GROUND|SPACE|ACTION|ITEM|LOCATION|SONG|ACTION\W+SONG|(STORY|DREAM|FLOOD)BORN.*)\W*$/i;

function findSubtitleLine(
  title: CardLine,
  lines: CardLine[],
  {widthMm, heightMm}: SideReading,
): CardLine | undefined {
  return lines.find(line => {
    const offsetMm = (line.centerY - title.centerY) * heightMm;
    return (
      offsetMm > 0.4 * title.heightMm &&
      offsetMm < 1.15 * title.heightMm &&
      Math.abs(line.centerX - title.centerX) * widthMm <
        Math.max(line.lengthMm, title.lengthMm) / 2 &&
      line.heightMm < title.heightMm &&
      /^\W?\p{Lu}.*\p{L}{2}/u.test(line.text)
    );
  });
}

function findNames(front: SideReading, game: OtherGame): NameCandidate[] {
  const lines = front.lines.filter(line => !TYPE_LINE_PATTERN.test(line.text));
  const titleLines = findTitleLines(lines, game.nameRange).map(line => ({
    line,
    subtitleLine: game.hasSubtitle
      ? findSubtitleLine(line, lines, front)
      : undefined,
  }));
  // A long subtitle can look more prominent than the short name above it.
  titleLines.sort(
    (first, second) =>
      Number(second.subtitleLine !== undefined) -
      Number(first.subtitleLine !== undefined),
  );
  return selectDistinctNames(
    titleLines.map(({line, subtitleLine}) => {
      const parts = [line, subtitleLine]
        .filter(part => part !== undefined)
        .map(createTitleCandidate);
      return {
        text: parts.map(part => part.text).join(' - '),
        confidence: Math.min(...parts.map(part => part.confidence)),
      };
    }),
  );
}

/** Reads a card of one of the smaller games from the layout in its `OtherGame` entry. */
export function readOtherGameFields(
  front: SideReading,
  game: OtherGame,
): CardFields {
  const footerLines = front.lines.filter(line => line.centerY > 0.75);
  const numbers = footerLines
    .map(
      line =>
        game.numberPattern.exec(line.text.toUpperCase().replace('*/', '/'))
          ?.groups,
    )
    .filter(groups => groups !== undefined);
  const setCodes = removeDuplicates(
    numbers.map(groups => groups.setCode).filter(Boolean),
  );
  const set = findSetByCode(game.sets, setCodes);
  return {
    ...EMPTY_FIELDS,
    names: findNames(front, game),
    year: set?.year ?? findLatestYear(getFooterLines(front)),
    // The category alone does not say which game this is.
    setName: set?.name ?? [game.title, setCodes[0]].filter(Boolean).join(' '),
    manufacturer: game.manufacturer,
    language: detectLanguage(front.lines),
    cardNumbers: removeDuplicates(
      numbers.map(groups => groups.cardNumber.replace(/^0P/, 'OP')),
    ),
    setCodes,
  };
}

/** Reads a game without an entry by the layout that most games share: name on top, number and copyright below. */
export function readUnlistedGameFields(front: SideReading): CardFields {
  const footerLines = getFooterLines(front);
  return {
    ...EMPTY_FIELDS,
    names: findTitles(front.lines),
    year: findLatestYear(footerLines),
    manufacturer: findCopyrightOwner(footerLines),
    language: detectLanguage(front.lines),
    cardNumbers: findFractionNumbers(footerLines),
  };
}
