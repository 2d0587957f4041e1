import {
  loginRequestSchema,
  newCredentialsSchema,
  passwordResetSchema,
  resetCodeRequestSchema,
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
import {
  limitFailedAttempts,
  limitResetRequests,
  limitSignUps,
} from './authThrottles';
import {requestResetCode, resetPassword} from './passwordReset.service';

export function registerAuthRoutes(
  app: ApiInstance,
  dependencies: ServerDependencies,
): void {
  const response = {200: sessionSchema};

  app.post(
    '/auth/anonymous',
    {config: {auth: 'public'}, schema: {response}},
    async request => {
      await limitSignUps(dependencies, request.ip);
      return signInAnonymously(dependencies);
    },
  );

  app.post(
    '/auth/login',
    {config: {auth: 'public'}, schema: {body: loginRequestSchema, response}},
    request =>
      limitFailedAttempts(
        dependencies,
        {
          secretName: 'password',
          address: request.ip,
          email: request.body.email,
        },
        () =>
          signInWithEmail(dependencies, request.body, getBearerToken(request)),
      ),
  );

  app.post(
    '/auth/register',
    {config: {auth: 'public'}, schema: {body: newCredentialsSchema, response}},
    async request => {
      await limitSignUps(dependencies, request.ip);
      return registerAccount(dependencies, request.body);
    },
  );

  app.post(
    '/auth/link-email',
    {config: {auth: 'user'}, schema: {body: newCredentialsSchema, response}},
    async request => {
      await limitSignUps(dependencies, request.ip);
      return {
        token: getBearerToken(request),
        user: await linkEmail(dependencies, request.userId, request.body),
      };
    },
  );

  app.post(
    '/auth/password-reset',
    {config: {auth: 'public'}, schema: {body: resetCodeRequestSchema}},
    async ({ip, body}, reply) => {
      await limitResetRequests(dependencies, {address: ip, email: body.email});
      await requestResetCode(dependencies, body.email);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/password-reset/confirm',
    {config: {auth: 'public'}, schema: {body: passwordResetSchema, response}},
    request =>
      limitFailedAttempts(
        dependencies,
        {
          secretName: 'reset_code',
          address: request.ip,
          email: request.body.email,
        },
        () =>
          resetPassword(dependencies, request.body, getBearerToken(request)),
      ),
  );

  app.post('/auth/logout', {config: {auth: 'user'}}, async (request, reply) => {
    await signOut(dependencies.pool, getBearerToken(request));
    return reply.status(204).send();
  });
}
