import type { Message, MessageKind } from '@wayfellow/core/contracts/feed';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransaction } from '../../database';
import { ApiError, createNotFoundError } from '../../lib/apiError';
import { attachImage } from '../images/attachments';
import { insertInBatch } from './insertBatches';
import { insertMessages, type MessageFields } from './insertMessages';
import { findMessage } from './readMessages';
import { messages } from './tables';
import { isOffensive } from './wordFilter';

type SendContext = Pick<ServerContext, 'db' | 'clock' | 'events'>;

interface NewMessage {
  id: string;
  groupId: string;
  kind: MessageKind;
  body: string;
  imageId?: string;
}

/** Builds the reply without a second query. Resolves with undefined if nothing was stored. */
async function storeText(
  context: SendContext,
  groupId: string,
  row: MessageFields,
  authorName: string,
): Promise<Message | undefined> {
  const createdAt = await insertInBatch(context, groupId, row);
  if (!createdAt) return undefined;
  return {
    ...row,
    groupId,
    authorName,
    imageUrl: null,
    imageAspectRatio: null,
    reactions: [],
    hidden: false,
    erased: false,
    createdAt,
    changedAt: createdAt,
  };
}

function storePhotoPost(
  { db, clock }: SendContext,
  groupId: string,
  row: MessageFields,
  imageId: string,
): Promise<Message | undefined> {
  return runTransaction(db, async (tx) => {
    const creationTimes = await insertMessages(tx, { groupId, rows: [row], now: clock.now() });
    if (!creationTimes.has(row.id)) return undefined;
    const { width, height } = await attachImage(tx, { imageId, groupId, uploaderId: row.authorId });
    await tx
      .update(messages)
      .set({ imageId, imageAspectRatio: width / height })
      .where(eq(messages.id, row.id));
    return findMessage(tx, { groupId, viewerId: row.authorId }, row.id);
  });
}

/** Repeating an `id` stores nothing and returns the stored message. */
export async function sendMessage(
  context: SendContext,
  author: { id: string; displayName: string },
  { id, groupId, kind, body, imageId }: NewMessage,
): Promise<Message> {
  const row = { id, kind, body, authorId: author.id, offensive: isOffensive(body) };
  const message = imageId
    ? await storePhotoPost(context, groupId, row, imageId)
    : await storeText(context, groupId, row, author.displayName);
  if (message) {
    context.events.publish('message.written', { groupId, messageId: id, frameType: 'message.new' });
    return message;
  }

  const storedMessage = await findMessage(context.db, { groupId, viewerId: author.id }, id);
  if (!storedMessage) throw createNotFoundError();
  if (storedMessage.authorId === author.id) return storedMessage;
  throw new ApiError(409, 'id_taken', 'Another message already has that id.');
}
