import { fastifyCookie } from '@fastify/cookie';
import type { AccessLevel } from '@wayfellow/core/contracts/route';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  authorizeMember,
  findModerator,
  type Moderator,
  type Viewer,
  type ViewerMembership,
} from '../access/access';
import type { Resource } from '../access/resourceGroups';
import type { ServerContext } from '../context';
import { createUnauthorizedError } from '../lib/apiError';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessLevel;
  }
  interface FastifyRequest {
    viewer: Viewer | null;
    membership: ViewerMembership | null;
    moderator: Moderator | null;
  }
}

export const CONSOLE_COOKIE_NAME = 'console_session';

/** Browsers cannot set headers on a WebSocket, so they send the subprotocols `bearer, TOKEN`. */
export function readBearerToken({ headers }: FastifyRequest): string | undefined {
  const credentials = headers.authorization ?? headers['sec-websocket-protocol'];
  return credentials?.match(/^bearer[, ]+(\S+)$/i)?.[1];
}

export function readConsoleToken({ headers }: FastifyRequest): string | undefined {
  return fastifyCookie.parse(headers.cookie ?? '')[CONSOLE_COOKIE_NAME];
}

function getRequestedResource({ routeOptions, params }: FastifyRequest): Resource {
  const [, collection = ''] = routeOptions.url?.split('/') ?? [];
  return { collection, id: (params as { id?: string }).id };
}

/** Checks each route's declared access level before the body is read. */
export function registerAuthentication(app: FastifyInstance, context: ServerContext): void {
  app.decorateRequest('viewer', null);
  app.decorateRequest('membership', null);
  app.decorateRequest('moderator', null);

  app.addHook('onRoute', (route) => {
    if (!route.config?.access) {
      throw new Error(`Route ${route.method} ${route.url} does not declare config.access`);
    }
  });

  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (request.is404 || access === 'public') return;
    if (!access) throw createUnauthorizedError();
    if (access === 'moderator') {
      const moderator = await findModerator(context, readConsoleToken(request));
      if (!moderator) throw createUnauthorizedError();
      request.moderator = moderator;
      return;
    }
    const resource = getRequestedResource(request);
    const grant = await authorizeMember(context, readBearerToken(request), access, resource);
    request.viewer = grant.viewer;
    request.membership = grant.membership;
  });
}
