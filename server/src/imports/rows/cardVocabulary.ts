import {gradingCompanySchema, type Slab} from '@mintgauge/core';
import {lowerCase, upperFirst} from 'es-toolkit';
import type {Column} from '../table/ColumnMap';

/** The digits are Cardmarket's language ids. */
const LANGUAGE_CODES = {
  English: 'en eng 1',
  French: 'fr fra fre 2',
  German: 'de deu ger deutsch 3',
  Spanish: 'es sp spa 4',
  Italian: 'it ita 5',
  'Simplified Chinese': 'zhs cs zhcn zhhans chinesesimplified 6',
  Japanese: 'ja jp jpn jap 7',
  Portuguese: 'pt por ptbr 8',
  Russian: 'ru rus 9',
  Korean: 'ko kr kor 10',
  'Traditional Chinese': 'zht ct zhtw zhhant chinesetraditional 11',
  Chinese: 'zh cn',
};

function createLanguageKey(text: string): string {
  return text.toLowerCase().replace(/[\s_-]/g, '');
}

const LANGUAGES_BY_KEY = new Map(
  Object.entries(LANGUAGE_CODES).flatMap(([language, codes]) =>
    [language, ...codes.split(' ')].map(
      code => [createLanguageKey(code), language] as const,
    ),
  ),
);

/** Returns the English name of a language code, or `text` when it is no known code. */
export function parseLanguage(text: string): string {
  return LANGUAGES_BY_KEY.get(createLanguageKey(text)) ?? text;
}

/** Returns "Near mint" for each of "near_mint", "NearMint" and "NEAR MINT". Abbreviations such as "NM-MT" stay upper case. */
export function formatCondition(text: string): string {
  return /^[a-z_ ]{4,}$/i.test(text)
    ? upperFirst(lowerCase(text))
    : text.replace(/^[a-z+/-]{1,6}$/i, code => code.toUpperCase());
}

const TRUE_PATTERN = /^(?:true|yes|y|x|1|✓|wahr|ja)$/i;
const NO_VARIANT_PATTERN =
  /^(?:false|no|n|0|none|normal|regular|standard|base|non.?(?:foil|holo)|falsch|nein)$/i;
const FINISH_PATTERN = /^(?:foil|etched|foil.etched|holo|holofoil)$/i;
/** The variant that a yes-or-no column stands for, where its header does not spell it. */
const FLAG_LABELS: Record<string, string> = {
  premium: 'Foil',
  isfirsted: '1st edition',
  '1stedition': '1st edition',
  rc: 'Rookie',
  auto: 'Autograph',
  alter: 'Altered',
};

/** Returns the variant that one cell shows, such as "Foil" for "true" under "is_foil"; empty for a regular card. */
export function parseVariant(text: string, {key, header}: Column): string {
  if (TRUE_PATTERN.test(text)) {
    return (
      FLAG_LABELS[key] ?? upperFirst(lowerCase(header).replace(/^is ?/, ''))
    );
  }
  if (NO_VARIANT_PATTERN.test(text)) {
    return '';
  }
  return FINISH_PATTERN.test(text) ? upperFirst(lowerCase(text)) : text;
}

const COMPANY_PATTERN = new RegExp(
  `\\b(?:${gradingCompanySchema.options.join('|')})(?![A-Z])`,
);
/** A hoped-for grade, such as "PSA 10?", is not a slab. */
const SPECULATION_PATTERN =
  /\?|\b(?:RAW|UNGRADED|NO|MAYBE|POSSIBLE|LIKELY|READY|CANDIDATE|PENDING)\b/;

export function isUngraded(text: string): boolean {
  return /^(?:ungraded|not graded|raw|none|no|false)$/i.test(text);
}

/** Reads text such as "BGS 9.5 Gem Mint". Returns null unless it names a supported grading company. */
export function parseSlabLabel(
  text: string,
): Pick<Slab, 'company' | 'grade'> | null {
  const label = text.toUpperCase().replace('BECKETT', 'BGS');
  const [company] = COMPANY_PATTERN.exec(label) ?? [];
  if (company === undefined || SPECULATION_PATTERN.test(label)) {
    return null;
  }
  const [grade] = /\d+(?:[.,]\d+)?/.exec(label) ?? [];
  return {
    company: gradingCompanySchema.parse(company),
    grade: grade === undefined ? null : Number(grade.replace(',', '.')),
  };
}
