import { feedRoutes } from '@wayfellow/core/contracts/feed';
import type { FastifyInstance } from 'fastify';
import type { Viewer, ViewerMembership } from '../../access/access';
import { addRoute } from '../../addRoute';
import type { ServerContext } from '../../context';
import { createRateLimitError } from '../../lib/apiError';
import { negotiateLanguage } from '../../lib/negotiateLanguage';
import { deliverMessages } from './delivery';
import { eraseMessage, setPinnedMessage, setReaction } from './messageActions';
import { listFeedSummaries, updateFeedPreferences } from './preferences';
import { findPinnedMessage, listMessages, type FeedScope } from './readMessages';
import { sendMessage } from './sendMessage';

function getScope(caller: { viewer: Viewer; membership: ViewerMembership }): FeedScope {
  return { groupId: caller.membership.groupId, viewerId: caller.viewer.id };
}

function registerSendRoute(app: FastifyInstance, context: ServerContext): void {
  // Inherits the request limit's window and its key, which is the member.
  const countMessage = app.createRateLimit({ max: context.settings.MESSAGES_PER_MINUTE });
  app.addHook('preHandler', async (request) => {
    const limit = await countMessage(request);
    if (!limit.isAllowed && limit.isExceeded) throw createRateLimitError(limit.ttl);
  });
  addRoute(app, feedRoutes.sendMessage, ({ viewer, membership, body, acceptLanguage }) => {
    const author = { ...viewer, language: negotiateLanguage(acceptLanguage) };
    return sendMessage(context, author, { ...body, groupId: membership.groupId });
  });
}

export async function registerFeedRoutes(
  app: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const { db } = context;
  deliverMessages(context);

  await app.register(async (scope) => registerSendRoute(scope, context));
  addRoute(app, feedRoutes.listMessages, (request) =>
    listMessages(db, getScope(request), request.query),
  );
  addRoute(app, feedRoutes.deleteMessage, (request) =>
    eraseMessage(context, getScope(request), request.params.id),
  );
  addRoute(app, feedRoutes.setReaction, (request) =>
    setReaction(context, getScope(request), request.params.id, request.body.emoji),
  );
  addRoute(app, feedRoutes.deleteReaction, (request) =>
    setReaction(context, getScope(request), request.params.id, null),
  );
  addRoute(app, feedRoutes.getPinnedMessage, async (request) => ({
    message: await findPinnedMessage(db, getScope(request)),
  }));
  addRoute(app, feedRoutes.setPinnedMessage, ({ viewer, membership: { groupId }, body }) =>
    setPinnedMessage(context, { groupId, ownerId: viewer.id }, body.messageId),
  );
  addRoute(app, feedRoutes.listFeedSummaries, async ({ viewer }) => ({
    feeds: await listFeedSummaries(db, { viewerId: viewer.id }),
  }));
  addRoute(app, feedRoutes.updateFeedPreferences, (request) =>
    updateFeedPreferences(context, getScope(request), request.body),
  );
}
