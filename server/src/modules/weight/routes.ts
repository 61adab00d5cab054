import { weightRoutes } from '@wayfellow/core/contracts/weight';
import type { FastifyInstance } from 'fastify';
import { addRoute } from '../../addRoute';
import type { ServerContext } from '../../context';
import { setGoal, setRanking } from './goals';
import { getJourney, listJourneys } from './journeys';
import { saveWeighIn } from './weighIns';

export function registerWeightRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db } = context;

  addRoute(app, weightRoutes.listJourneys, async ({ viewer }) => ({
    journeys: await listJourneys(db, viewer.id),
  }));
  addRoute(app, weightRoutes.getJourney, ({ viewer, params }) =>
    getJourney(db, { userId: viewer.id, seasonId: params.id }, viewer.today),
  );
  addRoute(app, weightRoutes.setGoal, ({ viewer, params, body }) =>
    setGoal(context, viewer, params.id, body),
  );
  addRoute(app, weightRoutes.setRanking, ({ viewer, params, body }) =>
    setRanking(context, { userId: viewer.id, seasonId: params.id }, body.isRanked),
  );
  addRoute(app, weightRoutes.listWeighIns, async ({ viewer, params, query }) => {
    const journey = await getJourney(db, { userId: viewer.id, seasonId: params.id }, viewer.today);
    const isOwnList = query.userId === undefined || query.userId === viewer.id;
    return { weighIns: isOwnList ? journey.weighIns : [] };
  });
  addRoute(app, weightRoutes.saveWeighIn, ({ viewer, params, body }) =>
    saveWeighIn(context, viewer, { seasonId: params.id, date: params.date }, body.kg),
  );
}
