export const DEFAULT_CURRENCY = 'USD';

/** Converts an API amount in major units to integer cents, the unit of all storage and arithmetic. */
export function convertToCents(amount: number): number {
  return Math.round(amount * 100);
}

/** Converts integer cents to an API amount in major units. */
export function convertFromCents(amountCents: number): number {
  return amountCents / 100;
}
