import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { getWeekEnd, getWeekStart } from '@wayfellow/core/dates';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { addRoute } from '../../lib/addRoute';
import { getSeasonBoard } from '../seasons/seasonBoard';
import { getChallenges } from './challenges';
import { rankMembers } from './leaderboard';
import { getProgress } from './progress';
import { getReceipt } from './receipt';

export function registerScoreRoutes(app: FastifyInstance, context: ServerContext): void {
  addRoute(app, scoreRoutes.getChallenges, ({ viewer, membership }) =>
    getChallenges(context, viewer, membership, viewer.today),
  );
  addRoute(app, scoreRoutes.getReceipt, ({ viewer, membership, params }) =>
    getReceipt(context, viewer, membership, params.date),
  );
  addRoute(app, scoreRoutes.getProgress, ({ viewer, membership }) =>
    getProgress(context, viewer, membership),
  );
  addRoute(app, scoreRoutes.getLeaderboard, async ({ viewer, membership: { groupId }, query }) => {
    if (query.period === 'season') return { rows: await getSeasonBoard(context, viewer, groupId) };
    const { today } = viewer;
    const dates =
      query.period === 'week'
        ? { firstDate: getWeekStart(today), lastDate: getWeekEnd(today) }
        : { firstDate: today, lastDate: today };
    return { rows: await rankMembers(context.db, { groupId, ...dates, now: context.clock.now() }) };
  });
}
