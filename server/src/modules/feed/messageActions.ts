import type { Message } from '@wayfellow/core/contracts/feed';
import { and, eq, or, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isBlocking } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { messages, reactions } from '../../db/schema';
import { runTransaction, type Transaction } from '../../db/transaction';
import { logDeletion } from '../../deletionLog';
import { ApiError, createNotFoundError } from '../../lib/apiError';
import { runOwnerTransaction, type OwnerRequest } from '../groups';
import { deleteImage } from '../images';
import { assertMessageInGroup, getMessage, type FeedScope } from './readMessages';
import { ERASED_CONTENT, updateMessages } from './updateMessages';

async function assertCanReact(db: Executor, viewerId: string, messageId: string): Promise<void> {
  const isRejected = or(
    messages.hidden,
    isBlocking(viewerId, messages.authorId),
    isBlocking(messages.authorId, viewerId),
  );
  const [target] = await db
    .select({ erased: messages.erased, isRejected: sql<boolean>`${isRejected}` })
    .from(messages)
    .where(eq(messages.id, messageId));
  if (!target || target.erased) throw createNotFoundError();
  // One response for a hidden message and for a block, so that it does not reveal the block.
  if (target.isRejected) {
    throw new ApiError(403, 'reaction_refused', 'The message does not accept this reaction');
  }
}

/** A null `emoji` removes the viewer's reaction. */
export function setReaction(
  context: ServerContext,
  scope: FeedScope,
  messageId: string,
  emoji: string | null,
): Promise<Message> {
  const { groupId, viewerId: userId } = scope;
  return runTransaction(context, { actorId: userId, groupIds: [groupId] }, async (tx) => {
    await updateMessages(tx, { groupId, messageIds: [messageId] });
    await tx.db
      .delete(reactions)
      .where(and(eq(reactions.messageId, messageId), eq(reactions.userId, userId)));
    if (emoji !== null) {
      await assertCanReact(tx.db, userId, messageId);
      await tx.db.insert(reactions).values({ messageId, userId, emoji });
    }
    tx.publish('message.written', { groupId, messageId, frameType: 'reaction.set' });
    return getMessage(tx.db, scope, messageId);
  });
}

export async function eraseMessage(
  context: ServerContext,
  scope: FeedScope,
  messageId: string,
): Promise<Message> {
  const { groupId, viewerId } = scope;
  const erasedMessage = await runTransaction(context, { groupIds: [groupId] }, async (tx) => {
    const { db } = tx;
    const message = await getMessage(db, scope, messageId);
    if (message.authorId !== viewerId) {
      throw new ApiError(403, 'author_only', 'Only the author can delete a message');
    }
    if (message.erased) return message;

    const [row] = await db
      .select({ imageId: messages.imageId })
      .from(messages)
      .where(eq(messages.id, messageId));
    await updateMessages(tx, { groupId, messageIds: [messageId], changes: ERASED_CONTENT });
    await db.delete(reactions).where(eq(reactions.messageId, messageId));
    if (row?.imageId) await deleteImage(db, row.imageId);
    tx.publish('message.written', { groupId, messageId, frameType: 'message.changed' });
    return getMessage(db, scope, messageId);
  });
  await logDeletion(context, { kind: 'message', userId: viewerId, groupId, messageId });
  return erasedMessage;
}

/** The caller holds the group's lock. Returns false if the message went with its deleted group. */
export async function setMessageHidden(
  tx: Transaction,
  { groupId, messageId }: { groupId: string; messageId: string },
  hidden: boolean,
): Promise<boolean> {
  if ((await tx.db.$count(messages, eq(messages.id, messageId))) === 0) return false;
  await updateMessages(tx, { groupId, messageIds: [messageId], changes: { hidden } });
  const frameType = hidden ? 'message.hidden' : 'message.changed';
  tx.publish('message.written', { groupId, messageId, frameType });
  return true;
}

export function setPinnedMessage(
  context: ServerContext,
  request: OwnerRequest,
  messageId: string | null,
): Promise<void> {
  const { groupId } = request;
  return runOwnerTransaction(context, request, async ({ db, publish }) => {
    await db
      .update(messages)
      .set({ isPinned: false })
      .where(and(eq(messages.groupId, groupId), messages.isPinned));
    if (messageId) {
      await assertMessageInGroup(db, groupId, messageId);
      await db.update(messages).set({ isPinned: true }).where(eq(messages.id, messageId));
    }
    publish('group.changed', { groupId });
  });
}
