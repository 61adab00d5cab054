import formbody from '@fastify/formbody';
import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { consumeSignInCode, sendSignInCode } from '../modules/accounts';
import { deleteAccountByEmail } from '../workflows/deleteAccount';
import { addPage } from './addPage';
import { registerViews } from './registerViews';

/** The e-mailed code is the only credential, so these forms need no cookie and no CSRF token. */
export async function registerDeletionPages(
  scope: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await scope.register(formbody);
  await registerViews(scope, context);

  addPage(
    scope,
    { method: 'GET', path: '/delete-account', access: 'public', summary: 'The deletion form' },
    (_request, reply) => reply.viewAsync('deletion/address'),
  );

  addPage(
    scope,
    {
      method: 'POST',
      path: '/delete-account/code',
      access: 'public',
      summary: 'E-mail a deletion code',
      body: accountRoutes.requestCode.body,
      formTemplate: 'deletion/address',
    },
    async ({ body, ip, language }, reply) => {
      await sendSignInCode(context, { email: body.email, ip, purpose: 'deletion' }, language);
      return reply.viewAsync('deletion/confirm', { form: body });
    },
  );

  addPage(
    scope,
    {
      method: 'POST',
      path: '/delete-account',
      access: 'public',
      summary: 'Delete the account of the address that received the code',
      body: accountRoutes.createSession.body.extend({
        eraseMessages: z.literal('true').optional(),
      }),
      formTemplate: 'deletion/confirm',
    },
    async ({ body: { email, code, eraseMessages }, ip }, reply) => {
      await consumeSignInCode(context, { email, code, ip, purpose: 'deletion', submissionKey: ip });
      await deleteAccountByEmail(context, email, { eraseMessages: eraseMessages === 'true' });
      return reply.viewAsync('deletion/done', { email });
    },
  );
}
