import {randomUUID} from 'node:crypto';
import type {AnalysisKind, AnalyzeResponse} from '@mintgauge/core';
import {createJpeg} from './factories';

export interface TestResponse {
  status: number;
  headers: Headers;
  /** The parsed JSON, or null for an empty reply. */
  body: any;
}

interface AnalyzeOptions {
  imageIds?: string[];
  cardId?: string;
  idempotencyKey?: string;
}

/** Calls the API over HTTP, as one user or with no token. */
export class TestClient {
  constructor(
    readonly baseUrl: string,
    readonly token = '',
    readonly userId = '',
  ) {}

  /** Returns a client of the same user for another instance. */
  connectTo(server: {url: string}): TestClient {
    return new TestClient(server.url, this.token, this.userId);
  }

  async sendRequest(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<TestResponse> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        ...(this.token && {authorization: `Bearer ${this.token}`}),
        ...(isJson && {'content-type': 'application/json'}),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : null,
    };
  }

  uploadPhotos(photos: Record<string, Uint8Array>): Promise<TestResponse> {
    const form = new FormData();
    for (const [fieldName, bytes] of Object.entries(photos)) {
      form.append(
        fieldName,
        new Blob([new Uint8Array(bytes)]),
        `${fieldName}.jpg`,
      );
    }
    return this.sendRequest('POST', '/images', form);
  }

  /** Uploads a plain front and back, and returns their ids. */
  async uploadPhotoPair(): Promise<string[]> {
    const photo = await createJpeg();
    return (await this.uploadPhotos({front: photo, back: photo})).body.imageIds;
  }

  /** Posts /analyze, after uploading a pair of photos unless `imageIds` is given. */
  async requestAnalysis(
    kind: AnalysisKind,
    {imageIds, cardId, idempotencyKey = randomUUID()}: AnalyzeOptions = {},
  ): Promise<TestResponse> {
    return this.sendRequest(
      'POST',
      '/analyze',
      {kind, cardId, imageIds: imageIds ?? (await this.uploadPhotoPair())},
      {'idempotency-key': idempotencyKey},
    );
  }

  /** Like `requestAnalysis`, but returns the body and throws unless its status is "ok". */
  async scanCard(
    kind: AnalysisKind = 'identify',
    options?: AnalyzeOptions,
  ): Promise<Extract<AnalyzeResponse, {status: 'ok'}>> {
    const {status, body} = await this.requestAnalysis(kind, options);
    if (body.status !== 'ok') {
      throw new Error(
        `POST /analyze answered ${status}: ${JSON.stringify(body)}`,
      );
    }
    return body;
  }
}

/** Signs in a new anonymous user. */
export async function createTestUser(server: {
  url: string;
}): Promise<TestClient> {
  const {body} = await new TestClient(server.url).sendRequest(
    'POST',
    '/auth/anonymous',
    {},
  );
  return new TestClient(server.url, body.token, body.user.id);
}
