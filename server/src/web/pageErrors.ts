import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { describePageError } from '../locales/en/pageErrors';
import { toApiError } from '../plugins/errors';

const formValuesSchema = z.record(z.string(), z.string()).catch({});

export function acceptsHtml({ headers }: FastifyRequest): boolean {
  return headers.accept?.includes('text/html') ?? false;
}

/** Shows a browser its error as a page. Other clients get the API's JSON error. */
export function registerPageErrorHandler(scope: FastifyInstance): void {
  scope.setErrorHandler<FastifyError>(async (error, request, reply) => {
    if (!acceptsHtml(request)) throw error;
    const { statusCode, code, params } = toApiError(error);
    const { access, formTemplate } = request.routeOptions.config;
    if (statusCode === 401 && access === 'moderator') return reply.redirect('/console', 303);
    if (statusCode === 500) request.log.error({ err: error }, 'Request failed');
    if (params.retryAfterSeconds) reply.header('retry-after', params.retryAfterSeconds);
    return reply.code(statusCode).viewAsync(formTemplate ?? 'error', {
      errorMessage: describePageError(code, params),
      form: formValuesSchema.parse(request.body),
    });
  });
}
