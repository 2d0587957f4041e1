import {z} from 'zod';
import {MAX_AMOUNT} from './limits';

export const idSchema = z.uuid();
export const idParamsSchema = z.object({id: idSchema});
export const timestampSchema = z.iso.datetime();
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);

/** An amount in major units, such as 4200.5 for $4,200.50. */
export const amountSchema = z
  .number('Enter an amount.')
  .min(0, "An amount can't be negative.")
  .max(MAX_AMOUNT, 'That amount is too large.');

/** Returns a schema for user text. It refuses U+0000, which PostgreSQL cannot store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .refine(
      text => !text.includes('\0'),
      "This text has a character that can't be saved.",
    );
}

export const errorResponseSchema = z.object({
  error: z.object({code: z.string(), message: z.string()}),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
