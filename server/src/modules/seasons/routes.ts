import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { seasonRoutes } from '@wayfellow/core/contracts/seasons';
import { teamRoutes } from '@wayfellow/core/contracts/teams';
import type { FastifyInstance } from 'fastify';
import { addRoute } from '../../addRoute';
import type { ServerContext } from '../../context';
import { getLeaderboard } from './leaderboard';
import { changeSeasonLength, createSeason, listSeasons } from './schedule';
import { getStandings } from './standings';
import { listStepAverages } from './teamActivity';
import { setTeams } from './teamSetup';

export function registerSeasonRoutes(app: FastifyInstance, context: ServerContext): void {
  addRoute(app, seasonRoutes.listSeasons, async ({ viewer, membership, query }) => ({
    seasons: await listSeasons(context.db, viewer, membership.groupId, query.startsAfter),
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
  addRoute(app, teamRoutes.listStepAverages, async ({ viewer, membership }) => ({
    members: await listStepAverages(context.db, membership.groupId, viewer.today),
  }));
  addRoute(app, teamRoutes.setTeams, ({ viewer, membership: { groupId }, params, body }) =>
    setTeams(context, viewer, { groupId, seasonId: params.id, newTeams: body.teams }),
  );
}
