import type { ParsedRouteInput, RouteContract } from '@wayfellow/core/contracts/route';
import type { Language } from '@wayfellow/core/languages';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Moderator } from '../access/access';
import { getPageLanguage } from './pageLanguage';

declare module 'fastify' {
  interface FastifyContextConfig {
    formTemplate?: string;
  }
}

interface PageContract extends RouteContract {
  /** The template of the form that posts here. A rejection renders it again with the error. */
  formTemplate?: string;
}

type PageRequest<Route extends PageContract> = ParsedRouteInput<Route> &
  (Route['access'] extends 'moderator'
    ? { moderator: Moderator }
    : { ip: string; language: Language });

/** Like `addRoute`, for a route that replies with a page, a file or a redirect. */
export function addPage<const Route extends PageContract>(
  scope: FastifyInstance,
  route: Route,
  handleRequest: (request: PageRequest<Route>, reply: FastifyReply) => Promise<unknown>,
): void {
  scope.route({
    method: route.method,
    url: route.path,
    config: { access: route.access, formTemplate: route.formTemplate },
    schema: {
      summary: route.summary,
      description: `Access: ${route.access}`,
      tags: ['pages'],
      ...(route.params && { params: route.params }),
      ...(route.query && { querystring: route.query }),
      ...(route.body && { body: route.body, consumes: ['application/x-www-form-urlencoded'] }),
    },
    handler(request, reply) {
      const { params, query, body, ip, moderator } = request;
      const language = getPageLanguage(request);
      const input: unknown = { params, query, body, ip, moderator, language };
      return handleRequest(input as PageRequest<Route>, reply);
    },
  });
}
