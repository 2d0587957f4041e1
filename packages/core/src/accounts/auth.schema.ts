import {z} from 'zod';
import {idSchema, timestampSchema} from '../common';

const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 256;
const EMAIL_MESSAGE = 'Enter a valid e-mail address.';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const loginRequestSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password.'),
});
export type Credentials = z.infer<typeof loginRequestSchema>;

export const newCredentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(
    MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  ),
});

export const userSchema = z.object({
  id: idSchema,
  email: z.string().nullable(),
  isAnonymous: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({token: z.string(), user: userSchema});
export type Session = z.infer<typeof sessionSchema>;
