import {randomUUID} from 'node:crypto';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import {MAX_JSON_BODY_BYTES, MINUTE_MS} from '@mintgauge/core';
import fastify from 'fastify';
import {
  serializerCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import {enforceAuthPolicy} from './auth/authPolicy';
import {createNotFoundError} from './http/ApiError';
import type {ApiInstance} from './http/ApiInstance';
import {compileValidator} from './http/compileValidator';
import {handleError} from './http/handleError';
import {registerOpenApi} from './http/registerOpenApi';
import {ROUTE_REGISTRARS} from './routeRegistrars';
import type {ServerDependencies} from './ServerDependencies';

/** Allows two photos of the maximum size to arrive at 1 Mbit/s. */
const REQUEST_TIMEOUT_MS = 10 * MINUTE_MS;

/** A keep-alive connection that was busy when closing began would otherwise delay shutdown until its idle timeout. */
function endConnectionsWhileClosing(app: ApiInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });
}

/** Many HTTP clients send a JSON content type with every request, including one that has no body. */
function acceptEmptyJsonBodies(app: ApiInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null) : parseJson(request, body, done),
  );
}

/** Returns the API, not yet listening. The caller keeps ownership of the dependencies. */
export async function createServer(
  dependencies: ServerDependencies,
): Promise<ApiInstance> {
  const app = fastify({
    loggerInstance: dependencies.logger,
    genReqId: () => randomUUID(),
    trustProxy: dependencies.settings.TRUSTED_PROXIES,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw createNotFoundError('page');
  });
  await app.register(helmet);
  await app.register(multipart);
  app.addHook('onRequest', async (request, reply) => {
    reply.headers({'x-request-id': request.id, 'cache-control': 'no-store'});
  });
  acceptEmptyJsonBodies(app);
  endConnectionsWhileClosing(app);
  enforceAuthPolicy(app, dependencies);
  await registerOpenApi(app);

  for (const registerRoutes of ROUTE_REGISTRARS) {
    registerRoutes(app, dependencies);
  }
  return app;
}
