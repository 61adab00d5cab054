import type { Message } from '@wayfellow/core/contracts/feed';
import type { MessageEventType } from '@wayfellow/core/contracts/socket';
import { redactMessage, redactQuote } from '@wayfellow/core/messageVisibility';
import { and, eq, not, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isActiveMembership, isBlocking, isMessageBlocked } from '../../db/conditions';
import { definePreparedQuery, isInArrayPlaceholder } from '../../db/preparedQuery';
import { memberships, messages, reactions, users } from '../../db/schema';
import { createBatcher } from '../../realtime/batcher';
import { encodeFrame, type Connection } from '../../realtime/connection';
import type { ServerEvents } from '../../realtime/eventBus';
import { quotedMessages, selectMessage } from './messageFields';

type MessageEvent = ServerEvents['message.written'];

interface Delivery extends Message {
  /** Read with the message, so that a room that missed a removal or a suspension leaks nothing. */
  recipientIds: string[];
  /** The members who block one of the message's reactors, each with that reactor. */
  reactorBlocks: [blockerId: string, reactorId: string][];
  quoteBlockerIds: string[];
}

const getDeliveriesQuery = definePreparedQuery((db) => {
  const isGroupMember = isActiveMembership({ groupId: messages.groupId });
  const recipientIds = db
    .select({ id: users.id })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(isGroupMember, eq(users.status, 'active'), not(isMessageBlocked(users.id, messages))),
    );
  const quoteBlockerIds = db
    .select({ id: memberships.userId })
    .from(quotedMessages)
    .innerJoin(memberships, isGroupMember)
    .where(
      and(
        eq(quotedMessages.id, messages.replyToId),
        isMessageBlocked(memberships.userId, quotedMessages),
      ),
    );
  const reactorBlocks = db
    .select({ pair: sql`array[${memberships.userId}, ${reactions.userId}]` })
    .from(reactions)
    .innerJoin(memberships, isGroupMember)
    .where(
      and(eq(reactions.messageId, messages.id), isBlocking(memberships.userId, reactions.userId)),
    );
  return db
    .select({
      ...selectMessage(),
      recipientIds: sql<Delivery['recipientIds']>`array${recipientIds}`,
      reactorBlocks: sql<Delivery['reactorBlocks']>`array${reactorBlocks}`,
      quoteBlockerIds: sql<string[]>`array${quoteBlockerIds}`,
    })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.authorId))
    .where(isInArrayPlaceholder(messages.id, 'messageIds'))
    .prepare('get_message_deliveries');
});

function sendDelivery(
  connections: Connection[],
  type: MessageEventType,
  { recipientIds, reactorBlocks, quoteBlockerIds, ...storedMessage }: Delivery,
): void {
  const message = redactMessage(storedMessage);
  const sharedFrame = encodeFrame({ type, data: message });
  const allowedUserIds = new Set(recipientIds);
  for (const connection of connections) {
    const { userId } = connection.credentials;
    if (!allowedUserIds.has(userId)) continue;
    const blockedIds = reactorBlocks
      .filter(([blockerId]) => blockerId === userId)
      .map(([, reactorId]) => reactorId);
    const isQuoteBlocked = quoteBlockerIds.includes(userId);
    if (blockedIds.length === 0 && !isQuoteBlocked) {
      connection.sendEncodedFrame(sharedFrame);
    } else {
      const visibleReactions = message.reactions.filter(
        (reaction) => !blockedIds.includes(reaction.userId),
      );
      connection.sendFrame({
        type,
        data: { ...(isQuoteBlocked ? redactQuote(message) : message), reactions: visibleReactions },
      });
    }
  }
}

/** Sends each written message to this process's sockets, in order, with one read per batch. */
export function deliverMessages({ db, events, sockets, log }: ServerContext): void {
  async function deliverBatch(batch: MessageEvent[]): Promise<void> {
    const messageIds = batch.map((event) => event.messageId);
    const deliveries = await getDeliveriesQuery(db).execute({ messageIds });
    const deliveryByMessageId = new Map(deliveries.map((row) => [row.id, row]));
    for (const { groupId, messageId, frameType } of batch) {
      const delivery = deliveryByMessageId.get(messageId);
      if (delivery) sendDelivery(sockets.getRoomConnections(groupId), frameType, delivery);
    }
  }

  const batcher = createBatcher(deliverBatch, (error) =>
    log.warn({ err: error }, 'Could not deliver messages'),
  );
  events.subscribe('message.written', (event) => {
    if (sockets.hasRoom(event.groupId)) batcher.add(event);
  });
}
