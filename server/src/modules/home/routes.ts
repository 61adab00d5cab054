import { homeRoutes } from '@wayfellow/core/contracts/home';
import type { FastifyInstance } from 'fastify';
import { addRoute } from '../../addRoute';
import type { ServerContext } from '../../context';
import { getHome } from './home';
import { getOverview } from './overview';

export function registerHomeRoutes(app: FastifyInstance, context: ServerContext): void {
  addRoute(app, homeRoutes.getOverview, ({ viewer }) => getOverview(context, viewer));
  addRoute(app, homeRoutes.getHome, ({ viewer }) => getHome(context, viewer));
}
