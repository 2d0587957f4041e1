import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import http from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import type {Clock} from '@mintgauge/core';
import {jwtVerify} from 'jose';

const CLIENT_EMAIL = 'verifier@project.example';
const PURCHASE_PATH_PATTERN =
  /^\/androidpublisher\/v3\/applications\/([^/]+)\/purchases\/(.+)\/tokens\/([^/:]+)(:acknowledge)?$/;

/** Starts a loopback server with Google's OAuth token endpoint and its subscription lookup and acknowledgement. */
export async function startGooglePlayMock(clock: Clock) {
  const {publicKey, privateKey} = generateKeyPairSync('rsa', {
    modulusLength: 2048,
  });
  const state = {
    /** By purchase token. */
    purchases: new Map<string, {packageName: string; body: any}>(),
    accessTokens: new Set<string>(),
    /** When set, the status of every purchase request. */
    failureStatus: null as number | null,
  };

  async function issueToken(
    request: http.IncomingMessage,
  ): Promise<[number, object]> {
    const form = new URLSearchParams(await text(request));
    const {payload} = await jwtVerify(form.get('assertion')!, publicKey, {
      algorithms: ['RS256'],
      issuer: CLIENT_EMAIL,
      audience: `${url}/token`,
      requiredClaims: ['iat', 'exp'],
      currentDate: clock.getNow(),
    });
    if (
      form.get('grant_type') !==
        'urn:ietf:params:oauth:grant-type:jwt-bearer' ||
      payload.scope !== 'https://www.googleapis.com/auth/androidpublisher'
    ) {
      return [400, {error: 'invalid_grant'}];
    }
    const accessToken = randomUUID();
    state.accessTokens.add(`Bearer ${accessToken}`);
    return [200, {access_token: accessToken, expires_in: 3599}];
  }

  async function handleRequest(
    request: http.IncomingMessage,
  ): Promise<[number, object?]> {
    if (request.url === '/token') {
      return issueToken(request);
    }
    if (!state.accessTokens.has(request.headers.authorization ?? '')) {
      return [401];
    }
    const [, packageName, resource, token, action] =
      PURCHASE_PATH_PATTERN.exec(request.url!) ?? [];
    const purchase = state.purchases.get(token);
    if (
      state.failureStatus ||
      !purchase ||
      purchase.packageName !== packageName
    ) {
      return [state.failureStatus ?? 400];
    }
    if (request.method === 'GET' && resource === 'subscriptionsv2' && !action) {
      return [200, purchase.body];
    }
    if (
      request.method === 'POST' &&
      action &&
      resource === `subscriptions/${purchase.body.lineItems[0].productId}`
    ) {
      purchase.body.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return [200, {}];
    }
    return [404];
  }

  const server = http.createServer(async (request, response) => {
    const [status, body] = await handleRequest(request).catch(
      (): [number, object?] => [400],
    );
    response
      .writeHead(status, {'content-type': 'application/json'})
      .end(JSON.stringify(body ?? {error: {code: status}}));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url,
    state,
    serviceAccountKey: {
      client_email: CLIENT_EMAIL,
      private_key: privateKey.export({type: 'pkcs8', format: 'pem'}),
      token_uri: `${url}/token`,
    },
    close: () => server.close().closeAllConnections(),
  };
}
