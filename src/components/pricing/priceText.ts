import {
  type Card,
  convertFromCents,
  findMissingPriceDetail,
  type GradedPricesResponse,
  MESSAGES,
  type PriceDetail,
  type PriceResponse,
  type ValueChange,
} from '@mintgauge/core';
import {formatMoney} from '../../utils/formatters';

/** The headline for each price status that has no amount. */
export const MISSING_PRICE_TITLES: Record<
  Exclude<PriceResponse['status'], 'ok'>,
  string
> = {
  insufficient_data: MESSAGES.insufficientMarketData,
  unavailable: 'Prices are unavailable right now',
};

/** The texts for a card that cannot be priced until its identification has one more detail. */
export const MISSING_DETAIL_TEXTS: Record<
  PriceDetail,
  {title: string; explanation: string; actionLabel: string}
> = {
  name: {
    title: 'Price needs a name',
    explanation: "We look for listings by the card's name.",
    actionLabel: 'Add the name',
  },
  printing: {
    title: 'Price needs the set',
    explanation: 'Many cards share this name, and their prices differ widely.',
    actionLabel: 'Add the set or number',
  },
  slab_grade: {
    title: 'Price needs the grade',
    explanation: "A slab's price depends on the grade on its label.",
    actionLabel: 'Add the grade',
  },
};

/** Returns null unless a missing detail of `card` is the reason that `price` has no amount. */
export function findMissingDetailTexts(
  card: Card | null | undefined,
  price: PriceResponse | undefined,
): (typeof MISSING_DETAIL_TEXTS)[PriceDetail] | null {
  const detail =
    card &&
    price?.status === 'insufficient_data' &&
    findMissingPriceDetail(card);
  return detail ? MISSING_DETAIL_TEXTS[detail] : null;
}

export function isSamplePrice(
  price: PriceResponse | GradedPricesResponse | undefined,
): boolean {
  return price?.status === 'ok' && price.source !== 'ebay';
}

export function formatCents(amountCents: number): string {
  return formatMoney(convertFromCents(amountCents));
}

/** Formats a gain or loss, such as "+$12.50" or "−$3.00". */
export function formatSignedCents(amountCents: number): string {
  return (
    ['−', '', '+'][Math.sign(amountCents) + 1] +
    formatCents(Math.abs(amountCents))
  );
}

/** Formats the size of a relative change, such as "8.3%" or "250%". */
export function formatChangeFraction(fraction: number): string {
  const percentage = Math.abs(100 * fraction);
  return `${percentage.toFixed(percentage < 100 ? 1 : 0)}%`;
}

export function formatChange({amountCents, fraction}: ValueChange): string {
  if (amountCents === 0) {
    return 'No change';
  }
  return (
    formatSignedCents(amountCents) +
    (fraction === null ? '' : ` (${formatChangeFraction(fraction)})`)
  );
}

export function getChangeTone(
  amountCents: number,
): 'error' | 'primary' | 'success' {
  return (['error', 'primary', 'success'] as const)[Math.sign(amountCents) + 1];
}
