import type { Message, MessagePage, MessagePageQuery } from '@wayfellow/core/contracts/feed';
import { redactMessage } from '@wayfellow/core/messageVisibility';
import { and, asc, desc, eq, max, not, sql, type SQL } from 'drizzle-orm';
import { selectObject } from '../../db/batchedQuery';
import { isMessageBlocked } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { formatInstant } from '../../db/formatInstant';
import { definePreparedQuery } from '../../db/preparedQuery';
import { feeds, messages, users } from '../../db/schema';
import { createNotFoundError } from '../../lib/apiError';
import { selectMessage } from './messageFields';

export interface FeedScope {
  groupId: string;
  viewerId: string;
}

/** `key` is the value of the placeholder in the reader's condition. */
type MessageReader = (
  db: Executor,
  parameters: FeedScope & { key?: string; limit: number },
) => Promise<Message[]>;

const keyPlaceholder = sql.placeholder('key');

/** Every read for a viewer goes through here, so blocks and redaction always apply. */
function defineMessageReader(name: string, condition: SQL, order: SQL): MessageReader {
  const getQuery = definePreparedQuery((db) =>
    db
      // One JSON value a row, which costs Node less than mapping each column.
      .select({ message: selectObject(selectMessage(sql.placeholder('viewerId'))) })
      .from(messages)
      .leftJoin(users, eq(users.id, messages.authorId))
      .where(
        and(
          eq(messages.groupId, sql.placeholder('groupId')),
          condition,
          not(isMessageBlocked(sql.placeholder('viewerId'), messages)),
        ),
      )
      .orderBy(order)
      .limit(sql.placeholder('limit'))
      .prepare(name),
  );
  return async (db, parameters) => {
    const rows = await getQuery(db).execute({ ...parameters });
    return rows.map(({ message }) => redactMessage(message));
  };
}

const readCreatedBefore = defineMessageReader(
  'get_messages_before',
  sql`${messages.createdAt} < ${keyPlaceholder} and ${not(messages.erased)}`,
  desc(messages.createdAt),
);
const readChangedSince = defineMessageReader(
  'get_messages_since',
  sql`${messages.changedAt} > ${keyPlaceholder}`,
  asc(messages.changedAt),
);
const readById = defineMessageReader(
  'get_message',
  eq(messages.id, keyPlaceholder),
  asc(messages.id),
);

const readPinned = defineMessageReader(
  'get_pinned_message',
  sql`${messages.isPinned} and ${not(messages.hidden)} and ${not(messages.erased)}`,
  asc(messages.isPinned),
);

/** PostgreSQL rejects some offsets that ISO 8601 allows, such as +23:00. */
function toUtcInstant(instant: string): string {
  return new Date(instant).toISOString();
}

export async function listMessages(
  db: Executor,
  scope: FeedScope,
  { limit, before, since }: MessagePageQuery,
): Promise<MessagePage> {
  const readPage = since ? readChangedSince : readCreatedBefore;
  const bound = since ?? before;
  const key = bound ? toUtcInstant(bound) : 'infinity';
  const rows = await readPage(db, { ...scope, key, limit: limit + 1 });
  return { messages: rows.slice(0, limit), hasMore: rows.length > limit };
}

export async function getMessage(
  db: Executor,
  scope: FeedScope,
  messageId: string,
): Promise<Message> {
  const [message] = await readById(db, { ...scope, key: messageId, limit: 1 });
  if (!message) throw createNotFoundError();
  return message;
}

export async function findPinnedMessage(db: Executor, scope: FeedScope): Promise<Message | null> {
  const [message = null] = await readPinned(db, { ...scope, limit: 1 });
  return message;
}

/** A hidden or erased message passes, so that a reply written offline is not lost. */
export async function assertMessageInGroup(
  db: Executor,
  groupId: string,
  messageId: string,
): Promise<void> {
  if (
    (await db.$count(messages, and(eq(messages.id, messageId), eq(messages.groupId, groupId)))) ===
    0
  )
    throw createNotFoundError();
}

/** Maps each of `groupIds` that has messages to their latest `changedAt`. */
export async function getLatestChanges(
  db: Executor,
  groupIds: string[],
): Promise<Map<string, string>> {
  // Not feeds.changedAt, which a repeated send advances without changing a message.
  const latestChange = db
    .select({ changedAt: max(messages.changedAt) })
    .from(messages)
    .where(eq(messages.groupId, feeds.groupId));
  const rows = await db
    .select({ groupId: feeds.groupId, changedAt: formatInstant(latestChange) })
    .from(feeds)
    .where(sql`${feeds.groupId} = any(${sql.param(groupIds)})`);
  return new Map(rows.map((row) => [row.groupId, row.changedAt]));
}
