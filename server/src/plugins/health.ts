import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';

export const HEALTHY_RESPONSE = { status: 'ok' };

export function registerHealth(app: FastifyInstance, { db }: ServerContext): void {
  app.route({
    method: 'GET',
    url: '/health',
    config: { access: 'public', rateLimit: false },
    async handler() {
      await db.execute(sql`select 1`);
      return HEALTHY_RESPONSE;
    },
    // Lets the check command test a proxy's upgrades without the token that /ws requires.
    wsHandler: (socket) => socket.close(),
  });
}
