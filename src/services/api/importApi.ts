import {
  type ImportOptions,
  type ImportResult,
  importResultSchema,
  MINUTE_MS,
} from '@mintgauge/core';
import type {FileSystem, PickedDocument} from '../../platform';
import {CSV_MIME_TYPE} from '../export/formatCsv';
import type {ApiClient} from './ApiClient';

/** The largest file takes about 9 minutes at 300 kbit/s. */
const IMPORT_TIMEOUT_MS = 10 * MINUTE_MS;

export interface ImportRequest {
  document: PickedDocument;
  options: ImportOptions & {dryRun?: boolean};
}

let uploadCount = 0;

export async function uploadImport(
  api: ApiClient,
  fileSystem: FileSystem,
  {document, options}: ImportRequest,
): Promise<ImportResult> {
  // Each upload has its own copy, because two previews may overlap.
  uploadCount += 1;
  const path = `imports/${uploadCount}.csv`;
  const query = Object.entries(options).map(
    ([name, value]) => `${name}=${value}`,
  );
  try {
    await fileSystem.copyIntoStorage(document.uri, path);
    const body = new FormData();
    await fileSystem.appendToFormData(body, 'file', {
      path,
      mimeType: CSV_MIME_TYPE,
    });
    return await api.request({
      method: 'POST',
      path: `/imports?${query.join('&')}`,
      body,
      schema: importResultSchema,
      timeoutMs: IMPORT_TIMEOUT_MS,
    });
  } finally {
    await fileSystem.deletePath(path);
  }
}
