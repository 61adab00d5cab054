import type { ParsedRouteInput, RouteContract } from '@wayfellow/core/contracts/route';
import type { FastifyInstance, FastifyReply } from 'fastify';

type PageRequest<Route extends RouteContract> = ParsedRouteInput<Route> & { ip: string };

/** Like `addRoute`, for a route that replies with a page, a file or a redirect. */
export function addPage<const Route extends RouteContract>(
  scope: FastifyInstance,
  route: Route,
  handleRequest: (request: PageRequest<Route>, reply: FastifyReply) => Promise<unknown>,
): void {
  scope.route({
    method: route.method,
    url: route.path,
    config: { access: route.access },
    schema: {
      summary: route.summary,
      description: `Access: ${route.access}`,
      tags: ['pages'],
      ...(route.params && { params: route.params }),
      ...(route.query && { querystring: route.query }),
      ...(route.body && { body: route.body, consumes: ['application/x-www-form-urlencoded'] }),
    },
    handler({ params, query, body, ip }, reply) {
      const input: unknown = { params, query, body, ip };
      return handleRequest(input as PageRequest<Route>, reply);
    },
  });
}
