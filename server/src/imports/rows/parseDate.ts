import {type DateOrder, DAY_MS, timestampSchema} from '@mintgauge/core';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
const MONTH = `(?<month>${MONTH_NAMES.join('|')})[a-z]*\\.?`;
const DAY = '(?<day>\\d{1,2})(?:st|nd|rd|th|\\.)?';
const YEAR = '(?<year>\\d{4}|\\d{2})(?![\\d:])';
const WEEKDAY = '(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?';
/** Forms that show their own order. A time may follow the date. */
const UNAMBIGUOUS_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})(?!\d)/,
  /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/,
  new RegExp(`^${WEEKDAY}${MONTH}[ -]${DAY},?[ -]${YEAR}`, 'i'),
  new RegExp(`^${WEEKDAY}${DAY}[ -]${MONTH},?[ -]${YEAR}`, 'i'),
];
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})(?!\d)/;
/** Two-digit years from this one on are in the 1900s, as in POSIX strptime. */
const CENTURY_PIVOT = 69;
/** Excel saves an unformatted date as days since its epoch. These are the years 1982 to 2064. */
const SERIAL_DATE_PATTERN = /^[3-5]\d{4}(?:[.,]\d+)?$/;
const EXCEL_EPOCH_NOON_MS = Date.UTC(1899, 11, 30, 12);

/** Returns noon UTC, which is the same calendar day in nearly every time zone, or null for a day that does not exist. */
function createTimestamp(
  yearText: string,
  monthText: string,
  dayText: string,
): string | null {
  const century = Number(yearText) < CENTURY_PIVOT ? '20' : '19';
  const month = String(
    MONTH_NAMES.indexOf(monthText.toLowerCase()) + 1 || monthText,
  );
  const timestamp = `${yearText.padStart(4, century)}-${month.padStart(2, '0')}-${dayText.padStart(2, '0')}T12:00:00.000Z`;
  return isTimestamp(timestamp) ? timestamp : null;
}

function isTimestamp(text: string): boolean {
  return /^(?:19|20).*Z$/.test(text) && timestampSchema.safeParse(text).success;
}

/** Returns the timestamps that `text` can mean: none if it is no date, and two for "03/04/2024" without `dateOrder`. */
export function listDateReadings(
  text: string,
  dateOrder: DateOrder | null,
): string[] {
  if (isTimestamp(text)) {
    return [text];
  }
  if (SERIAL_DATE_PATTERN.test(text)) {
    return [
      new Date(EXCEL_EPOCH_NOON_MS + parseInt(text, 10) * DAY_MS).toISOString(),
    ];
  }
  const yearLastMatch = YEAR_LAST_PATTERN.exec(text);
  if (yearLastMatch) {
    const [, first, second, year] = yearLastMatch;
    const readings = [
      dateOrder === 'day_first' ? null : createTimestamp(year, first, second),
      dateOrder === 'month_first' ? null : createTimestamp(year, second, first),
    ];
    return [...new Set(readings)].filter(reading => reading !== null);
  }
  const parts = UNAMBIGUOUS_PATTERNS.find(pattern => pattern.test(text))?.exec(
    text,
  )?.groups;
  const timestamp =
    parts && createTimestamp(parts.year, parts.month, parts.day);
  return timestamp ? [timestamp] : [];
}

/** Returns the order that a column's days above 12 agree on, or null. */
export function inferDateOrder(values: readonly string[]): DateOrder | null {
  const orders = new Set<DateOrder>();
  for (const value of values) {
    const [, first, second] = YEAR_LAST_PATTERN.exec(value) ?? [];
    const isFirstDay = Number(first) > MONTH_NAMES.length;
    if (isFirstDay !== Number(second) > MONTH_NAMES.length) {
      orders.add(isFirstDay ? 'day_first' : 'month_first');
    }
  }
  return orders.size === 1 ? [...orders][0] : null;
}

/** Returns a key that is the same for every spelling of a date and for both orders of its month and day. */
export function createDateKey(text: string): string {
  const [timestamp] = listDateReadings(text, null);
  return timestamp ? timestamp.slice(0, 10).split('-').sort().join() : text;
}
