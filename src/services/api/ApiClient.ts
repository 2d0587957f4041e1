import {errorResponseSchema} from '@mintgauge/core';
import {attempt} from 'es-toolkit';
import type {z} from 'zod';
import {
  ApiError,
  GENERIC_ERROR_MESSAGE,
  HTTP_STATUS,
  UnreachableError,
} from './errors';

const DEFAULT_TIMEOUT_MS = 20_000;

export interface ApiRequest<Reply> {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Starts with "/" and includes any query string. */
  path: string;
  /** Sent as JSON unless it is a FormData. */
  body?: unknown;
  headers?: Record<string, string>;
  /** Omitted for a reply without a body. */
  schema?: z.ZodType<Reply>;
  timeoutMs?: number;
  /** True for a route that needs no session: its 401 refuses the submitted credentials, not the token. */
  isPublic?: boolean;
}

export interface ApiClientOptions {
  baseUrl: string;
  getToken(): string | null;
  onTokenRejected(token: string): void;
  onReachabilityChange(isReachable: boolean): void;
}

function createResponseError(
  path: string,
  response: Response,
  text: string,
): ApiError | UnreachableError {
  const [, reply] = attempt(() => errorResponseSchema.parse(JSON.parse(text)));
  // Without our error body, a 401 or 5xx comes from a proxy or a captive portal.
  if (
    reply === null &&
    (response.status === HTTP_STATUS.unauthorized ||
      response.status >= HTTP_STATUS.internalServerError)
  ) {
    return new UnreachableError(path);
  }
  const retryAfterSeconds = Number(response.headers.get('Retry-After'));
  return new ApiError(
    response.status,
    reply?.error.code ?? 'unknown',
    reply?.error.message ?? GENERIC_ERROR_MESSAGE,
    retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : null,
  );
}

export class ApiClient {
  constructor(
    private readonly options: ApiClientOptions,
    private readonly signal?: AbortSignal,
  ) {}

  /** Returns a client whose current and later requests fail once `signal` aborts. */
  bindSignal(signal: AbortSignal): ApiClient {
    return new ApiClient(this.options, signal);
  }

  /** Throws ApiError for a refusal and UnreachableError when no reply arrives. */
  async request<Reply = void>(request: ApiRequest<Reply>): Promise<Reply> {
    const token = this.options.getToken();
    const {response, text} = await this.sendRequest(request, token);
    const error = response.ok
      ? null
      : createResponseError(request.path, response, text);
    this.options.onReachabilityChange(!(error instanceof UnreachableError));
    if (
      error instanceof ApiError &&
      error.status === HTTP_STATUS.unauthorized &&
      token !== null &&
      !request.isPublic
    ) {
      this.options.onTokenRejected(token);
    }
    if (error) {
      throw error;
    }
    return request.schema?.parse(JSON.parse(text)) as Reply;
  }

  private async sendRequest(
    request: ApiRequest<unknown>,
    token: string | null,
  ): Promise<{response: Response; text: string}> {
    const {method, path, body} = request;
    const {signal} = this;
    const isJson = body !== undefined && !(body instanceof FormData);
    // React Native has neither AbortSignal.timeout nor AbortSignal.any.
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timeoutId = setTimeout(
      abortRequest,
      request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
    );
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) {
      abortRequest();
    }
    try {
      const response = await fetch(`${this.options.baseUrl}${path}`, {
        method,
        headers: {
          ...(token !== null && {Authorization: `Bearer ${token}`}),
          ...(isJson && {'Content-Type': 'application/json'}),
          ...request.headers,
        },
        body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
        signal: controller.signal,
      });
      return {response, text: await response.text()};
    } catch {
      if (!signal?.aborted) {
        this.options.onReachabilityChange(false);
      }
      throw new UnreachableError(path);
    } finally {
      clearTimeout(timeoutId);
      signal?.removeEventListener('abort', abortRequest);
    }
  }
}
