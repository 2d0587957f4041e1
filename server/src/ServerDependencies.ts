import type {Clock} from '@mintgauge/core';
import type {FastifyBaseLogger} from 'fastify';
import type {CardAnalyzer} from './analyzer/CardAnalyzer';
import type {Pool} from './database/pool';
import type {ReceiptVerifier} from './entitlements/ReceiptVerifier';
import type {ImageStore} from './images/ImageStore';
import type {Mailer} from './mail/Mailer';
import type {MarketSource} from './prices/MarketSource';
import type {Settings} from './settings/settings';

/** What an entry point hands to the server. A part that is not configured is null. */
export interface ServerDependencies {
  settings: Settings;
  logger: FastifyBaseLogger;
  pool: Pool;
  clock: Clock;
  analyzer: CardAnalyzer;
  imageStore: ImageStore;
  marketSource: MarketSource | null;
  mailer: Mailer | null;
  receiptVerifier: ReceiptVerifier | null;
}

/** The dependencies that one service needs. */
export type Dependencies<Name extends keyof ServerDependencies> = Pick<
  ServerDependencies,
  Name
>;
