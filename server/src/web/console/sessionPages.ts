import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import type { FastifyInstance } from 'fastify';
import { findModerator } from '../../access/access';
import type { ServerContext } from '../../context';
import { endConsoleSession, requestConsoleCode, startConsoleSession } from '../../modules/safety';
import { CONSOLE_COOKIE_NAME, readConsoleToken } from '../../plugins/authentication';
import { addPage } from '../addPage';
import { CONSOLE_COOKIE_OPTIONS } from './cookieOptions';

export function registerSessionPages(scope: FastifyInstance, context: ServerContext): void {
  addPage(
    scope,
    { method: 'GET', path: '/console', access: 'public', summary: "The console's sign-in form" },
    async (_request, reply) => {
      const moderator = await findModerator(context, readConsoleToken(reply.request));
      return moderator ? reply.redirect('/console/queue', 303) : reply.viewAsync('console/signIn');
    },
  );

  addPage(
    scope,
    {
      method: 'POST',
      path: '/console/code',
      access: 'public',
      summary: 'E-mail a console code to a moderator',
      body: accountRoutes.requestCode.body,
      formTemplate: 'console/signIn',
    },
    async ({ body, ip }, reply) => {
      await requestConsoleCode(context, body.email, ip);
      return reply.viewAsync('console/code', { form: body });
    },
  );

  addPage(
    scope,
    {
      method: 'POST',
      path: '/console/session',
      access: 'public',
      summary: 'Exchange a console code for a session cookie',
      body: accountRoutes.createSession.body,
      formTemplate: 'console/code',
    },
    async ({ body, ip }, reply) => {
      // The CSRF secret is this browser's alone.
      const submissionKey = reply.request.cookies._csrf;
      const token = await startConsoleSession(context, { ...body, ip, submissionKey });
      return reply
        .setCookie(CONSOLE_COOKIE_NAME, token, CONSOLE_COOKIE_OPTIONS)
        .redirect('/console/queue', 303);
    },
  );

  addPage(
    scope,
    {
      method: 'POST',
      path: '/console/sign-out',
      access: 'moderator',
      summary: 'End the console session',
    },
    async ({ moderator }, reply) => {
      await endConsoleSession(context, moderator);
      return reply
        .clearCookie(CONSOLE_COOKIE_NAME, CONSOLE_COOKIE_OPTIONS)
        .redirect('/console', 303);
    },
  );
}
