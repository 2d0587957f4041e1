import {z} from 'zod';
import {amountSchema} from '../common';

const AMOUNT_PATTERN = /^(?=.*\d)(\d*|\d{1,3}(,\d{3})+)(\.\d{0,2})?$/;

/** Converts a typed amount, such as "$1,200.50", to major units, and empty text to null. */
export const amountTextSchema = z
  .string()
  // The decimal keypad of many regions has a comma and no point.
  .transform(text =>
    text.replace(/[$\s]/g, '').replace(/^(\d*),(\d{1,2})$/, '$1.$2'),
  )
  .refine(
    text => text === '' || AMOUNT_PATTERN.test(text),
    'Enter an amount such as 12.50.',
  )
  .transform(text => (text === '' ? null : Number(text.replace(/,/g, ''))))
  .pipe(amountSchema.nullable());

/** Typed text to a percentage, or null when it is empty. */
export const percentageTextSchema = z
  .string()
  .transform(text => text.replace('%', ''))
  .pipe(amountTextSchema)
  .refine(percentage => (percentage ?? 0) < 100, 'Enter less than 100.');
