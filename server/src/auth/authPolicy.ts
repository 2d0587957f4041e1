import type {FastifyRequest} from 'fastify';
import type {ApiInstance} from '../http/ApiInstance';
import type {Dependencies} from '../ServerDependencies';
import {authenticateToken} from './auth.service';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** "user" requires a session's bearer token. Every route must declare a policy. */
    auth?: 'public' | 'user';
  }
  interface FastifyRequest {
    /** The session's user, on routes whose policy is "user". */
    userId: string;
  }
}

/** Returns the bearer token, or an empty string, which matches no session. */
export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
}

/** Authenticates requests before their body is read, and refuses to register a route with no `config.auth`. */
export function enforceAuthPolicy(
  app: ApiInstance,
  {pool}: Dependencies<'pool'>,
): void {
  app.decorateRequest('userId', '');
  app.addHook('onRoute', route => {
    if (route.config?.auth === undefined) {
      throw new Error(
        `Route ${route.method} ${route.url} must declare config.auth`,
      );
    }
  });
  app.addHook('onRequest', async request => {
    if (request.routeOptions.config.auth === 'user') {
      request.userId = await authenticateToken(pool, getBearerToken(request));
    }
  });
}
