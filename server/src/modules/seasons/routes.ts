import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { seasonRoutes } from '@wayfellow/core/contracts/seasons';
import type { FastifyInstance } from 'fastify';
import { addRoute } from '../../addRoute';
import type { ServerContext } from '../../context';
import { getLeaderboard } from './leaderboard';
import { changeSeasonLength, createSeason, listSeasons } from './schedule';
import { getStandings } from './standings';

export function registerSeasonRoutes(app: FastifyInstance, context: ServerContext): void {
  addRoute(app, seasonRoutes.listSeasons, async ({ viewer, membership }) => ({
    seasons: await listSeasons(context.db, viewer, membership.groupId),
  }));
  addRoute(app, seasonRoutes.createSeason, ({ viewer, membership, body }) =>
    createSeason(context, viewer, membership.groupId, body),
  );
  addRoute(app, scoreRoutes.getLeaderboard, async ({ viewer, membership: { groupId }, query }) => ({
    rows: await getLeaderboard(context, { groupId, period: query.period, today: viewer.today }),
  }));
  addRoute(app, seasonRoutes.updateSeason, ({ viewer, membership: { groupId }, params, body }) =>
    changeSeasonLength(context, viewer, { groupId, seasonId: params.id, weeks: body.weeks }),
  );
  addRoute(app, seasonRoutes.getStandings, ({ viewer, params }) =>
    getStandings(context, viewer, params.id),
  );
}
