import type {NameCandidate} from '../CardReading';
import {POKEMON_NAME_PREFIXES, POKEMON_SPECIES} from '../facts/pokemonSpecies';
import {type CardLine, joinLines} from '../SideReading';
import {selectDistinctNames} from '../text/printedFields';
import {computeSimilarity, createTextKey} from '../text/textKeys';
import {createTitleCandidate, findTitleLines} from './findTitles';

/** Trainer cards from before 2007 print the name under a tall banner. */
const POKEMON_NAME_RANGE: [number, number] = [0, 0.23];
const HEADER_BOTTOM = 0.13;
const FRAME_LABEL_PATTERN =
  /^\W*(?:BAS(?:I[CS]|E$)(?! \w+ Energy)|(?:STAGE|PHASE) ?[12Il]?|TRAINER(?!s|'s)|SUPPORTER|ITEM(?! Finder)|STADIUM$|ENERGY$|Pok[eé]mon(?: Tool)?$)\W*/i;
const RULES_LINE_PATTERN = /volves|\bfrom\b|^Put\b|on the|Basic ?Pok/i;
const HIT_POINTS_PATTERN =
  /\s*(?:L[vV]\.? ?\d+|(?:HP|PV|KP|PS)\W*\d*\W*$|\d{2,3} ?(?:HP)?\W*$).*/;
const SUFFIX_PATTERN =
  /(?:[ -]|(?<=\p{Ll}))(VMAX|VSTAR|V-UNION|BREAK|LV\.? ?X|GX|EX|eX|V)$|[ -](ex)$/u;
// The suffix is a logo that OCR often misses, but the card's rule box repeats it in plain type.
const RULE_SUFFIX_PATTERN =
  /(?:\b|mon-?)(VMAX|VSTAR|GX|EX|ex|V) ?(?:rule|is ?Knocked)/;
const LEVEL_UP_PATTERN = /LEVEL.?UP|NIVEAU ?SUP|[LN]V\. ?X/i;
export const POKEDEX_NUMBER_PATTERN = /N[Oo0]\. ?(\d{3,4})/;
const POKEDEX_CONFIDENCE = 0.7;
const MIN_SPECIES_SIMILARITY = 0.65;
const EXACT_SPECIES_CONFIDENCE = 0.93;

const SPECIES_KEYS = POKEMON_SPECIES.map(({name}) => ({
  name,
  key: createTextKey(name),
}));
const JAPANESE_NAMES = [...POKEMON_SPECIES, ...POKEMON_NAME_PREFIXES].sort(
  (first, second) => second.japaneseName.length - first.japaneseName.length,
);

function findSpecies(text: string): {name: string; similarity: number} {
  const textKey = createTextKey(text);
  return SPECIES_KEYS.map(({name, key}) => ({
    name,
    similarity: computeSimilarity(key, textKey),
  })).reduce((best, species) =>
    species.similarity > best.similarity ? species : best,
  );
}

/** Corrects the species in a title such as "Dark Charizrd", or returns null when the title names none. */
function correctSpecies(
  title: NameCandidate,
  fallbackSuffix: string | undefined,
): NameCandidate | null {
  const suffixMatch = SUFFIX_PATTERN.exec(title.text);
  const words = title.text.slice(0, suffixMatch?.index).split(' ');
  const best = words
    // A species has one or two words, and icons after it are read as stray ones.
    .flatMap((_word, index) =>
      [1, 2].map(wordCount => ({
        prefixWords: words.slice(0, index),
        ...findSpecies(words.slice(index, index + wordCount).join('')),
      })),
    )
    .reduce((first, second) =>
      second.similarity >= first.similarity ? second : first,
    );
  if (best.similarity < MIN_SPECIES_SIMILARITY) {
    return null;
  }
  const joinedSuffix =
    best.similarity < 1 && title.text.endsWith('ex') ? 'ex' : undefined;
  const suffix =
    fallbackSuffix ??
    (suffixMatch?.[1] ?? suffixMatch?.[2])?.replace('eX', 'ex') ??
    joinedSuffix;
  const prefixWords = best.prefixWords.filter(word =>
    /^(M|\p{Lu}[\p{Ll}.']+|&)$/u.test(word),
  );
  return {
    text: [...prefixWords, best.name, suffix].filter(Boolean).join(' '),
    confidence: EXACT_SPECIES_CONFIDENCE * best.similarity ** 2,
  };
}

/** Returns the readings of a Pokémon card's name, without its stage, level and hit points. */
export function findPokemonNames(lines: CardLine[]): NameCandidate[] {
  const headerText = joinLines(
    lines.filter(line => line.centerY < HEADER_BOTTOM),
  );
  const isTrainerOrEnergy =
    /TRAINER|SUPPORTER|ENERGY|DRESSEUR|^Item|^Stadium/im.test(
      joinLines(lines.filter(line => line.centerY < POKEMON_NAME_RANGE[1])),
    );
  const titles = findTitleLines(
    lines
      .filter(line => !RULES_LINE_PATTERN.test(line.text))
      .map(line => ({
        ...line,
        text: line.text
          .replace(FRAME_LABEL_PATTERN, '')
          .replace(HIT_POINTS_PATTERN, ''),
      })),
    isTrainerOrEnergy ? POKEMON_NAME_RANGE : [0, HEADER_BOTTOM],
  ).map(createTitleCandidate);
  if (isTrainerOrEnergy) {
    return selectDistinctNames(titles);
  }
  const ruleSuffix = LEVEL_UP_PATTERN.test(joinLines(lines))
    ? 'LV.X'
    : (RULE_SUFFIX_PATTERN.exec(joinLines(lines)) ??
        /^(VMAX|VSTAR|GX|EX|ex)$/m.exec(headerText))?.[1];
  const speciesNames = titles
    .map(title => correctSpecies(title, ruleSuffix))
    .filter(name => name !== null)
    .sort((first, second) => second.confidence - first.confidence);
  // A title that is no known species is a translation, a newer species or a misreading.
  return selectDistinctNames([
    ...speciesNames,
    ...titles.map(title => ({...title, confidence: title.confidence * 0.7})),
  ]);
}

/** Names a Japanese card by its Pokédex number. The card's full name may have a prefix or suffix as well. */
export function findPokedexNames(lines: CardLine[]): NameCandidate[] {
  const species =
    POKEMON_SPECIES[
      Number(POKEDEX_NUMBER_PATTERN.exec(joinLines(lines))?.[1]) - 1
    ];
  return species === undefined
    ? []
    : [{text: species.name, confidence: POKEDEX_CONFIDENCE}];
}

/** Returns the English form of a Japanese Pokémon's name, or the name itself when part of it has no known translation. */
export function translatePokemonName(japaneseName: string): string {
  const words: string[] = [];
  for (let rest = japaneseName.normalize('NFKC').trim(); rest !== '';) {
    const latinWord = /^[!-~]+/.exec(rest)?.[0];
    const remainder = rest;
    const entry = latinWord
      ? {name: latinWord, japaneseName: latinWord}
      : JAPANESE_NAMES.find(candidate =>
          remainder.startsWith(candidate.japaneseName),
        );
    if (entry === undefined) {
      return japaneseName;
    }
    words.push(entry.name);
    rest = rest.slice(entry.japaneseName.length).trim();
  }
  return words.join(' ');
}
