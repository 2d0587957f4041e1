/** A refusal that the error handler sends as `{error: {code, message}}`. The app shows `message` to the user. */
export class ApiError extends Error {
  readonly retryAfterSeconds?: number;

  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    options: ErrorOptions & {retryAfterSeconds?: number} = {},
  ) {
    super(message, options);
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'Sign in to continue.');
}

/** The reply for an unknown id and for another user's id, which must be indistinguishable. */
export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError(
    404,
    `${resourceName}_not_found`,
    `We couldn't find that ${resourceName}.`,
  );
}

/** Returns `value`, or throws the 404 error for `resourceName` when it is null. */
export function requireFound<Value>(
  value: Value | null,
  resourceName: string,
): Value {
  if (value === null) {
    throw createNotFoundError(resourceName);
  }
  return value;
}
