import {availableParallelism} from 'node:os';
import {z} from 'zod';
import {ACCOUNT_SETTINGS} from '../account/accountSettings';

const MIN_SECRET_LENGTH = 16;
const MAX_PORT = 65_535;
/** Unlike the URL class, this accepts the empty host of a socket connection. */
const DATABASE_URL_PATTERN =
  /^postgres(ql)?:\/\/([^/?#]*@)?([\w.%-]*|\[[\w:]+\])(:\d+)?([/?][^#]*)?$/;

export const portSchema = z.coerce
  .number(`must be a port from 0 to ${MAX_PORT}`)
  .int()
  .min(0)
  .max(MAX_PORT);

function createCountSchema(minimum: number): z.ZodCoercedNumber {
  return z.coerce
    .number(`must be an integer of at least ${minimum}`)
    .int()
    .min(minimum);
}

const httpUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'must be an http:// or https:// URL',
});

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const settingsSchema = z
  .object({
    ...ACCOUNT_SETTINGS,
    DATABASE_URL: z
      .string(
        'must be a URL such as postgres://user:password@host:5432/database, with the password percent-encoded',
      )
      .regex(DATABASE_URL_PATTERN),
    // The job runner keeps one connection for notifications.
    DATABASE_POOL_SIZE: createCountSchema(2).optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(3000),
    /** The base of signed image URLs. Without it, each request's own origin is used. */
    PUBLIC_URL: httpUrlSchema.optional(),
    /** Comma-separated addresses or CIDR ranges of proxies whose X-Forwarded-* headers are trusted. */
    TRUSTED_PROXIES: z
      .string()
      .refine(
        text =>
          text
            .split(',')
            .every(entry => proxySchema.safeParse(entry.trim()).success),
        'must be comma-separated IP addresses or CIDR ranges',
      )
      .optional(),
    LOG_LEVEL: z
      .enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      )
      .default('info'),
    ANALYZER_WORKER_COUNT: createCountSchema(1).default(availableParallelism),
    IMAGE_DIRECTORY: z.string().optional(),
    /** Takes precedence over IMAGE_DIRECTORY. */
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: httpUrlSchema.optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    URL_SIGNING_SECRET: z
      .string(
        `must be a random string of at least ${MIN_SECRET_LENGTH} characters`,
      )
      .min(MIN_SECRET_LENGTH),
    SMTP_URL: z
      .url({protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL'})
      .optional(),
    SUPPORT_EMAIL: z.email('must be an e-mail address').optional(),
    EBAY_CLIENT_ID: z.string().optional(),
    EBAY_CLIENT_SECRET: z.string().optional(),
    /** The base of both the token request and the search request. */
    EBAY_API_URL: httpUrlSchema.default('https://api.ebay.com'),
    EBAY_DAILY_CALL_BUDGET: createCountSchema(1).default(5000),
    EBAY_VERIFICATION_TOKEN: z
      .string('must be 32 to 80 letters, digits, underscores or hyphens')
      .regex(/^[\w-]{32,80}$/)
      .optional(),
  })
  .refine(settings => settings.IMAGE_DIRECTORY || settings.S3_BUCKET, {
    path: ['IMAGE_DIRECTORY'],
    error: 'or S3_BUCKET must name where images are stored',
    when: () => true,
  })
  .refine(
    settings =>
      [
        settings.S3_ENDPOINT,
        settings.S3_ACCESS_KEY_ID,
        settings.S3_SECRET_ACCESS_KEY,
      ].every(value => !value === !settings.S3_BUCKET),
    {
      path: ['S3_BUCKET'],
      error:
        'must be set together with S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
      when: () => true,
    },
  )
  .refine(
    settings => !settings.EBAY_CLIENT_ID === !settings.EBAY_CLIENT_SECRET,
    {
      path: ['EBAY_CLIENT_SECRET'],
      error: 'and EBAY_CLIENT_ID must be set together',
      when: () => true,
    },
  )
  .refine(settings => !settings.SMTP_URL || settings.SUPPORT_EMAIL, {
    path: ['SUPPORT_EMAIL'],
    error: 'is required when SMTP_URL is set',
    when: () => true,
  });

export type Settings = z.infer<typeof settingsSchema>;
export type Environment = Record<string, string | undefined>;

/** A start-up failure whose one-line message tells the operator what to change. */
export class StartupError extends Error {}

/** Validates environment variables, treating an empty one as unset. The error names each bad one, without its value. */
export function parseSettings(environment: Environment): Settings {
  const result = settingsSchema.safeParse(omitEmptyVariables(environment));
  if (!result.success) {
    const problems = new Set(
      result.error.issues.map(
        issue => `${issue.path.join('.')} ${issue.message}`,
      ),
    );
    throw new StartupError(`Invalid settings: ${[...problems].join('; ')}.`);
  }
  return result.data;
}

export function omitEmptyVariables(environment: Environment): Environment {
  return Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
}
