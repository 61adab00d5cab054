import { MINIMUM_AGE } from '@wayfellow/core/age';
import { SECOND_MS } from '@wayfellow/core/dates';
import type { ErrorCode, ErrorParams, ErrorReason } from '@wayfellow/core/errors';

/** An expected rejection. `message` is technical; clients word the error from `code` and `params`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: ErrorCode,
    message: string,
    readonly params: ErrorParams = {},
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

export function createNotFoundError(): ApiError {
  return new ApiError(404, 'not_found', 'The resource does not exist or is not accessible');
}

export function createFieldError(field: string, message: string, reason?: ErrorReason): ApiError {
  return new ApiError(
    422,
    'invalid',
    `${field}: ${message}`,
    { field, reason },
    { [field]: message },
  );
}

export function createIdTakenError(id: string): ApiError {
  return new ApiError(409, 'id_taken', `The id ${id} is already in use`);
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'The token is missing, expired or revoked');
}

export function createUnderAgeError(): ApiError {
  return new ApiError(
    403,
    'under_age',
    `The account is blocked: the minimum age is ${MINIMUM_AGE}`,
  );
}

export function createAgeGateError(): ApiError {
  return new ApiError(403, 'birth_date_required', 'POST /me/birth-date is required first');
}

export function createOwnerOnlyError(): ApiError {
  return new ApiError(403, 'owner_only', 'The request requires the owner role in the group');
}

export function createUnavailableError(): ApiError {
  return new ApiError(
    503,
    'unavailable',
    'The server is overloaded or its database is unavailable',
    { retryAfterSeconds: 2 },
  );
}

export function createRateLimitError(retryAfterMs: number, reason?: ErrorReason): ApiError {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / SECOND_MS));
  return new ApiError(
    429,
    'rate_limited',
    `Rate limit exceeded; retry after ${retryAfterSeconds} seconds`,
    { retryAfterSeconds, reason },
  );
}
