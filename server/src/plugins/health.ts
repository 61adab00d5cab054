import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';

export function registerHealth(app: FastifyInstance, { db }: ServerContext): void {
  app.get('/health', { config: { access: 'public', rateLimit: false } }, async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' };
  });
}
