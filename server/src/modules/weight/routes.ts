import { weightRoutes } from '@wayfellow/core/contracts/weight';
import type { FastifyInstance } from 'fastify';
import { addRoute } from '../../addRoute';
import type { ServerContext } from '../../context';
import { setGoal, setRanking } from './goals';
import { getHistory, getRecentHistory } from './history';
import { getJourney, listJourneys } from './journeys';
import { importHistory, saveHistoryEntry, saveWeighIn } from './saveEntries';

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
    setRanking(context, viewer, params.id, body.isRanked),
  );
  addRoute(app, weightRoutes.listWeighIns, async ({ viewer, params, query }) => {
    const journey = await getJourney(db, { userId: viewer.id, seasonId: params.id }, viewer.today);
    const isOwnList = query.userId === undefined || query.userId === viewer.id;
    return { weighIns: isOwnList ? journey.weighIns : [] };
  });
  addRoute(app, weightRoutes.saveWeighIn, ({ viewer, params, body }) =>
    saveWeighIn(context, viewer, params.id, { date: params.date, kg: body.kg }),
  );
  addRoute(app, weightRoutes.getHistory, async ({ viewer }) => ({
    weighIns: await getHistory(db, viewer.id),
  }));
  addRoute(app, weightRoutes.getRecentHistory, ({ viewer }) =>
    getRecentHistory(db, viewer.id, viewer.today),
  );
  addRoute(app, weightRoutes.saveHistoryEntry, ({ viewer, params, body }) =>
    saveHistoryEntry(context, viewer, { date: params.date, kg: body.kg }),
  );
  addRoute(app, weightRoutes.importHistory, ({ viewer, body }) =>
    importHistory(context, viewer, body.weighIns),
  );
}
