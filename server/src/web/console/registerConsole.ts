import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formbody from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { registerViews } from '../registerViews';
import { registerAccountPages } from './accountPages';
import { CONSOLE_COOKIE_OPTIONS } from './cookieOptions';
import { registerReportPages } from './reportPages';
import { registerSessionPages } from './sessionPages';

export async function registerConsole(
  scope: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await scope.register(cookie, { secret: context.settings.SECRET_KEY });
  await scope.register(formbody);
  await scope.register(csrfProtection, { cookieOpts: { ...CONSOLE_COOKIE_OPTIONS, signed: true } });
  await registerViews(scope, context);

  scope.addHook('onRequest', async (request, reply) => {
    reply.locals = { csrfToken: reply.generateCsrf(), moderatorEmail: request.moderator?.email };
  });
  // Validation strips the token from the body, so the check runs before it.
  scope.addHook('preValidation', (request, reply, done) => {
    if (request.method === 'POST') scope.csrfProtection(request, reply, done);
    else done();
  });

  registerSessionPages(scope, context);
  registerReportPages(scope, context);
  registerAccountPages(scope, context);
}
