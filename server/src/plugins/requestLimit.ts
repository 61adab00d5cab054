import rateLimit from '@fastify/rate-limit';
import { MINUTE_MS } from '@wayfellow/core/dates';
import type { FastifyInstance } from 'fastify';
import { createRateLimitError } from '../lib/apiError';
import type { Settings } from '../settings';

/** Counts in process memory, so that a read needs no write. Security limits count in PostgreSQL. */
export async function registerRequestLimit(
  app: FastifyInstance,
  settings: Settings,
): Promise<void> {
  await app.register(rateLimit, {
    max: settings.REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    hook: 'preParsing',
    keyGenerator: (request) => request.viewer?.id ?? request.ip,
    errorResponseBuilder: (_request, { ttl }) => createRateLimitError(ttl),
  });
}
