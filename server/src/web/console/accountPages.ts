import { emailSchema } from '@wayfellow/core/contracts/accounts';
import { createTextSchema, idParamsSchema } from '@wayfellow/core/contracts/common';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { findAccountOrBan, listSuspendedUsers } from '../../modules/accounts';
import { listLogEntries, LOG_PAGE_SIZE } from '../../modules/safety';
import { liftBan, suspendAccount } from '../../workflows/moderateAccount';
import { addPage } from '../addPage';
import { pageQuerySchema } from './pagination';

export const suspensionFormSchema = z.object({
  reason: createTextSchema('suspensionReason', 1, 300),
});

const LIFT_BAN_ROUTES = [
  { status: 'suspended', path: '/console/accounts/:id/reinstate', summary: 'End a suspension' },
  {
    status: 'blocked',
    path: '/console/accounts/:id/reopen-age-gate',
    summary: 'Allow another birth date',
  },
] as const;

export function registerAccountPages(scope: FastifyInstance, context: ServerContext): void {
  addPage(
    scope,
    {
      method: 'GET',
      path: '/console/accounts',
      access: 'moderator',
      summary: 'Suspended accounts',
    },
    async (_request, reply) =>
      reply.viewAsync('console/accounts', {
        suspendedAccounts: await listSuspendedUsers(context.db),
      }),
  );

  // A POST keeps the address out of the browser's history and of proxies' logs.
  addPage(
    scope,
    {
      method: 'POST',
      path: '/console/accounts',
      access: 'moderator',
      summary: "Look up an address's account or ban",
      body: z.object({ email: emailSchema }),
      formTemplate: 'console/accounts',
    },
    async ({ body }, reply) =>
      reply.viewAsync('console/accounts', {
        form: body,
        foundAccount: await findAccountOrBan(context, body.email),
      }),
  );

  addPage(
    scope,
    {
      method: 'POST',
      path: '/console/accounts/:id/suspend',
      access: 'moderator',
      summary: 'Suspend an account',
      params: idParamsSchema,
      body: suspensionFormSchema,
    },
    async ({ moderator, params, body }, reply) => {
      await suspendAccount(context, {
        moderatorEmail: moderator.email,
        userId: params.id,
        reason: body.reason,
      });
      return reply.redirect('/console/log', 303);
    },
  );

  for (const { status, ...route } of LIFT_BAN_ROUTES) {
    addPage(
      scope,
      { method: 'POST', access: 'moderator', params: idParamsSchema, ...route },
      async ({ moderator, params }, reply) => {
        await liftBan(context, { moderatorEmail: moderator.email, id: params.id, status });
        return reply.redirect('/console/log', 303);
      },
    );
  }

  addPage(
    scope,
    {
      method: 'GET',
      path: '/console/log',
      access: 'moderator',
      summary: 'Who did what, newest first',
      query: pageQuerySchema,
    },
    async ({ query: { page } }, reply) => {
      const entries = await listLogEntries(context.db, page - 1);
      return reply.viewAsync('console/log', {
        entries,
        page,
        hasNextPage: entries.length === LOG_PAGE_SIZE,
      });
    },
  );
}
