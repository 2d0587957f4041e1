import {
  importQuerySchema,
  importResultSchema,
  MAX_IMPORT_BYTES,
} from '@mintgauge/core';
import {ApiError} from '../http/ApiError';
import type {ApiInstance} from '../http/ApiInstance';
import {readMultipartFiles} from '../http/readMultipartFiles';
import type {ServerDependencies} from '../ServerDependencies';
import {importCollection} from './imports.service';

const FILE_UPLOAD = {fieldNames: ['file'], maxFileBytes: MAX_IMPORT_BYTES};

export function registerImportRoutes(
  app: ApiInstance,
  dependencies: ServerDependencies,
): void {
  app.post(
    '/imports',
    {
      config: {auth: 'user', upload: FILE_UPLOAD},
      schema: {
        querystring: importQuerySchema,
        response: {200: importResultSchema},
      },
    },
    async request => {
      const files = await readMultipartFiles(request, FILE_UPLOAD);
      const bytes = files.get('file');
      if (bytes === undefined) {
        throw new ApiError(400, 'invalid_request', 'Choose a CSV file.');
      }
      return importCollection(
        dependencies,
        request.userId,
        bytes,
        request.query,
      );
    },
  );
}
