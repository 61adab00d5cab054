import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerAssets } from './assets';
import { registerConsole } from './console/registerConsole';
import { registerDeletionPages } from './deletionPages';
import { registerPublicPages } from './publicPages';

export async function registerWebPages(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await registerAssets(app);
  await app.register((scope) => registerPublicPages(scope, context));
  await app.register((scope) => registerDeletionPages(scope, context));
  await app.register((scope) => registerConsole(scope, context));
}
