import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { createUnavailableError } from '../lib/apiError';

// SQLSTATE classes 08 (connection), 40 (deadlock), 53 (resources) and 57 (shutdown, timeout).
const UNAVAILABLE_CODE_PATTERN = /^(08|40|53|57|ECONN|EPIPE|ETIMEDOUT)/;
// pg gives its own connection errors no code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(timeout exceeded|Connection terminated|Client has encountered)/;

export function isDatabaseUnavailable(error: Error): boolean {
  const driverError: NodeJS.ErrnoException = error.cause instanceof Error ? error.cause : error;
  return (
    UNAVAILABLE_CODE_PATTERN.test(driverError.code ?? '') ||
    UNAVAILABLE_MESSAGE_PATTERN.test(driverError.message)
  );
}

/** Excess load piles up in the pool's queue, so new requests are rejected while that is long. */
export function registerOverloadGuard(app: FastifyInstance, { db, settings }: ServerContext): void {
  app.addHook('onRequest', (_request, _response, done) => {
    done(
      db.$client.waitingCount >= settings.MAX_QUEUED_QUERIES ? createUnavailableError() : undefined,
    );
  });
}
