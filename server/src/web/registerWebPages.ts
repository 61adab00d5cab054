import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { registerAppLinks } from './appLinks';
import { registerAssets } from './assets';
import { registerConsole } from './console/registerConsole';
import { registerDeletionPages } from './deletionPages';
import { registerInvitePage } from './invitePage';
import { registerPublicPages } from './publicPages';

export async function registerWebPages(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await registerAssets(app);
  registerAppLinks(app, context.settings);
  await app.register((scope) => registerInvitePage(scope, context));
  await app.register((scope) => registerPublicPages(scope, context));
  await app.register((scope) => registerDeletionPages(scope, context));
  await app.register((scope) => registerConsole(scope, context));
}
