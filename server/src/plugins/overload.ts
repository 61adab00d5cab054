import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { createUnavailableError } from '../lib/apiError';

/** Excess load piles up in the pool's queue, so new requests are rejected while that is long. */
export function registerOverloadGuard(app: FastifyInstance, { db, settings }: ServerContext): void {
  app.addHook('onRequest', (_request, _response, done) => {
    done(
      db.$client.waitingCount >= settings.MAX_QUEUED_QUERIES ? createUnavailableError() : undefined,
    );
  });
}
