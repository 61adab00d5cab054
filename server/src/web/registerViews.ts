import helmet from '@fastify/helmet';
import view from '@fastify/view';
import { Eta } from 'eta';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { fillPlaceholders } from '../locales/catalog';
import { VIEWS_DIRECTORY } from '../paths';
import { registerPageErrorHandler } from './pageErrors';
import { applyPageLanguage } from './pageLanguage';

const CONTENT_SECURITY_POLICY = {
  defaultSrc: "'none'",
  styleSrc: "'self'",
  imgSrc: "'self'",
  formAction: "'self'",
  baseUri: "'none'",
  frameAncestors: "'none'",
};

/** Adds `reply.viewAsync` and the page headers to `scope`, which should hold only HTML routes. */
export async function registerViews(
  scope: FastifyInstance,
  { settings }: Pick<ServerContext, 'settings'>,
): Promise<void> {
  await scope.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
  });
  const eta = new Eta({ autoEscape: true });
  await scope.register(view, {
    engine: { eta },
    root: VIEWS_DIRECTORY,
    production: true,
    defaultContext: {
      supportEmail: settings.SUPPORT_EMAIL,
      fillHtml: (html: string, values: Record<string, unknown>) =>
        fillPlaceholders(html, values, eta.config.escapeFunction),
      timeFormat: new Intl.DateTimeFormat('en-GB', {
        dateStyle: 'medium',
        timeStyle: 'short',
        timeZone: 'UTC',
      }),
    },
  });
  scope.addHook('preHandler', applyPageLanguage);
  registerPageErrorHandler(scope);
}
