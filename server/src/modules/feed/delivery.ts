import type { Message } from '@wayfellow/core/contracts/feed';
import type { MessageEventType } from '@wayfellow/core/contracts/socket';
import { applyBlocks, redactMessage } from '@wayfellow/core/messageVisibility';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { definePreparedQuery } from '../../database';
import { createBatcher } from '../../plugins/realtime/batcher';
import { encodeFrame, type Connection } from '../../plugins/realtime/connection';
import type { ServerEvents } from '../../plugins/realtime/eventBus';
import { users } from '../accounts/tables';
import { memberships } from '../groups/tables';
import { blockedMessages, blocks } from '../safety/tables';
import { selectMessage } from './messageFields';
import { messages, reactions } from './tables';

type MessageEvent = ServerEvents['message.written'];

interface Delivery {
  message: Message;
  /** Read with the message, so that a room that missed a removal or a suspension leaks nothing. */
  recipientIds: string[] | null;
  /** By blocker: which of the message's author and reactors they block. */
  blockedIdsByUserId: Record<string, string[]> | null;
}

const recipientIds = sql<Delivery['recipientIds']>`(
  select json_agg(recipient.id)
  from ${memberships} join ${users} as recipient on recipient.id = ${memberships.userId}
  where ${memberships.groupId} = ${messages.groupId}
    and ${memberships.status} = 'active' and recipient.status = 'active'
    and recipient.id not in (select ${blockedMessages.blockerId} from ${blockedMessages}
      where ${blockedMessages.messageId} = ${messages.id})
)`;

const blockedIdsByUserId = sql<Delivery['blockedIdsByUserId']>`(
  select json_object_agg(blocker_id, blocked_ids) from (
    select ${blocks.blockerId}, array_agg(${blocks.blockedId}) as blocked_ids from ${blocks}
    where ${blocks.blockedId} = any(${messages.authorId} || array(
      select ${reactions.userId} from ${reactions} where ${reactions.messageId} = ${messages.id}
    ))
    group by ${blocks.blockerId}
  ) as blockers
)`;

const getDeliveriesQuery = definePreparedQuery((db) =>
  db
    .select({ message: selectMessage(), recipientIds, blockedIdsByUserId })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.authorId))
    .where(sql`${messages.id} = any(${sql.placeholder('messageIds')})`)
    .prepare('get_message_deliveries'),
);

function sendDelivery(connections: Connection[], type: MessageEventType, delivery: Delivery): void {
  const message = redactMessage(delivery.message);
  const sharedFrame = encodeFrame({ type, data: message });
  const allowedUserIds = new Set(delivery.recipientIds);

  for (const connection of connections) {
    const { userId } = connection.credentials;
    if (!allowedUserIds.has(userId)) continue;
    const blockedIds = delivery.blockedIdsByUserId?.[userId];
    if (blockedIds) {
      const visibleMessage = applyBlocks(message, blockedIds);
      if (visibleMessage) connection.sendFrame({ type, data: visibleMessage });
    } else {
      connection.sendEncodedFrame(sharedFrame);
    }
  }
}

/** Sends each written message to this process's sockets, in order, with one read per batch. */
export function deliverMessages({ db, events, sockets, log }: ServerContext): void {
  async function deliverBatch(batch: MessageEvent[]): Promise<void> {
    const messageIds = batch.map((event) => event.messageId);
    const deliveries = await getDeliveriesQuery(db).execute({ messageIds });
    const deliveryByMessageId = new Map(deliveries.map((row) => [row.message.id, row]));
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
