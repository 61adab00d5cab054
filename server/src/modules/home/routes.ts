import { homeRoutes } from '@wayfellow/core/contracts/home';
import type { FastifyInstance } from 'fastify';
import { addRoute } from '../../addRoute';
import type { ServerContext } from '../../context';
import { getUser } from '../accounts';
import { listFeedSummaries } from '../feed';
import { listGroups } from '../groups';
import { listProfilePhotos } from '../images';
import { getCheers } from '../motivation';
import { getOverview } from './overview';

export function registerHomeRoutes(app: FastifyInstance, context: ServerContext): void {
  addRoute(app, homeRoutes.getOverview, ({ viewer }) => getOverview(context, viewer));
  addRoute(app, homeRoutes.getHome, async ({ viewer }) => {
    const [user, groups, feeds, cheers, photos, overview] = await Promise.all([
      getUser(context, viewer.id),
      listGroups(context, viewer.id),
      listFeedSummaries(context.db, viewer.id),
      getCheers(context.db, viewer),
      listProfilePhotos(context.db, viewer.id),
      getOverview(context, viewer),
    ]);
    return { user, groups, feeds, cheers, photos, overview };
  });
}
