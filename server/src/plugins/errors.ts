import type { ErrorResponse } from '@wayfellow/core/contracts/common';
import type { ErrorParams } from '@wayfellow/core/errors';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../db/isDatabaseUnavailable';
import { ApiError, createNotFoundError, createUnavailableError } from '../lib/apiError';

const MAX_REPORTED_FIELDS = 20;
const FOREIGN_KEY_VIOLATION = '23503';

/** `message` and `params` describe the first issue. */
function toValidationError(validation: NonNullable<FastifyError['validation']>): ApiError {
  const issues = validation
    .slice(0, MAX_REPORTED_FIELDS)
    .map(({ instancePath, message = 'Invalid input', params }) => ({
      field: instancePath.slice(1).replaceAll('/', '.') || 'body',
      message,
      // The type provider puts the zod issue's remaining properties in `params`.
      params: params.params as ErrorParams | undefined,
    }));
  const fields: Record<string, string> = {};
  for (const { field, message } of issues) fields[field] ??= message;
  const { field, message, params } = issues[0] ?? {};
  return new ApiError(422, 'invalid', `${field}: ${message}`, { field, ...params }, fields);
}

export function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return toValidationError(error.validation);
  if (error.statusCode === 413)
    return new ApiError(413, 'too_large', 'The request body is too large');
  if (error.statusCode === 403) return new ApiError(403, 'forbidden', 'The request is forbidden');
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(422, 'unreadable', 'The request could not be parsed');
  }
  // The group or message was deleted between the access check and the write.
  if ((error.cause as { code?: string } | undefined)?.code === FOREIGN_KEY_VIOLATION)
    return createNotFoundError();
  if (isDatabaseUnavailable(error)) return createUnavailableError();
  return new ApiError(500, 'internal', 'Internal server error');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, params, message, fields } = toApiError(error);
  if (statusCode >= 500 && !(error instanceof ApiError))
    request.log.error({ err: error }, 'Request failed');
  if (params.retryAfterSeconds) reply.header('retry-after', params.retryAfterSeconds);
  const response: ErrorResponse = { error: { code, params, message, fields } };
  reply.code(statusCode).type('application/json').send(response);
}

export function registerErrorHandler(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
}
