import { seasonRoutes } from '@wayfellow/core/contracts/seasons';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { addRoute } from '../../lib/addRoute';
import { findSeasonGroupId } from './records';
import { cancelSeason, createSeason, listSeasons } from './schedule';
import { getStandings } from './standings';

export function registerSeasonRoutes(app: FastifyInstance, context: ServerContext): void {
  addRoute(app, seasonRoutes.listSeasons, async ({ viewer, membership }) => ({
    seasons: await listSeasons(context.db, viewer, membership.groupId),
  }));
  addRoute(app, seasonRoutes.createSeason, ({ viewer, membership, body }) =>
    createSeason(context, viewer, membership.groupId, body),
  );
  addRoute(
    app,
    seasonRoutes.cancelSeason,
    ({ membership, params }) => cancelSeason(context, membership.groupId, params.id),
    { findGroupId: findSeasonGroupId },
  );
  addRoute(
    app,
    seasonRoutes.getStandings,
    ({ viewer, params }) => getStandings(context, viewer, params.id),
    { findGroupId: findSeasonGroupId },
  );
}
