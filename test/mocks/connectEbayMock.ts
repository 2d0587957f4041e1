import {onTestFinished} from 'vitest';
import type {EbayOptions} from '../../server/src/prices/ebay/BrowseClient';
import {createEbayMarketSource} from '../../server/src/prices/ebay/createEbayMarketSource';
import type {TestServer} from '../support/startTestServer';
import {EbayMock} from './EbayMock';

/** Gives `server` the real eBay source on a new mock, with an empty cache and an unused budget, for the current test. */
export async function connectEbayMock(
  server: TestServer,
  options: Partial<EbayOptions> = {},
) {
  const ebay = new EbayMock();
  const ebayOptions = {
    ...(await ebay.start()),
    dailyCallBudget: 5000,
    requestTimeoutMs: 60_000,
    ...options,
  };
  onTestFinished(() => ebay.close());
  await server.pool.query(
    'DELETE FROM market_searches; DELETE FROM market_call_counts',
  );
  /** Each source stands for one server instance. */
  const createSource = () =>
    createEbayMarketSource(server.dependencies, ebayOptions);
  const source = createSource();
  server.dependencies.marketSource = source;
  return {ebay, ebayOptions, source, createSource};
}
