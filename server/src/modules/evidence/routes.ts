import { evidenceRoutes } from '@wayfellow/core/contracts/evidence';
import { listStoredSources } from '@wayfellow/core/evidence/storedCopy';
import type { FastifyInstance } from 'fastify';
import { addRoute } from '../../addRoute';
import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../lib/apiError';
import { findEvidence, listEvidenceRecords } from './records';
import { getSyncState } from './syncState';

export function registerEvidenceRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db, events, sockets } = context;

  addRoute(app, evidenceRoutes.listOpenDays, ({ viewer, query }) =>
    getSyncState(context, viewer, query),
  );

  addRoute(
    app,
    evidenceRoutes.listStoredSamples,
    async ({ viewer, query: { date, installationId } }) => {
      const records = await listEvidenceRecords(db, {
        userId: viewer.id,
        firstDate: date,
        lastDate: date,
      });
      return { sources: listStoredSources(records, installationId) };
    },
  );
  addRoute(app, evidenceRoutes.getEvidence, async ({ viewer, params }) => {
    const evidence = await findEvidence(db, viewer.id, params.id);
    if (!evidence) throw createNotFoundError();
    return evidence;
  });

  events.subscribe('verdict.ready', async ({ userId, evidenceId }) => {
    if (!sockets.hasUser(userId)) return;
    const evidence = await findEvidence(db, userId, evidenceId);
    if (evidence) sockets.sendToUser(userId, { type: 'verdict.ready', data: evidence });
  });
}
