import type {GradingCompany, Slab} from '@mintgauge/core';
import {type CardLine, joinLines} from '../SideReading';

/** The text of a grader's label. */
export interface SlabLabel {
  slab: Slab;
  year: number | null;
  releaseName: string | null;
  nameLine: CardLine | null;
  cardNumber: string | null;
  /** The rows after the name, such as "PURPLE MOJO" or "1ST EDITION". */
  variety: string | null;
}

const GRADE_WORDS: [RegExp, number][] = [
  [/PRISTINE|GEM ?M(?:IN)?T/, 10],
  [/N(?:EAR)? ?M(?:INT)? ?[-/]? ?M(?:IN)?T/, 8],
  [/EX ?[-/]? ?(?:MT|NM)/, 6],
  [/VG ?[-/]? ?EX/, 4],
  [/NEAR ?MINT|NM/, 7],
  [/MINT|MT/, 9],
  [/EXCELLENT|EX/, 5],
  [/VERY ?GOOD|VG/, 3],
  [/GOOD|GD/, 2],
  [/FAIR|FR/, 1.5],
  [/POOR|PR/, 1],
];
const GRADE_NUMBER = '(10|[1-9](?:\\.5)?)';
const GRADE_WORD = `(?:${GRADE_WORDS.map(([pattern]) => pattern.source).join('|')}) ?\\+?`;
const GRADE_LINE_PATTERN = new RegExp(
  `^(?=.)(${GRADE_WORD})? ?${GRADE_NUMBER}?$`,
);
const CERTIFICATE_PATTERN = /^(\d{7,10}(?:-\d{3})?|[A-Z]\d{7})$/;
const COMPANY_PATTERNS: [GradingCompany, RegExp][] = [
  ['CGC', /\bCGC|CERTIFIED ?GUARANTY|UNIVERSAL ?GRADE/m],
  ['BGS', /^BECKETT|\bBGS\b|CENTERING/m],
  ['SGC', /\bSGC\b/m],
  ['TAG', /^TAG$|TAG ?GRADING/m],
  ['PSA', /\bPSA\b/m],
];
// The logos are holograms or stylized, so the form of the certificate number often has to tell.
const CERTIFICATE_FORMS: [GradingCompany, RegExp][] = [
  ['BGS', /^00\d{8}$/],
  ['CGC', /^\d{10}$/],
  ['PSA', /^\d{8,9}$/],
  ['SGC', /^\d{7}/],
  ['TAG', /^[A-Z]/],
];
const NON_DESCRIPTION_PATTERN =
  /^(?:[PF]?SA|PS|B|TAG|SGC|CGC.*|BECKETT.*|AUTO ?\d+|AUTHENTIC|[\W\d]*)$|CENTERING|CORNERS|EDGES|SURFACE|GUARANTY|UNIVERSAL ?GRADE|DNA ?CERT/;
const RELEASE_PATTERN =
  /^(?:((?:18[6-9]|19\d|20\d)\d)(?:[-/]\d{2,4})? ?(.*)|([TEN]\d{2,3}\b.*))$/;
const NUMBER_PATTERN =
  /# ?([A-Z]{0,6}-?\d+[A-Z]?(?:\/\d+)?(?![A-Z])|\d+|[A-Z0-9-]+)|(?:- ?)?\b(\d{1,3}\/\d{2,3})$/;
const MIN_NAME_LENGTH = 3;
// What fits on a label.
const MAX_ROW_LENGTH = 45;
const MAX_ROW_COUNT = 5;

function findGrade(lines: CardLine[]): number | null {
  const matches = [...lines]
    .sort((first, second) => second.heightMm - first.heightMm)
    .map(line => GRADE_LINE_PATTERN.exec(line.text))
    .filter(match => match !== null);
  // The overall grade is printed larger than any sub-grade.
  const printedNumber = matches.map(match => match[2]).find(Boolean);
  const gradeWord = matches.map(match => match[1]).find(Boolean) ?? '';
  const wordGrade = GRADE_WORDS.find(([pattern]) =>
    pattern.test(gradeWord),
  )?.[1];
  if (printedNumber !== undefined) {
    return Number(printedNumber);
  }
  return wordGrade === undefined
    ? null
    : wordGrade + (gradeWord.endsWith('+') ? 0.5 : 0);
}

/**
 * PSA prints release, name and variety in that order. BGS and SGC put the number before the name, after one or two
 * release rows. CGC and TAG start with the name.
 */
function parseDescription(
  rows: CardLine[],
  company: GradingCompany,
): Omit<SlabLabel, 'slab' | 'cardNumber'> {
  const texts = rows.map(row => row.text.replace(NUMBER_PATTERN, '').trim());
  const releaseIndex = texts.findIndex(
    text => RELEASE_PATTERN.test(text) || /\(\d{4}\)/.test(text),
  );
  if (releaseIndex < 0) {
    return {year: null, releaseName: null, nameLine: null, variety: null};
  }
  const release = RELEASE_PATTERN.exec(
    texts[releaseIndex].replace(/^(.*)\((\d{4})\)(.*)/, '$2 $1$3'),
  );
  const isNameFirst =
    releaseIndex > 0 && (company === 'CGC' || company === 'TAG');
  const numberedIndex = rows.findIndex(
    (row, index) => index > releaseIndex && row.text.startsWith('#'),
  );
  const nameIndex = isNameFirst
    ? releaseIndex - 1
    : Math.max(numberedIndex, releaseIndex + 1);
  const releaseEnd = isNameFirst ? releaseIndex + 2 : releaseIndex + 1;
  return {
    year: release?.[1] ? Number(release[1]) : null,
    releaseName:
      [
        release?.[2] ?? release?.[3],
        ...texts.slice(releaseIndex + 1, releaseEnd),
      ]
        .join(' ')
        .replace(/\s+/g, ' ')
        .trim() || null,
    nameLine:
      nameIndex < rows.length
        ? {...rows[nameIndex], text: texts[nameIndex]}
        : null,
    variety:
      texts
        .filter((_text, index) => index >= releaseEnd && index !== nameIndex)
        .join(' ') || null,
  };
}

/** Parses the text above a card as the label of a PSA, BGS, CGC, SGC or TAG slab, or returns null when it is none. */
export function parseSlabLabel(labelLines: CardLine[]): SlabLabel | null {
  const lines = labelLines
    .filter(line => line.text.length <= MAX_ROW_LENGTH)
    .map(line => ({
      ...line,
      text: line.text
        .toUpperCase()
        .replace(/(?<=[A-Z])0(?=[A-Z])|(?<=[A-Z]{3})0\b/g, 'O'),
    }));
  const text = joinLines(lines);
  const certificateNumber =
    lines
      .map(line => CERTIFICATE_PATTERN.exec(line.text.replace(/ /g, ''))?.[1])
      .find(Boolean) ?? null;
  const grade = findGrade(lines);
  const printedCompany = COMPANY_PATTERNS.find(([, pattern]) =>
    pattern.test(text),
  )?.[0];
  const company =
    printedCompany ??
    CERTIFICATE_FORMS.find(([, pattern]) =>
      pattern.test(certificateNumber ?? ''),
    )?.[0];
  // Any one of the three alone could be a price sticker or other print behind the card.
  if (
    company === undefined ||
    [printedCompany, certificateNumber, grade].filter(Boolean).length < 2
  ) {
    return null;
  }
  const rows = lines
    .filter(
      line =>
        line.text.replace(NUMBER_PATTERN, '').trim().length >=
          MIN_NAME_LENGTH &&
        ![
          NON_DESCRIPTION_PATTERN,
          GRADE_LINE_PATTERN,
          CERTIFICATE_PATTERN,
        ].some(pattern => pattern.test(line.text)),
    )
    .sort((first, second) => first.centerY - second.centerY)
    .slice(0, MAX_ROW_COUNT);
  const numberMatches = lines.map(line => NUMBER_PATTERN.exec(line.text));
  return {
    slab: {company, grade, certificateNumber},
    cardNumber:
      numberMatches.find(match => match?.[1])?.[1] ??
      numberMatches.find(Boolean)?.[2] ??
      null,
    ...parseDescription(rows, company),
  };
}
