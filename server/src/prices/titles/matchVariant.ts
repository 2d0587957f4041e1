import {
  type CardIdentity,
  type Category,
  isSportsCategory,
} from '@mintgauge/core';
import {
  createTermPattern,
  findForeignTerms,
  hasPhrase,
  normalizeWords,
  splitWords,
} from './normalizeTitle';

const COMMON_VARIANTS = `
  auto, signature, jsa, dna, inscribed, error, misprint, miscut, crimped, jumbo, oversized?, 1st edition, sample, proof, altered`;

const SPORTS_VARIANT_PATTERN = createTermPattern(`
  ${COMMON_VARIANTS}, gold, silver, bronze, black, white, red, blue, green, orange, purple, pink, yellow, aqua, teal, magenta, lime,
  ruby, emerald, copper, sepia, negative, rainbow, neon, camo, tie dye, (?!refractor)\\w+fractor, prism, wave, raywave, mojo, shimmer,
  sparkle, speckle, lava, atomic, ice, disco, hyper, pulsar, scope, shock, velocity, la[sz]er, fast break, no huddle, checkerboard,
  zebra, snakeskin, genesis, reactive, holo, foil, foilboard, lightboard, exclusives?, high gloss, clear cut, acetate, die cut,
  variation, var, ssp, patch, relic, (?:game|player) (?:worn|used), memorabilia, swatch, jersey, printing plate, buyback,
  members only, (?:1st|first) day, blank back, wrong back, promo
`);

const GAME_VARIANTS = `${COMMON_VARIANTS}, stamp, pre ?release, staff, serialized`;

/** A card's number settles its ordinary rarity, so each list has only the finishes that share a number. */
const GAME_VARIANT_PATTERNS: Partial<Record<Category, RegExp>> = {
  pokemon: createTermPattern(`
    ${GAME_VARIANTS}, 1st, shadowless, reverse, master ball, pokeball, cosmos, cracked ice, 4th print, no rarity, no symbol, metal`),
  yugioh: createTermPattern(`
    ${GAME_VARIANTS}, 1st, (?:ghost|ultimate|collectors)(?= rare), starlight, quarter century, qcsr, 25th, asian`),
  mtg: createTermPattern(
    `${GAME_VARIANTS}, foil, etched, surge, galaxy, textured`,
  ),
  other_tcg: createTermPattern(
    `${GAME_VARIANTS}, foil, parallel, refractor, (?:alt|alternate) art, manga`,
  ),
};

/** Terms that show a sports card to be some parallel. */
const PARALLEL_MARKER_PATTERN = createTermPattern(
  'refractor, prizm, parallel, numbered, serial',
);
/** Terms that a seller may add to the name of any parallel. */
const PARALLEL_SYNONYM_PATTERN = createTermPattern(
  'refractor, parallel, prizm, holo, foil, ssp',
);
const SERIAL_NUMBER_PATTERN =
  /(?:^|[\s#(d])\/\s?\d{1,4}\b|\b1 of 1\b|(?<![\d/.-])(\d{1,3})\/(1|5|25|35|49|[5-9]\d|\d{3,4})\b(?![/.]\d| cent)/;

/** Words of a variant's name that describe the ordinary printing, which sellers seldom spell out. */
const DEFAULT_VARIANT_PATTERN = createTermPattern(`
  unlimited(?: edition)?, base, normal, regular, standard, nonfoil, nonholo, (?:rated )?rookie(?: card)?, rc, common, uncommon,
  (?:(?:special )?illustration |ultra |super |secret |double |mythic )?rare, edition, \\d+
`);

/** Returns the words that a title needs in order to be the card's variant. */
export function listRequiredVariantWords({
  category,
  variant,
}: CardIdentity): string[] {
  const words = normalizeWords(variant ?? '').replace(
    DEFAULT_VARIANT_PATTERN,
    '',
  );
  const specificWords = splitWords(words.replace(PARALLEL_SYNONYM_PATTERN, ''));
  const isFinishImplied = category === 'pokemon' || category === 'yugioh';
  return specificWords.length > 0 || isFinishImplied
    ? specificWords
    : splitWords(words);
}

function hasSerialNumber(foldedTitle: string): boolean {
  const [text, serial, printRun] =
    SERIAL_NUMBER_PATTERN.exec(foldedTitle) ?? [];
  // Consecutive numbers are a season, as in "86/87".
  return text !== undefined && Number(printRun) !== Number(serial) + 1;
}

/** Returns a test of whether a title names the card's parallel, edition and finish, and no other. */
export function createVariantMatcher(
  identity: CardIdentity,
  cardWords: string,
): (foldedTitle: string, titleWords: string) => boolean {
  const isSports = isSportsCategory(identity.category);
  const variantPattern =
    GAME_VARIANT_PATTERNS[identity.category] ?? SPORTS_VARIANT_PATTERN;
  const requiredWords = listRequiredVariantWords(identity);
  const isParallel = requiredWords.length > 0;
  // Every first edition card of Pokémon's Base Set is shadowless.
  const allowedWords = requiredWords.includes('1st')
    ? `${cardWords} 1st edition shadowless`
    : cardWords;
  const oppositeFinishes = [
    ['holo', 'nonholo'],
    ['nonholo', 'holo'],
  ].flatMap(([finish, opposite]) =>
    hasPhrase(cardWords, finish) ? [opposite] : [],
  );

  return (foldedTitle, titleWords) => {
    const isPresent = (word: string): boolean => hasPhrase(titleWords, word);
    if (!requiredWords.every(isPresent) || oppositeFinishes.some(isPresent)) {
      return false;
    }
    if (
      isSports &&
      !isParallel &&
      (hasSerialNumber(foldedTitle) ||
        findForeignTerms(titleWords, PARALLEL_MARKER_PATTERN, cardWords)
          .length > 0)
    ) {
      return false;
    }
    const words =
      isSports && isParallel
        ? titleWords.replace(PARALLEL_SYNONYM_PATTERN, '')
        : titleWords;
    return findForeignTerms(words, variantPattern, allowedWords).length === 0;
  };
}
