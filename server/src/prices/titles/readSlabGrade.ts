import {foldText} from './normalizeTitle';

/** What a title says about its slab. A field that it does not state is null. */
export interface SlabGrade {
  company: string | null;
  grade: number | null;
}

const DISTINCT_COMPANIES =
  'psa|bgs|bvg|bccg|beckett|cgc|sgc|csg|hga|gma|ksa|wcg|fgs|gai|pgi|ags|pca|bgr|asa|tfa|pgs|sga|csa';
/** These are also ordinary words, as in "Tag Team", so they count only before a grade. */
const AMBIGUOUS_COMPANIES = 'tag|ace|isa|(?<!gem |nm.)mnt|arena club';
const CONDITION_WORDS =
  'graded?|grading|certified|gem|gm|mint|mt|nm|near|ex|excellent|vg|very|good|gd|fair|fr|poor|pr|pristine|perfect|black|gold|label';
const CONDITION_TEXT = `(?:[\\s:+/®™.()-]|${CONDITION_WORDS})*`;
const GRADE = '(10|[1-9](?:[.,]5)?)(?:\\.0)?(?![\\d]|st\\b|nd\\b|rd\\b|th\\b)';

const COMPANY_GRADE_PATTERN = new RegExp(
  `(psa|bgs|(?<![a-z])(?:${DISTINCT_COMPANIES}|${AMBIGUOUS_COMPANIES}))${CONDITION_TEXT}${GRADE}`,
  'g',
);
const COMPANY_PATTERN = new RegExp(`\\b(${DISTINCT_COMPANIES})\\b`);
/** A grade apart from its company, as in "PSA Jordan graded 8" or "Gem Mint 10 PSA". */
const DETACHED_GRADE_PATTERN = new RegExp(
  `\\b(?:graded?|gem|mint|mt|nm)[\\s:+-]*${GRADE}(?!/)`,
);

/** Text before a grade that makes it the seller's guess or a comparison. */
const SPECULATIVE_PREFIX_PATTERN =
  /(?:\b(?:possibl[ey]|poss|potential(?:ly)?|probabl[ey]|likely|maybe|easy|easily|future|(?:could|should|would|may|might|will) (?:be|grade|get)|looks?|like|ready for|worthy of|candidate for|(?:chance|shot) (?:at|of|for)|comps?|compare to|cross(?:over)?(?: to)?|not|no|non|vs|or)(?: an?)?|=)[\s.(*-]*$/;
/** Text after a grade that does the same: a second grade, as in "PSA 9 or 10", a question mark or a word. */
const SPECULATIVE_SUFFIX_PATTERN = new RegExp(
  `^(?:(?:-|\\s*(?:or|to|/)\\s*)(?:(?:${DISTINCT_COMPANIES})\\s*)?${GRADE}(?![/.]?\\d| auto| sub| cent))|^(?:[!*]|${CONDITION_TEXT.slice(0, -1)})*(?:\\?|(?:ready|worthy|candidate|contender|potential|quality|possible|material|equivalent|it)\\b)`,
);
const UNGRADED_PATTERN =
  /\b(?:raw|un-?graded|(?:not|non|never|be|get|it|pre)[ -]graded)\b/;
/** A slab of an unnamed company. A decimal grade counts, since sellers estimate in whole numbers or words. */
const SLAB_PATTERN =
  /\b(?:graded|slab(?:bed)?|encapsulated)\b|\s[1-9]\.[05](?:$|\s(?!.*\?))/;
const AUTHENTIC_PATTERN = new RegExp(
  `\\b(?:${DISTINCT_COMPANIES})[\\s/-]*(?:auth(?:entic)?|altered|dna)\\b`,
);

function nameCompany(word: string): string {
  return word === 'beckett' ? 'BGS' : word.toUpperCase();
}

function parseGrade(text: string): number {
  return Number(text.replace(',', '.'));
}

/** Returns the professional grade that a listing's title states, or null for an ungraded card, as with "PSA 10?". */
export function readSlabGrade(title: string): SlabGrade | null {
  const text = foldText(title);
  if (UNGRADED_PATTERN.test(text)) {
    return null;
  }
  const mentions = [...text.matchAll(COMPANY_GRADE_PATTERN)];
  const statement = mentions.find(
    ({0: mention, index}) =>
      !SPECULATIVE_PREFIX_PATTERN.test(text.slice(0, index)) &&
      !SPECULATIVE_SUFFIX_PATTERN.test(text.slice(index + mention.length)),
  );
  if (mentions.length > 0) {
    return statement
      ? {company: nameCompany(statement[1]), grade: parseGrade(statement[2])}
      : null;
  }
  const company = COMPANY_PATTERN.exec(text)?.[1];
  const grade = DETACHED_GRADE_PATTERN.exec(text)?.[1];
  const isSlab =
    SLAB_PATTERN.test(text) ||
    AUTHENTIC_PATTERN.test(text) ||
    (grade && !/\?|\bready\b/.test(text));
  return isSlab
    ? {
        company: company ? nameCompany(company) : null,
        grade: company && grade ? parseGrade(grade) : null,
      }
    : null;
}
