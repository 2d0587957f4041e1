import {StorageFullError} from '../../platform';

export const HTTP_STATUS = {
  unauthorized: 401,
  paymentRequired: 402,
  gone: 410,
  tooManyRequests: 429,
  internalServerError: 500,
} as const;

export const GENERIC_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** The server refused a request. `message` is the server's user-facing text. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterMs: number | null,
  ) {
    super(message);
  }
}

/** No reply came from the server. The request may still have been processed. */
export class UnreachableError extends Error {
  constructor(path: string) {
    super(`No reply from the server for path=${path}`);
  }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** Returns user-facing text for any error. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    return error.message;
  }
  if (error instanceof UnreachableError) {
    return "Can't reach Mintgauge. This needs a connection.";
  }
  if (error instanceof StorageFullError) {
    return 'Your phone is out of storage. Free up some space and try again.';
  }
  return GENERIC_ERROR_MESSAGE;
}
