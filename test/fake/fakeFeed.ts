import type { User } from '@wayfellow/core/contracts/accounts';
import { feedRoutes, type Message } from '@wayfellow/core/contracts/feed';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import type { MessageEventType } from '@wayfellow/core/contracts/socket';
import { toIsoInstant } from '@wayfellow/core/dates';
import { redactMessage } from '@wayfellow/core/messageVisibility';
import { AUTO_HIDE_REPORTER_COUNT } from '@wayfellow/core/moderation';
import type { FakeEmitter } from './fakeEmitter';
import { rejectRequest, type AddFakeRoute, type FakeState } from './fakeState';

/** Messages, reactions, blocks and reports. */
export function addFeedRoutes(addRoute: AddFakeRoute, state: FakeState, emitter: FakeEmitter) {
  const messages = new Map<string, Message>();
  const blockedIdsByUserId = new Map<string, string[]>();
  const reporterIdsByMessageId = new Map<string, Set<string>>();
  const readMarkers = new Map<string, string>();
  let latestChangeMs = 0;

  function getNextChangedAt() {
    latestChangeMs = Math.max(latestChangeMs + 1, state.clock.now());
    return toIsoInstant(latestChangeMs);
  }

  function getBlockedIds(userId: string) {
    return blockedIdsByUserId.get(userId) ?? [];
  }

  function setBlockedIds(userId: string, blockedIds: string[]) {
    blockedIdsByUserId.set(userId, blockedIds);
    emitter.sendToUser(userId, { type: 'blocks.changed', data: {} });
  }

  function toVisibleMessage(message: Message, userId: string) {
    return applyBlocks(redactMessage(message), getBlockedIds(userId));
  }

  function getMessage(messageId: string, viewer: User) {
    const message = messages.get(messageId) ?? rejectRequest(404, 'not_found');
    state.getGroup(message.groupId, viewer);
    return message;
  }

  function saveMessage(type: MessageEventType, changes: Message, changedAt = getNextChangedAt()) {
    const message = { ...changes, changedAt };
    messages.set(message.id, message);
    emitter.sendToRoom(message.groupId, (userId) => {
      const data = toVisibleMessage(message, userId);
      return data && { type, data };
    });
    return message;
  }

  function saveReaction(message: Message, { id: userId, displayName }: User, emoji?: string) {
    const reactions = message.reactions.filter((reaction) => reaction.userId !== userId);
    if (emoji) reactions.push({ userId, displayName, emoji });
    return toVisibleMessage(saveMessage('reaction.set', { ...message, reactions }), userId)!;
  }

  addRoute(feedRoutes.getPinnedMessage, () => ({ message: null }));

  addRoute(feedRoutes.listFeedSummaries, ({ viewer }) => {
    const groups = [...state.groups.values()].filter(({ joinedAtByUserId }) =>
      joinedAtByUserId.has(viewer.id),
    );
    const feeds = groups.map(({ id: groupId }) => {
      const readUpTo = readMarkers.get(viewer.id + groupId) ?? toIsoInstant(0);
      const unread = [...messages.values()].filter(
        (message) =>
          message.groupId === groupId &&
          message.authorId !== viewer.id &&
          message.createdAt > readUpTo,
      );
      return {
        groupId,
        readUpTo,
        unreadCount: unread.length,
        latestUnreadAt: unread.at(-1)?.createdAt ?? null,
        muted: false,
        sharesHighlights: true,
      };
    });
    return { feeds };
  });

  addRoute(feedRoutes.updateFeedPreferences, ({ viewer, params, body }) => {
    if (body.readUpTo) readMarkers.set(viewer.id + params.id, body.readUpTo);
    emitter.sendToUser(viewer.id, { type: 'feedPreferences.changed', data: {} });
  });

  addRoute(feedRoutes.sendMessage, ({ viewer, params, body }) => {
    const groupId = state.getGroup(params.id, viewer).id;
    const storedMessage = messages.get(body.id);
    if (storedMessage) return toVisibleMessage(storedMessage, viewer.id)!;
    const createdAt = getNextChangedAt();
    const message: Message = {
      ...body,
      groupId,
      authorId: viewer.id,
      authorName: viewer.displayName,
      replyTo: messages.get(body.replyToId ?? '') ?? null,
      highlight: null,
      imageUrl: null,
      imageAspectRatio: null,
      reactions: [],
      offensive: false,
      hidden: false,
      erased: false,
      createdAt,
      changedAt: createdAt,
    };
    return saveMessage('message.new', message, createdAt);
  });
  addRoute(feedRoutes.listMessages, ({ viewer, params, query: { limit, before, since } }) => {
    const group = state.getGroup(params.id, viewer);
    const feed = [...messages.values()].filter(({ groupId }) => groupId === group.id);
    const matches = since
      ? feed
          .filter(({ changedAt }) => changedAt > since)
          .sort((a, b) => (a.changedAt < b.changedAt ? -1 : 1))
      : feed
          .filter(({ createdAt, erased }) => !erased && (!before || createdAt < before))
          .reverse();
    const visibleMatches = matches.flatMap((message) => toVisibleMessage(message, viewer.id) ?? []);
    return { messages: visibleMatches.slice(0, limit), hasMore: visibleMatches.length > limit };
  });
  addRoute(feedRoutes.deleteMessage, ({ viewer, params }) => {
    const message = getMessage(params.id, viewer);
    if (message.authorId !== viewer.id) rejectRequest(403, 'author_only');
    return redactMessage(saveMessage('message.changed', { ...message, erased: true }));
  });
  addRoute(feedRoutes.setReaction, ({ viewer, params, body }) => {
    const message = getMessage(params.id, viewer);
    const isBlockedByAuthor = getBlockedIds(message.authorId!).includes(viewer.id);
    if (message.hidden || isBlockedByAuthor || !toVisibleMessage(message, viewer.id)) {
      rejectRequest(403, 'reaction_refused');
    }
    return saveReaction(message, viewer, body.emoji);
  });
  addRoute(feedRoutes.deleteReaction, ({ viewer, params }) =>
    saveReaction(getMessage(params.id, viewer), viewer),
  );

  addRoute(safetyRoutes.blockUser, ({ viewer, params }) => {
    setBlockedIds(viewer.id, [...getBlockedIds(viewer.id), params.userId]);
  });
  addRoute(safetyRoutes.unblockUser, ({ viewer, params }) => {
    const remainingIds = getBlockedIds(viewer.id).filter((userId) => userId !== params.userId);
    setBlockedIds(viewer.id, remainingIds);
  });
  addRoute(safetyRoutes.createReport, ({ viewer, body: { messageId } }) => {
    if (!messageId) return;
    const message = getMessage(messageId, viewer);
    const reporterIds = (reporterIdsByMessageId.get(messageId) ?? new Set()).add(viewer.id);
    reporterIdsByMessageId.set(messageId, reporterIds);
    if (reporterIds.size >= AUTO_HIDE_REPORTER_COUNT) {
      saveMessage('message.hidden', { ...message, hidden: true });
    }
  });

  return { getBlockedIds };
}

/** The message as a viewer who blocks `blockedIds` sees it; null if they must not see it. */
function applyBlocks(message: Message, blockedIds: readonly string[]): Message | null {
  if (message.authorId !== null && blockedIds.includes(message.authorId)) return null;
  const reactions = message.reactions.filter(({ userId }) => !blockedIds.includes(userId));
  return { ...message, reactions };
}
