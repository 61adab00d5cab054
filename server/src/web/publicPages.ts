import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { addPage } from './addPage';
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
  const { APP_STORE_URL: appStoreUrl, PLAY_STORE_URL: playStoreUrl } = context.settings;
  for (const { template, ...page } of PUBLIC_PAGES) {
    addPage(scope, { method: 'GET', access: 'public', ...page }, (_request, reply) =>
      reply.viewAsync(template, { appStoreUrl, playStoreUrl }),
    );
  }
}
