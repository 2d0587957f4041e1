import {createPrivateKey} from 'node:crypto';
import {type Clock, HOUR_MS, MINUTE_MS} from '@mintgauge/core';
import {SignJWT} from 'jose';
import {z} from 'zod';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** A verification makes up to three requests, and the app waits 20 seconds for it. */
const REQUEST_TIMEOUT_MS = 6000;

/** The key file that Google Cloud issues for a service account. */
export const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform(pem => createPrivateKey(pem)),
  token_uri: z.url(),
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const tokenReplySchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

export type GoogleClient = (
  method: 'GET' | 'POST',
  url: string,
) => Promise<Response>;

/** Returns a function that sends requests as the service account, and caches its access token. */
export function createGoogleClient(
  serviceAccount: ServiceAccount,
  clock: Clock,
): GoogleClient {
  let cachedToken: {value: string; renewalTimeMs: number} | null = null;

  async function getAccessToken(): Promise<string> {
    const now = clock.getNow();
    if (cachedToken && now.getTime() < cachedToken.renewalTimeMs) {
      return cachedToken.value;
    }
    const assertion = await new SignJWT({scope: SCOPE})
      .setProtectedHeader({alg: 'RS256', typ: 'JWT'})
      .setIssuer(serviceAccount.client_email)
      .setAudience(serviceAccount.token_uri)
      .setIssuedAt(now)
      .setExpirationTime(new Date(now.getTime() + HOUR_MS))
      .sign(serviceAccount.private_key);
    const response = await fetch(serviceAccount.token_uri, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(
        `Google token request failed with status ${response.status}`,
      );
    }
    const reply = tokenReplySchema.parse(await response.json());
    cachedToken = {
      value: reply.access_token,
      renewalTimeMs: now.getTime() + reply.expires_in * 1000 - MINUTE_MS,
    };
    return reply.access_token;
  }

  const sendRequest: GoogleClient = async (method, url) =>
    fetch(url, {
      method,
      headers: {authorization: `Bearer ${await getAccessToken()}`},
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });

  return async (method, url) => {
    const response = await sendRequest(method, url);
    if (response.status !== 401) {
      return response;
    }
    cachedToken = null;
    return sendRequest(method, url);
  };
}
