export type DecimalSeparator = '.' | ',';

const CURRENCY_PATTERN =
  /(?:US|CA?|AU?)?\$|[€£¥]|USD|EUR|GBP|CAD|AUD|CHF|JPY/gi;
/** A whole part may be grouped in threes by the other separator, a space or an apostrophe. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(-?)(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+)(?:\.(\d+))?(e[+-]\d+)?$/i,
  ',': /^(-?)(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d+))?(e[+-]\d+)?$/i,
};

function parseWithSeparator(
  text: string,
  separator: DecimalSeparator,
): number | null {
  const match = NUMBER_PATTERNS[separator].exec(
    text.replace(CURRENCY_PATTERN, '').trim(),
  );
  if (match === null || !/\d/.test(text)) {
    return null;
  }
  const [, sign, wholePart, fraction = '0', exponent = ''] = match;
  return Number(
    `${sign}${wholePart.replace(/\D/g, '')}.${fraction}${exponent}`,
  );
}

/** Returns the separator that a column's unambiguous values agree on, or null. */
export function inferDecimalSeparator(
  values: readonly string[],
): DecimalSeparator | null {
  const separators = new Set<DecimalSeparator>();
  for (const value of values) {
    const fitsPoint = parseWithSeparator(value, '.') !== null;
    // "$1,200" is never a dollar and twenty cents.
    const fitsComma =
      parseWithSeparator(value, ',') !== null &&
      !/^\$\s*[1-9]\d*,\d{3}$/.test(value);
    if (fitsPoint !== fitsComma) {
      separators.add(fitsPoint ? '.' : ',');
    }
  }
  return separators.size === 1 ? [...separators][0] : null;
}

/** Returns what `text` can mean: nothing if it is no number, and two values for "1,234" without `columnSeparator`. */
export function listNumberReadings(
  text: string,
  columnSeparator: DecimalSeparator | null,
): number[] {
  const columnReading =
    columnSeparator && parseWithSeparator(text, columnSeparator);
  if (columnReading !== null) {
    return [columnReading];
  }
  const readings = [
    parseWithSeparator(text, '.'),
    parseWithSeparator(text, ','),
  ];
  return [...new Set(readings)].filter(reading => reading !== null);
}

/** Returns true when `text` has the sign or code of a currency other than the US dollar. */
export function hasForeignCurrency(text: string): boolean {
  return (
    text.match(CURRENCY_PATTERN)?.some(currency => !isUsDollar(currency)) ??
    false
  );
}

export function isUsDollar(currency: string): boolean {
  return /^(?:USD|(?:US)?\$)$/i.test(currency);
}
