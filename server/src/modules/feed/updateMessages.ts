import { eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Executor } from '../../database';
import { feeds, messages } from './tables';

export const WITHOUT_IMAGE = { imageId: null, imageAspectRatio: null };
export const ERASED_CONTENT = { ...WITHOUT_IMAGE, erased: true, body: '', offensive: false };

interface MessageUpdate {
  groupId: string;
  messageIds: string[];
  now: number;
  changes?: PgUpdateSetSource<typeof messages>;
}

/**
 * The only way to change stored messages. It gives each a new `changedAt` of its own, and holds
 * the lock on the group's feed until `tx` ends.
 */
export async function updateMessages(
  tx: Executor,
  { groupId, messageIds, now, changes }: MessageUpdate,
): Promise<void> {
  const earliestEnd = sql`${feeds.changedAt} + ${messageIds.length} * interval '1 ms'`;
  const [feed] = await tx
    .update(feeds)
    .set({ changedAt: sql`greatest(${new Date(now)}, ${earliestEnd})` })
    .where(eq(feeds.groupId, groupId))
    .returning();
  if (!feed) return;

  const changedAt = sql`${feed.changedAt}::timestamptz - (target.ordinal - 1) * interval '1 ms'`;
  await tx
    .update(messages)
    .set({ ...changes, changedAt })
    .from(sql`unnest(${sql.param(messageIds)}::uuid[]) with ordinality as target(id, ordinal)`)
    .where(eq(messages.id, sql`target.id`));
}
