import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import type { FastifyInstance } from 'fastify';
import { addRoute } from '../../addRoute';
import type { ServerContext } from '../../context';
import { getChallenges } from './challenges';
import { getMemberActivity } from './memberActivity';
import { getProgress } from './progress';
import { getReceipt } from './receipt';

export function registerScoreRoutes(app: FastifyInstance, context: ServerContext): void {
  addRoute(app, scoreRoutes.getChallenges, ({ viewer, membership }) =>
    getChallenges(context, viewer, membership, viewer.today),
  );
  addRoute(app, scoreRoutes.getReceipt, ({ viewer, membership, params }) =>
    getReceipt(context, viewer, membership, params.date),
  );
  addRoute(
    app,
    scoreRoutes.getMemberActivity,
    ({ viewer, membership: { groupId }, params: { userId } }) =>
      getMemberActivity(context, viewer, { groupId, userId }),
  );
  addRoute(app, scoreRoutes.getProgress, ({ viewer, membership }) =>
    getProgress(context, viewer, membership),
  );
}
