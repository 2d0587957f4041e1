import {createTermPattern, findForeignTerms, findTerms} from './normalizeTitle';

export type ListingKind =
  'pick_list' | 'sealed_or_accessory' | 'reprint_or_custom' | 'lot';

/** Phrases that describe a single genuine card, though they contain a term below. */
const SINGLE_CARD_PHRASES = createTermPattern(`
  (?:pack|box|case) (?:fresh|pulled|pull|hit|topper|to sleeve), (?:fresh|from|of|out|outta)(?: the| a| sealed)? (?:pack|box),
  (?:factory |complete )?set break, (?:1|draft|overall|top|first|1st|round) pick, (?:full|alt|alternate) art,
  not (?:a )?(?:reprint|rp|fake|custom), 1 card,
  (?:\\d+ ?x|x\\d) (?:\\w+ )?(?:mvp|champs?|champion|all|cy|hart|gold|batting|sb|super bowl|subs?|8|9|10)
`);

const KIND_PATTERNS: Record<ListingKind, RegExp> = {
  pick_list: createTermPattern(`
    pick, upick, choose, choice, pyc, select (?:your|a card|from), you select, (?:complete|finish|build|fill) (?:your|ur|a),
    singles, drop ?down
  `),
  sealed_or_accessory: createTermPattern(`
    packs?, box(?:es)?, boosters?, blasters?, re ?packs?, mystery, grab bag, chasers?, chance, look(?:ing)? for, random, razz,
    raffle, sealed, unopened, cello, etb, break spot, code cards?, (?:online|digital|live|tcgo|ptcgo) codes?, key ?chains?,
    key ?rings?, magnet, posters?, plaque, playmat, t ?shirt, funko, figure, figurine, wrapper, empty, (?:display|art|artwork) (?:case|frame|stand),
    (?:case|slab|label|holder) only, no card, not included, binder insert, 8x10
  `),
  reprint_or_custom: createTermPattern(`
    re ?print, rp, repro, reproduction, replica, facsimile, customs?, aceo, prox(?:y|ies), orica, fake, counterfeit, bootleg,
    unofficial, novelty, fan (?:art|made), hand ?made, art card, metal card, gold (?:metal|plated|foil card), porcelain, style,
    celebrations, classic collection, commemorative, digital, nft, topps bunt
  `),
  lot: createTermPattern(`
    lots?, bundle, bulk, playset, pair, both, combo, duo, trio, (?:complete|full|team|master|factory|partial|near|card) set,
    (?:set|collection) of, (?:two|three|four|five|six|ten) (?:\\w+ )?cards?, \\d+ cards, [2-9] ?x, x ?[2-9], qty [2-9], sequential,
    consecutive
  `),
};

/** A count in parentheses, as in "(3) 1983 Topps", but not a count of subgrades, as in "(2) 9.5's". */
const LEADING_COUNT_PATTERN =
  /(?<!pop |grade )\(([2-9]|1\d)\)(?!\s*(?:[89]|10)\b|\s*sub)/;

const LANGUAGE_PATTERNS = Object.entries({
  japanese: 'japanese, japan, jpn?, jap, ocg',
  korean: 'korean, kor',
  chinese: '[st]?chinese, chn',
  german: 'german, deutsch, ger, auflage',
  french: 'french, francais, francaise, carte',
  italian: 'italian, italiano, ita',
  spanish: 'spanish, espanol, esp',
  portuguese: 'portuguese, portugues',
  dutch: 'dutch',
  russian: 'russian',
  thai: 'thai',
  indonesian: 'indonesian?',
}).map(([language, terms]) => ({language, pattern: createTermPattern(terms)}));

/** Returns what a listing is when it is not one genuine card, and otherwise null. */
export function findListingKind(
  text: string,
  titleWords: string,
  cardWords: string,
): ListingKind | null {
  const words = titleWords.replace(SINGLE_CARD_PHRASES, '');
  const kinds = Object.keys(KIND_PATTERNS) as ListingKind[];
  return (
    kinds.find(
      kind =>
        findForeignTerms(words, KIND_PATTERNS[kind], cardWords).length > 0,
    ) ?? (LEADING_COUNT_PATTERN.test(text) ? 'lot' : null)
  );
}

/** Returns the lower-case name of the card's language. On eBay's US site, a title that names none is English. */
export function findLanguage(titleWords: string): string {
  return (
    LANGUAGE_PATTERNS.find(
      ({pattern}) => findTerms(titleWords, pattern).length > 0,
    )?.language ?? 'english'
  );
}
