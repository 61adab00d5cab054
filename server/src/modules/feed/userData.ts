import { groupBy } from '@wayfellow/core/collections';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import { readInPages } from '../../db/readInPages';
import { feedPreferences, messages, reactions } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { eraseHighlights } from './highlights';
import { ERASED_CONTENT, updateMessages, WITHOUT_IMAGE } from './updateMessages';

const PAGE_SIZE = 1000;

export async function exportFeedData(
  { db }: ServerContext,
  userId: string,
): Promise<ExportSections> {
  return {
    messages: readInPages<typeof messages.$inferSelect>((lastRow) =>
      db
        .select()
        .from(messages)
        .where(
          and(
            eq(messages.authorId, userId),
            lastRow &&
              sql`(${messages.createdAt}, ${messages.id}) > (${lastRow.createdAt}, ${lastRow.id})`,
          ),
        )
        .orderBy(messages.createdAt, messages.id)
        .limit(PAGE_SIZE),
    ),
    reactions: readInPages<typeof reactions.$inferSelect>((lastRow) =>
      db
        .select()
        .from(reactions)
        .where(
          and(eq(reactions.userId, userId), lastRow && gt(reactions.messageId, lastRow.messageId)),
        )
        .orderBy(reactions.messageId)
        .limit(PAGE_SIZE),
    ),
    feedPreferences: await db
      .select()
      .from(feedPreferences)
      .where(eq(feedPreferences.userId, userId)),
  };
}

/** Removes the user's reactions and photos, and anonymises or erases their messages. */
export async function eraseFeedData(
  tx: Transaction,
  userId: string,
  { eraseMessages }: { eraseMessages: boolean },
): Promise<void> {
  const { db, publish } = tx;
  await eraseHighlights(tx, userId);
  const messageKey = { id: messages.id, groupId: messages.groupId };
  const authored = await db.select(messageKey).from(messages).where(eq(messages.authorId, userId));
  const reactedTo = await db
    .select(messageKey)
    .from(reactions)
    .innerJoin(messages, eq(messages.id, reactions.messageId))
    .where(eq(reactions.userId, userId));
  const groupIds = [...new Set([...authored, ...reactedTo].map(({ groupId }) => groupId))];

  await db.delete(feedPreferences).where(eq(feedPreferences.userId, userId));
  await db.delete(reactions).where(eq(reactions.userId, userId));
  if (eraseMessages) {
    const authoredIds = sql.param(authored.map(({ id }) => id));
    await db.delete(reactions).where(sql`${reactions.messageId} = any(${authoredIds})`);
  }

  const anonymized = { authorId: null, ...(eraseMessages ? ERASED_CONTENT : WITHOUT_IMAGE) };
  const updates = [
    { targets: reactedTo, changes: {} },
    { targets: authored, changes: anonymized },
  ];
  for (const { targets, changes } of updates) {
    for (const [groupId, groupTargets] of groupBy(targets, (target) => target.groupId)) {
      const messageIds = groupTargets.map(({ id }) => id);
      await updateMessages(tx, { groupId, messageIds, changes });
    }
  }
  for (const groupId of groupIds) publish('feed.changed', { groupId });
}
