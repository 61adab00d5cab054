import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerAssets } from './assets';
import { registerPublicPages } from './publicPages';

export async function registerWebPages(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await registerAssets(app);
  await app.register((scope) => registerPublicPages(scope, context));
}
