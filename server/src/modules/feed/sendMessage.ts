import type { Message, MessageKind } from '@wayfellow/core/contracts/feed';
import { getImageUrl } from '@wayfellow/core/contracts/images';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { definePreparedQuery, runTransaction, type Database, type Executor } from '../../database';
import { ApiError, createNotFoundError } from '../../lib/apiError';
import { users } from '../accounts/tables';
import { attachImage } from '../images/attachments';
import { formatInstant } from './messageFields';
import { findMessage } from './readMessages';
import { feeds, messages } from './tables';
import { isOffensive } from './wordFilter';

const NOT_NULL_VIOLATION = '23502';
const FOREIGN_KEY_VIOLATION = '23503';

interface NewMessage {
  id: string;
  groupId: string;
  kind: MessageKind;
  body: string;
  imageId?: string;
}

type MessageFields = Omit<NewMessage, 'imageId'> & {
  authorId: string;
  authorName: string;
  offensive: boolean;
};

const getInsertQuery = definePreparedQuery((db) => {
  // The lock waits for an erasure of the account, after which this selects nothing.
  const existingAuthor = sql`
    select ${sql.placeholder('groupId')}::uuid, ${sql.placeholder('now')}::timestamptz from ${users}
    where ${users.id} = ${sql.placeholder('authorId')} and ${users.status} <> 'deleted' for share`;
  const advancedFeed = db.$with('advanced_feed').as(
    db
      .insert(feeds)
      .select(existingAuthor)
      .onConflictDoUpdate({
        target: feeds.groupId,
        set: {
          changedAt: sql`greatest(excluded.changed_at, ${feeds.changedAt} + interval '1 ms')`,
        },
      })
      .returning(),
  );
  const changedAt = sql`(select changed_at from ${advancedFeed})`;
  return db
    .with(advancedFeed)
    .insert(messages)
    .values({
      id: sql.placeholder('id'),
      groupId: sql.placeholder('groupId'),
      authorId: sql.placeholder('authorId'),
      kind: sql.placeholder('kind'),
      body: sql.placeholder('body'),
      offensive: sql.placeholder('offensive'),
      createdAt: changedAt,
      changedAt,
    })
    .onConflictDoNothing({ target: messages.id })
    .returning({ createdAt: formatInstant(messages.createdAt) })
    .prepare('insert_message');
});

/** Without its author the insert has a null `createdAt`, and without its group no foreign key. */
function rethrowInsertError(error: Error): never {
  const { code } = (error.cause ?? {}) as { code?: string };
  throw code === NOT_NULL_VIOLATION || code === FOREIGN_KEY_VIOLATION
    ? createNotFoundError()
    : error;
}

/** Resolves with undefined when the id is already stored. */
async function insertMessage(
  db: Executor,
  now: number,
  fields: MessageFields,
): Promise<Message | undefined> {
  const [row] = await getInsertQuery(db)
    .execute({ ...fields, now: new Date(now) })
    .catch(rethrowInsertError);
  if (!row) return undefined;
  return {
    ...fields,
    imageUrl: null,
    imageAspectRatio: null,
    reactions: [],
    hidden: false,
    erased: false,
    createdAt: row.createdAt,
    changedAt: row.createdAt,
  };
}

function insertPhotoPost(
  db: Database,
  now: number,
  fields: MessageFields,
  imageId: string,
): Promise<Message | undefined> {
  return runTransaction(db, async (tx) => {
    const message = await insertMessage(tx, now, fields);
    if (!message) return undefined;
    const upload = { imageId, groupId: fields.groupId, uploaderId: fields.authorId };
    const { width, height } = await attachImage(tx, upload);
    const imageAspectRatio = width / height;
    await tx.update(messages).set({ imageId, imageAspectRatio }).where(eq(messages.id, message.id));
    return { ...message, imageUrl: getImageUrl(imageId), imageAspectRatio };
  });
}

/** Repeating an `id` stores nothing and returns the stored message. */
export async function sendMessage(
  { db, clock, events }: Pick<ServerContext, 'db' | 'clock' | 'events'>,
  author: { id: string; displayName: string },
  { imageId, ...newMessage }: NewMessage,
): Promise<Message> {
  const { id, groupId, body } = newMessage;
  const fields = {
    ...newMessage,
    authorId: author.id,
    authorName: author.displayName,
    offensive: isOffensive(body),
  };
  const message = imageId
    ? await insertPhotoPost(db, clock.now(), fields, imageId)
    : await insertMessage(db, clock.now(), fields);
  if (message) {
    events.publish('message.written', { groupId, messageId: id, frameType: 'message.new' });
    return message;
  }

  const storedMessage = await findMessage(db, { groupId, viewerId: author.id }, id);
  if (storedMessage?.authorId === author.id) return storedMessage;
  throw new ApiError(409, 'id_taken', 'Another message already has that id.');
}
