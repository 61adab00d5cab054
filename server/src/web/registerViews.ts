import view from '@fastify/view';
import { Eta } from 'eta';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { VIEWS_DIRECTORY } from '../paths';
import { registerPageErrorHandler } from './pageErrors';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'self'",
  "img-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Adds `reply.viewAsync` and the page headers to `scope`, which should hold only HTML routes. */
export async function registerViews(
  scope: FastifyInstance,
  { settings }: Pick<ServerContext, 'settings'>,
): Promise<void> {
  await scope.register(view, {
    engine: { eta: new Eta({ autoEscape: true }) },
    root: VIEWS_DIRECTORY,
    production: true,
    defaultContext: { supportEmail: settings.SUPPORT_EMAIL },
  });
  registerPageErrorHandler(scope);
  scope.addHook('onSend', async (_request, reply) => {
    reply.header('content-security-policy', CONTENT_SECURITY_POLICY);
    reply.header('cache-control', 'no-store');
  });
}
