import {maxBy} from 'es-toolkit';
import Papa from 'papaparse';
import {HEADER_KEYS, normalizeHeader} from './headerSynonyms';

const DELIMITERS = [',', ';', '\t', '|'];
/** A `sep=` line, titles and empty rows may precede the header within these bounds. */
const SEARCH_LENGTH = 32_768;
const SEARCH_ROW_COUNT = 50;
const KNOWN_KEYS = new Set(Object.values(HEADER_KEYS).flat());

export interface HeaderLocation {
  delimiter: string;
  newline: '\n' | '\r';
  rowIndex: number;
}

/** Papa Parse recognises a quoted field only when the quote is its first character, which `a, "b"` violates. */
export function removeSpacesBeforeQuotes(
  text: string,
  delimiter: string,
): string {
  const fieldStart = `(^|[${delimiter}\\r\\n])`;
  return new RegExp(`${fieldStart} +"`).test(text)
    ? text.replace(
        new RegExp(`${fieldStart} *("[^"]*(?:""[^"]*){0,5000}")`, 'g'),
        '$1$2',
      )
    : text;
}

/** Returns the delimiter and row that give the most known headers, or null when no row has a name header. */
export function findHeader(text: string): HeaderLocation | null {
  const candidates = DELIMITERS.flatMap(delimiter => {
    const sample = removeSpacesBeforeQuotes(
      text.slice(0, SEARCH_LENGTH),
      delimiter,
    );
    // Splitting at LF also reads CRLF, and a file that mixes the two.
    const newline: HeaderLocation['newline'] =
      Papa.parse(sample, {delimiter, preview: 1}).meta.linebreak === '\r' &&
      !sample.includes('\r\n')
        ? '\r'
        : '\n';
    const {data: rows} = Papa.parse<string[]>(sample, {
      delimiter,
      newline,
      preview: SEARCH_ROW_COUNT,
    });
    return rows.flatMap((cells, rowIndex) => {
      const keys = new Set(
        cells.map(normalizeHeader).filter(key => KNOWN_KEYS.has(key)),
      );
      return HEADER_KEYS.subjectName.some(key => keys.has(key))
        ? // The fraction breaks a tie in favour of a delimiter that splits the row.
          [
            {
              delimiter,
              newline,
              rowIndex,
              score: keys.size + (cells.filter(Boolean).length > 1 ? 0.5 : 0),
            },
          ]
        : [];
    });
  });
  return maxBy(candidates, ({score}) => score) ?? null;
}
