import swagger, {type SwaggerTransform} from '@fastify/swagger';
import {errorResponseSchema} from '@mintgauge/core';
import type {FastifySchema} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';
import {z} from 'zod';
import packageManifest from '../../package.json' with {type: 'json'};
import type {ApiInstance} from './ApiInstance';
import type {UploadOptions} from './readMultipartFiles';

function describeUpload({
  fieldNames,
  maxFileBytes,
}: UploadOptions): FastifySchema {
  const fileSchema = z.file().max(maxFileBytes);
  return {
    consumes: ['multipart/form-data'],
    body: z.object(
      Object.fromEntries(
        fieldNames.map((name, index) => [
          name,
          index === 0 ? fileSchema : fileSchema.optional(),
        ]),
      ),
    ),
  };
}

/** Adds what a route's zod schemas leave out: its auth policy, a multipart body, errors, and a reply that is not JSON. */
const describeRoute: SwaggerTransform = input => {
  const {schema = {}, route} = input;
  const {auth, upload} = route.config ?? {};
  const responses =
    schema.response ?? (schema.produces ? {200: z.file()} : {204: z.null()});
  return jsonSchemaTransform({
    ...input,
    schema: {
      ...schema,
      ...(upload && describeUpload(upload)),
      security: auth === 'user' ? [{session: []}] : [],
      response: {
        ...responses,
        default: {
          description: 'Error',
          content: {'application/json': {schema: errorResponseSchema}},
        },
      },
    },
  });
};

/** Serves the OpenAPI document of every route that is registered afterwards. */
export async function registerOpenApi(app: ApiInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Mintgauge API', version: packageManifest.version},
      components: {
        securitySchemes: {session: {type: 'http', scheme: 'bearer'}},
      },
    },
    transform: describeRoute,
  });
  app.get(
    '/openapi.json',
    {config: {auth: 'public'}, schema: {response: {200: z.unknown()}}},
    () => app.swagger(),
  );
}
