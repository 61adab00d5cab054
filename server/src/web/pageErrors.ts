import type { ErrorCode, ErrorParams } from '@wayfellow/core/errors';
import type { Language } from '@wayfellow/core/languages';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { fillPlaceholders, loadCatalog } from '../locales/catalog';
import { consoleErrors } from '../locales/en/console';
import { toApiError } from '../plugins/errors';
import { applyPageLanguage, getPageLanguage } from './pageLanguage';

const formValuesSchema = z.record(z.string(), z.string()).catch({});

export function acceptsHtml({ headers }: FastifyRequest): boolean {
  return headers.accept?.includes('text/html') ?? false;
}

async function describePageError(
  code: ErrorCode,
  params: ErrorParams,
  language: Language,
): Promise<string> {
  const { pageErrors } = await loadCatalog(language);
  const texts: Record<string, string> = { ...consoleErrors, ...pageErrors };
  const minuteCount = Math.ceil(Number(params.retryAfterSeconds) / 60);
  const pluralKey = `${code}_${new Intl.PluralRules(language).select(minuteCount)}`;
  const text =
    (params.reason && texts[params.reason]) ??
    texts[pluralKey] ??
    texts[code] ??
    pageErrors.internal;
  return fillPlaceholders(text, { ...params, count: minuteCount });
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
    // An error can precede the hook that does this.
    await applyPageLanguage(request, reply);
    return reply.code(statusCode).viewAsync(formTemplate ?? 'error', {
      errorMessage: await describePageError(code, params, getPageLanguage(request)),
      form: formValuesSchema.parse(request.body),
    });
  });
}
