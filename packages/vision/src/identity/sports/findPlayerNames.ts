import {computeSigmoid} from '../../math';
import type {NameCandidate} from '../CardReading';
import {type Athlete, ATHLETES} from '../facts/athletes';
import {
  GIVEN_NAMES,
  NON_NAME_WORDS,
  POSITION_ABBREVIATIONS,
} from '../facts/cardVocabulary';
import {BRANDS, PRODUCT_LINES} from '../facts/products';
import {FRANCHISES, NATIONAL_TEAMS, SOCCER_CLUBS} from '../facts/teams';
import {type CardLine, joinLines, type SideReading} from '../SideReading';
import {formatPersonName} from '../text/formatName';
import {containsPhrase, createPhrase, type Phrase} from '../text/phrases';
import {selectDistinctNames} from '../text/printedFields';
import {
  applyPrintedSuffix,
  computeSimilarity,
  createPersonKey,
  createTextKey,
  splitWords,
} from '../text/textKeys';
import {pairAdjacentLines} from './pairAdjacentLines';

/** Log-odds that a run of words is the player's name. */
const SCORES = {
  base: -0.9,
  knownAthlete: 4,
  givenName: 2,
  otherSideHasName: 2,
  otherSideHasSurname: 1,
  singleWord: -2.5,
  extraWord: -1.2,
  nonNameWord: -2.5,
  teamOrProductWord: -0.8,
  fragment: -1.5,
  restoredSpace: -1.2,
  captionComma: 2.5,
  perLetter: 0.03,
  perHeightMm: 0.12,
  perConfidence: 14,
};
const REFERENCE_CONFIDENCE = 0.97;
const MAX_SCORED_HEIGHT_MM = 6;
const MIN_NAME_SCORE = -2;
const MAX_NAME_WORD_COUNT = 4;
const MIN_SPACED_LETTER_COUNT = 3;
const MAX_MEAN_FRAGMENT_LENGTH = 2.4;
const MIN_FUZZY_KEY_LENGTH = 8;
const MAX_CONFIDENCE = 0.98;
const MIN_ATHLETE_SIMILARITY = 0.8;
const SEPARATOR_PATTERN = /[·•|/:;()®™★]|,(?! ?[JS]R\b)| [-—]+ ?|[-—]+ /i;
const NAME_WORD_PATTERN =
  /^(?:\p{Lu}[A-Za-zÀ-ū.'’-]{0,30}|da|de|del|di|dos|la|van|von|der)$/u;
// A line of biographical data names places and schools, not the player.
const BIOGRAPHY_PATTERN =
  /^(BORN|HOME|COLLEGE|DRAFTED|ACQ|SIGNED|RESIDE|BIRTH|SCHOOL|PHOTO)/i;

const TEAM_AND_PRODUCT_NAMES = [
  ...FRANCHISES.flatMap(({nickname, locations}) => [
    nickname,
    ...locations,
    ...locations.map(location => `${location} ${nickname}`),
  ]),
  ...SOCCER_CLUBS,
  ...NATIONAL_TEAMS,
  ...BRANDS.map(brand => brand.name),
  ...PRODUCT_LINES.map(product => product.phrase),
];
const TEAM_AND_PRODUCT_KEYS = [
  ...new Set(TEAM_AND_PRODUCT_NAMES.map(createTextKey)),
];
const TEAM_AND_PRODUCT_WORDS = new Set([
  ...TEAM_AND_PRODUCT_NAMES.flatMap(splitWords),
  ...TEAM_AND_PRODUCT_KEYS,
]);
const NON_NAME_KEYS = new Set(NON_NAME_WORDS.map(createTextKey));
const POSITION_KEYS = new Set(POSITION_ABBREVIATIONS);
const GIVEN_NAME_KEYS = new Set(GIVEN_NAMES.map(createTextKey));
const ATHLETE_KEYS = ATHLETES.map(athlete => ({
  athlete,
  key: createPersonKey(athlete.name),
}));

/** Returns the well-known athlete whose name is at least `minSimilarity` like `name`. */
export function findAthlete(
  name: string,
  minSimilarity = 1,
): Athlete | undefined {
  const nameKey = createPersonKey(name);
  return (
    ATHLETE_KEYS.find(({key}) => key === nameKey) ??
    ATHLETE_KEYS.find(
      ({key}) =>
        key.length >= MIN_FUZZY_KEY_LENGTH &&
        computeSimilarity(key, nameKey) >= minSimilarity,
    )
  )?.athlete;
}

function isCaptionWord(word: string): boolean {
  const key = createTextKey(word);
  return (
    !/^\p{L}{2}/u.test(key) ||
    /\d/.test(key) ||
    NON_NAME_KEYS.has(key) ||
    POSITION_KEYS.has(key) ||
    TEAM_AND_PRODUCT_WORDS.has(key)
  );
}

/** Restores the space of a reading such as "CLAYTONKERSHAW". */
function splitGivenName(word: string): string[] {
  for (
    let length = word.length - 4;
    length >= 3 && word.length >= 9;
    length--
  ) {
    if (
      GIVEN_NAME_KEYS.has(word.slice(0, length).toUpperCase()) &&
      /\p{Lu}/u.test(word[length])
    ) {
      return [word.slice(0, length), word.slice(length)];
    }
  }
  return [word];
}

/** Repairs widely spaced lettering, which is read as "W A YN E". */
function joinSpacedLetters(fragments: string[]): string[] {
  const text = fragments.join('');
  if (
    fragments.filter(fragment => /^\p{Lu}{1,2}$/u.test(fragment)).length >=
    MIN_SPACED_LETTER_COUNT
  ) {
    const athlete = ATHLETE_KEYS.find(
      ({key}) => key.length >= MIN_FUZZY_KEY_LENGTH && text.includes(key),
    )?.athlete;
    const isSpacedThroughout =
      text.length < MAX_MEAN_FRAGMENT_LENGTH * fragments.length;
    return (
      athlete?.name.split(' ') ??
      (isSpacedThroughout ? splitGivenName(text) : fragments)
    );
  }
  const [initial, remainder, ...otherWords] = fragments;
  return initial.length === 1 && GIVEN_NAME_KEYS.has(initial + remainder)
    ? [initial + remainder, ...otherWords]
    : fragments;
}

/** Returns the runs of capitalized words that remain when teams, positions and captions are cut from either end. */
function findWordRuns(text: string): string[][] {
  return text.split(SEPARATOR_PATTERN).flatMap(segment => {
    const fragments = segment
      .replace(/["“”,]/g, ' ')
      .replace(/(?<=\p{Lu})0|0(?=\p{Lu}{2})/gu, 'O')
      .trim()
      .split(/\s+/);
    const words = joinSpacedLetters(fragments);
    const runs: string[][] = [];
    for (
      let start = 0;
      start < words.length && (start === 0 || isCaptionWord(words[start - 1]));
      start++
    ) {
      for (
        let end = words.length;
        end > start && (end === words.length || isCaptionWord(words[end]));
        end--
      ) {
        runs.push(
          end - start === 1
            ? splitGivenName(words[start])
            : words.slice(start, end),
        );
      }
    }
    return runs.filter(
      run =>
        run.length <= MAX_NAME_WORD_COUNT &&
        run.every(word => NAME_WORD_PATTERN.test(word)) &&
        !run.every(isCaptionWord),
    );
  });
}

function scoreWords(words: string[]): number {
  const keys = words
    .map(createTextKey)
    .filter(key => !/^(JR|SR|II|III|DE|DEL|LA|VAN|VON|DI|DA|DOS)$/.test(key));
  const surnameKey = keys.at(-1) ?? '';
  return (
    (keys.length < 2
      ? SCORES.singleWord
      : (keys.length - 2) * SCORES.extraWord) +
    (keys.length > 1 && GIVEN_NAME_KEYS.has(keys[0]) ? SCORES.givenName : 0) +
    keys.filter(key => NON_NAME_KEYS.has(key)).length * SCORES.nonNameWord +
    keys.filter(key => TEAM_AND_PRODUCT_WORDS.has(key)).length *
      SCORES.teamOrProductWord +
    (words[0].length === 1 ||
    surnameKey.length < 3 ||
    !/[AEIOUY]/.test(surnameKey)
      ? SCORES.fragment
      : 0)
  );
}

function scoreName(
  words: string[],
  line: CardLine,
  otherSideText: Phrase,
): {text: string; score: number} | null {
  const printedName = formatPersonName(words.join(' '));
  const key = createPersonKey(printedName);
  // A clear reading that differs from a famous name is another person's name.
  const athlete = findAthlete(
    printedName,
    line.confidence < REFERENCE_CONFIDENCE ? MIN_ATHLETE_SIMILARITY : 1,
  );
  if (
    athlete === undefined &&
    (key.length < 4 ||
      TEAM_AND_PRODUCT_KEYS.some(
        teamKey => computeSimilarity(teamKey, key) >= 0.8,
      ))
  ) {
    return null;
  }
  const surname = createPhrase(words[words.length - 1]);
  const score =
    SCORES.base +
    (athlete === undefined
      ? scoreWords(words)
      : SCORES.knownAthlete + SCORES.givenName) +
    (words.length > 1 && otherSideText.key.includes(key)
      ? SCORES.otherSideHasName
      : 0) +
    (surname.key.length > 3 && containsPhrase(otherSideText, surname)
      ? SCORES.otherSideHasSurname
      : 0) +
    (words.length > 1 && line.text.includes(words.join(''))
      ? SCORES.restoredSpace
      : 0) +
    (words.length === 1 &&
    line.centerY > 0.85 &&
    line.text.startsWith(`${words[0]},`)
      ? SCORES.captionComma
      : 0) +
    SCORES.perLetter * key.length +
    SCORES.perHeightMm * Math.min(line.heightMm, MAX_SCORED_HEIGHT_MM) +
    SCORES.perConfidence * (line.confidence - REFERENCE_CONFIDENCE);
  return {
    text: athlete ? applyPrintedSuffix(athlete.name, printedName) : printedName,
    score,
  };
}

/** A quick test of whether any of `lines` looks like a full name. */
export function hasPlayerName(lines: CardLine[]): boolean {
  return lines.some(line =>
    findWordRuns(line.text).some(words => scoreWords(words) >= 0),
  );
}

/** Returns the likeliest readings of the player's name on one or two sides. */
export function findPlayerNames(sides: SideReading[]): NameCandidate[] {
  const linesBySide = sides.map(side => [
    ...side.lines,
    ...pairAdjacentLines(side),
  ]);
  const scoredNames = linesBySide.flatMap(lines => {
    const otherSideText = createPhrase(
      joinLines(linesBySide.find(other => other !== lines) ?? []),
    );
    return lines
      .filter(line => !BIOGRAPHY_PATTERN.test(line.text))
      .flatMap(line =>
        findWordRuns(line.text).flatMap(
          words => scoreName(words, line, otherSideText) ?? [],
        ),
      );
  });
  return selectDistinctNames(
    scoredNames
      .filter(({score}) => score >= MIN_NAME_SCORE)
      .sort((first, second) => second.score - first.score)
      .map(({text, score}) => ({
        text,
        confidence: MAX_CONFIDENCE * computeSigmoid(score),
      })),
  );
}
