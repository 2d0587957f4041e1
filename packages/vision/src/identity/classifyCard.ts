import {type Category, categorySchema} from '@mintgauge/core';
import {CATEGORY_WORDING} from './facts/categoryWording';
import {OTHER_GAMES, type OtherGame} from './facts/otherGames';
import {parseList} from './facts/parseFacts';
import {POKEMON_SPECIES} from './facts/pokemonSpecies';
import {
  FRANCHISES,
  GENERIC_NICKNAMES,
  NATIONAL_TEAMS,
  SOCCER_CLUBS,
} from './facts/teams';
import {type CardLine, joinLines} from './SideReading';
import {
  containsPhrase,
  containsWords,
  createPhrase,
  type Phrase,
} from './text/phrases';

export interface Classification {
  /** The category with the highest score. It is arbitrary when that score is 0. */
  category: Category;
  scores: Record<Category, number>;
  /** The best match among the games filed under `other_tcg`. */
  otherGame: OtherGame | null;
}

/** The score of one phrase that only a single category prints. */
export const STRONG_SCORE = 3;
const WEAK_SCORE = 1;
const NICKNAME_SCORE = 2;
// The smaller games borrow Magic's rules vocabulary, so their own words must outweigh it.
const OTHER_GAME_SCORE = 5;

function createPhrases(list: string): Phrase[] {
  return parseList(list).map(createPhrase);
}

const WORDING = CATEGORY_WORDING.map(({category, strong, weak}) => ({
  category,
  strong: createPhrases(strong),
  weak: createPhrases(weak),
}));
const GAME_WORDING = OTHER_GAMES.map(game => ({
  game,
  phrases: createPhrases(game.wording),
}));
const TEAM_WORDING = FRANCHISES.map(({category, nickname, locations}) => ({
  category,
  nickname: createPhrase(nickname),
  isGeneric: GENERIC_NICKNAMES.has(nickname),
  fullNames: locations.map(location => createPhrase(`${location} ${nickname}`)),
}));
const CLUB_PHRASES = SOCCER_CLUBS.map(createPhrase);
const NATIONAL_TEAM_KEYS = new Set(
  NATIONAL_TEAMS.map(name => createPhrase(name).key),
);

// Shorter species names include words and surnames, such as Golem and Durant.
const SPECIES_KEYS = new Set(
  POKEMON_SPECIES.map(({name}) => createPhrase(name).key).filter(
    key => key.length > 6,
  ),
);
const MAX_TITLE_CENTER_Y = 0.15;

const LAYOUT_PATTERNS: [Category, RegExp, number][] = [
  ['pokemon', /\bHP ?\d{1,2}0|\d{1,2}0 ?HP/i, 2],
  ['pokemon', /弱点|抵抗|[進进]化/, STRONG_SCORE],
  ['pokemon', /\d{3}\/\d{3}\W?(?:S?AR|S?SR|C[HS]R|RRR?|[UH]R)\b/, STRONG_SCORE],
  [
    'mtg',
    /^(Legendary )?(Creature|Instant|Artifact|Land|Summon|Interrupt)( ?[-—一]+| (?=[A-Z])|$)/m,
    2,
  ],
  ['mtg', /^\W*[A-Z0-9]{3} ?[^\w\s] ?(EN|FR|DE|IT|SP|PT|JP)(?!\w\d)/m, 2],
  ['mtg', /lus\. ?@/, 2],
  ['mtg', /[+-]\d\/[+-]\d/, 2],
  ['yugioh', /ATK ?\/ ?\d+|DEF ?\/ ?\d+/, 2],
  ['yugioh', /\w{3}-(EN|FR|DE|IT|SP|PT|JP|KR)\w\d\d/, STRONG_SCORE],
];

function countPhrases(text: Phrase, phrases: Phrase[]): number {
  return phrases.filter(phrase => containsPhrase(text, phrase)).length;
}

export function findBestCategory(scores: Record<Category, number>): Category {
  return categorySchema.options.reduce((best, category) =>
    scores[category] > scores[best] ? category : best,
  );
}

/** Scores each category by the teams, leagues, publishers and rules vocabulary in `lines`. */
export function classifyCard(
  lines: CardLine[],
  hasPokemonBack = false,
): Classification {
  const rawText = joinLines(lines);
  const text = createPhrase(rawText);
  const lineKeys = lines.map(line => createPhrase(line.text).key);
  const scores = Object.fromEntries(
    categorySchema.options.map(category => [category, 0]),
  ) as Record<Category, number>;

  for (const {category, strong, weak} of WORDING) {
    scores[category] +=
      STRONG_SCORE * countPhrases(text, strong) +
      WEAK_SCORE * countPhrases(text, weak);
  }
  for (const [category, pattern, score] of LAYOUT_PATTERNS) {
    scores[category] += pattern.test(rawText) ? score : 0;
  }
  for (const {category, nickname, isGeneric, fullNames} of TEAM_WORDING) {
    if (countPhrases(text, fullNames) > 0) {
      scores[category] += NICKNAME_SCORE + STRONG_SCORE;
    } else if (!isGeneric && containsWords(text, nickname)) {
      scores[category] += NICKNAME_SCORE;
    } else if (lineKeys.includes(nickname.key)) {
      scores[category] += WEAK_SCORE;
    }
  }
  const hasSpeciesTitle = lines.some(
    (line, index) =>
      line.centerY < MAX_TITLE_CENTER_Y && SPECIES_KEYS.has(lineKeys[index]),
  );
  scores.pokemon +=
    STRONG_SCORE * (Number(hasSpeciesTitle) + Number(hasPokemonBack));
  scores.soccer += NICKNAME_SCORE * countPhrases(text, CLUB_PHRASES);
  scores.soccer += lineKeys.some(key => NATIONAL_TEAM_KEYS.has(key))
    ? WEAK_SCORE
    : 0;

  const [{game, phraseCount}] = GAME_WORDING.map(wording => ({
    game: wording.game,
    phraseCount:
      countPhrases(text, wording.phrases) +
      Number(wording.game.signaturePattern?.test(rawText) ?? false),
  })).sort((first, second) => second.phraseCount - first.phraseCount);
  scores.other_tcg += OTHER_GAME_SCORE * phraseCount;

  return {
    category: findBestCategory(scores),
    scores,
    otherGame: phraseCount > 0 ? game : null,
  };
}
