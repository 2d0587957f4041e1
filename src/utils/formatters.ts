import {
  DEFAULT_CURRENCY,
  MINUTE_MS,
  type CardIdentity,
  type GradeRange,
} from '@mintgauge/core';
import {format} from 'date-fns/format';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {parseISO} from 'date-fns/parseISO';

const LOCALE = 'en-US';
const integerFormat = new Intl.NumberFormat(LOCALE);
/** Constructing an Intl.NumberFormat costs milliseconds on Hermes, too much for each list row. */
const currencyFormats = new Map<string, Intl.NumberFormat>();

/** Formats an amount in major units, such as "$4,200.50". */
export function formatMoney(
  amount: number,
  currency: string = DEFAULT_CURRENCY,
): string {
  let currencyFormat = currencyFormats.get(currency);
  if (currencyFormat === undefined) {
    currencyFormat = new Intl.NumberFormat(LOCALE, {
      style: 'currency',
      currency,
    });
    currencyFormats.set(currency, currencyFormat);
  }
  return currencyFormat.format(amount);
}

/** Formats a count with its noun, such as "1 card" or "1,200 cards". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${integerFormat.format(count)} ${count === 1 ? singular : plural}`;
}

/** Formats an ISO timestamp as a local calendar day, such as "Feb 6, 2027". */
export function formatDate(timestamp: string): string {
  return format(timestamp, 'MMM d, yyyy');
}

export function formatTime(timestamp: string): string {
  return format(timestamp, 'h:mm a');
}

/** Formats the time since an ISO timestamp. A future timestamp, which clock skew causes, reads "just now". */
export function formatAge(timestamp: string, now: Date): string {
  return now.getTime() - Date.parse(timestamp) < MINUTE_MS
    ? 'just now'
    : formatDistanceStrict(timestamp, now, {
        addSuffix: true,
        roundingMethod: 'floor',
      });
}

export function formatGradeRange({minGrade, maxGrade}: GradeRange): string {
  return minGrade === maxGrade ? `${minGrade}` : `${minGrade}–${maxGrade}`;
}

/** Formats the known parts of a printing, such as "1986 · Fleer · #57"; empty when none is known. */
export function formatPrinting({
  year,
  setName,
  manufacturer,
  cardNumber,
}: Pick<CardIdentity, 'year' | 'setName' | 'cardNumber'> &
  Partial<Pick<CardIdentity, 'manufacturer'>>): string {
  return [year, setName || manufacturer, cardNumber && `#${cardNumber}`]
    .filter(Boolean)
    .join(' · ');
}

/** Formats a fraction of the parent's size as a layout percentage. */
export function formatLayoutPercentage(fraction: number): `${number}%` {
  return `${100 * fraction}%`;
}

/** Formats "2026-11" as "November 2026". */
export function formatMonth(yearMonth: string): string {
  return format(parseISO(yearMonth), 'MMMM yyyy');
}
