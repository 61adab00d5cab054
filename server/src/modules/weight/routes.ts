import { weightRoutes } from '@wayfellow/core/contracts/weight';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { addRoute } from '../../lib/addRoute';
import { findSeasonGroupId } from '../seasons/records';
import { leaveJourney } from './erasure';
import { setGoal, setRanking } from './goals';
import { getJourney, listJourneys } from './journeys';
import { deleteWeighIn, saveWeighIn } from './weighIns';

export function registerWeightRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db } = context;

  addRoute(app, weightRoutes.listJourneys, async ({ viewer }) => ({
    journeys: await listJourneys(db, viewer.id),
  }));
  addRoute(app, weightRoutes.getJourney, ({ viewer, params }) =>
    getJourney(db, { userId: viewer.id, seasonId: params.id }, viewer.today),
  );
  addRoute(
    app,
    weightRoutes.setGoal,
    ({ viewer, params, body }) => setGoal(context, viewer, params.id, body),
    { findGroupId: findSeasonGroupId },
  );
  addRoute(
    app,
    weightRoutes.setRanking,
    ({ viewer, params, body }) =>
      setRanking(context, { userId: viewer.id, seasonId: params.id }, body.isRanked),
    { findGroupId: findSeasonGroupId },
  );
  addRoute(app, weightRoutes.leaveJourney, ({ viewer, params }) =>
    leaveJourney(context, { userId: viewer.id, seasonId: params.id }),
  );
  addRoute(app, weightRoutes.listWeighIns, async ({ viewer, params, query }) => {
    const journey = await getJourney(db, { userId: viewer.id, seasonId: params.id }, viewer.today);
    const isOwnList = query.userId === undefined || query.userId === viewer.id;
    return { weighIns: isOwnList ? journey.weighIns : [] };
  });
  addRoute(app, weightRoutes.saveWeighIn, ({ viewer, params, body }) =>
    saveWeighIn(context, viewer, { seasonId: params.id, date: params.date }, body.kg),
  );
  addRoute(app, weightRoutes.deleteWeighIn, ({ viewer, params }) =>
    deleteWeighIn(context, viewer, { seasonId: params.id, date: params.date }),
  );
}
