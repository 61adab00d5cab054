import { errorResponseSchema } from '@wayfellow/core/contracts/common';
import {
  getSuccessStatus,
  type ParsedRouteInput,
  type RouteContract,
  type RouteResponse,
} from '@wayfellow/core/contracts/route';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Viewer, ViewerMembership } from './access/access';

type Caller<Route extends RouteContract> = Route['access'] extends 'public'
  ? { ip: string }
  : Route['access'] extends 'groupMember' | 'groupOwner'
    ? { viewer: Viewer; membership: ViewerMembership }
    : { viewer: Viewer };

export type RouteRequest<Route extends RouteContract> = ParsedRouteInput<Route> &
  Caller<Route> & { acceptLanguage: string | undefined };

type HandlerResult<Route extends RouteContract> = Route extends { response: z.ZodType }
  ? RouteResponse<Route> | Promise<RouteResponse<Route>>
  : Promise<void>;

/** Binds a contract to its handler. Access, validation and OpenAPI all follow from the contract. */
export function addRoute<Route extends RouteContract>(
  app: FastifyInstance,
  route: Route,
  handleRequest: (request: RouteRequest<Route>) => NoInfer<HandlerResult<Route>>,
): void {
  const status = getSuccessStatus(route);
  app.route({
    method: route.method,
    url: route.path,
    config: { access: route.access },
    schema: {
      summary: route.summary,
      description: `Access: ${route.access}`,
      security: route.access === 'public' ? [] : [{ bearer: [] }],
      ...(route.params && { params: route.params }),
      ...(route.query && { querystring: route.query }),
      ...(route.body && { body: route.body }),
      response: { [status]: route.response ?? z.undefined(), default: errorResponseSchema },
    },
    async handler(request, reply) {
      const { params, query, body, ip, viewer, membership } = request;
      const acceptLanguage = request.headers['accept-language'];
      const input: unknown = { params, query, body, ip, acceptLanguage, viewer, membership };
      const response = await handleRequest(input as RouteRequest<Route>);
      reply.code(status);
      return response;
    },
  });
}
