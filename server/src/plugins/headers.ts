import type { FastifyInstance } from 'fastify';

// no-store keeps private replies out of the phone's HTTP cache, which the app cannot erase.
const DEFAULT_RESPONSE_HEADERS = {
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
};

export function registerHeaderHandling(app: FastifyInstance): void {
  app.addHook('onRequest', ({ raw: { headers } }, reply, done) => {
    reply.headers(DEFAULT_RESPONSE_HEADERS);
    // Many HTTP clients name a content type on every request, and Fastify would then demand a body.
    const hasBody = headers['transfer-encoding'] || Number(headers['content-length']) > 0;
    if (!hasBody) headers['content-type'] = undefined;
    done();
  });
}
