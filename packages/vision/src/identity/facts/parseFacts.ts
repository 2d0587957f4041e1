/** Splits a list whose entries are separated by commas or line breaks. */
export function parseList(text: string): string[] {
  return text
    .split(/[,\n]/)
    .map(entry => entry.trim())
    .filter(entry => entry !== '');
}

/** Splits a table whose rows are separated by semicolons or line breaks, and whose cells by `|`. */
export function parseTable(text: string): string[][] {
  return text
    .split(/[;\n]/)
    .filter(row => row.trim() !== '')
    .map(row => row.split('|').map(cell => cell.trim()));
}

export interface CardSet {
  code: string;
  name: string;
  year: number | null;
  /** The denominator of the printed collector number. */
  size: number | null;
}

/** Parses rows of `code|name|year|size`; the last two are optional. */
export function parseSets(text: string): CardSet[] {
  return parseTable(text).map(([code, name, year, size]) => ({
    code,
    name,
    year: year ? Number(year) : null,
    size: size ? Number(size) : null,
  }));
}
