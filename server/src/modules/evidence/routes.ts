import { evidenceRoutes } from '@wayfellow/core/contracts/evidence';
import type { FastifyInstance } from 'fastify';
import { addRoute } from '../../addRoute';
import type { ServerContext } from '../../context';
import { createNotFoundError } from '../../lib/apiError';
import { listOpenDays } from './openDays';
import { findEvidence } from './records';

export function registerEvidenceRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db, events, sockets } = context;

  addRoute(app, evidenceRoutes.listOpenDays, async ({ viewer }) => ({
    days: await listOpenDays(context, viewer),
  }));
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
