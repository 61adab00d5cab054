import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 50;
// Below the ten seconds after which container runtimes send SIGKILL.
const GRACE_PERIOD_MS = 8000;

/**
 * Node closes only the connections that are idle when the server closes. This also closes each
 * other one after its response, or after the grace period. Returns a signal for long-running work.
 */
export function registerShutdown(app: FastifyInstance): AbortSignal {
  const controller = new AbortController();
  let idleTimer: NodeJS.Timeout | undefined;
  let graceTimer: NodeJS.Timeout | undefined;

  app.addHook('preClose', async () => {
    controller.abort();
    idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    graceTimer = setTimeout(() => app.server.closeAllConnections(), GRACE_PERIOD_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(idleTimer);
    clearTimeout(graceTimer);
  });
  return controller.signal;
}
