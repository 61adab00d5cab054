import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@wayfellow/core/dates';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createRateLimitError } from '../lib/apiError';
import { normalizeIp } from '../lib/normalizeIp';
import { readTokenSubject } from '../lib/secrets';
import type { Settings } from '../settings';
import { readBearerToken } from './authentication';

const DENIAL_STATUSES = [401, 403, 404];

function needsAccessCheck(request: FastifyRequest): boolean {
  return !request.is404 && request.routeOptions.config.access !== 'public';
}

/**
 * Limits the requests that fail the access check, ahead of its query. A token that this server
 * signed counts under its own sign-in, so forged ones cannot lock out members at the same IP address.
 */
function registerDenialLimit(app: FastifyInstance, settings: Settings): void {
  const countDenial = app.createRateLimit({
    keyGenerator: (request) =>
      readTokenSubject(settings.SECRET_KEY, readBearerToken(request) ?? '') ??
      normalizeIp(request.ip),
  });

  app.addHook('onRequest', async (request) => {
    if (!needsAccessCheck(request)) return;
    const limit = await countDenial(request, { increment: false });
    if (!limit.isAllowed && limit.isExceeded) throw createRateLimitError(limit.ttl);
  });
  app.addHook('onError', async (request, _reply, error) => {
    const isUnauthorized = needsAccessCheck(request) && !request.viewer && !request.moderator;
    if (isUnauthorized && DENIAL_STATUSES.includes(error.statusCode ?? 500))
      await countDenial(request);
  });
}

/** Counts in process memory, so that a read needs no write. Security limits count in PostgreSQL. */
export async function registerRequestLimit(
  app: FastifyInstance,
  settings: Settings,
): Promise<void> {
  await app.register(rateLimit, {
    max: settings.REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    hook: 'preParsing',
    keyGenerator: (request) => request.viewer?.id ?? normalizeIp(request.ip),
    errorResponseBuilder: (_request, { ttl }) => createRateLimitError(ttl),
  });
  registerDenialLimit(app, settings);
}
