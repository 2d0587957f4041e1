import {
  BYTES_PER_MEGABYTE,
  type ErrorResponse,
  MAX_JSON_BODY_BYTES,
} from '@mintgauge/core';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {ApiError} from './ApiError';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(
      413,
      'body_too_large',
      `That request is larger than ${MAX_JSON_BODY_BYTES / BYTES_PER_MEGABYTE} MB.`,
    );
  }
  // Another library's error can carry an upstream server's statusCode, which says nothing about this request.
  if (
    String(error.code).startsWith('FST_') &&
    error.statusCode &&
    error.statusCode < 500
  ) {
    return new ApiError(
      error.statusCode,
      'invalid_request',
      "That request isn't in a format we can read.",
    );
  }
  return new ApiError(
    500,
    'internal_error',
    'Something went wrong on our side. Try again.',
  );
}

/** Sends every failure in the API's error format, with no internal detail. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {statusCode, code, message, retryAfterSeconds} =
    convertToApiError(error);
  if (retryAfterSeconds !== undefined) {
    reply.header('retry-after', retryAfterSeconds);
  } else if (statusCode >= 500) {
    request.log.error({err: error}, 'Request failed');
  }
  reply
    .status(statusCode)
    .send({error: {code, message}} satisfies ErrorResponse);
}
