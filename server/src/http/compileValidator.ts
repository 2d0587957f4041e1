import type {FastifySchemaCompiler} from 'fastify';
import type {z} from 'zod';
import {ApiError} from './ApiError';

/** Validates a request part. A schema's own message, written for users, takes precedence over the generic one. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({schema, httpPart}) =>
  data => {
    const result = schema.safeParse(data, {
      error: issue =>
        `The request's ${issue.path?.join('.') || httpPart} is missing or not valid.`,
    });
    return result.success
      ? {value: result.data}
      : {
          error: new ApiError(
            400,
            'invalid_request',
            result.error.issues[0].message,
          ),
        };
  };
