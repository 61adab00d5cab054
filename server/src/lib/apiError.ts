interface ApiErrorDetails {
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** An expected refusal. Its `message` is shown to the user. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
  }
}

export function createNotFoundError(): ApiError {
  return new ApiError(404, 'not_found', "We couldn't find that. It may have been removed.");
}

export function createFieldError(field: string, message: string): ApiError {
  return new ApiError(422, 'invalid', message, { fields: { [field]: message } });
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'Please sign in again.');
}

export function createUnavailableError(): ApiError {
  return new ApiError(
    503,
    'unavailable',
    'Wayfellow is busy right now. Please try again shortly.',
    { retryAfterSeconds: 2 },
  );
}

export function createRateLimitError(retryAfterMs: number): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  const delay = minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`;
  return new ApiError(429, 'rate_limited', `That was too many tries. Try again in ${delay}.`, {
    retryAfterSeconds,
  });
}
