import type {Dependencies} from '../ServerDependencies';
import {createEbayMarketSource} from './ebay/createEbayMarketSource';
import type {MarketSource} from './MarketSource';

/** Returns the market that the settings configure, or null without eBay keys. */
export function createMarketSource({
  settings,
  ...dependencies
}: Dependencies<
  'settings' | 'pool' | 'clock' | 'logger'
>): MarketSource | null {
  const {EBAY_CLIENT_ID: clientId, EBAY_CLIENT_SECRET: clientSecret} = settings;
  if (!clientId || !clientSecret) {
    return null;
  }
  return createEbayMarketSource(dependencies, {
    apiUrl: settings.EBAY_API_URL,
    clientId,
    clientSecret,
    dailyCallBudget: settings.EBAY_DAILY_CALL_BUDGET,
  });
}
