import {
  loginRequestSchema,
  newCredentialsSchema,
  sessionSchema,
} from '@mintgauge/core';
import type {ApiInstance} from '../http/ApiInstance';
import type {ServerDependencies} from '../ServerDependencies';
import {
  linkEmail,
  registerAccount,
  signInAnonymously,
  signInWithEmail,
  signOut,
} from './auth.service';
import {getBearerToken} from './authPolicy';

export function registerAuthRoutes(
  app: ApiInstance,
  dependencies: ServerDependencies,
): void {
  const response = {200: sessionSchema};

  app.post(
    '/auth/anonymous',
    {config: {auth: 'public'}, schema: {response}},
    () => signInAnonymously(dependencies),
  );

  app.post(
    '/auth/login',
    {config: {auth: 'public'}, schema: {body: loginRequestSchema, response}},
    request =>
      signInWithEmail(dependencies, request.body, getBearerToken(request)),
  );

  app.post(
    '/auth/register',
    {config: {auth: 'public'}, schema: {body: newCredentialsSchema, response}},
    request => registerAccount(dependencies, request.body),
  );

  app.post(
    '/auth/link-email',
    {config: {auth: 'user'}, schema: {body: newCredentialsSchema, response}},
    async request => ({
      token: getBearerToken(request),
      user: await linkEmail(dependencies, request.userId, request.body),
    }),
  );

  app.post('/auth/logout', {config: {auth: 'user'}}, async (request, reply) => {
    await signOut(dependencies.pool, getBearerToken(request));
    return reply.status(204).send();
  });
}
