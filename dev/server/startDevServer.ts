import {randomUUID} from 'node:crypto';
import {mkdir, writeFile} from 'node:fs/promises';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {systemClock} from '@mintgauge/core';
import {
  type Environment,
  parseSettings,
} from '../../server/src/settings/settings';
import {
  type RunningServer,
  type ServerOverrides,
  startServer,
} from '../../server/src/startServer';
import {createDevReceiptVerifier} from './createDevReceiptVerifier';
import {createSampleMarketSource} from './createSampleMarketSource';
import {createDatabaseIfMissing} from './databases';
import {readDevEnvironment} from './environment';
import {startSmtpSink} from './startSmtpSink';

const DATA_DIRECTORY = fileURLToPath(new URL('../../.data', import.meta.url));
/** One developer grades one card at a time, a side on each worker. */
const MAX_WORKER_COUNT = 2;

const DEFAULT_ENVIRONMENT: Environment = {
  ANALYZER_WORKER_COUNT: String(
    Math.min(MAX_WORKER_COUNT, availableParallelism()),
  ),
  AUTH_HOURLY_ADDRESS_LIMIT: '100000',
  IMAGE_DIRECTORY: path.join(DATA_DIRECTORY, 'images'),
  LOG_LEVEL: 'warn',
  SUPPORT_EMAIL: 'support@mintgauge.example',
  URL_SIGNING_SECRET: 'signing-secret-for-development',
};

export interface DevServerOptions extends ServerOverrides {
  /** Settings that take precedence over the process's and those of `.env`. */
  environment?: Environment;
}

async function saveMessage(message: string): Promise<void> {
  const filePath = path.join(DATA_DIRECTORY, 'mail', `${randomUUID()}.eml`);
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(filePath, message);
  console.log(`E-mail saved to ${filePath}`);
}

/** Creates the database if needed and starts the real server, with stand-ins for the market, the stores and mail. */
export async function startDevServer({
  environment,
  ...overrides
}: DevServerOptions = {}): Promise<RunningServer> {
  const smtpSink = await startSmtpSink(saveMessage);
  try {
    const variables: Environment = {
      ...DEFAULT_ENVIRONMENT,
      SMTP_URL: smtpSink.url,
      ...readDevEnvironment(),
      ...environment,
    };
    const settings = parseSettings(variables);
    await createDatabaseIfMissing(settings.DATABASE_URL);
    const clock = overrides.clock ?? systemClock;
    const server = await startServer(settings, {
      ...(!variables.EBAY_CLIENT_ID && {
        marketSource: createSampleMarketSource(clock),
      }),
      receiptVerifier: createDevReceiptVerifier(clock),
      ...overrides,
    });
    return {
      ...server,
      async close() {
        await server.close();
        await smtpSink.close();
      },
    };
  } catch (error) {
    await smtpSink.close();
    throw error;
  }
}
