import type { Message, MessagePage, MessagePageQuery } from '@wayfellow/core/contracts/feed';
import { redactMessage } from '@wayfellow/core/messageVisibility';
import { and, asc, desc, eq, gt, lt, max, not, sql, type SQL } from 'drizzle-orm';
import { isMessageBlocked } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { formatInstant } from '../../db/formatInstant';
import { defineJsonQuery, selectObject, type KeyReader } from '../../db/jsonQuery';
import { feeds, messages, users } from '../../db/schema';
import { createNotFoundError } from '../../lib/apiError';
import { selectMessage } from './messageFields';

export interface FeedScope {
  groupId: string;
  viewerId: string;
}

interface MessageKey extends FeedScope {
  limit: number;
  /** Only the readers whose condition uses one of these need it. */
  bound?: string;
  messageId?: string;
}

/** Every read for a viewer goes through here, so blocks and redaction always apply. */
function defineMessageReader(
  name: string,
  buildCondition: (readKey: KeyReader<MessageKey>) => SQL | undefined,
  order: SQL,
): (db: Executor, key: MessageKey) => Promise<Message[]> {
  const readMessages = defineJsonQuery(name, (db, readKey: KeyReader<MessageKey>) => {
    const viewerId = readKey('viewerId', 'uuid');
    const visibleMessages = db
      .select({ message: selectObject(selectMessage(viewerId)) })
      .from(messages)
      .leftJoin(users, eq(users.id, messages.authorId))
      .where(
        and(
          eq(messages.groupId, readKey('groupId', 'uuid')),
          buildCondition(readKey),
          not(isMessageBlocked(viewerId, messages)),
        ),
      )
      .orderBy(order);
    return sql<Message[]>`to_json(array(${visibleMessages} limit ${readKey('limit', 'int')}))`;
  });
  return async (db, key) => (await readMessages(db, key)).map(redactMessage);
}

const readCreatedBefore = defineMessageReader(
  'get_messages_before',
  (readKey) => and(lt(messages.createdAt, readKey('bound', 'timestamptz')), not(messages.erased)),
  desc(messages.createdAt),
);
const readChangedSince = defineMessageReader(
  'get_messages_since',
  (readKey) => gt(messages.changedAt, readKey('bound', 'timestamptz')),
  asc(messages.changedAt),
);
const readById = defineMessageReader(
  'get_message',
  (readKey) => eq(messages.id, readKey('messageId', 'uuid')),
  asc(messages.id),
);
const readPinned = defineMessageReader(
  'get_pinned_message',
  () => and(messages.isPinned, not(messages.hidden), not(messages.erased)),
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
  const instant = since ?? before;
  const bound = instant ? toUtcInstant(instant) : 'infinity';
  const rows = await readPage(db, { ...scope, bound, limit: limit + 1 });
  return { messages: rows.slice(0, limit), hasMore: rows.length > limit };
}

export async function getMessage(
  db: Executor,
  scope: FeedScope,
  messageId: string,
): Promise<Message> {
  const [message] = await readById(db, { ...scope, messageId, limit: 1 });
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
