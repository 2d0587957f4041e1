import {randomUUID} from 'node:crypto';
import fastify, {type FastifyReply} from 'fastify';

const CREDENTIALS = {clientId: 'test-client', clientSecret: 'test-secret'};
const MAX_QUERY_LENGTH = 100;

/** A reply that replaces the next search's, or a function that the search awaits before it answers normally. */
type SearchOutcome =
  | {status: number; body?: unknown; headers?: Record<string, string>}
  | (() => Promise<unknown>);

let itemCount = 0;

/** Returns a sports card's item summary. A title that names a company and a grade has the Graded condition. */
export function buildItem(title: string, price: number, fields: object = {}) {
  const legacyItemId = String(200_000_000_000 + ++itemCount);
  return {
    itemId: `v1|${legacyItemId}|0`,
    legacyItemId,
    title,
    price: {value: price.toFixed(2), currency: 'USD'},
    conditionId: /(PSA|BGS) [\d.]+$/.test(title) ? '2750' : '4000',
    buyingOptions: ['FIXED_PRICE'],
    leafCategoryIds: ['261328'],
    itemWebUrl: `https://listings.example/itm/${legacyItemId}`,
    seller: {username: 'private-seller-name'},
    itemLocation: {postalCode: 'private-postal-code', country: 'US'},
    ...fields,
  };
}

export function buildErrorOutcome(status: number, errorId: number) {
  return {
    status,
    body: {
      errors: [
        {
          errorId,
          domain: 'API_BROWSE',
          category: 'REQUEST',
          message: `Error ${errorId}`,
        },
      ],
    },
  };
}

function sendOutcome(
  reply: FastifyReply,
  {status, body, headers = {}}: Extract<SearchOutcome, {status: number}>,
) {
  return reply.code(status).headers(headers).send(body);
}

/** eBay's token and Browse search endpoints on a loopback port, as their reference describes them. */
export class EbayMock {
  items: ReturnType<typeof buildItem>[] = [];
  searches: Record<string, string>[] = [];
  outcomes: SearchOutcome[] = [];
  tokenRequestCount = 0;
  isDown = false;
  readonly validTokens = new Set<string>();
  private readonly app = fastify({forceCloseConnections: true});

  /** Starts listening, and returns the options that connect a client to it. */
  async start() {
    const {app} = this;
    app.addContentTypeParser(
      'application/x-www-form-urlencoded',
      {parseAs: 'string'},
      (_request, body, done) => done(null, new URLSearchParams(body as string)),
    );
    app.addHook('onRequest', async (_request, reply) =>
      this.isDown ? reply.code(503).send('Service Unavailable') : undefined,
    );
    app.post<{Body: URLSearchParams}>(
      '/identity/v1/oauth2/token',
      ({headers, body}, reply) => {
        this.tokenRequestCount++;
        if (
          headers.authorization !==
            `Basic ${btoa(`${CREDENTIALS.clientId}:${CREDENTIALS.clientSecret}`)}` ||
          body.get('grant_type') !== 'client_credentials' ||
          body.get('scope') !== 'https://api.ebay.com/oauth/api_scope'
        ) {
          return reply.code(401).send({error: 'invalid_client'});
        }
        const token = randomUUID();
        this.validTokens.add(`Bearer ${token}`);
        return reply.send({
          access_token: token,
          expires_in: 7200,
          token_type: 'Application Access Token',
        });
      },
    );
    app.get<{Querystring: Record<string, string>}>(
      '/buy/browse/v1/item_summary/search',
      async ({headers, query}, reply) => {
        this.searches.push({...query});
        if (!this.validTokens.has(headers.authorization ?? '')) {
          return sendOutcome(reply, buildErrorOutcome(401, 1001));
        }
        const outcome = this.outcomes.shift();
        if (typeof outcome === 'object') {
          return sendOutcome(reply, outcome);
        }
        await outcome?.();
        return this.searchItems(query);
      },
    );
    return {
      ...CREDENTIALS,
      apiUrl: await app.listen({host: '127.0.0.1', port: 0}),
    };
  }

  async close() {
    await this.app.close();
  }

  private searchItems({
    q,
    category_ids,
    filter,
    limit = '50',
  }: Record<string, string>) {
    const keywords = q.slice(0, MAX_QUERY_LENGTH).toLowerCase().split(' ');
    const matches = this.items.filter(
      item =>
        keywords.every(keyword =>
          item.title.toLowerCase().split(/[\s#]/).includes(keyword),
        ) &&
        item.leafCategoryIds.includes(category_ids) &&
        filter.includes(`conditionIds:{${item.conditionId}}`),
    );
    return {
      total: matches.length,
      ...(matches.length > 0 && {
        itemSummaries: matches.slice(0, Number(limit)),
      }),
      ...(matches.length > Number(limit) && {
        next: `https://listings.example/search?offset=${limit}`,
      }),
    };
  }
}
