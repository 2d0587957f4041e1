import {type CardIdentity, isSportsCategory} from '@mintgauge/core';
import {
  createTermPattern,
  findForeignTerms,
  findTerms,
  hasPhrase,
  normalizeWords,
  splitWords,
} from './normalizeTitle';

/** Makers and flagship sets. A seller may add or omit one beside a product line, as in "Donruss Optic". */
const BRAND_PATTERN = createTermPattern(
  'topps, fleer, donruss, upper deck, leaf, skybox, pinnacle, pacific, pro set',
);

/** Product lines and companion sets. Many reuse the flagship's subjects and numbers, so a title must agree on each. */
const SPORTS_LINE_PATTERN = createTermPattern(`
  chrome, optic, prizm, select, mosaic, bowmans?, finest, stadium club, heritage, archives, gallery, gypsy queen, ginter,
  opening day, big league, pro debut, holiday, topps now, living set, project (?:70|100|2020), sapphire, cosmic, gilded, sterling,
  tribute, museum, inception, triple threads, ben baller, opc, tiffany, glossy, mini, micro, sticker, decal, ultra, flair,
  metal, tradition, fusion, hoops, score, contenders, absolute, (?<=panini |leaf |totally )certified, chronicles, illusions, obsidian,
  origins, spectra, revolution, prestige, donruss elite, clearly, court kings, diamond kings, crown royale, immaculate,
  national treasures, draft picks, collegiate, instant, sp authentic, spx, artifacts, black diamond, collectors choice, parkhurst,
  platinum, trilogy, allure, synergy, portfolio, overtime, contours, full force, tim hortons, star rookies, canvas,
  portraits?, checklist, cl, leaders, highlights, record breaker, retro, throwback, anniversary, insert, schedule
`);

/** Game products that reprint a card under its original name and number. */
const GAME_LINE_PATTERN = createTermPattern(`
  base (?:set )?(?:2|ii)(?! \\d), legendary collection, world championships?, prize pack, trick or trade, battle academy, tcg classic,
  collectors edition, international edition, 30th anniversary, the list, secret lair, art series, speed duel, rush duel
`);

/** Words of a set's name that sellers often leave out. */
export const OPTIONAL_SET_WORD_PATTERN = createTermPattern(`
  the, of, and, set, series(?: \\d| one| two)?, edition, panini, pokemon, tcg, baseball, basketball, football, hockey, soccer,
  (?:scarlet (?:and |& )?violet|sword (?:and |& )?shield|sun (?:and |& )?moon|limited)(?= )
`);

/** "partial" names some of the set's words, and "absent" none. */
export type ProductMatch = 'full' | 'partial' | 'absent' | 'conflict';

/** Returns the set's name, or an empty string. A sports card's flagship set bears its maker's name. */
export function getSetName({
  category,
  setName,
  manufacturer,
}: CardIdentity): string {
  return setName ?? (isSportsCategory(category) ? manufacturer : null) ?? '';
}

export function createProductMatcher(
  identity: CardIdentity,
  cardWords: string,
): (titleWords: string) => ProductMatch {
  const isSports = isSportsCategory(identity.category);
  const linePattern = isSports ? SPORTS_LINE_PATTERN : GAME_LINE_PATTERN;
  const setName = normalizeWords(getSetName(identity));
  const setWords = splitWords(setName.replace(OPTIONAL_SET_WORD_PATTERN, ''));
  const setLines = findTerms(setName, linePattern);
  const exclusivePatterns =
    setLines.length > 0 ? [linePattern] : [linePattern, BRAND_PATTERN];
  // Beside another line, as in "Optic Holo Prizm", "Prizm" names a finish and not the product.
  const allowedWords = setLines.length > 0 ? `${cardWords} prizm` : cardWords;

  return titleWords => {
    const isPresent = (phrase: string): boolean =>
      hasPhrase(titleWords, phrase);
    const hasForeignProduct = exclusivePatterns.some(
      pattern => findForeignTerms(titleWords, pattern, allowedWords).length > 0,
    );
    if (
      (hasForeignProduct && (setName !== '' || !isSports)) ||
      !setLines.every(isPresent)
    ) {
      return 'conflict';
    }
    if (setWords.every(isPresent)) {
      return 'full';
    }
    return setWords.some(isPresent) ? 'partial' : 'absent';
  };
}
