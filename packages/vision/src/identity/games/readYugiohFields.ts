import {type CardFields, EMPTY_FIELDS} from '../CardReading';
import {
  YUGIOH_REGION_LANGUAGES,
  YUGIOH_SET_CODE_ALIASES,
  YUGIOH_SETS,
} from '../facts/yugiohSets';
import {joinLines, type SideReading} from '../SideReading';
import {detectLanguage} from '../text/detectLanguage';
import {
  findSetByCode,
  removeDuplicates,
  repairDigits,
} from '../text/printedFields';
import {replaceDigitLookalikes} from '../text/textKeys';
import {findTitles, getFooterLines} from './findTitles';

export interface YugiohNumber {
  setCode: string;
  region: string;
  digits: string;
  language: string | null;
}

const NUMBER_PATTERN = new RegExp(
  `([A-Z0-9]{2,4}) ?- ?(${[...YUGIOH_REGION_LANGUAGES.keys()].join('|')})([A-Z\\d][\\dOISB]{2})(?![A-Za-z\\d])`,
);
const DROPPED_HYPHEN_PATTERN =
  /^[A-Z0-9]{3,4}(?= ?(?:EN|FR|DE|IT|SP|PT|JP)\w\d\d$)|^[A-Z]{3}(?= ?[A-Z]?\d{3}$)/;
const FIRST_EDITION_PATTERN =
  /(?:^|[\d\s])[1Il]? ?(?:st|t|[eè]?re|er|a|\.|ª)? ?(?:[EÉ]dition|Auflage|Edizione|Edici[oó]n|Edi[cç][aã]o)/m;
// Earlier sets reached Europe years after their English release.
const FIRST_JOINT_RELEASE_YEAR = 2005;
const MIN_NUMBER_CENTER_Y = 0.6;

/** Parses a card number such as "LOB-070", "MRD-F120" or "DUNE-EN017". */
export function parseYugiohNumber(text: string): YugiohNumber | null {
  const match = NUMBER_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const [, setCode, region, digits] = match;
  return {
    setCode,
    region,
    // Decks sold together have a letter in the first position, as in "SBC1-ENG08".
    digits:
      digits[0].replace('O', '0') + replaceDigitLookalikes(digits.slice(1)),
    language: YUGIOH_REGION_LANGUAGES.get(region) ?? null,
  };
}

function findEdition(text: string): string | null {
  if (/LIMITED ?EDITION/i.test(text)) {
    return 'Limited edition';
  }
  return FIRST_EDITION_PATTERN.test(text) ? '1st edition' : null;
}

export function readYugiohFields(front: SideReading): CardFields {
  const lowerLines = front.lines.filter(
    line => line.centerY > MIN_NUMBER_CENTER_Y,
  );
  const numbers = lowerLines
    .map(line =>
      parseYugiohNumber(line.text.replace(DROPPED_HYPHEN_PATTERN, '$&-')),
    )
    .filter(number => number !== null)
    .map(number => {
      const aliasedCode = YUGIOH_SET_CODE_ALIASES.get(number.setCode);
      const set = findSetByCode(YUGIOH_SETS, [aliasedCode ?? number.setCode]);
      return {
        ...number,
        set,
        setCode: aliasedCode || set === undefined ? number.setCode : set.code,
      };
    })
    .sort(
      (first, second) =>
        Number(second.set !== undefined) - Number(first.set !== undefined),
    );
  const best = numbers.at(0);
  const setYear = best?.set?.year ?? null;
  return {
    ...EMPTY_FIELDS,
    names: findTitles(front.lines.filter(line => !/[[\]【】]/.test(line.text))),
    // The printed copyright year, 1996 or 2020, is the franchise's and not the card's.
    year:
      setYear !== null &&
      (best?.language === 'English' ||
        (setYear >= FIRST_JOINT_RELEASE_YEAR && best?.language !== 'Japanese'))
        ? setYear
        : null,
    setName: best?.set?.name ?? null,
    manufacturer: 'Konami',
    variant: findEdition(joinLines(lowerLines)),
    language: best?.language ?? detectLanguage(front.lines),
    cardNumbers: removeDuplicates(
      numbers.map(
        ({setCode, region, digits}) => `${setCode}-${region}${digits}`,
      ),
    ),
    setCodes: removeDuplicates(
      numbers.map(number => number.set?.code ?? number.setCode),
    ),
    passcodes: removeDuplicates(
      getFooterLines(front).flatMap(
        line => /^\W?(\d{7,8})/.exec(repairDigits(line.text))?.[1] ?? [],
      ),
    ),
  };
}
