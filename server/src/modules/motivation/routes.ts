import { cheerRoutes } from '@wayfellow/core/contracts/cheers';
import { motivationRoutes } from '@wayfellow/core/contracts/motivation';
import type { FastifyInstance } from 'fastify';
import { addRoute } from '../../addRoute';
import type { ServerContext } from '../../context';
import { getAchievements } from './achievements';
import { dismissCheers, getCheers } from './cheerInbox';
import { getMostImproved } from './mostImproved';
import { getRecap } from './recap';
import { sendCheer } from './sendCheer';
import { startTrail } from './trailChanges';
import { getTrailState } from './trailState';

export function registerMotivationRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db, events, sockets } = context;

  events.subscribe('cheer.received', ({ groupId, userId }) =>
    sockets.sendToUser(userId, { type: 'cheer.received', data: { groupId } }),
  );
  addRoute(app, motivationRoutes.getTrail, ({ viewer, membership }) =>
    getTrailState(db, membership.groupId, viewer.today),
  );
  addRoute(app, motivationRoutes.startTrail, async ({ viewer, membership: { groupId }, body }) => {
    await startTrail(context, { ...body, groupId, ownerId: viewer.id, today: viewer.today });
    return getTrailState(db, groupId, viewer.today);
  });
  addRoute(app, motivationRoutes.getMostImproved, ({ viewer, membership }) =>
    getMostImproved(db, viewer, membership.groupId),
  );
  addRoute(app, motivationRoutes.getRecap, async ({ viewer, membership, query }) => ({
    recap: await getRecap(context, viewer, membership, query.week),
  }));
  addRoute(app, motivationRoutes.listBadges, async ({ viewer }) => ({
    badges: (await getAchievements(context, viewer.id)).badges,
  }));

  addRoute(
    app,
    motivationRoutes.getRecords,
    async ({ viewer }) => (await getAchievements(context, viewer.id)).records,
  );

  addRoute(app, cheerRoutes.sendCheer, ({ viewer, membership, params }) =>
    sendCheer(context, viewer, { groupId: membership.groupId, recipientId: params.userId }),
  );
  addRoute(app, cheerRoutes.getCheers, ({ viewer }) => getCheers(db, viewer));
  addRoute(app, cheerRoutes.dismissCheers, ({ viewer, body }) =>
    dismissCheers(db, viewer.id, body.upTo),
  );
}
