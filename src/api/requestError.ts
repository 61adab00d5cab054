import { errorResponseSchema } from '@wayfellow/core/contracts/common';
import { SECOND_MS } from '@wayfellow/core/dates';
import type { ErrorParams } from '@wayfellow/core/errors';
import type { AxiosResponse } from 'axios';

/** `status` is null and `code` is `network` when no response came from our server. */
export class RequestError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
    readonly params: ErrorParams = {},
    readonly fields: Record<string, string> = {},
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

export function createNetworkError(): RequestError {
  return new RequestError(null, 'network', 'The server is unreachable');
}

/** A body that is not our error shape came from a proxy or captive portal, so it is retryable. */
export function toRequestError(response: AxiosResponse | undefined): RequestError {
  const error = errorResponseSchema.safeParse(response?.data).data?.error;
  // A proxy's size limit is the exception: resending would block the write queue for ever.
  if (response?.status === 413 && !error)
    return new RequestError(413, 'too_large', 'A proxy rejected the request body as too large');
  if (!response || !error) return createNetworkError();
  const retryAfterMs = (Number(response.headers['retry-after']) || 0) * SECOND_MS;
  const { code, message, params, fields } = error;
  return new RequestError(response.status, code, message, params, fields, retryAfterMs);
}

/** True when the server has rejected the request itself, so that repeating it cannot help. */
export function isRejection(error: unknown): error is RequestError {
  if (!(error instanceof RequestError) || error.status === null) return false;
  return error.status < 500 && ![401, 408, 429].includes(error.status);
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof RequestError && error.status === 401;
}

export function isNotFound(error: unknown): boolean {
  return error instanceof RequestError && error.status === 404;
}

/** True for a failed request that can succeed when it is repeated later. */
export function isTransient(error: unknown): error is RequestError {
  return !isRejection(error) && error instanceof RequestError;
}
