import type { Message, MessageKind } from '@wayfellow/core/contracts/feed';
import type { Language } from '@wayfellow/core/languages';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { definePreparedQuery } from '../../db/preparedQuery';
import { messages } from '../../db/schema';
import { runTransaction } from '../../db/transaction';
import { createIdTakenError } from '../../lib/apiError';
import { attachImage } from '../images';
import { assertMessageInGroup, getMessage } from './readMessages';
import { withAdvancedFeed } from './updateMessages';
import { isOffensive } from './wordFilter';

interface NewMessage {
  id: string;
  groupId: string;
  kind: MessageKind;
  body: string;
  imageId?: string;
  replyToId?: string;
}

const getInsertQuery = definePreparedQuery((db) => {
  const feed = withAdvancedFeed(db);
  const createdAt = sql`(select ${feed.changedAt} from ${feed})`;
  return db
    .with(feed)
    .insert(messages)
    .values({
      id: sql.placeholder('id'),
      groupId: sql.placeholder('groupId'),
      authorId: sql.placeholder('authorId'),
      kind: sql.placeholder('kind'),
      body: sql.placeholder('body'),
      offensive: sql.placeholder('offensive'),
      replyToId: sql.placeholder('replyToId'),
      createdAt,
      changedAt: createdAt,
    })
    .onConflictDoNothing({ target: messages.id })
    .returning({ createdAt: messages.createdAt })
    .prepare('insert_message');
});

const NEW_MESSAGE_FIELDS = {
  imageUrl: null,
  imageAspectRatio: null,
  reactions: [],
  replyTo: null,
  highlight: null,
  hidden: false,
  erased: false,
};

/** Repeating an `id` stores nothing and returns the stored message. */
export function sendMessage(
  context: ServerContext,
  author: { id: string; displayName: string; language: Language },
  { imageId, replyToId, ...input }: NewMessage,
): Promise<Message> {
  const { id, groupId } = input;
  const scope = { groupId, viewerId: author.id };
  const row = {
    ...input,
    authorId: author.id,
    offensive: isOffensive(input.body, author.language),
  };

  return runTransaction(context, { actorId: author.id, groupIds: [groupId] }, async (tx) => {
    const { db } = tx;
    if (replyToId) await assertMessageInGroup(db, groupId, replyToId);
    const [insertedRow] = await getInsertQuery(db).execute({
      ...row,
      replyToId: replyToId ?? null,
      changeCount: 1,
      now: new Date(tx.now),
    });
    if (!insertedRow) {
      const storedMessage = await getMessage(db, scope, id);
      if (storedMessage.authorId !== author.id) throw createIdTakenError(id);
      return storedMessage;
    }

    tx.publish('message.written', { groupId, messageId: id, frameType: 'message.new' });
    if (!imageId && !replyToId) {
      const instant = insertedRow.createdAt.toISOString();
      return {
        ...NEW_MESSAGE_FIELDS,
        ...row,
        authorName: author.displayName,
        createdAt: instant,
        changedAt: instant,
      };
    }
    if (imageId) {
      const { width, height } = await attachImage(db, { imageId, groupId, uploaderId: author.id });
      await db
        .update(messages)
        .set({ imageId, imageAspectRatio: width / height })
        .where(eq(messages.id, id));
    }
    return getMessage(db, scope, id);
  });
}
