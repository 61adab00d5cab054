import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../lib/apiError';
import { addPage } from './addPage';
import { getAppDownloads } from './appDownloads';
import { acceptsHtml } from './pageErrors';
import { registerViews } from './registerViews';

const PUBLIC_PAGES = [
  { path: '/', template: 'home', summary: 'What Wayfellow is' },
  { path: '/privacy', template: 'privacy', summary: 'The privacy notice' },
  { path: '/rules', template: 'rules', summary: 'The community rules' },
  { path: '/contact', template: 'contact', summary: 'How to reach support' },
];

export async function registerPublicPages(
  scope: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  await registerViews(scope, context);
  // Applies to the whole server. Clients other than browsers get the API's JSON error.
  scope.setNotFoundHandler(async (request, reply) => {
    if (!acceptsHtml(request)) throw createNotFoundError();
    return reply.code(404).viewAsync('notFound');
  });

  const appDownloads = getAppDownloads(context.settings);
  for (const { template, ...page } of PUBLIC_PAGES) {
    addPage(scope, { method: 'GET', access: 'public', ...page }, (_request, reply) =>
      reply.viewAsync(template, { appDownloads }),
    );
  }
}
