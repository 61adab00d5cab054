import { parseInviteCode } from '@wayfellow/core/inviteCode';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { addPage } from './addPage';
import { getAppDownloads } from './appDownloads';
import { registerViews } from './registerViews';

/** The page never looks the code up, so it cannot be used to guess codes or read a group's name. */
export async function registerInvitePage(
  scope: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await registerViews(scope, context);
  const appDownloads = getAppDownloads(context.settings);
  addPage(
    scope,
    {
      method: 'GET',
      path: '/invite/:code',
      access: 'public',
      summary: 'The landing page of an invite link',
      params: z.object({ code: z.string() }),
    },
    ({ params }, reply) => {
      const code = parseInviteCode(params.code);
      return reply
        .code(code ? 200 : 404)
        .header('x-robots-tag', 'noindex')
        .viewAsync('invite', { code, appDownloads });
    },
  );
}
