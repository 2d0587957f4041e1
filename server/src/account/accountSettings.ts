import {z} from 'zod';

/** Leaves room for a card show whose visitors share one network address. */
const DEFAULT_HOURLY_ADDRESS_LIMIT = 30;

const positiveIntegerSchema = z.coerce
  .number('must be a positive integer')
  .int()
  .min(1);

/** The settings of sign-in and purchases, which docs/accounts.md describes. */
export const ACCOUNT_SETTINGS = {
  AUTH_HOURLY_ADDRESS_LIMIT: positiveIntegerSchema.default(
    DEFAULT_HOURLY_ADDRESS_LIMIT,
  ),
  STORE_APPLICATION_ID: z.string().default('com.mintgauge.app'),
  STORE_ACCEPTS_SANDBOX: z.stringbool('must be true or false').default(false),
  APP_STORE_APP_ID: positiveIntegerSchema.optional(),
  APP_STORE_ROOT_CERTIFICATE_PATH: z.string().optional(),
  GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: z.string().optional(),
  GOOGLE_PLAY_API_URL: z
    .url('must be a URL')
    .default('https://androidpublisher.googleapis.com'),
};
