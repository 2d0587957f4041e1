import type {TestClient, TestResponse} from './TestClient';

/** Posts `content` to /imports. `query` starts with "?". */
export function uploadImportFile(
  client: TestClient,
  content: string | Uint8Array,
  query = '',
): Promise<TestResponse> {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(content)]), 'cards.csv');
  return client.sendRequest('POST', `/imports${query}`, form);
}
