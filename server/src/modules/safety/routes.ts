import { idParamsSchema } from '@wayfellow/core/contracts/common';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import type { FastifyInstance } from 'fastify';
import type { Viewer, ViewerMembership } from '../../access/access';
import { addRoute } from '../../addRoute';
import type { ServerContext } from '../../context';
import { blockUser, listBlocks, unblockUser } from './blocks';
import { readCaseImage } from './caseQueries';
import { createReport } from './createReport';
import { getReviewInbox, isReviewableByOwner, notifyOwner } from './ownerInbox';

export function registerSafetyRoutes(app: FastifyInstance, context: ServerContext): void {
  context.events.subscribe('reports.changed', ({ groupId }) => notifyOwner(context, groupId));

  addRoute(app, safetyRoutes.listBlocks, async ({ viewer }) => ({
    blocks: await listBlocks(context, viewer.id),
  }));
  addRoute(app, safetyRoutes.blockUser, ({ viewer, params }) =>
    blockUser(context, viewer.id, params.userId),
  );
  addRoute(app, safetyRoutes.unblockUser, ({ viewer, params }) =>
    unblockUser(context, viewer.id, params.userId),
  );
  addRoute(app, safetyRoutes.createReport, ({ viewer, body }) =>
    createReport(context, viewer.id, body),
  );
  addRoute(app, safetyRoutes.getReviewInbox, ({ viewer, membership }) =>
    getReviewInbox(context, { groupId: membership.groupId, ownerId: viewer.id }),
  );

  // Apart from the feed's image route, because an owner also reviews members whom they have blocked.
  app.get<{ Params: { id: string } }>(
    '/reports/:id/image',
    {
      config: { access: 'groupOwner' },
      schema: {
        summary: "Download a reported message's image or member's profile photo as a JPEG",
        description: 'Access: groupOwner',
        security: [{ bearer: [] }],
        params: idParamsSchema,
      },
    },
    async (request, reply) => {
      const isReviewable = isReviewableByOwner({
        groupId: request.getDecorator<ViewerMembership>('membership').groupId,
        ownerId: request.getDecorator<Viewer>('viewer').id,
      });
      const content = await readCaseImage(context.db, request.params.id, isReviewable);
      return reply.type('image/jpeg').send(content);
    },
  );
}
