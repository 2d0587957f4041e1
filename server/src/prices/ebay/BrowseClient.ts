import {HOUR_MS, MINUTE_MS} from '@mintgauge/core';
import type {Dependencies} from '../../ServerDependencies';
import type {SearchOptions} from '../MarketSource';
import {
  type BrowsePage,
  type BrowseSearch,
  buildSearchParameters,
  errorReplySchema,
  mapSearchReply,
  searchReplySchema,
  tokenReplySchema,
} from './browseProtocol';
import {reserveCall} from './ebay.repository';

const DEFAULT_REQUEST_TIMEOUT_MS = 6000;
const TOKEN_EXPIRY_MARGIN_MS = MINUTE_MS;
/** "No search criterion" and "result too large": the keywords are at fault, and the market is not down. */
const UNUSABLE_KEYWORDS_ERROR_IDS = [12001, 12023];

export interface EbayOptions {
  apiUrl: string;
  clientId: string;
  clientSecret: string;
  dailyCallBudget: number;
  requestTimeoutMs?: number;
}

/** Calls eBay's Browse API with an application token, and counts each search request against the daily budget. */
export class BrowseClient {
  private token: {value: string; expiresAtMs: number} | null = null;
  private pendingToken: Promise<string> | null = null;
  private pausedUntilMs = 0;

  constructor(
    private readonly dependencies: Dependencies<'pool' | 'clock' | 'logger'>,
    private readonly options: EbayOptions,
  ) {}

  /** Repeats the request once after a 401, with a new token, or after a 5xx. */
  async searchItems(
    search: BrowseSearch,
    {isBackground = false}: SearchOptions = {},
  ): Promise<BrowsePage> {
    let response = await this.sendSearch(search, isBackground);
    if (response.status === 401 || response.status >= 500) {
      await response.body?.cancel();
      response = await this.sendSearch(search, isBackground);
    }
    if (!response.ok) {
      const {errors} = errorReplySchema.parse(
        await response.json().catch(() => null),
      );
      const errorIds = errors.map(error => error.errorId);
      if (errorIds.some(id => UNUSABLE_KEYWORDS_ERROR_IDS.includes(id))) {
        return {listings: [], isTruncated: false};
      }
      throw new Error(
        `eBay search failed: status=${response.status}, errorIds=[${errorIds}]`,
      );
    }
    const reply = searchReplySchema.parse(await response.json());
    if (reply.warnings.length > 0) {
      this.dependencies.logger.warn(
        {warnings: reply.warnings},
        'eBay ignored part of a search request',
      );
    }
    return mapSearchReply(reply, search);
  }

  private async sendSearch(
    search: BrowseSearch,
    isBackground: boolean,
  ): Promise<Response> {
    const {pool, clock} = this.dependencies;
    const {dailyCallBudget} = this.options;
    if (this.getNowMs() < this.pausedUntilMs) {
      throw new Error(
        `eBay's Retry-After lasts until ${new Date(this.pausedUntilMs).toISOString()}`,
      );
    }
    const token = await this.getToken();
    if (
      !(await reserveCall(pool, clock.getNow(), dailyCallBudget, isBackground))
    ) {
      throw new Error(
        `eBay call budget is spent: dailyCallBudget=${dailyCallBudget}, isBackground=${isBackground}`,
      );
    }
    const response = await this.sendRequest(
      `/buy/browse/v1/item_summary/search?${buildSearchParameters(search)}`,
      {
        headers: {
          authorization: `Bearer ${token}`,
          'x-ebay-c-marketplace-id': 'EBAY_US',
        },
      },
    );
    // A concurrent search may already have replaced the refused token.
    if (response.status === 401 && this.token?.value === token) {
      this.token = null;
    }
    if (response.status === 429) {
      const retryAfterMs =
        1000 * Number(response.headers.get('retry-after')) || 0;
      this.pausedUntilMs = this.getNowMs() + Math.min(retryAfterMs, HOUR_MS);
    }
    return response;
  }

  private async getToken(): Promise<string> {
    if (this.token !== null && this.getNowMs() < this.token.expiresAtMs) {
      return this.token.value;
    }
    this.pendingToken ??= this.requestToken().finally(() => {
      this.pendingToken = null;
    });
    return this.pendingToken;
  }

  private async requestToken(): Promise<string> {
    const {clientId, clientSecret} = this.options;
    const response = await this.sendRequest('/identity/v1/oauth2/token', {
      method: 'POST',
      headers: {
        authorization: `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}`,
        'content-type': 'application/x-www-form-urlencoded',
      },
      body: new URLSearchParams({
        grant_type: 'client_credentials',
        scope: 'https://api.ebay.com/oauth/api_scope',
      }),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`eBay token request failed: status=${response.status}`);
    }
    const reply = tokenReplySchema.parse(await response.json());
    this.token = {
      value: reply.access_token,
      expiresAtMs:
        this.getNowMs() + 1000 * reply.expires_in - TOKEN_EXPIRY_MARGIN_MS,
    };
    return reply.access_token;
  }

  private sendRequest(path: string, request: RequestInit): Promise<Response> {
    const {apiUrl, requestTimeoutMs = DEFAULT_REQUEST_TIMEOUT_MS} =
      this.options;
    return fetch(apiUrl.replace(/\/$/, '') + path, {
      ...request,
      signal: AbortSignal.timeout(requestTimeoutMs),
    });
  }

  private getNowMs(): number {
    return this.dependencies.clock.getNow().getTime();
  }
}
