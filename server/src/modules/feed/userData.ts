import { groupBy } from '@wayfellow/core/collections';
import { eq, inArray, sql } from 'drizzle-orm';
import type { ErasureRequest, ServerContext } from '../../context';
import { feedPreferences, feeds, messages, reactions } from './tables';
import { ERASED_CONTENT, updateMessages, WITHOUT_IMAGE } from './updateMessages';

export async function exportFeedData(
  { db }: ServerContext,
  userId: string,
): Promise<Record<string, unknown>> {
  return {
    messages: await db
      .select()
      .from(messages)
      .where(eq(messages.authorId, userId))
      .orderBy(messages.createdAt),
    reactions: await db.select().from(reactions).where(eq(reactions.userId, userId)),
    feedPreferences: await db
      .select()
      .from(feedPreferences)
      .where(eq(feedPreferences.userId, userId)),
  };
}

/** Removes the user's reactions and photos, and anonymises or erases their messages. */
export async function eraseFeedData(
  { clock, events }: ServerContext,
  { tx, userId, eraseMessages, afterCommit }: ErasureRequest,
): Promise<void> {
  const messageKey = { id: messages.id, groupId: messages.groupId };
  const authored = await tx.select(messageKey).from(messages).where(eq(messages.authorId, userId));
  const reactedTo = await tx
    .select(messageKey)
    .from(reactions)
    .innerJoin(messages, eq(messages.id, reactions.messageId))
    .where(eq(reactions.userId, userId));
  const groupIds = [...new Set([...authored, ...reactedTo].map(({ groupId }) => groupId))];
  // In a fixed order, so that two erasures cannot deadlock.
  await tx
    .select()
    .from(feeds)
    .where(inArray(feeds.groupId, groupIds))
    .orderBy(feeds.groupId)
    .for('no key update');

  await tx.delete(feedPreferences).where(eq(feedPreferences.userId, userId));
  await tx.delete(reactions).where(eq(reactions.userId, userId));
  if (eraseMessages) {
    const authoredIds = sql.param(authored.map(({ id }) => id));
    await tx.delete(reactions).where(sql`${reactions.messageId} = any(${authoredIds})`);
  }

  const anonymized = { authorId: null, ...(eraseMessages ? ERASED_CONTENT : WITHOUT_IMAGE) };
  const updates = [
    { targets: reactedTo, changes: {} },
    { targets: authored, changes: anonymized },
  ];
  for (const { targets, changes } of updates) {
    for (const [groupId, groupTargets] of groupBy(targets, (target) => target.groupId)) {
      const messageIds = groupTargets.map(({ id }) => id);
      await updateMessages(tx, { groupId, messageIds, now: clock.now(), changes });
    }
  }
  afterCommit(() => {
    for (const groupId of groupIds) events.publish('feed.changed', { groupId });
  });
}
