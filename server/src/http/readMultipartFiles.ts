import {BYTES_PER_MEGABYTE} from '@mintgauge/core';
import type {FastifyRequest} from 'fastify';
import {getErrorCode} from '../database/errorCodes';
import {ApiError} from './ApiError';

/** Text fields are ignored; this bounds the memory that they can take. */
const MAX_TEXT_FIELD_COUNT = 4;

export interface UploadOptions {
  /** The first field is required. */
  fieldNames: readonly string[];
  maxFileBytes: number;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Describes a multipart body in the OpenAPI document. */
    upload?: UploadOptions;
  }
}

/** Buffers the files of a multipart body by field name. Refuses a repeated field and one outside `fieldNames`. */
export async function readMultipartFiles(
  request: FastifyRequest,
  {fieldNames, maxFileBytes}: UploadOptions,
): Promise<Map<string, Buffer>> {
  const entries: [string, Buffer][] = [];
  const usageMessage = `Send one file in each multipart field: ${fieldNames.join(', ')}.`;
  try {
    const limits = {
      fileSize: maxFileBytes,
      files: fieldNames.length,
      fields: MAX_TEXT_FIELD_COUNT,
    };
    for await (const part of request.files({limits})) {
      entries.push([part.fieldname, await part.toBuffer()]);
    }
  } catch (cause) {
    throw getErrorCode(cause) === 'FST_REQ_FILE_TOO_LARGE'
      ? new ApiError(
          413,
          'file_too_large',
          `That file is larger than ${maxFileBytes / BYTES_PER_MEGABYTE} MB.`,
        )
      : new ApiError(400, 'invalid_request', usageMessage, {cause});
  }
  const files = new Map(
    entries.filter(([fieldName]) => fieldNames.includes(fieldName)),
  );
  if (files.size < entries.length) {
    throw new ApiError(400, 'invalid_request', usageMessage);
  }
  return files;
}
