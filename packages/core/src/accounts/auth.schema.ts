import {z} from 'zod';
import {idSchema, timestampSchema} from '../common';

const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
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

export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MINUTES = 15;

export const resetCodeRequestSchema = z.object({email: emailSchema});
export type ResetCodeRequest = z.infer<typeof resetCodeRequestSchema>;

export const passwordResetSchema = newCredentialsSchema.extend({
  code: z
    .string()
    .overwrite(code => code.replace(/\s/g, ''))
    .length(
      RESET_CODE_LENGTH,
      `Enter the ${RESET_CODE_LENGTH}-digit code from the e-mail.`,
    ),
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

const userSchema = z.object({
  id: idSchema,
  email: z.string().nullable(),
  isAnonymous: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  user: userSchema,
  /** The anonymous users that became this account, so a device that missed a sign-in's reply can move their jobs. */
  mergedUserIds: z.array(idSchema).optional(),
});
export type Session = z.infer<typeof sessionSchema>;
