import type { Message } from '@wayfellow/core/contracts/feed';
import { and, eq, or } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction, type Executor } from '../../database';
import { ApiError, createNotFoundError } from '../../lib/apiError';
import { lockExistingMembers } from '../accounts/lockMember';
import { deleteImage } from '../images/attachments';
import { blocks } from '../safety/tables';
import { findMessage, type FeedScope } from './readMessages';
import { messages, reactions } from './tables';
import { ERASED_CONTENT, updateMessages } from './updateMessages';

async function getMessage(db: Executor, scope: FeedScope, messageId: string): Promise<Message> {
  const message = await findMessage(db, scope, messageId);
  if (!message) throw createNotFoundError();
  return message;
}

async function assertCanReact(tx: Executor, viewerId: string, messageId: string): Promise<void> {
  const isBlockWithAuthor = or(
    and(eq(blocks.blockerId, viewerId), eq(blocks.blockedId, messages.authorId)),
    and(eq(blocks.blockerId, messages.authorId), eq(blocks.blockedId, viewerId)),
  );
  const [target] = await tx
    .select({ hidden: messages.hidden, erased: messages.erased, blockerId: blocks.blockerId })
    .from(messages)
    .leftJoin(blocks, isBlockWithAuthor)
    .where(eq(messages.id, messageId));
  if (!target || target.erased) throw createNotFoundError();
  // One reply for both causes, so that it does not reveal a block.
  if (target.hidden || target.blockerId) {
    throw new ApiError(403, 'reaction_refused', "You can't react to this message.");
  }
}

/** A null `emoji` removes the viewer's reaction. */
export async function setReaction(
  { db, clock, events }: ServerContext,
  scope: FeedScope,
  messageId: string,
  emoji: string | null,
): Promise<Message> {
  const { groupId, viewerId: userId } = scope;
  const message = await runTransaction(db, async (tx) => {
    await lockExistingMembers(tx, [userId]);
    // Before the checks, so that the feed's lock keeps the message from being hidden or erased.
    await updateMessages(tx, { groupId, messageIds: [messageId], now: clock.now() });
    await tx
      .delete(reactions)
      .where(and(eq(reactions.messageId, messageId), eq(reactions.userId, userId)));
    if (emoji !== null) {
      await assertCanReact(tx, userId, messageId);
      await tx.insert(reactions).values({ messageId, userId, emoji });
    }
    return getMessage(tx, scope, messageId);
  });
  events.publish('message.written', { groupId, messageId, frameType: 'reaction.set' });
  return message;
}

export async function eraseMessage(
  { db, clock, events }: ServerContext,
  scope: FeedScope,
  messageId: string,
): Promise<Message> {
  const { groupId, viewerId } = scope;
  const message = await getMessage(db, scope, messageId);
  if (message.authorId !== viewerId) {
    throw new ApiError(403, 'author_only', 'You can delete only your own messages.');
  }
  if (message.erased) return message;

  await runTransaction(db, async (tx) => {
    const [row] = await tx
      .select({ imageId: messages.imageId })
      .from(messages)
      .where(eq(messages.id, messageId));
    const now = clock.now();
    await updateMessages(tx, { groupId, messageIds: [messageId], now, changes: ERASED_CONTENT });
    await tx.delete(reactions).where(eq(reactions.messageId, messageId));
    if (row?.imageId) await deleteImage(tx, row.imageId);
  });
  events.publish('message.written', { groupId, messageId, frameType: 'message.changed' });
  return getMessage(db, scope, messageId);
}
