import type { ErrorResponse } from '@wayfellow/core/contracts/common';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, createNotFoundError, createUnavailableError } from '../lib/apiError';
import { isDatabaseUnavailable } from './overload';

const MAX_REPORTED_FIELDS = 20;
const FOREIGN_KEY_VIOLATION = '23503';

function toValidationError(issues: NonNullable<FastifyError['validation']>): ApiError {
  const fields: Record<string, string> = {};
  for (const issue of issues.slice(0, MAX_REPORTED_FIELDS)) {
    const fieldPath = issue.instancePath.slice(1).replaceAll('/', '.') || 'body';
    fields[fieldPath] ??= issue.message ?? 'That value is not valid.';
  }
  return new ApiError(422, 'invalid', issues[0]?.message ?? 'That is not valid.', { fields });
}

export function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return toValidationError(error.validation);
  if (error.statusCode === 413) return new ApiError(413, 'too_large', 'That is too large to send.');
  if (error.statusCode === 403) return new ApiError(403, 'forbidden', 'That is not allowed.');
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(422, 'unreadable', "The request's format could not be read.");
  }
  // The group or message was deleted between the access check and the write.
  if ((error.cause as { code?: string } | undefined)?.code === FOREIGN_KEY_VIOLATION)
    return createNotFoundError();
  if (isDatabaseUnavailable(error)) return createUnavailableError();
  return new ApiError(500, 'internal', 'Something went wrong on our side. Please try again.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, details } = toApiError(error);
  if (statusCode >= 500 && !(error instanceof ApiError))
    request.log.error({ err: error }, 'Request failed');
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  const response: ErrorResponse = { error: { code, message, fields: details.fields } };
  reply.code(statusCode).type('application/json').send(response);
}

export function registerErrorHandler(app: FastifyInstance): void {
  app.setNotFoundHandler(() => {
    throw createNotFoundError();
  });
  app.setErrorHandler(sendError);
}
