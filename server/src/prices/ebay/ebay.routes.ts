import {createHash} from 'node:crypto';
import {z} from 'zod';
import type {ApiInstance} from '../../http/ApiInstance';
import type {Settings} from '../../settings/settings';

const ENDPOINT_PATH = '/ebay/account-deletions';

/** Registers the account deletion endpoint, without which eBay keeps a production keyset disabled. */
export function registerEbayRoutes(
  app: ApiInstance,
  {EBAY_VERIFICATION_TOKEN, PUBLIC_URL}: Settings,
): void {
  if (!EBAY_VERIFICATION_TOKEN) {
    return;
  }
  const config = {auth: 'public'} as const;
  app.get(
    ENDPOINT_PATH,
    {
      config,
      schema: {
        querystring: z.object({challenge_code: z.string()}),
        response: {200: z.object({challengeResponse: z.string()})},
      },
    },
    async request => {
      const baseUrl =
        PUBLIC_URL?.replace(/\/$/, '') ?? `https://${request.host}`;
      return {
        challengeResponse: createHash('sha256')
          .update(request.query.challenge_code)
          .update(EBAY_VERIFICATION_TOKEN)
          .update(baseUrl + ENDPOINT_PATH)
          .digest('hex'),
      };
    },
  );
  // No eBay user's data is stored, so a notification changes nothing and its signature needs no check.
  app.post(ENDPOINT_PATH, {config}, (_request, reply) =>
    reply.code(204).send(),
  );
}
